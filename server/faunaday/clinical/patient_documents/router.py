from uuid import UUID

from fastapi import APIRouter, Response

from faunaday.clinical.patient_documents.certificate import VACCINATION_CERTIFICATE
from faunaday.clinical.patient_documents.history import FULL_HISTORY
from faunaday.infrastructure.documents.responses import FileFormat, describe_download
from faunaday.records.animal_documents.document_types import build_document_response
from faunaday.resources.heavy_work import HeavyWork

router = APIRouter(
    prefix="/animals/{animal_id}",
    tags=["animals"],
    default_response_class=Response,
    responses=describe_download(FileFormat.PDF),
)


@router.get("/certificate/pdf")
async def download_vaccination_certificate(animal_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(build_document_response, VACCINATION_CERTIFICATE, animal_id)


@router.get("/history/pdf")
async def download_full_history(animal_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(build_document_response, FULL_HISTORY, animal_id)
