from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from faunaday.core.fields import Instant, LongText
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate
from faunaday.core.time import clamp_to_now, get_current_time
from faunaday.models.diary_entry import DiaryCategory

EntryTime = Annotated[Instant, AfterValidator(clamp_to_now)]


class DiaryEntryCreate(RecordCreate):
    stay_id: UUID
    at: EntryTime = Field(default_factory=get_current_time)
    category: DiaryCategory = DiaryCategory.NOTE
    text: LongText = ""
    media_id: UUID | None = None


class DiaryEntryUpdate(RecordUpdate):
    at: EntryTime = UNCHANGED
    category: DiaryCategory = UNCHANGED
    text: LongText = UNCHANGED
    media_id: UUID | None = None
