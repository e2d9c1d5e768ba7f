"""Sliding-window rate limits, kept in the database so that every process shares them."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from faunaday.core.database import Database
from faunaday.core.errors import RateLimitError
from faunaday.core.time import get_current_time
from faunaday.core.tokens import hash_token
from faunaday.models.rate_limit_attempt import RateLimitAttempt

DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta
    error_code: str = "rate_limited"


def consume_attempt(db_session: Session, limit: RateLimit, subject: str) -> UUID:
    """Count one attempt by subject, or raise RateLimitError.

    The attempt counts only if db_session commits. To count failures alone, commit it before the
    guarded operation, and pass the returned id to delete_attempts on success.
    """
    check_limit(db_session, limit, subject)
    return record_attempt(db_session, limit, subject)


def consume_attempts(db_session: Session, subjects_by_limit: Mapping[RateLimit, str]) -> list[UUID]:
    """As consume_attempt. If one limit is reached, none of them counts the attempt."""
    for limit, subject in subjects_by_limit.items():
        check_limit(db_session, limit, subject)
    return [
        record_attempt(db_session, limit, subject) for limit, subject in subjects_by_limit.items()
    ]


def check_limit(db_session: Session, limit: RateLimit, subject: str) -> None:
    attempt_count, first_expiry_time = _lock_and_read_usage(db_session, limit, subject)
    if attempt_count >= limit.max_attempts:
        retry_seconds = math.ceil((first_expiry_time - get_current_time()).total_seconds())
        raise RateLimitError(
            limit.error_code,
            f"limit={limit.name} allows {limit.max_attempts} attempts per window={limit.window}",
            headers={"Retry-After": str(retry_seconds)},
        )


def has_attempts(db_session: Session, limit: RateLimit, subject: str) -> bool:
    attempt_count, _ = _lock_and_read_usage(db_session, limit, subject)
    return attempt_count > 0


def record_attempt(db_session: Session, limit: RateLimit, subject: str) -> UUID:
    """Count one attempt, even if the limit is reached."""
    attempt_id = uuid4()
    db_session.connection().execute(
        insert(RateLimitAttempt).values(
            id=attempt_id,
            key_hash=_hash_key(limit, subject),
            expires_at=get_current_time() + limit.window,
        )
    )
    return attempt_id


def delete_attempts(db_session: Session, attempt_ids: list[UUID]) -> None:
    db_session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id.in_(attempt_ids)))


def delete_expired_attempts(database: Database) -> None:
    with database.begin_write() as db_session:
        db_session.execute(
            delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= get_current_time())
        )


def _hash_key(limit: RateLimit, subject: str) -> str:
    return hash_token(f"{limit.name}:{subject}")


def _lock_and_read_usage(
    db_session: Session, limit: RateLimit, subject: str
) -> tuple[int, datetime]:
    """Return the number of attempts in the window, and the time at which the first expires."""
    key_hash = _hash_key(limit, subject)
    if db_session.get_bind().dialect.name == "postgresql":
        db_session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key_hash))))
    now = get_current_time()
    attempt_count, first_expiry_time = db_session.execute(
        select(func.count(), func.min(RateLimitAttempt.expires_at)).where(
            RateLimitAttempt.key_hash == key_hash, RateLimitAttempt.expires_at > now
        )
    ).one()
    return attempt_count, first_expiry_time or now
