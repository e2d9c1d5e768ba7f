from collections import Counter

import pytest

from tests.requests import get_error, post_concurrently

HALF_PAST_TEN = "2027-05-04T08:30:00Z"
LATE_EVENING = "2027-05-04T20:00:00Z"


def test_end_is_the_sum_of_the_items(create_appointment, treatment_type_ids):
    items = [
        {"treatmentTypeId": treatment_type_ids["Bath"], "minutes": 30},
        {"treatmentTypeId": treatment_type_ids["Cut"], "minutes": 45},
    ]

    assert create_appointment(items=items)["end"] == "2027-05-04T09:15:00Z"


def test_replacing_items_moves_the_end(owner_client, create_appointment, treatment_type_ids):
    items = [{"treatmentTypeId": treatment_type_ids["Cut"], "minutes": 90}]

    response = owner_client.patch(
        f"/appointments/{create_appointment()['id']}", json={"items": items}
    )

    assert response.json()["end"] == "2027-05-04T09:30:00Z"


def test_overlap_is_rejected_with_the_conflicts(
    operator_client, create_appointment, build_appointment_body
):
    existing_appointment = create_appointment()

    response = operator_client.post(
        "/appointments", json=build_appointment_body(start=HALF_PAST_TEN)
    )

    assert get_error(response) == (409, "appointment_overlap")
    assert [conflict["id"] for conflict in response.json()["conflicts"]] == [
        existing_appointment["id"]
    ]


def test_appointment_past_midnight_conflicts_with_the_next_day(
    owner_client, create_appointment, build_appointment_body
):
    create_appointment(start="2027-05-07T23:30:00+02:00", minutes=75)

    response = owner_client.post(
        "/appointments", json=build_appointment_body(start="2027-05-08T00:15:00+02:00")
    )

    assert get_error(response) == (409, "appointment_overlap")


def test_manager_can_allow_an_overlap(manager_client, create_appointment, build_appointment_body):
    create_appointment()

    response = manager_client.post("/appointments", json=build_appointment_body(allowOverlap=True))

    assert response.status_code == 201


def test_operator_cannot_allow_an_overlap(operator_client, build_appointment_body):
    response = operator_client.post("/appointments", json=build_appointment_body(allowOverlap=True))

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("changes", [{"notes": "Matted ears"}, {"status": "done"}])
def test_operator_can_annotate_an_overlapping_appointment(
    operator_client, create_appointment, changes
):
    create_appointment()
    appointment = create_appointment(allowOverlap=True)

    assert (
        operator_client.patch(f"/appointments/{appointment['id']}", json=changes).status_code == 200
    )


def test_undoing_a_cancellation_checks_overlap(owner_client, create_appointment):
    cancelled_appointment = create_appointment(status="cancelled")
    create_appointment()

    response = owner_client.patch(
        f"/appointments/{cancelled_appointment['id']}", json={"status": "booked"}
    )

    assert get_error(response) == (409, "appointment_overlap")


def test_rejected_move_leaves_the_appointment_unchanged(owner_client, create_appointment):
    create_appointment()
    appointment = create_appointment(start="2027-05-04T12:00:00Z")

    owner_client.patch(f"/appointments/{appointment['id']}", json={"start": HALF_PAST_TEN})

    assert owner_client.get(f"/appointments/{appointment['id']}").json() == appointment


def test_operator_is_blocked_outside_opening_hours(operator_client, build_appointment_body):
    response = operator_client.post(
        "/appointments", json=build_appointment_body(start=LATE_EVENING)
    )

    assert get_error(response) == (409, "outside_opening_hours")


def test_manager_can_book_outside_opening_hours(manager_client, build_appointment_body):
    assert (
        manager_client.post(
            "/appointments", json=build_appointment_body(start=LATE_EVENING)
        ).status_code
        == 201
    )


def test_staff_member_of_another_organisation_is_not_found(
    owner_client, other_owner_client, build_appointment_body
):
    response = owner_client.post(
        "/appointments", json=build_appointment_body(staffUserId=other_owner_client.user_id)
    )

    assert get_error(response) == (404, "not_found")


def test_one_of_twenty_concurrent_bookings_is_saved(create_member_client, build_appointment_body):
    operators = [create_member_client("operator") for _ in range(10)]
    requests = [(operator, build_appointment_body()) for operator in operators * 2]

    responses = post_concurrently("/appointments", requests)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}


def test_list_filters_by_time_range(owner_client, create_appointment):
    appointment = create_appointment()
    create_appointment(start="2027-05-05T08:00:00Z")

    response = owner_client.get("/appointments", params={"from": HALF_PAST_TEN, "to": LATE_EVENING})

    assert response.json()["items"] == [appointment]
