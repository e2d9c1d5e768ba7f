import pytest

from tests.boarding.support import build_instant, patch_stay, send_command
from tests.requests import get_error


@pytest.fixture
def early_stay(owner_client, create_stay):
    """Reserved from 7 May, and checked in on 5 May at 10:00."""
    stay = create_stay(plannedIn=build_instant(7, "09:00"))
    return send_command(owner_client, stay, "check-in", build_instant(5, "10:00")).json()


def test_departure_before_the_planned_arrival_moves_it_to_the_check_in(owner_client, early_stay):
    response = patch_stay(owner_client, early_stay, plannedOut=build_instant(6, "10:00"))

    assert response.json()["plannedIn"] == early_stay["checkedInAt"]


def test_departure_before_the_check_in_is_rejected(owner_client, early_stay):
    response = patch_stay(owner_client, early_stay, plannedOut=build_instant(5, "09:00"))

    assert get_error(response) == (422, "departure_before_arrival")
