import pytest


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
