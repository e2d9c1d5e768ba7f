from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, TypeAdapter

from faunaday.core.fields import WithoutNul
from faunaday.core.schemas import ApiModel
from faunaday.models.support_message import SupportRole

MESSAGE_MAX_LENGTH = 4000

MessageSequence = Annotated[int, Field(ge=0, lt=2**31)]


class SupportLink(ApiModel):
    url: str


class MessageFrame(ApiModel):
    """Sent by the page. Sending the same id again stores nothing."""

    type: Literal["message"]
    id: UUID
    text: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MESSAGE_MAX_LENGTH),
        WithoutNul,
    ]


class ReadFrame(ApiModel):
    """Sent by the page once it has shown every message up to sequence."""

    type: Literal["read"]
    sequence: MessageSequence


PAGE_FRAME_ADAPTER: TypeAdapter[MessageFrame | ReadFrame] = TypeAdapter(MessageFrame | ReadFrame)


class SupportMessageRead(ApiModel):
    id: UUID
    sequence: int
    author_role: SupportRole
    author_name: str
    text: str
    created_at: datetime


class MessageListFrame(ApiModel):
    """Sent by the server on connection, and then for new messages from either side."""

    type: Literal["messages"] = "messages"
    messages: list[SupportMessageRead]


class RejectionFrame(ApiModel):
    """Sent by the server when it rejects the page's last frame."""

    type: Literal["rejection"] = "rejection"
    code: str
