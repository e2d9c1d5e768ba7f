from datetime import UTC, datetime

import pytest

from tests.contracts import load_vectors

TODAY = "2027-05-04"
PATHS_BY_FIELD = {
    **dict.fromkeys(["email", "firstName", "lastName", "phone", "address", "notes"], "/clients"),
    **dict.fromkeys(
        ["microchip", "weightKg", "birthDate", "deceasedOn", "handedOverOn"], "/animals"
    ),
    **dict.fromkeys(["givenOn", "nextDueOn"], "/health-records"),
    "measuredOn": "/weight-entries",
    "bornOn": "/litters",
    "capacity": "/boxes",
    "password": "/auth/signup",
}


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    time_machine.move_to(datetime(2027, 5, 4, 7, tzinfo=UTC))


@pytest.fixture
def post_value(owner_client, create_animal):
    animal_id = create_animal(sex="f")["id"]
    bodies_by_path = {
        "/clients": {"firstName": "Anna"},
        "/animals": {"name": "Biscuit", "species": "dog", "birthDate": "2020-01-01"},
        "/health-records": {"animalId": animal_id, "name": "Rabies", "givenOn": TODAY},
        "/weight-entries": {"animalId": animal_id, "weightKg": 9},
        "/litters": {"damId": animal_id},
        "/boxes": {"locationId": owner_client.location_id, "name": "Suite"},
        "/auth/signup": {"email": "anna@example.com", "displayName": "Anna"},
    }

    def post_field(field, value):
        path = PATHS_BY_FIELD[field]
        return owner_client.post(path, json={**bodies_by_path[path], field: value})

    return post_field


@pytest.mark.parametrize("vector", load_vectors("field-values.json"))
def test_field_value(post_value, vector):
    response = post_value(vector["field"], vector["value"] * vector.get("repeatCount", 1))

    expected = (201, []) if vector["isValid"] else (422, [vector["field"]])
    assert (response.status_code, list(response.json().get("fieldErrors", []))) == expected


@pytest.mark.parametrize(
    "field", ["birthDate", "deceasedOn", "handedOverOn", "givenOn", "measuredOn", "bornOn"]
)
def test_date_of_a_device_that_is_a_day_ahead_is_accepted(post_value, field):
    assert post_value(field, "2027-05-05").status_code == 201


@pytest.mark.parametrize(
    ("field", "update"),
    [
        ("birthDate", {"notes": "Deaf"}),
        ("givenOn", {"notes": "Left leg"}),
        ("measuredOn", {"weightKg": 10}),
        ("bornOn", {"notes": "All well"}),
    ],
)
def test_stored_future_date_does_not_block_an_edit(
    owner_client, post_value, time_machine, field, update
):
    record = post_value(field, TODAY).json()
    time_machine.move_to(datetime(2027, 1, 1, tzinfo=UTC))

    response = owner_client.patch(f"{PATHS_BY_FIELD[field]}/{record['id']}", json=update)

    assert response.status_code == 200
