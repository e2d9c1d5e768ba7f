from uuid import uuid4

import pytest

from tests.media_files import create_photo, post_file
from tests.requests import get_error


@pytest.fixture
def draft_report(create_report):
    return create_report()


@pytest.fixture
def media_target(draft_report):
    return {"animalId": draft_report["animalId"], "visitReportId": draft_report["id"]}


@pytest.mark.parametrize(
    ("method", "body"),
    [
        ("DELETE", None),
        ("PATCH", {"fileName": "other.jpg"}),
        ("PATCH", {"tag": "before"}),
        ("PATCH", {"tag": "before", "fieldTimestamps": {"tag": "2020-01-01T00:00:00Z"}}),
    ],
)
def test_signed_attachment_is_immutable(
    owner_client, draft_report, media_target, upload_media, sign_report, method, body
):
    media = upload_media(**media_target)
    sign_report(draft_report)

    response = owner_client.request(method, f"/media/{media['id']}", json=body)

    assert get_error(response) == (409, "report_signed")


def test_signed_attachment_keeps_its_file(
    owner_client, draft_report, media_target, upload_media, sign_report
):
    media = upload_media(**media_target)
    sign_report(draft_report)

    response = post_file(owner_client, create_photo() + b"\0", id=media["id"], **media_target)

    assert get_error(response) == (409, "report_signed")


def test_signed_report_accepts_no_upload(owner_client, draft_report, media_target, sign_report):
    sign_report(draft_report)

    response = post_file(owner_client, create_photo(), **media_target)

    assert get_error(response) == (409, "report_signed")


def test_signed_report_accepts_no_pending_record(
    owner_client, draft_report, media_target, sign_report
):
    sign_report(draft_report)
    body = {"mimeType": "image/jpeg", "sizeBytes": 1000, **media_target}

    assert get_error(owner_client.post("/media/pending", json=body)) == (409, "report_signed")


def test_pending_attachment_can_be_uploaded_after_signing(
    draft_report, media_target, create_pending_media, upload_media, sign_report
):
    media = create_pending_media(**media_target)
    sign_report(draft_report)

    assert upload_media(id=media["id"], **media_target)["uploadState"] == "uploaded"


def test_deleting_a_draft_deletes_only_its_attachments(
    owner_client, draft_report, media_target, upload_media
):
    upload_media(**media_target)
    other_media = upload_media(animalId=draft_report["animalId"])

    owner_client.delete(f"/visit-reports/{draft_report['id']}")

    assert owner_client.get("/media").json()["items"] == [other_media]


def test_deleting_a_draft_clears_a_profile_photo_taken_from_it(
    owner_client, animal, draft_report, media_target, upload_media, fetch_record
):
    body = {"profileMediaId": upload_media(**media_target)["id"]}
    owner_client.patch(f"/animals/{animal['id']}", json=body).raise_for_status()

    owner_client.delete(f"/visit-reports/{draft_report['id']}")

    assert fetch_record("/animals", animal)["profileMediaId"] is None


def test_signature_rejects_an_unseen_attachment(
    draft_report, media_target, upload_media, sign_report
):
    upload_media(**media_target)

    assert get_error(sign_report(draft_report, seenAttachmentIds=[])) == (409, "report_changed")


def test_signature_rejects_a_deleted_attachment(
    owner_client, draft_report, media_target, upload_media, sign_report
):
    media = upload_media(**media_target)
    owner_client.delete(f"/media/{media['id']}")

    response = sign_report(draft_report, seenAttachmentIds=[media["id"]])

    assert get_error(response) == (409, "report_changed")


def test_signature_ignores_an_attachment_that_was_never_created(draft_report, sign_report):
    assert sign_report(draft_report, seenAttachmentIds=[str(uuid4())]).status_code == 200
