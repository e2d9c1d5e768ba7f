import sqlite3
from contextlib import closing
from pathlib import Path
from uuid import UUID

import pytest
from sqlalchemy import MetaData, NullPool, Uuid, create_engine

from faunaday.core.engine import create_database_engine
from faunaday.migrations.runner import get_database_revision, get_latest_revision, upgrade_database
from tests.fixtures.databases import POSTGRESQL_URL, provide_database

DUMP_PATH = Path(__file__).parent / "revision_0001" / "database.sql"


def parse_row(table, row):
    """SQLite stores a UUID as text."""
    return {
        name: UUID(value) if value and isinstance(table.columns[name].type, Uuid) else value
        for name, value in row.items()
    }


def copy_rows(source_engine, target_engine):
    source_metadata, target_metadata = MetaData(), MetaData()
    source_metadata.reflect(source_engine)
    target_metadata.reflect(target_engine, only=lambda name, _metadata: name != "alembic_version")
    with source_engine.connect() as source, target_engine.begin() as target:
        for table in target_metadata.sorted_tables:
            for row in source.execute(source_metadata.tables[table.name].select()).mappings():
                target.execute(table.insert(), parse_row(table, row))


@pytest.fixture
def first_release_engine(tmp_path):
    sqlite_path = tmp_path / "source.sqlite"
    with closing(sqlite3.connect(sqlite_path)) as connection:
        connection.executescript(DUMP_PATH.read_text(encoding="utf-8"))
    with provide_database(tmp_path) as settings:
        engine = create_database_engine(settings.get_database_url())
        upgrade_database(engine, revision="0001")
        copy_rows(create_engine(f"sqlite:///{sqlite_path}", poolclass=NullPool), engine)
        yield engine
        engine.dispose()


@pytest.mark.skipif(not POSTGRESQL_URL, reason="Applies to PostgreSQL only")
def test_database_with_rows_upgrades_through_every_revision(first_release_engine):
    upgrade_database(first_release_engine)

    assert get_database_revision(first_release_engine) == get_latest_revision()
