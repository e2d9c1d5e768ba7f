"""Sliding-window rate limits, kept in the database so that every process shares them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, func, insert, select
from sqlalchemy.orm import Session

from faunaday.core.database import Database
from faunaday.core.errors import RateLimitError
from faunaday.core.time import get_current_time
from faunaday.core.tokens import hash_token
from faunaday.models.rate_limit_attempt import RateLimitAttempt

_SELECT_EXPIRY_TIMES = select(RateLimitAttempt.expires_at).where(
    RateLimitAttempt.key_hash == bindparam("key_hash"),
    RateLimitAttempt.expires_at > bindparam("now"),
)
_INSERT_ATTEMPT = insert(RateLimitAttempt)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


def consume_attempt(db_session: Session, limit: RateLimit, subject: str) -> UUID:
    """Count one attempt by subject, or raise RateLimitError.

    The attempt counts only if db_session commits. To count failures alone, commit it before the
    guarded operation, and delete the row with the returned id on success.
    """
    key_hash = hash_token(f"{limit.name}:{subject}")
    if db_session.get_bind().dialect.name == "postgresql":
        db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key_hash))))

    now = get_current_time()
    expiry_times = db_session.scalars(
        _SELECT_EXPIRY_TIMES, {"key_hash": key_hash, "now": now}
    ).all()
    if len(expiry_times) >= limit.max_attempts:
        retry_seconds = math.ceil((min(expiry_times) - now).total_seconds())
        raise RateLimitError(
            "rate_limited",
            f"limit={limit.name} allows {limit.max_attempts} attempts per window={limit.window}",
            headers={"Retry-After": str(retry_seconds)},
        )

    attempt_id = uuid4()
    values = {"id": attempt_id, "key_hash": key_hash, "expires_at": now + limit.window}
    db_session.connection().execute(_INSERT_ATTEMPT, values)
    return attempt_id


def delete_expired_attempts(database: Database) -> None:
    with database.begin_write() as db_session:
        db_session.execute(
            delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= get_current_time())
        )
