from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from tests.requests import post_record


@contextmanager
def open_subscription(user_client, access_token=None, query=""):
    access_token = access_token or user_client.create_token()
    with user_client.websocket_connect(f"/sync/notifications{query}") as websocket:
        websocket.send_json({"accessToken": access_token, "organisationId": user_client.org_id})
        yield websocket


def test_write_notifies_subscriber(owner_client, create_client):
    with open_subscription(owner_client) as websocket:
        websocket.receive_json()

        client = create_client()

        assert websocket.receive_json() == {"syncVersion": client["syncVersion"]}


def test_heartbeat_repeats_the_version_without_a_change(owner_client, monkeypatch):
    monkeypatch.setattr("faunaday.sync.websocket.HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with open_subscription(owner_client) as websocket:
        first_message = websocket.receive_json()

        assert websocket.receive_json() == first_message


def test_new_membership_notifies_subscriber_of_another_organisation(owner_client):
    with open_subscription(owner_client, query="?includeOrgIds=true") as websocket:
        websocket.receive_json()

        organisation = post_record(
            owner_client,
            "/organisations",
            name="Meadow Kennels",
            businessTypes=["boarding"],
            location={"name": "Mill Lane", "timezone": "Europe/Rome"},
        )

        assert set(websocket.receive_json()["orgIds"]) == {owner_client.org_id, organisation["id"]}


def get_close_code(user_client, access_token):
    with (
        open_subscription(user_client, access_token) as websocket,
        pytest.raises(WebSocketDisconnect) as disconnect,
    ):
        websocket.receive_json()
    return disconnect.value.code


def test_invalid_token_is_disconnected(owner_client):
    assert get_close_code(owner_client, "invalid") == 4401


def test_non_member_is_disconnected(owner_client, other_owner_client):
    assert get_close_code(owner_client, other_owner_client.create_token()) == 4403
