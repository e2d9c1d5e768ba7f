from sqlalchemy import delete, exists

from faunaday.auth.models import AuthSession, PasswordResetCode, RefreshToken
from faunaday.core.database import Database
from faunaday.core.time import get_current_time


def delete_expired_credentials(database: Database) -> None:
    """Delete expired reset codes, and the sign-ins that can no longer be refreshed."""
    now = get_current_time()
    has_valid_token = exists().where(
        RefreshToken.auth_session_id == AuthSession.id, RefreshToken.expires_at > now
    )
    with database.begin_write() as db_session:
        db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
        db_session.execute(delete(AuthSession).where(~has_valid_token))
