import re
from datetime import timedelta

import pytest

from faunaday.core.time import get_current_time
from faunaday.identity.auth.limits import CODE_FAILURES_PER_ADDRESS, RESET_REQUESTS_PER_EMAIL
from tests.fixtures.members import PASSWORD
from tests.requests import get_error

NEW_PASSWORD = "a brand new password"


def post_reset_request(http_client, email):
    return http_client.post("/auth/password-reset", json={"email": email})


def post_confirmation(http_client, code, password=NEW_PASSWORD):
    return http_client.post(
        "/auth/password-reset/confirm", json={"code": code, "password": password}
    )


@pytest.fixture
def reset_code(anonymous_client, owner_client, deliver_mail):
    post_reset_request(anonymous_client, owner_client.email)
    [message] = deliver_mail()
    text = message.get_body(["plain"]).get_content()
    return re.search(r"https://faunaday.example.com/app/reset-password\?code=(\S+)", text)[1]


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_reset_replaces_the_password(
    anonymous_client, owner_client, reset_code, password, expected_status
):
    post_confirmation(anonymous_client, reset_code)

    login = {"email": owner_client.email, "password": password}
    assert anonymous_client.post("/auth/login", json=login).status_code == expected_status


def test_reset_signs_the_user_in(anonymous_client, owner_client, reset_code):
    access_token = post_confirmation(anonymous_client, reset_code).json()["accessToken"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.json()["id"] == owner_client.user_id


def test_reset_ends_the_other_sign_ins(anonymous_client, owner_client, reset_code):
    post_confirmation(anonymous_client, reset_code)

    assert get_error(owner_client.get("/me")) == (401, "invalid_token")


def test_code_is_single_use(anonymous_client, reset_code):
    post_confirmation(anonymous_client, reset_code)

    assert get_error(post_confirmation(anonymous_client, reset_code)) == (422, "invalid_reset_code")


def test_code_expires_after_an_hour(anonymous_client, reset_code, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=61))

    assert get_error(post_confirmation(anonymous_client, reset_code)) == (422, "invalid_reset_code")


def test_rejected_password_does_not_use_the_code(anonymous_client, reset_code):
    post_confirmation(anonymous_client, reset_code, password="short")

    assert post_confirmation(anonymous_client, reset_code).status_code == 200


def test_password_change_invalidates_the_code(owner_client, reset_code):
    owner_client.post(
        "/me/password", json={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    )

    assert get_error(post_confirmation(owner_client, reset_code)) == (422, "invalid_reset_code")


def test_unknown_email_gets_no_mail(anonymous_client, deliver_mail):
    post_reset_request(anonymous_client, "unknown@example.com")

    assert deliver_mail() == []


@pytest.mark.parametrize("is_registered", [True, False])
def test_responses_do_not_depend_on_whether_the_email_is_registered(
    anonymous_client, owner_client, is_registered
):
    email = owner_client.email if is_registered else "unknown@example.com"
    max_attempts = RESET_REQUESTS_PER_EMAIL.max_attempts

    responses = [post_reset_request(anonymous_client, email) for _ in range(max_attempts + 1)]

    assert [response.status_code for response in responses] == [204] * max_attempts + [429]


def test_wrong_codes_are_rate_limited(anonymous_client, reset_code):
    for _ in range(CODE_FAILURES_PER_ADDRESS.max_attempts):
        post_confirmation(anonymous_client, "AAAA-AAAA-AAAA")

    assert get_error(post_confirmation(anonymous_client, reset_code)) == (429, "rate_limited")
