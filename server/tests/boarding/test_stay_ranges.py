"""A range finds every stay that overlaps it, however long the stay goes on afterwards."""

import pytest

FIRST_WEEK = {"from": "2025-03-01T00:00:00Z", "to": "2025-03-08T00:00:00Z"}


@pytest.fixture
def stay(create_stay):
    return create_stay(plannedIn="2025-03-07T23:00:00Z", plannedOut="2025-03-09T22:00:00Z")


def test_list_has_a_stay_that_begins_at_the_end_of_the_range(owner_client, stay):
    assert owner_client.get("/stays", params=FIRST_WEEK).json()["items"] == [stay]


def test_list_has_a_stay_that_was_extended(owner_client, stay):
    response = owner_client.patch(
        f"/stays/{stay['id']}", json={"plannedOut": "2025-09-01T08:00:00Z"}
    )

    assert owner_client.get("/stays", params=FIRST_WEEK).json()["items"] == [response.json()]


def test_history_includes_a_stay_checked_out_long_after_planned_out(owner_client, stay):
    path = f"/stays/{stay['id']}"
    owner_client.post(f"{path}/check-in", json={"occurredAt": stay["plannedIn"]})
    response = owner_client.post(f"{path}/check-out", json={"occurredAt": "2025-09-01T08:00:00Z"})

    changes = owner_client.get("/history", params=FIRST_WEEK).json()["changes"]

    assert changes["stays"] == [response.json()]
