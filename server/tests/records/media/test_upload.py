import os
from uuid import uuid4

import pytest

from tests.media_files import MP4_BYTES, PDF_BYTES, create_photo, post_file
from tests.requests import get_error


def complete_media(http_client, media, content):
    return post_file(http_client, content, id=media["id"], animalId=media["animalId"])


def test_download_returns_uploaded_bytes(owner_client, upload_media):
    media = upload_media(create_photo())

    response = owner_client.get(f"/media/{media['id']}")

    assert (response.headers["Content-Type"], response.content) == ("image/jpeg", create_photo())


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (create_photo(image_format="PNG"), ("photo", "image/png")),
        (create_photo(image_format="GIF"), ("photo", "image/gif")),
        (create_photo(image_format="WEBP"), ("photo", "image/webp")),
        (create_photo(image_format="AVIF"), ("photo", "image/avif")),
        (create_photo(image_format="BMP"), ("photo", "image/bmp")),
        (MP4_BYTES, ("video", "video/mp4")),
        (PDF_BYTES, ("document", "application/pdf")),
    ],
    ids=["png", "gif", "webp", "avif", "bmp", "mp4", "pdf"],
)
def test_type_comes_from_bytes(upload_media, content, expected):
    media = upload_media(content, file_name="photo.jpg")

    assert (media["kind"], media["mimeType"]) == expected


@pytest.mark.parametrize(
    "content",
    [b'<svg xmlns="http://www.w3.org/2000/svg"/>', b"<html></html>", b"", create_photo()[:700]],
    ids=["svg", "html", "empty", "truncated"],
)
def test_unsupported_file_is_rejected(owner_client, animal_id, list_stored_files, content):
    response = post_file(owner_client, content, animalId=animal_id)

    assert get_error(response) == (415, "unsupported_media_type")
    assert list_stored_files() == []


def test_rejected_file_marks_its_record_failed(owner_client, create_pending_media):
    media = create_pending_media()

    post_file(owner_client, b"not a photo", "photo.jpg", id=media["id"], animalId=media["animalId"])

    assert owner_client.get("/media").json()["items"][0]["uploadState"] == "failed"


def test_reported_failure_marks_a_pending_record_failed(owner_client, create_pending_media):
    response = owner_client.post(f"/media/{create_pending_media()['id']}/upload-failure")

    assert response.json()["uploadState"] == "failed"


def test_upload_completes_pending_record(owner_client, create_pending_media):
    pending_media = create_pending_media(tag="before")

    complete_media(owner_client, pending_media, create_photo())

    [media] = owner_client.get("/media").json()["items"]
    assert (media["id"], media["tag"]) == (pending_media["id"], "before")
    assert (pending_media["uploadState"], media["uploadState"]) == ("pending", "uploaded")


def test_repeated_upload_changes_nothing(owner_client, upload_media, list_stored_files):
    media = upload_media(create_photo())
    stored_files = list_stored_files()

    response = complete_media(owner_client, media, create_photo())

    assert response.json() == media
    assert list_stored_files() == stored_files


def test_uploaded_bytes_cannot_be_replaced(owner_client, upload_media):
    response = complete_media(owner_client, upload_media(), create_photo("red"))

    assert get_error(response) == (409, "media_already_uploaded")


def test_file_must_have_kind_of_pending_record(owner_client, create_pending_media):
    response = complete_media(owner_client, create_pending_media(), PDF_BYTES)

    assert get_error(response) == (415, "unsupported_media_type")


def test_upload_does_not_restore_deleted_record(owner_client, create_pending_media):
    media = create_pending_media()
    owner_client.delete(f"/media/{media['id']}")

    response = complete_media(owner_client, media, create_photo())

    assert get_error(response) == (409, "record_deleted")


def test_rejected_upload_leaves_no_file(owner_client, list_stored_files):
    response = post_file(owner_client, create_photo(), animalId=str(uuid4()))

    assert response.status_code == 404
    assert list_stored_files() == []


def test_full_disk_is_retryable(owner_client, animal_id, list_stored_files, monkeypatch):
    def raise_disk_full(_descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    response = post_file(owner_client, PDF_BYTES, animalId=animal_id)

    assert get_error(response) == (503, "storage_unavailable")
    assert list_stored_files() == []


def test_directory_is_stripped_from_the_file_name(upload_media):
    assert upload_media(PDF_BYTES, file_name="scans/Łucja.pdf")["fileName"] == "Łucja.pdf"


def test_missing_animal_id_names_the_field(owner_client):
    response = post_file(owner_client, create_photo())

    assert list(response.json()["fieldErrors"]) == ["animalId"]


def test_json_body_is_invalid_input(owner_client, animal_id):
    response = owner_client.post("/media", json={"animalId": animal_id})

    assert get_error(response) == (422, "invalid_input")
