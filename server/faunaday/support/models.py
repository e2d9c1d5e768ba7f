from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class SupportRole(StrEnum):
    USER = auto()
    AGENT = auto()


class MessageStatus(StrEnum):
    """How far a message has got with its recipient."""

    UNREAD = auto()
    # Still unread, and the recipient has been told by email.
    NOTIFIED = auto()
    READ = auto()


class SupportAgent(Base):
    """Lets a user read and answer every conversation on this server."""

    __tablename__ = "support_agents"

    user_id: Mapped[UUID] = mapped_column(
        create_reference("users", ondelete="CASCADE"), unique=True
    )


class SupportCredential(Base):
    """A random token that is valid until it expires or its sign-in ends."""

    __abstract__ = True

    auth_session_id: Mapped[UUID] = mapped_column(
        create_reference("auth_sessions", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class SupportTicket(SupportCredential):
    """Carries the app's sign-in to the browser, once."""

    __tablename__ = "support_tickets"


class SupportSession(SupportCredential):
    """The cookie of one browser."""

    __tablename__ = "support_sessions"

    role: Mapped[SupportRole]


class SupportConversation(Base):
    """Everything that one user and the agents have written to each other."""

    __tablename__ = "support_conversations"

    user_id: Mapped[UUID] = mapped_column(
        create_reference("users", ondelete="CASCADE"), unique=True
    )
    message_count: Mapped[int] = mapped_column(default=0)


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
