"""The invitee's routes. They need no organisation, and work signed in or out."""

from fastapi import APIRouter

from faunaday.access.authorisation import get_current_user
from faunaday.access.dependencies import BearerCredentials
from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.dependencies import AppSettings, ClientAddress, TaskDatabase
from faunaday.core.errors import InvalidFieldError, UnauthorisedError
from faunaday.core.tokens import AccessClaims, decode_access_token
from faunaday.identity.auth.credentials import (
    authenticate_user,
    lock_authenticated_user,
    lock_current_user,
)
from faunaday.identity.auth.limits import consume_sign_up, limit_code_failures
from faunaday.identity.auth.passwords import hash_password
from faunaday.identity.auth.schemas import AuthResponse
from faunaday.identity.auth.sessions import reissue_tokens, start_auth_session
from faunaday.identity.auth.users import create_user, find_user
from faunaday.identity.invites import acceptance
from faunaday.identity.invites.schemas import InviteAcceptance, InviteLookup, InvitePreview
from faunaday.identity.memberships.owner_emails import has_confirmed_owner
from faunaday.models.organisation import Organisation

router = APIRouter(prefix="/auth/invite")


@router.post("/preview")
def preview_invite(
    body: InviteLookup,
    bearer: BearerCredentials,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> InvitePreview:
    email = body.email
    if email is None:
        with database.begin_read() as db_session:
            email = get_current_user(db_session, _decode_bearer(bearer, settings)).email
    return _look_up_invite(database, code=body.code, email=email, client_address=client_address)


@router.post("/accept")
def accept_invite(
    body: InviteAcceptance,
    bearer: BearerCredentials,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> AuthResponse:
    """Joins as the signed-in user, as the existing user with this email, or as a new user."""
    code, email, password = body.code, body.email, body.password
    if email is None or password is None:
        claims = _decode_bearer(bearer, settings)
        with (
            limit_code_failures(database, client_address=client_address),
            database.begin_write() as db_session,
        ):
            user = lock_current_user(db_session, claims)
            acceptance.accept_invite(db_session, code=code, user=user)
            return reissue_tokens(db_session, settings, claims=claims)

    preview = _look_up_invite(database, code=code, email=email, client_address=client_address)
    if preview.has_account:
        authenticated_user = authenticate_user(
            database, settings, email=email, password=password, client_address=client_address
        )
        with database.begin_write() as db_session:
            user = lock_authenticated_user(db_session, authenticated_user)
            acceptance.accept_invite(db_session, code=code, user=user)
            return start_auth_session(db_session, settings, user=user)

    if body.display_name is None:
        raise InvalidFieldError("displayName", "displayName is required for a new account")
    password_hash = hash_password(password, rounds=settings.password_hash_rounds)
    with database.begin_write() as db_session:
        # The inviter sees the code, so an unconfirmed one could otherwise bypass the limit.
        if not has_confirmed_owner(db_session, org_id=preview.org_id):
            consume_sign_up(db_session, settings, client_address=client_address)
        user = create_user(
            db_session, email=email, display_name=body.display_name, password_hash=password_hash
        )
        acceptance.accept_invite(db_session, code=code, user=user)
        return start_auth_session(db_session, settings, user=user)


def _decode_bearer(bearer: BearerCredentials, settings: Settings) -> AccessClaims:
    if bearer is None:
        raise UnauthorisedError(
            "invalid_token", "A bearer token is required when the body identifies no user"
        )
    return decode_access_token(bearer.credentials, settings)


def _look_up_invite(
    database: Database, *, code: str, email: str, client_address: str
) -> InvitePreview:
    with (
        limit_code_failures(database, client_address=client_address),
        database.begin_read() as db_session,
    ):
        invite = acceptance.get_valid_invite(db_session, code=code, email=email)
        return InvitePreview(
            org_id=invite.org_id,
            organisation_name=db_session.get_one(Organisation, invite.org_id).name,
            role=invite.role,
            has_account=find_user(db_session, email=email) is not None,
        )
