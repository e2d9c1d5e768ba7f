from email.message import EmailMessage

from pydantic import BaseModel


class CapturedMail(BaseModel):
    recipient: str
    subject: str
    text: str
    html: str


class CapturingMailSender:
    """Keeps mail in memory, newest first, instead of sending it."""

    def __init__(self) -> None:
        self.messages: list[CapturedMail] = []

    def send_message(self, message: EmailMessage) -> None:
        mail = CapturedMail(
            recipient=str(message["To"]),
            subject=str(message["Subject"]),
            text=_get_body(message, "plain"),
            html=_get_body(message, "html"),
        )
        self.messages.insert(0, mail)


def _get_body(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    return body.get_content() if body else ""
