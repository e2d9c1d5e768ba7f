from datetime import datetime

import pytest

from tests.boarding.support import build_instant, send_command
from tests.requests import post_record


@pytest.fixture
def set_clock(time_machine):
    def move_clock(day, clock_time):
        instant = datetime.fromisoformat(build_instant(day, clock_time))
        time_machine.move_to(instant.timestamp(), tick=False)

    return move_clock


@pytest.fixture(autouse=True)
def initial_clock(set_clock):
    set_clock(5, "11:00")


@pytest.fixture
def create_box(owner_client):
    return lambda **fields: post_record(
        owner_client,
        "/boxes",
        **{"locationId": owner_client.location_id, "name": "Box 1", **fields},
    )


@pytest.fixture
def box(create_box):
    return create_box()


@pytest.fixture
def build_stay_body(box, create_animal):
    """Defaults to a new animal in the capacity-1 box, from 5 May at 09:00 to 8 May at 10:00."""

    def build_body(**fields):
        return {
            "animalId": fields.get("animalId") or create_animal()["id"],
            "boxId": box["id"],
            "kind": "boarding",
            "plannedIn": build_instant(5, "09:00"),
            "plannedOut": build_instant(8, "10:00"),
            **fields,
        }

    return build_body


@pytest.fixture
def create_stay(owner_client, build_stay_body):
    return lambda **fields: post_record(owner_client, "/stays", **build_stay_body(**fields))


@pytest.fixture
def post_stay(owner_client, build_stay_body):
    return lambda **fields: owner_client.post("/stays", json=build_stay_body(**fields))


@pytest.fixture
def boarding_operator_client(create_member_client):
    return create_member_client("operator", permissions=["calendar", "boarding"])


@pytest.fixture
def create_finished_stay(owner_client, create_stay):
    def finish_stay(checked_in_at=None, **fields):
        stay = create_stay(**fields)
        send_command(owner_client, stay, "check-in", checked_in_at or build_instant(2, "09:00"))
        send_command(owner_client, stay, "check-out", build_instant(4, "10:00"))
        return stay

    return finish_stay
