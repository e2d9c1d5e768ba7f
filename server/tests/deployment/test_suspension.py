import pytest

from tests.fixtures.members import PASSWORD
from tests.mail_content import get_reset_code
from tests.requests import get_error


@pytest.fixture(autouse=True)
def _suspend_owner(run_command, owner_client):
    assert run_command("suspend-account", owner_client.email.upper()).exit_code == 0


def post_login(user_client):
    return user_client.post("/auth/login", json={"email": user_client.email, "password": PASSWORD})


def test_suspension_ends_every_sign_in(owner_client):
    assert get_error(owner_client.get("/clients")) == (401, "invalid_token")


def test_suspended_user_cannot_sign_in(owner_client):
    assert get_error(post_login(owner_client)) == (403, "account_suspended")


def test_password_reset_does_not_sign_a_suspended_user_in(owner_client, deliver_mail):
    owner_client.post("/auth/password-reset", json={"email": owner_client.email})
    body = {"code": get_reset_code(deliver_mail()[0]), "password": PASSWORD}

    response = owner_client.post("/auth/password-reset/confirm", json=body)

    assert get_error(response) == (403, "account_suspended")


def test_suspension_closes_the_booking_page(anonymous_client):
    assert "Online booking is closed" in anonymous_client.get("/book/suds-and-snips").text


def test_reinstated_user_can_sign_in(run_command, owner_client):
    run_command("reinstate-account", owner_client.email)

    assert post_login(owner_client).status_code == 200


def test_owners_are_listed_by_organisation_id(run_command, owner_client):
    assert run_command("list-owners", owner_client.org_id).output.split() == [owner_client.email]
