from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.stay import CareKind, RegisterEvent, Round, StayKind, StayStatus


class BoxMove(ApiModel):
    """A checked-in guest was in fromBoxId until movedAt."""

    from_box_id: UUID
    moved_at: datetime


class CareLine(ApiModel):
    """A food or a medicine. confirmedAt is null while it is only offered from an earlier record."""

    id: UUID
    kind: CareKind
    name: str
    directions: str
    rounds: list[Round]
    confirmed_at: datetime | None


class StayCorrection(ApiModel):
    event: RegisterEvent
    previous_time: datetime
    corrected_time: datetime
    reason: str
    author_id: UUID
    author_name: str
    created_at: datetime


class StayRead(RecordRead):
    animal_id: UUID
    client_id: UUID | None
    series_id: UUID | None
    box_id: UUID
    kind: StayKind
    planned_in: datetime
    planned_out: datetime
    checked_in_at: datetime | None
    checked_out_at: datetime | None
    animal_deleted_at: datetime | None
    status: StayStatus
    care_notes: str
    rate_minor: int | None = None
    price_minor: int | None = None
    priced_from: datetime | None = None
    care_lines: list[CareLine]
    box_moves: list[BoxMove]
    corrections: list[StayCorrection]
