from faunaday.infrastructure.documents.formatting import format_date
from faunaday.models.animal import Animal
from faunaday.read_schemas.visit_report import PatientDetails
from faunaday.records.animals.labels import get_sex_label, get_species_label


def build_patient_details(animal: Animal, *, client_name: str | None) -> PatientDetails:
    return PatientDetails(
        animal_name=animal.name,
        client_name=client_name,
        species=animal.species,
        breed=animal.breed,
        sex=animal.sex,
        birth_date=animal.birth_date,
        microchip=animal.microchip,
    )


def list_patient_facts(patient: PatientDetails) -> list[tuple[str, str | None]]:
    """Identify the animal at the top of a clinical document."""
    return [
        ("Owner", patient.client_name),
        ("Species", get_species_label(patient.species)),
        ("Breed", patient.breed),
        ("Sex", get_sex_label(patient.sex)),
        ("Born", format_date(patient.birth_date) if patient.birth_date else None),
        ("Microchip", patient.microchip),
    ]
