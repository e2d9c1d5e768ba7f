"""Validates an uploaded file, removes its geotag and stores it with its thumbnail."""

import hashlib
import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO
from uuid import UUID, uuid4

from PIL import Image

from faunaday.config import Settings
from faunaday.core.body_limit import MEGABYTE
from faunaday.core.errors import ContentTooLargeError, UnsupportedMediaTypeError
from faunaday.infrastructure.file_storage import get_media_path, get_thumbnail_path, write_file
from faunaday.models.media import MediaKind
from faunaday.records.media.geotags import remove_geotag
from faunaday.records.media.rules import HEADER_BYTES, FileType, detect_file_type
from faunaday.records.media.thumbnails import create_thumbnail
from faunaday.records.media.video_stills import create_video_still


@dataclass(frozen=True)
class StoredFile:
    path: str
    file_type: FileType
    size_bytes: int
    sha256: str


def store_file(settings: Settings, *, org_id: UUID, source: BinaryIO) -> StoredFile:
    """Write source, and its thumbnail, durably and under a name that no other upload uses."""
    source.seek(0)
    file_type = detect_file_type(source.read(HEADER_BYTES))
    thumbnail = None
    if file_type.kind == MediaKind.PHOTO:
        source.seek(0)
        content = source.read()
        with translate_image_errors():
            thumbnail = create_thumbnail(content)
            source = BytesIO(remove_geotag(content))

    stored_file = StoredFile(
        path=f"{org_id}/{uuid4().hex}.{file_type.extension}",
        file_type=file_type,
        size_bytes=source.seek(0, os.SEEK_END),
        sha256=_calculate_sha256(source),
    )
    media_path = get_media_path(settings, stored_file)
    write_file(media_path, source)
    if file_type.kind == MediaKind.VIDEO:
        thumbnail = create_video_still(media_path)
    if thumbnail is not None:
        write_file(get_thumbnail_path(settings, stored_file), BytesIO(thumbnail))
    return stored_file


def remove_file(settings: Settings, stored_file: StoredFile) -> None:
    get_media_path(settings, stored_file).unlink(missing_ok=True)
    get_thumbnail_path(settings, stored_file).unlink(missing_ok=True)


@contextmanager
def translate_image_errors() -> Iterator[None]:
    try:
        yield
    except ContentTooLargeError:
        raise
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("image_too_large", str(error)) from error
    # Pillow's decoders and its EXIF parser report damaged input with many exception types.
    except Exception as error:
        raise UnsupportedMediaTypeError(
            "unsupported_media_type", "file cannot be decoded as an image"
        ) from error


def _calculate_sha256(source: BinaryIO) -> str:
    source.seek(0)
    digest = hashlib.sha256()
    while chunk := source.read(MEGABYTE):
        digest.update(chunk)
    return digest.hexdigest()
