from fastapi import HTTPException
from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send


class MediaFileResponse(FileResponse):
    """Rejects a bad Range header in the error envelope, where FileResponse uses plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_unless_rejected(message: Message) -> None:
            if message["type"] == "http.response.start" and message["status"] >= 400:
                content_range = Headers(raw=message["headers"]).get("Content-Range")
                raise HTTPException(
                    message["status"],
                    "The Range header is malformed or lies outside the file",
                    {"Content-Range": content_range} if content_range else None,
                )
            await send(message)

        await super().__call__(scope, receive, send_unless_rejected)
