from faunaday.core.schemas import RecordRead


class ReportTemplateRead(RecordRead):
    name: str
    reason: str
    findings: str
    diagnosis: str
    therapy: str
    vaccine_names: list[str]
    medicine_names: list[str]
