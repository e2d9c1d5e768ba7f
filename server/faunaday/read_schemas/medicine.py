from datetime import date

from faunaday.read_schemas.report_line import ReportLineRead


class MedicineRead(ReportLineRead):
    name: str
    directions: str | None
    quantity: str | None
    starts_on: date
    ends_on: date | None
    stopped_on: date | None
