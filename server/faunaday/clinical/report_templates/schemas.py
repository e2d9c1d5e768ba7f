from pydantic import Field

from faunaday.clinical.visit_reports.schemas import MAX_LINE_COUNT, ReportText
from faunaday.core.fields import Name
from faunaday.core.schemas import RecordCreate


class ReportTemplateCreate(ReportText, RecordCreate):
    name: Name
    vaccine_names: list[Name] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    medicine_names: list[Name] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
