from sqlalchemy import event

from faunaday.core.models import Base


class DatabaseSnapshot:
    """A copy of every row. Restoring it is much faster than creating a database and an app."""

    def __init__(self, database):
        self._database = database
        self._is_modified = False
        with database.begin_read() as db_session:
            self._rows_by_table = {
                table: [dict(row) for row in db_session.execute(table.select()).mappings()]
                for table in Base.metadata.tables.values()
            }
        event.listen(database.engine, "commit", self._mark_modified)

    def restore_rows(self):
        if not self._is_modified:
            return
        with self._database.begin_write() as db_session:
            connection = db_session.connection()
            for table in self._rows_by_table:
                connection.execute(table.delete())
            for table, rows in self._rows_by_table.items():
                if rows:
                    connection.execute(table.insert(), rows)
        self._is_modified = False

    def _mark_modified(self, _connection):
        self._is_modified = True
