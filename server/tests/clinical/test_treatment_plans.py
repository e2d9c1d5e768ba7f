import pytest

from faunaday.clinical.treatment_plans import service
from faunaday.clinical.treatment_plans.rules import calculate_plan_status
from tests.contracts import load_vectors
from tests.requests import get_error, post_concurrently


@pytest.mark.parametrize("vector", load_vectors("plan-completion.json"))
def test_plan_status_matches_contract(vector):
    status = calculate_plan_status(
        status=vector["status"],
        planned_sessions=vector["plannedSessions"],
        done_count=vector["doneCount"],
    )

    assert status == vector["expected"]


@pytest.mark.parametrize(
    "fields", [{"plannedSessions": 0}, {"plannedSessions": 101}, {"goal": " "}, {"status": None}]
)
def test_invalid_plan_is_rejected(owner_client, create_plan, fields):
    response = owner_client.patch(f"/treatment-plans/{create_plan()['id']}", json=fields)

    assert get_error(response) == (422, "invalid_input")


def test_caller_cannot_set_status_completed(create_plan):
    assert create_plan(status="completed")["status"] == "active"


def test_last_session_completes_the_plan(owner_client, create_plan, create_session, fetch_record):
    plan = create_plan()

    owner_client.patch(f"/sessions/{create_session(plan)['id']}", json={"done": True})

    assert fetch_record("/treatment-plans", plan)["status"] == "completed"


def test_concurrent_last_sessions_complete_the_plan(
    owner_client, manager_client, create_plan, fetch_record
):
    plan = create_plan(plannedSessions=2)
    body = {"planId": plan["id"], "date": "2027-05-04", "done": True}

    post_concurrently("/sessions", [(owner_client, body), (manager_client, body)])

    assert fetch_record("/treatment-plans", plan)["status"] == "completed"


def test_raising_the_count_reactivates_the_plan(owner_client, create_plan, create_session):
    plan = create_plan()
    create_session(plan, done=True)

    response = owner_client.patch(f"/treatment-plans/{plan['id']}", json={"plannedSessions": 2})

    assert response.json()["status"] == "active"


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"done": False}), ("DELETE", None)])
def test_removing_a_done_session_reactivates_the_plan(
    owner_client, create_plan, create_session, fetch_record, method, body
):
    plan = create_plan()
    session = create_session(plan, done=True)

    owner_client.request(method, f"/sessions/{session['id']}", json=body)

    assert fetch_record("/treatment-plans", plan)["status"] == "active"


def test_stopped_plan_stays_stopped(create_plan, create_session, fetch_record):
    plan = create_plan(status="stopped")

    create_session(plan, done=True)

    assert fetch_record("/treatment-plans", plan)["status"] == "stopped"


def test_resuming_recounts_the_sessions(owner_client, create_plan, create_session):
    plan = create_plan(status="stopped")
    create_session(plan, done=True)

    response = owner_client.patch(f"/treatment-plans/{plan['id']}", json={"status": "active"})

    assert response.json()["status"] == "completed"


def test_deleting_a_plan_deletes_its_sessions(owner_client, create_plan, create_session):
    plan = create_plan()
    create_session(plan)

    owner_client.delete(f"/treatment-plans/{plan['id']}")

    assert owner_client.get("/sessions").json()["items"] == []


@pytest.mark.parametrize(("parameter", "plan_field"), [("planId", "id"), ("animalId", "animalId")])
def test_session_list_is_filtered(
    owner_client, create_plan, create_session, create_animal, parameter, plan_field
):
    plan = create_plan()
    session = create_session(plan)
    create_session(create_plan(animalId=create_animal()["id"]))

    response = owner_client.get("/sessions", params={parameter: plan[plan_field]})

    assert response.json()["items"] == [session]


def test_session_count_is_limited(owner_client, create_plan, create_session, monkeypatch):
    monkeypatch.setattr(service, "MAX_SESSION_COUNT", 1)
    plan = create_plan()
    create_session(plan)

    response = owner_client.post("/sessions", json={"planId": plan["id"], "date": "2027-05-05"})

    assert get_error(response) == (409, "too_many_sessions")
