import sqlite3
from contextlib import closing
from uuid import uuid4

from sqlalchemy import select

from faunaday.models.weight_entry import WeightEntry
from tests.formats.dumps import DUMP_PATH, connect_to_upgraded_dump

INSERT_BIRTH_DATE_ENTRY = """
    INSERT INTO weight_entries
        (id, org_id, animal_id, measured_on, weight_kg, sync_version, field_timestamps,
         created_at, deleted_at)
    SELECT ?, org_id, id, birth_date, ?, 1, '{}', ?, ? FROM animals WHERE name = 'Willow'
"""


def write_dump(dump_path, birth_date_entries):
    """Write DUMP_PATH with an added row for each (weight_kg, created_at, deleted_at)."""
    with closing(sqlite3.connect(":memory:")) as connection:
        connection.executescript(DUMP_PATH.read_text(encoding="utf-8"))
        for entry in birth_date_entries:
            connection.execute(INSERT_BIRTH_DATE_ENTRY, (uuid4().hex, *entry))
        dump_path.write_text("\n".join(connection.iterdump()), encoding="utf-8")


def test_first_active_entry_on_the_birth_date_becomes_the_birth_weight(tmp_path):
    dump_path = tmp_path / "database.sql"
    write_dump(
        dump_path,
        [
            (0.372, "2021-04-02 19:00:00", None),
            (4.1, "2021-04-02 08:00:00", "2021-04-02 08:01:00"),
            (0.41, "2021-04-02 08:02:00", None),
        ],
    )

    with connect_to_upgraded_dump(dump_path, tmp_path) as connection:
        query = select(WeightEntry.weight_kg).where(WeightEntry.is_birth_weight)
        birth_weights_kg = connection.scalars(query).all()

    assert birth_weights_kg == [0.41]
