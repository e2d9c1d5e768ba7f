from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from faunaday.access.dependencies import CurrentCaller
from faunaday.boarding.register import files, service
from faunaday.core.access_rules import REGISTER_ACCESS
from faunaday.core.dependencies import TaskDatabase
from faunaday.core.fields import LocalDate
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    create_download_response,
    describe_download,
)
from faunaday.resources.contexts import open_read_context

router = APIRouter(tags=["register"])

_RENDERERS = {
    FileFormat.PDF: files.render_register_pdf,
    FileFormat.XLSX: files.render_register_spreadsheet,
}


@router.get("/register", response_class=Response, responses=describe_download(*_RENDERERS))
def download_register(
    caller: CurrentCaller,
    database: TaskDatabase,
    first_date: Annotated[LocalDate, Query(alias="from")],
    last_date: Annotated[LocalDate, Query(alias="to")],
    file_format: Annotated[FileFormat, Query(alias="format")] = FileFormat.PDF,
    location_id: Annotated[UUID | None, Query(alias="locationId")] = None,
    include_details: Annotated[bool, Query(alias="includeDetails")] = False,
) -> Response:
    with open_read_context(database, caller, REGISTER_ACCESS) as context:
        register = service.fetch_register(
            context, first_date=first_date, last_date=last_date, location_id=location_id
        )
    columns = files.list_detailed_columns(register) if include_details else files.STANDARD_COLUMNS
    return create_download_response(
        _RENDERERS[file_format](register, columns),
        file_stem=f"Register {first_date} to {last_date}",
        file_format=file_format,
    )
