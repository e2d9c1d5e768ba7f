from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from faunaday.core.error_handlers import create_error_response
from faunaday.core.schemas import ErrorResponse

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_BYTES = MEGABYTE


class BodyLimitMiddleware:
    """Limits request bodies per path.

    Starlette's middleware counts streamed bytes, but rejects an oversized Content-Length in plain
    text, which a device would retry forever. That case is answered here, in the error envelope.
    """

    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        max_bytes = self._max_bytes_by_path.get(scope["path"], DEFAULT_MAX_BODY_BYTES)
        content_length = int(Headers(scope=scope).get("content-length", "0"))
        if content_length > max_bytes:
            message = f"Content-Length={content_length} exceeds max_bytes={max_bytes}"
            response = create_error_response(
                413, ErrorResponse(code="content_too_large", message=message)
            )
            await response(scope, receive, send)
            return

        await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)
