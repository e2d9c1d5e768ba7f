from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference
from faunaday.models.support_message import SupportRole


class SupportCredential(Base):
    """A random token that is valid until it expires or its sign-in ends."""

    __abstract__ = True

    auth_session_id: Mapped[UUID] = mapped_column(
        create_reference("auth_sessions", ondelete="CASCADE"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class SupportTicket(SupportCredential):
    """A single-use token that a browser exchanges for a support session."""

    __tablename__ = "support_tickets"


class SupportSession(SupportCredential):
    """The cookie of one browser."""

    __tablename__ = "support_sessions"

    role: Mapped[SupportRole]
