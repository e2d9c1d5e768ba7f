from uuid import uuid4

import pytest

from faunaday.clinical.treatment_plans.rules import derive_session_id
from tests.contracts import load_vectors
from tests.requests import get_error


@pytest.fixture
def post_link(owner_client, create_plan, appointment):
    links = {"id": str(uuid4()), "planId": create_plan()["id"], "appointmentId": appointment["id"]}
    return lambda **fields: owner_client.post(
        "/sessions", json={**links, "date": "2027-05-04", **fields}
    )


@pytest.mark.parametrize("vector", load_vectors("session-ids.json"))
def test_session_id_matches_contract(vector):
    session_id = derive_session_id(plan_id=vector["planId"], appointment_id=vector["appointmentId"])

    assert str(session_id) == vector["expected"]


def test_repeated_link_returns_the_session_unchanged(post_link):
    session = post_link(notes="Stiff at first").raise_for_status().json()

    assert post_link().json() == session


def test_repeated_link_with_notes_is_rejected(post_link):
    post_link()

    assert get_error(post_link(notes="Stiff at first")) == (409, "duplicate_id")
