import datetime as dt
from uuid import UUID

from faunaday.core.schemas import RecordRead


class PlanSessionRead(RecordRead):
    plan_id: UUID
    appointment_id: UUID | None
    date: dt.date
    notes: str
    done: bool
