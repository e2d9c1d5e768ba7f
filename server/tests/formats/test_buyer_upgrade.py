from sqlalchemy import select

from faunaday.models.animal import Animal
from tests.formats.dumps import DUMP_PATH, connect_to_upgraded_dump

SET_HAND_OVER_DATE = "UPDATE animals SET handed_over_on = '2026-05-04' WHERE client_id IS NOT NULL;"


def test_client_of_a_handed_over_animal_becomes_its_buyer(tmp_path):
    dump_path = tmp_path / "database.sql"
    dump = DUMP_PATH.read_text(encoding="utf-8")
    dump_path.write_text(dump + SET_HAND_OVER_DATE, encoding="utf-8")

    with connect_to_upgraded_dump(dump_path, tmp_path) as connection:
        query = select(Animal.buyer_id, Animal.client_id).where(Animal.client_id.is_not(None))
        buyer_id, client_id = connection.execute(query).first()

    assert buyer_id == client_id
