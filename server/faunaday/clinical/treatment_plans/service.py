from operator import itemgetter

from faunaday.access.context import RequestContext
from faunaday.clinical.treatment_plans.linked_sessions import get_appointment_date
from faunaday.clinical.treatment_plans.progress import list_plan_sessions, update_plan_status
from faunaday.clinical.treatment_plans.schemas import (
    MAX_MEASURE_COUNT,
    PlanSessionCreate,
    PlanSessionUpdate,
    TreatmentPlanCreate,
    TreatmentPlanUpdate,
)
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.records.animals.link_checks import check_same_animal
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, get_active_record, get_record, mark_deleted

# Twice the maximum of planned_sessions, because cancelled sessions stay in the plan.
MAX_SESSION_COUNT = 200

_get_measure_id = itemgetter("measure_id")


def create_plan(context: RequestContext, *, values: TreatmentPlanCreate) -> TreatmentPlan:
    get_active_record(context, Animal, values.animal_id)
    plan = add_record(context, TreatmentPlan(**values.model_dump()))
    update_plan_status(context.db_session, plan)
    return plan


def update_plan(
    context: RequestContext, *, plan: TreatmentPlan, update: TreatmentPlanUpdate
) -> None:
    merge_update(context, plan, update, item_keys={"measures": _get_measure_id})
    if len(plan.measures) > MAX_MEASURE_COUNT:
        raise InvalidFieldError(
            "measures", f"merged measure count={len(plan.measures)} exceeds {MAX_MEASURE_COUNT}"
        )
    update_plan_status(context.db_session, plan)


def delete_plan(context: RequestContext, *, plan: TreatmentPlan) -> None:
    for record in [*list_plan_sessions(context.db_session, plan), plan]:
        mark_deleted(record)


def create_session(context: RequestContext, *, values: PlanSessionCreate) -> PlanSession:
    plan = get_active_record(context, TreatmentPlan, values.plan_id)
    sessions = list_plan_sessions(context.db_session, plan)
    for session in sessions:
        if _is_repeated_link(values, session):
            return session
    if len(sessions) >= MAX_SESSION_COUNT:
        raise ConflictError(
            "too_many_sessions", f"plan_id={plan.id} already has {MAX_SESSION_COUNT} sessions"
        )
    session = PlanSession(**values.model_dump())
    _resolve_appointment(context, session, plan)
    add_record(context, session)
    update_plan_status(context.db_session, plan)
    return session


def _is_repeated_link(values: PlanSessionCreate, session: PlanSession) -> bool:
    """Every device derives the same id when it links an appointment to a plan."""
    has_input = values.notes or values.done or values.measurements
    return (
        values.id == session.id
        and values.appointment_id is not None
        and values.appointment_id == session.appointment_id
        and not has_input
    )


def update_session(
    context: RequestContext, *, session: PlanSession, update: PlanSessionUpdate
) -> None:
    plan = get_record(context, TreatmentPlan, session.plan_id)
    previous_values = merge_update(
        context, session, update, item_keys={"measurements": _get_measure_id}
    )
    if "appointment_id" in previous_values or "date" in previous_values:
        _resolve_appointment(context, session, plan)
    update_plan_status(context.db_session, plan)


def delete_session(context: RequestContext, *, session: PlanSession) -> None:
    mark_deleted(session)
    update_plan_status(context.db_session, get_record(context, TreatmentPlan, session.plan_id))


def _resolve_appointment(
    context: RequestContext, session: PlanSession, plan: TreatmentPlan
) -> None:
    if session.appointment_id is not None:
        appointment = get_record(context, Appointment, session.appointment_id)
        check_same_animal(appointment, animal_id=plan.animal_id, field_name="appointmentId")
        session.date = get_appointment_date(context.db_session, appointment)
