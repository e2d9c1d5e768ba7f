import json
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from faunaday.support.conversations import MESSAGE_LIMIT
from faunaday.support.jobs import send_unread_message_mail
from tests.mail_content import get_link_path, get_mail_text
from tests.support.browser import receive_texts, send_message


def store_message(websocket, text):
    send_message(websocket, text)
    assert receive_texts(websocket) == [text]


def mark_read(websocket, sequence):
    websocket.send_json({"type": "read", "sequence": sequence})
    # Frames are handled in order, so the rejection of an empty one confirms the first.
    websocket.send_json({})
    websocket.receive_json()


@pytest.fixture
def deliver_notifications(app_database, app_settings, deliver_mail, time_machine):
    def run_job(elapsed_minutes=2):
        time_machine.move_to(datetime.now(UTC) + timedelta(minutes=elapsed_minutes))
        send_unread_message_mail(app_database, app_settings)
        return deliver_mail()

    return run_job


def test_message_reaches_the_agent(user_socket, agent_socket):
    send_message(user_socket, "How do I add a box?")

    assert receive_texts(agent_socket) == ["How do I add a box?"]


def test_reply_includes_the_agent_name(user_socket, agent_socket):
    send_message(agent_socket, "In Settings.")

    [message] = user_socket.receive_json()["messages"]
    assert (message["authorRole"], message["authorName"]) == ("agent", "Robin Hale")


def test_reconnect_receives_only_missed_messages(user_browser, conversation_id, agent_socket):
    store_message(agent_socket, "First")
    store_message(agent_socket, "Second")

    with user_browser.open_socket(conversation_id, after_sequence=1) as websocket:
        assert receive_texts(websocket) == ["Second"]


def test_resent_message_is_stored_once(user_socket):
    message_id = str(uuid4())
    send_message(user_socket, "First", message_id)
    user_socket.receive_json()

    send_message(user_socket, "First", message_id)
    send_message(user_socket, "Second")

    assert receive_texts(user_socket) == ["Second"]


@pytest.mark.parametrize("text", [" ", "a" * 4001, "\x00", "\ud800", 7], ids=range(5))
def test_invalid_text_is_rejected(user_socket, text):
    user_socket.send_text(json.dumps({"type": "message", "id": str(uuid4()), "text": text}))

    assert user_socket.receive_json() == {"type": "rejection", "code": "invalid_input"}


def test_messages_are_rate_limited(user_socket):
    for _ in range(MESSAGE_LIMIT.max_attempts):
        store_message(user_socket, "Hello")

    send_message(user_socket, "Hello")

    assert user_socket.receive_json() == {"type": "rejection", "code": "rate_limited"}


def test_markup_stays_text_in_the_inbox(user_socket, agent_browser):
    store_message(user_socket, "<b>Hello</b>")

    assert "&lt;b&gt;Hello&lt;/b&gt;" in agent_browser.get("/support/inbox").text


def test_conversation_without_messages_is_not_in_the_inbox(user_browser, agent_browser):
    assert "No messages" in agent_browser.get("/support/inbox").text


def test_agent_is_emailed_about_an_unread_message(
    user_socket, agent_client, conversation_id, deliver_notifications
):
    store_message(user_socket, "Hello")

    [message] = deliver_notifications()

    assert message["To"] == agent_client.email
    assert get_link_path(message) == f"/support/inbox/{conversation_id}"


def test_user_is_emailed_about_an_unread_reply(agent_socket, user_client, deliver_notifications):
    store_message(agent_socket, "In Settings.")

    [message] = deliver_notifications()

    assert message["To"] == user_client.email
    assert "In Settings." in get_mail_text(message)


def test_new_message_is_not_emailed_before_the_delay(agent_socket, deliver_notifications):
    store_message(agent_socket, "Hello")

    assert deliver_notifications(elapsed_minutes=0) == []


def test_read_message_is_not_emailed(user_socket, agent_socket, deliver_notifications):
    store_message(agent_socket, "Hello")
    user_socket.receive_json()

    mark_read(user_socket, 1)

    assert deliver_notifications() == []


def test_author_cannot_mark_their_own_message_read(agent_socket, deliver_notifications):
    store_message(agent_socket, "Hello")

    mark_read(agent_socket, 1)

    assert len(deliver_notifications()) == 1


def test_no_second_mail_while_the_first_message_is_unread(agent_socket, deliver_notifications):
    store_message(agent_socket, "First")
    deliver_notifications()

    store_message(agent_socket, "Second")

    assert deliver_notifications() == []
