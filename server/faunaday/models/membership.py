from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON, UniqueConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.enums import Permission, Role
from faunaday.core.models import SyncedRecord, create_scoped_index


class MembershipStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REVOKED = auto()


# As StoredHoursRule. The times are on the clock of whichever location the person works at.
StoredWorkingHoursRule = TypedDict(
    "StoredWorkingHoursRule", {"weekday": int, "from": str, "to": str}
)


class Membership(SyncedRecord):
    """A user's role in one organisation. Its copy of the name outlives a deleted account."""

    __tablename__ = "memberships"
    __table_args__ = (create_scoped_index("sync_version"), UniqueConstraint("org_id", "user_id"))

    user_id: Mapped[UUID] = mapped_column(index=True)
    display_name: Mapped[str]
    # Printed after the name in a signature, such as a degree or a licence number.
    credentials: Mapped[str | None]
    email: Mapped[str]
    is_email_confirmed: Mapped[bool] = mapped_column(default=False, server_default=true())
    role: Mapped[Role]
    permissions: Mapped[list[Permission]] = mapped_column(JSON)
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    is_bookable_online: Mapped[bool] = mapped_column(default=True)
    takes_appointments: Mapped[bool] = mapped_column(default=True, server_default=true())
    # Empty for a person who works whenever a location is open.
    working_hours: Mapped[list[StoredWorkingHoursRule]] = mapped_column(
        JSON, default=list, server_default="[]"
    )
