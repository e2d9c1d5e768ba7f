from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import RecordRead


class ReportLineRead(RecordRead):
    animal_id: UUID
    visit_report_id: UUID | None
    signed_at: datetime | None
    withdrawn_by_name: str | None
    withdrawal_reason: str | None
