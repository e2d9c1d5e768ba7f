"""Backup and restore of a SQLite installation. A backup has the layout of a data directory."""

import shutil
import sqlite3
import tempfile
from contextlib import closing, suppress
from datetime import datetime
from pathlib import Path

from faunaday.config import Settings
from faunaday.core.database import Database
from faunaday.core.time import get_current_time
from faunaday.infrastructure.file_storage import PARTIAL_FILE_SUFFIX
from faunaday.migrations.runner import upgrade_database
from faunaday.workflows.restore.service import record_restore

TIME_FILE_NAME = "backup-time.txt"


class BackupError(Exception):
    pass


def create_backup(settings: Settings, *, output_directory: Path) -> None:
    """Safe while the server runs. output_directory appears only once the backup is complete."""
    _check_sqlite_file(settings)
    if output_directory.exists() and any(output_directory.iterdir()):
        raise BackupError(f"output_directory={output_directory} is not empty")

    output_directory.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=output_directory.parent) as staging_directory:
        backup = _relocate_settings(settings, Path(staging_directory))
        # Files are immutable. The first pass has those deleted soon after the snapshot, and the
        # second has those uploaded just before it.
        _copy_missing_files(settings.media_directory, backup.media_directory)
        (backup.data_directory / TIME_FILE_NAME).write_text(get_current_time().isoformat())
        _copy_database(settings.sqlite_path, backup.sqlite_path)
        _copy_missing_files(settings.media_directory, backup.media_directory)
        backup.data_directory.replace(output_directory)


def restore_backup(settings: Settings, *, backup_directory: Path) -> None:
    """Restore into a data directory that has no database, so that nothing is overwritten."""
    backup = _relocate_settings(settings, backup_directory)
    _check_sqlite_file(backup)
    # A leftover -wal file would be applied to the restored database.
    if any(settings.data_directory.glob(f"{settings.sqlite_path.name}*")):
        raise BackupError(
            f"data_directory={settings.data_directory} already has a database. "
            "Stop the server and move the directory aside first."
        )

    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    with tempfile.TemporaryDirectory(dir=settings.data_directory) as staging_directory:
        staging = _relocate_settings(settings, Path(staging_directory))
        _copy_database(backup.sqlite_path, staging.sqlite_path)
        database = Database(staging.get_database_url())
        upgrade_database(database.engine)
        with database.begin_write() as db_session:
            record_restore(db_session, backup_time=_read_backup_time(backup_directory))
        database.engine.dispose()
        _copy_missing_files(backup.media_directory, settings.media_directory)
        staging.sqlite_path.replace(settings.sqlite_path)


def _read_backup_time(backup_directory: Path) -> datetime | None:
    time_path = backup_directory / TIME_FILE_NAME
    return datetime.fromisoformat(time_path.read_text().strip()) if time_path.exists() else None


def _relocate_settings(settings: Settings, data_directory: Path) -> Settings:
    return settings.model_copy(update={"data_directory": data_directory})


def _check_sqlite_file(settings: Settings) -> None:
    if settings.database_url is not None:
        raise BackupError(
            "FAUNADAY_DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL."
        )
    if not settings.sqlite_path.is_file():
        raise BackupError(f"path={settings.sqlite_path} does not exist")


def _copy_database(source_path: Path, target_path: Path) -> None:
    try:
        with (
            closing(sqlite3.connect(source_path)) as source,
            closing(sqlite3.connect(target_path)) as target,
        ):
            source.backup(target)
    except sqlite3.DatabaseError as error:
        raise BackupError(f"Copying source_path={source_path} failed: {error}") from error


def _copy_missing_files(source_directory: Path, target_directory: Path) -> None:
    for source_path in source_directory.rglob("*"):
        target_path = target_directory / source_path.relative_to(source_directory)
        is_complete_file = source_path.is_file() and source_path.suffix != PARTIAL_FILE_SUFFIX
        if is_complete_file and not target_path.exists():
            target_path.parent.mkdir(parents=True, exist_ok=True)
            # The running server may delete a file after it has been listed.
            with suppress(FileNotFoundError):
                shutil.copy2(source_path, target_path)
