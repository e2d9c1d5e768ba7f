import pytest

from tests.infrastructure.documents.readers import read_pdf_images, read_pdf_text
from tests.media_files import PDF_BYTES
from tests.requests import get_error


@pytest.fixture
def fetch_pdf(owner_client):
    return lambda path, record: (
        owner_client.get(f"{path}/{record['id']}/pdf").raise_for_status().content
    )


def test_report_names_the_practice_and_its_address(
    owner_client, create_report, sign_report, fetch_pdf
):
    owner_client.patch(f"/locations/{owner_client.location_id}", json={"address": "12 Via Roma"})
    signed_report = sign_report(create_report()).json()

    text = read_pdf_text(fetch_pdf("/visit-reports", signed_report))

    assert "Suds & Snips 12 Via Roma" in text


def test_report_states_the_signature_in_local_time(create_report, sign_report, fetch_pdf):
    report = sign_report(create_report(), occurredAt="2026-05-03T12:52:00Z").json()

    text = read_pdf_text(fetch_pdf("/visit-reports", report))

    assert "Maya Ortiz Signed electronically on 3 May 2026, 14:52" in text


@pytest.mark.parametrize(
    ("path", "fields"),
    [
        ("/animals/{animalId}", {"name": "Crumble", "microchip": "0123"}),
        ("/animals/{animalId}", {"clientId": None}),
        ("/clients/{clientId}", {"lastName": "Lind", "phone": "07700 900111"}),
        ("/appointments/{appointmentId}", {"start": "2027-06-01T08:00:00Z", "place": "home"}),
        ("/organisations/{orgId}", {"name": "Harbour Vets"}),
        ("/me", {"displayName": "Maya Lind"}),
    ],
)
def test_later_edit_does_not_change_a_signed_report(
    owner_client, appointment, create_report, sign_report, fetch_pdf, path, fields
):
    report = sign_report(create_report(appointmentId=appointment["id"])).json()
    expected_text = read_pdf_text(fetch_pdf("/visit-reports", report))

    owner_client.patch(path.format(**report), json=fields).raise_for_status()

    assert read_pdf_text(fetch_pdf("/visit-reports", report)) == expected_text


def test_draft_is_labelled(create_report, fetch_pdf):
    assert "draft, not signed" in read_pdf_text(fetch_pdf("/visit-reports", create_report()))


def test_report_text_is_printed_literally(create_report, fetch_pdf):
    findings = "Łucja's Мурка: <b>pH</b> <7 & rising"

    text = read_pdf_text(fetch_pdf("/visit-reports", create_report(findings=findings)))

    assert findings in text


def test_report_of_maximum_length_is_complete(create_report, fetch_pdf):
    report = create_report(findings="sore " * 4000)

    assert read_pdf_text(fetch_pdf("/visit-reports", report)).count("sore") == 4000


def test_report_mentions_its_follow_up(signed_report, create_report, sign_report, fetch_pdf):
    sign_report(create_report(followUpOfId=signed_report["id"]))

    assert "the follow-up signed on" in read_pdf_text(fetch_pdf("/visit-reports", signed_report))


def test_report_prints_its_photos(create_report, upload_media, fetch_pdf):
    report = create_report()
    upload_media(animalId=report["animalId"], visitReportId=report["id"])
    upload_media(animalId=report["animalId"])

    images = read_pdf_images(fetch_pdf("/visit-reports", report))

    assert [image.format for image in images].count("JPEG") == 1


def test_report_lists_its_documents(create_report, upload_media, fetch_pdf):
    report = create_report()
    upload_media(PDF_BYTES, "xray.pdf", animalId=report["animalId"], visitReportId=report["id"])

    assert "xray.pdf" in read_pdf_text(fetch_pdf("/visit-reports", report))


def test_plan_lists_progress_and_sessions_by_date(create_plan, create_session, fetch_pdf):
    plan = create_plan(plannedSessions=8)
    create_session(plan, date="2027-05-11")
    create_session(plan, date="2027-05-04", done=True)

    text = read_pdf_text(fetch_pdf("/treatment-plans", plan))

    assert "1 of 8" in text
    assert "1 4 May 2027 Done 2 11 May 2027 Planned" in text


def test_plan_omits_cancelled_sessions(create_plan, create_session, create_appointment, fetch_pdf):
    plan = create_plan()
    appointment = create_appointment(animalId=plan["animalId"], status="cancelled")
    create_session(plan, appointmentId=appointment["id"])

    assert "Planned" not in read_pdf_text(fetch_pdf("/treatment-plans", plan))


def test_report_pdf_requires_a_clinical_permission(operator_client, signed_report):
    response = operator_client.get(f"/visit-reports/{signed_report['id']}/pdf")

    assert get_error(response) == (403, "permission_denied")


def test_plan_pdf_is_hidden_from_another_organisation(other_owner_client, create_plan):
    response = other_owner_client.get(f"/treatment-plans/{create_plan()['id']}/pdf")

    assert get_error(response) == (404, "not_found")
