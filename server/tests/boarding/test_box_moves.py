import pytest

from tests.boarding.support import build_instant, fetch_rows, patch_stay, send_command


@pytest.fixture
def moved_stay(owner_client, create_stay, create_box):
    """Checked into Box 1 on 2 May, and moved to Box 2 on 4 May at 12:00."""
    stay = send_command(owner_client, create_stay(), "check-in", build_instant(2, "09:00")).json()
    box_id = create_box(name="Box 2")["id"]
    timestamps = {"boxId": build_instant(4, "12:00")}
    return patch_stay(owner_client, stay, boxId=box_id, fieldTimestamps=timestamps).json()


def test_move_is_stored_with_its_edit_time(moved_stay, box):
    assert moved_stay["boxMoves"] == [{"fromBoxId": box["id"], "movedAt": "2027-05-04T10:00:00Z"}]


def test_changing_a_reservations_box_is_not_a_move(owner_client, create_stay, create_box):
    response = patch_stay(owner_client, create_stay(), boxId=create_box()["id"])

    assert response.json()["boxMoves"] == []


def test_each_register_row_names_the_box_of_its_event(owner_client, moved_stay):
    send_command(owner_client, moved_stay, "check-out")

    assert [row["Box"] for row in fetch_rows(owner_client)] == ["Box 1", "Box 2"]


def test_check_out_from_before_a_move_names_the_earlier_box(owner_client, moved_stay):
    send_command(owner_client, moved_stay, "check-out", build_instant(4, "11:00"))

    assert [row["Box"] for row in fetch_rows(owner_client)] == ["Box 1", "Box 1"]


@pytest.mark.usefixtures("moved_stay")
def test_earlier_box_is_deactivated_instead_of_deleted(owner_client, box):
    box = owner_client.delete(f"/boxes/{box['id']}").json()

    assert (box["active"], box["deletedAt"]) == (False, None)
