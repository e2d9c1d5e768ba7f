from collections import defaultdict
from collections.abc import Sequence
from operator import attrgetter

from sqlalchemy.orm import Session

from faunaday.client_mail.reminders.due_reminders import (
    DueReminder,
    ReminderKind,
    list_due_reminders,
)
from faunaday.config import Settings
from faunaday.core.errors import NotFoundError
from faunaday.core.sync_versions import lock_organisation
from faunaday.infrastructure.mail.outbox import Mail, MailLink
from faunaday.infrastructure.pages.link_tokens import create_link_token, decode_link_token
from faunaday.models.client import Client
from faunaday.models.organisation import Organisation
from faunaday.models.sent_reminder import SentReminder
from faunaday.records.clients.mail import MAILS_PER_RECIPIENT, ClientMailError, enqueue_client_mail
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
    """Enqueue one mail per client and kind. The lock makes other workers see these as sent.

    A reminder that exceeds a daily limit stays due, so a later run sends it.
    """
    lock_organisation(db_session, organisation.id)
    reminders_by_mail: dict[tuple[Client, ReminderKind], list[DueReminder]] = defaultdict(list)
    for due in sorted(list_due_reminders(db_session, organisation), key=attrgetter("due_on")):
        reminders_by_mail[due.client, due.kind].append(due)

    for (client, kind), reminders in reminders_by_mail.items():
        subject = _SUBJECTS[kind].format(business_name=organisation.name)
        texts = [due.text for due in reminders]
        try:
            _enqueue_reminder_mail(
                db_session, settings, client=client, subject=subject, texts=texts
            )
        except ClientMailError as error:
            if error.body.code == MAILS_PER_RECIPIENT.error_code:
                continue
            return
        db_session.add_all(
            SentReminder(org_id=organisation.id, record_id=due.record_id, due_on=due.due_on)
            for due in reminders
        )


def get_linked_client(db_session: Session, settings: Settings, *, token: str) -> Client:
    client_id = decode_link_token(token, settings, audience=_AUDIENCE)
    client = db_session.get(Client, client_id)
    if client is None:
        raise NotFoundError("not_found", f"Client id={client_id} does not exist")
    return db_session.get_one(Client, client.merged_into_id or client.id)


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
            # RFC 8058: a mail app's own Unsubscribe button posts to this URL.
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    )
    enqueue_client_mail(db_session, settings, mail, org_id=client.org_id, client_id=client.id)
