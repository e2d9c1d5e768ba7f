from datetime import date
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class WeightEntry(SyncedRecord):
    __tablename__ = "weight_entries"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("animal_id"))

    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    measured_on: Mapped[date]
    weight_kg: Mapped[float]
