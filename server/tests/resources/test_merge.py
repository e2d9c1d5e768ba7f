from datetime import timedelta

import pytest

from faunaday.core.time import get_current_time
from tests.requests import fetch_changes


@pytest.fixture
def edit_client(owner_client, create_client):
    path = f"/clients/{create_client(notes='Original')['id']}"

    def patch_field(field, value, *, minutes_ago, **body):
        edited_at = (get_current_time() - timedelta(minutes=minutes_ago)).isoformat()
        return owner_client.patch(
            path, json={field: value, "fieldTimestamps": {field: edited_at}, **body}
        ).json()

    return patch_field


def get_conflict_texts(http_client):
    return [
        row["text"] for row in fetch_changes(http_client)["textConflicts"] if not row["deletedAt"]
    ]


def test_older_edit_loses_to_newer_edit_of_same_field(edit_client):
    edit_client("phone", "111", minutes_ago=1)

    assert edit_client("phone", "222", minutes_ago=5)["phone"] == "111"


def test_older_edit_of_another_field_is_applied(edit_client):
    edit_client("phone", "111", minutes_ago=1)

    client = edit_client("address", "4 Mill Lane", minutes_ago=5)

    assert (client["phone"], client["address"]) == ("111", "4 Mill Lane")


def test_edit_made_before_the_creation_synced_is_applied(edit_client):
    assert edit_client("firstName", "Anna", minutes_ago=60)["firstName"] == "Anna"


def test_future_timestamp_does_not_block_later_edits(edit_client):
    edit_client("phone", "111", minutes_ago=-24 * 60)

    assert edit_client("phone", "222", minutes_ago=0)["phone"] == "222"


def test_overwritten_concurrent_text_is_saved(owner_client, edit_client):
    edit_client("notes", "Insulin at 18:00", minutes_ago=5, baseValues={"notes": "Original"})
    edit_client("notes", "Likes treats", minutes_ago=1, baseValues={"notes": "Original"})

    assert get_conflict_texts(owner_client) == ["Insulin at 18:00"]


def test_late_concurrent_text_is_saved(owner_client, edit_client):
    edit_client("notes", "Likes treats", minutes_ago=1, baseValues={"notes": "Original"})
    edit_client("notes", "Insulin at 18:00", minutes_ago=5, baseValues={"notes": "Original"})

    assert get_conflict_texts(owner_client) == ["Insulin at 18:00"]


def test_sequential_text_edits_make_no_conflict(owner_client, edit_client):
    edit_client("notes", "First", minutes_ago=5, baseValues={"notes": "Original"})
    edit_client("notes", "Second", minutes_ago=1, baseValues={"notes": "First"})

    assert get_conflict_texts(owner_client) == []


def test_dismissed_conflict_can_be_restored(owner_client, edit_client):
    edit_client("notes", "Likes treats", minutes_ago=1, baseValues={"notes": ""})
    [conflict] = fetch_changes(owner_client)["textConflicts"]
    owner_client.delete(f"/text-conflicts/{conflict['id']}")

    owner_client.post(f"/text-conflicts/{conflict['id']}/restore")

    assert get_conflict_texts(owner_client) == ["Original"]


def test_dismissed_conflict_is_deleted(owner_client, edit_client):
    edit_client("notes", "Likes treats", minutes_ago=1, baseValues={"notes": ""})
    [conflict] = fetch_changes(owner_client)["textConflicts"]

    owner_client.delete(f"/text-conflicts/{conflict['id']}")

    assert get_conflict_texts(owner_client) == []
