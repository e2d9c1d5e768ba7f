"""The blocking steps of POST /media. The file is written before the write lock is taken."""

import os

from faunaday.access.context import Caller
from faunaday.config import Settings
from faunaday.core.access_rules import CALENDAR_ACCESS
from faunaday.core.database import Database
from faunaday.core.errors import (
    ApiError,
    ConflictError,
    ContentTooLargeError,
    InvalidInputError,
    UnsupportedMediaTypeError,
)
from faunaday.read_schemas.media import MediaRead
from faunaday.records.media.multipart import Upload
from faunaday.records.media.service import complete_upload, mark_upload_failed
from faunaday.records.media.storage import remove_file, store_file
from faunaday.records.media.storage_limits import check_free_space, check_storage_quota
from faunaday.resources.contexts import open_read_context, open_write_context
from faunaday.resources.idempotency import ReplayedWriteError, complete_write


def authorise_upload(database: Database, caller: Caller) -> None:
    """Reject a caller without access before any of the body is read."""
    with open_read_context(database, caller, CALENDAR_ACCESS):
        pass


def save_upload(
    database: Database, settings: Settings, caller: Caller, upload: Upload
) -> MediaRead:
    """A rejected file's pending record becomes failed, so that other devices stop waiting."""
    try:
        return _store_upload(database, settings, caller, upload)
    except (ConflictError, ContentTooLargeError, InvalidInputError, UnsupportedMediaTypeError):
        with open_write_context(database, caller, CALENDAR_ACCESS) as context:
            mark_upload_failed(context, media_id=upload.values.id)
        raise


def _store_upload(
    database: Database, settings: Settings, caller: Caller, upload: Upload
) -> MediaRead:
    size_bytes = upload.file.seek(0, os.SEEK_END)
    check_free_space(settings, size_bytes=size_bytes)
    with open_read_context(database, caller, CALENDAR_ACCESS) as context:
        check_storage_quota(context, settings, media_id=upload.values.id, size_bytes=size_bytes)
    stored_file = store_file(settings, org_id=caller.org_id, source=upload.file)
    try:
        with open_write_context(database, caller, CALENDAR_ACCESS) as context:
            media = complete_upload(context, values=upload.values, stored_file=stored_file)
            result = complete_write(context, media, MediaRead)
    # After any other error the commit may have succeeded, so the cleanup job decides.
    except (ApiError, ReplayedWriteError):
        remove_file(settings, stored_file)
        raise
    if result.path != stored_file.path:
        remove_file(settings, stored_file)
    return result
