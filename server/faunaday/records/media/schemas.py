from typing import Annotated
from uuid import UUID

from pydantic import Field

from faunaday.core.fields import Instant, OptionalShortText, ShortText
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate
from faunaday.models.media import MediaTag


class MediaCreate(RecordCreate):
    animal_id: UUID
    file_name: OptionalShortText = None
    tag: MediaTag = MediaTag.NONE
    pair_id: UUID | None = None
    appointment_id: UUID | None = None
    visit_report_id: UUID | None = None
    stay_id: UUID | None = None
    plan_id: UUID | None = Field(default=None, description="The plan that this is the consent for.")
    session_id: UUID | None = None
    occurred_at: Instant | None = Field(
        default=None, description="When the file was added. A missing or future time means now."
    )


class PendingMediaCreate(MediaCreate):
    mime_type: ShortText
    # A size within this bound that exceeds the limit of its kind gives a 413.
    size_bytes: Annotated[int, Field(ge=0, le=2**53)]


class MediaUpdate(RecordUpdate):
    file_name: OptionalShortText = None
    tag: MediaTag = UNCHANGED
    pair_id: UUID | None = None
    appointment_id: UUID | None = None
