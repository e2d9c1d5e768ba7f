"""The chat's WebSocket. It polls the database, so it also sees the writes of other processes."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from faunaday.core.database import Database
from faunaday.core.dependencies import AppDatabase, AppSettings
from faunaday.core.errors import (
    UNAUTHORISED_CLOSE_CODE,
    ConflictError,
    ForbiddenError,
    NotFoundError,
    RateLimitError,
    UnauthorisedError,
)
from faunaday.models.support_message import SupportRole
from faunaday.resources.serialisation import serialise_record
from faunaday.support import conversations
from faunaday.support.cookies import check_origin, get_session_token
from faunaday.support.schemas import (
    PAGE_FRAME_ADAPTER,
    MessageFrame,
    MessageListFrame,
    MessageSequence,
    ReadFrame,
    RejectionFrame,
    SupportMessageRead,
)
from faunaday.support.sessions import get_participant

POLL_INTERVAL_SECONDS = 0.5

router = APIRouter()


@dataclass
class ChatConnection:
    """Every operation checks the session again, so the chat ends when its sign-in does."""

    database: Database
    role: SupportRole
    session_token: str
    conversation_id: UUID
    last_sequence: int

    def read_new_messages(self) -> MessageListFrame:
        with self.database.begin_read() as db_session:
            reader = get_participant(db_session, role=self.role, token=self.session_token)
            conversation = conversations.get_conversation(db_session, reader, self.conversation_id)
            messages = conversations.list_messages(
                db_session, conversation, after_sequence=self.last_sequence
            )
        if messages:
            self.last_sequence = messages[-1].sequence
        return MessageListFrame(
            messages=[serialise_record(None, row, SupportMessageRead) for row in messages]
        )

    def apply_frame(self, frame: MessageFrame | ReadFrame) -> None:
        with self.database.begin_write() as db_session:
            sender = get_participant(db_session, role=self.role, token=self.session_token)
            conversation = conversations.get_conversation(db_session, sender, self.conversation_id)
            if isinstance(frame, MessageFrame):
                conversations.add_message(
                    db_session, conversation, author=sender, message_id=frame.id, text=frame.text
                )
            else:
                conversations.mark_messages_read(
                    db_session, conversation, reader=sender, sequence=frame.sequence
                )


@router.websocket("/support/conversations/{conversation_id}")
async def stream_conversation(
    websocket: WebSocket,
    conversation_id: UUID,
    role: SupportRole,
    database: AppDatabase,
    settings: AppSettings,
    after_sequence: Annotated[MessageSequence, Query(alias="afterSequence")] = 0,
) -> None:
    try:
        check_origin(websocket, settings)
    except ForbiddenError:
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    await websocket.accept()
    session_token = get_session_token(websocket, role)
    connection = ChatConnection(database, role, session_token, conversation_id, after_sequence)
    with suppress(WebSocketDisconnect):
        try:
            await _send_frame(websocket, await database.run_task(connection.read_new_messages))
            while True:
                frame_text = await _relay_until_next_frame(websocket, connection)
                await _handle_frame(websocket, connection, frame_text)
        except (UnauthorisedError, NotFoundError):
            await websocket.close(UNAUTHORISED_CLOSE_CODE)


async def _relay_until_next_frame(websocket: WebSocket, connection: ChatConnection) -> str:
    """Send new messages to the page until the page sends a frame, and return that frame's text."""
    receiver = asyncio.create_task(websocket.receive())
    try:
        while not receiver.done():
            frame = await connection.database.run_task(connection.read_new_messages)
            if frame.messages:
                await _send_frame(websocket, frame)
            await asyncio.wait([receiver], timeout=POLL_INTERVAL_SECONDS)
    finally:
        receiver.cancel()
    event = receiver.result()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return event.get("text") or ""


async def _handle_frame(websocket: WebSocket, connection: ChatConnection, frame_text: str) -> None:
    try:
        frame = PAGE_FRAME_ADAPTER.validate_json(frame_text)
        await connection.database.run_task(partial(connection.apply_frame, frame))
    except ValidationError:
        await _send_frame(websocket, RejectionFrame(code="invalid_input"))
    except (ConflictError, RateLimitError) as error:
        await _send_frame(websocket, RejectionFrame(code=error.body.code))


async def _send_frame(websocket: WebSocket, frame: MessageListFrame | RejectionFrame) -> None:
    await websocket.send_text(frame.model_dump_json(by_alias=True))
