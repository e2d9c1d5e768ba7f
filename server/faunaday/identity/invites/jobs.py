from datetime import timedelta

from sqlalchemy import delete

from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.models.invite import Invite

UNUSED_INVITE_RETENTION = timedelta(days=90)


def delete_expired_invites(database: Database) -> None:
    """An invite that nobody accepted stays listed for UNUSED_INVITE_RETENTION after it expires."""
    now = get_current_time()
    is_used_and_expired = Invite.accepted_at.is_not(None) & (Invite.expires_at <= now)
    is_past_retention = Invite.expires_at <= now - UNUSED_INVITE_RETENTION
    with database.begin_write() as db_session:
        db_session.execute(delete(Invite).where(is_used_and_expired | is_past_retention))
