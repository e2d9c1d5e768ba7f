"""Files under media_directory/<org_id>/. A file never changes once it has its final name."""

import hashlib
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from PIL import Image

from faunaday.config import Settings
from faunaday.core.body_limit import MEGABYTE
from faunaday.core.errors import ContentTooLargeError, UnsupportedMediaTypeError
from faunaday.models.media import Media, MediaKind, UploadState
from faunaday.read_schemas.media import MediaRead
from faunaday.records.media.geotags import remove_geotag
from faunaday.records.media.rules import HEADER_BYTES, FileType, detect_file_type
from faunaday.records.media.thumbnails import create_thumbnail

_THUMBNAIL_SUFFIX = ".thumbnail.jpg"


@dataclass(frozen=True)
class StoredFile:
    path: str
    file_type: FileType
    size_bytes: int
    sha256: str


def has_file(media: Media | MediaRead) -> bool:
    """Whether the paths of media may be read. Pending, failed and deleted media have no file."""
    return media.upload_state == UploadState.UPLOADED and media.deleted_at is None


def get_media_path(settings: Settings, media: Media | MediaRead | StoredFile) -> Path:
    """Return the file as it was uploaded, except that a photo has lost its GPS position."""
    return settings.media_directory / media.path


def get_thumbnail_path(settings: Settings, media: Media | StoredFile) -> Path:
    """Return an upright JPEG of at most THUMBNAIL_SIZE. Only photos have one."""
    return get_media_path(settings, media).with_suffix(_THUMBNAIL_SUFFIX)


def get_storage_key(path: Path) -> str:
    """Return the part of the name that a file shares with its thumbnail."""
    return path.name.partition(".")[0]


def store_file(settings: Settings, *, org_id: UUID, source: BinaryIO) -> StoredFile:
    """Write source, and its thumbnail, durably and under a name that no other upload uses."""
    source.seek(0)
    file_type = detect_file_type(source.read(HEADER_BYTES))
    thumbnail = None
    if file_type.kind == MediaKind.PHOTO:
        source.seek(0)
        content = source.read()
        with _translate_image_errors():
            thumbnail = create_thumbnail(content)
            source = BytesIO(remove_geotag(content))

    stored_file = StoredFile(
        path=f"{org_id}/{uuid4().hex}.{file_type.extension}",
        file_type=file_type,
        size_bytes=source.seek(0, os.SEEK_END),
        sha256=_calculate_sha256(source),
    )
    if thumbnail is not None:
        _write_atomically(get_thumbnail_path(settings, stored_file), BytesIO(thumbnail))
    path = get_media_path(settings, stored_file)
    _write_atomically(path, source)
    _sync_directory(path.parent)
    return stored_file


def remove_file(settings: Settings, stored_file: StoredFile) -> None:
    get_media_path(settings, stored_file).unlink(missing_ok=True)
    get_thumbnail_path(settings, stored_file).unlink(missing_ok=True)


@contextmanager
def _translate_image_errors() -> Iterator[None]:
    try:
        yield
    except ContentTooLargeError:
        raise
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("image_too_large", str(error)) from error
    # Pillow's decoders and its EXIF parser report damaged input with many exception types.
    except Exception as error:
        raise UnsupportedMediaTypeError(
            "unsupported_media_type", "The image cannot be decoded"
        ) from error


def _calculate_sha256(source: BinaryIO) -> str:
    source.seek(0)
    digest = hashlib.sha256()
    while chunk := source.read(MEGABYTE):
        digest.update(chunk)
    return digest.hexdigest()


def _write_atomically(path: Path, source: BinaryIO) -> None:
    _create_directory(path.parent)
    partial_path = path.with_name(f"{path.name}.partial")
    source.seek(0)
    try:
        with partial_path.open("wb") as output:
            shutil.copyfileobj(source, output, MEGABYTE)
            output.flush()
            os.fsync(output.fileno())
        partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)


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
