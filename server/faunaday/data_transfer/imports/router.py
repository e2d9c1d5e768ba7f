from typing import Annotated
from uuid import UUID

from fastapi import APIRouter

from faunaday.access.context import RequestContext
from faunaday.access.dependencies import CurrentCaller
from faunaday.core.access_rules import CALENDAR_MANAGER_ACCESS
from faunaday.core.dependencies import AppDatabase
from faunaday.data_transfer.imports import service, undo
from faunaday.data_transfer.imports.schemas import (
    ImportPreview,
    ImportResult,
    ImportUndoResult,
    RecentImports,
)
from faunaday.data_transfer.imports.upload import UPLOAD_OPENAPI, ReceivedUpload
from faunaday.resources.contexts import CalendarManagerWriteContext, require_read_access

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
) -> ImportResult:
    """Add the file's new clients and animals. Repeating the request completes a partial import."""
    return await database.run_task(lambda: service.run_import(database, caller, upload=upload))


@router.get("")
def list_recent_imports(
    context: Annotated[RequestContext, require_read_access(CALENDAR_MANAGER_ACCESS)],
) -> RecentImports:
    """List the last 30 days' imports that added something and have not been undone."""
    return RecentImports.model_validate({"items": service.list_recent_imports(context)})


@router.post("/{import_id}/undo")
def undo_import(import_id: UUID, context: CalendarManagerWriteContext) -> ImportUndoResult:
    """Delete what the import added. Records edited or used since then are kept, and listed."""
    result = undo.undo_import(context, run=service.get_import(context, import_id))
    service.set_sync_version_header(context)
    return result
