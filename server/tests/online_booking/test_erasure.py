import json

import pytest

from tests.requests import fetch_changes


@pytest.fixture
def erased_booking(owner_client, confirmed_booking, erase_client):
    erase_client(owner_client.get(confirmed_booking["appointment_path"]).json()["clientId"])
    return confirmed_booking


@pytest.mark.usefixtures("erased_booking")
def test_accepted_request_is_erased(owner_client):
    assert "freya" not in json.dumps(fetch_changes(owner_client)).lower()


def test_link_of_an_erased_request_is_not_found(anonymous_client, erased_booking):
    assert anonymous_client.get(erased_booking["link_path"]).status_code == 404


def test_pending_request_with_the_clients_email_is_removed(
    create_booking_request, create_client, erase_client, list_requests
):
    create_booking_request()
    other_request = create_booking_request(email="ana@example.com", start="2027-05-04T09:00:00Z")

    erase_client(create_client(email="freya@example.com")["id"])

    assert list_requests() == [other_request]


def test_pending_mail_is_not_sent(
    owner_client, create_booking_request, accept_request, erase_client, deliver_mail
):
    appointment_id = accept_request(create_booking_request()).json()["appointmentId"]

    erase_client(owner_client.get(f"/appointments/{appointment_id}").json()["clientId"])

    assert deliver_mail() == []


def test_pending_notice_to_the_owner_is_not_sent(
    submit_form, create_client, erase_client, deliver_mail
):
    submit_form().raise_for_status()

    erase_client(create_client(email="freya@example.com")["id"])

    assert deliver_mail() == []
