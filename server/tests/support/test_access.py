from datetime import UTC, datetime, timedelta

import pytest
from fastapi import WebSocketDisconnect

from faunaday.identity.auth.jobs import delete_expired_credentials
from faunaday.identity.auth.limits import PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS
from faunaday.support.agents import revoke_support_agent
from faunaday.support.jobs import delete_expired_support_sessions
from tests.requests import get_error, post_record
from tests.support.browser import receive_close_code

SIGN_IN_PATH = "/support/inbox/sign-in"


def test_ticket_requires_a_signed_in_user(anonymous_client):
    assert get_error(anonymous_client.post("/support/tickets")) == (401, "invalid_token")


def test_ticket_sets_a_protected_cookie(create_browser, ticket_url):
    cookie = create_browser().get(ticket_url, follow_redirects=False).headers["Set-Cookie"]

    assert {"HttpOnly", "SameSite=lax", "Secure"} <= set(cookie.split("; "))


def test_ticket_is_single_use(create_browser, ticket_url):
    assert [create_browser().get(ticket_url).status_code for _ in range(2)] == [200, 401]


def test_expired_ticket_renders_instructions(create_browser, ticket_url, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=3))

    assert "Open Support from the app" in create_browser().get(ticket_url).text


def test_session_expires(user_browser, time_machine):
    token = user_browser.cookies["support_user"]
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=13))

    response = user_browser.get("/support", headers={"Cookie": f"support_user={token}"})

    assert response.status_code == 401


def test_cleanup_keeps_the_app_signed_in(user_client, user_browser, app_database, time_machine):
    time_machine.move_to(datetime.now(UTC) + timedelta(hours=13))

    delete_expired_support_sessions(app_database)

    assert user_client.get("/organisations").status_code == 200


def test_credential_cleanup_keeps_an_agent_signed_in(agent_browser, app_database):
    delete_expired_credentials(app_database)

    assert agent_browser.get("/support/inbox").url.path == "/support/inbox"


def test_signing_out_of_the_app_closes_the_chat(user_client, user_socket):
    user_client.post("/auth/logout", json={"refreshToken": user_client.refresh_token})

    assert receive_close_code(user_socket) == 4401


def test_socket_from_another_origin_is_rejected(user_browser, conversation_id):
    user_browser.headers["Origin"] = "https://other.example.com"

    with (
        pytest.raises(WebSocketDisconnect) as disconnect,
        user_browser.open_socket(conversation_id),
    ):
        pass

    assert disconnect.value.code == 1008


@pytest.mark.parametrize("role", ["user", "agent"])
def test_another_user_cannot_join_the_conversation(
    create_browser, create_user_client, conversation_id, role
):
    browser = create_browser()
    browser.get(post_record(create_user_client(), "/support/tickets")["url"])

    with browser.open_socket(conversation_id, role) as websocket:
        assert receive_close_code(websocket) == 4401


def test_user_session_does_not_open_the_inbox(user_browser):
    assert user_browser.get("/support/inbox").url.path == SIGN_IN_PATH


def test_non_agent_cannot_sign_in(create_browser, user_client):
    assert create_browser().submit_sign_in(user_client.email).status_code == 403


def test_wrong_password_is_rejected(create_browser, agent_client):
    assert create_browser().submit_sign_in(agent_client.email, "wrong").status_code == 401


def test_sign_in_is_rate_limited(create_browser, agent_client):
    browser = create_browser()
    for _ in range(PASSWORD_FAILURES_PER_EMAIL_AND_ADDRESS.max_attempts):
        browser.submit_sign_in(agent_client.email, "wrong")

    assert browser.submit_sign_in(agent_client.email).status_code == 429


def test_sign_in_from_another_origin_is_rejected(create_browser, agent_client):
    browser = create_browser()
    browser.headers["Origin"] = "https://other.example.com"

    assert browser.submit_sign_in(agent_client.email).status_code == 403


def test_signing_out_of_the_inbox_ends_its_session(agent_browser):
    agent_browser.post("/support/inbox/sign-out")

    assert agent_browser.get("/support/inbox").url.path == SIGN_IN_PATH


def test_revoked_agent_is_disconnected(agent_client, agent_socket, app_database):
    with app_database.begin_write() as db_session:
        revoke_support_agent(db_session, email=agent_client.email)

    assert receive_close_code(agent_socket) == 4401
