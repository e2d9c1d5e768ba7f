from datetime import datetime
from uuid import uuid4

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from faunaday.core.models import Base
from faunaday.core.time import get_current_time
from faunaday.identity.memberships.owner_emails import list_owner_emails
from faunaday.infrastructure.documents.letterhead import build_formats
from faunaday.infrastructure.mail.outbox import Mail, enqueue_mail
from faunaday.models.auth_session import AuthSession
from faunaday.models.invite import Invite
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation
from faunaday.models.outbox_message import OutboxMessage
from faunaday.models.password_reset_code import PasswordResetCode
from faunaday.models.restore import Restore


def record_restore(db_session: Session, *, backup_time: datetime | None) -> None:
    """End every sign-in, make devices rebuild their caches, and mail every owner."""
    backup_time = backup_time or _find_newest_row_time(db_session)
    # Any of these may have been ended, used or sent after the backup.
    for model in (AuthSession, PasswordResetCode, Invite, OutboxMessage):
        db_session.execute(delete(model))
    for organisation in db_session.scalars(select(Organisation).filter_by(deleted_at=None)).all():
        db_session.add(
            Restore(
                org_id=organisation.id,
                sync_epoch=organisation.sync_epoch,
                sync_version=organisation.latest_sync_version,
                backup_time=backup_time,
            )
        )
        _enqueue_owner_mail(db_session, organisation, backup_time)
    db_session.execute(update(Organisation).values(sync_epoch=uuid4()))


def _find_newest_row_time(db_session: Session) -> datetime:
    creation_times = (
        db_session.scalar(select(func.max(table.columns.created_at)))
        for table in Base.metadata.tables.values()
    )
    return max(filter(None, creation_times), default=get_current_time())


def _enqueue_owner_mail(
    db_session: Session, organisation: Organisation, backup_time: datetime
) -> None:
    statement = (
        select(Location.timezone).filter_by(org_id=organisation.id).order_by(Location.created_at)
    )
    timezone = db_session.scalar(statement) or "UTC"
    backup_label = build_formats(organisation, timezone).format_full_date_time(backup_time)
    subject = f"{organisation.name} was restored from a backup"
    paragraphs = [
        f"Your Faunaday records are as they were on {backup_label} "
        f"({timezone}). Anything that was saved after that is no longer on the server.",
        "Everyone has been signed out. Sign in again on each device: it lists the newer records "
        "that it still holds, so that you can enter them again.",
        "If you removed someone’s access, deleted a client, changed your password or sent an "
        "invite after that time, do it again. Invites that were waiting must be sent again too.",
    ]
    for email in list_owner_emails(db_session, org_id=organisation.id):
        enqueue_mail(db_session, Mail(email, subject, paragraphs))
