import pytest

from tests.requests import fetch_changes, get_error


def list_ids(http_client, path, **parameters):
    return [row["id"] for row in http_client.get(path, params=parameters).json()["items"]]


def test_recording_the_birth_keeps_the_other_dates(owner_client, create_litter):
    litter = create_litter(matedOn="2026-03-01", dueOn="2026-05-03")

    updated = owner_client.patch(f"/litters/{litter['id']}", json={"bornOn": "2026-05-02"}).json()

    assert (updated["dueOn"], updated["bornOn"]) == ("2026-05-03", "2026-05-02")


@pytest.mark.parametrize("field_name", ["dueOn", "bornOn"])
def test_date_before_the_mating_is_rejected(owner_client, create_litter, field_name):
    litter = create_litter(matedOn="2026-03-01")

    response = owner_client.patch(f"/litters/{litter['id']}", json={field_name: "2026-02-28"})

    assert get_error(response) == (422, "date_before_mating")
    assert list(response.json()["fieldErrors"]) == [field_name]


def test_dam_cannot_be_removed(owner_client, create_litter):
    response = owner_client.patch(f"/litters/{create_litter()['id']}", json={"damId": None})

    assert get_error(response) == (422, "invalid_input")


def test_male_dam_is_rejected(owner_client, create_own_animal):
    response = owner_client.post("/litters", json={"damId": create_own_animal(sex="m")["id"]})

    assert get_error(response) == (409, "parent_sex_mismatch")


def test_litters_are_filtered_by_parent(owner_client, create_litter, create_own_animal):
    sire = create_own_animal(sex="m", isExternal=True)
    litter = create_litter(sireId=sire["id"])
    create_litter()

    assert list_ids(owner_client, "/litters", animalId=sire["id"]) == [litter["id"]]


def test_deleting_a_litter_does_not_delete_its_animals(
    owner_client, create_litter, create_own_animal
):
    litter = create_litter()
    animal = create_own_animal(litterId=litter["id"])

    owner_client.delete(f"/litters/{litter['id']}")

    assert list_ids(owner_client, "/litters") == []
    assert list_ids(owner_client, "/animals", litterId=litter["id"]) == [animal["id"]]


def test_litter_of_another_organisation_is_not_found(other_owner_client, create_litter):
    response = other_owner_client.get(f"/litters/{create_litter()['id']}")

    assert get_error(response) == (404, "not_found")


def test_dam_from_another_organisation_is_not_found(other_owner_client, create_own_animal):
    response = other_owner_client.post("/litters", json={"damId": create_own_animal()["id"]})

    assert get_error(response) == (404, "not_found")


def test_litters_require_the_breeding_module(create_owner_client):
    response = create_owner_client(business_types=["grooming"]).get("/litters")

    assert get_error(response) == (403, "module_disabled")


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_litters_require_the_breeding_permission(operator_client, create_litter, method):
    response = operator_client.request(method, f"/litters/{create_litter()['id']}", json={})

    assert get_error(response) == (403, "permission_denied")


def test_feed_omits_litters_without_the_breeding_permission(operator_client, create_litter):
    create_litter()

    assert fetch_changes(operator_client)["litters"] == []
