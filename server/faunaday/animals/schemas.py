from datetime import date
from uuid import UUID

from faunaday.animals.models import Sex, Species
from faunaday.core.fields import (
    LocalDate,
    LongText,
    Name,
    OptionalLineText,
    OptionalShortText,
    WeightKg,
)
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordRead, RecordUpdate


class AnimalRead(RecordRead):
    client_id: UUID | None
    name: str
    species: Species
    breed: str | None
    sex: Sex
    birth_date: date | None
    microchip: str | None
    weight_kg: float | None
    notes: str
    alert_text: str | None
    is_neutered: bool | None
    coat_color: str | None
    vet_contact: str | None
    deceased_on: date | None
    registration_number: str | None
    is_external: bool
    handed_over_on: date | None
    dam_id: UUID | None
    sire_id: UUID | None
    profile_media_id: UUID | None
    litter_id: UUID | None


class OptionalAnimalFields(ApiModel):
    client_id: UUID | None = None
    breed: OptionalShortText = None
    sex: Sex = Sex.UNKNOWN
    birth_date: LocalDate | None = None
    microchip: OptionalShortText = None
    weight_kg: WeightKg | None = None
    notes: LongText = ""
    alert_text: OptionalLineText = None
    is_neutered: bool | None = None
    coat_color: OptionalShortText = None
    vet_contact: OptionalLineText = None
    deceased_on: LocalDate | None = None
    registration_number: OptionalShortText = None
    is_external: bool = False
    handed_over_on: LocalDate | None = None
    dam_id: UUID | None = None
    sire_id: UUID | None = None
    profile_media_id: UUID | None = None
    litter_id: UUID | None = None


class AnimalCreate(OptionalAnimalFields, RecordCreate):
    name: Name
    species: Species


class AnimalUpdate(OptionalAnimalFields, RecordUpdate):
    name: Name = UNCHANGED
    species: Species = UNCHANGED
