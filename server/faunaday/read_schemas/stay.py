from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.models.stay import StayKind, StayStatus


class StayRead(RecordRead):
    animal_id: UUID
    box_id: UUID
    kind: StayKind
    planned_in: datetime
    planned_out: datetime
    checked_in_at: datetime | None
    checked_out_at: datetime | None
    status: StayStatus
    care_notes: str
