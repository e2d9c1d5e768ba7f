from faunaday.core.models import Base


class DatabaseSnapshot:
    """A copy of every row. Restoring it is much faster than creating a database and an app."""

    def __init__(self, database):
        self._database = database
        with database.begin_read() as db_session:
            self._rows_by_table_name = {
                name: _fetch_rows_by_id(db_session, table)
                for name, table in Base.metadata.tables.items()
            }
            self._raw_rows_by_table_name = _fetch_raw_rows(db_session)

    def restore_rows(self):
        with self._database.begin_write() as db_session:
            # A subprocess or a cascade can change any table, so all are compared.
            for name, raw_rows in _fetch_raw_rows(db_session).items():
                if raw_rows != self._raw_rows_by_table_name[name]:
                    table = Base.metadata.tables[name]
                    _restore_table(db_session, table, self._rows_by_table_name[name])


def _fetch_raw_rows(db_session):
    """Return the driver's tuples by table name, which is far faster than SQLAlchemy's rows."""
    connection = db_session.connection().connection.driver_connection
    return {
        name: connection.execute(f'SELECT * FROM "{name}" ORDER BY id').fetchall()
        for name in sorted(Base.metadata.tables)
    }


def _fetch_rows_by_id(db_session, table):
    return {row.id: row for row in db_session.execute(table.select())}


def _restore_table(db_session, table, saved_rows):
    current_rows = _fetch_rows_by_id(db_session, table)
    if added_ids := current_rows.keys() - saved_rows.keys():
        db_session.execute(table.delete().where(table.c.id.in_(added_ids)))
    for row_id, row in saved_rows.items():
        if row_id not in current_rows:
            db_session.execute(table.insert(), row._asdict())
        elif row != current_rows[row_id]:
            db_session.execute(table.update().where(table.c.id == row_id), row._asdict())
