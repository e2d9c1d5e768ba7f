from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy.orm import Session

from faunaday.client_mail.reminders.due_reminders import ReminderKind, list_due_reminders
from faunaday.config import Settings
from faunaday.core.errors import NotFoundError
from faunaday.core.sync_versions import lock_organisation
from faunaday.identity.memberships.owner_emails import build_reply_headers
from faunaday.infrastructure.mail.outbox import Mail, MailLink, enqueue_mail
from faunaday.infrastructure.pages.link_tokens import create_link_token, decode_link_token
from faunaday.models.client import Client
from faunaday.models.organisation import Organisation
from faunaday.models.sent_reminder import SentReminder
from faunaday.resources.merge import overwrite_field

_AUDIENCE = "unsubscribe"
_SUBJECTS = {
    ReminderKind.APPOINTMENT: "Your appointment with {business_name} is tomorrow",
    ReminderKind.ARRIVAL: "Your stay at {business_name} starts tomorrow",
    ReminderKind.VACCINATION: "A vaccination reminder from {business_name}",
}


def enqueue_due_reminders(
    db_session: Session, settings: Settings, *, organisation: Organisation
) -> None:
    """Enqueue one mail per client and kind. The lock makes other workers see these as sent."""
    lock_organisation(db_session, organisation.id)
    texts_by_recipient: dict[tuple[Client, ReminderKind], list[str]] = defaultdict(list)
    for due in list_due_reminders(db_session, organisation):
        texts_by_recipient[due.client, due.kind].append(due.text)
        db_session.add(
            SentReminder(org_id=organisation.id, record_id=due.record_id, due_on=due.due_on)
        )
    for (client, kind), texts in texts_by_recipient.items():
        subject = _SUBJECTS[kind].format(business_name=organisation.name)
        _enqueue_reminder_mail(db_session, settings, client=client, subject=subject, texts=texts)


def get_linked_client(db_session: Session, settings: Settings, *, token: str) -> Client:
    client_id = decode_link_token(token, settings, audience=_AUDIENCE)
    client = db_session.get(Client, client_id)
    if client is None:
        raise NotFoundError("not_found", f"Client id={client_id} does not exist")
    return client


def unsubscribe_client(db_session: Session, *, client: Client) -> None:
    lock_organisation(db_session, client.org_id)
    db_session.refresh(client)
    if client.accepts_reminders:
        overwrite_field(client, "accepts_reminders", False)


def _enqueue_reminder_mail(
    db_session: Session, settings: Settings, *, client: Client, subject: str, texts: Sequence[str]
) -> None:
    token = create_link_token(client.id, settings, audience=_AUDIENCE)
    unsubscribe_url = f"{settings.public_url}/unsubscribe/{token}"
    mail = Mail(
        recipient=str(client.email),
        subject=subject,
        paragraphs=[f"Hi {client.first_name},", *texts, "To reach us, reply to this email."],
        footer_link=MailLink("Unsubscribe", unsubscribe_url),
        headers={
            **build_reply_headers(db_session, org_id=client.org_id),
            # RFC 8058: a mail app's own Unsubscribe button posts to this URL.
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )
    enqueue_mail(db_session, mail)
