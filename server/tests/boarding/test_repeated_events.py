import pytest

from tests.boarding.support import build_instant, fetch_rows, send_command
from tests.requests import get_error


@pytest.mark.parametrize("clock_times", [("08:00", "08:01"), ("08:01", "08:00")])
def test_repeated_check_in_keeps_the_earlier_time(owner_client, create_stay, clock_times):
    stay = create_stay()

    for clock_time in clock_times:
        response = send_command(owner_client, stay, "check-in", build_instant(5, clock_time))

    assert response.json()["checkedInAt"] == "2027-05-05T06:00:00Z"


@pytest.mark.parametrize("clock_times", [("10:00", "10:01"), ("10:01", "10:00")])
def test_repeated_check_out_keeps_the_earlier_time(owner_client, create_stay, clock_times):
    stay = send_command(owner_client, create_stay(), "check-in", build_instant(5, "08:00")).json()

    for clock_time in clock_times:
        response = send_command(owner_client, stay, "check-out", build_instant(5, clock_time))

    assert response.json()["checkedOutAt"] == "2027-05-05T08:00:00Z"


def test_repeated_events_add_no_register_rows(owner_client, create_finished_stay):
    stay = create_finished_stay()

    send_command(owner_client, stay, "check-in", build_instant(2, "09:01"))
    send_command(owner_client, stay, "check-out")

    assert [row["In/Out"] for row in fetch_rows(owner_client)] == ["In", "Out"]


def test_check_in_from_before_the_check_out_leaves_the_stay_out(owner_client, create_finished_stay):
    stay = create_finished_stay()

    response = send_command(owner_client, stay, "check-in", build_instant(2, "09:01"))

    assert (response.status_code, response.json()["status"]) == (200, "out")


def test_check_in_later_than_the_check_out_is_rejected(owner_client, create_finished_stay):
    stay = create_finished_stay()

    response = send_command(owner_client, stay, "check-in", build_instant(4, "10:01"))

    assert get_error(response) == (409, "invalid_stay_transition")


def test_repeated_cancellation_succeeds(owner_client, create_stay):
    stay = send_command(owner_client, create_stay(), "cancel").json()

    assert send_command(owner_client, stay, "cancel").json() == stay
