"""Delivers mail to the SMTP server that FAUNADAY_SMTP_URL names.

smtps://user:password@host      TLS from the first byte; the default port is 465
smtp://user:password@host       STARTTLS is required; the default port is 587
smtp://localhost:25             a loopback host is not encrypted, unless ?starttls=true
smtp://relay:25?starttls=false  a trusted relay without encryption; credentials are refused
"""

import ipaddress
import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass, field
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import getaddresses, make_msgid
from enum import StrEnum, auto
from urllib.parse import SplitResult, unquote, urlsplit

from faunaday.config import Settings
from faunaday.mail.sender import MailSender

TIMEOUT_SECONDS = 20
_DEFAULT_PORTS = {"smtp": 587, "smtps": 465}


class PermanentDeliveryError(OSError):
    """The server refused this message or its recipient, and would refuse a retry too."""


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


@dataclass(frozen=True)
class SmtpSender:
    endpoint: SmtpEndpoint
    from_address: Address

    def send_message(self, message: EmailMessage) -> None:
        """Raises PermanentDeliveryError if a retry cannot succeed, and otherwise any OSError.

        A refused login or sender is a fault of the configuration, so it counts as temporary.
        """
        del message["From"]
        message["From"] = self.from_address
        if "Message-ID" not in message:
            message["Message-ID"] = make_msgid(domain=self.from_address.domain)

        with closing(self._open_connection()) as connection:
            if self.endpoint.encryption == Encryption.STARTTLS:
                connection.starttls(context=ssl.create_default_context())
            if self.endpoint.username:
                connection.login(self.endpoint.username, self.endpoint.password)
            _transmit_message(connection, message)
            # The message is accepted: a failed QUIT must not cause a second delivery.
            with suppress(OSError):
                connection.quit()

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self.endpoint.host, self.endpoint.port
        if self.endpoint.encryption == Encryption.IMPLICIT_TLS:
            # smtplib's own default context does not verify the certificate.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=TIMEOUT_SECONDS)


def create_smtp_sender(settings: Settings) -> MailSender | None:
    """Return None unless both mail settings are given. Raises ValueError if one is invalid."""
    if settings.smtp_url is None or settings.mail_from is None:
        return None
    return SmtpSender(
        parse_smtp_url(settings.smtp_url.get_secret_value()), _parse_mail_from(settings.mail_from)
    )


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


def _parse_mail_from(mail_from: str) -> Address:
    (display_name, email), *other_addresses = getaddresses([mail_from])
    username, _, domain = email.rpartition("@")
    if other_addresses or not username or not domain or not email.isascii():
        raise ValueError(
            f"FAUNADAY_MAIL_FROM={mail_from!r} must match user@domain or Name <user@domain>"
        )
    return Address(display_name or "Faunaday", username, domain)


def _transmit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        connection.send_message(message)
    except smtplib.SMTPNotSupportedError as error:
        raise PermanentDeliveryError("The recipient requires SMTPUTF8") from error
    except smtplib.SMTPRecipientsRefused as error:
        reply_code = min(reply_code for reply_code, _text in error.recipients.values())
        if _is_permanent_reply(reply_code):
            raise PermanentDeliveryError(f"RCPT TO got reply_code={reply_code}") from error
        raise
    except smtplib.SMTPDataError as error:
        if _is_permanent_reply(error.smtp_code):
            raise PermanentDeliveryError(f"DATA got reply_code={error.smtp_code}") from error
        raise


def _is_permanent_reply(reply_code: int) -> bool:
    # 530 asks for authentication or STARTTLS, which a corrected configuration provides.
    return reply_code >= 500 and reply_code != 530
