from uuid import UUID

from faunaday.core.fields import LocalDate, LongText, ShortText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate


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
