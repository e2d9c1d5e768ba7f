"""Loads a SQLite dump of revision 0001 into the kind of database under test."""

import sqlite3
from contextlib import closing, contextmanager
from pathlib import Path
from uuid import UUID

from sqlalchemy import MetaData, NullPool, Uuid, create_engine

from faunaday.core.engine import create_database_engine
from faunaday.migrations.runner import upgrade_database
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


@contextmanager
def provide_dumped_database(dump_path, data_directory):
    """Yield the settings of a database that has the rows of dump_path and is not upgraded."""
    with provide_database(data_directory) as settings:
        with closing(sqlite3.connect(settings.sqlite_path)) as connection:
            connection.executescript(dump_path.read_text(encoding="utf-8"))
        if POSTGRESQL_URL:
            source_engine = create_engine(f"sqlite:///{settings.sqlite_path}", poolclass=NullPool)
            target_engine = create_database_engine(settings.get_database_url())
            upgrade_database(target_engine, revision="0001")
            copy_rows(source_engine, target_engine)
            target_engine.dispose()
        yield settings


@contextmanager
def connect_to_upgraded_dump(dump_path, data_directory):
    with provide_dumped_database(dump_path, data_directory) as settings:
        engine = create_database_engine(settings.get_database_url())
        upgrade_database(engine)
        with engine.connect() as connection:
            yield connection
        engine.dispose()
