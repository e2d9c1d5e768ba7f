"""Delivers mail to the SMTP server that FAUNADAY_SMTP_URL names."""

import smtplib
import ssl
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import getaddresses, make_msgid

from faunaday.config import Settings
from faunaday.infrastructure.mail.replies import BadRecipientError, create_reply_error
from faunaday.infrastructure.mail.sender import MailSender
from faunaday.infrastructure.mail.smtp_url import Encryption, SmtpEndpoint, parse_smtp_url

TIMEOUT_SECONDS = 20
_COMMANDS_BY_ERROR = {
    smtplib.SMTPAuthenticationError: "AUTH",
    smtplib.SMTPSenderRefused: "MAIL",
    smtplib.SMTPDataError: "DATA",
}


@dataclass(frozen=True)
class SmtpSender:
    endpoint: SmtpEndpoint
    from_address: Address

    def send_message(self, message: EmailMessage) -> None:
        """Raises BadRecipientError if a retry cannot succeed, and otherwise any OSError."""
        del message["From"]
        message["From"] = self.from_address
        if "Message-ID" not in message:
            message["Message-ID"] = make_msgid(domain=self.from_address.domain)

        with _translate_rejections(), closing(self._open_connection()) as connection:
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


@contextmanager
def _translate_rejections() -> Iterator[None]:
    try:
        yield
    except smtplib.SMTPRecipientsRefused as error:
        [(reply_code, reply_text)] = error.recipients.values()
        raise create_reply_error("RCPT", reply_code, reply_text) from error
    except smtplib.SMTPResponseException as error:
        command = _COMMANDS_BY_ERROR.get(type(error), "connect")
        raise create_reply_error(command, error.smtp_code, error.smtp_error) from error


def _transmit_message(connection: smtplib.SMTP, message: EmailMessage) -> None:
    try:
        connection.send_message(message)
    except smtplib.SMTPNotSupportedError as error:
        raise BadRecipientError("The recipient requires SMTPUTF8") from error
