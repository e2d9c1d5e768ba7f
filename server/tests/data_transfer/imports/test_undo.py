from uuid import uuid4

import pytest

from tests.data_transfer.imports.support import (
    count_records,
    fetch_items,
    import_content,
    post_import,
)
from tests.requests import fetch_changes, fetch_feed_page, get_error

CONTENT = b"""Owner,Phone,Dog,Weight (kg),Rabies given
Ida Marsh,07700900111,Tango,12,2026-03-14
Ida Marsh,07700900111,Oak,20,2026-03-14
Bo Lund,07700900222,Fig,4,2026-03-14"""


@pytest.fixture
def import_id(owner_client):
    return import_content(owner_client, CONTENT)["importId"]


def undo_import(http_client, import_id):
    return http_client.post(f"/imports/{import_id}/undo").raise_for_status().json()


def find_id(http_client, path, name):
    records = fetch_items(http_client, path)
    return next(row["id"] for row in records if name in (row.get("name"), row.get("firstName")))


def list_kept(result):
    return [(record["name"], record["isEdited"]) for record in result["keptRecords"]]


def test_undo_sends_a_deletion_of_every_added_record(owner_client, import_id):
    cursor = fetch_feed_page(owner_client)["cursor"]

    result = undo_import(owner_client, import_id)

    changes = fetch_changes(owner_client, cursor=cursor)
    names = "clients", "animals", "weightEntries", "healthRecords"
    assert [sum(bool(row["deletedAt"]) for row in changes[name]) for name in names] == [2, 3, 3, 3]
    assert result == {
        "removedClientCount": 2,
        "removedAnimalCount": 3,
        "removedVaccinationCount": 3,
        "keptRecords": [],
    }


def test_undo_keeps_matched_records_unchanged(owner_client, create_client, create_animal):
    client = create_client(firstName="Ida", lastName="Marsh", phone="07700900111")
    create_animal(clientId=client["id"], name="Tango", species="dog")

    undo_import(owner_client, import_content(owner_client, CONTENT)["importId"])

    assert count_records(owner_client) == (1, 1)
    assert fetch_items(owner_client, "/health-records") == []


def test_edited_client_is_kept_and_named(owner_client, import_id):
    client_id = find_id(owner_client, "/clients", "Bo")
    owner_client.patch(f"/clients/{client_id}", json={"notes": "Pays by card"})

    assert list_kept(undo_import(owner_client, import_id)) == [("Bo Lund", True)]
    assert count_records(owner_client) == (1, 0)


def test_booked_animal_is_kept_with_its_client_and_entries(
    owner_client, import_id, create_appointment
):
    animal_id = find_id(owner_client, "/animals", "Tango")
    create_appointment(animalId=animal_id)

    result = undo_import(owner_client, import_id)

    assert list_kept(result) == [("Ida Marsh", False), ("Tango", False)]
    for path in ("/weight-entries", "/health-records"):
        assert [row["animalId"] for row in fetch_items(owner_client, path)] == [animal_id]


def test_edited_vaccination_keeps_its_animal(owner_client, import_id):
    animal_id = find_id(owner_client, "/animals", "Fig")
    records = fetch_items(owner_client, "/health-records")
    record_id = next(row["id"] for row in records if row["animalId"] == animal_id)
    owner_client.patch(f"/health-records/{record_id}", json={"batchNumber": "A12"})

    result = undo_import(owner_client, import_id)

    assert list_kept(result) == [("Bo Lund", False), ("Fig", False), ("Fig: Rabies", True)]


def test_client_who_was_given_another_animal_is_kept(owner_client, import_id, create_animal):
    create_animal(clientId=find_id(owner_client, "/clients", "Bo"))

    assert list_kept(undo_import(owner_client, import_id)) == [("Bo Lund", False)]


def test_undo_removes_every_generation_of_a_pedigree(owner_client):
    content = b"Dog,Animal ID,Dam ID\nPip,a,b\nNell,b,c\nJuno,c,"

    result = undo_import(owner_client, import_content(owner_client, content)["importId"])

    assert (result["removedAnimalCount"], result["keptRecords"]) == (3, [])


def test_repeated_undo_gives_the_same_result(owner_client, import_id):
    assert undo_import(owner_client, import_id) == undo_import(owner_client, import_id)


def test_file_can_be_imported_again_after_an_undo(owner_client, import_id):
    undo_import(owner_client, import_id)

    import_content(owner_client, CONTENT)

    assert count_records(owner_client) == (2, 3)


def test_recent_imports_omit_one_that_added_nothing(owner_client, import_id):
    import_content(owner_client, CONTENT)

    [item] = fetch_items(owner_client, "/imports")
    assert (item["id"], item["fileName"], item["animalCount"]) == (import_id, "clients", 3)


def test_recent_imports_omit_an_undone_one(owner_client, import_id):
    undo_import(owner_client, import_id)

    assert fetch_items(owner_client, "/imports") == []


def test_repeated_request_with_one_id_gives_the_same_result(owner_client):
    import_id = str(uuid4())

    results = [import_content(owner_client, CONTENT, id=import_id) for _ in range(2)]

    assert results[0] == results[1]
    assert (results[1]["newClientCount"], count_records(owner_client)) == (2, (2, 3))


def test_id_of_another_organisations_import_is_rejected(other_owner_client, import_id):
    response = post_import(other_owner_client, CONTENT, id=import_id)

    assert get_error(response) == (409, "duplicate_id")
