import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.read_schemas.treatment_plan import MeasureId


class Measurement(ApiModel):
    measure_id: MeasureId
    value: Annotated[
        float,
        Field(ge=-99_999, le=99_999, allow_inf_nan=False, description="Rounded to 2 decimals."),
        AfterValidator(lambda value: round(value, 2)),
    ]


class PlanSessionRead(RecordRead):
    plan_id: UUID
    appointment_id: UUID | None
    date: dt.date
    notes: str
    done: bool
    measurements: list[Measurement]
