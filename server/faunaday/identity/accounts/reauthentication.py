"""Checks before a sensitive change. They fail with 422, because a client retries a 401."""

from datetime import timedelta

from faunaday.access.authorisation import get_current_user
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.errors import InvalidFieldError, UnauthorisedError
from faunaday.core.time import get_current_time
from faunaday.core.tokens import AccessClaims
from faunaday.identity.auth.credentials import authenticate_user
from faunaday.models.auth_session import AuthSession

RECENT_SIGN_IN_MAX_AGE = timedelta(minutes=5)


def check_current_password(
    database: Database,
    settings: Settings,
    *,
    claims: AccessClaims,
    password: str,
    field_name: str,
    client_address: str,
) -> None:
    with database.begin_read() as db_session:
        email = get_current_user(db_session, claims).email
    try:
        authenticate_user(
            database, settings, email=email, password=password, client_address=client_address
        )
    except UnauthorisedError as error:
        raise InvalidFieldError(
            field_name, f"{field_name} is not the user's password", code="wrong_password"
        ) from error


def check_recent_sign_in(database: Database, *, claims: AccessClaims) -> None:
    with database.begin_read() as db_session:
        get_current_user(db_session, claims)
        signed_in_at = db_session.get_one(AuthSession, claims.auth_session_id).created_at
    if get_current_time() - signed_in_at > RECENT_SIGN_IN_MAX_AGE:
        raise InvalidFieldError(
            "password",
            f"password is required when the sign-in is older than {RECENT_SIGN_IN_MAX_AGE}",
        )
