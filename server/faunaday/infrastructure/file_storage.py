"""Files under media_directory/<org_id>/. A file never changes once it has its final name."""

import os
import shutil
from pathlib import Path
from typing import BinaryIO, Protocol

from faunaday.config import Settings
from faunaday.core.body_limit import MEGABYTE
from faunaday.models.media import Media, UploadState
from faunaday.read_schemas.media import MediaRead

PARTIAL_FILE_SUFFIX = ".partial"
_THUMBNAIL_SUFFIX = ".thumbnail.jpg"


class MediaFile(Protocol):
    @property
    def path(self) -> str:
        """The path relative to media_directory."""


def has_file(media: Media | MediaRead) -> bool:
    """Whether the paths of media may be read. Pending, failed and deleted media have no file."""
    return media.upload_state == UploadState.UPLOADED and media.deleted_at is None


def get_media_path(settings: Settings, media: MediaFile) -> Path:
    """Return the file as it was uploaded, without the GPS position of a photo."""
    return settings.media_directory / media.path


def get_thumbnail_path(settings: Settings, media: MediaFile) -> Path:
    """Return an upright JPEG of at most THUMBNAIL_SIZE. Only photos have one."""
    return get_media_path(settings, media).with_suffix(_THUMBNAIL_SUFFIX)


def get_storage_key(path: Path) -> str:
    """Return the part of the name that a file shares with its thumbnail."""
    return path.name.partition(".")[0]


def write_file(path: Path, source: BinaryIO) -> None:
    """Write source to path atomically and durably."""
    _create_directory(path.parent)
    partial_path = path.with_name(path.name + PARTIAL_FILE_SUFFIX)
    source.seek(0)
    try:
        with partial_path.open("wb") as output:
            shutil.copyfileobj(source, output, MEGABYTE)
            output.flush()
            os.fsync(output.fileno())
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)
    _sync_directory(path.parent)


def _create_directory(directory: Path) -> None:
    if not directory.is_dir():
        _create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    """Make a new entry of directory survive power loss. Windows cannot open a directory."""
    if os.name == "nt":
        return
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
