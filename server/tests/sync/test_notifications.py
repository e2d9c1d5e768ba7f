import pytest
from fastapi import WebSocketDisconnect

from tests.requests import post_record


def test_write_notifies_subscriber(owner_client, create_client):
    with owner_client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json(
            {"accessToken": owner_client.create_token(), "organisationId": owner_client.org_id}
        )
        websocket.receive_json()

        client = create_client()

        assert websocket.receive_json() == {"syncVersion": client["syncVersion"]}


def test_heartbeat_repeats_the_version_without_a_change(owner_client, monkeypatch):
    monkeypatch.setattr("faunaday.sync.websocket.HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with owner_client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json(
            {"accessToken": owner_client.create_token(), "organisationId": owner_client.org_id}
        )
        first_message = websocket.receive_json()

        assert websocket.receive_json() == first_message


def test_new_membership_notifies_subscriber_of_another_organisation(owner_client):
    with owner_client.websocket_connect("/sync/notifications?includeOrgIds=true") as websocket:
        websocket.send_json(
            {"accessToken": owner_client.create_token(), "organisationId": owner_client.org_id}
        )
        websocket.receive_json()

        organisation = post_record(
            owner_client,
            "/organisations",
            name="Meadow Kennels",
            businessTypes=["boarding"],
            location={"name": "Mill Lane", "timezone": "Europe/Rome"},
        )

        assert set(websocket.receive_json()["orgIds"]) == {owner_client.org_id, organisation["id"]}


def get_close_code(http_client, access_token, org_id):
    with http_client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json({"accessToken": access_token, "organisationId": org_id})
        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()
    return disconnect.value.code


def test_invalid_token_is_disconnected(owner_client):
    assert get_close_code(owner_client, "invalid", owner_client.org_id) == 4401


def test_non_member_is_disconnected(owner_client, other_owner_client):
    assert (
        get_close_code(owner_client, other_owner_client.create_token(), owner_client.org_id) == 4403
    )
