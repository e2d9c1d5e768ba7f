from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from faunaday.core.enums import Module
from faunaday.core.fields import Name
from faunaday.core.schemas import UNCHANGED, RecordRead, RecordUpdate
from faunaday.organisations.models import BusinessType
from faunaday.organisations.modules import normalise_modules

BusinessTypes = Annotated[
    list[BusinessType],
    Field(min_length=1, max_length=20),
    AfterValidator(lambda business_types: list(dict.fromkeys(business_types))),
]
Modules = Annotated[list[Module], Field(max_length=20), AfterValidator(normalise_modules)]


class OrganisationRead(RecordRead):
    name: str
    business_types: list[BusinessType]
    modules: list[Module]
    booking_slug: str
    is_online_booking_enabled: bool
    are_reminders_enabled: bool
    created_by: UUID


class OrganisationUpdate(RecordUpdate):
    name: Name = UNCHANGED
    business_types: BusinessTypes = UNCHANGED
    modules: Modules = UNCHANGED
    is_online_booking_enabled: bool = UNCHANGED
    are_reminders_enabled: bool = UNCHANGED
