from sqlalchemy.orm import Session

from faunaday.access.authorisation import get_current_user
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.errors import UnauthorisedError
from faunaday.core.tokens import AccessClaims
from faunaday.identity.auth.limits import limit_password_failures
from faunaday.identity.auth.passwords import verify_password
from faunaday.identity.auth.users import check_not_suspended, find_user
from faunaday.models.user import User


def authenticate_user(
    database: Database, settings: Settings, *, email: str, password: str, client_address: str
) -> User:
    """Check the password outside any transaction. An unknown email fails like a wrong password."""
    with database.begin_read() as db_session:
        user = find_user(db_session, email=email)
    password_hash = user.password_hash if user else None
    with limit_password_failures(
        database, email=email, password_hash=password_hash, client_address=client_address
    ):
        is_valid = verify_password(password, password_hash, rounds=settings.password_hash_rounds)
        if user is None or not is_valid:
            raise _create_credentials_error()
    return user


def lock_authenticated_user(db_session: Session, authenticated_user: User) -> User:
    """Lock the user's row. Raises if its password has changed since it was verified."""
    user = db_session.get(User, authenticated_user.id, with_for_update=True)
    if user is None or user.password_hash != authenticated_user.password_hash:
        raise _create_credentials_error()
    check_not_suspended(user)
    return user


def lock_current_user(db_session: Session, claims: AccessClaims) -> User:
    """Lock the user's row, then check that the sign-in has not ended in the meantime."""
    db_session.get(User, claims.user_id, with_for_update=True)
    return get_current_user(db_session, claims)


def _create_credentials_error() -> UnauthorisedError:
    return UnauthorisedError("invalid_credentials", "email and password do not match a user")
