from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from faunaday.core.fields import LONG_TEXT_MAX_LENGTH, LocalDate, LongText, WithoutNul
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate
from faunaday.models.treatment_plan import PlanStatus

Goal = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=LONG_TEXT_MAX_LENGTH),
    WithoutNul,
]
PlannedSessionCount = Annotated[int, Field(ge=1, le=100)]
RequestedStatus = Annotated[
    PlanStatus,
    Field(description="Only `stopped` is stored as sent. Otherwise the done sessions decide."),
]


class TreatmentPlanCreate(RecordCreate):
    animal_id: UUID
    goal: Goal
    planned_sessions: PlannedSessionCount
    status: RequestedStatus = PlanStatus.ACTIVE


class TreatmentPlanUpdate(RecordUpdate):
    goal: Goal = UNCHANGED
    planned_sessions: PlannedSessionCount = UNCHANGED
    status: RequestedStatus = UNCHANGED


class PlanSessionCreate(RecordCreate):
    """A session with an appointment takes that appointment's date."""

    plan_id: UUID
    appointment_id: UUID | None = None
    date: LocalDate
    notes: LongText = ""
    done: bool = False


class PlanSessionUpdate(RecordUpdate):
    appointment_id: UUID | None = None
    date: LocalDate = UNCHANGED
    notes: LongText = UNCHANGED
    done: bool = UNCHANGED
