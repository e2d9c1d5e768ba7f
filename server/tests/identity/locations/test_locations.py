from datetime import UTC, datetime, timedelta

import pytest

from tests.requests import get_error, post_record

OPENING_RULE = {"kind": "opening", "weekday": 0, "from": "09:00", "to": "24:00"}


def test_hours_are_replaced_as_a_whole(owner_client):
    path = f"/locations/{owner_client.location_id}/hours-rules"

    response = owner_client.put(path, json={"rules": [OPENING_RULE]})

    assert response.json()["rules"] == owner_client.get(path).json()["rules"] == [OPENING_RULE]


def test_bookable_hours_outside_opening_hours_are_rejected(owner_client):
    rules = [OPENING_RULE, {**OPENING_RULE, "kind": "bookable", "from": "08:00"}]

    response = owner_client.put(
        f"/locations/{owner_client.location_id}/hours-rules", json={"rules": rules}
    )

    assert get_error(response) == (422, "bookable_outside_opening")


@pytest.mark.parametrize("timezone", ["Europe/Atlantis", "Factory", "localtime"])
def test_unknown_time_zone_is_rejected(owner_client, timezone):
    response = owner_client.post("/locations", json={"name": "Yard", "timezone": timezone})

    assert list(response.json()["fieldErrors"]) == ["timezone"]


def test_last_location_cannot_be_deleted(owner_client):
    assert get_error(owner_client.delete(f"/locations/{owner_client.location_id}")) == (
        409,
        "last_location",
    )


def test_location_with_a_future_appointment_cannot_be_deleted(owner_client, create_appointment):
    post_record(owner_client, "/locations", name="Yard", timezone="Europe/Rome")
    create_appointment(start="2099-05-04T08:00:00Z")

    assert get_error(owner_client.delete(f"/locations/{owner_client.location_id}")) == (
        409,
        "location_in_use",
    )


def test_location_with_an_appointment_in_progress_cannot_be_deleted(
    owner_client, create_appointment
):
    post_record(owner_client, "/locations", name="Yard", timezone="Europe/Rome")
    create_appointment(start=(datetime.now(UTC) - timedelta(minutes=10)).isoformat())

    response = owner_client.delete(f"/locations/{owner_client.location_id}")

    assert get_error(response) == (409, "location_in_use")
