"""Signed tokens for the links in mail to people who have no account."""

from uuid import UUID

import jwt

from faunaday.config import Settings
from faunaday.core.errors import NotFoundError

_ALGORITHM = "HS256"


def create_link_token(record_id: UUID, settings: Settings, *, audience: str) -> str:
    payload = {"sub": record_id.hex, "aud": audience}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), _ALGORITHM)


def decode_link_token(token: str, settings: Settings, *, audience: str) -> UUID:
    secret_key = settings.secret_key.get_secret_value()
    try:
        payload = jwt.decode(token, secret_key, algorithms=[_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError as error:
        raise NotFoundError("not_found", f"token is not valid for audience={audience}") from error
    return UUID(payload["sub"])
