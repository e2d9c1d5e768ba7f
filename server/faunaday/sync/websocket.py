import asyncio
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from faunaday.core.dependencies import AppSettings
from faunaday.core.errors import UNAUTHORISED_CLOSE_CODE, UnauthorisedError
from faunaday.core.tokens import decode_access_token
from faunaday.sync.notifier import Subscription, VersionNotifier
from faunaday.sync.schemas import SubscriptionRequest

FIRST_MESSAGE_TIMEOUT_SECONDS = 10
# A device replaces a connection that is idle for 60 seconds.
HEARTBEAT_INTERVAL_SECONDS = 25
FORBIDDEN_CLOSE_CODE = 4403

router = APIRouter()


@router.websocket("/sync/notifications")
async def stream_notifications(
    websocket: WebSocket,
    settings: AppSettings,
    include_org_ids: Annotated[bool, Query(alias="includeOrgIds")] = False,
) -> None:
    """Receive a SubscriptionRequest, then send {"syncVersion": n} on every change and heartbeat.

    With includeOrgIds, each message also lists all of the user's organisations as "orgIds".
    """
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
        sender = asyncio.create_task(
            _send_versions(websocket, subscription, include_org_ids=include_org_ids)
        )
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            sender.cancel()


async def _send_versions(
    websocket: WebSocket, subscription: Subscription, *, include_org_ids: bool
) -> None:
    with suppress(WebSocketDisconnect):
        await subscription.changed.wait()
        while subscription.sync_version is not None:
            subscription.changed.clear()
            message: dict[str, object] = {"syncVersion": subscription.sync_version}
            if include_org_ids:
                message["orgIds"] = sorted(map(str, subscription.member_org_ids))
            await websocket.send_json(message)
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await subscription.changed.wait()
        await websocket.close(FORBIDDEN_CLOSE_CODE)
