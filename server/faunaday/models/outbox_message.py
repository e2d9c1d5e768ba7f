from datetime import datetime
from enum import IntEnum
from uuid import UUID

from sqlalchemy import JSON, false
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base
from faunaday.core.time import get_current_time


class MailPriority(IntEnum):
    """The lowest value is sent first."""

    ACCOUNT = 0
    STAFF = 1
    CLIENT = 2


class OutboxMessage(Base):
    """Mail waiting for delivery. The row is deleted once the SMTP server accepts it."""

    __tablename__ = "outbox_messages"

    # The organisation on whose behalf it is sent.
    org_id: Mapped[UUID | None]
    # The client who is marked if the mail server rejects the recipient.
    client_id: Mapped[UUID | None]
    # The request whose visitor a notice to an owner names.
    booking_request_id: Mapped[UUID | None]
    # True for client mail that waits for a confirmed owner, or for a daily limit to allow it.
    is_held: Mapped[bool] = mapped_column(default=False, server_default=false())
    priority: Mapped[int] = mapped_column(server_default="0")
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    calendar_body: Mapped[str | None]
    pdf_name: Mapped[str | None]
    pdf_content: Mapped[bytes | None]
    headers: Mapped[dict[str, str]] = mapped_column(JSON, default=dict)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
