import datetime as dt
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class StoredMeasurement(TypedDict):
    measure_id: str
    value: float


class PlanSession(SyncedRecord):
    __tablename__ = "plan_sessions"
    __table_args__ = (
        create_scoped_index("sync_version"),
        create_scoped_index("plan_id"),
        create_scoped_index("appointment_id"),
    )

    plan_id: Mapped[UUID] = mapped_column(create_reference("treatment_plans"))
    appointment_id: Mapped[UUID | None] = mapped_column(create_reference("appointments"))
    date: Mapped[dt.date]
    notes: Mapped[str] = mapped_column(default="")
    done: Mapped[bool] = mapped_column(default=False)
    measurements: Mapped[list[StoredMeasurement]] = mapped_column(
        JSON, default=list, server_default="[]"
    )
