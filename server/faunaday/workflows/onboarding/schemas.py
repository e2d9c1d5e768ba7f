from faunaday.core.fields import Name
from faunaday.core.schemas import RecordCreate
from faunaday.identity.locations.schemas import LocationCreate
from faunaday.identity.organisations.schemas import BusinessTypes


class OrganisationCreate(RecordCreate):
    name: Name
    business_types: BusinessTypes
    location: LocationCreate
