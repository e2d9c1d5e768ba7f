import json
from datetime import timedelta
from uuid import uuid4

import pytest

from faunaday.online_booking.jobs import expire_booking_requests
from tests.mail_content import get_link_path, get_mail_text
from tests.requests import fetch_changes, get_error, post_record

BOOKING_PATH = "/book/suds-and-snips"


@pytest.fixture(autouse=True)
def box(owner_client, update_organisation):
    update_organisation(modules=["calendar", "grooming", "boarding"])
    return post_record(owner_client, "/boxes", locationId=owner_client.location_id, name="Box 1")


@pytest.fixture
def submit_stay_form(anonymous_client, owner_client):
    def post_form(kind="boarding", **fields):
        form = {
            "formKey": uuid4().hex,
            "locationId": owner_client.location_id,
            "arrivalDate": "2027-06-10",
            "departureDate": "2027-06-12",
            "firstName": "Freya",
            "email": "freya@example.com",
            "phone": "07700 900123",
            "animalName": "Tofu",
            "species": "cat",
            **fields,
        }
        return anonymous_client.post(f"{BOOKING_PATH}/stay", params={"kind": kind}, data=form)

    return post_form


@pytest.fixture
def stay_request(submit_stay_form, list_requests, deliver_mail):
    submit_stay_form(notes="Ask for Freya").raise_for_status()
    deliver_mail()
    return list_requests()[0]


@pytest.fixture
def stay_fields(box, stay_request):
    period = {"plannedIn": stay_request["start"], "plannedOut": stay_request["end"]}
    return {"boxId": box["id"], "careNotes": stay_request["notes"], **period}


@pytest.fixture
def accept_stay_request(owner_client, stay_request, stay_fields, create_animal):
    body = {"stay": {"animalId": create_animal()["id"], **stay_fields}}
    path = f"/booking-requests/{stay_request['id']}/accept-stay"
    return lambda http_client=owner_client: http_client.post(path, json=body)


def test_business_without_appointments_offers_stays(anonymous_client, set_bookable_hours):
    set_bookable_hours("09:00", "12:00", weekdays=[])

    assert "/stay?kind=boarding" in anonymous_client.get(BOOKING_PATH).text


@pytest.mark.parametrize("fields", [{"bookingStayKinds": ["daycare"]}, {"modules": ["calendar"]}])
def test_kind_that_is_not_offered_is_rejected(update_organisation, submit_stay_form, fields):
    update_organisation(**fields)

    assert submit_stay_form().status_code == 404


def test_form_creates_a_request_for_each_animal(submit_stay_form, list_requests):
    submit_stay_form(animalName3="Miso", species2="dog", species3="dog")

    assert {(row["animalName"], row["species"], row["stayKind"]) for row in list_requests()} == {
        ("Tofu", "cat", "boarding"),
        ("Miso", "dog", "boarding"),
    }


def test_daycare_ends_on_its_arrival_date(submit_stay_form, list_requests):
    submit_stay_form("daycare")

    assert list_requests()[0]["end"] == "2027-06-10T15:00:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_field_name"),
    [
        ({"phone": " "}, "phone"),
        ({"arrivalDate": "2027-05-03"}, "arrivalDate"),
        ({"arrivalDate": "soon"}, "arrivalDate"),
        ({"departureDate": "2027-06-10"}, "departureDate"),
        ({"departureDate": "2029-06-10"}, "departureDate"),
        ({"breed2": "Pug", "species2": "dog"}, "animalName2"),
    ],
)
def test_invalid_field_shows_its_error(submit_stay_form, fields, expected_field_name):
    assert f'id="{expected_field_name}-error"' in submit_stay_form(**fields).text


def test_errors_of_dates_and_details_are_shown_together(submit_stay_form):
    page_text = submit_stay_form(arrivalDate="soon", phone=" ").text

    assert 'id="arrivalDate-error"' in page_text
    assert 'id="phone-error"' in page_text


@pytest.mark.parametrize("second_form_key", ["first", "second"])
def test_resent_form_creates_one_request(submit_stay_form, list_requests, second_form_key):
    submit_stay_form(formKey="first")
    submit_stay_form(formKey=second_form_key).raise_for_status()

    assert len(list_requests()) == 1


def test_pending_requests_are_limited_per_email(submit_stay_form):
    responses = [submit_stay_form("daycare", arrivalDate=f"2027-06-1{day}") for day in range(5)]

    assert [response.status_code for response in responses] == [200, 200, 200, 200, 429]


def test_request_holds_no_box(owner_client, stay_fields, create_animal):
    response = owner_client.post("/stays", json={"animalId": create_animal()["id"], **stay_fields})

    assert response.status_code == 201


def test_acceptance_into_a_full_box_is_rejected(
    owner_client, stay_fields, create_animal, accept_stay_request
):
    post_record(owner_client, "/stays", animalId=create_animal()["id"], **stay_fields)

    assert get_error(accept_stay_request()) == (409, "box_capacity_exceeded")


def test_acceptance_requires_the_boarding_permission(accept_stay_request, operator_client):
    assert accept_stay_request(operator_client).status_code == 403


def test_acceptance_mail_states_the_period(accept_stay_request, deliver_mail):
    accept_stay_request()

    [message] = deliver_mail()

    assert "10 June 2027 at 09:00 to Saturday" in get_mail_text(message)


def test_visitor_can_cancel_the_stay(
    owner_client, anonymous_client, accept_stay_request, deliver_mail
):
    stay_id = accept_stay_request().json()["stayId"]

    anonymous_client.post(f"{get_link_path(deliver_mail()[0])}/cancel").raise_for_status()

    assert owner_client.get(f"/stays/{stay_id}").json()["status"] == "cancelled"


def test_cancellation_form_of_a_group_names_its_one_animal(anonymous_client, submit_stay_form):
    status_path = submit_stay_form(animalName2="Miso", species2="cat").url.path

    assert "This is for Tofu only" in anonymous_client.get(f"{status_path}/cancel").text


def test_decline_mail_of_a_group_links_to_the_animal_that_it_applies_to(
    owner_client, submit_stay_form, list_requests, deliver_mail
):
    submit_stay_form(animalName2="Miso", species2="cat")
    deliver_mail()

    owner_client.post(f"/booking-requests/{list_requests()[0]['id']}/decline")

    mail_text = get_mail_text(deliver_mail()[0])
    assert "one of your animals only" in mail_text
    assert "See which animal" in mail_text


def test_withdrawal_mail_states_that_nothing_was_reserved(
    anonymous_client, submit_stay_form, deliver_mail
):
    status_path = submit_stay_form().url.path
    deliver_mail()

    anonymous_client.post(f"{status_path}/cancel").raise_for_status()

    assert "Nothing had been reserved yet." in get_mail_text(deliver_mail()[0])


@pytest.mark.usefixtures("stay_request")
def test_unanswered_request_expires(time_machine, app_database, app_settings, deliver_mail):
    time_machine.shift(timedelta(days=4))

    expire_booking_requests(app_database, app_settings)

    assert "has expired" in deliver_mail()[0]["Subject"]


def test_erasure_removes_the_request_and_its_copied_notes(
    owner_client, accept_stay_request, erase_client
):
    stay_id = accept_stay_request().json()["stayId"]

    erase_client(owner_client.get(f"/stays/{stay_id}").json()["clientId"])

    assert "freya" not in json.dumps(fetch_changes(owner_client)).lower()
