from tests.requests import get_error, post_record

WHOLE_DAY = {"start": "2027-05-03T22:00:00Z", "end": "2027-05-04T22:00:00Z"}


def test_absence_counts_as_outside_opening_hours(
    owner_client, operator_client, build_appointment_body
):
    post_record(owner_client, "/time-off", staffUserId=owner_client.user_id, **WHOLE_DAY)

    response = operator_client.post("/appointments", json=build_appointment_body())

    assert get_error(response) == (409, "outside_opening_hours")


def test_deleted_closure_does_not_block(owner_client, operator_client, build_appointment_body):
    closure = post_record(
        owner_client, "/time-off", locationId=owner_client.location_id, **WHOLE_DAY
    )
    owner_client.delete(f"/time-off/{closure['id']}")

    assert operator_client.post("/appointments", json=build_appointment_body()).status_code == 201


def test_operator_can_add_their_own_absence(operator_client):
    response = operator_client.post(
        "/time-off", json={"staffUserId": operator_client.user_id, **WHOLE_DAY}
    )

    assert response.status_code == 201


def test_operator_cannot_close_a_location(operator_client):
    response = operator_client.post(
        "/time-off", json={"locationId": operator_client.location_id, **WHOLE_DAY}
    )

    assert get_error(response) == (403, "permission_denied")


def test_end_before_start_is_rejected(owner_client):
    time_off = post_record(owner_client, "/time-off", staffUserId=owner_client.user_id, **WHOLE_DAY)

    response = owner_client.patch(
        f"/time-off/{time_off['id']}", json={"end": "2027-05-01T00:00:00Z"}
    )

    assert list(response.json()["fieldErrors"]) == ["end"]
