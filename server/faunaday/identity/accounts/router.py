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
from faunaday.identity.accounts import deletion, service
from faunaday.identity.accounts.reauthentication import check_current_password, check_recent_sign_in
from faunaday.identity.accounts.schemas import (
    AccountDeletion,
    DeletionEffect,
    PasswordChange,
    ProfileUpdate,
)
from faunaday.identity.auth.credentials import lock_current_user
from faunaday.identity.auth.passwords import hash_password
from faunaday.identity.auth.schemas import UserRead
from faunaday.identity.auth.users import replace_password
from faunaday.resources.pagination import Page

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
def get_profile(claims: CurrentClaims, database: ReadDatabase) -> UserRead:
    with database.begin_read() as db_session:
        return UserRead.model_validate(get_current_user(db_session, claims))


@router.patch("")
def update_profile(body: ProfileUpdate, claims: CurrentClaims, database: WriteDatabase) -> UserRead:
    with database.begin_write() as db_session:
        user = lock_current_user(db_session, claims)
        service.update_profile(db_session, user=user, update=body)
    return UserRead.model_validate(user)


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


@router.get("/deletion-effects")
def list_deletion_effects(claims: CurrentClaims, database: ReadDatabase) -> Page[DeletionEffect]:
    with database.begin_read() as db_session:
        user = get_current_user(db_session, claims)
        return Page(items=deletion.list_deletion_effects(db_session, user=user), next_cursor=None)


@router.delete("", status_code=204)
def delete_account(
    claims: CurrentClaims,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
    body: AccountDeletion | None = None,
) -> None:
    """Also deletes each organisation whose only member is the user."""
    if body is None or body.password is None:
        check_recent_sign_in(database, claims=claims)
    else:
        check_current_password(
            database,
            settings,
            claims=claims,
            password=body.password,
            field_name="password",
            client_address=client_address,
        )
    with database.begin_write() as db_session:
        user = lock_current_user(db_session, claims)
        deleted_org_ids = deletion.delete_account(db_session, user=user)
    for org_id in deleted_org_ids:
        deletion.delete_media_directory(settings, org_id=org_id)
