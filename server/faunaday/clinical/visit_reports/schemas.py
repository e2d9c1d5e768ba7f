from datetime import date
from uuid import UUID

from pydantic import Field

from faunaday.core.fields import EventClientId, Instant, LongText, ShortText, WeightKg
from faunaday.core.schemas import ApiModel, RecordCreate, RecordUpdate

MAX_LINE_COUNT = 500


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
    occurred_at: Instant | None = Field(
        default=None,
        description="When the report was started, which dates one that has no appointment.",
    )
    created_at: Instant | None = Field(
        default=None, description="Replaces occurredAt for a copy of an earlier draft."
    )


class VisitReportUpdate(ReportText, RecordUpdate):
    pass


class SeenLine(ApiModel):
    """What a report shows of a weight entry, a health record or a medicine."""

    weight_kg: WeightKg | None = None
    name: ShortText | None = None
    given_on: date | None = None
    batch_number: ShortText | None = None
    next_due_on: date | None = None
    directions: LongText | None = None
    quantity: ShortText | None = None
    ends_on: date | None = None


class VisitReportSignature(ReportText):
    """What the signer saw. An omitted text field keeps its stored text."""

    occurred_at: Instant | None = None
    base_values: dict[ShortText, LongText | None] = Field(
        default_factory=dict,
        max_length=len(ReportText.model_fields),
        description=(
            "The text that each field held before the signer's own edits. A stored field that"
            " differs from both its entry and the signed text gives 409 report_changed."
        ),
    )
    seen_lines: dict[UUID, SeenLine] | None = Field(
        default=None,
        max_length=MAX_LINE_COUNT,
        description="By record id. A difference gives 409 report_changed. Null skips the check.",
    )
    seen_attachment_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_LINE_COUNT,
        description=(
            "An attachment that was added or deleted since gives 409 report_changed."
            " Null skips the check."
        ),
    )
