import pytest

from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import post_record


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


@pytest.fixture
def fetch_text(owner_client):
    return lambda path: read_pdf_text(owner_client.get(f"{path}/pdf").raise_for_status().content)


@pytest.fixture
def set_credentials(owner_client):
    path = f"/memberships/{owner_client.membership_id}"
    return lambda text: owner_client.patch(path, json={"credentials": text}).raise_for_status()


@pytest.fixture
def create_dose(owner_client, animal):
    defaults = {"animalId": animal["id"], "name": "DHPPi", "givenOn": "2026-05-04"}
    return lambda **fields: post_record(owner_client, "/health-records", **defaults | fields)


@pytest.fixture
def booster_report(owner_client, create_report, create_dose, sign_report, set_credentials):
    set_credentials("MRCVS 123")
    report = create_report(reason="Annual booster")
    links = {"animalId": report["animalId"], "visitReportId": report["id"]}
    create_dose(**links, batchNumber="A4471", nextDueOn="2099-05-04")
    post_record(owner_client, "/weight-entries", **links, weightKg=31.8, measuredOn="2026-05-04")
    post_record(
        owner_client,
        "/medicines",
        **links,
        name="Wormer",
        directions="With food",
        startsOn="2026-05-04",
    )
    return sign_report(report).raise_for_status().json()
