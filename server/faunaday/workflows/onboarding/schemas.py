from faunaday.core.fields import Name
from faunaday.core.schemas import RecordCreate
from faunaday.identity.locations.schemas import LocationCreate
from faunaday.identity.organisations.countries import CountryCode
from faunaday.identity.organisations.schemas import BusinessTypes


class OrganisationCreate(RecordCreate):
    name: Name
    country_code: CountryCode | None = None
    business_types: BusinessTypes
    location: LocationCreate
    is_billing_enabled: bool = False
