from dataclasses import dataclass
from datetime import date
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from faunaday.access.dependencies import CurrentCaller
from faunaday.core.access_rules import CALENDAR_MANAGER_ACCESS
from faunaday.core.dependencies import AppDatabase
from faunaday.core.enums import Module
from faunaday.core.errors import InvalidFieldError
from faunaday.core.fields import NAME_MAX_LENGTH
from faunaday.core.forms import check_form_charset, validate_form_fields
from faunaday.core.time import get_current_time, to_local_date
from faunaday.data_transfer.imports.files.limits import check_file_size
from faunaday.data_transfer.imports.files.rows import clean_cell
from faunaday.data_transfer.imports.schemas import ImportOptions
from faunaday.models.location import Location
from faunaday.resources.contexts import open_read_context
from faunaday.resources.records import select_active_records

_MAX_FORM_FIELD_COUNT = 10
_FORM_SCHEMA = {
    "allOf": [
        {"$ref": "#/components/schemas/ImportOptions"},
        {
            "type": "object",
            "required": ["file"],
            "properties": {"file": {"type": "string", "format": "binary"}},
        },
    ]
}
# FastAPI cannot derive the body of a route that reads its own form.
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": _FORM_SCHEMA}}}
}


@dataclass(frozen=True)
class ImportUpload:
    file_name: str
    content: bytes
    options: ImportOptions
    allows_own_animals: bool
    today: date


async def receive_upload(
    request: Request, caller: CurrentCaller, database: AppDatabase
) -> ImportUpload:
    """Check access, and only then read the body. An UploadFile parameter would read it first."""

    def fetch_settings() -> tuple[bool, date]:
        with open_read_context(database, caller, CALENDAR_MANAGER_ACCESS) as context:
            locations = select_active_records(context, Location).order_by(Location.created_at)
            timezone = context.db_session.scalars(locations.limit(1)).one().timezone
            is_breeder = Module.BREEDING in context.organisation.modules
            return is_breeder, to_local_date(get_current_time(), timezone)

    allows_own_animals, today = await database.run_task(fetch_settings)
    check_form_charset(request)
    try:
        async with request.form(max_files=1, max_fields=_MAX_FORM_FIELD_COUNT) as form:
            file_name, content = await _read_file(form)
            return ImportUpload(file_name, content, _parse_options(form), allows_own_animals, today)
    except ClientDisconnect as error:
        raise InvalidFieldError("file", "The connection closed before the body ended") from error


ReceivedUpload = Annotated[ImportUpload, Depends(receive_upload)]


async def _read_file(form: FormData) -> tuple[str, bytes]:
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise InvalidFieldError("file", "The multipart body has no file part with name=file")
    check_file_size(file.size or 0)
    return clean_cell(file.filename or "")[:NAME_MAX_LENGTH], await file.read()


def _parse_options(form: FormData) -> ImportOptions:
    return validate_form_fields(
        ImportOptions, {name: value for name, value in form.items() if value}
    )
