import pytest

from faunaday.identity.invites.service import INVITES_PER_RECIPIENT, INVITES_PER_UNCONFIRMED_USER
from faunaday.workflows.onboarding.service import MAX_ORGANISATIONS_PER_USER
from tests.fixtures.members import PASSWORD
from tests.requests import get_error

NEW_ACCOUNT = {"email": "tom@example.com", "password": PASSWORD, "displayName": "Tom Baker"}


def post_invite(owner_client, email=NEW_ACCOUNT["email"]):
    return owner_client.post("/invites", json={"email": email, "role": "operator"})


def join_by_invite(anonymous_client, owner_client):
    code = post_invite(owner_client).json()["code"]
    return anonymous_client.post("/auth/invite/accept", json={"code": code, **NEW_ACCOUNT})


def test_sign_ups_from_one_address_are_limited(anonymous_client, app_settings, create_user_client):
    for _ in range(app_settings.sign_ups_per_day):
        create_user_client()

    response = anonymous_client.post("/auth/signup", json=NEW_ACCOUNT)

    assert get_error(response) == (429, "sign_up_limit_reached")


@pytest.mark.parametrize(("is_confirmed", "expected_status"), [(True, 200), (False, 429)])
def test_only_invitees_of_a_confirmed_owner_are_exempt_from_the_sign_up_limit(
    anonymous_client, app_settings, create_owner_client, is_confirmed, expected_status
):
    app_settings.sign_ups_per_day = 1
    owner_client = create_owner_client(is_confirmed=is_confirmed)

    assert join_by_invite(anonymous_client, owner_client).status_code == expected_status


def test_closed_sign_up_is_rejected(anonymous_client, app_settings):
    app_settings.is_sign_up_open = False

    response = anonymous_client.post("/auth/signup", json=NEW_ACCOUNT)

    assert get_error(response) == (403, "sign_up_closed")


def test_invitee_joins_while_sign_up_is_closed(anonymous_client, app_settings, owner_client):
    app_settings.is_sign_up_open = False

    assert join_by_invite(anonymous_client, owner_client).status_code == 200


def test_organisations_of_one_user_are_limited(create_user_client):
    user_client = create_user_client()
    location = {"name": "Harbour Street", "timezone": "Europe/Rome"}
    body = {"name": "Paws", "businessTypes": ["grooming"], "location": location}
    for _ in range(MAX_ORGANISATIONS_PER_USER):
        user_client.post("/organisations", json=body).raise_for_status()

    response = user_client.post("/organisations", json=body)

    assert get_error(response) == (409, "organisation_limit_reached")


def test_unconfirmed_owner_sends_only_a_few_invites(create_owner_client):
    owner_client = create_owner_client(is_confirmed=False)
    for index in range(INVITES_PER_UNCONFIRMED_USER.max_attempts):
        post_invite(owner_client, f"staff-{index}@example.com").raise_for_status()

    assert get_error(post_invite(owner_client)) == (429, "invite_needs_confirmation")


def test_invites_to_one_recipient_are_limited(owner_client):
    for _ in range(INVITES_PER_RECIPIENT.max_attempts):
        post_invite(owner_client).raise_for_status()

    assert get_error(post_invite(owner_client)) == (429, "recipient_limit_reached")
