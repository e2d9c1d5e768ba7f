from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class PlanStatus(StrEnum):
    ACTIVE = auto()
    COMPLETED = auto()
    STOPPED = auto()


class TreatmentPlan(SyncedRecord):
    __tablename__ = "treatment_plans"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("animal_id"))

    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    goal: Mapped[str]
    planned_sessions: Mapped[int]
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.ACTIVE)
