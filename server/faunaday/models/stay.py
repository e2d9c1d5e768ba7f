from datetime import datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON, BigInteger, event
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class StayKind(StrEnum):
    BOARDING = auto()
    DAYCARE = auto()


class StayStatus(StrEnum):
    RESERVED = auto()
    IN = auto()
    OUT = auto()
    CANCELLED = auto()


class RegisterEvent(StrEnum):
    IN = auto()
    OUT = auto()


class CareKind(StrEnum):
    FOOD = auto()
    MEDICINE = auto()


class Round(StrEnum):
    MORNING = auto()
    MIDDAY = auto()
    EVENING = auto()


class StoredCareLine(TypedDict):
    id: str
    kind: CareKind
    name: str
    directions: str
    rounds: list[Round]
    confirmed_at: str | None


class StoredBoxMove(TypedDict):
    from_box_id: str
    moved_at: str


class StoredStayCorrection(TypedDict):
    event: str
    previous_time: str
    corrected_time: str
    reason: str
    author_id: str
    author_name: str
    created_at: str


class Stay(SyncedRecord):
    __tablename__ = "stays"
    __table_args__ = (
        create_scoped_index("sync_version"),
        create_scoped_index("animal_id"),
        create_scoped_index("box_id", "status"),
        create_scoped_index("planned_out", "planned_in"),
        create_scoped_index("checked_in_at"),
        create_scoped_index("duration_days"),
        create_scoped_index(
            "checked_out_at", "checked_in_at", "planned_in", "planned_out", name="ix_stays_times"
        ),
    )

    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    # The animal's client at the time of the stay.
    client_id: Mapped[UUID | None] = mapped_column(create_reference("clients"))
    # Shared by the stays of one repeat.
    series_id: Mapped[UUID | None]
    # The current box. box_moves has the earlier ones.
    box_id: Mapped[UUID] = mapped_column(create_reference("boxes"))
    kind: Mapped[StayKind]
    planned_in: Mapped[datetime]
    planned_out: Mapped[datetime]
    checked_in_at: Mapped[datetime | None]
    checked_out_at: Mapped[datetime | None]
    # Set while the stay is cancelled only because its animal was deleted, at that instant.
    animal_deleted_at: Mapped[datetime | None]
    status: Mapped[StayStatus] = mapped_column(default=StayStatus.RESERVED)
    care_notes: Mapped[str] = mapped_column(default="")
    # The price of a night or of the daycare day when the stay was booked.
    rate_minor: Mapped[int | None] = mapped_column(BigInteger)
    # A total that was set by hand. It replaces the one that rate_minor gives.
    price_minor: Mapped[int | None] = mapped_column(BigInteger)
    # The first check-in of the stays that this one continues. Its charge covers them too.
    priced_from: Mapped[datetime | None]
    care_lines: Mapped[list[StoredCareLine]] = mapped_column(
        JSON, default=list, server_default="[]"
    )
    # Both lists are in order of time.
    box_moves: Mapped[list[StoredBoxMove]] = mapped_column(JSON, default=list)
    corrections: Mapped[list[StoredStayCorrection]] = mapped_column(JSON, default=list)
    # Exceeds both the planned and the actual duration. Range queries bound their scan with it.
    duration_days: Mapped[int]


@event.listens_for(Stay, "before_insert")
@event.listens_for(Stay, "before_update")
def _store_duration(_mapper: object, _connection: object, stay: Stay) -> None:
    duration = stay.planned_out - stay.planned_in
    if stay.checked_in_at and stay.checked_out_at:
        duration = max(duration, stay.checked_out_at - stay.checked_in_at)
    stay.duration_days = duration.days + 1


OPEN_STATUSES = (StayStatus.RESERVED, StayStatus.IN)
