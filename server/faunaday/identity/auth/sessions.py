"""Sign-ins, and the tokens that belong to them."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.errors import UnauthorisedError
from faunaday.core.time import get_current_time
from faunaday.core.tokens import (
    AccessClaims,
    create_access_token,
    generate_opaque_token,
    hash_token,
)
from faunaday.identity.auth.schemas import AuthResponse, UserRead
from faunaday.models.auth_session import AuthSession
from faunaday.models.refresh_token import RefreshToken
from faunaday.models.user import User
from faunaday.resources.serialisation import serialise_record

REFRESH_TOKEN_LIFETIME = timedelta(days=60)


def start_auth_session(db_session: Session, settings: Settings, *, user: User) -> AuthResponse:
    auth_session = AuthSession(id=uuid4(), user_id=user.id)
    db_session.add(auth_session)
    return _issue_tokens(db_session, settings, auth_session=auth_session, predecessor_id=None)


def reissue_tokens(
    db_session: Session, settings: Settings, *, claims: AccessClaims
) -> AuthResponse:
    """Issue tokens that belong to the caller's sign-in, and so end with it."""
    auth_session = db_session.get_one(AuthSession, claims.auth_session_id)
    return _issue_tokens(db_session, settings, auth_session=auth_session, predecessor_id=None)


def rotate_refresh_token(
    db_session: Session, settings: Settings, *, refresh_token: str
) -> AuthResponse:
    """Issue a successor for refresh_token.

    The token and all its successors stay valid until one successor is used, so a lost response
    signs nobody out.
    """
    token = _find_refresh_token(db_session, refresh_token)
    auth_session = (
        db_session.get(AuthSession, token.auth_session_id, with_for_update=True) if token else None
    )
    if token is None or auth_session is None or token.expires_at <= get_current_time():
        raise UnauthorisedError("invalid_refresh_token", "refreshToken is unknown or expired")

    db_session.execute(
        delete(RefreshToken).where(
            RefreshToken.auth_session_id == auth_session.id,
            RefreshToken.id != token.id,
            RefreshToken.predecessor_id.is_distinct_from(token.id),
        )
    )
    return _issue_tokens(db_session, settings, auth_session=auth_session, predecessor_id=token.id)


def end_auth_session(db_session: Session, *, refresh_token: str) -> None:
    token = _find_refresh_token(db_session, refresh_token)
    if token is not None:
        db_session.execute(delete(AuthSession).where(AuthSession.id == token.auth_session_id))


def _find_refresh_token(db_session: Session, refresh_token: str) -> RefreshToken | None:
    return db_session.scalar(
        select(RefreshToken).where(RefreshToken.token_hash == hash_token(refresh_token))
    )


def _issue_tokens(
    db_session: Session,
    settings: Settings,
    *,
    auth_session: AuthSession,
    predecessor_id: UUID | None,
) -> AuthResponse:
    refresh_token = generate_opaque_token()
    db_session.add(
        RefreshToken(
            auth_session_id=auth_session.id,
            token_hash=hash_token(refresh_token),
            predecessor_id=predecessor_id,
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
    )
    claims = AccessClaims(user_id=auth_session.user_id, auth_session_id=auth_session.id)
    return AuthResponse(
        access_token=create_access_token(claims, settings),
        refresh_token=refresh_token,
        user=serialise_record(None, db_session.get_one(User, auth_session.user_id), UserRead),
    )
