import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from faunaday.core.dependencies import AppSettings
from faunaday.core.errors import UnauthorisedError
from faunaday.core.tokens import decode_access_token
from faunaday.sync.notifier import Subscription, VersionNotifier
from faunaday.sync.schemas import SubscriptionRequest

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
UNAUTHORISED_CLOSE_CODE = 4401
FORBIDDEN_CLOSE_CODE = 4403

router = APIRouter()


@router.websocket("/sync/notifications")
async def stream_notifications(websocket: WebSocket, settings: AppSettings) -> None:
    """Receive a SubscriptionRequest, then send {"syncVersion": n} now and on every change."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), FIRST_MESSAGE_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        request = SubscriptionRequest.model_validate_json(message.get("text") or "")
        claims = decode_access_token(request.access_token, settings)
    except (TimeoutError, ValidationError, UnauthorisedError):
        await websocket.close(UNAUTHORISED_CLOSE_CODE)
        return

    notifier: VersionNotifier = websocket.app.state.notifier
    with notifier.add_subscription(
        auth_session_id=claims.auth_session_id, org_id=request.organisation_id
    ) as subscription:
        sender = asyncio.create_task(_send_versions(websocket, subscription))
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


async def _send_versions(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while await subscription.changed.wait():
            subscription.changed.clear()
            if subscription.sync_version is None:
                await websocket.close(FORBIDDEN_CLOSE_CODE)
                return
            await websocket.send_json({"syncVersion": subscription.sync_version})
