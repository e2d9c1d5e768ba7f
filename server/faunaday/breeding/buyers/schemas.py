from uuid import UUID

from faunaday.core.fields import LineText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate


class OptionalLitterBuyerFields(ApiModel):
    animal_id: UUID | None = None
    preferences: LineText = ""


class LitterBuyerCreate(OptionalLitterBuyerFields, RecordCreate):
    litter_id: UUID
    client_id: UUID


class LitterBuyerUpdate(OptionalLitterBuyerFields, RecordUpdate):
    litter_id: UUID = UNCHANGED
