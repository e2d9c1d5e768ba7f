from faunaday.identity.auth.limits import PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS
from tests.fixtures.members import PASSWORD
from tests.requests import get_error

NEW_PASSWORD = "a brand new password"


def post_password_change(user_client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user_client.post("/me/password", json=body)


def post_login(user_client, password):
    return user_client.post("/auth/login", json={"email": user_client.email, "password": password})


def test_change_replaces_the_password(owner_client):
    post_password_change(owner_client)

    assert post_login(owner_client, NEW_PASSWORD).status_code == 200
    assert post_login(owner_client, PASSWORD).status_code == 401


def test_change_keeps_the_current_sign_in(owner_client):
    post_password_change(owner_client)

    assert owner_client.get("/me").status_code == 200


def test_change_ends_the_other_sign_ins(owner_client):
    refresh_token = post_login(owner_client, PASSWORD).json()["refreshToken"]

    post_password_change(owner_client)

    response = owner_client.post("/auth/refresh", json={"refreshToken": refresh_token})
    assert get_error(response) == (401, "invalid_refresh_token")


def test_wrong_current_password_is_a_field_error(owner_client):
    response = post_password_change(owner_client, current_password="wrong")

    assert get_error(response) == (422, "wrong_password")
    assert list(response.json()["fieldErrors"]) == ["currentPassword"]


def test_wrong_current_passwords_are_rate_limited(owner_client):
    for _ in range(PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS.max_attempts):
        post_password_change(owner_client, current_password="wrong")

    assert get_error(post_password_change(owner_client)) == (429, "rate_limited")
