from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic_core import to_json

from faunaday.access.context import RequestContext
from faunaday.core.access_rules import CALENDAR_MANAGER_ACCESS
from faunaday.data_transfer.imports import service, undo
from faunaday.data_transfer.imports.schemas import (
    ImportPreview,
    ImportResult,
    ImportUndoResult,
    RecentImports,
)
from faunaday.data_transfer.imports.upload import UPLOAD_OPENAPI, ImportUpload, ReceivedUpload
from faunaday.resources.contexts import require_read_access
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.task_runners import TaskContext

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/preview", response_model=ImportPreview, openapi_extra=UPLOAD_OPENAPI)
async def preview_import(upload: ReceivedUpload, heavy_work: HeavyWork) -> Response:
    """Report what importing the file would do, and which options it needs. Stores nothing."""
    return await heavy_work.run_task(_build_preview_response, upload)


def _build_preview_response(task: TaskContext, upload: ImportUpload) -> Response:
    """Serialising every record of the file is part of the heavy work."""
    preview = service.preview_import(task, upload=upload)
    return Response(to_json(preview), media_type="application/json")


@router.post("", status_code=201, openapi_extra=UPLOAD_OPENAPI)
async def create_import(upload: ReceivedUpload, heavy_work: HeavyWork) -> ImportResult:
    """Add the file's new clients and animals. Repeating the request completes a partial import."""
    return await heavy_work.run_task(service.run_import, upload=upload)


@router.get("")
def list_recent_imports(
    context: Annotated[RequestContext, require_read_access(CALENDAR_MANAGER_ACCESS)],
) -> RecentImports:
    """List the last 30 days' imports that added something and have not been undone."""
    return serialise_record(context, {"items": service.list_recent_imports(context)}, RecentImports)


@router.post("/{import_id}/undo")
async def undo_import(import_id: UUID, heavy_work: HeavyWork) -> ImportUndoResult:
    """Delete what the import added. Records edited or used since then are kept, and listed."""
    return await heavy_work.run_task(undo.undo_import, import_id=import_id)
