from sqlalchemy import func, select

from faunaday.core.database import Database
from faunaday.core.models import Base

# Statistics of a nearly empty table favour a full scan, which an import would then make slow.
MIN_ANALYSED_ROW_COUNT = 1000
# The rows that ANALYZE reads from each index. It bounds the time for which writers are blocked.
ANALYSIS_LIMIT = 10_000


def update_planner_statistics(database: Database) -> None:
    """Run ANALYZE on SQLite. PostgreSQL's autovacuum does the equivalent.

    Without statistics, SQLite prefers the index that matches ORDER BY sync_version to the index of
    a filter, and reads all of an organisation's rows to return one animal's.
    """
    if not database.is_sqlite:
        return
    with database.begin_read() as db_session:
        table_names = [
            table.name
            for table in Base.metadata.tables.values()
            if db_session.scalars(select(func.count()).select_from(table)).one()
            >= MIN_ANALYSED_ROW_COUNT
        ]
    with database.begin_write() as db_session:
        connection = db_session.connection()
        connection.exec_driver_sql(f"PRAGMA analysis_limit = {ANALYSIS_LIMIT}")
        for table_name in table_names:
            connection.exec_driver_sql(f"ANALYZE {table_name}")
