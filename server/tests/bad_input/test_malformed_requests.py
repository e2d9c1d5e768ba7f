"""Requests whose encoding is broken, for one operation per way of reading a body."""

import pytest

from tests.bad_input.assertions import assert_handled
from tests.bad_input.pages import PAGE_OPERATIONS
from tests.bad_input.strategies import BAD_BODIES, BAD_CONTENT_TYPES
from tests.requests import get_error

CONTENT_TYPE = ("header", "Content-Type")
RAW_BODY = ("raw_body",)
UPLOAD_OPERATIONS = ["POST /media", "POST /imports"]
FORM_OPERATIONS = [*UPLOAD_OPERATIONS, "POST /book/{slug}/details", "POST /support/inbox/sign-in"]
BODY_OPERATIONS = [*FORM_OPERATIONS, "POST /clients", "POST /stays/{stay_id}/check-in"]


def encode_multipart(fields):
    parts = [
        f'--x\r\nContent-Disposition: form-data; name="{name}"\r\n\r\n{value}\r\n'
        for name, value in fields.items()
    ]
    return f"{''.join(parts)}--x--\r\n".encode()


@pytest.mark.parametrize("operation", BODY_OPERATIONS)
@pytest.mark.parametrize("content_type", BAD_CONTENT_TYPES)
def test_malformed_body_is_handled(send_modified_request, operation, content_type):
    for body in BAD_BODIES:
        response = send_modified_request({CONTENT_TYPE: content_type, RAW_BODY: body})

        assert_handled(response, is_page=operation in PAGE_OPERATIONS)


@pytest.mark.parametrize("operation", FORM_OPERATIONS)
@pytest.mark.parametrize("charset", ["unicode_escape", "undefined", "punycode", "hex", "unknown"])
def test_unusual_form_charset_is_handled(send_modified_request, valid_request, operation, charset):
    # unicode_escape decodes this email to a lone surrogate.
    body = encode_multipart({**valid_request["form"], "email": r"\ud800"})
    content_type = f"multipart/form-data; boundary=x; charset={charset}"

    response = send_modified_request({CONTENT_TYPE: content_type, RAW_BODY: body})

    assert_handled(response, is_page=operation in PAGE_OPERATIONS)


@pytest.mark.parametrize("operation", UPLOAD_OPERATIONS)
@pytest.mark.parametrize(
    "file_name", ["", " ", "a\x00b", "../..", "🐕" * 200, "x" * 20_000], ids=len
)
def test_bad_file_name_is_handled(send_modified_request, file_name):
    assert_handled(send_modified_request({("file", "name"): file_name}))


@pytest.mark.parametrize("operation", UPLOAD_OPERATIONS)
@pytest.mark.parametrize("content", [b"", b"\x00", b"\xff\xd8\xff\xe0", b"PK\x03\x04"])
def test_corrupt_file_is_rejected(send_modified_request, content):
    response = send_modified_request({("file", "content"): content})

    assert response.status_code in (415, 422)


@pytest.mark.parametrize("operation", ["POST /clients", "POST /book/{slug}/details"])
def test_body_over_one_megabyte_is_rejected(send_modified_request):
    response = send_modified_request({RAW_BODY: b" " * (1024 * 1024 + 1)})

    assert get_error(response) == (413, "content_too_large")


@pytest.mark.parametrize("operation", ["GET /media/{media_id}", "GET /media/{media_id}/thumbnail"])
@pytest.mark.parametrize(
    ("byte_range", "expected_status"),
    [("pages=1-2", 400), ("bytes=9-1", 400), ("bytes=a-b", 400), (f"bytes={2**64}-", 416)],
)
def test_bad_range_is_rejected_in_the_envelope(send_modified_request, byte_range, expected_status):
    response = send_modified_request({("header", "Range"): byte_range})

    assert response.status_code == expected_status
    assert_handled(response)
