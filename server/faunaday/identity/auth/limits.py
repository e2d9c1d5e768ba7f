from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.infrastructure.rate_limits.limiter import (
    DAY,
    RateLimit,
    check_limit,
    consume_attempt,
    delete_attempts,
    has_attempts,
    record_attempt,
)

_WINDOW = timedelta(minutes=15)

PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS = RateLimit("password_email_address", 10, _WINDOW)
PASSWORD_FAILURES_PER_EMAIL = RateLimit("password_email", 30, _WINDOW)
PASSWORD_FAILURES_PER_ADDRESS = RateLimit("password_address", 100, _WINDOW)
CODE_FAILURES_PER_ADDRESS = RateLimit("code_address", 20, _WINDOW)
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_email", 3, _WINDOW)
RESET_REQUESTS_PER_ADDRESS = RateLimit("reset_address", 20, _WINDOW)


def consume_sign_up(db_session: Session, settings: Settings, *, client_address: str) -> None:
    limit = RateLimit("sign_up_address", settings.sign_ups_per_day, DAY, "sign_up_limit_reached")
    consume_attempt(db_session, limit, client_address)


@contextmanager
def limit_password_failures(
    database: Database, *, email: str, password_hash: str | None, client_address: str
) -> Iterator[None]:
    """Count the block as a failure if it raises. Enter it outside any transaction.

    The attempts are committed first, so that concurrent guesses cannot exceed a limit. They are
    counted against password_hash, so a new password starts with none.
    """
    account = f"{email} {password_hash}"
    account_and_address = f"{account} {client_address}"
    with database.begin_write() as db_session:
        # An address without failures is exempt, so that other addresses cannot lock the user out.
        if has_attempts(db_session, PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS, account_and_address):
            check_limit(db_session, PASSWORD_FAILURES_PER_EMAIL, account)
        attempt_ids = [
            record_attempt(db_session, PASSWORD_FAILURES_PER_EMAIL, account),
            consume_attempt(
                db_session, PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS, account_and_address
            ),
            consume_attempt(db_session, PASSWORD_FAILURES_PER_ADDRESS, client_address),
        ]
    yield
    with database.begin_write() as db_session:
        delete_attempts(db_session, attempt_ids)


@contextmanager
def limit_code_failures(database: Database, *, client_address: str) -> Iterator[None]:
    """As limit_password_failures, for invite and reset codes."""
    with database.begin_write() as db_session:
        attempt_id = consume_attempt(db_session, CODE_FAILURES_PER_ADDRESS, client_address)
    yield
    with database.begin_write() as db_session:
        delete_attempts(db_session, [attempt_id])
