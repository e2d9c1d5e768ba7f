from datetime import date

from faunaday.read_schemas.report_line import ReportLineRead


class WeightEntryRead(ReportLineRead):
    measured_on: date
    weight_kg: float
