from uuid import UUID

from fastapi import APIRouter, Response

from faunaday.infrastructure.documents.responses import FileFormat, describe_download
from faunaday.records.animal_documents.document_types import build_document_response
from faunaday.records.animal_documents.service import ANIMAL_RECORD
from faunaday.resources.heavy_work import HeavyWork

router = APIRouter(tags=["animals"])


@router.get(
    "/animals/{animal_id}/pdf", response_class=Response, responses=describe_download(FileFormat.PDF)
)
async def get_animal_pdf(animal_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(build_document_response, ANIMAL_RECORD, animal_id)
