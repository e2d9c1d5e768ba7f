import logging
import secrets
import time
from contextvars import ContextVar
from uuid import UUID

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("faunaday.requests")

REQUEST_ID_HEADER = "X-Request-Id"

_request_ids: ContextVar[str] = ContextVar("request_ids", default="")


def add_request_ids(record: logging.LogRecord) -> bool:
    """A logging filter that provides %(request_ids)s, which is empty outside a request."""
    record.request_ids = _request_ids.get()
    return True


class RequestLogMiddleware:
    """Logs each request by its route's template, because a real URL can hold a token or a name."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        started_at = time.perf_counter()
        request_id = secrets.token_hex(8)
        # Not reset, so that uvicorn's log of an unhandled exception has the ids too.
        _request_ids.set(f" request_id={request_id} org_id={_parse_org_id(scope)}")

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
                route_template = getattr(scope.get("route"), "path", "(no route)")
                duration_ms = (time.perf_counter() - started_at) * 1000
                logger.info(
                    "%s %s %d %.0f ms",
                    scope["method"],
                    route_template,
                    message["status"],
                    duration_ms,
                )
            await send(message)

        await self._app(scope, receive, send_and_log)


def _parse_org_id(scope: Scope) -> UUID | None:
    try:
        return UUID(Headers(scope=scope).get("X-Organisation-Id", ""))
    except ValueError:
        return None
