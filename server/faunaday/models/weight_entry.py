from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import create_scoped_index
from faunaday.models.report_line import ReportLine


class WeightEntry(ReportLine):
    __tablename__ = "weight_entries"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("animal_id"))

    measured_on: Mapped[date]
    measured_at: Mapped[datetime | None]
    weight_kg: Mapped[float]
    # Its measured_on follows the animal's birth_date.
    is_birth_weight: Mapped[bool] = mapped_column(default=False)
