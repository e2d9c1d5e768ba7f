from datetime import timedelta

import pytest

from faunaday.online_booking.jobs import expire_booking_requests
from tests.mail_content import get_calendar_lines, get_link_path
from tests.requests import fetch_changes, get_error, post_record

TEN_O_CLOCK = "2027-05-04T08:00:00Z"


@pytest.fixture
def decline_request(owner_client):
    return lambda request: owner_client.post(f"/booking-requests/{request['id']}/decline")


@pytest.fixture
def run_expiry_job(app_database, app_settings, time_machine):
    def run_job(**delay):
        time_machine.shift(timedelta(**delay))
        expire_booking_requests(app_database, app_settings)

    return run_job


def test_acceptance_books_the_appointment(operator_client, create_booking_request, accept_request):
    request = accept_request(create_booking_request(), operator_client).json()

    appointment = operator_client.get(f"/appointments/{request['appointmentId']}").json()
    assert (request["status"], appointment["start"]) == ("accepted", TEN_O_CLOCK)


def test_acceptance_for_an_existing_animal_leaves_its_client_unchanged(
    owner_client, create_booking_request, build_appointment_body
):
    body = {"appointment": build_appointment_body()}
    clients = owner_client.get("/clients").json()

    path = f"/booking-requests/{create_booking_request()['id']}/accept"
    owner_client.post(path, json=body).raise_for_status()

    assert owner_client.get("/clients").json() == clients


def test_accepted_appointment_joins_the_active_plan(
    owner_client, create_booking_request, build_appointment_body
):
    appointment = build_appointment_body()
    plan_fields = {"animalId": appointment["animalId"], "goal": "Walk", "plannedSessions": 6}
    plan = post_record(owner_client, "/treatment-plans", **plan_fields)

    path = f"/booking-requests/{create_booking_request()['id']}/accept"
    owner_client.post(path, json={"appointment": appointment}).raise_for_status()

    assert [row["planId"] for row in fetch_changes(owner_client)["sessions"]] == [plan["id"]]


def test_acceptance_mail_has_a_calendar_file(create_booking_request, accept_request, deliver_mail):
    accept_request(create_booking_request())

    [message] = deliver_mail()
    assert message["To"] == "freya@example.com"
    assert "DTSTART:20270504T080000Z" in get_calendar_lines(message)


def test_line_break_in_a_name_stays_text_in_the_calendar_file(
    create_booking_request, accept_request, deliver_mail
):
    accept_request(create_booking_request(animalName="A;B,\\\r\nEND:VEVENT"))

    [message] = deliver_mail()
    assert r"SUMMARY:A\;B\,\\\nEND:VEVENT at Suds & Snips" in get_calendar_lines(message)


def test_long_calendar_line_is_folded(create_booking_request, accept_request, deliver_mail):
    accept_request(create_booking_request(animalName="Мурка" * 20))

    lines = get_calendar_lines(deliver_mail()[0])
    assert max(len(line.encode()) for line in lines) <= 75
    assert "Мурка" * 20 in "\n".join(lines).replace("\n ", "")


def test_overlapping_acceptance_creates_nothing(
    owner_client, create_booking_request, create_appointment, accept_request
):
    request = create_booking_request()
    create_appointment()

    response = accept_request(request)

    assert get_error(response) == (409, "appointment_overlap")
    assert len(owner_client.get("/clients").json()["items"]) == 1


def test_request_is_accepted_once(create_booking_request, accept_request):
    request = create_booking_request()
    accept_request(request)

    assert get_error(accept_request(request)) == (409, "booking_request_closed")


def test_another_organisation_cannot_accept(
    create_booking_request, accept_request, other_owner_client
):
    response = accept_request(create_booking_request(), other_owner_client)

    assert get_error(response) == (404, "not_found")


def test_acceptance_requires_the_calendar_permission(
    create_booking_request, accept_request, create_member_client
):
    http_client = create_member_client("operator", permissions=["boarding"])

    response = accept_request(create_booking_request(), http_client)

    assert get_error(response) == (403, "permission_denied")


def test_decline_frees_the_slot(create_booking_request, decline_request, list_slots):
    decline_request(create_booking_request())

    assert TEN_O_CLOCK in list_slots()


def test_repeated_decline_emails_the_visitor_once(
    create_booking_request, decline_request, deliver_mail
):
    request = create_booking_request()

    decline_request(request)
    decline_request(request)

    [message] = deliver_mail()
    assert (message["To"], get_link_path(message)) == ("freya@example.com", "/book/suds-and-snips")


def test_accepted_request_cannot_be_declined(
    create_booking_request, accept_request, decline_request
):
    request = create_booking_request()
    accept_request(request)

    assert get_error(decline_request(request)) == (409, "booking_request_closed")


@pytest.mark.parametrize(
    ("start", "elapsed_hours", "expected_status"),
    [
        ("2027-05-11T08:00:00Z", 71, "pending"),
        ("2027-05-11T08:00:00Z", 73, "expired"),
        (TEN_O_CLOCK, 26, "expired"),
    ],
)
def test_request_expires_after_three_days_or_at_its_start(
    create_booking_request, run_expiry_job, list_requests, start, elapsed_hours, expected_status
):
    create_booking_request(start=start)

    run_expiry_job(hours=elapsed_hours)

    assert list_requests()[0]["status"] == expected_status


def test_expiry_notifies_the_visitor_once(create_booking_request, run_expiry_job, deliver_mail):
    create_booking_request()

    run_expiry_job(days=4)
    run_expiry_job(minutes=1)

    [message] = deliver_mail()
    assert message["Subject"] == "Your booking request to Suds & Snips has expired"


def test_location_with_a_waiting_request_cannot_be_deleted(owner_client, create_booking_request):
    create_booking_request()
    post_record(owner_client, "/locations", name="Yard", timezone="Europe/Rome")

    response = owner_client.delete(f"/locations/{owner_client.location_id}")

    assert get_error(response) == (409, "location_in_use")
