from datetime import date
from uuid import UUID

from faunaday.core.fields import LocalDate, LongText, ShortText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordRead, RecordUpdate


class LitterRead(RecordRead):
    name: str
    dam_id: UUID
    sire_id: UUID | None
    mated_on: date | None
    due_on: date | None
    born_on: date | None
    notes: str


class OptionalLitterFields(ApiModel):
    name: ShortText = ""
    sire_id: UUID | None = None
    mated_on: LocalDate | None = None
    due_on: LocalDate | None = None
    born_on: LocalDate | None = None
    notes: LongText = ""


class LitterCreate(OptionalLitterFields, RecordCreate):
    dam_id: UUID


class LitterUpdate(OptionalLitterFields, RecordUpdate):
    dam_id: UUID = UNCHANGED
