from tests.requests import get_error


def test_cancelled_appointment_of_deleted_animal_is_not_reinstated(
    owner_client, create_appointment
):
    appointment = create_appointment(status="cancelled")
    owner_client.delete(f"/animals/{appointment['animalId']}")

    response = owner_client.patch(f"/appointments/{appointment['id']}", json={"status": "booked"})

    assert get_error(response) == (409, "record_deleted")
