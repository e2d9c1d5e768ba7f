"""Clients and animals that have been read from a file and are not stored yet."""

from dataclasses import dataclass, field
from typing import Any, NamedTuple
from uuid import UUID

from faunaday.core.fields import LONG_TEXT_MAX_LENGTH
from faunaday.data_transfer.imports.columns import Column
from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.identity import ClientIdentity, hash_values
from faunaday.data_transfer.imports.report import SheetReport
from faunaday.data_transfer.imports.schemas import (
    ImportField,
    ImportProblemCause,
    ImportVaccination,
    MatchStatus,
)
from faunaday.data_transfer.imports.values.choices import find_species
from faunaday.models.animal import Sex, Species

UNKNOWN_CLIENT_NAME = "Unknown owner"
UNKNOWN_ANIMAL_NAME = "Unnamed"
# Two animals of one client and one name are different animals if any of these differs.
DISTINGUISHING_FIELDS = (
    ImportField.ANIMAL_REFERENCE,
    ImportField.SPECIES,
    ImportField.BREED,
    ImportField.SEX,
    ImportField.BIRTH_DATE,
    ImportField.MICROCHIP,
    ImportField.COAT_COLOR,
    ImportField.REGISTRATION_NUMBER,
)

_PLACEHOLDER_NAMES = split_terms("?, unnamed, unknown, no name, not named, TBA, TBC, TBD")
_CLIENT_ATTRIBUTES = ("phone", "email", "address", "emergency_contact")
_ANIMAL_ATTRIBUTES = (
    "breed",
    "is_neutered",
    "birth_date",
    "microchip",
    "weight_kg",
    "coat_color",
    "alert_text",
    "vet_contact",
    "deceased_on",
    "registration_number",
)


class SheetContext(NamedTuple):
    columns: list[Column]
    report: SheetReport
    has_row_per_animal: bool
    is_export: bool


@dataclass(slots=True, eq=False)
class Draft:
    sheet: SheetContext
    row_number: int
    # Keyed by ImportField. A field that the file leaves empty has no entry.
    values: dict[str, Any] = field(default_factory=dict)
    notes: list[str] = field(default_factory=list)
    # These three are set by matching. id is that of the stored record, or the one to insert.
    id: UUID | None = None
    status: MatchStatus = MatchStatus.NEW
    similar_name: str | None = None

    def join_notes(self) -> str:
        return "\n".join(dict.fromkeys(self.notes))

    def add_problem(self, cause: ImportProblemCause, value: str = "", header: str = "") -> None:
        self.sheet.report.add_problem(self.row_number, cause, value, header)


@dataclass(slots=True, eq=False)
class ClientDraft(Draft):
    animals: list["AnimalDraft"] = field(default_factory=list)

    @property
    def name(self) -> str:
        """Empty if the file gives none."""
        return f"{self.values.get('first_name', '')} {self.values.get('last_name', '')}".strip()

    def build_identity(self) -> ClientIdentity:
        details = map(self.values.get, ("email", "phone", "address"))
        return ClientIdentity.from_details(self.name or UNKNOWN_CLIENT_NAME, *details)

    def build_source_key(self) -> str:
        details = map(self.values.get, ("email", "phone", "address", "client_reference"))
        return hash_values(self.name, *details)

    def build_attributes(self) -> dict[str, Any]:
        return {
            "id": self.id,
            "first_name": self.values.get(ImportField.FIRST_NAME, UNKNOWN_CLIENT_NAME),
            "last_name": self.values.get(ImportField.LAST_NAME, ""),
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
    # True if the file says so, with or without a date.
    is_deceased: bool = False
    vaccinations: list[ImportVaccination] = field(default_factory=list)

    @property
    def name(self) -> str:
        return str(self.values.get(ImportField.ANIMAL_NAME, UNKNOWN_ANIMAL_NAME))

    @property
    def has_own_name(self) -> bool:
        """False for a name such as "Puppy", which littermates share."""
        return fold_text(self.name) not in _PLACEHOLDER_NAMES and find_species(self.name) is None

    def build_source_key(self) -> str:
        client_key = self.client.build_source_key() if self.client else None
        return hash_values(client_key, self.name, *map(self.values.get, DISTINGUISHING_FIELDS))

    def build_attributes(self) -> dict[str, Any]:
        return {
            "id": self.id,
            "client_id": self.client.id if self.client else None,
            "dam_id": self.dam.id if self.dam else None,
            "sire_id": self.sire.id if self.sire else None,
            "name": self.name,
            "species": self.values.get(ImportField.SPECIES, self.default_species),
            "sex": self.values.get(ImportField.SEX, Sex.UNKNOWN),
            "notes": self.join_notes()[:LONG_TEXT_MAX_LENGTH].rstrip(),
            **{name: self.values.get(name) for name in _ANIMAL_ATTRIBUTES},
        }
