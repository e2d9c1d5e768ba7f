from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from faunaday.core.fields import (
    LONG_TEXT_MAX_LENGTH,
    LocalDate,
    LongText,
    OptionalLineText,
    WithoutNul,
)
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate
from faunaday.models.treatment_plan import PlanStatus
from faunaday.read_schemas.plan_session import Measurement
from faunaday.read_schemas.treatment_plan import PlanMeasure

MAX_MEASURE_COUNT = 4


def _check_unique_ids(
    items: Sequence[PlanMeasure | Measurement],
) -> Sequence[PlanMeasure | Measurement]:
    if len({item.measure_id for item in items}) < len(items):
        raise ValueError("Each measureId may occur only once")
    return items


Goal = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=LONG_TEXT_MAX_LENGTH),
    WithoutNul,
]
PlannedSessionCount = Annotated[int, Field(ge=1, le=100)]
Measures = Annotated[
    list[PlanMeasure], Field(max_length=MAX_MEASURE_COUNT), AfterValidator(_check_unique_ids)
]
Measurements = Annotated[
    list[Measurement], Field(max_length=MAX_MEASURE_COUNT), AfterValidator(_check_unique_ids)
]
RequestedStatus = Annotated[
    PlanStatus,
    Field(description="Only `stopped` is stored as sent. Otherwise the done sessions decide."),
]


class TreatmentPlanCreate(RecordCreate):
    animal_id: UUID
    goal: Goal
    planned_sessions: PlannedSessionCount
    status: RequestedStatus = PlanStatus.ACTIVE
    referring_vet: OptionalLineText = None
    consent_on: LocalDate | None = None
    home_exercises: LongText = ""
    measures: Measures = Field(default_factory=list)


class TreatmentPlanUpdate(RecordUpdate):
    goal: Goal = UNCHANGED
    planned_sessions: PlannedSessionCount = UNCHANGED
    status: RequestedStatus = UNCHANGED
    referring_vet: OptionalLineText = None
    consent_on: LocalDate | None = None
    home_exercises: LongText = UNCHANGED
    measures: Measures = UNCHANGED


class PlanSessionCreate(RecordCreate):
    """A session with an appointment takes that appointment's date."""

    plan_id: UUID
    appointment_id: UUID | None = None
    date: LocalDate
    notes: LongText = ""
    done: bool = False
    measurements: Measurements = Field(default_factory=list)


class PlanSessionUpdate(RecordUpdate):
    appointment_id: UUID | None = None
    date: LocalDate = UNCHANGED
    notes: LongText = UNCHANGED
    done: bool = UNCHANGED
    measurements: Measurements = UNCHANGED
