import hashlib
from functools import cache
from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

STATIC_DIRECTORY = Path(__file__).parent / "static"

router = APIRouter(include_in_schema=False)

_static_files = StaticFiles(directory=STATIC_DIRECTORY)


def build_static_url(file_path: str) -> str:
    return f"/static/{_calculate_static_version()}/{file_path}"


@router.get("/static/{version}/{file_path:path}")
async def get_static_file(version: str, file_path: str, request: Request) -> Response:
    response = await _static_files.get_response(file_path, request.scope)
    is_current = version == _calculate_static_version()
    response.headers["Cache-Control"] = "max-age=31536000, immutable" if is_current else "no-store"
    return response


@cache
def _calculate_static_version() -> str:
    """One version covers every file, so that their relative references carry it too."""
    digest = hashlib.sha256()
    for file_path in sorted(STATIC_DIRECTORY.rglob("*.*")):
        digest.update(file_path.read_bytes())
    return digest.hexdigest()[:8]
