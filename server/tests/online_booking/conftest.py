from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.mail_content import get_link_path


@pytest.fixture(autouse=True)
def _set_clock(time_machine):
    """Monday at 09:00 in Rome, the day before the default appointment."""
    time_machine.move_to(datetime(2027, 5, 3, 7, tzinfo=UTC))


@pytest.fixture
def build_selection_query(owner_client, treatment_type_ids):
    return lambda treatment_names=("Bath",), **parameters: {
        "locationId": owner_client.location_id,
        "treatmentTypeId": [treatment_type_ids[name] for name in treatment_names],
        **parameters,
    }


@pytest.fixture
def fetch_step(anonymous_client, build_selection_query):
    return lambda step_path, **parameters: anonymous_client.get(
        f"/book/suds-and-snips{step_path}", params=build_selection_query(**parameters)
    )


@pytest.fixture
def list_slots(fetch_step):
    def fetch_slots(date="2027-05-04", **parameters):
        return fetch_step("/slots", date=date, **parameters).json()["slots"]

    return fetch_slots


@pytest.fixture
def set_bookable_hours(owner_client):
    def put_hours(from_time, to_time, weekdays=range(7)):
        rules = [
            {"kind": kind, "weekday": weekday, "from": from_time, "to": to_time}
            for weekday in weekdays
            for kind in ("opening", "bookable")
        ]
        path = f"/locations/{owner_client.location_id}/hours-rules"
        owner_client.put(path, json={"rules": rules}).raise_for_status()

    return put_hours


@pytest.fixture
def submit_form(anonymous_client, build_selection_query):
    """Defaults to a Bath on Tuesday from 10:00 to 10:30 in Rome."""

    def post_form(treatment_names=("Bath",), query=None, **fields):
        form = {
            "formKey": uuid4().hex,
            "start": "2027-05-04T08:00:00Z",
            "firstName": "Freya",
            "lastName": "Lind",
            "email": "freya@example.com",
            "animalName": "Tofu",
            "species": "cat",
            **fields,
        }
        parameters = build_selection_query(treatment_names, **(query or {}))
        return anonymous_client.post("/book/suds-and-snips/details", params=parameters, data=form)

    return post_form


@pytest.fixture
def list_requests(owner_client):
    return lambda: owner_client.get("/booking-requests").json()["items"]


@pytest.fixture
def create_booking_request(submit_form, list_requests, deliver_mail):
    """Also empties the outbox, so a test sees only the mail that it causes."""

    def submit_request(**fields):
        submit_form(**fields).raise_for_status()
        deliver_mail()
        return list_requests()[-1]

    return submit_request


@pytest.fixture
def accept_request(owner_client):
    """Accepts with a new client and a new animal."""

    def post_acceptance(booking_request, http_client=owner_client):
        client_id, animal_id = str(uuid4()), str(uuid4())
        schedule_fields = ("locationId", "staffUserId", "start", "items")
        body = {
            "client": {"id": client_id, "firstName": "Freya"},
            "animal": {"id": animal_id, "clientId": client_id, "name": "Tofu", "species": "cat"},
            "appointment": {
                "animalId": animal_id,
                **{name: booking_request[name] for name in schedule_fields},
            },
        }
        return http_client.post(f"/booking-requests/{booking_request['id']}/accept", json=body)

    return post_acceptance


@pytest.fixture
def confirmed_booking(create_booking_request, accept_request, deliver_mail):
    appointment_id = accept_request(create_booking_request()).json()["appointmentId"]
    [message] = deliver_mail()
    return {
        "appointment_path": f"/appointments/{appointment_id}",
        "link_path": get_link_path(message),
    }
