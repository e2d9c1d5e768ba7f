from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import RecordRead


class VisitReportRead(RecordRead):
    animal_id: UUID
    appointment_id: UUID | None
    follow_up_of_id: UUID | None
    author_id: UUID
    reason: str
    findings: str
    diagnosis: str
    therapy: str
    signed_at: datetime | None
    signed_by_id: UUID | None
