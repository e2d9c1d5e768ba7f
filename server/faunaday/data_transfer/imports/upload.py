from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from faunaday.access.dependencies import CurrentCaller
from faunaday.core.access_rules import CALENDAR_MANAGER_ACCESS
from faunaday.core.dependencies import AppDatabase
from faunaday.core.enums import Module
from faunaday.core.errors import InvalidFieldError
from faunaday.core.forms import check_form_charset, validate_form_fields
from faunaday.data_transfer.imports.files.limits import check_file_size
from faunaday.data_transfer.imports.schemas import ImportOptions
from faunaday.resources.contexts import open_read_context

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
    content: bytes
    options: ImportOptions
    allows_own_animals: bool


async def receive_upload(
    request: Request, caller: CurrentCaller, database: AppDatabase
) -> ImportUpload:
    """Check access, and only then read the body. An UploadFile parameter would read it first."""

    def fetch_modules() -> list[Module]:
        with open_read_context(database, caller, CALENDAR_MANAGER_ACCESS) as context:
            return context.organisation.modules

    modules = await database.run_task(fetch_modules)
    check_form_charset(request)
    try:
        async with request.form(max_files=1, max_fields=_MAX_FORM_FIELD_COUNT) as form:
            content = await _read_file(form)
            return ImportUpload(content, _parse_options(form), Module.BREEDING in modules)
    except ClientDisconnect as error:
        raise InvalidFieldError("file", "The connection closed before the body ended") from error


ReceivedUpload = Annotated[ImportUpload, Depends(receive_upload)]


async def _read_file(form: FormData) -> bytes:
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise InvalidFieldError("file", "The multipart body has no file part with name=file")
    check_file_size(file.size or 0)
    return await file.read()


def _parse_options(form: FormData) -> ImportOptions:
    return validate_form_fields(
        ImportOptions, {name: value for name, value in form.items() if value}
    )
