from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from faunaday.core.fields import LocalDate, LongText, ShortText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate

# Dumped as the sorted ISO dates that the JSON column stores.
MatingDates = Annotated[
    list[LocalDate],
    Field(max_length=10),
    PlainSerializer(lambda dates: sorted({value.isoformat() for value in dates})),
]


class OptionalLitterFields(ApiModel):
    name: ShortText = ""
    sire_id: UUID | None = None
    mated_on: LocalDate | None = None
    later_mating_dates: MatingDates = Field(default_factory=list)
    due_on: LocalDate | None = None
    born_on: LocalDate | None = None
    leaves_on: LocalDate | None = None
    notes: LongText = ""


class LitterCreate(OptionalLitterFields, RecordCreate):
    dam_id: UUID


class LitterUpdate(OptionalLitterFields, RecordUpdate):
    dam_id: UUID = UNCHANGED
