from fastapi import APIRouter

from faunaday.access.authorisation import get_current_user
from faunaday.access.dependencies import CurrentClaims
from faunaday.core.dependencies import (
    AppSettings,
    ClientAddress,
    TaskDatabase,
    WriteDatabase,
)
from faunaday.identity.accounts.reauthentication import check_current_password, check_recent_sign_in
from faunaday.identity.accounts.schemas import (
    AccountDeletion,
    DeletionEffect,
)
from faunaday.identity.auth.credentials import lock_current_user
from faunaday.resources.pagination import Page
from faunaday.workflows.account_deletion import service

router = APIRouter(prefix="/me", tags=["account"])


@router.get("/deletion-effects")
def list_deletion_effects(claims: CurrentClaims, database: WriteDatabase) -> Page[DeletionEffect]:
    """A deletion by this sign-in never erases an organisation that the latest answer spares."""
    with database.begin_write() as db_session:
        user = get_current_user(db_session, claims)
        effects = service.announce_deletion_effects(
            db_session, user=user, auth_session_id=claims.auth_session_id
        )
    return Page(items=effects, next_cursor=None)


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
        deleted_org_ids = service.delete_account(
            db_session, user=user, auth_session_id=claims.auth_session_id
        )
    for org_id in deleted_org_ids:
        service.delete_media_directory(settings, org_id=org_id)
