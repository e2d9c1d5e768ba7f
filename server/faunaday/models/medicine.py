from datetime import date

from sqlalchemy.orm import Mapped

from faunaday.core.models import create_scoped_index
from faunaday.models.report_line import ReportLine


class Medicine(ReportLine):
    __tablename__ = "medicines"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("animal_id"))

    name: Mapped[str]
    directions: Mapped[str | None]
    quantity: Mapped[str | None]
    starts_on: Mapped[date]
    # The last day of the course. Null for an ongoing medicine.
    ends_on: Mapped[date | None]
    # Not part of the report, so it can be set after the signature.
    stopped_on: Mapped[date | None]
