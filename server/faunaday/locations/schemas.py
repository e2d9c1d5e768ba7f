from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from faunaday.core.fields import Name, OptionalLineText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordRead, RecordUpdate
from faunaday.locations.models import HoursKind


@cache
def _get_timezone_names() -> set[str]:
    # These two name no region, and a device's Intl API throws on them.
    return available_timezones() - {"Factory", "localtime"}


def _check_timezone(timezone: str) -> str:
    if timezone not in _get_timezone_names():
        raise ValueError(f"timezone={timezone!r} is not an IANA time zone")
    return timezone


Timezone = Annotated[Name, AfterValidator(_check_timezone)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]


class HoursRule(ApiModel):
    kind: HoursKind
    weekday: int = Field(ge=0, le=6, description="0 is Monday.")
    from_time: ClockTime = Field(alias="from")
    to_time: ClockTime = Field(alias="to")


class LocationRead(RecordRead):
    name: str
    timezone: str
    address: str | None
    allow_same_day_changeover: bool
    hours_rules: list[HoursRule]


class LocationCreate(RecordCreate):
    name: Name
    timezone: Timezone
    address: OptionalLineText = None
    allow_same_day_changeover: bool = False


class LocationUpdate(RecordUpdate):
    name: Name = UNCHANGED
    timezone: Timezone = UNCHANGED
    address: OptionalLineText = None
    allow_same_day_changeover: bool = UNCHANGED


class HoursRules(ApiModel):
    rules: list[HoursRule] = Field(max_length=140)


class LocationHoursRead(LocationRead):
    """The location, with its hours also under the name that a PUT sends them by."""

    rules: list[HoursRule] = Field(validation_alias="hours_rules")
