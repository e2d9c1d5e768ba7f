import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("faunaday.requests")


class RequestLogMiddleware:
    """Logs each request by its route's template, because a real URL can hold a token or a name."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        started_at = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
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
