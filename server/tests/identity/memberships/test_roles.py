import pytest

from faunaday.access.permissions import get_default_permissions
from tests.contracts import load_vectors
from tests.requests import fetch_feed_page, get_error


def patch_membership(http_client, member_client, **fields):
    return http_client.patch(f"/memberships/{member_client.membership_id}", json=fields)


@pytest.mark.parametrize("vector", load_vectors("default-permissions.json"))
def test_default_permissions_match_the_contract(vector):
    assert get_default_permissions(vector["role"]) == vector["expected"]


def test_new_role_applies_to_the_next_request(owner_client, operator_client):
    patch_membership(owner_client, operator_client, role="owner")

    assert operator_client.get("/invites").status_code == 200


def test_removed_permission_applies_to_the_next_request(owner_client, operator_client):
    patch_membership(owner_client, operator_client, permissions=[])

    assert get_error(operator_client.get("/clients")) == (403, "permission_denied")


def test_module_permission_without_calendar_is_rejected(owner_client, operator_client):
    response = patch_membership(owner_client, operator_client, permissions=["boarding"])

    assert get_error(response) == (422, "invalid_input")


def test_register_permission_requires_no_calendar(owner_client, operator_client):
    response = patch_membership(owner_client, operator_client, permissions=["register"])

    assert response.json()["permissions"] == ["register"]


def test_changed_permissions_restart_the_feed(owner_client, operator_client):
    cursor = fetch_feed_page(operator_client)["cursor"]

    patch_membership(owner_client, operator_client, permissions=["calendar", "boarding"])

    assert fetch_feed_page(operator_client, cursor=cursor)["resetRequired"]


def test_role_change_applies_the_default_permissions(owner_client, manager_client):
    response = patch_membership(owner_client, manager_client, role="operator")

    assert response.json()["permissions"] == ["calendar"]


def test_listed_permissions_override_the_defaults_of_a_new_role(owner_client, operator_client):
    response = patch_membership(
        owner_client, operator_client, role="manager", permissions=["calendar"]
    )

    assert response.json()["permissions"] == ["calendar"]


def test_last_owner_cannot_be_demoted(owner_client):
    response = patch_membership(owner_client, owner_client, role="manager")

    assert get_error(response) == (409, "last_owner")


def test_owner_can_be_demoted_once_another_owner_exists(owner_client, manager_client):
    patch_membership(owner_client, manager_client, role="owner")

    assert patch_membership(owner_client, owner_client, role="manager").json()["role"] == "manager"


@pytest.mark.parametrize(
    "fields",
    [{"role": "owner"}, {"permissions": []}, {"role": "owner", "isBookableOnline": False}],
)
def test_manager_cannot_change_access(manager_client, fields):
    response = patch_membership(manager_client, manager_client, **fields)

    assert get_error(response) == (403, "permission_denied")


def test_manager_can_change_who_is_bookable_online(manager_client, operator_client):
    response = patch_membership(manager_client, operator_client, isBookableOnline=False)

    assert response.json()["isBookableOnline"] is False


def test_revoked_member_cannot_be_given_a_role(owner_client, operator_client):
    owner_client.post(f"/memberships/{operator_client.membership_id}/revoke")

    response = patch_membership(owner_client, operator_client, role="owner")

    assert get_error(response) == (409, "staff_not_active")


def test_another_organisation_cannot_change_a_role(other_owner_client, operator_client):
    response = patch_membership(other_owner_client, operator_client, role="owner")

    assert get_error(response) == (404, "not_found")
