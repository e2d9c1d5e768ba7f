from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class ConnectionBalancingMiddleware:
    """Ends keep-alive while this worker has more than max_active_requests.

    A connection stays with the worker that accepted it, and the kernel does not spread them
    evenly. When the client reconnects, an idle worker accepts it sooner than a busy one.
    """

    def __init__(self, app: ASGIApp, max_active_requests: int) -> None:
        self._app = app
        self._max_active_requests = max_active_requests
        self._active_request_count = 0

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        async def send_with_header(message: Message) -> None:
            is_busy = self._active_request_count > self._max_active_requests
            if message["type"] == "http.response.start" and is_busy:
                MutableHeaders(scope=message)["Connection"] = "close"
            await send(message)

        self._active_request_count += 1
        try:
            await self._app(scope, receive, send_with_header)
        finally:
            self._active_request_count -= 1
