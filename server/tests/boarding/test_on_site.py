import pytest

from tests.boarding.support import build_care_line, build_instant, send_command
from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import post_record


@pytest.fixture
def pdf_path(owner_client):
    return f"/locations/{owner_client.location_id}/guests/pdf"


@pytest.fixture
def read_guest_list(owner_client, pdf_path):
    return lambda: read_pdf_text(owner_client.get(pdf_path).content)


@pytest.fixture
def check_in_guest(owner_client, create_stay, create_box):
    def create_checked_in_stay(box_name="Box 2", **fields):
        stay = create_stay(boxId=create_box(name=box_name)["id"], **fields)
        send_command(owner_client, stay, "check-in", build_instant(1, "09:00"))
        return stay

    return create_checked_in_stay


def test_guest_from_an_earlier_day_is_listed_with_contacts(
    check_in_guest, create_animal, create_client, read_guest_list
):
    client = create_client(firstName="Ana", lastName="Silva", phone="0101", emergencyContact="0202")
    animal = create_animal(clientId=client["id"], vetContact="Elm Vets")
    check_in_guest(animalId=animal["id"])

    assert "Ana Silva 0101 Emergency: 0202 Elm Vets" in read_guest_list()


def test_reserved_stay_is_omitted(create_stay, read_guest_list):
    create_stay()

    assert "No guest is checked in." in read_guest_list()


def test_guests_are_in_box_order(check_in_guest, read_guest_list):
    check_in_guest("Box 10")
    check_in_guest("Box 2")

    text = read_guest_list()

    assert text.index("Box 2") < text.index("Box 10")


def test_unconfirmed_medicine_is_marked(check_in_guest, read_guest_list):
    check_in_guest(careLines=[build_care_line(), build_care_line(name="Drops", confirmedAt=None)])

    assert "Insulin, 4 IU (morning) Drops, 4 IU (not confirmed)" in read_guest_list()


def test_expired_vaccination_is_marked(owner_client, check_in_guest, read_guest_list):
    vaccination = {"name": "Rabies", "givenOn": "2025-11-01", "nextDueOn": "2026-11-01"}
    animal_id = check_in_guest()["animalId"]
    post_record(
        owner_client, "/health-records", animalId=animal_id, kind="vaccination", **vaccination
    )

    assert "Rabies: EXPIRED" in read_guest_list()


def test_member_without_access_to_clients_is_rejected(create_member_client, pdf_path):
    member_client = create_member_client("operator", permissions=["boarding"])

    assert member_client.get(pdf_path).status_code == 403
