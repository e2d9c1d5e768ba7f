import re
import unicodedata
from enum import StrEnum, auto
from typing import Any
from urllib.parse import quote

from fastapi import Response

_MAX_STEM_LENGTH = 100


class FileFormat(StrEnum):
    PDF = auto()
    XLSX = auto()


_MEDIA_TYPES = {
    FileFormat.PDF: "application/pdf",
    FileFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def describe_download(*file_formats: FileFormat) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` of a route that returns a file."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": {_MEDIA_TYPES[file_format]: schema for file_format in file_formats}}}


def sanitise_file_stem(text: str) -> str:
    """Keep only the letters, combining marks and digits of text, with hyphens between words."""
    characters = (
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in unicodedata.normalize("NFKC", text)
    )
    return "-".join("".join(characters).split())[:_MAX_STEM_LENGTH]


def build_content_disposition(file_stem: str, extension: str) -> str:
    """Name an attachment. file_stem may be any user text."""
    stem = sanitise_file_stem(file_stem)
    ascii_stem = re.sub(r"[^A-Za-z0-9-]", "", unicodedata.normalize("NFKD", stem)).strip("-")
    return (
        f'attachment; filename="{ascii_stem or "download"}.{extension}"; '
        f"filename*=UTF-8''{quote(stem or 'download')}.{extension}"
    )


def create_download_response(
    content: bytes, *, file_stem: str, file_format: FileFormat
) -> Response:
    headers = {"Content-Disposition": build_content_disposition(file_stem, file_format)}
    return Response(content, media_type=_MEDIA_TYPES[file_format], headers=headers)
