from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class SupportRole(StrEnum):
    USER = auto()
    AGENT = auto()


class MessageStatus(StrEnum):
    """The delivery state of a message."""

    UNREAD = auto()
    # Unread, and a notification mail has been enqueued.
    NOTIFIED = auto()
    READ = auto()


class SupportMessage(Base):
    __tablename__ = "support_messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        Index(None, "status", "conversation_id"),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        create_reference("support_conversations", ondelete="CASCADE")
    )
    # Counts from 1 within the conversation.
    sequence: Mapped[int]
    author_role: Mapped[SupportRole]
    author_name: Mapped[str]
    text: Mapped[str]
    status: Mapped[MessageStatus] = mapped_column(default=MessageStatus.UNREAD)
