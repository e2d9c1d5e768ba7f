from sqlalchemy import delete, exists

from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.identity.auth.sessions import REFRESH_TOKEN_LIFETIME
from faunaday.models.auth_session import AuthSession
from faunaday.models.password_reset_code import PasswordResetCode
from faunaday.models.refresh_token import RefreshToken


def delete_expired_credentials(database: Database) -> None:
    """Delete expired reset codes, and the sign-ins that can no longer be refreshed."""
    now = get_current_time()
    # A support agent's sign-in is valid without a refresh token.
    is_old_sign_in = AuthSession.created_at <= now - REFRESH_TOKEN_LIFETIME
    has_valid_token = exists().where(
        RefreshToken.auth_session_id == AuthSession.id, RefreshToken.expires_at > now
    )
    with database.begin_write() as db_session:
        db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))
        db_session.execute(delete(AuthSession).where(is_old_sign_in, ~has_valid_token))
