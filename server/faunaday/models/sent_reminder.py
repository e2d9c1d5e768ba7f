from datetime import date
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference


class SentReminder(Base):
    """Written with the reminder's mail. A record that moves to another date is reminded again."""

    __tablename__ = "sent_reminders"
    __table_args__ = (UniqueConstraint("org_id", "due_on", "record_id"),)

    org_id: Mapped[UUID] = mapped_column(create_reference("organisations", ondelete="CASCADE"))
    # An appointment, a stay or a health record.
    record_id: Mapped[UUID]
    due_on: Mapped[date]
