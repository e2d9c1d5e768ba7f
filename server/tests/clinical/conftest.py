import pytest

from tests.requests import post_record


@pytest.fixture
def animal(create_animal):
    return create_animal()


@pytest.fixture
def appointment(create_appointment, animal):
    return create_appointment(animalId=animal["id"])


@pytest.fixture
def create_report(owner_client, animal):
    return lambda **fields: post_record(
        owner_client, "/visit-reports", **{"animalId": animal["id"], "reason": "Lame", **fields}
    )


@pytest.fixture
def sign_report(owner_client):
    return lambda report, **body: owner_client.post(
        f"/visit-reports/{report['id']}/sign", json=body
    )


@pytest.fixture
def signed_report(create_report, sign_report):
    return sign_report(create_report()).json()


@pytest.fixture
def create_plan(owner_client, animal):
    defaults = {"animalId": animal["id"], "goal": "Walk without limping", "plannedSessions": 1}
    return lambda **fields: post_record(owner_client, "/treatment-plans", **{**defaults, **fields})


@pytest.fixture
def create_session(owner_client):
    return lambda plan, **fields: post_record(
        owner_client, "/sessions", **{"planId": plan["id"], "date": "2027-05-04", **fields}
    )


@pytest.fixture
def fetch_record(owner_client):
    return lambda path, record: owner_client.get(f"{path}/{record['id']}").json()
