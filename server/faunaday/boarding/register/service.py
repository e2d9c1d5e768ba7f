from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from faunaday.access.context import RequestContext
from faunaday.core.errors import InvalidFieldError
from faunaday.core.time import get_date_interval, to_local_datetime
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.models.animal import Animal, Sex, Species
from faunaday.models.box import Box
from faunaday.models.client import Client
from faunaday.models.location import Location
from faunaday.models.stay import Stay, StayKind, StayStatus
from faunaday.resources.records import get_record, select_records

MAX_DAY_COUNT = 366

_TIME_COLUMNS = {StayStatus.IN: Stay.checked_in_at, StayStatus.OUT: Stay.checked_out_at}


class Movement(NamedTuple):
    """One check-in or check-out."""

    occurred_at: datetime
    timezone: str
    direction: StayStatus
    animal_name: str
    client_name: str | None
    box_name: str
    kind: StayKind
    species: Species
    breed: str | None
    sex: Sex
    birth_date: date | None
    microchip: str | None
    client_address: str | None
    client_phone: str | None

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
    for direction, time_column in _TIME_COLUMNS.items():
        # Not select_records: the register permission is enough, without boarding or calendar.
        statement = (
            select(
                time_column.label("occurred_at"),
                Animal.name.label("animal_name"),
                func.trim(Client.first_name + " " + Client.last_name).label("client_name"),
                Box.name.label("box_name"),
                Stay.kind,
                Animal.species,
                Animal.breed,
                Animal.sex,
                Animal.birth_date,
                Animal.microchip,
                Client.address.label("client_address"),
                Client.phone.label("client_phone"),
            )
            .join_from(Stay, Box, Box.id == Stay.box_id)
            .join(Animal, Animal.id == Stay.animal_id)
            .outerjoin(Client, Client.id == Animal.client_id)
            .where(Stay.org_id == context.org_id, Box.location_id == location.id)
            .where(time_column >= start, time_column < end)
        )
        for row in context.db_session.execute(statement):
            yield Movement(timezone=location.timezone, direction=direction, **row._asdict())
