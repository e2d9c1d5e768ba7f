from datetime import date, datetime

from faunaday.read_schemas.report_line import ReportLineRead


class WeightEntryRead(ReportLineRead):
    measured_on: date
    measured_at: datetime | None
    weight_kg: float
    is_birth_weight: bool
