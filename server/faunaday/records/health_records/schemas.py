from uuid import UUID

from faunaday.core.fields import LocalDate, LongText, Name, OptionalShortText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate
from faunaday.models.health_record import HealthRecordKind


class OptionalHealthRecordFields(ApiModel):
    kind: HealthRecordKind = HealthRecordKind.VACCINATION
    batch_number: OptionalShortText = None
    next_due_on: LocalDate | None = None
    result: OptionalShortText = None
    notes: LongText = ""


class HealthRecordCreate(OptionalHealthRecordFields, RecordCreate):
    animal_id: UUID
    visit_report_id: UUID | None = None
    name: Name
    given_on: LocalDate


class HealthRecordUpdate(OptionalHealthRecordFields, RecordUpdate):
    name: Name = UNCHANGED
    given_on: LocalDate = UNCHANGED
