from typing import Annotated
from uuid import UUID

from fastapi import Query
from pydantic import Field

from faunaday.core.fields import LineText
from faunaday.core.schemas import ApiModel, RecordCreate

ClientIdFilter = Annotated[UUID | None, Query(alias="clientId")]


class LedgerEntryCreate(RecordCreate):
    client_id: UUID
    location_id: UUID | None = Field(default=None, description="Null means the oldest location.")
    animal_id: UUID | None = None


class LedgerEntryVoid(ApiModel):
    reason: LineText = Field(min_length=1)
