from uuid import UUID

from pydantic import Field

from faunaday.core.fields import EventClientId, Instant, LongText, ShortText
from faunaday.core.schemas import ApiModel, RecordCreate, RecordUpdate


class ReportText(ApiModel):
    reason: LongText = ""
    findings: LongText = ""
    diagnosis: LongText = ""
    therapy: LongText = ""


class VisitReportCreate(ReportText, RecordCreate):
    animal_id: UUID
    client_id: EventClientId = None
    appointment_id: UUID | None = None
    follow_up_of_id: UUID | None = None


class VisitReportUpdate(ReportText, RecordUpdate):
    pass


class VisitReportSignature(ReportText):
    """The text that the signer saw. An omitted field keeps its stored text."""

    occurred_at: Instant | None = None
    base_values: dict[ShortText, LongText | None] = Field(
        default_factory=dict,
        max_length=len(ReportText.model_fields),
        description=(
            "The text that each field held before the signer's own edits. A stored field that"
            " differs from both its entry and the signed text gives 409 report_changed."
        ),
    )
