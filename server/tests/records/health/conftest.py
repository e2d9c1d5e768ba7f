import pytest

from tests.requests import post_record


@pytest.fixture
def health_record_body(animal):
    return {"animalId": animal["id"], "name": "Rabies", "givenOn": "2026-03-01"}


@pytest.fixture
def weight_entry_body(animal):
    return {"animalId": animal["id"], "measuredOn": "2026-03-01", "weightKg": 9.4}


@pytest.fixture
def create_health_record(owner_client, health_record_body):
    return lambda **fields: post_record(
        owner_client, "/health-records", **{**health_record_body, **fields}
    )


@pytest.fixture
def create_weight_entry(owner_client, weight_entry_body):
    return lambda **fields: post_record(
        owner_client, "/weight-entries", **{**weight_entry_body, **fields}
    )
