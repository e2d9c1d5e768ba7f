from datetime import timedelta

from sqlalchemy import delete, select

from faunaday.client_mail.reminders.due_reminders import list_due_reminders
from faunaday.client_mail.reminders.service import enqueue_due_reminders
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.identity.memberships.owner_emails import has_confirmed_owner
from faunaday.models.organisation import Organisation
from faunaday.models.sent_reminder import SentReminder

SENT_REMINDER_RETENTION = timedelta(days=7)


def send_due_reminders(database: Database, settings: Settings) -> None:
    with database.begin_read() as db_session:
        organisations = db_session.scalars(
            select(Organisation).filter_by(are_reminders_enabled=True)
        ).all()
        due_organisations = [
            organisation
            for organisation in organisations
            if has_confirmed_owner(db_session, org_id=organisation.id)
            and list_due_reminders(db_session, organisation)
        ]
    for organisation in due_organisations:
        with database.begin_write() as db_session:
            enqueue_due_reminders(db_session, settings, organisation=organisation)


def delete_old_sent_reminders(database: Database) -> None:
    cutoff_date = (get_current_time() - SENT_REMINDER_RETENTION).date()
    with database.begin_write() as db_session:
        db_session.execute(delete(SentReminder).where(SentReminder.due_on < cutoff_date))
