from pydantic import Field

from faunaday.clinical.visit_reports.schemas import MAX_LINE_COUNT, ReportText
from faunaday.core.fields import Name
from faunaday.core.schemas import RecordCreate
from faunaday.read_schemas.report_template import TemplateVaccine


class ReportTemplateCreate(ReportText, RecordCreate):
    name: Name
    vaccines: list[TemplateVaccine] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    medicine_names: list[Name] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
