from collections.abc import Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager
from datetime import timedelta

from sqlalchemy import delete

from faunaday.core.database import Database
from faunaday.infrastructure.rate_limits.limiter import RateLimit, consume_attempt
from faunaday.models.rate_limit_attempt import RateLimitAttempt

_WINDOW = timedelta(minutes=15)

# The strictest limit includes the address, so that one stranger cannot lock a user out.
PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS = RateLimit("password_email_address", 10, _WINDOW)
PASSWORD_FAILURES_PER_EMAIL = RateLimit("password_email", 30, _WINDOW)
PASSWORD_FAILURES_PER_ADDRESS = RateLimit("password_address", 100, _WINDOW)
CODE_FAILURES_PER_ADDRESS = RateLimit("code_address", 20, _WINDOW)
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_email", 3, _WINDOW)
RESET_REQUESTS_PER_ADDRESS = RateLimit("reset_address", 20, _WINDOW)


def limit_password_failures(
    database: Database, *, email: str, client_address: str
) -> AbstractContextManager[None]:
    return _limit_failures(
        database,
        {
            PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS: f"{email} {client_address}",
            PASSWORD_FAILURES_PER_EMAIL: email,
            PASSWORD_FAILURES_PER_ADDRESS: client_address,
        },
    )


def limit_code_failures(database: Database, *, client_address: str) -> AbstractContextManager[None]:
    return _limit_failures(database, {CODE_FAILURES_PER_ADDRESS: client_address})


@contextmanager
def _limit_failures(
    database: Database, subjects_by_limit: Mapping[RateLimit, str]
) -> Iterator[None]:
    """Count the block as a failure if it raises. Enter it outside any transaction.

    The attempts are committed first, so that concurrent guesses cannot exceed a limit.
    """
    with database.begin_write() as db_session:
        attempt_ids = [
            consume_attempt(db_session, limit, subject)
            for limit, subject in subjects_by_limit.items()
        ]
    yield
    with database.begin_write() as db_session:
        db_session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id.in_(attempt_ids)))
