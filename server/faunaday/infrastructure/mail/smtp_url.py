"""Parses FAUNADAY_SMTP_URL.

smtps://user:password@host      TLS from the first byte; the default port is 465
smtp://user:password@host       STARTTLS is required; the default port is 587
smtp://localhost:25             a loopback host is not encrypted, unless ?starttls=true
smtp://relay:25?starttls=false  a trusted relay without encryption; credentials are rejected
"""

import ipaddress
from dataclasses import dataclass, field
from enum import StrEnum, auto
from urllib.parse import SplitResult, unquote, urlsplit

_DEFAULT_PORTS = {"smtp": 587, "smtps": 465}


class Encryption(StrEnum):
    IMPLICIT_TLS = auto()
    STARTTLS = auto()
    NONE = auto()


@dataclass(frozen=True)
class SmtpEndpoint:
    host: str
    port: int
    encryption: Encryption
    username: str
    password: str = field(repr=False)


def parse_smtp_url(smtp_url: str) -> SmtpEndpoint:
    """Error messages never quote smtp_url, because it may hold a password."""
    try:
        url = urlsplit(smtp_url)
        port = url.port
    except ValueError:
        raise ValueError(
            "FAUNADAY_SMTP_URL has an invalid host or port; percent-encode its credentials"
        ) from None
    if url.scheme not in _DEFAULT_PORTS or not url.hostname:
        raise ValueError("FAUNADAY_SMTP_URL must match smtp[s]://[user:password@]host[:port]")

    username, password = unquote(url.username or ""), unquote(url.password or "")
    if not (username + password).isascii():
        raise ValueError("The credentials in FAUNADAY_SMTP_URL must be ASCII")
    is_loopback = _is_loopback_host(url.hostname)
    encryption = _select_encryption(url, is_loopback=is_loopback)
    if username and encryption == Encryption.NONE and not is_loopback:
        raise ValueError("FAUNADAY_SMTP_URL must not combine credentials with starttls=false")
    return SmtpEndpoint(
        url.hostname, port or _DEFAULT_PORTS[url.scheme], encryption, username, password
    )


def _select_encryption(url: SplitResult, *, is_loopback: bool) -> Encryption:
    match url.scheme, url.query:
        case "smtps", "":
            return Encryption.IMPLICIT_TLS
        case "smtp", "":
            return Encryption.NONE if is_loopback else Encryption.STARTTLS
        case "smtp", "starttls=true":
            return Encryption.STARTTLS
        case "smtp", "starttls=false":
            return Encryption.NONE
    raise ValueError("The only option of FAUNADAY_SMTP_URL is starttls=true|false, for smtp://")


def _is_loopback_host(host: str) -> bool:
    try:
        return ipaddress.ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"
