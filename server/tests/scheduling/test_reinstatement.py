import pytest

from tests.requests import fetch_feed_page, get_error

NEW_START = "2027-05-05T08:00:00Z"


@pytest.mark.parametrize("status", ["cancelled", "done"])
def test_reinstatement_is_rejected_for_a_deleted_animal(owner_client, create_appointment, status):
    appointment = create_appointment(status=status)
    owner_client.delete(f"/animals/{appointment['animalId']}")

    response = owner_client.patch(f"/appointments/{appointment['id']}", json={"status": "booked"})

    assert get_error(response) == (409, "record_deleted")


def test_move_of_a_cancelled_appointment_is_rejected(owner_client, create_appointment):
    path = f"/appointments/{create_appointment(status='cancelled')['id']}"

    response = owner_client.patch(path, json={"start": NEW_START})

    assert get_error(response) == (409, "appointment_cancelled")


@pytest.mark.parametrize("body", [{"start": NEW_START, "status": "booked"}, {"notes": "Unwell"}])
def test_cancelled_appointment_accepts_a_rebooking_or_notes(owner_client, create_appointment, body):
    path = f"/appointments/{create_appointment(status='cancelled')['id']}"

    assert body.items() <= owner_client.patch(path, json=body).json().items()


@pytest.mark.parametrize(
    ("unseen_edit", "expected_status_code"), [({"start": NEW_START}, 409), ({"notes": "Shy"}, 200)]
)
def test_cancellation_is_rejected_after_an_unseen_move(
    owner_client, manager_client, create_appointment, unseen_edit, expected_status_code
):
    path = f"/appointments/{create_appointment()['id']}"
    parameters = {"seenVersion": fetch_feed_page(manager_client)["syncVersion"]}
    owner_client.patch(path, json=unseen_edit)

    response = manager_client.patch(path, json={"status": "cancelled"}, params=parameters)

    assert response.status_code == expected_status_code
