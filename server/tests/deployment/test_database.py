from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest
from sqlalchemy import text

from faunaday.core import database
from faunaday.core.errors import ServiceUnavailableError
from tests.fixtures.databases import requires_postgresql, requires_sqlite


@requires_sqlite
def test_write_lock_is_shared_through_the_file_system(app_settings, app_database, monkeypatch):
    monkeypatch.setattr(database, "LOCK_TIMEOUT_SECONDS", 0.01)
    other_database = database.Database(app_settings.get_database_url())

    # Neither block runs a statement, so SQLite's own lock is not involved.
    with (
        app_database.begin_write(),
        pytest.raises(ServiceUnavailableError),
        other_database.begin_write(),
    ):
        pass


@requires_postgresql
def test_statements_have_a_timeout(app_database):
    with app_database.begin_read() as db_session:
        assert db_session.scalar(text("SHOW statement_timeout")) == "1min"


def test_write_lock_is_released_on_another_thread(app_database):
    with ThreadPoolExecutor(1) as executor:
        with ExitStack() as exit_stack:
            executor.submit(exit_stack.enter_context, app_database.begin_write()).result()

        with app_database.begin_write() as db_session:
            assert db_session.scalar(text("SELECT 1")) == 1
