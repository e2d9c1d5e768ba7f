import logging
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from faunaday.access.dependencies import CurrentCaller
from faunaday.core.dependencies import AppDatabase, AppSettings
from faunaday.core.errors import NotFoundError, ServiceUnavailableError
from faunaday.core.query_filters import AnimalIdFilter
from faunaday.infrastructure.file_storage import get_media_path, get_thumbnail_path, has_file
from faunaday.models.media import Media
from faunaday.read_schemas.media import MediaRead
from faunaday.records.media import service
from faunaday.records.media.multipart import build_request_body_schema, receive_upload
from faunaday.records.media.responses import MediaFileResponse
from faunaday.records.media.schemas import MediaUpdate, PendingMediaCreate
from faunaday.records.media.uploads import authorise_upload, save_upload
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, get_record, select_active_records
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

logger = logging.getLogger(__name__)

router = APIRouter(prefix="/media", tags=["media"])

# Devices keep their own copy, which they erase on sign-out. An HTTP cache would outlive it.
DOWNLOAD_HEADERS = {"Cache-Control": "private, no-store"}


@router.get("")
def list_media(
    context: CalendarReadContext, page: PageQuery, animal_id: AnimalIdFilter = None
) -> Page[MediaRead]:
    statement = select_active_records(context, Media)
    if animal_id is not None:
        statement = statement.where(Media.animal_id == animal_id)
    return fetch_page(context, statement, page, MediaRead)


@router.post("/pending", status_code=201)
def create_pending_media(body: PendingMediaCreate, context: CalendarWriteContext) -> MediaRead:
    media = service.create_pending_media(
        context, values=body, mime_type=body.mime_type, size_bytes=body.size_bytes
    )
    return complete_write(context, media, MediaRead)


@router.post("", status_code=201, openapi_extra={"requestBody": build_request_body_schema()})
async def upload_media(
    request: Request,
    caller: CurrentCaller,
    database: AppDatabase,
    settings: AppSettings,
    heavy_work: HeavyWork,
) -> MediaRead:
    """Complete the pending record `id`, or create a record. A pending record keeps its fields."""
    await database.run_task(lambda: authorise_upload(database, caller))
    try:
        async with (
            receive_upload(request, settings) as upload,
            heavy_work.slots.uploads.hold_slot(caller.org_id),
        ):
            return await database.run_task(lambda: save_upload(database, settings, caller, upload))
    except OSError as error:
        logger.exception("Storing an upload for org_id=%s failed", caller.org_id)
        raise ServiceUnavailableError(
            "storage_unavailable", "The file could not be written; see the server log"
        ) from error


@router.post("/{media_id}/upload-failure")
def report_upload_failure(media_id: UUID, context: CalendarWriteContext) -> MediaRead:
    """Mark a pending record failed. A file that is rejected mid-transfer never delivers its id."""
    media = get_record(context, Media, media_id)
    service.mark_upload_failed(context, media_id=media.id)
    return complete_write(context, media, MediaRead)


@router.get("/{media_id}", response_class=FileResponse)
def download_media(
    media_id: UUID, context: CalendarReadContext, settings: AppSettings
) -> FileResponse:
    media = get_record(context, Media, media_id)
    path = _require_file(media, get_media_path(settings, media))
    return MediaFileResponse(
        path, headers=DOWNLOAD_HEADERS, media_type=media.mime_type, filename=media.file_name
    )


@router.get("/{media_id}/thumbnail", response_class=FileResponse)
def download_thumbnail(
    media_id: UUID, context: CalendarReadContext, settings: AppSettings
) -> FileResponse:
    media = get_record(context, Media, media_id)
    path = _require_file(media, get_thumbnail_path(settings, media))
    return MediaFileResponse(path, headers=DOWNLOAD_HEADERS, media_type="image/jpeg")


@router.patch("/{media_id}")
def update_media(media_id: UUID, body: MediaUpdate, context: CalendarWriteContext) -> MediaRead:
    media = get_active_record(context, Media, media_id)
    service.update_media(context, media=media, update=body)
    return complete_write(context, media, MediaRead)


@router.delete("/{media_id}")
def delete_media(
    media_id: UUID, context: CalendarWriteContext, seen_version: SeenVersion = None
) -> MediaRead:
    media = get_deletable_record(context, Media, media_id, seen_version)
    service.delete_media(context, media=media)
    return complete_write(context, media, MediaRead)


def _require_file(media: Media, path: Path) -> Path:
    if not has_file(media) or not path.is_file():
        raise NotFoundError("file_unavailable", f"media_id={media.id} has no such file")
    return path
