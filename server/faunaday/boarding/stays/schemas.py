from uuid import UUID

from faunaday.core.fields import Instant, LongText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate
from faunaday.models.stay import StayKind, StayStatus


class StayCreate(RecordCreate):
    animal_id: UUID
    box_id: UUID
    kind: StayKind = StayKind.BOARDING
    planned_in: Instant
    planned_out: Instant
    status: StayStatus = StayStatus.RESERVED
    care_notes: LongText = ""


class StayUpdate(RecordUpdate):
    box_id: UUID = UNCHANGED
    kind: StayKind = UNCHANGED
    planned_in: Instant = UNCHANGED
    planned_out: Instant = UNCHANGED
    status: StayStatus = UNCHANGED
    care_notes: LongText = UNCHANGED


class StayTransition(ApiModel):
    """occurredAt is when the button was pressed. A missing or future time means now."""

    occurred_at: Instant | None = None
