"""File type and size validation. Devices apply the same rules before they queue a file."""

from typing import NamedTuple

import filetype

from faunaday.core.body_limit import MEGABYTE
from faunaday.core.errors import ContentTooLargeError, UnsupportedMediaTypeError
from faunaday.models.media import MediaKind

# The number of leading bytes that detect_file_type requires.
HEADER_BYTES = 4096

MAX_BYTES_BY_KIND = {
    MediaKind.PHOTO: 25 * MEGABYTE,
    MediaKind.VIDEO: 200 * MEGABYTE,
    MediaKind.DOCUMENT: 25 * MEGABYTE,
}


class FileType(NamedTuple):
    mime_type: str
    extension: str
    kind: MediaKind


# SVG and HTML are absent because they can carry scripts, and HEIC because Pillow cannot decode it.
FILE_TYPES = (
    FileType("image/jpeg", "jpg", MediaKind.PHOTO),
    FileType("image/png", "png", MediaKind.PHOTO),
    FileType("image/apng", "png", MediaKind.PHOTO),
    FileType("image/gif", "gif", MediaKind.PHOTO),
    FileType("image/webp", "webp", MediaKind.PHOTO),
    FileType("image/avif", "avif", MediaKind.PHOTO),
    FileType("image/bmp", "bmp", MediaKind.PHOTO),
    FileType("video/mp4", "mp4", MediaKind.VIDEO),
    FileType("video/quicktime", "mov", MediaKind.VIDEO),
    FileType("application/pdf", "pdf", MediaKind.DOCUMENT),
)


def get_file_type(mime_type: str | None) -> FileType:
    for file_type in FILE_TYPES:
        if file_type.mime_type == mime_type:
            return file_type
    raise UnsupportedMediaTypeError(
        "unsupported_media_type", f"mime_type={mime_type} is not a raster image, MP4, MOV or PDF"
    )


def detect_file_type(header: bytes) -> FileType:
    return get_file_type(filetype.guess_mime(header))


def check_file_size(kind: MediaKind, size_bytes: int) -> None:
    max_bytes = MAX_BYTES_BY_KIND[kind]
    if size_bytes > max_bytes:
        raise ContentTooLargeError(
            "content_too_large", f"A file of kind={kind} may not exceed max_bytes={max_bytes}"
        )
