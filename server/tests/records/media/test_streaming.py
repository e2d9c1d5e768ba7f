"""These tests call the ASGI application, because the test client sends a body in one piece."""

import pytest

from faunaday.core.body_limit import MEGABYTE
from tests.media_files import MP4_BYTES, PDF_BYTES, create_photo, post_file
from tests.requests import get_error

PADDING_CHUNK = bytes(MEGABYTE)
CLOSING_BOUNDARY = b"\r\n--boundary--\r\n"


def build_opening_chunk(content, **fields):
    parts = [f'name="{name}"\r\n\r\n{value}\r\n' for name, value in fields.items()]
    parts.append('name="file"; filename="upload"\r\n\r\n')
    text = "".join(f"--boundary\r\nContent-Disposition: form-data; {part}" for part in parts)
    return text.encode() + content


@pytest.fixture
def stream_upload(owner_client):
    """Send chunks, and return the response's status and how many chunks the server read."""

    def send_chunks(chunks, is_interrupted=False, org_id=owner_client.org_id):
        unread_chunks = list(chunks)
        response_messages = []

        async def receive_message():
            if unread_chunks:
                return {"type": "http.request", "body": unread_chunks.pop(0), "more_body": True}
            return {"type": "http.disconnect" if is_interrupted else "http.request"}

        async def send_message(message):
            response_messages.append(message)

        headers = {
            "authorization": f"Bearer {owner_client.create_token()}",
            "x-organisation-id": org_id,
            "content-type": "multipart/form-data; boundary=boundary",
        }
        scope = {
            "type": "http",
            "method": "POST",
            "path": "/media",
            "query_string": b"",
            "headers": [(name.encode(), value.encode()) for name, value in headers.items()],
        }
        owner_client.portal.call(owner_client.app, scope, receive_message, send_message)
        return response_messages[0]["status"], len(chunks) - len(unread_chunks)

    return send_chunks


@pytest.mark.parametrize(
    ("content", "limit_megabytes"),
    [(create_photo(), 25), (PDF_BYTES, 25), (MP4_BYTES, 200)],
    ids=["photo", "document", "video"],
)
def test_reading_stops_at_size_limit(stream_upload, animal_id, content, limit_megabytes):
    chunks = [build_opening_chunk(content, animalId=animal_id), *[PADDING_CHUNK] * 300]

    assert stream_upload(chunks) == (413, 1 + limit_megabytes)


def test_reading_stops_at_unsupported_type(stream_upload, animal_id):
    chunks = [build_opening_chunk(b"<html>", animalId=animal_id), *[PADDING_CHUNK] * 20]

    assert stream_upload(chunks) == (415, 2)


def test_non_member_is_rejected_before_body_is_read(stream_upload, other_owner_client):
    assert stream_upload([PADDING_CHUNK], org_id=other_owner_client.org_id) == (403, 0)


def test_video_may_exceed_photo_limit(stream_upload, animal_id):
    opening_chunk = build_opening_chunk(MP4_BYTES, animalId=animal_id)

    status, _ = stream_upload([opening_chunk, *[PADDING_CHUNK] * 26, CLOSING_BOUNDARY])

    assert status == 201


def test_file_at_exact_limit_is_accepted(upload_media):
    assert upload_media(PDF_BYTES.ljust(25 * MEGABYTE))["sizeBytes"] == 25 * MEGABYTE


def test_pending_record_over_limit_is_rejected(owner_client, animal_id):
    body = {"animalId": animal_id, "mimeType": "image/jpeg", "sizeBytes": 25 * MEGABYTE + 1}

    assert get_error(owner_client.post("/media/pending", json=body)) == (413, "content_too_large")


@pytest.mark.parametrize("is_interrupted", [True, False], ids=["disconnect", "no closing boundary"])
def test_incomplete_upload_leaves_no_file(
    stream_upload, animal_id, list_stored_files, is_interrupted
):
    chunks = [build_opening_chunk(MP4_BYTES, animalId=animal_id), *[PADDING_CHUNK] * 3]

    status, _ = stream_upload(chunks, is_interrupted)

    assert (status, list_stored_files()) == (422, [])


def test_retry_after_interruption_makes_no_duplicate(
    stream_upload, owner_client, create_pending_media, list_stored_files
):
    media = create_pending_media(mimeType="video/mp4")
    fields = {"id": media["id"], "animalId": media["animalId"]}
    stream_upload([build_opening_chunk(MP4_BYTES, **fields)], is_interrupted=True)

    post_file(owner_client, MP4_BYTES, **fields)

    [stored_media] = owner_client.get("/media").json()["items"]
    assert (stored_media["uploadState"], len(list_stored_files())) == ("uploaded", 1)
