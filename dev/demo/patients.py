from collections.abc import Sequence
from typing import NamedTuple

from dev.demo.builder import DemoOrganisation
from faunaday.models.animal import Animal, Sex, Species


class Patient(NamedTuple):
    name: str
    species: str
    breed: str
    sex: str
    weight_kg: float
    client_name: str
    address: str
    alert_text: str | None = None


def add_patients(practice: DemoOrganisation, patients: Sequence[Patient]) -> dict[str, Animal]:
    """Add each patient with a client of its own, and return the animals by name."""
    animals: dict[str, Animal] = {}
    for index, patient in enumerate(patients):
        client = practice.add_client(
            patient.client_name,
            f"07700 900{311 + index * 53}",
            email=f"{patient.name.lower()}.owner@example.com",
            address=patient.address,
        )
        animals[patient.name] = practice.add_record(
            Animal(
                client_id=client.id,
                name=patient.name,
                species=Species(patient.species),
                breed=patient.breed,
                sex=Sex(patient.sex),
                weight_kg=patient.weight_kg,
                birth_date=practice.get_date(-2150 - index * 290),
                microchip=str(999000045120371 + index * 1187),
                alert_text=patient.alert_text,
            )
        )
    return animals
