from uuid import UUID

from fastapi import APIRouter, Response

from faunaday.access.authorisation import check_access
from faunaday.boarding.on_site.pdf import render_guest_list_pdf
from faunaday.boarding.on_site.service import fetch_guest_list
from faunaday.core.access_rules import BOARDING_ACCESS, CALENDAR_ACCESS
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    create_download_response,
    describe_download,
)
from faunaday.resources.contexts import open_read_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.task_runners import TaskContext

router = APIRouter(tags=["stays"])


@router.get(
    "/locations/{location_id}/guests/pdf",
    response_class=Response,
    responses=describe_download(FileFormat.PDF),
)
async def download_guest_list(location_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(_build_pdf_response, location_id)


def _build_pdf_response(task: TaskContext, location_id: UUID) -> Response:
    with open_read_context(task.database, task.caller, BOARDING_ACCESS) as context:
        # The list shows client and animal records.
        check_access(context, CALENDAR_ACCESS)
        guest_list = fetch_guest_list(context, location_id=location_id)
    return create_download_response(
        render_guest_list_pdf(guest_list), file_stem="On site now", file_format=FileFormat.PDF
    )
