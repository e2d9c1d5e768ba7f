from datetime import date
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class PlanStatus(StrEnum):
    ACTIVE = auto()
    COMPLETED = auto()
    STOPPED = auto()


class StoredMeasure(TypedDict):
    measure_id: str
    name: str
    unit: str


class TreatmentPlan(SyncedRecord):
    __tablename__ = "treatment_plans"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("animal_id"))

    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    goal: Mapped[str]
    planned_sessions: Mapped[int]
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.ACTIVE)
    referring_vet: Mapped[str | None]
    consent_on: Mapped[date | None]
    home_exercises: Mapped[str] = mapped_column(default="", server_default="")
    measures: Mapped[list[StoredMeasure]] = mapped_column(JSON, default=list, server_default="[]")
