"""Labels for an animal's fields in documents. None means that the label is omitted."""

from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.models.animal import Sex, Species
from faunaday.models.client import Client
from faunaday.resources.records import get_record

_SEX_LABELS = {Sex.MALE: "Male", Sex.FEMALE: "Female"}


def get_sex_label(sex: Sex) -> str | None:
    return _SEX_LABELS.get(sex)


def get_species_label(species: Species) -> str | None:
    return None if species == Species.OTHER else species.capitalize()


def fetch_client_name(context: RequestContext, client_id: UUID | None) -> str | None:
    return get_record(context, Client, client_id).full_name if client_id else None
