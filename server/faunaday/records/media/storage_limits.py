"""Keeps uploads from filling the disk."""

import shutil
from uuid import UUID

from sqlalchemy import case, func, select

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.errors import ApiError, ContentTooLargeError
from faunaday.core.time import get_current_time
from faunaday.models.media import Media, MediaKind, UploadState
from faunaday.records.media.jobs import ORPHAN_GRACE_PERIOD

# The nominal size of a photo's thumbnail, a video's still or a logo.
THUMBNAIL_QUOTA_BYTES = 100_000


class InsufficientStorageError(ApiError):
    status_code = 507


def check_free_space(settings: Settings, *, size_bytes: int) -> None:
    if shutil.disk_usage(settings.data_directory).free - size_bytes < settings.storage_reserve:
        raise InsufficientStorageError(
            "storage_full", f"size_bytes={size_bytes} would leave less than the storage reserve"
        )


def check_storage_quota(
    context: RequestContext, settings: Settings, *, media_id: UUID, size_bytes: int
) -> None:
    """A deleted file stays on the disk for a grace period, so such files have a second quota."""
    cutoff = get_current_time() - ORPHAN_GRACE_PERIOD
    thumbnail_bytes = case((Media.kind == MediaKind.DOCUMENT, 0), else_=THUMBNAIL_QUOTA_BYTES)
    total_bytes = func.sum(Media.size_bytes + thumbnail_bytes)
    active_bytes, deleted_bytes = context.db_session.execute(
        select(
            func.coalesce(total_bytes.filter(Media.deleted_at.is_(None)), 0),
            func.coalesce(total_bytes.filter(Media.deleted_at > cutoff), 0),
        ).where(
            Media.org_id == context.org_id,
            Media.upload_state == UploadState.UPLOADED,
            # A repeated upload takes no further space.
            Media.id != media_id,
        )
    ).one()
    if context.organisation.logo_id is not None:
        active_bytes += THUMBNAIL_QUOTA_BYTES
    if max(active_bytes + size_bytes, deleted_bytes) > settings.storage_quota:
        raise ContentTooLargeError(
            "storage_quota_exceeded",
            f"size_bytes={size_bytes} exceeds quota_bytes={settings.storage_quota}, with "
            f"active_bytes={active_bytes} and deleted_bytes={deleted_bytes}",
        )
