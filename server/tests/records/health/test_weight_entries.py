import pytest

from tests.contracts import load_vectors
from tests.requests import get_error


def fetch_weight(http_client, animal):
    return http_client.get(f"/animals/{animal['id']}").json()["weightKg"]


def send_vector_write(http_client, vector, *, animal, entries):
    if "creation" in vector:
        return http_client.post(
            "/weight-entries", json={"animalId": animal["id"], **vector["creation"]}
        )
    if "update" in vector:
        entry = entries[vector["update"]["index"]]
        return http_client.patch(f"/weight-entries/{entry['id']}", json=vector["update"]["fields"])
    return http_client.delete(f"/weight-entries/{entries[vector['deletion']['index']]['id']}")


@pytest.mark.parametrize("vector", load_vectors("animal-weight.json"))
def test_animal_weight_contract(vector, owner_client, animal, create_weight_entry):
    entries = [create_weight_entry(**fields) for fields in vector["entries"]]
    owner_client.patch(f"/animals/{animal['id']}", json={"weightKg": vector["weightKg"]})

    response = send_vector_write(owner_client, vector, animal=animal, entries=entries)

    assert response.is_success
    assert fetch_weight(owner_client, animal) == vector["expectedWeightKg"]


def test_entry_made_offline_loses_to_a_later_edit_of_the_animal(
    owner_client, animal, create_weight_entry
):
    owner_client.patch(f"/animals/{animal['id']}", json={"weightKg": 10})

    create_weight_entry(occurredAt="2020-03-01T09:00:00Z")

    assert fetch_weight(owner_client, animal) == 10


def test_edit_made_offline_loses_to_a_later_entry(owner_client, animal, create_weight_entry):
    create_weight_entry(weightKg=9.4)

    owner_client.patch(
        f"/animals/{animal['id']}",
        json={"weightKg": 10, "fieldTimestamps": {"weightKg": "2020-03-01T09:00:00Z"}},
    )

    assert fetch_weight(owner_client, animal) == 9.4


@pytest.mark.parametrize("weight_kg", [0, -1, 5001, None, "heavy"])
def test_invalid_weight_is_rejected(weight_kg, owner_client, weight_entry_body):
    response = owner_client.post(
        "/weight-entries", json={**weight_entry_body, "weightKg": weight_kg}
    )

    assert get_error(response) == (422, "invalid_input")


def test_weight_entry_for_a_deleted_animal_is_rejected(owner_client, animal, weight_entry_body):
    owner_client.delete(f"/animals/{animal['id']}")

    response = owner_client.post("/weight-entries", json=weight_entry_body)

    assert get_error(response) == (409, "record_deleted")


def test_animal_of_another_organisation_is_not_found(other_owner_client, weight_entry_body):
    response = other_owner_client.post("/weight-entries", json=weight_entry_body)

    assert get_error(response) == (404, "not_found")
