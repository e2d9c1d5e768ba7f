from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import RecordRead


class TimeOffRead(RecordRead):
    location_id: UUID | None
    staff_user_id: UUID | None
    start: datetime
    end: datetime
    reason: str
