from datetime import date, datetime
from uuid import UUID

from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.diary_entry import DiaryCategory, RoundOutcome
from faunaday.models.stay import Round


class RoundResult(ApiModel):
    """The meal or, with careLineId, the dose that an entry records."""

    date: date
    round: Round
    outcome: RoundOutcome
    care_line_id: UUID | None


class DiaryEntryRead(RecordRead):
    stay_id: UUID
    author_id: UUID
    at: datetime
    category: DiaryCategory
    text: str
    media_id: UUID | None
    round_result: RoundResult | None
