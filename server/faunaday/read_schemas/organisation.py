from uuid import UUID

from faunaday.core.enums import Module
from faunaday.core.fields import Name
from faunaday.core.schemas import ApiModel, RecordRead, declare_upgrade_default
from faunaday.core.weights import WeightUnit
from faunaday.models.animal import Species
from faunaday.models.organisation import BusinessType
from faunaday.models.stay import StayKind


class RequiredVaccination(ApiModel):
    species: Species
    name: Name


class OrganisationRead(RecordRead):
    name: str
    country_code: str | None
    weight_unit: WeightUnit | None
    phone: str | None
    email: str | None
    document_footer: str | None
    buyer_advice: str
    logo_id: UUID | None
    business_types: list[BusinessType]
    modules: list[Module]
    booking_slug: str
    is_online_booking_enabled: bool
    booking_species: list[Species] = declare_upgrade_default(list(Species))
    booking_stay_kinds: list[StayKind] = declare_upgrade_default(list(StayKind))
    are_reminders_enabled: bool
    required_vaccinations: list[RequiredVaccination]
    is_setup_dismissed: bool
    currency: str | None
    night_price_minor: int | None = None
    daycare_price_minor: int | None = None
    are_prices_shown_online: bool
    created_by: UUID
