import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Connection, Engine, StaticPool, create_engine, event

LOCK_TIMEOUT_SECONDS = 10
STATEMENT_TIMEOUT_SECONDS = 60
# pool_recycle: an open SQLite connection does not load statistics that another one has updated.
_POOL_OPTIONS = {"pool_size": 12, "max_overflow": 12, "pool_recycle": 3600}


def is_in_memory(url: URL) -> bool:
    return url.get_backend_name() == "sqlite" and url.database in (None, "", ":memory:")


def create_database_engine(url: URL) -> Engine:
    if url.get_backend_name() != "sqlite":
        return create_engine(
            url,
            hide_parameters=True,
            pool_pre_ping=True,
            connect_args={
                "connect_timeout": LOCK_TIMEOUT_SECONDS,
                "options": f"-c lock_timeout={LOCK_TIMEOUT_SECONDS}s "
                f"-c statement_timeout={STATEMENT_TIMEOUT_SECONDS}s",
            },
            **_POOL_OPTIONS,
        )

    engine = create_engine(
        url,
        hide_parameters=True,
        connect_args={"check_same_thread": False, "timeout": LOCK_TIMEOUT_SECONDS},
        **({"poolclass": StaticPool} if is_in_memory(url) else _POOL_OPTIONS),
    )
    event.listen(engine, "connect", _configure_sqlite_connection)
    event.listen(engine, "begin", _begin_sqlite_transaction)
    return engine


@contextmanager
def begin_schema_change(engine: Engine) -> Iterator[Connection]:
    """SQLite alters a table by copying and dropping it, which foreign keys would cascade."""
    with engine.execution_options(is_write=True).connect() as connection:
        _set_sqlite_foreign_keys(connection, is_enabled=False)
        try:
            with connection.begin():
                if connection.dialect.name == "postgresql":
                    # It cannot alter a table while an earlier UPDATE has deferred checks pending.
                    connection.exec_driver_sql("SET CONSTRAINTS ALL IMMEDIATE")
                    connection.exec_driver_sql("SET LOCAL statement_timeout = 0")
                yield connection
        finally:
            _set_sqlite_foreign_keys(connection, is_enabled=True)


def _set_sqlite_foreign_keys(connection: Connection, *, is_enabled: bool) -> None:
    """Bypass SQLAlchemy's automatic BEGIN: the pragma has no effect inside a transaction."""
    driver_connection = connection.connection.driver_connection
    if isinstance(driver_connection, sqlite3.Connection):
        driver_connection.execute(f"PRAGMA foreign_keys = {is_enabled}")


def _configure_sqlite_connection(connection: sqlite3.Connection, _record: object) -> None:
    # pysqlite would otherwise delay BEGIN until the first write, after the rule checks.
    connection.isolation_level = None
    connection.execute("PRAGMA journal_mode = WAL")
    # A device never resends an acknowledged write, so a commit has to survive power loss.
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
    # A negative size is in KiB. The default, 2 MiB, is smaller than one index of a large business.
    connection.execute("PRAGMA cache_size = -8192")


def _begin_sqlite_transaction(connection: Connection) -> None:
    is_write = connection.get_execution_options().get("is_write", False)
    connection.exec_driver_sql("BEGIN IMMEDIATE" if is_write else "BEGIN")
