from uuid import UUID

from faunaday.core.fields import Instant, ShortText
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate


class TimeOffCreate(RecordCreate):
    location_id: UUID | None = None
    staff_user_id: UUID | None = None
    start: Instant
    end: Instant
    reason: ShortText = ""


class TimeOffUpdate(RecordUpdate):
    location_id: UUID | None = None
    staff_user_id: UUID | None = None
    start: Instant = UNCHANGED
    end: Instant = UNCHANGED
    reason: ShortText = UNCHANGED
