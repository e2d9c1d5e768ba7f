from faunaday.access.context import RequestContext
from faunaday.access.records import get_record
from faunaday.animals.models import Animal, Sex, Species
from faunaday.clients.models import Client
from faunaday.documents.formatting import format_date

_SEX_LABELS = {Sex.MALE: "Male", Sex.FEMALE: "Female"}


def list_patient_facts(context: RequestContext, animal: Animal) -> list[tuple[str, str | None]]:
    """Identify the animal at the top of a clinical document."""
    client = get_record(context, Client, animal.client_id) if animal.client_id else None
    return [
        ("Owner", f"{client.first_name} {client.last_name}" if client else None),
        ("Species", None if animal.species == Species.OTHER else animal.species.capitalize()),
        ("Breed", animal.breed),
        ("Sex", _SEX_LABELS.get(animal.sex)),
        ("Born", format_date(animal.birth_date) if animal.birth_date else None),
        ("Microchip", animal.microchip),
    ]
