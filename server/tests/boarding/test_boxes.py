import pytest

from tests.boarding.support import build_instant, patch_stay
from tests.requests import get_error


@pytest.mark.parametrize("capacity", [0, -1, 1001, 1.5, None])
def test_invalid_capacity_is_rejected(owner_client, box, capacity):
    assert owner_client.patch(f"/boxes/{box['id']}", json={"capacity": capacity}).status_code == 422


@pytest.mark.parametrize(("capacity", "expected_status"), [(2, 200), (1, 409)])
def test_capacity_can_be_lowered_only_to_the_existing_stays(
    owner_client, create_box, create_stay, capacity, expected_status
):
    box_id = create_box(capacity=3)["id"]
    create_stay(boxId=box_id)
    create_stay(boxId=box_id)

    response = owner_client.patch(f"/boxes/{box_id}", json={"capacity": capacity})

    assert response.status_code == expected_status


def test_unused_box_is_deleted(owner_client, box):
    owner_client.delete(f"/boxes/{box['id']}")

    assert owner_client.get("/boxes").json()["items"] == []


def test_referenced_box_is_deactivated_instead_of_deleted(owner_client, create_stay):
    box = owner_client.delete(f"/boxes/{create_stay()['boxId']}").json()

    assert (box["active"], box["deletedAt"]) == (False, None)


def test_inactive_box_rejects_a_new_stay(create_box, post_stay):
    assert get_error(post_stay(boxId=create_box(active=False)["id"])) == (409, "box_inactive")


def test_stay_in_an_inactive_box_can_be_extended(owner_client, create_stay):
    stay = create_stay()
    owner_client.patch(f"/boxes/{stay['boxId']}", json={"active": False})

    assert patch_stay(owner_client, stay, plannedOut=build_instant(9, "10:00")).status_code == 200


def test_operator_cannot_edit_a_box(boarding_operator_client, box):
    response = boarding_operator_client.patch(f"/boxes/{box['id']}", json={"capacity": 2})

    assert get_error(response) == (403, "permission_denied")


def test_box_cannot_use_another_organisations_location(owner_client, other_owner_client):
    body = {"name": "Box 1", "locationId": other_owner_client.location_id}

    assert owner_client.post("/boxes", json=body).status_code == 404


@pytest.mark.parametrize(
    "path", ["/boxes", "/stays", "/diary-entries", "/register?from=2027-05-01&to=2027-05-31"]
)
def test_grooming_only_organisation_has_no_boarding_routes(create_owner_client, path):
    response = create_owner_client(business_types=["grooming"]).get(path)

    assert get_error(response) == (403, "module_disabled")


def test_capacity_applies_to_a_group_area(create_box, create_stay, post_stay):
    box_id = create_box(isGroupArea=True)["id"]
    create_stay(boxId=box_id)

    assert get_error(post_stay(boxId=box_id)) == (409, "box_capacity_exceeded")
