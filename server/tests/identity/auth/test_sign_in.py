import pytest

from tests.fixtures.members import PASSWORD
from tests.requests import get_error


def test_login_ignores_case_and_spaces_in_email(anonymous_client, create_user_client):
    user_client = create_user_client()

    response = anonymous_client.post(
        "/auth/login", json={"email": f" {user_client.email.upper()} ", "password": PASSWORD}
    )

    assert response.json()["user"]["id"] == user_client.user_id


def test_wrong_password_and_unknown_email_get_the_same_response(
    anonymous_client, create_user_client
):
    wrong_password_response, unknown_email_response = (
        anonymous_client.post("/auth/login", json={"email": email, "password": "wrong"})
        for email in (create_user_client().email, "unknown@example.com")
    )

    assert get_error(wrong_password_response) == (401, "invalid_credentials")
    assert wrong_password_response.json() == unknown_email_response.json()


def test_signup_rejects_a_registered_email(anonymous_client, create_user_client):
    body = {"email": create_user_client().email.upper(), "password": PASSWORD, "displayName": "Ana"}

    assert get_error(anonymous_client.post("/auth/signup", json=body)) == (409, "email_taken")


@pytest.mark.parametrize("password", ["short", "é" * 40])
def test_signup_rejects_a_password_outside_the_length_limits(anonymous_client, password):
    response = anonymous_client.post(
        "/auth/signup",
        json={"email": "ana@example.com", "password": password, "displayName": "Ana"},
    )

    assert list(response.json()["fieldErrors"]) == ["password"]


def test_logout_invalidates_the_access_token(owner_client):
    owner_client.post("/auth/logout", json={"refreshToken": owner_client.refresh_token})

    assert get_error(owner_client.get("/clients")) == (401, "invalid_token")
