"""Switches that make the API slow, unreachable or rejecting."""

import asyncio

from pydantic import BaseModel, Field
from starlette.responses import JSONResponse, PlainTextResponse
from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.websockets import WebSocketClose

UNAFFECTED_PATH_SEGMENTS = ("dev", "app")
WRITE_METHODS = ("POST", "PUT", "PATCH", "DELETE")
CORS_HEADERS = {"Access-Control-Allow-Origin": "*"}


class FaultSwitches(BaseModel):
    delay_seconds: float = Field(default=0, ge=0, le=60)
    is_offline: bool = False
    is_rejecting: bool = False


class FaultMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if (
            scope["type"] == "lifespan"
            or scope["path"].split("/")[1] in UNAFFECTED_PATH_SEGMENTS
            or scope.get("method") == "OPTIONS"
        ):
            await self._app(scope, receive, send)
            return

        switches: FaultSwitches = scope["app"].state.fault_switches
        await asyncio.sleep(switches.delay_seconds)
        await self._select_handler(scope, switches)(scope, receive, send)

    def _select_handler(self, scope: Scope, switches: FaultSwitches) -> ASGIApp:
        if switches.is_offline:
            return (
                WebSocketClose()
                if scope["type"] == "websocket"
                else PlainTextResponse("Offline", 502)
            )
        if (
            switches.is_rejecting
            and scope.get("method") in WRITE_METHODS
            and not scope["path"].startswith("/auth/")
        ):
            body = {"code": "permission_denied", "message": "Rejected because is_rejecting=true"}
            return JSONResponse(body, 403, CORS_HEADERS)
        return self._app
