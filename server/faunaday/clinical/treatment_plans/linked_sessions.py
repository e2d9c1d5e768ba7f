"""Applies an appointment's changes to the plan sessions that it was booked for."""

from collections.abc import Mapping
from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.clinical.treatment_plans.progress import update_plan_status
from faunaday.core.schemas import RecordUpdate
from faunaday.core.time import to_local_date
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.location import Location
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.resources.merge import update_timestamp_if_newer


def update_linked_sessions(
    db_session: Session, *, appointment: Appointment, previous_values: Mapping[str, object]
) -> None:
    """previous_values is the result of merge_update. The caller needs no clinical permission."""
    linked_sessions = select(PlanSession).filter_by(
        org_id=appointment.org_id, appointment_id=appointment.id, deleted_at=None
    )
    is_done = appointment.status == AppointmentStatus.DONE
    was_done = previous_values.get("status", appointment.status) == AppointmentStatus.DONE

    for session in db_session.scalars(linked_sessions).all():
        if "animal_id" in previous_values:
            session.appointment_id = None
            continue
        session.date = get_appointment_date(db_session, appointment)
        if is_done != was_done and _update_done_timestamp_if_newer(session, appointment):
            session.done = is_done
            update_plan_status(db_session, db_session.get_one(TreatmentPlan, session.plan_id))


def get_appointment_date(db_session: Session, appointment: Appointment) -> date:
    location = db_session.get_one(Location, appointment.location_id)
    return to_local_date(appointment.start, location.timezone)


def _update_done_timestamp_if_newer(session: PlanSession, appointment: Appointment) -> bool:
    """A status change counts as an edit of session.done that was made at the same time."""
    edited_at = datetime.fromisoformat(appointment.field_timestamps["status"])
    return update_timestamp_if_newer(
        session, RecordUpdate.model_construct(field_timestamps={"done": edited_at}), "done"
    )
