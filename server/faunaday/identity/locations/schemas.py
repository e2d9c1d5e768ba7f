from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from faunaday.core.fields import Name, OptionalLineText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate
from faunaday.read_schemas.location import HoursRule, LocationRead


@cache
def _get_timezone_names() -> set[str]:
    # These two name no region, and a device's Intl API throws on them.
    return available_timezones() - {"Factory", "localtime"}


def _check_timezone(timezone: str) -> str:
    if timezone not in _get_timezone_names():
        raise ValueError(f"timezone={timezone!r} is not an IANA time zone")
    return timezone


Timezone = Annotated[Name, AfterValidator(_check_timezone)]
HoursRuleList = Annotated[list[HoursRule], Field(max_length=140)]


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
    hours_rules: HoursRuleList = UNCHANGED


class HoursRules(ApiModel):
    rules: HoursRuleList


class LocationHoursRead(LocationRead):
    """The location, with its hours also under the name that a PUT sends them by."""

    rules: list[HoursRule] = Field(validation_alias="hours_rules")
