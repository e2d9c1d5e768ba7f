from uuid import UUID

import pytest

from faunaday.records.health_records.queries import select_current_health_records
from tests.contracts import load_vectors
from tests.requests import get_error


@pytest.fixture
def fetch_current_ids(owner_client, app_database):
    def fetch_ids():
        statement = select_current_health_records(UUID(owner_client.org_id))
        with app_database.begin_read() as db_session:
            return {str(record.id) for record in db_session.scalars(statement)}

    return fetch_ids


@pytest.mark.parametrize("vector", load_vectors("current-health-records.json"))
def test_current_records_contract(vector, create_health_record, fetch_current_ids):
    record_ids = [create_health_record(**fields)["id"] for fields in vector["records"]]

    assert fetch_current_ids() == {record_ids[index] for index in vector["expectedIndexes"]}


def test_deleted_booster_supersedes_nothing(owner_client, create_health_record, fetch_current_ids):
    first_dose = create_health_record(givenOn="2025-03-01")
    booster = create_health_record()

    owner_client.delete(f"/health-records/{booster['id']}")

    assert fetch_current_ids() == {first_dose["id"]}


def test_corrected_name_supersedes_the_earlier_dose(
    owner_client, create_health_record, fetch_current_ids
):
    create_health_record(givenOn="2025-03-01")
    booster = create_health_record(name="Rabis")

    owner_client.patch(f"/health-records/{booster['id']}", json={"name": "Rabies"})

    assert fetch_current_ids() == {booster["id"]}


def test_dose_of_another_animal_supersedes_nothing(
    create_animal, create_health_record, fetch_current_ids
):
    record = create_health_record(givenOn="2025-03-01")

    create_health_record(animalId=create_animal()["id"])

    assert record["id"] in fetch_current_ids()


def test_deceased_animal_has_no_current_records(
    owner_client, animal, create_health_record, fetch_current_ids
):
    create_health_record()

    owner_client.patch(f"/animals/{animal['id']}", json={"deceasedOn": "2026-06-01"})

    assert fetch_current_ids() == set()


def test_deleted_animal_has_no_current_records(
    owner_client, animal, create_health_record, fetch_current_ids
):
    create_health_record()

    owner_client.delete(f"/animals/{animal['id']}")

    assert fetch_current_ids() == set()


def test_list_is_filtered_by_animal(owner_client, animal, create_animal, create_health_record):
    record = create_health_record()
    create_health_record(animalId=create_animal()["id"])

    response = owner_client.get("/health-records", params={"animalId": animal["id"]})

    assert response.json()["items"] == [record]


def test_next_due_date_must_follow_the_dose(owner_client, health_record_body):
    response = owner_client.post(
        "/health-records", json={**health_record_body, "nextDueOn": "2026-03-01"}
    )

    assert get_error(response) == (422, "invalid_next_due_date")


def test_edit_cannot_move_the_dose_past_its_next_due_date(owner_client, create_health_record):
    record = create_health_record(nextDueOn="2026-04-01")

    response = owner_client.patch(f"/health-records/{record['id']}", json={"givenOn": "2026-05-01"})

    assert get_error(response) == (422, "invalid_next_due_date")


def test_animal_of_another_organisation_is_not_found(other_owner_client, health_record_body):
    response = other_owner_client.post("/health-records", json=health_record_body)

    assert get_error(response) == (404, "not_found")


def test_operator_can_add_a_record(operator_client, health_record_body):
    assert operator_client.post("/health-records", json=health_record_body).status_code == 201
