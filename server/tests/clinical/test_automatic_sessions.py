import pytest

from faunaday.clinical.treatment_plans.rules import derive_session_id
from tests.requests import fetch_changes, post_record


@pytest.fixture
def active_plan(create_plan):
    return create_plan(plannedSessions=6)


@pytest.fixture
def book_as_operator(operator_client, build_appointment_body, animal):
    """role=operator has no clinical permission."""

    def post_appointment(**fields):
        body = build_appointment_body(animalId=animal["id"], start="2027-05-11T08:00:00Z", **fields)
        return post_record(operator_client, "/appointments", **body)

    return post_appointment


@pytest.fixture
def list_joined_plan_ids(owner_client):
    return lambda appointment: [
        session["planId"]
        for session in fetch_changes(owner_client)["sessions"]
        if session["appointmentId"] == appointment["id"]
    ]


def test_operator_booking_joins_a_plan_without_bookings(
    active_plan, book_as_operator, list_joined_plan_ids
):
    assert list_joined_plan_ids(book_as_operator()) == [active_plan["id"]]


def test_operator_booking_of_the_same_treatment_joins_the_plan(
    active_plan, create_session, appointment, book_as_operator, list_joined_plan_ids
):
    create_session(active_plan, appointmentId=appointment["id"])

    assert list_joined_plan_ids(book_as_operator()) == [active_plan["id"]]


def test_operator_booking_of_another_treatment_joins_no_plan(
    active_plan,
    create_session,
    appointment,
    book_as_operator,
    list_joined_plan_ids,
    treatment_type_ids,
):
    create_session(active_plan, appointmentId=appointment["id"])

    booking = book_as_operator(
        items=[{"treatmentTypeId": treatment_type_ids["Cut"], "minutes": 45}]
    )

    assert list_joined_plan_ids(booking) == []


def test_operator_booking_joins_no_completed_plan(
    create_plan, create_session, book_as_operator, list_joined_plan_ids
):
    create_session(create_plan(plannedSessions=1), done=True)

    assert list_joined_plan_ids(book_as_operator()) == []


def test_booking_with_clinical_permission_leaves_the_choice_to_the_app(
    active_plan, create_appointment, animal, list_joined_plan_ids
):
    assert list_joined_plan_ids(create_appointment(animalId=animal["id"])) == []


def test_linking_a_joined_booking_adds_no_session(
    active_plan, book_as_operator, create_session, list_joined_plan_ids
):
    booking = book_as_operator()
    session_id = derive_session_id(plan_id=active_plan["id"], appointment_id=booking["id"])

    create_session(active_plan, id=str(session_id), appointmentId=booking["id"])

    assert list_joined_plan_ids(booking) == [active_plan["id"]]
