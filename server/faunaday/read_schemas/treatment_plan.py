from uuid import UUID

from faunaday.core.schemas import RecordRead
from faunaday.models.treatment_plan import PlanStatus


class TreatmentPlanRead(RecordRead):
    animal_id: UUID
    goal: str
    planned_sessions: int
    status: PlanStatus
