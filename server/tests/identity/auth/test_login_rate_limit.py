from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from faunaday.core.time import get_current_time
from faunaday.identity.auth.limits import (
    PASSWORD_FAILURES_PER_EMAIL,
    PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS,
)
from tests.fixtures.members import PASSWORD
from tests.mail_content import get_reset_code
from tests.requests import get_error

MAX_FAILURE_COUNT = PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS.max_attempts


@pytest.fixture
def registered_email(create_user_client):
    return create_user_client().email


@pytest.fixture
def post_login(anonymous_client):
    def send_request(email, password=PASSWORD, client_address="first-device"):
        http_client = TestClient(anonymous_client.app, client=(client_address, 50000))
        http_client.portal = anonymous_client.portal
        return http_client.post("/auth/login", json={"email": email, "password": password})

    return send_request


def exhaust_attempts(post_login, email):
    for _ in range(MAX_FAILURE_COUNT):
        post_login(email, "wrong")


def test_failures_block_even_the_correct_password(post_login, registered_email):
    exhaust_attempts(post_login, registered_email)

    assert get_error(post_login(registered_email)) == (429, "rate_limited")


def test_unknown_email_is_limited_like_a_registered_one(post_login):
    exhaust_attempts(post_login, "unknown@example.com")

    assert get_error(post_login("unknown@example.com")) == (429, "rate_limited")


def test_block_ends_after_retry_after_seconds(post_login, registered_email, time_machine):
    exhaust_attempts(post_login, registered_email)
    retry_seconds = int(post_login(registered_email).headers["Retry-After"])

    time_machine.move_to(get_current_time() + timedelta(seconds=retry_seconds))

    assert post_login(registered_email).status_code == 200


def test_failures_from_one_address_do_not_block_another(post_login, registered_email):
    exhaust_attempts(post_login, registered_email)

    assert post_login(registered_email, client_address="second-device").status_code == 200


@pytest.mark.parametrize(("address", "expected_status"), [("device-0", 429), ("new-device", 200)])
def test_failures_from_many_addresses_block_only_those_addresses(
    post_login, registered_email, address, expected_status
):
    for index in range(PASSWORD_FAILURES_PER_EMAIL.max_attempts):
        post_login(registered_email, "wrong", client_address=f"device-{index}")

    assert post_login(registered_email, client_address=address).status_code == expected_status


@pytest.mark.parametrize(
    ("failed_address", "address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_ipv6_addresses_are_counted_by_network(
    post_login, registered_email, failed_address, address, expected_status
):
    for _ in range(MAX_FAILURE_COUNT):
        post_login(registered_email, "wrong", client_address=failed_address)

    assert post_login(registered_email, client_address=address).status_code == expected_status


def test_password_reset_clears_the_limit(
    anonymous_client, post_login, registered_email, deliver_mail
):
    exhaust_attempts(post_login, registered_email)
    anonymous_client.post("/auth/password-reset", json={"email": registered_email})
    code = get_reset_code(deliver_mail()[0])

    anonymous_client.post("/auth/password-reset/confirm", json={"code": code, "password": PASSWORD})

    assert post_login(registered_email).status_code == 200


def test_successful_logins_are_not_counted(post_login, registered_email):
    status_codes = {post_login(registered_email).status_code for _ in range(MAX_FAILURE_COUNT + 1)}

    assert status_codes == {200}
