from datetime import timedelta

import pytest


@pytest.fixture
def get_appointment_status(owner_client, confirmed_booking):
    return lambda: owner_client.get(confirmed_booking["appointment_path"]).json()["status"]


@pytest.fixture
def cancel_path(confirmed_booking):
    return f"{confirmed_booking['link_path']}/cancel"


def test_link_cancels_the_appointment(anonymous_client, cancel_path, get_appointment_status):
    anonymous_client.post(cancel_path)

    assert get_appointment_status() == "cancelled"


@pytest.fixture
def reassigned_appointment(owner_client, confirmed_booking, create_animal):
    fields = {"animalId": create_animal()["id"], "start": "2027-05-06T12:00:00Z"}
    return owner_client.patch(confirmed_booking["appointment_path"], json=fields).json()


@pytest.mark.usefixtures("reassigned_appointment")
def test_link_does_not_cancel_another_clients_appointment(
    anonymous_client, cancel_path, get_appointment_status
):
    anonymous_client.post(cancel_path)

    assert get_appointment_status() == "booked"


@pytest.mark.usefixtures("reassigned_appointment")
def test_link_does_not_show_another_clients_appointment(anonymous_client, confirmed_booking):
    page_text = anonymous_client.get(confirmed_booking["link_path"]).text

    assert "4 May" in page_text
    assert "6 May" not in page_text


def test_link_still_cancels_after_a_change_to_the_clients_other_animal(
    anonymous_client,
    owner_client,
    confirmed_booking,
    create_animal,
    cancel_path,
    get_appointment_status,
):
    path = confirmed_booking["appointment_path"]
    animal = create_animal(clientId=owner_client.get(path).json()["clientId"])
    owner_client.patch(path, json={"animalId": animal["id"]})

    anonymous_client.post(cancel_path)

    assert get_appointment_status() == "cancelled"


def test_get_request_does_not_cancel(anonymous_client, cancel_path, get_appointment_status):
    anonymous_client.get(cancel_path).raise_for_status()

    assert get_appointment_status() == "booked"


def test_cancellation_notifies_the_owner_once(anonymous_client, cancel_path, deliver_mail):
    anonymous_client.post(cancel_path)
    anonymous_client.post(cancel_path)

    assert [message["Subject"] for message in deliver_mail()] == ["Booking cancelled for Tofu"]


def test_started_appointment_cannot_be_cancelled(
    anonymous_client, cancel_path, get_appointment_status, time_machine
):
    time_machine.shift(timedelta(days=2))

    anonymous_client.post(cancel_path)

    assert get_appointment_status() == "booked"


def test_earlier_offline_edit_does_not_undo_a_cancellation(
    anonymous_client, owner_client, confirmed_booking, cancel_path, get_appointment_status
):
    anonymous_client.post(cancel_path)

    edit = {"status": "booked", "fieldTimestamps": {"status": "2027-05-03T06:00:00Z"}}
    owner_client.patch(confirmed_booking["appointment_path"], json=edit).raise_for_status()

    assert get_appointment_status() == "cancelled"


def test_link_with_a_wrong_signature_is_rejected(anonymous_client, confirmed_booking):
    unsigned_path = confirmed_booking["link_path"].rpartition(".")[0]

    assert anonymous_client.post(f"{unsigned_path}.{'A' * 43}/cancel").status_code == 404


def test_visitor_withdraws_a_pending_request(anonymous_client, submit_form, list_requests):
    anonymous_client.post(f"{submit_form().url}/cancel")

    assert list_requests()[0]["status"] == "cancelled"


def test_calendar_file_follows_a_moved_appointment(
    anonymous_client, owner_client, confirmed_booking
):
    owner_client.patch(
        confirmed_booking["appointment_path"], json={"start": "2027-05-05T12:00:00Z"}
    )

    response = anonymous_client.get(f"{confirmed_booking['link_path']}/appointment.ics")

    assert "\r\nDTSTART:20270505T120000Z\r\n" in response.text


def test_link_shows_a_cancellation_by_staff(anonymous_client, owner_client, confirmed_booking):
    owner_client.delete(confirmed_booking["appointment_path"])

    assert "<h1>Booking cancelled</h1>" in anonymous_client.get(confirmed_booking["link_path"]).text


@pytest.fixture
def home_visit_page_text(anonymous_client, owner_client, confirmed_booking):
    fields = {"place": "home", "address": "4 Mill Lane"}
    owner_client.patch(confirmed_booking["appointment_path"], json=fields).raise_for_status()
    return anonymous_client.get(confirmed_booking["link_path"]).text


def test_link_shows_a_change_to_a_home_visit(home_visit_page_text):
    assert "Home visit" in home_visit_page_text


def test_link_omits_an_address_that_staff_entered(home_visit_page_text):
    assert "Mill Lane" not in home_visit_page_text
