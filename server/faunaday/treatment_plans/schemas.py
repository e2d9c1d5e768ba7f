import datetime as dt
from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.treatment_plans.models import PlanStatus


class TreatmentPlanRead(RecordRead):
    animal_id: UUID
    goal: str
    planned_sessions: int
    status: PlanStatus


class PlanSessionRead(RecordRead):
    plan_id: UUID
    appointment_id: UUID | None
    date: dt.date
    notes: str
    done: bool
