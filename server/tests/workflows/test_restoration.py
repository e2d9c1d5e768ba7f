import pytest

from tests.requests import get_error

START = "2099-05-04T08:00:00Z"


@pytest.fixture(params=["/animals/{id}", "/clients/{clientId}"])
def record_path(request, animal):
    return request.param.format(**animal)


@pytest.fixture
def appointment_path(create_appointment, animal):
    return f"/appointments/{create_appointment(animalId=animal['id'], start=START)['id']}"


def test_appointment_is_restored(owner_client, record_path, appointment_path):
    owner_client.delete(record_path).raise_for_status()

    owner_client.post(f"{record_path}/restore").raise_for_status()

    assert owner_client.get(appointment_path).json()["deletedAt"] is None


def test_restoration_of_an_overlapping_appointment_is_rejected(
    owner_client, record_path, appointment_path, create_appointment
):
    owner_client.delete(record_path).raise_for_status()
    create_appointment(start=START)

    owner_client.post(f"{record_path}/restore").raise_for_status()

    assert get_error(owner_client.post(f"{appointment_path}/restore")) == (
        409,
        "appointment_overlap",
    )


def test_separately_deleted_appointment_stays_deleted(owner_client, record_path, appointment_path):
    owner_client.delete(appointment_path)
    owner_client.delete(record_path).raise_for_status()

    owner_client.post(f"{record_path}/restore").raise_for_status()

    assert owner_client.get(appointment_path).json()["deletedAt"] is not None


def test_stay_is_restored(owner_client, record_path, animal, reserve_stay):
    stay = reserve_stay(animal)
    owner_client.delete(record_path).raise_for_status()

    owner_client.post(f"{record_path}/restore").raise_for_status()

    assert owner_client.get(f"/stays/{stay['id']}").json()["status"] == "reserved"


def test_restoration_of_a_stay_into_a_full_box_is_rejected(
    owner_client, record_path, animal, create_animal, reserve_stay
):
    stay = reserve_stay(animal)
    owner_client.delete(record_path).raise_for_status()
    reserve_stay(create_animal(), boxId=stay["boxId"])

    owner_client.post(f"{record_path}/restore").raise_for_status()

    response = owner_client.post(f"/stays/{stay['id']}/restore")
    assert get_error(response) == (409, "box_capacity_exceeded")


def test_stay_that_a_member_cancelled_cannot_be_restored(owner_client, animal, reserve_stay):
    stay_path = f"/stays/{reserve_stay(animal)['id']}"
    owner_client.post(f"{stay_path}/cancel")

    assert get_error(owner_client.post(f"{stay_path}/restore")) == (409, "invalid_stay_transition")
