from uuid import UUID

from fastapi import APIRouter, Response

from faunaday.infrastructure.documents.responses import (
    FileFormat,
    create_download_response,
    describe_download,
)
from faunaday.models.animal import Animal
from faunaday.records.animal_documents import service
from faunaday.resources.contexts import CalendarReadContext
from faunaday.resources.records import get_record

router = APIRouter(tags=["animals"])


@router.get(
    "/animals/{animal_id}/pdf", response_class=Response, responses=describe_download(FileFormat.PDF)
)
def get_animal_pdf(animal_id: UUID, context: CalendarReadContext) -> Response:
    animal = get_record(context, Animal, animal_id)
    content = service.render_animal_pdf(context, animal=animal)
    return create_download_response(
        content, file_stem=f"{animal.name} record", file_format=FileFormat.PDF
    )
