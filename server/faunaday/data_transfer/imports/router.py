from fastapi import APIRouter

from faunaday.access.dependencies import CurrentCaller
from faunaday.core.dependencies import AppDatabase
from faunaday.data_transfer.imports import service
from faunaday.data_transfer.imports.schemas import ImportPreview, ImportSummary
from faunaday.data_transfer.imports.upload import UPLOAD_OPENAPI, ReceivedUpload

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/preview", openapi_extra=UPLOAD_OPENAPI)
async def preview_import(
    upload: ReceivedUpload, caller: CurrentCaller, database: AppDatabase
) -> ImportPreview:
    """Report what importing the file would do, and which options it needs. Stores nothing."""
    return await database.run_task(lambda: service.preview_import(database, caller, upload=upload))


@router.post("", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def create_import(
    upload: ReceivedUpload, caller: CurrentCaller, database: AppDatabase
) -> ImportSummary:
    """Add the file's new clients and animals. Repeating the request completes a partial import."""
    return await database.run_task(lambda: service.run_import(database, caller, upload=upload))
