from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.sync_versions import lock_organisation
from faunaday.core.time import get_current_time
from faunaday.infrastructure.file_storage import get_storage_key
from faunaday.models.media import Media, UploadState
from faunaday.models.organisation import Organisation

PENDING_TIMEOUT = timedelta(hours=24)
# Protects an upload that has not committed yet, and files that a running backup or export reads.
ORPHAN_GRACE_PERIOD = timedelta(hours=24)


def clean_up_media(database: Database, settings: Settings) -> None:
    _fail_stale_media(database)
    with database.begin_read() as db_session:
        org_ids = db_session.scalars(select(Organisation.id)).all()
    # Any other directory is skipped: the server may be connected to the wrong database.
    for org_id in org_ids:
        directory = settings.media_directory / str(org_id)
        if directory.is_dir():
            _remove_orphan_files(database, directory, org_id=org_id)


def _fail_stale_media(database: Database) -> None:
    """Mark records whose file is overdue. Their upload is still accepted later."""
    is_stale = (
        (Media.upload_state == UploadState.PENDING)
        & Media.deleted_at.is_(None)
        & (Media.created_at < get_current_time() - PENDING_TIMEOUT)
    )
    with database.begin_read() as db_session:
        org_ids = db_session.scalars(select(Media.org_id).where(is_stale).distinct()).all()
    for org_id in org_ids:
        with database.begin_write() as db_session:
            lock_organisation(db_session, org_id)
            for media in db_session.scalars(select(Media).where(Media.org_id == org_id, is_stale)):
                media.upload_state = UploadState.FAILED


def _remove_orphan_files(database: Database, directory: Path, *, org_id: UUID) -> None:
    cutoff = get_current_time() - ORPHAN_GRACE_PERIOD
    statement = select(Media.path).where(
        Media.org_id == org_id, Media.deleted_at.is_(None) | (Media.deleted_at > cutoff)
    )
    with database.begin_read() as db_session:
        referenced_keys = {get_storage_key(Path(path)) for path in db_session.scalars(statement)}
    for path in directory.glob("*.*"):
        # Another worker may be removing the same files.
        with suppress(FileNotFoundError):
            is_orphan = get_storage_key(path) not in referenced_keys
            if is_orphan and path.stat().st_mtime < cutoff.timestamp():
                path.unlink()
