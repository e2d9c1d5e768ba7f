from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_scoped_index


class ReportTemplate(SyncedRecord):
    """Holds only the name of a medicine, because its dose is specific to one animal."""

    __tablename__ = "report_templates"
    __table_args__ = (create_scoped_index("sync_version"),)

    name: Mapped[str]
    reason: Mapped[str] = mapped_column(default="")
    findings: Mapped[str] = mapped_column(default="")
    diagnosis: Mapped[str] = mapped_column(default="")
    therapy: Mapped[str] = mapped_column(default="")
    # Each is a TemplateVaccine.
    vaccines: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    medicine_names: Mapped[list[str]] = mapped_column(JSON, default=list)
