from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.models.diary_entry import DiaryCategory


class DiaryEntryRead(RecordRead):
    stay_id: UUID
    author_id: UUID
    at: datetime
    category: DiaryCategory
    text: str
    media_id: UUID | None
