from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class VisitReport(SyncedRecord):
    __tablename__ = "visit_reports"
    __table_args__ = (create_scoped_index("sync_version"), create_scoped_index("animal_id"))

    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    # The animal's client when the report was begun.
    client_id: Mapped[UUID | None] = mapped_column(create_reference("clients"))
    appointment_id: Mapped[UUID | None] = mapped_column(create_reference("appointments"))
    follow_up_of_id: Mapped[UUID | None] = mapped_column(create_reference("visit_reports"))
    author_id: Mapped[UUID]
    reason: Mapped[str] = mapped_column(default="")
    findings: Mapped[str] = mapped_column(default="")
    diagnosis: Mapped[str] = mapped_column(default="")
    therapy: Mapped[str] = mapped_column(default="")
    signed_at: Mapped[datetime | None]
    signed_by_id: Mapped[UUID | None]
    # A ReportDetails, stored at signing.
    signed_details: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
