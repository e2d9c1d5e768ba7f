from typing import Annotated

from pydantic import ConfigDict, Field, StringConstraints

from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.location import HoursKind

ClockTime = Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


class WeekdayRange(ApiModel):
    # model_dump returns the stored form, whose keys are "from" and "to".
    model_config = ConfigDict(serialize_by_alias=True)

    weekday: int = Field(ge=0, le=6, description="0 is Monday.")
    from_time: ClockTime = Field(alias="from")
    to_time: ClockTime = Field(alias="to")


class HoursRule(WeekdayRange):
    kind: HoursKind


class LocationRead(RecordRead):
    name: str
    timezone: str
    address: str | None
    allow_same_day_changeover: bool
    hours_rules: list[HoursRule]
