from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference


class ReportLine(SyncedRecord):
    """An entry in an animal's record that can also be a line of a visit report."""

    __abstract__ = True

    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    visit_report_id: Mapped[UUID | None] = mapped_column(create_reference("visit_reports"))
    # The report's signed_at, for a device that may not read the report or has not fetched it.
    signed_at: Mapped[datetime | None]
    # A signed line is deleted only by a withdrawal, and stays in its report.
    withdrawn_by_name: Mapped[str | None]
    withdrawal_reason: Mapped[str | None]
