"""An animal is visible without the breeding permission, but its breeding fields are not."""

import pytest

from tests.requests import get_error


@pytest.fixture
def young_animal(create_own_animal, create_litter):
    litter = create_litter(sireId=create_own_animal(sex="m")["id"])
    return create_own_animal(
        damId=litter["damId"],
        sireId=litter["sireId"],
        litterId=litter["id"],
        handedOverOn="2026-05-04",
    )


def get_breeding_values(animal):
    return {animal[name] for name in ("damId", "sireId", "litterId", "handedOverOn")}


def fetch_by_id(http_client, animal):
    return http_client.get(f"/animals/{animal['id']}").json()


def fetch_from_list(http_client, animal):
    rows = http_client.get("/animals").json()["items"]
    return next(row for row in rows if row["id"] == animal["id"])


def fetch_from_feed(http_client, animal):
    rows = http_client.get("/sync/changes").json()["changes"]["animals"]
    return next(row for row in rows if row["id"] == animal["id"])


def rename_animal(http_client, animal):
    return http_client.patch(
        f"/animals/{animal['id']}", json={"name": "Fern"}, headers={"Idempotency-Key": "rename"}
    ).json()


def replay_rename(http_client, animal):
    rename_animal(http_client, animal)
    return rename_animal(http_client, animal)


READERS = [fetch_by_id, fetch_from_list, fetch_from_feed, rename_animal, replay_rename]


@pytest.mark.parametrize("read_animal", READERS)
def test_fields_are_returned_with_the_permission(owner_client, young_animal, read_animal):
    assert None not in get_breeding_values(read_animal(owner_client, young_animal))


@pytest.mark.parametrize("read_animal", READERS)
def test_fields_are_null_without_the_permission(operator_client, young_animal, read_animal):
    assert get_breeding_values(read_animal(operator_client, young_animal)) == {None}


def test_edit_without_the_permission_keeps_the_fields(owner_client, operator_client, young_animal):
    rename_animal(operator_client, young_animal)

    assert get_breeding_values(fetch_by_id(owner_client, young_animal)) == get_breeding_values(
        young_animal
    )


def test_sending_an_unchanged_field_requires_the_permission(operator_client, create_own_animal):
    response = operator_client.patch(f"/animals/{create_own_animal()['id']}", json={"damId": None})

    assert response.status_code == 403


def test_litter_filter_requires_the_permission(operator_client, young_animal):
    response = operator_client.get("/animals", params={"litterId": young_animal["litterId"]})

    assert get_error(response) == (403, "permission_denied")
