from fastapi import APIRouter

from faunaday.access.dependencies import BearerCredentials
from faunaday.core.dependencies import AppSettings, ClientAddress, TaskDatabase
from faunaday.core.errors import ForbiddenError
from faunaday.identity.auth import password_reset, sessions, users
from faunaday.identity.auth.credentials import authenticate_user, lock_authenticated_user
from faunaday.identity.auth.deleted_accounts import check_account_not_deleted
from faunaday.identity.auth.email_confirmation import send_confirmation_link
from faunaday.identity.auth.limits import consume_sign_up, limit_code_failures
from faunaday.identity.auth.passwords import hash_password
from faunaday.identity.auth.schemas import (
    AuthResponse,
    LoginRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
    SignupRequest,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
def sign_up_user(
    body: SignupRequest,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> AuthResponse:
    if not settings.is_sign_up_open:
        raise ForbiddenError("sign_up_closed", "FAUNADAY_IS_SIGN_UP_OPEN is false")
    with database.begin_write() as db_session:
        consume_sign_up(db_session, settings, client_address=client_address)
    password_hash = hash_password(body.password, rounds=settings.password_hash_rounds)
    with database.begin_write() as db_session:
        user = users.create_user(
            db_session,
            email=body.email,
            display_name=body.display_name,
            password_hash=password_hash,
        )
        send_confirmation_link(db_session, settings, user=user)
        return sessions.start_auth_session(db_session, settings, user=user)


@router.post("/login")
def log_in_user(
    body: LoginRequest, client_address: ClientAddress, database: TaskDatabase, settings: AppSettings
) -> AuthResponse:
    authenticated_user = authenticate_user(
        database, settings, email=body.email, password=body.password, client_address=client_address
    )
    with database.begin_write() as db_session:
        user = lock_authenticated_user(db_session, authenticated_user)
        return sessions.start_auth_session(db_session, settings, user=user)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest,
    credentials: BearerCredentials,
    database: TaskDatabase,
    settings: AppSettings,
) -> AuthResponse:
    """The bearer token is optional. That of a deleted account gives 401 account_deleted."""
    with database.begin_write() as db_session:
        if credentials is not None:
            check_account_not_deleted(db_session, settings, access_token=credentials.credentials)
        return sessions.rotate_refresh_token(db_session, settings, refresh_token=body.refresh_token)


@router.post("/logout", status_code=204)
def log_out_user(body: RefreshTokenRequest, database: TaskDatabase) -> None:
    with database.begin_write() as db_session:
        sessions.end_auth_session(db_session, refresh_token=body.refresh_token)


@router.post("/password-reset", status_code=204)
def request_password_reset(
    body: PasswordResetRequest,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> None:
    """The response is the same whether or not the email belongs to a user."""
    with database.begin_write() as db_session:
        password_reset.send_reset_code(
            db_session, settings, email=body.email, client_address=client_address
        )


@router.post("/password-reset/confirm")
def confirm_password_reset(
    body: PasswordResetConfirmation,
    client_address: ClientAddress,
    database: TaskDatabase,
    settings: AppSettings,
) -> AuthResponse:
    with limit_code_failures(database, client_address=client_address):
        password_hash = hash_password(body.password, rounds=settings.password_hash_rounds)
        with database.begin_write() as db_session:
            user = password_reset.reset_password(
                db_session, code=body.code, password_hash=password_hash
            )
            return sessions.start_auth_session(db_session, settings, user=user)
