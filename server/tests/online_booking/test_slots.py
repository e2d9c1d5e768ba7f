from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.requests import get_error, post_record

TEN_O_CLOCK = "2027-05-04T08:00:00Z"
ELEVEN_O_CLOCK = "2027-05-04T09:00:00Z"


def test_the_whole_duration_fits_in_bookable_hours(set_bookable_hours, list_slots):
    set_bookable_hours("09:00", "12:00")

    slots = list_slots(treatment_names=["Bath", "Cut"])

    assert (len(slots), slots[0], slots[-1]) == (8, "2027-05-04T07:00:00Z", "2027-05-04T08:45:00Z")


@pytest.mark.parametrize(
    ("date", "expected_start"),
    [("2027-03-28", "2027-03-28T11:00:00Z"), ("2027-10-31", "2027-10-31T12:00:00Z")],
)
def test_slots_follow_local_time_across_a_dst_transition(
    set_bookable_hours, list_slots, time_machine, date, expected_start
):
    set_bookable_hours("13:00", "15:00")
    time_machine.move_to(datetime.fromisoformat(expected_start) - timedelta(days=7))

    assert list_slots(date)[0] == expected_start


def test_first_slot_is_two_hours_ahead(list_slots, time_machine):
    time_machine.move_to(datetime(2027, 5, 3, 7, 5, tzinfo=UTC))

    assert list_slots("2027-05-03")[0] == "2027-05-03T09:15:00Z"


def test_last_slot_is_ninety_days_ahead(set_bookable_hours, list_slots):
    set_bookable_hours("08:00", "18:00")

    assert list_slots("2027-08-01")[-1] == "2027-08-01T07:00:00Z"


def test_appointment_removes_the_slots_that_it_overlaps(
    set_bookable_hours, create_appointment, list_slots
):
    set_bookable_hours("09:30", "11:30")
    create_appointment()

    assert list_slots() == ["2027-05-04T07:30:00Z", ELEVEN_O_CLOCK]


def test_appointment_at_another_location_removes_the_slot(
    owner_client, create_appointment, list_slots
):
    location = post_record(owner_client, "/locations", name="Mill Lane", timezone="Europe/Rome")
    create_appointment(locationId=location["id"])

    assert TEN_O_CLOCK not in list_slots()


def test_cancelled_appointment_leaves_the_slot_free(create_appointment, list_slots):
    create_appointment(status="cancelled")

    assert TEN_O_CLOCK in list_slots()


def test_time_off_removes_the_slot(owner_client, list_slots):
    interval = {"start": TEN_O_CLOCK, "end": ELEVEN_O_CLOCK}
    post_record(owner_client, "/time-off", staffUserId=owner_client.user_id, **interval)

    assert TEN_O_CLOCK not in list_slots()


def test_closure_removes_the_slot_for_all_staff(owner_client, operator_client, list_slots):
    interval = {"start": TEN_O_CLOCK, "end": ELEVEN_O_CLOCK}
    post_record(owner_client, "/time-off", locationId=operator_client.location_id, **interval)

    assert TEN_O_CLOCK not in list_slots()


def test_pending_request_holds_the_slot(create_booking_request, list_slots):
    create_booking_request()

    assert TEN_O_CLOCK not in list_slots()


def test_request_is_assigned_to_an_available_member(
    operator_client, create_appointment, create_booking_request
):
    create_appointment()

    assert create_booking_request()["staffUserId"] == operator_client.user_id


def test_member_who_is_not_bookable_offers_no_slot(manager_client, create_appointment, list_slots):
    create_appointment()

    manager_client.patch(
        f"/memberships/{manager_client.membership_id}", json={"isBookableOnline": False}
    )

    assert TEN_O_CLOCK not in list_slots()


def test_member_who_takes_no_appointments_offers_no_slot(
    manager_client, create_appointment, list_slots
):
    create_appointment()

    manager_client.patch(
        f"/memberships/{manager_client.membership_id}", json={"takesAppointments": False}
    )

    assert TEN_O_CLOCK not in list_slots()


def test_slots_stay_within_working_hours(owner_client, list_slots):
    working_hours = [{"weekday": 1, "from": "10:00", "to": "10:30"}]

    owner_client.patch(
        f"/memberships/{owner_client.membership_id}", json={"workingHours": working_hours}
    )

    assert list_slots() == [TEN_O_CLOCK]


def test_treatment_that_is_not_bookable_is_rejected(owner_client, treatment_type_ids, fetch_step):
    owner_client.patch(
        f"/treatment-types/{treatment_type_ids['Bath']}", json={"isBookableOnline": False}
    )

    assert get_error(fetch_step("/slots", date="2027-05-04")) == (422, "invalid_input")


def test_location_of_another_organisation_is_rejected(fetch_step, other_owner_client):
    response = fetch_step("/slots", date="2027-05-04", locationId=other_owner_client.location_id)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    "parameters",
    [{"date": "9999-12-31"}, {"treatmentTypeId": []}, {"treatmentTypeId": [str(uuid4())]}],
)
def test_invalid_slot_parameters_are_rejected(fetch_step, parameters):
    response = fetch_step("/slots", **{"date": "2027-05-04", **parameters})

    assert get_error(response) == (422, "invalid_input")
