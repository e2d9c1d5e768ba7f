import pytest

from faunaday.identity.auth.email_confirmation import CONFIRMATION_MAILS_PER_EMAIL
from tests.fixtures.members import PASSWORD
from tests.mail_content import get_link_path, get_mail_text, get_reset_code
from tests.requests import fetch_changes, get_error


@pytest.fixture
def owner_client(create_owner_client):
    return create_owner_client(is_confirmed=False)


def is_confirmed(owner_client):
    return fetch_changes(owner_client)["memberships"][0]["isEmailConfirmed"]


@pytest.mark.parametrize(("method", "expected"), [("GET", False), ("POST", True)])
def test_only_submitting_the_linked_page_confirms(
    anonymous_client, owner_client, deliver_mail, method, expected
):
    [message] = deliver_mail()

    anonymous_client.request(method, get_link_path(message)).raise_for_status()

    assert is_confirmed(owner_client) is expected


def test_confirmation_mail_omits_the_typed_name(owner_client, deliver_mail):
    assert "Maya" not in get_mail_text(deliver_mail()[0])


def test_password_reset_confirms(anonymous_client, owner_client, deliver_mail):
    anonymous_client.post("/auth/password-reset", json={"email": owner_client.email})
    confirmation_mail, reset_mail = deliver_mail()
    code = get_reset_code(reset_mail)

    anonymous_client.post("/auth/password-reset/confirm", json={"code": code, "password": PASSWORD})

    assert "is confirmed" in anonymous_client.get(get_link_path(confirmation_mail)).text


def test_link_can_be_sent_again(owner_client, deliver_mail):
    deliver_mail()

    owner_client.post("/me/confirmation-mail")

    assert [message["To"] for message in deliver_mail()] == [owner_client.email]


def test_resending_is_limited(owner_client):
    for _ in range(CONFIRMATION_MAILS_PER_EMAIL.max_attempts):
        response = owner_client.post("/me/confirmation-mail")

    assert get_error(response) == (429, "recipient_limit_reached")
