from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.models.media import MediaKind, MediaTag, UploadState


class MediaRead(RecordRead):
    animal_id: UUID
    kind: MediaKind
    path: str
    file_name: str | None
    mime_type: str
    size_bytes: int
    tag: MediaTag
    pair_id: UUID | None
    upload_state: UploadState
    appointment_id: UUID | None
    visit_report_id: UUID | None
    stay_id: UUID | None
    plan_id: UUID | None
    session_id: UUID | None
