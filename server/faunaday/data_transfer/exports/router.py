from collections.abc import AsyncIterator
from datetime import timedelta
from functools import partial
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from faunaday.access.dependencies import CurrentCaller
from faunaday.core.access_rules import OWNER_ACCESS
from faunaday.core.dependencies import AppDatabase
from faunaday.data_transfer.exports.archive import write_archive
from faunaday.data_transfer.exports.source import ExportSource
from faunaday.data_transfer.exports.streaming import stream_output
from faunaday.infrastructure.documents.responses import build_content_disposition
from faunaday.infrastructure.rate_limits.limiter import RateLimit, consume_attempt
from faunaday.resources.contexts import open_write_context
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.task_runners import TaskContext

router = APIRouter(tags=["exports"])

EXPORT_LIMIT = RateLimit("export", max_attempts=10, window=timedelta(minutes=10))
_ZIP_MEDIA_TYPE = "application/zip"


async def authorise_export(caller: CurrentCaller, database: AppDatabase) -> str:
    """Return the organisation's name. A rejection has to precede the first byte of the response."""

    def record_attempt() -> str:
        with open_write_context(database, caller, OWNER_ACCESS) as context:
            consume_attempt(context.db_session, EXPORT_LIMIT, str(context.user_id))
            return context.organisation.name

    return await database.run_task(record_attempt)


def write_archive_file(output_path: Path, task: TaskContext) -> None:
    with output_path.open("wb") as output:
        write_archive(ExportSource(task.database, task.caller), task.settings, output)


async def open_export_response(
    organisation_name: Annotated[str, Depends(authorise_export)], heavy_work: HeavyWork
) -> AsyncIterator[StreamingResponse]:
    """A dependency's exit code runs when the response ends, also after a disconnection."""
    headers = {
        "Content-Disposition": build_content_disposition(f"{organisation_name} export", "zip"),
        # nginx would otherwise buffer the response.
        "X-Accel-Buffering": "no",
    }

    async def run_export(output_path: Path) -> None:
        await heavy_work.task_runner(partial(write_archive_file, output_path), heavy_work.task)

    async with (
        heavy_work.slots.exports.hold_slot(heavy_work.task.caller.org_id),
        stream_output(run_export) as chunks,
    ):
        yield StreamingResponse(chunks, media_type=_ZIP_MEDIA_TYPE, headers=headers)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {_ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def export_organisation(
    response: Annotated[StreamingResponse, Depends(open_export_response)],
) -> StreamingResponse:
    """Download everything that the organisation holds."""
    return response
