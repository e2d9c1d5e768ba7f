"""Clients and animals that have been read from a file and are not stored yet."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from faunaday.core.fields import LONG_TEXT_MAX_LENGTH
from faunaday.data_transfer.imports.schemas import ImportField
from faunaday.data_transfer.imports.values.choices import SexDescription
from faunaday.models.animal import Species

UNKNOWN_CLIENT_NAME = "Unknown owner"
UNKNOWN_ANIMAL_NAME = "Unnamed"

_CLIENT_ATTRIBUTES = ("phone", "email", "address", "emergency_contact")
_ANIMAL_ATTRIBUTES = (
    "breed",
    "birth_date",
    "microchip",
    "weight_kg",
    "coat_color",
    "alert_text",
    "vet_contact",
    "deceased_on",
    "registration_number",
)


@dataclass(slots=True, eq=False)
class Draft:
    row_number: int
    # Keyed by ImportField. A field that the file leaves empty has no entry.
    values: dict[str, Any] = field(default_factory=dict)
    notes: list[str] = field(default_factory=list)
    # Set by matching: the id of the stored record, or the id to insert.
    id: UUID | None = None

    def join_notes(self) -> str:
        return "\n".join(dict.fromkeys(self.notes))


@dataclass(slots=True, eq=False)
class ClientDraft(Draft):
    contact_keys: tuple[str, ...] = ()

    def build_attributes(self) -> dict[str, Any]:
        return {
            "id": self.id,
            "first_name": self.values[ImportField.FIRST_NAME],
            "last_name": self.values[ImportField.LAST_NAME],
            "accepts_reminders": self.values.get(ImportField.ACCEPTS_REMINDERS, True),
            "notes": self.join_notes()[:LONG_TEXT_MAX_LENGTH].rstrip(),
            **{name: self.values.get(name) for name in _CLIENT_ATTRIBUTES},
        }


@dataclass(slots=True, eq=False)
class AnimalDraft(Draft):
    client: ClientDraft | None = None
    dam: "AnimalDraft | None" = None
    sire: "AnimalDraft | None" = None
    default_species: Species = Species.OTHER

    def build_attributes(self) -> dict[str, Any]:
        sex, is_neutered = self.values.get(ImportField.SEX) or SexDescription()
        return {
            "id": self.id,
            "client_id": self.client.id if self.client else None,
            "dam_id": self.dam.id if self.dam else None,
            "sire_id": self.sire.id if self.sire else None,
            "name": self.values[ImportField.ANIMAL_NAME],
            "species": self.values.get(ImportField.SPECIES, self.default_species),
            "sex": sex,
            "is_neutered": self.values.get(ImportField.IS_NEUTERED, is_neutered),
            "notes": self.join_notes()[:LONG_TEXT_MAX_LENGTH].rstrip(),
            **{name: self.values.get(name) for name in _ANIMAL_ATTRIBUTES},
        }
