from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from sqlalchemy import select

from faunaday.core.time import get_current_time
from faunaday.identity.invites.jobs import delete_expired_invites
from faunaday.identity.invites.service import INVITES_PER_USER
from faunaday.models.invite import Invite
from tests.requests import get_error, patch_organisation


def list_invited_emails(http_client):
    return [invite["email"] for invite in http_client.get("/invites").json()["items"]]


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_mail_contains_the_code_and_a_link(create_invite, deliver_mail, subtype):
    code = create_invite()["code"]

    [message] = deliver_mail()

    body = message.get_body([subtype]).get_content()
    assert f"https://faunaday.example.com/app/invite?code={code}" in body
    assert body.count(code) == 2


def test_mail_recipient_is_the_invited_email(create_invite, deliver_mail):
    create_invite()

    assert [message["To"] for message in deliver_mail()] == ["tom@example.com"]


def test_link_preserves_a_plus_sign_in_the_email(create_invite):
    url = create_invite(email="tom+work@example.com")["url"]

    assert parse_qs(urlsplit(url).query)["email"] == ["tom+work@example.com"]


def test_organisation_name_is_escaped_in_the_html_mail(owner_client, create_invite, deliver_mail):
    patch_organisation(owner_client, name="Sun <b>& Moon")
    create_invite()

    [message] = deliver_mail()

    assert "Sun &lt;b&gt;&amp; Moon" in message.get_body(["html"]).get_content()


def test_list_omits_the_code(owner_client, create_invite):
    code = create_invite()["code"]

    assert code not in owner_client.get("/invites").text


def test_list_omits_an_accepted_invite(owner_client, create_invite, accept_invite):
    accept_invite(create_invite(email="tom@example.com"))
    create_invite(email="ana@example.com")

    assert list_invited_emails(owner_client) == ["ana@example.com"]


def test_empty_permissions_are_not_replaced_by_the_defaults(create_invite):
    assert create_invite(role="manager", permissions=[])["permissions"] == []


def test_email_of_a_member_is_rejected(owner_client, operator_client):
    body = {"email": operator_client.email.upper(), "role": "manager"}

    assert get_error(owner_client.post("/invites", json=body)) == (409, "already_a_member")


def test_second_invite_to_an_email_replaces_the_first(create_invite, accept_invite):
    first_invite = create_invite(role="manager")
    create_invite(role="operator")

    assert get_error(accept_invite(first_invite)) == (422, "invalid_invite_code")


def test_resending_invalidates_the_previous_code(owner_client, create_invite, accept_invite):
    invite = create_invite()

    owner_client.post(f"/invites/{invite['id']}/resend")

    assert get_error(accept_invite(invite)) == (422, "invalid_invite_code")


def test_resending_resets_the_expiry_time(owner_client, create_invite, accept_invite, time_machine):
    invite = create_invite()
    time_machine.move_to(get_current_time() + timedelta(days=6))
    resent_invite = owner_client.post(f"/invites/{invite['id']}/resend").json()
    time_machine.move_to(get_current_time() + timedelta(days=6))

    assert accept_invite(resent_invite).status_code == 200


def test_cancelling_invalidates_the_code(owner_client, create_invite, accept_invite):
    invite = create_invite()

    owner_client.delete(f"/invites/{invite['id']}")

    assert get_error(accept_invite(invite)) == (422, "invalid_invite_code")


def test_manager_cannot_invite(manager_client):
    response = manager_client.post("/invites", json={"email": "a@example.com", "role": "operator"})

    assert get_error(response) == (403, "permission_denied")


def test_another_organisation_does_not_list_the_invite(other_owner_client, create_invite):
    create_invite()

    assert list_invited_emails(other_owner_client) == []


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/resend"), ("DELETE", "")])
def test_another_organisation_cannot_change_the_invite(
    other_owner_client, create_invite, method, suffix
):
    response = other_owner_client.request(method, f"/invites/{create_invite()['id']}{suffix}")

    assert get_error(response) == (404, "not_found")


def test_invite_mail_is_rate_limited(owner_client):
    for index in range(INVITES_PER_USER.max_attempts + 1):
        body = {"email": f"staff-{index}@example.com", "role": "operator"}
        response = owner_client.post("/invites", json=body)

    assert get_error(response) == (429, "invite_limit_reached")


def test_expired_invite_stays_listed(owner_client, create_invite, time_machine):
    invite = create_invite()
    time_machine.move_to(get_current_time() + timedelta(days=8))

    assert [row["id"] for row in owner_client.get("/invites").json()["items"]] == [invite["id"]]


def test_expired_invite_can_be_resent(owner_client, create_invite, accept_invite, time_machine):
    invite = create_invite()
    time_machine.move_to(get_current_time() + timedelta(days=8))

    resent_invite = owner_client.post(f"/invites/{invite['id']}/resend").json()

    assert accept_invite(resent_invite).status_code == 200


def test_job_deletes_invites_90_days_after_expiry(app_database, create_invite, time_machine):
    create_invite(email="old@example.com")
    time_machine.move_to(get_current_time() + timedelta(days=2))
    create_invite(email="recent@example.com")
    time_machine.move_to(get_current_time() + timedelta(days=96))

    delete_expired_invites(app_database)

    with app_database.begin_read() as db_session:
        assert db_session.scalars(select(Invite.email)).all() == ["recent@example.com"]


def test_module_permission_without_calendar_is_rejected(owner_client):
    body = {"email": "tom@example.com", "role": "operator", "permissions": ["clinic"]}

    assert get_error(owner_client.post("/invites", json=body)) == (422, "invalid_input")
