from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.errors import InvalidFieldError
from faunaday.core.time import get_date_interval, to_local_datetime
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.models.location import Location
from faunaday.models.register_entry import RegisterEntry
from faunaday.models.stay import RegisterEvent, Stay
from faunaday.read_schemas.stay import StayCorrection
from faunaday.resources.records import get_record, select_records

MAX_DAY_COUNT = 366

_TIME_COLUMNS = {RegisterEvent.IN: Stay.checked_in_at, RegisterEvent.OUT: Stay.checked_out_at}


@dataclass(frozen=True)
class Movement:
    """One check-in or check-out."""

    occurred_at: datetime
    timezone: str
    entry: RegisterEntry
    corrections: list[StayCorrection]

    @property
    def local_time(self) -> datetime:
        return to_local_datetime(self.occurred_at, self.timezone)


@dataclass(frozen=True)
class Register:
    letterhead: Letterhead
    # None when the register covers several locations.
    location_name: str | None
    first_date: date
    last_date: date
    movements: list[Movement]


def fetch_register(
    context: RequestContext, *, first_date: date, last_date: date, location_id: UUID | None
) -> Register:
    """The dates are inclusive, and local to each box's location."""
    _check_range(first_date, last_date)
    if location_id is None:
        locations = list(context.db_session.scalars(select_records(context, Location)))
    else:
        locations = [get_record(context, Location, location_id)]
    movements = [
        movement
        for location in locations
        for movement in _fetch_movements(context, location, first_date, last_date)
    ]
    movements.sort(key=lambda movement: movement.occurred_at)
    only_location = locations[0] if len(locations) == 1 else None
    return Register(
        letterhead=get_letterhead(context, only_location),
        location_name=only_location.name if only_location else None,
        first_date=first_date,
        last_date=last_date,
        movements=movements,
    )


def _check_range(first_date: date, last_date: date) -> None:
    day_count = (last_date - first_date).days + 1
    if day_count < 1:
        message = f"to={last_date} is before from={first_date}"
        raise InvalidFieldError("to", message, code="register_range_reversed")
    if day_count > MAX_DAY_COUNT:
        message = f"day_count={day_count} exceeds {MAX_DAY_COUNT}"
        raise InvalidFieldError("to", message, code="register_range_too_long")


def _fetch_movements(
    context: RequestContext, location: Location, first_date: date, last_date: date
) -> Iterator[Movement]:
    start = get_date_interval(first_date, location.timezone).start
    end = get_date_interval(last_date, location.timezone).end
    for event, time_column in _TIME_COLUMNS.items():
        # Not select_records: the register permission is enough, without boarding or calendar.
        statement = (
            select(RegisterEntry)
            .add_columns(time_column, Stay.corrections)
            .join(Stay)
            .where(Stay.org_id == context.org_id, time_column >= start, time_column < end)
            .where(RegisterEntry.event == event, RegisterEntry.location_id == location.id)
        )
        for entry, occurred_at, stay_corrections in context.db_session.execute(statement):
            corrections = [
                StayCorrection.model_validate(correction)
                for correction in stay_corrections
                if correction["event"] == event
            ]
            yield Movement(occurred_at, location.timezone, entry, corrections)
