from enum import StrEnum, auto
from typing import TypedDict

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_scoped_index


class HoursKind(StrEnum):
    OPENING = auto()
    BOOKABLE = auto()


# weekday 0 is Monday. "from" and "to" are local times such as "09:00"; "to" may be "24:00".
StoredHoursRule = TypedDict(
    "StoredHoursRule", {"kind": HoursKind, "weekday": int, "from": str, "to": str}
)


class Location(SyncedRecord):
    __tablename__ = "locations"
    __table_args__ = (create_scoped_index("sync_version"),)

    name: Mapped[str]
    timezone: Mapped[str]
    address: Mapped[str | None]
    allow_same_day_changeover: Mapped[bool] = mapped_column(default=False)
    # The rules are validated, replaced and synced as a whole, so they are one value.
    hours_rules: Mapped[list[StoredHoursRule]] = mapped_column(JSON, default=list)
