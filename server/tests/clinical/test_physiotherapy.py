import pytest

from tests.infrastructure.documents.readers import read_pdf_text
from tests.media_files import create_photo, post_file
from tests.requests import get_error

KNEE = {"measureId": "knee", "name": "Knee extension", "unit": "°"}


@pytest.fixture
def plan(create_plan, create_session):
    plan = create_plan(measures=[KNEE], homeExercises="Sit to stand", referringVet="Dr Haddad")
    for date, value in [("2027-05-04", 132), ("2027-05-11", 154)]:
        measurements = [{"measureId": "knee", "value": value}]
        create_session(plan, date=date, notes="Owner overfeeds", measurements=measurements)
    return plan


@pytest.fixture
def read_plan_pdf(owner_client):
    return lambda plan, **params: read_pdf_text(
        owner_client.get(f"/treatment-plans/{plan['id']}/pdf", params=params).content
    )


@pytest.fixture(params=["planId", "sessionId"])
def media_link(request, plan, create_session):
    return {request.param: (plan if request.param == "planId" else create_session(plan))["id"]}


def test_owner_document_has_exercises_and_progress(plan, read_plan_pdf):
    assert "Sit to stand Knee extension: from 132° to 154°" in read_plan_pdf(plan)


def test_default_document_omits_session_notes(plan, read_plan_pdf):
    assert "overfeeds" not in read_plan_pdf(plan)


def test_vet_document_has_the_referral_and_notes(plan, read_plan_pdf):
    text = read_plan_pdf(plan, audience="vet")

    assert "Dr Haddad" in text
    assert "Owner overfeeds" in text


def test_document_names_its_issuer_with_credentials(owner_client, plan, read_plan_pdf):
    owner_client.patch(f"/memberships/{owner_client.membership_id}", json={"credentials": "ACPAT"})

    assert "Maya Ortiz ACPAT" in read_plan_pdf(plan, audience="vet")


def test_constant_measure_is_charted(create_plan, create_session, read_plan_pdf):
    plan = create_plan(measures=[KNEE])
    for date in ("2027-05-04", "2027-05-11"):
        create_session(plan, date=date, measurements=[{"measureId": "knee", "value": 0}])

    assert "from 0° to 0°" in read_plan_pdf(plan)


def test_measurements_from_two_devices_merge(owner_client, plan, create_session, fetch_record):
    session = create_session(plan)

    for measure_id in ("knee", "lameness"):
        body = {
            "measurements": [{"measureId": measure_id, "value": 1}],
            "changedKeys": {"measurements": [measure_id]},
        }
        owner_client.patch(f"/sessions/{session['id']}", json=body)

    assert len(fetch_record("/sessions", session)["measurements"]) == 2


def test_fifth_measure_from_another_device_is_rejected(owner_client, create_plan):
    plan = create_plan(measures=[KNEE | {"measureId": str(index)} for index in range(4)])
    body = {"measures": [KNEE], "changedKeys": {"measures": ["knee"]}}

    response = owner_client.patch(f"/treatment-plans/{plan['id']}", json=body)

    assert "measures" in response.json()["fieldErrors"]


def test_duplicate_measure_id_is_rejected(owner_client, plan):
    response = owner_client.patch(f"/treatment-plans/{plan['id']}", json={"measures": [KNEE] * 2})

    assert get_error(response) == (422, "invalid_input")


def test_file_requires_a_clinical_permission(operator_client, animal, media_link, upload_media):
    media = upload_media(animalId=animal["id"], **media_link)

    assert get_error(operator_client.get(f"/media/{media['id']}")) == (404, "not_found")


def test_file_of_another_animal_is_rejected(owner_client, create_animal, media_link):
    response = post_file(owner_client, create_photo(), animalId=create_animal()["id"], **media_link)

    assert get_error(response) == (422, "linked_animal_mismatch")
