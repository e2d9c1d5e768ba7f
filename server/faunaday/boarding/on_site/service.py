import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.models.animal import Animal
from faunaday.models.box import Box
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.location import Location
from faunaday.models.stay import Stay, StayStatus
from faunaday.records.health_records.queries import select_current_health_records
from faunaday.resources.records import get_record, select_active_records

_SORT_KEY_DIGIT_COUNT = 12


@dataclass(frozen=True)
class Guest:
    stay: Stay
    box: Box
    animal: Animal
    client: Client | None
    vaccinations: Sequence[HealthRecord]


@dataclass(frozen=True)
class GuestList:
    letterhead: Letterhead
    location_name: str
    guests: Sequence[Guest]


def fetch_guest_list(context: RequestContext, *, location_id: UUID) -> GuestList:
    """Return the checked-in guests of a location, in box order."""
    location = get_record(context, Location, location_id)
    stays = (
        select_active_records(context, Stay)
        .join(Box, Box.id == Stay.box_id)
        .where(Stay.status == StayStatus.IN, Box.location_id == location.id)
    )
    vaccinations = context.db_session.scalars(
        select_current_health_records(context.org_id)
        .where(HealthRecord.kind == HealthRecordKind.VACCINATION)
        .where(HealthRecord.animal_id.in_(stays.with_only_columns(Stay.animal_id)))
        .order_by(HealthRecord.normalised_name)
    ).all()
    rows = context.db_session.execute(
        stays.add_columns(Box, Animal, Client)
        .join(Animal, Animal.id == Stay.animal_id)
        .outerjoin(Client, Client.id == Stay.client_id)
    )
    guests = [
        Guest(
            stay, box, animal, client, [row for row in vaccinations if row.animal_id == animal.id]
        )
        for stay, box, animal, client in rows
    ]
    guests.sort(key=lambda guest: (_get_natural_sort_key(guest.box.name), guest.animal.name))
    return GuestList(get_letterhead(context, location), location.name, guests)


def _get_natural_sort_key(name: str) -> str:
    """Sorts "Box 2" before "Box 10"."""
    return re.sub(r"\d+", lambda match: match[0].zfill(_SORT_KEY_DIGIT_COUNT), name.casefold())
