import pytest

from faunaday.core.engine import create_database_engine
from faunaday.migrations.runner import get_database_revision, get_latest_revision, upgrade_database
from tests.fixtures.databases import requires_postgresql
from tests.formats.dumps import DUMP_PATH, provide_dumped_database


@pytest.fixture
def first_release_engine(tmp_path):
    with provide_dumped_database(DUMP_PATH, tmp_path) as settings:
        engine = create_database_engine(settings.get_database_url())
        yield engine
        engine.dispose()


@requires_postgresql
def test_database_with_rows_upgrades_through_every_revision(first_release_engine):
    upgrade_database(first_release_engine)

    assert get_database_revision(first_release_engine) == get_latest_revision()
