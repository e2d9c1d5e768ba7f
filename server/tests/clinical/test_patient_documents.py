import pytest

from tests.infrastructure.documents.readers import read_pdf_text
from tests.requests import post_record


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


@pytest.mark.parametrize(
    "expected", ["31.8 kg", "DHPPi A4471 4 May 2026 4 May 2099", "Wormer With food Ongoing"]
)
def test_report_prints_its_lines(booster_report, fetch_text, expected):
    assert expected in fetch_text(f"/visit-reports/{booster_report['id']}")


def test_report_keeps_the_credentials_of_its_signing(booster_report, set_credentials, fetch_text):
    set_credentials("FRCVS")

    assert "Maya Ortiz MRCVS 123" in fetch_text(f"/visit-reports/{booster_report['id']}")


def test_physiotherapist_signs_an_assessment(owner_client, create_report, sign_report, fetch_text):
    owner_client.patch(f"/organisations/{owner_client.org_id}", json={"modules": ["physio"]})

    report = sign_report(create_report(diagnosis="Stiff")).json()

    assert "Assessment Stiff" in fetch_text(f"/visit-reports/{report['id']}")


def test_erasure_removes_contact_details_from_a_signed_report(
    owner_client, animal, create_report, sign_report, fetch_text
):
    path = f"/clients/{animal['clientId']}"
    owner_client.patch(path, json={"phone": "07700 900024", "address": "3 Orchard Close"})
    report = sign_report(create_report()).json()

    owner_client.delete(path).raise_for_status()
    owner_client.post(f"{path}/erase").raise_for_status()

    text = fetch_text(f"/visit-reports/{report['id']}")
    assert "900024" not in text
    assert "Orchard" not in text


def test_certificate_names_the_signer_of_a_dose(booster_report, fetch_text):
    text = fetch_text(f"/animals/{booster_report['animalId']}/certificate")

    assert "DHPPi A4471 4 May 2026 4 May 2099 Maya Ortiz, MRCVS 123" in text


def test_certificate_marks_only_the_latest_dose_as_overdue(animal, create_dose, fetch_text):
    create_dose(givenOn="2023-05-04", nextDueOn="2024-05-01")
    create_dose(givenOn="2024-05-04", nextDueOn="2025-05-04")

    text = fetch_text(f"/animals/{animal['id']}/certificate")

    assert "4 May 2025 (overdue)" in text
    assert "1 May 2024" not in text


def test_certificate_omits_parasite_treatments(animal, create_dose, fetch_text):
    create_dose(kind="parasite_treatment")

    assert "No vaccinations are recorded." in fetch_text(f"/animals/{animal['id']}/certificate")


@pytest.mark.parametrize("expected", ["Reason Annual booster", "Wormer With food", "A4471"])
def test_history_includes_signed_visits(booster_report, fetch_text, expected):
    assert expected in fetch_text(f"/animals/{booster_report['animalId']}/history")


def test_history_omits_drafts(animal, create_report, fetch_text):
    create_report(reason="Unfinished")

    assert "Unfinished" not in fetch_text(f"/animals/{animal['id']}/history")


def test_history_lists_sessions_without_notes(animal, create_plan, create_session, fetch_text):
    create_session(create_plan(plannedSessions=8), done=True, notes="Owner is difficult")

    text = fetch_text(f"/animals/{animal['id']}/history")

    assert "1 of 8 done 4 May 2027" in text
    assert "difficult" not in text
