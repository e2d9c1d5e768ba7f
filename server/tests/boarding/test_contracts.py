from datetime import datetime

import pytest

from faunaday.boarding.stays import rules
from faunaday.models.stay import Stay
from tests.contracts import load_vectors


def parse_stay(fields):
    checked_in_at = fields.get("checkedInAt")
    return Stay(
        id=fields["id"],
        box_id=fields.get("boxId"),
        status=fields["status"],
        planned_in=datetime.fromisoformat(fields["plannedIn"]),
        planned_out=datetime.fromisoformat(fields["plannedOut"]),
        checked_in_at=checked_in_at and datetime.fromisoformat(checked_in_at),
        box_moves=[{"moved_at": move["movedAt"]} for move in fields.get("boxMoves", [])],
    )


def parse_saved_stay(vector):
    return parse_stay({**vector["stay"], **vector["saved"]}) if "saved" in vector else None


def parse_options(vector):
    return rules.OccupancyOptions(
        timezone="Europe/Rome",
        allow_same_day_changeover=vector.get("allowSameDayChangeover", False),
        now=datetime.fromisoformat(vector["now"]),
    )


@pytest.mark.parametrize("vector", load_vectors("stay-transitions.json"))
def test_stay_transitions(vector):
    allowed_statuses = [
        status
        for status in ("reserved", "in", "out", "cancelled")
        if rules.is_transition_allowed(vector["status"], status)
    ]

    assert allowed_statuses == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("box-capacity.json"))
def test_box_capacity(vector):
    full_dates = rules.list_full_dates(
        parse_stay(vector["stay"]),
        saved_stay=parse_saved_stay(vector),
        box_stays=map(parse_stay, vector["others"]),
        capacity=vector["capacity"],
        options=parse_options(vector),
    )

    assert [full_date.isoformat() for full_date in full_dates] == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("stay-overlap.json"))
def test_animal_overlap(vector):
    stays = rules.find_overlapping_stays(
        parse_stay(vector["stay"]),
        saved_stay=parse_saved_stay(vector),
        animal_stays=map(parse_stay, vector["others"]),
        options=parse_options(vector),
    )

    assert [stay.id for stay in stays] == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("box-required-capacity.json"))
def test_required_capacity(vector):
    stays = [parse_stay(fields) for fields in vector["stays"]]

    assert rules.calculate_required_capacity(stays, parse_options(vector)) == vector["expected"]
