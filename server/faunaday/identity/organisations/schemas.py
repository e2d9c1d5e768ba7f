from typing import Annotated

from pydantic import AfterValidator, Field

from faunaday.core.enums import Module
from faunaday.core.fields import LongText, Name, OptionalEmail, OptionalShortText
from faunaday.core.money import CurrencyCode, PriceMinor
from faunaday.core.schemas import UNCHANGED, RecordUpdate
from faunaday.core.weights import WeightUnit
from faunaday.identity.organisations.countries import CountryCode
from faunaday.identity.organisations.modules import normalise_modules
from faunaday.models.animal import Species
from faunaday.models.organisation import BusinessType
from faunaday.models.stay import StayKind
from faunaday.read_schemas.organisation import RequiredVaccination

BusinessTypes = Annotated[
    list[BusinessType],
    Field(min_length=1, max_length=20),
    AfterValidator(lambda business_types: list(dict.fromkeys(business_types))),
]
BookingSpecies = Annotated[
    list[Species],
    Field(min_length=1, max_length=20),
    AfterValidator(lambda values: [species for species in Species if species in values]),
]
BookingStayKinds = Annotated[
    list[StayKind],
    Field(max_length=20),
    AfterValidator(lambda values: [kind for kind in StayKind if kind in values]),
]
Modules = Annotated[list[Module], Field(max_length=20), AfterValidator(normalise_modules)]
RequiredVaccinations = Annotated[list[RequiredVaccination], Field(max_length=100)]


class OrganisationUpdate(RecordUpdate):
    name: Name = UNCHANGED
    country_code: CountryCode | None = None
    weight_unit: WeightUnit | None = Field(default=None, description="Null follows the country.")
    phone: OptionalShortText = None
    email: OptionalEmail = None
    document_footer: OptionalShortText = None
    buyer_advice: LongText = ""
    business_types: BusinessTypes = UNCHANGED
    modules: Modules = UNCHANGED
    is_online_booking_enabled: bool = UNCHANGED
    booking_species: BookingSpecies = UNCHANGED
    booking_stay_kinds: BookingStayKinds = UNCHANGED
    are_reminders_enabled: bool = UNCHANGED
    required_vaccinations: RequiredVaccinations = UNCHANGED
    is_setup_dismissed: bool = UNCHANGED
    currency: CurrencyCode = UNCHANGED
    night_price_minor: PriceMinor | None = None
    daycare_price_minor: PriceMinor | None = None
    are_prices_shown_online: bool = UNCHANGED
