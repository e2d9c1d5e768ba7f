from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from faunaday.core.fields import Name, WithoutNul
from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.treatment_plan import PlanStatus

MeasureId = Annotated[str, StringConstraints(pattern=r"^[0-9a-z-]{1,36}$")]


class PlanMeasure(ApiModel):
    """A quantity that the plan's sessions record."""

    measure_id: MeasureId
    name: Name
    unit: Annotated[str, StringConstraints(strip_whitespace=True, max_length=10), WithoutNul]


class TreatmentPlanRead(RecordRead):
    animal_id: UUID
    goal: str
    planned_sessions: int
    status: PlanStatus
    referring_vet: str | None
    consent_on: date | None
    home_exercises: str
    measures: list[PlanMeasure]
