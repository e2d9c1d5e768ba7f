import pytest

from tests.media_files import create_photo, post_file
from tests.requests import get_error, post_record

REPORT_SIGNED = (409, "report_signed")
REPORT_TEXT = {"reason": "Lame", "findings": "Warm hoof", "diagnosis": "Abscess", "therapy": "Rest"}


@pytest.fixture
def report_links(owner_client, animal_id):
    report = post_record(owner_client, "/visit-reports", animalId=animal_id, **REPORT_TEXT)
    return {"animalId": animal_id, "visitReportId": report["id"]}


@pytest.fixture
def stay_links(owner_client, animal_id):
    box = post_record(
        owner_client, "/boxes", locationId=owner_client.location_id, name="Suite", capacity=1
    )
    stay = post_record(
        owner_client,
        "/stays",
        animalId=animal_id,
        boxId=box["id"],
        kind="boarding",
        plannedIn="2027-05-04T08:00:00Z",
        plannedOut="2027-05-06T08:00:00Z",
    )
    return {"animalId": animal_id, "stayId": stay["id"]}


@pytest.fixture
def appointment_links(create_appointment, animal_id):
    return {"animalId": animal_id, "appointmentId": create_appointment(animalId=animal_id)["id"]}


@pytest.fixture
def sign_linked_report(owner_client, report_links):
    path = f"/visit-reports/{report_links['visitReportId']}/sign"
    return lambda: owner_client.post(path, json=REPORT_TEXT).raise_for_status()


@pytest.fixture
def signed_attachment_id(upload_media, report_links, sign_linked_report):
    media = upload_media(create_photo(), **report_links)
    sign_linked_report()
    return media["id"]


@pytest.mark.parametrize("fixture_name", ["appointment_links", "report_links", "stay_links"])
def test_linked_record_must_have_same_animal(request, owner_client, create_animal, fixture_name):
    links = {**request.getfixturevalue(fixture_name), "animalId": create_animal()["id"]}

    assert get_error(post_file(owner_client, create_photo(), **links)) == (
        422,
        "linked_animal_mismatch",
    )


@pytest.mark.parametrize("fixture_name", ["report_links", "stay_links"])
def test_attaching_requires_permission_of_linked_record(request, operator_client, fixture_name):
    response = post_file(operator_client, create_photo(), **request.getfixturevalue(fixture_name))

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("fixture_name", ["report_links", "stay_links"])
def test_download_requires_permission_of_linked_record(
    request, operator_client, upload_media, fixture_name
):
    media = upload_media(**request.getfixturevalue(fixture_name))

    assert operator_client.get(f"/media/{media['id']}").status_code == 404


def test_report_link_is_fixed_at_creation(owner_client, upload_media, report_links):
    media = upload_media(**report_links)

    response = owner_client.patch(f"/media/{media['id']}", json={"visitReportId": None})

    assert get_error(response) == (422, "unknown_field")


def test_signed_report_rejects_new_upload(owner_client, report_links, sign_linked_report):
    sign_linked_report()

    assert get_error(post_file(owner_client, create_photo(), **report_links)) == REPORT_SIGNED


def test_signed_report_rejects_pending_record(owner_client, report_links, sign_linked_report):
    sign_linked_report()
    body = {"mimeType": "image/jpeg", "sizeBytes": 1000, **report_links}

    assert get_error(owner_client.post("/media/pending", json=body)) == REPORT_SIGNED


def test_signed_attachment_cannot_be_changed(owner_client, signed_attachment_id):
    response = owner_client.patch(f"/media/{signed_attachment_id}", json={"fileName": "other.jpg"})

    assert get_error(response) == REPORT_SIGNED


def test_signed_attachment_cannot_be_deleted(owner_client, signed_attachment_id):
    assert get_error(owner_client.delete(f"/media/{signed_attachment_id}")) == REPORT_SIGNED


def test_signed_attachment_cannot_be_replaced(owner_client, signed_attachment_id, animal_id):
    response = post_file(
        owner_client, create_photo("red"), id=signed_attachment_id, animalId=animal_id
    )

    assert get_error(response) == REPORT_SIGNED


def test_pending_record_can_be_completed_after_signing(
    create_pending_media, upload_media, report_links, sign_linked_report
):
    media = create_pending_media(**report_links)
    sign_linked_report()

    assert upload_media(id=media["id"], **report_links)["uploadState"] == "uploaded"
