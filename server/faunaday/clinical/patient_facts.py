from faunaday.access.context import RequestContext
from faunaday.infrastructure.documents.formatting import format_date
from faunaday.models.animal import Animal
from faunaday.records.animals.labels import fetch_client_name, get_sex_label, get_species_label


def list_patient_facts(context: RequestContext, animal: Animal) -> list[tuple[str, str | None]]:
    """Identify the animal at the top of a clinical document."""
    return [
        ("Owner", fetch_client_name(context, animal)),
        ("Species", get_species_label(animal.species)),
        ("Breed", animal.breed),
        ("Sex", get_sex_label(animal.sex)),
        ("Born", format_date(animal.birth_date) if animal.birth_date else None),
        ("Microchip", animal.microchip),
    ]
