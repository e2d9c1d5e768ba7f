from typing import Annotated

from fastapi import APIRouter, Query, Response

from faunaday.breeding.register import files, service
from faunaday.core.access_rules import BREEDING_ACCESS
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    create_download_response,
    describe_download,
)
from faunaday.resources.contexts import open_read_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.task_runners import TaskContext

router = APIRouter(tags=["litters"])


@router.get("/litter-register", response_class=Response, responses=describe_download(*FileFormat))
async def download_litter_register(
    heavy_work: HeavyWork,
    file_format: Annotated[FileFormat, Query(alias="format")] = FileFormat.PDF,
) -> Response:
    return await heavy_work.run_task(_build_register_response, file_format)


def _build_register_response(task: TaskContext, file_format: FileFormat) -> Response:
    with open_read_context(task.database, task.caller, BREEDING_ACCESS) as context:
        entries = service.list_registered_litters(context)
        if file_format == FileFormat.PDF:
            content = files.render_register_pdf(get_letterhead(context), entries)
        else:
            content = files.render_register_spreadsheet(entries)
    return create_download_response(content, file_stem="Litter register", file_format=file_format)
