import pytest

from tests.requests import get_error


@pytest.mark.parametrize("status", ["cancelled", "done"])
def test_reinstatement_is_rejected_for_a_deleted_animal(owner_client, create_appointment, status):
    appointment = create_appointment(status=status)
    owner_client.delete(f"/animals/{appointment['animalId']}")

    response = owner_client.patch(f"/appointments/{appointment['id']}", json={"status": "booked"})

    assert get_error(response) == (409, "record_deleted")
