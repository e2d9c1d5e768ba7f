from collections import Counter

from tests.boarding.support import build_instant, patch_stay, send_command
from tests.requests import get_error, post_concurrently

CHANGEOVER_DATES = {"plannedIn": build_instant(8, "15:00"), "plannedOut": build_instant(9, "10:00")}
LATER_DATES = {"plannedIn": build_instant(10, "09:00"), "plannedOut": build_instant(12, "10:00")}


def test_second_stay_in_a_full_box_is_rejected(create_stay, post_stay):
    create_stay()

    assert get_error(post_stay()) == (409, "box_capacity_exceeded")


def test_rejection_names_the_stay_box_and_date(create_stay, post_stay):
    stay = create_stay()

    [conflict] = post_stay(**CHANGEOVER_DATES).json()["conflicts"]

    assert (conflict["id"], conflict["boxId"]) == (stay["id"], stay["boxId"])
    assert conflict["date"] == "2027-05-08"


def test_location_can_allow_same_day_changeover(owner_client, create_stay, post_stay):
    create_stay()

    owner_client.patch(
        f"/locations/{owner_client.location_id}", json={"allowSameDayChangeover": True}
    )

    assert post_stay(**CHANGEOVER_DATES).status_code == 201


def test_exactly_one_of_fifty_concurrent_reservations_is_saved(owner_client, build_stay_body):
    requests = [(owner_client, build_stay_body()) for _ in range(50)]

    responses = post_concurrently("/stays", requests)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert len(owner_client.get("/stays").json()["items"]) == 1


def test_resent_reservation_does_not_conflict_with_itself(owner_client, build_stay_body):
    request = {"json": build_stay_body(), "headers": {"Idempotency-Key": "reservation"}}
    stay = owner_client.post("/stays", **request).json()

    assert owner_client.post("/stays", **request).json() == stay


def test_extension_into_another_reservation_is_rejected(owner_client, create_stay):
    stay = create_stay()
    create_stay(**LATER_DATES)

    response = patch_stay(owner_client, stay, plannedOut=build_instant(11, "10:00"))

    assert get_error(response) == (409, "box_capacity_exceeded")


def test_move_to_a_full_box_is_rejected(owner_client, create_stay, create_box, box):
    create_stay()
    stay = create_stay(boxId=create_box(name="Box 2")["id"])

    response = patch_stay(owner_client, stay, boxId=box["id"])

    assert get_error(response) == (409, "box_capacity_exceeded")


def test_overdue_stay_occupies_the_box_on_the_current_date(
    owner_client, create_stay, post_stay, set_clock
):
    send_command(owner_client, create_stay(), "check-in")
    set_clock(10, "08:00")

    assert get_error(post_stay(**LATER_DATES)) == (409, "box_capacity_exceeded")


def test_check_in_succeeds_while_an_overdue_stay_occupies_the_box(
    owner_client, create_stay, set_clock
):
    send_command(owner_client, create_stay(), "check-in")
    next_stay = create_stay(**LATER_DATES)
    set_clock(10, "09:00")

    assert send_command(owner_client, next_stay, "check-in").json()["status"] == "in"


def test_animal_cannot_have_overlapping_stays(create_stay, post_stay, create_box):
    stay = create_stay()

    response = post_stay(animalId=stay["animalId"], boxId=create_box(name="Box 2")["id"])

    assert get_error(response) == (409, "animal_stay_overlap")
