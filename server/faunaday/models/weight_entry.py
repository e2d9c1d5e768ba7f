from datetime import date

from sqlalchemy.orm import Mapped

from faunaday.core.models import create_scoped_index
from faunaday.models.report_line import ReportLine


class WeightEntry(ReportLine):
    __tablename__ = "weight_entries"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("animal_id"))

    measured_on: Mapped[date]
    weight_kg: Mapped[float]
