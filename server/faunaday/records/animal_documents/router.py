from uuid import UUID

from fastapi import APIRouter, Response

from faunaday.core.access_rules import CALENDAR_ACCESS
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    create_download_response,
    describe_download,
)
from faunaday.models.animal import Animal
from faunaday.records.animal_documents import service
from faunaday.resources.contexts import open_read_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.records import get_record
from faunaday.resources.task_runners import TaskContext

router = APIRouter(tags=["animals"])


@router.get(
    "/animals/{animal_id}/pdf", response_class=Response, responses=describe_download(FileFormat.PDF)
)
async def get_animal_pdf(animal_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(_build_pdf_response, animal_id)


def _build_pdf_response(task: TaskContext, animal_id: UUID) -> Response:
    with open_read_context(task.database, task.caller, CALENDAR_ACCESS) as context:
        animal = get_record(context, Animal, animal_id)
        content = service.render_animal_pdf(context, animal=animal)
    return create_download_response(
        content, file_stem=f"{animal.name} record", file_format=FileFormat.PDF
    )
