"""Reads the body of POST /media."""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from pathlib import PureWindowsPath
from typing import Any, BinaryIO, NamedTuple

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from faunaday.config import Settings
from faunaday.core.errors import InvalidFieldError
from faunaday.core.fields import NAME_MAX_LENGTH
from faunaday.core.forms import check_form_charset, validate_form_fields
from faunaday.records.media.rules import HEADER_BYTES, check_file_size, detect_file_type
from faunaday.records.media.schemas import MediaCreate
from faunaday.records.media.storage_limits import check_free_space

MAX_FIELD_COUNT = 20


class Upload(NamedTuple):
    values: MediaCreate
    file: BinaryIO


class MediaFormParser(MultiPartParser):
    """Stops reading as soon as the file's type is rejected or its kind's limit is passed."""

    def __init__(self, request: Request, settings: Settings) -> None:
        super().__init__(
            request.headers,
            _read_body(request, settings),
            max_files=1,
            max_fields=MAX_FIELD_COUNT,
            max_part_size=HEADER_BYTES,
        )

    def on_part_begin(self) -> None:
        super().on_part_begin()
        self._part_header = b""
        self._part_size_bytes = 0

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        super().on_part_data(data, start, end)
        self._part_size_bytes += end - start
        if len(self._part_header) < HEADER_BYTES:
            self._part_header = (self._part_header + data[start:end])[:HEADER_BYTES]
        # max_part_size limits the text fields, so a longer part is the file.
        if self._part_size_bytes > HEADER_BYTES:
            check_file_size(detect_file_type(self._part_header).kind, self._part_size_bytes)


@asynccontextmanager
async def receive_upload(request: Request, settings: Settings) -> AsyncIterator[Upload]:
    """Spool the file to an unnamed temporary file, which is released on exit."""
    form = await _parse_form(request, settings)
    try:
        yield _validate_form(form)
    finally:
        await form.close()


def build_request_body_schema() -> dict[str, Any]:
    """Describe the form for the OpenAPI document, since FastAPI does not parse it."""
    schema = MediaCreate.model_json_schema(ref_template="#/components/schemas/{model}")
    form_schema = {
        "type": "object",
        "properties": {"file": {"type": "string", "format": "binary"}, **schema["properties"]},
        "required": ["file", *schema["required"]],
    }
    return {"required": True, "content": {"multipart/form-data": {"schema": form_schema}}}


async def _read_body(request: Request, settings: Settings) -> AsyncGenerator[bytes, None]:
    async for chunk in request.stream():
        # The temporary files of unfinished uploads may be on the same disk as the database.
        check_free_space(settings, size_bytes=len(chunk))
        yield chunk


async def _parse_form(request: Request, settings: Settings) -> FormData:
    if not request.headers.get("Content-Type", "").lower().startswith("multipart/form-data"):
        raise InvalidFieldError("file", "Content-Type must be multipart/form-data")
    check_form_charset(request)
    try:
        return await MediaFormParser(request, settings).parse()
    except MultiPartException as error:
        raise InvalidFieldError("file", error.message) from error
    except ClientDisconnect as error:
        raise InvalidFieldError("file", "The connection closed before the body ended") from error


def _validate_form(form: FormData) -> Upload:
    file = form.get("file")
    # The parser rewinds a file at its closing boundary, so any other offset means truncation.
    if not isinstance(file, UploadFile) or file.file.tell() != 0:
        raise InvalidFieldError("file", "file must be a complete multipart file part")
    fields = {name: value for name, value in form.items() if value and name != "file"}
    values = validate_form_fields(
        MediaCreate, {"fileName": _clean_file_name(file.filename), **fields}
    )
    return Upload(values, file.file)


def _clean_file_name(file_name: str | None) -> str:
    # PureWindowsPath splits at both kinds of separator.
    base_name = PureWindowsPath(file_name or "").name
    return "".join(filter(str.isprintable, base_name))[:NAME_MAX_LENGTH]
