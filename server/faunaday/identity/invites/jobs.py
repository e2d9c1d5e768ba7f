from sqlalchemy import delete

from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.models.invite import Invite


def delete_expired_invites(database: Database) -> None:
    with database.begin_write() as db_session:
        db_session.execute(delete(Invite).where(Invite.expires_at <= get_current_time()))
