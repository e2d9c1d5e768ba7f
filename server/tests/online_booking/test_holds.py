import pytest


@pytest.fixture(autouse=True)
def _open_for_eight_hours(set_bookable_hours):
    set_bookable_hours("09:00", "17:00")


@pytest.fixture
def request_every_hour(submit_form):
    def submit_requests():
        for utc_hour in range(7, 15):
            start = f"2027-05-04T{utc_hour:02}:00:00Z"
            submit_form(["Cut"], start=start, email=f"visitor-{utc_hour}@example.com")

    return submit_requests


def test_unanswered_requests_leave_most_of_a_day_free(request_every_hour, list_slots):
    slot_count = len(list_slots())

    request_every_hour()

    assert len(list_slots()) >= 0.7 * slot_count


def test_requests_that_hold_no_time_reach_the_staff(request_every_hour, list_requests):
    request_every_hour()

    assert len(list_requests()) == 8


def test_request_for_more_than_a_quarter_of_the_day_holds_no_time(
    set_bookable_hours, submit_form, list_slots
):
    set_bookable_hours("09:00", "13:00")
    free_slots = list_slots()

    submit_form(["Bath", "Cut"]).raise_for_status()

    assert list_slots() == free_slots
