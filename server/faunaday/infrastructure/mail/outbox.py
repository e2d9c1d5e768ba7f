from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from sqlalchemy.orm import Session

from faunaday.core.text import collapse_whitespace
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.models.outbox_message import MailPriority, OutboxMessage

_templates = Environment(
    loader=PackageLoader("faunaday.infrastructure.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    auto_reload=False,
)


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class PdfAttachment:
    file_name: str
    content: bytes


@dataclass(frozen=True)
class Mail:
    """Every string is plain text. The templates lay it out as text and as HTML."""

    recipient: str
    subject: str
    paragraphs: Sequence[str]
    code: str | None = None
    action: MailLink | None = None
    footer_link: MailLink | None = None
    calendar_body: str | None = None
    pdf: PdfAttachment | None = None
    headers: dict[str, str] = field(default_factory=dict)
    # enqueue_client_mail sets both.
    letterhead: Letterhead | None = None
    logo_url: str | None = None


def enqueue_mail(
    db_session: Session,
    mail: Mail,
    *,
    priority: MailPriority = MailPriority.ACCOUNT,
    org_id: UUID | None = None,
    client_id: UUID | None = None,
) -> OutboxMessage:
    """Add mail to the outbox. It is sent only if db_session commits.

    This applies no limit. Mail to a client or a visitor goes through enqueue_client_mail.
    """
    message = OutboxMessage(
        org_id=org_id,
        client_id=client_id,
        priority=priority.value,
        recipient=mail.recipient,
        subject=_sanitise_subject(mail.subject),
        text_body=_templates.get_template("message.txt").render(mail=mail),
        html_body=_templates.get_template("message.html").render(mail=mail),
        calendar_body=mail.calendar_body,
        pdf_name=mail.pdf.file_name if mail.pdf else None,
        pdf_content=mail.pdf.content if mail.pdf else None,
        headers=mail.headers,
    )
    db_session.add(message)
    return message


def _sanitise_subject(subject: str) -> str:
    """Remove what a name could use to add a header: line breaks, and RFC 2047 encoded words."""
    return collapse_whitespace(subject).replace("=?", "= ?")
