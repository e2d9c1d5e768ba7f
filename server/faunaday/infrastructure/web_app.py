from pathlib import Path

from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

from faunaday.core.security_headers import PAGE_CONTENT_POLICY

HASHED_DIRECTORIES = ("_expo", "assets")
# React Native for Web writes inline styles, and media is shown from the device's own copy.
APP_CONTENT_POLICY = (
    f"{PAGE_CONTENT_POLICY}; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; "
    "media-src blob:; object-src blob:; frame-src blob:; connect-src 'self' blob:"
)


class SinglePageApp(StaticFiles):
    """Serves the web build. A path without a file extension is a route of the app."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        file_path = path if Path(path).suffix else "index.html"
        response = await super().get_response(file_path, scope)
        is_hashed = file_path.startswith(HASHED_DIRECTORIES)
        response.headers["Cache-Control"] = (
            "max-age=31536000, immutable" if is_hashed else "no-cache"
        )
        response.headers["Content-Security-Policy"] = APP_CONTENT_POLICY
        return response
