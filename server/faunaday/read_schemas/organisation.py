from uuid import UUID

from faunaday.core.enums import Module
from faunaday.core.schemas import RecordRead
from faunaday.models.animal import Species
from faunaday.models.organisation import BusinessType


class OrganisationRead(RecordRead):
    name: str
    business_types: list[BusinessType]
    modules: list[Module]
    booking_slug: str
    is_online_booking_enabled: bool
    booking_species: list[Species]
    are_reminders_enabled: bool
    created_by: UUID
