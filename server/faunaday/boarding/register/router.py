from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from faunaday.boarding.register import files, service
from faunaday.core.access_rules import REGISTER_ACCESS
from faunaday.core.fields import LocalDate
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    create_download_response,
    describe_download,
)
from faunaday.resources.contexts import open_read_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.task_runners import TaskContext

router = APIRouter(tags=["register"])

_RENDERERS = {
    FileFormat.PDF: files.render_register_pdf,
    FileFormat.XLSX: files.render_register_spreadsheet,
}


@router.get("/register", response_class=Response, responses=describe_download(*_RENDERERS))
async def download_register(
    heavy_work: HeavyWork,
    first_date: Annotated[LocalDate, Query(alias="from")],
    last_date: Annotated[LocalDate, Query(alias="to")],
    file_format: Annotated[FileFormat, Query(alias="format")] = FileFormat.PDF,
    location_id: Annotated[UUID | None, Query(alias="locationId")] = None,
    include_details: Annotated[bool, Query(alias="includeDetails")] = False,
) -> Response:
    return await heavy_work.run_task(
        _build_register_response, first_date, last_date, file_format, location_id, include_details
    )


def _build_register_response(
    task: TaskContext,
    first_date: date,
    last_date: date,
    file_format: FileFormat,
    location_id: UUID | None,
    include_details: bool,
) -> Response:
    with open_read_context(task.database, task.caller, REGISTER_ACCESS) as context:
        register = service.fetch_register(
            context, first_date=first_date, last_date=last_date, location_id=location_id
        )
    columns = files.list_detailed_columns(register) if include_details else files.STANDARD_COLUMNS
    return create_download_response(
        _RENDERERS[file_format](register, columns),
        file_stem=f"Register {first_date} to {last_date}",
        file_format=file_format,
    )
