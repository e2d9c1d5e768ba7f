from datetime import date
from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.models.health_record import HealthRecordKind


class HealthRecordRead(RecordRead):
    animal_id: UUID
    kind: HealthRecordKind
    name: str
    given_on: date
    batch_number: str | None
    next_due_on: date | None
    notes: str
