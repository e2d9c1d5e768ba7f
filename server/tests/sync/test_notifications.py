import pytest
from fastapi import WebSocketDisconnect


def test_write_notifies_subscriber(owner_client, create_client):
    with owner_client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json(
            {"accessToken": owner_client.create_token(), "organisationId": owner_client.org_id}
        )
        websocket.receive_json()

        client = create_client()

        assert websocket.receive_json() == {"syncVersion": client["syncVersion"]}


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
