"""Delivers mail to the SMTP server that FAUNADAY_SMTP_URL names."""

import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import getaddresses, make_msgid

from faunaday.config import Settings
from faunaday.infrastructure.mail.sender import MailSender
from faunaday.infrastructure.mail.smtp_url import Encryption, SmtpEndpoint, parse_smtp_url

TIMEOUT_SECONDS = 20


class PermanentDeliveryError(OSError):
    """The server rejected this message or its recipient, and would reject a retry too."""


@dataclass(frozen=True)
class SmtpSender:
    endpoint: SmtpEndpoint
    from_address: Address

    def send_message(self, message: EmailMessage) -> None:
        """Raises PermanentDeliveryError if a retry cannot succeed, and otherwise any OSError.

        A rejected login or sender is a fault of the configuration, so it counts as temporary.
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
