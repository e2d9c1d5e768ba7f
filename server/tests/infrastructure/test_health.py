from sqlalchemy import text

from faunaday.infrastructure.monitoring import write_probe
from tests.requests import get_error


def test_health_fails_while_the_database_is_locked(anonymous_client, app_database, monkeypatch):
    monkeypatch.setattr(write_probe, "TIMEOUT_SECONDS", 0.05)

    with app_database.begin_write() as db_session:
        if not app_database.is_sqlite:
            db_session.execute(text("LOCK TABLE rate_limit_attempts"))
        response = anonymous_client.get("/health")

    assert get_error(response) == (503, "writes_unavailable")


def test_health_fails_when_no_file_can_be_written(anonymous_client, app_settings):
    app_settings.data_directory /= "unmounted"

    assert get_error(anonymous_client.get("/health")) == (503, "writes_unavailable")
