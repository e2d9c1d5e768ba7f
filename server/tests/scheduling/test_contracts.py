from datetime import date, datetime, timedelta

import pytest

from faunaday.core.intervals import TimeInterval
from faunaday.identity.locations.rules import (
    find_hours_error,
    is_within_hours,
    list_hours_intervals,
)
from faunaday.models.appointment import Appointment
from faunaday.models.location import HoursKind, Location
from faunaday.models.time_off import TimeOff
from faunaday.scheduling.appointments.rules import calculate_end, find_conflicts, list_free_starts
from faunaday.scheduling.time_off.rules import is_time_off_applicable, list_non_working_intervals
from tests.contracts import load_vectors


def parse_interval(fields):
    return TimeInterval(
        datetime.fromisoformat(fields["start"]), datetime.fromisoformat(fields["end"])
    )


def build_appointment(fields):
    return Appointment(
        id=fields["id"],
        staff_user_id=fields["staffUserId"],
        animal_id=fields["animalId"],
        status=fields["status"],
        **parse_interval(fields)._asdict(),
    )


def build_location(vector):
    return Location(timezone=vector["timezone"], hours_rules=vector["rules"])


@pytest.mark.parametrize("vector", load_vectors("appointment-end.json"))
def test_end_matches_contract(vector):
    end = calculate_end(datetime.fromisoformat(vector["start"]), vector["itemMinutes"])

    assert end == datetime.fromisoformat(vector["expected"])


@pytest.mark.parametrize("vector", load_vectors("appointment-conflicts.json"))
def test_conflicts_match_contract(vector):
    conflicts = find_conflicts(
        build_appointment(vector["appointment"]), map(build_appointment, vector["others"])
    )

    assert [conflict.id for conflict in conflicts] == vector["expectedIds"]


@pytest.mark.parametrize("vector", load_vectors("hours.json"))
def test_hours_match_contract(vector):
    assert (
        is_within_hours(build_location(vector), vector["kind"], parse_interval(vector))
        == vector["expected"]
    )


@pytest.mark.parametrize("vector", load_vectors("hours-errors.json"))
def test_hours_errors_match_contract(vector):
    assert [find_hours_error(vector["rules"], rule) for rule in vector["rules"]] == vector[
        "expected"
    ]


@pytest.mark.parametrize("vector", load_vectors("free-slots.json"))
def test_free_slots_match_contract(vector):
    free_starts = list_free_starts(
        windows=list_hours_intervals(
            build_location(vector), HoursKind.BOOKABLE, date.fromisoformat(vector["date"])
        ),
        busy_intervals=[parse_interval(fields) for fields in vector["busy"]],
        duration=timedelta(minutes=vector["minutes"]),
    )

    assert free_starts == [datetime.fromisoformat(start) for start in vector["expected"]]


@pytest.mark.parametrize("vector", load_vectors("time-off.json"))
def test_time_off_matches_contract(vector):
    time_off = TimeOff(
        staff_user_id=vector["timeOff"]["staffUserId"], location_id=vector["timeOff"]["locationId"]
    )

    is_applicable = is_time_off_applicable(
        time_off, location_id=vector["locationId"], staff_user_id=vector["staffUserId"]
    )

    assert is_applicable == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("working-hours.json"))
def test_non_working_intervals_match_contract(vector):
    intervals = list_non_working_intervals(
        vector["workingHours"], parse_interval(vector), vector["timezone"]
    )

    assert intervals == [parse_interval(fields) for fields in vector["expected"]]
