"""Sliding-window rate limits, kept in the database so that every process shares them."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from faunaday.core.database import Database
from faunaday.core.errors import RateLimitError
from faunaday.core.time import get_current_time
from faunaday.core.tokens import hash_token
from faunaday.models.rate_limit_attempt import RateLimitAttempt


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
        select(RateLimitAttempt.expires_at).where(
            RateLimitAttempt.key_hash == key_hash, RateLimitAttempt.expires_at > now
        )
    ).all()
    if len(expiry_times) >= limit.max_attempts:
        retry_seconds = math.ceil((min(expiry_times) - now).total_seconds())
        raise RateLimitError(
            "rate_limited",
            f"limit={limit.name} allows {limit.max_attempts} attempts per window={limit.window}",
            headers={"Retry-After": str(retry_seconds)},
        )

    attempt = RateLimitAttempt(id=uuid4(), key_hash=key_hash, expires_at=now + limit.window)
    db_session.add(attempt)
    return attempt.id


def delete_expired_attempts(database: Database) -> None:
    with database.begin_write() as db_session:
        db_session.execute(
            delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= get_current_time())
        )
