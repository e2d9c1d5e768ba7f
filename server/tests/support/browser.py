import re
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from tests.fixtures.members import PASSWORD

ORIGIN = "https://faunaday.example.com"


class Browser(TestClient):
    """Keeps cookies and sends an Origin header, but has no access token."""

    def __init__(self, anonymous_client):
        super().__init__(anonymous_client.app, base_url=ORIGIN, headers={"Origin": ORIGIN})
        self.portal = anonymous_client.portal

    def submit_sign_in(self, email, password=PASSWORD):
        return self.post("/support/inbox/sign-in", data={"email": email, "password": password})

    def get_conversation_id(self):
        return re.search(r'data-conversation-id="(.+?)"', self.get("/support").text)[1]

    def open_socket(self, conversation_id, role="user", after_sequence=0):
        return self.websocket_connect(
            f"wss://faunaday.example.com/support/conversations/{conversation_id}",
            params={"role": role, "afterSequence": after_sequence},
        )


def send_message(websocket, text, message_id=None):
    websocket.send_json({"type": "message", "id": message_id or str(uuid4()), "text": text})


def receive_texts(websocket):
    return [message["text"] for message in websocket.receive_json()["messages"]]


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code
