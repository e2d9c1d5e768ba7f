from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class TimeOff(SyncedRecord):
    """One person's absence (staff_user_id), or else a closure of one location (location_id)."""

    __tablename__ = "time_off"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("end"))

    location_id: Mapped[UUID | None] = mapped_column(create_reference("locations"))
    staff_user_id: Mapped[UUID | None]
    start: Mapped[datetime]
    end: Mapped[datetime]
    reason: Mapped[str] = mapped_column(default="")
