from uuid import UUID

from sqlalchemy import ColumnElement, select

from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import TreatmentPlan


def build_animal_session_condition(animal_id: UUID) -> ColumnElement[bool]:
    """Match by primary key. For a page filtered by plan_id IN (...), SQLite scans every session."""
    session_ids = select(PlanSession.id).join(TreatmentPlan).filter_by(animal_id=animal_id)
    return PlanSession.id.in_(session_ids)
