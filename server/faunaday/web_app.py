from pathlib import Path

from starlette.middleware.gzip import GZipMiddleware
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp, Scope

HASHED_DIRECTORIES = ("_expo", "assets")


class SinglePageApp(StaticFiles):
    """Serves the web build. A path without a file extension is a route of the app."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        file_path = path if Path(path).suffix else "index.html"
        response = await super().get_response(file_path, scope)
        is_hashed = file_path.startswith(HASHED_DIRECTORIES)
        response.headers["Cache-Control"] = (
            "max-age=31536000, immutable" if is_hashed else "no-cache"
        )
        return response


def create_web_app(build_directory: Path) -> ASGIApp:
    return GZipMiddleware(SinglePageApp(directory=build_directory), compresslevel=1)
