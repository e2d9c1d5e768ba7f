from uuid import UUID

from faunaday.core.fields import (
    LocalDate,
    LongText,
    Name,
    OptionalLineText,
    OptionalShortText,
    WeightKg,
)
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate
from faunaday.models.animal import CollarColor, Sex, Species
from faunaday.read_schemas.location import ClockTime


class OptionalAnimalFields(ApiModel):
    client_id: UUID | None = None
    breed: OptionalShortText = None
    sex: Sex = Sex.UNKNOWN
    birth_date: LocalDate | None = None
    birth_time: ClockTime | None = None
    is_stillborn: bool = False
    collar_color: CollarColor | None = None
    microchip: OptionalShortText = None
    weight_kg: WeightKg | None = None
    notes: LongText = ""
    alert_text: OptionalLineText = None
    is_neutered: bool | None = None
    coat_color: OptionalShortText = None
    vet_contact: OptionalLineText = None
    kept_at_address: OptionalLineText = None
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
    # A hand-over sets buyer_id from client_id. These two only correct it.
    buyer_id: UUID = UNCHANGED
    buyer_correction_reason: OptionalLineText = None
