from datetime import date

from faunaday.models.health_record import HealthRecordKind
from faunaday.read_schemas.report_line import ReportLineRead


class HealthRecordRead(ReportLineRead):
    kind: HealthRecordKind
    name: str
    given_on: date
    batch_number: str | None
    next_due_on: date | None
    result: str | None
    notes: str
