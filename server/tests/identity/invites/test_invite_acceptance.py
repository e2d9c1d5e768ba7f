from datetime import timedelta

import pytest

from faunaday.core.time import get_current_time
from faunaday.identity.auth.limits import CODE_FAILURES_PER_ADDRESS
from tests.fixtures.members import PASSWORD
from tests.requests import get_error, post_concurrently


def test_new_user_becomes_an_active_member_with_the_invited_access(
    create_invite, accept_invite, fetch_membership
):
    invite = create_invite(permissions=["calendar", "boarding"])

    accept_invite(invite)

    membership = fetch_membership(invite["email"])
    assert membership["status"] == "active"
    assert membership["role"] == "operator"
    assert membership["permissions"] == ["calendar", "boarding"]


@pytest.mark.parametrize(
    ("permissions", "expected"),
    [
        (["calendar", "boarding", "register"], False),
        (["calendar", "boarding", "grooming"], True),
        (["calendar"], True),
    ],
)
def test_member_takes_appointments_unless_invited_for_boarding_only(
    create_invite, accept_invite, fetch_membership, permissions, expected
):
    invite = create_invite(permissions=permissions)

    accept_invite(invite)

    assert fetch_membership(invite["email"])["takesAppointments"] is expected


def test_acceptance_signs_the_invitee_in(anonymous_client, create_invite, accept_invite):
    invite = create_invite()

    access_token = accept_invite(invite).json()["accessToken"]

    response = anonymous_client.get(
        "/organisations", headers={"Authorization": f"Bearer {access_token}"}
    )
    assert [row["id"] for row in response.json()["items"]] == [invite["orgId"]]


def test_code_ignores_letter_case_and_spaces(create_invite, accept_invite):
    invite = create_invite()
    typed_code = f" {' '.join(invite['code'].replace('-', '')).lower()}\n"

    assert accept_invite(invite, code=typed_code).status_code == 200


def test_code_is_single_use(create_invite, accept_invite):
    invite = create_invite()
    accept_invite(invite)

    assert get_error(accept_invite(invite)) == (409, "invite_used")


def test_concurrent_acceptances_use_the_code_once(create_user_client, create_invite):
    user_client = create_user_client()
    body = {"code": create_invite(email=user_client.email)["code"]}

    responses = post_concurrently("/auth/invite/accept", [(user_client, body)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_code_expires_after_seven_days(create_invite, accept_invite, time_machine):
    invite = create_invite()
    time_machine.move_to(get_current_time() + timedelta(days=7, seconds=1))

    assert get_error(accept_invite(invite)) == (409, "invite_expired")


def test_code_is_valid_only_for_the_invited_email(create_invite, accept_invite):
    response = accept_invite(create_invite(), email="other@example.com")

    assert get_error(response) == (422, "invite_email_mismatch")


def test_unknown_code_creates_no_account(anonymous_client, create_invite, accept_invite):
    invite = create_invite()

    accept_invite(invite, code="AAAA-AAAA-AAAA")

    login = {"email": invite["email"], "password": PASSWORD}
    assert anonymous_client.post("/auth/login", json=login).status_code == 401


def test_new_account_requires_a_name(create_invite, accept_invite):
    response = accept_invite(create_invite(), displayName=None)

    assert list(response.json()["fieldErrors"]) == ["displayName"]


def test_existing_account_joins_with_its_password(create_user_client, create_invite, accept_invite):
    user_client = create_user_client()

    response = accept_invite(create_invite(email=user_client.email), displayName=None)

    assert response.json()["user"]["id"] == user_client.user_id


def test_code_does_not_replace_the_password_of_an_existing_account(
    create_user_client, create_invite, accept_invite
):
    invite = create_invite(email=create_user_client().email)

    response = accept_invite(invite, password="another password")

    assert get_error(response) == (401, "invalid_credentials")


def test_signed_in_user_joins_with_the_code_alone(
    create_user_client, create_invite, fetch_membership
):
    user_client = create_user_client()
    invite = create_invite(email=user_client.email)

    user_client.post("/auth/invite/accept", json={"code": invite["code"]})

    assert fetch_membership(user_client.email)["status"] == "active"


def test_signed_in_user_cannot_use_the_invite_of_another_email(create_user_client, create_invite):
    invite = create_invite()
    body = {"code": invite["code"], "email": invite["email"]}

    response = create_user_client().post("/auth/invite/accept", json=body)

    assert get_error(response) == (422, "invite_email_mismatch")


def test_code_alone_requires_a_sign_in(anonymous_client, create_invite):
    response = anonymous_client.post("/auth/invite/accept", json={"code": create_invite()["code"]})

    assert get_error(response) == (401, "invalid_token")


def test_revoked_member_rejoins_with_the_new_role(
    owner_client, manager_client, create_invite, accept_invite, fetch_membership
):
    owner_client.post(f"/memberships/{manager_client.membership_id}/revoke")

    accept_invite(create_invite(email=manager_client.email, role="operator"))

    membership = fetch_membership(manager_client.email)
    assert membership["id"] == manager_client.membership_id
    assert (membership["status"], membership["role"]) == ("active", "operator")


def test_preview_describes_the_invite(anonymous_client, create_invite):
    invite = create_invite()

    response = anonymous_client.post(
        "/auth/invite/preview", json={"code": invite["code"], "email": invite["email"]}
    )

    assert response.json() == {
        "orgId": invite["orgId"],
        "organisationName": "Suds & Snips",
        "role": "operator",
        "hasAccount": False,
    }


def test_wrong_codes_are_rate_limited(create_invite, accept_invite):
    invite = create_invite()
    for _ in range(CODE_FAILURES_PER_ADDRESS.max_attempts):
        accept_invite(invite, code="AAAA-AAAA-AAAA")

    assert get_error(accept_invite(invite)) == (429, "rate_limited")
