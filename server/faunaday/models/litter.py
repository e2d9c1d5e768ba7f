from datetime import date
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class Litter(SyncedRecord):
    __tablename__ = "litters"
    __table_args__ = (create_scoped_index("sync_version"),)

    name: Mapped[str]
    dam_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    sire_id: Mapped[UUID | None] = mapped_column(create_reference("animals"))
    mated_on: Mapped[date | None]
    # ISO dates.
    later_mating_dates: Mapped[list[str]] = mapped_column(JSON, default=list)
    due_on: Mapped[date | None]
    born_on: Mapped[date | None]
    leaves_on: Mapped[date | None]
    notes: Mapped[str] = mapped_column(default="")
