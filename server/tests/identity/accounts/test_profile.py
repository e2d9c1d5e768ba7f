import pytest

from tests.fixtures.members import PASSWORD
from tests.requests import fetch_changes, fetch_feed_page, get_error, post_record


def test_theme_is_returned_at_the_next_login(owner_client):
    owner_client.patch("/me", json={"theme": "dark"})

    login = {"email": owner_client.email, "password": PASSWORD}
    assert owner_client.post("/auth/login", json=login).json()["user"]["theme"] == "dark"


def test_omitted_field_is_unchanged(owner_client):
    owner_client.patch("/me", json={"theme": "dark"})

    assert owner_client.patch("/me", json={"displayName": "Maya Reid"}).json()["theme"] == "dark"


def test_display_name_change_appears_in_the_feed_of_other_members(owner_client, operator_client):
    cursor = fetch_feed_page(owner_client)["cursor"]

    operator_client.patch("/me", json={"displayName": "Tom Reid"})

    [membership] = fetch_changes(owner_client, cursor=cursor)["memberships"]
    assert membership["displayName"] == "Tom Reid"


def test_new_name_reaches_every_organisation(operator_client):
    organisation = post_record(
        operator_client,
        "/organisations",
        name="Tom’s Trims",
        businessTypes=["grooming"],
        location={"name": "Van", "timezone": "Europe/Rome"},
    )

    operator_client.patch("/me", json={"displayName": "Tom Reid"})

    operator_client.select_organisation(organisation["id"])
    [membership] = fetch_changes(operator_client)["memberships"]
    assert membership["displayName"] == "Tom Reid"


def test_revoked_member_cannot_change_their_name_in_history(owner_client, operator_client):
    owner_client.post(f"/memberships/{operator_client.membership_id}/revoke")
    cursor = fetch_feed_page(owner_client)["cursor"]

    operator_client.patch("/me", json={"displayName": "Tom Reid"})

    assert fetch_changes(owner_client, cursor=cursor)["memberships"] == []


@pytest.mark.parametrize("body", [{"displayName": " "}, {"displayName": None}, {"theme": "blue"}])
def test_invalid_profile_is_rejected(owner_client, body):
    assert get_error(owner_client.patch("/me", json=body)) == (422, "invalid_input")
