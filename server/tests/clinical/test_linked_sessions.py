import pytest

from tests.requests import get_error


@pytest.fixture
def active_plan(create_plan):
    return create_plan()


@pytest.fixture
def linked_session(active_plan, create_session, appointment):
    return create_session(active_plan, appointmentId=appointment["id"])


@pytest.fixture
def patch_appointment(operator_client, appointment):
    """Sends the request with role=operator, which has no clinical permission."""
    return lambda **body: operator_client.patch(
        f"/appointments/{appointment['id']}", json=body
    ).raise_for_status()


def test_done_appointment_marks_its_session_done(linked_session, patch_appointment, fetch_record):
    patch_appointment(status="done")

    assert fetch_record("/sessions", linked_session)["done"] is True


def test_older_status_change_loses_to_a_session_edit(
    owner_client, linked_session, patch_appointment, fetch_record
):
    owner_client.patch(f"/sessions/{linked_session['id']}", json={"done": False})

    patch_appointment(status="done", fieldTimestamps={"status": "2020-01-01T00:00:00Z"})

    assert fetch_record("/sessions", linked_session)["done"] is False


def test_session_moves_to_the_local_date_of_its_appointment(
    owner_client, linked_session, appointment, fetch_record
):
    owner_client.patch(f"/appointments/{appointment['id']}", json={"start": "2027-05-06T22:30:00Z"})

    assert fetch_record("/sessions", linked_session)["date"] == "2027-05-07"


def test_changing_the_animal_unlinks_the_session(
    linked_session, patch_appointment, create_animal, fetch_record
):
    patch_appointment(animalId=create_animal()["id"])

    assert fetch_record("/sessions", linked_session)["appointmentId"] is None


def test_signature_marks_the_session_done(
    linked_session, appointment, create_report, sign_report, fetch_record
):
    sign_report(create_report(appointmentId=appointment["id"]))

    assert fetch_record("/sessions", linked_session)["done"] is True


def test_appointment_of_another_animal_is_rejected(owner_client, active_plan, create_appointment):
    body = {
        "planId": active_plan["id"],
        "date": "2027-05-04",
        "appointmentId": create_appointment()["id"],
    }

    assert get_error(owner_client.post("/sessions", json=body)) == (422, "linked_animal_mismatch")
