"""The accepted values of a stay's careLines. The app's form has the same rules."""

from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, field_serializer, model_validator

from faunaday.core.fields import Instant, LineText, Name
from faunaday.core.schemas import ApiModel
from faunaday.models.stay import CareKind, Round

MAX_CARE_LINE_COUNT = 20

Rounds = Annotated[
    list[Round],
    Field(max_length=len(Round)),
    AfterValidator(lambda values: [value for value in Round if value in values]),
]


class CareLineInput(ApiModel):
    """A confirmed line requires a round and, if it is a medicine, directions."""

    id: UUID
    kind: CareKind
    name: Name
    directions: LineText
    rounds: Rounds
    confirmed_at: Instant | None

    @model_validator(mode="after")
    def _check_confirmed_line(self) -> Self:
        if self.confirmed_at is None:
            return self
        if not self.rounds:
            raise ValueError("confirmedAt requires rounds")
        if self.kind == CareKind.MEDICINE and not self.directions:
            raise ValueError("confirmedAt requires directions for kind=medicine")
        return self

    @field_serializer("id", "confirmed_at", when_used="unless-none")
    def _convert_for_json_column(self, value: UUID | datetime) -> str:
        return str(value)


def _check_unique_ids(lines: list[CareLineInput]) -> list[CareLineInput]:
    if len({line.id for line in lines}) < len(lines):
        raise ValueError("Each line requires a unique id")
    return lines


CareLines = Annotated[
    list[CareLineInput], Field(max_length=MAX_CARE_LINE_COUNT), AfterValidator(_check_unique_ids)
]
