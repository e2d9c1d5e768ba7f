from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect

from faunaday.core.time import get_current_time
from tests.requests import get_error


def post_revocation(http_client, member_client, **body):
    return http_client.post(f"/memberships/{member_client.membership_id}/revoke", json=body)


def build_start(day_offset):
    return (get_current_time() + timedelta(days=day_offset)).isoformat()


def fetch_staff_user_id(http_client, appointment):
    return http_client.get(f"/appointments/{appointment['id']}").json()["staffUserId"]


def test_revoked_member_is_rejected_on_the_next_request(owner_client, operator_client):
    post_revocation(owner_client, operator_client)

    assert get_error(operator_client.get("/sync/changes")) == (403, "membership_revoked")


def test_revocation_closes_the_websocket(owner_client, operator_client):
    with operator_client.websocket_connect("/sync/notifications") as websocket:
        websocket.send_json(
            {"accessToken": operator_client.create_token(), "organisationId": owner_client.org_id}
        )
        websocket.receive_json()

        post_revocation(owner_client, operator_client)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            websocket.receive_json()
    assert disconnect.value.code == 4403


def test_revoked_member_keeps_their_name(owner_client, operator_client, fetch_membership):
    post_revocation(owner_client, operator_client)

    assert fetch_membership(operator_client.email)["displayName"] == "Tom Baker"


def test_last_owner_cannot_be_revoked(owner_client):
    assert get_error(post_revocation(owner_client, owner_client)) == (409, "last_owner")


def test_revoking_an_owner_invalidates_the_codes_they_issued(
    owner_client, create_member_client, create_invite, accept_invite
):
    invite = create_invite()

    post_revocation(create_member_client("owner"), owner_client)

    assert get_error(accept_invite(invite)) == (422, "invalid_invite_code")


def test_future_appointment_is_reassigned(owner_client, operator_client, create_appointment):
    appointment = create_appointment(staffUserId=operator_client.user_id, start=build_start(1))

    post_revocation(owner_client, operator_client, reassignToUserId=owner_client.user_id)

    assert fetch_staff_user_id(owner_client, appointment) == owner_client.user_id


@pytest.mark.parametrize(("day_offset", "status"), [(-1, "booked"), (1, "cancelled")])
def test_past_or_cancelled_appointment_is_not_reassigned(
    owner_client, operator_client, create_appointment, day_offset, status
):
    appointment = create_appointment(
        staffUserId=operator_client.user_id, start=build_start(day_offset), status=status
    )

    post_revocation(owner_client, operator_client, reassignToUserId=owner_client.user_id)

    assert fetch_staff_user_id(owner_client, appointment) == operator_client.user_id


def test_reassigning_is_optional(owner_client, operator_client, create_appointment):
    appointment = create_appointment(staffUserId=operator_client.user_id, start=build_start(1))

    post_revocation(owner_client, operator_client)

    assert fetch_staff_user_id(owner_client, appointment) == operator_client.user_id


def test_reassigning_to_another_organisation_is_rejected(
    owner_client, operator_client, other_owner_client
):
    response = post_revocation(
        owner_client, operator_client, reassignToUserId=other_owner_client.user_id
    )

    assert get_error(response) == (404, "not_found")


def test_reassigning_to_the_revoked_member_is_rejected(owner_client, operator_client):
    response = post_revocation(
        owner_client, operator_client, reassignToUserId=operator_client.user_id
    )

    assert list(response.json()["fieldErrors"]) == ["reassignToUserId"]


def test_operator_can_leave(operator_client):
    post_revocation(operator_client, operator_client)

    assert get_error(operator_client.get("/sync/changes")) == (403, "membership_revoked")


def test_operator_cannot_revoke_a_colleague(operator_client, manager_client):
    assert get_error(post_revocation(operator_client, manager_client)) == (403, "permission_denied")


def test_leaving_operator_cannot_reassign_appointments(owner_client, operator_client):
    response = post_revocation(
        operator_client, operator_client, reassignToUserId=owner_client.user_id
    )

    assert get_error(response) == (403, "permission_denied")
