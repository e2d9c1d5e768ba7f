import pytest

from tests.boarding.support import build_instant, patch_stay, send_command
from tests.requests import get_error, post_record


def test_check_in_without_a_body_records_the_current_time(boarding_operator_client, create_stay):
    stay = boarding_operator_client.post(f"/stays/{create_stay()['id']}/check-in").json()

    assert (stay["status"], stay["checkedInAt"]) == ("in", "2027-05-05T09:00:00Z")


def test_check_out_stores_occurred_at(owner_client, create_stay):
    stay = create_stay()
    send_command(owner_client, stay, "check-in", build_instant(5, "08:00"))

    stay = send_command(owner_client, stay, "check-out", build_instant(5, "10:30")).json()

    assert (stay["status"], stay["checkedOutAt"]) == ("out", "2027-05-05T08:30:00Z")


def test_future_check_in_time_is_clamped(owner_client, create_stay):
    response = send_command(owner_client, create_stay(), "check-in", build_instant(6, "11:00"))

    assert response.json()["checkedInAt"] == "2027-05-05T09:00:00Z"


def test_check_out_is_never_before_check_in(owner_client, create_stay):
    stay = send_command(owner_client, create_stay(), "check-in").json()

    response = send_command(owner_client, stay, "check-out", build_instant(4, "11:00"))

    assert response.json()["checkedOutAt"] == stay["checkedInAt"]


@pytest.mark.parametrize(
    ("earlier_commands", "command"),
    [
        ([], "check-out"),
        (["check-in"], "cancel"),
        (["check-in", "check-out"], "check-in"),
        (["cancel"], "check-in"),
    ],
)
def test_unspecified_transition_is_rejected(owner_client, create_stay, earlier_commands, command):
    stay = create_stay()
    for earlier_command in earlier_commands:
        send_command(owner_client, stay, earlier_command)

    assert get_error(send_command(owner_client, stay, command)) == (409, "invalid_stay_transition")


def test_edit_cannot_change_the_status(owner_client, create_stay):
    response = patch_stay(owner_client, create_stay(), status="out")

    assert get_error(response) == (409, "invalid_stay_transition")


def test_new_stay_must_be_reserved(post_stay):
    assert get_error(post_stay(status="in")) == (409, "invalid_stay_transition")


def test_cancelled_stay_keeps_its_dates(owner_client, create_stay):
    stay = send_command(owner_client, create_stay(), "cancel").json()

    response = patch_stay(owner_client, stay, plannedOut=build_instant(9, "10:00"))

    assert get_error(response) == (409, "stay_closed")


def test_care_notes_of_a_closed_stay_can_change(owner_client, create_stay):
    stay = send_command(owner_client, create_stay(), "cancel").json()

    assert patch_stay(owner_client, stay, careNotes="Own food").json()["careNotes"] == "Own food"


def test_checked_in_stay_cannot_be_deleted(owner_client, create_stay):
    stay = send_command(owner_client, create_stay(), "check-in").json()

    assert get_error(owner_client.delete(f"/stays/{stay['id']}")) == (409, "stay_in_register")


def test_deleted_reservation_frees_its_box(owner_client, create_stay, post_stay):
    owner_client.delete(f"/stays/{create_stay()['id']}")

    assert post_stay().status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"plannedOut": build_instant(5, "09:00")}, "departure_before_arrival"),
        ({"kind": "daycare", "plannedOut": build_instant(6, "00:30")}, "daycare_spans_dates"),
        ({"plannedOut": "2028-05-06T08:00:00Z"}, "stay_too_long"),
    ],
)
def test_invalid_dates_are_rejected(post_stay, fields, expected_code):
    assert get_error(post_stay(**fields)) == (422, expected_code)


def test_daycare_may_span_two_utc_dates(post_stay):
    response = post_stay(
        kind="daycare", plannedIn=build_instant(6, "01:00"), plannedOut=build_instant(6, "18:00")
    )

    assert response.status_code == 201


def test_list_is_filtered_by_range(owner_client, create_stay):
    create_stay()
    stay = create_stay(plannedIn=build_instant(20, "09:00"), plannedOut=build_instant(22, "09:00"))

    response = owner_client.get("/stays", params={"from": build_instant(10, "00:00")})

    assert response.json()["items"] == [stay]


def test_operator_requires_the_boarding_permission(operator_client, create_stay):
    response = send_command(operator_client, create_stay(), "check-in")

    assert get_error(response) == (403, "permission_denied")


def test_stay_cannot_move_to_another_organisations_box(
    owner_client, other_owner_client, create_stay
):
    box = post_record(
        other_owner_client, "/boxes", name="Box 1", locationId=other_owner_client.location_id
    )

    assert patch_stay(owner_client, create_stay(), boxId=box["id"]).status_code == 404
