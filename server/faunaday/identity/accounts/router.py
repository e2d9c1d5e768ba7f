from fastapi import APIRouter

from faunaday.access.authorisation import get_current_user
from faunaday.access.dependencies import CurrentClaims
from faunaday.core.dependencies import (
    AppSettings,
    ClientAddress,
    ReadDatabase,
    TaskDatabase,
    WriteDatabase,
)
from faunaday.identity.accounts import service
from faunaday.identity.accounts.reauthentication import check_current_password
from faunaday.identity.accounts.schemas import (
    PasswordChange,
    ProfileUpdate,
)
from faunaday.identity.auth.credentials import lock_current_user
from faunaday.identity.auth.email_confirmation import send_confirmation_link
from faunaday.identity.auth.passwords import hash_password
from faunaday.identity.auth.schemas import UserRead
from faunaday.identity.auth.users import replace_password
from faunaday.resources.serialisation import serialise_record

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
def get_profile(claims: CurrentClaims, database: ReadDatabase) -> UserRead:
    with database.begin_read() as db_session:
        return serialise_record(None, get_current_user(db_session, claims), UserRead)


@router.patch("")
def update_profile(body: ProfileUpdate, claims: CurrentClaims, database: WriteDatabase) -> UserRead:
    with database.begin_write() as db_session:
        user = lock_current_user(db_session, claims)
        service.update_profile(db_session, user=user, update=body)
    return serialise_record(None, user, UserRead)


@router.post("/confirmation-mail", status_code=204)
def resend_confirmation_link(
    claims: CurrentClaims, database: WriteDatabase, settings: AppSettings
) -> None:
    with database.begin_write() as db_session:
        send_confirmation_link(db_session, settings, user=get_current_user(db_session, claims))


@router.post("/password", status_code=204)
def change_password(
    body: PasswordChange,
    claims: CurrentClaims,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> None:
    """Ends every other sign-in of the user."""
    check_current_password(
        database,
        settings,
        claims=claims,
        password=body.current_password,
        field_name="currentPassword",
        client_address=client_address,
    )
    password_hash = hash_password(body.new_password, rounds=settings.password_hash_rounds)
    with database.begin_write() as db_session:
        replace_password(
            db_session,
            user=lock_current_user(db_session, claims),
            password_hash=password_hash,
            current_auth_session_id=claims.auth_session_id,
        )
