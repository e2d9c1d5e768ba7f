from datetime import timedelta

import pytest
from sqlalchemy import func, select
from time_machine import travel

from faunaday.core.time import get_current_time
from faunaday.infrastructure.mail.delivery import delete_expired_mail
from faunaday.infrastructure.mail.outbox import Mail, enqueue_mail
from faunaday.infrastructure.rate_limits.limiter import (
    RateLimit,
    consume_attempt,
    delete_expired_attempts,
)
from faunaday.models.outbox_message import OutboxMessage
from faunaday.models.rate_limit_attempt import RateLimitAttempt


def count_rows(database, model):
    with database.begin_read() as db_session:
        return db_session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_undelivered_mail_is_kept_for_a_week(app_database, age_days, expected_count):
    with app_database.begin_write() as db_session:
        enqueue_mail(db_session, Mail("freya@example.com", "Reminder", ["See you tomorrow."]))

    with travel(get_current_time() + timedelta(days=age_days)):
        delete_expired_mail(app_database)

    assert count_rows(app_database, OutboxMessage) == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(10, 1), (20, 0)])
def test_attempt_is_kept_for_the_window_of_its_limit(app_database, age_minutes, expected_count):
    with app_database.begin_write() as db_session:
        consume_attempt(db_session, RateLimit("login", 1, timedelta(minutes=15)), "subject")

    with travel(get_current_time() + timedelta(minutes=age_minutes)):
        delete_expired_attempts(app_database)

    assert count_rows(app_database, RateLimitAttempt) == expected_count
