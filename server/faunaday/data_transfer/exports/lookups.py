from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from faunaday.core.money import FALLBACK_CURRENCY
from faunaday.core.schemas import RecordRead
from faunaday.data_transfer.exports.source import ExportSource
from faunaday.models.animal import Animal
from faunaday.models.box import Box
from faunaday.models.client import Client
from faunaday.models.litter import Litter
from faunaday.models.location import Location
from faunaday.models.membership import Membership
from faunaday.models.organisation import Organisation
from faunaday.models.treatment_type import TreatmentType


@dataclass(frozen=True)
class Lookups:
    """The display name and the time zone for each record id."""

    names_by_id: dict[UUID, str]
    # Keyed by location and by box. The first entry is the organisation's first location.
    timezones_by_id: dict[UUID, str]
    currency: str

    def get_timezone(self, record: RecordRead) -> str:
        values = vars(record)
        key = values.get("location_id") or values.get("box_id") or record.id
        return self.timezones_by_id.get(key) or next(iter(self.timezones_by_id.values()))


def load_lookups(source: ExportSource) -> Lookups:
    names_by_id: dict[UUID, str] = {}
    for model, id_column, name_column in (
        (Animal, Animal.id, Animal.name),
        (Box, Box.id, Box.name),
        (Client, Client.id, Client.first_name + " " + Client.last_name),
        (Litter, Litter.id, Litter.name),
        (Location, Location.id, Location.name),
        (Membership, Membership.user_id, Membership.display_name),
        (TreatmentType, TreatmentType.id, TreatmentType.name),
    ):
        for record_id, name in source.fetch_rows(model, select(id_column, name_column)):
            names_by_id[record_id] = name.strip()

    statement = select(Location.id, Location.timezone).order_by(Location.created_at)
    timezones_by_id = {row.id: row.timezone for row in source.fetch_rows(Location, statement)}
    for box_id, location_id in source.fetch_rows(Box, select(Box.id, Box.location_id)):
        timezones_by_id[box_id] = timezones_by_id[location_id]
    [(currency,)] = source.fetch_rows(Organisation, select(Organisation.currency))
    return Lookups(names_by_id, timezones_by_id, currency or FALLBACK_CURRENCY)
