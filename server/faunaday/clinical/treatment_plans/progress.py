from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.clinical.treatment_plans.rules import calculate_plan_status
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import TreatmentPlan


def list_plan_sessions(db_session: Session, plan: TreatmentPlan) -> Sequence[PlanSession]:
    return db_session.scalars(
        select(PlanSession)
        .filter_by(org_id=plan.org_id, plan_id=plan.id, deleted_at=None)
        .order_by(PlanSession.date, PlanSession.id)
    ).all()


def update_plan_status(db_session: Session, plan: TreatmentPlan) -> None:
    """Call it after any change to the plan or to its sessions."""
    plan.status = calculate_plan_status(
        status=plan.status,
        planned_sessions=plan.planned_sessions,
        done_count=sum(session.done for session in list_plan_sessions(db_session, plan)),
    )
