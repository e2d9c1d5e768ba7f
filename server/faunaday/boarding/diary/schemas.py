from datetime import date as date_type
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, field_serializer, model_validator

from faunaday.core.fields import Instant, LocalDate, LongText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate
from faunaday.core.time import clamp_to_now, get_current_time
from faunaday.models.diary_entry import DiaryCategory, RoundOutcome
from faunaday.models.stay import Round

EntryTime = Annotated[Instant, AfterValidator(clamp_to_now)]


class RoundResultInput(ApiModel):
    """A second entry for one dose is accepted, because it may have been given twice."""

    date: LocalDate
    round: Round
    outcome: RoundOutcome
    care_line_id: UUID | None = None

    @model_validator(mode="after")
    def _check_care_line_id(self) -> Self:
        if (self.outcome == RoundOutcome.GIVEN) != (self.care_line_id is not None):
            raise ValueError("careLineId is required for outcome=given, and must otherwise be null")
        return self

    @field_serializer("date", "care_line_id", when_used="unless-none")
    def _convert_for_json_column(self, value: date_type | UUID) -> str:
        return str(value)


class DiaryEntryCreate(RecordCreate):
    stay_id: UUID
    at: EntryTime = Field(default_factory=get_current_time)
    category: DiaryCategory = DiaryCategory.NOTE
    text: LongText = ""
    media_id: UUID | None = None
    round_result: RoundResultInput | None = None


class DiaryEntryUpdate(RecordUpdate):
    at: EntryTime = UNCHANGED
    category: DiaryCategory = UNCHANGED
    text: LongText = UNCHANGED
    media_id: UUID | None = None
