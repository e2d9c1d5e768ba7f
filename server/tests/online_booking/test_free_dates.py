from datetime import date
from uuid import UUID

import pytest

from faunaday.online_booking.availability import find_free_dates
from faunaday.online_booking.parameters import SelectionParameters, load_selection

TUESDAY, WEDNESDAY = date(2027, 5, 4), date(2027, 5, 5)


@pytest.fixture
def fetch_free_dates(app_database, treatment_type_ids, set_bookable_hours):
    """The default appointment fills one member's Tuesday."""
    set_bookable_hours("10:00", "11:00")
    parameters = SelectionParameters(
        slug="suds-and-snips",
        location_id=None,
        treatment_type_ids=[UUID(treatment_type_ids["Bath"])],
        second_treatment_type_ids=[],
        staff_id=None,
    )

    def fetch_dates():
        with app_database.begin_read() as db_session:
            selection = load_selection(db_session, parameters)
            return find_free_dates(db_session, selection, [TUESDAY, WEDNESDAY])

    return fetch_dates


def test_date_is_free_if_a_later_member_has_a_free_slot(
    operator_client, create_appointment, fetch_free_dates
):
    create_appointment()

    assert fetch_free_dates() == {TUESDAY, WEDNESDAY}


def test_date_is_full_once_every_member_is_booked(
    operator_client, create_appointment, fetch_free_dates
):
    create_appointment()
    create_appointment(staffUserId=operator_client.user_id)

    assert fetch_free_dates() == {WEDNESDAY}
