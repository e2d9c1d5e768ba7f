"""Adds a booking to its animal's plan when the member who made it was offered no such choice."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.access.context import RequestContext
from faunaday.clinical.treatment_plans.linked_sessions import get_appointment_date
from faunaday.clinical.treatment_plans.progress import list_plan_sessions, update_plan_status
from faunaday.clinical.treatment_plans.rules import derive_session_id
from faunaday.clinical.treatment_plans.service import MAX_SESSION_COUNT
from faunaday.core.enums import Module
from faunaday.models.appointment import Appointment, AppointmentItem, AppointmentStatus
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import PlanStatus, TreatmentPlan
from faunaday.resources.records import add_record


def join_active_plan(context: RequestContext, *, appointment: Appointment) -> None:
    """Add a session to the newest matching plan. The caller needs no clinical permission."""
    if {Module.CLINIC, Module.PHYSIO}.isdisjoint(context.organisation.modules):
        return
    db_session = context.db_session
    active_plans = db_session.scalars(
        select(TreatmentPlan)
        .filter_by(org_id=context.org_id, deleted_at=None)
        .filter_by(animal_id=appointment.animal_id, status=PlanStatus.ACTIVE)
        .order_by(TreatmentPlan.created_at.desc())
    )
    for plan in active_plans.all():
        sessions = list_plan_sessions(db_session, plan)
        if len(sessions) < MAX_SESSION_COUNT and _matches_treatments(
            db_session, appointment, sessions
        ):
            session = PlanSession(
                id=derive_session_id(plan_id=plan.id, appointment_id=appointment.id),
                plan_id=plan.id,
                appointment_id=appointment.id,
                date=get_appointment_date(db_session, appointment),
                done=appointment.status == AppointmentStatus.DONE,
            )
            add_record(context, session)
            update_plan_status(db_session, plan)
            return


def _matches_treatments(
    db_session: Session, appointment: Appointment, sessions: Sequence[PlanSession]
) -> bool:
    """Whether appointment repeats a treatment of sessions. Any matches until one is booked."""
    appointment_ids = [session.appointment_id for session in sessions if session.appointment_id]
    if not appointment_ids:
        return True
    treatment_type_ids = db_session.scalars(
        select(AppointmentItem.treatment_type_id).where(
            AppointmentItem.appointment_id.in_(appointment_ids)
        )
    ).all()
    return any(item.treatment_type_id in treatment_type_ids for item in appointment.items)
