"""How documents describe an animal. None means that there is nothing to print."""

from faunaday.access.context import RequestContext
from faunaday.models.animal import Animal, Sex, Species
from faunaday.models.client import Client
from faunaday.resources.records import get_record

_SEX_LABELS = {Sex.MALE: "Male", Sex.FEMALE: "Female"}


def get_sex_label(sex: Sex) -> str | None:
    return _SEX_LABELS.get(sex)


def get_species_label(species: Species) -> str | None:
    return None if species == Species.OTHER else species.capitalize()


def fetch_client_name(context: RequestContext, animal: Animal) -> str | None:
    if animal.client_id is None:
        return None
    client = get_record(context, Client, animal.client_id)
    return f"{client.first_name} {client.last_name}".strip()
