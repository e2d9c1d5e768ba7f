import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from faunaday.config import Settings
from faunaday.core.errors import UnauthorisedError
from faunaday.core.time import get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
_ALGORITHM = "HS256"
_AUDIENCE = "faunaday-api"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_session_id: UUID


def create_access_token(claims: AccessClaims, settings: Settings) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.auth_session_id),
        "aud": _AUDIENCE,
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, settings.secret_key.get_secret_value(), _ALGORITHM)


def decode_access_token(
    token: str, settings: Settings, *, allow_expired: bool = False
) -> AccessClaims:
    try:
        payload = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[_ALGORITHM],
            audience=_AUDIENCE,
            options={"require": ["exp", "sub", "sid"], "verify_exp": not allow_expired},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorisedError(
            "invalid_token", "The access token is invalid or expired"
        ) from error
    return AccessClaims(user_id=UUID(payload["sub"]), auth_session_id=UUID(payload["sid"]))


def generate_opaque_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Hash a random token for storage, so that a copy of the database grants no access."""
    return hashlib.sha256(token.encode()).hexdigest()
