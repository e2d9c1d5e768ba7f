from datetime import date
from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.models.animal import CollarColor, Sex, Species


class AnimalRead(RecordRead):
    client_id: UUID | None
    name: str
    species: Species
    breed: str | None
    sex: Sex
    birth_date: date | None
    birth_time: str | None
    is_stillborn: bool
    collar_color: CollarColor | None
    microchip: str | None
    weight_kg: float | None
    notes: str
    alert_text: str | None
    is_neutered: bool | None
    coat_color: str | None
    vet_contact: str | None
    kept_at_address: str | None
    deceased_on: date | None
    registration_number: str | None
    is_external: bool
    handed_over_on: date | None
    buyer_id: UUID | None
    buyer_correction_reason: str | None
    buyer_corrected_by_id: UUID | None
    dam_id: UUID | None
    sire_id: UUID | None
    profile_media_id: UUID | None
    litter_id: UUID | None
    merged_into_id: UUID | None
