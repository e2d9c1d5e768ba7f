from faunaday.core.fields import LocalDate, Name
from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.health_record import HealthRecordKind


class TemplateVaccine(ApiModel):
    """The dates are those of the report that was copied. A new dose repeats their interval."""

    kind: HealthRecordKind
    name: Name
    given_on: LocalDate
    next_due_on: LocalDate | None


class ReportTemplateRead(RecordRead):
    name: str
    reason: str
    findings: str
    diagnosis: str
    therapy: str
    vaccines: list[TemplateVaccine]
    medicine_names: list[str]
