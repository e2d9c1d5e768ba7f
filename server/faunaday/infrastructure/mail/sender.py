from email.message import EmailMessage
from typing import Protocol


class MailSender(Protocol):
    def send_message(self, message: EmailMessage) -> None:
        """Set the From header and deliver message. Raises OSError if it was not accepted."""
