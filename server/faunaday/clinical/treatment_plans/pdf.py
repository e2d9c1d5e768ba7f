from collections.abc import Sequence

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.clinical.patient_facts import build_patient_details, list_patient_facts
from faunaday.clinical.treatment_plans.progress import list_plan_sessions
from faunaday.core.time import get_current_time, to_local_date
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.formatting import format_date
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import PlanStatus, TreatmentPlan
from faunaday.records.animals.labels import fetch_client_name

_SESSION_COLUMNS = (
    Column("Session", weight=2),
    Column("Date", weight=3),
    Column("Status", weight=2),
    Column("Notes", weight=11),
)


def render_plan_pdf(context: RequestContext, *, plan: TreatmentPlan, animal: Animal) -> bytes:
    letterhead = get_letterhead(context)
    today = to_local_date(get_current_time(), letterhead.timezone)
    sessions = _omit_missed_sessions(context, list_plan_sessions(context.db_session, plan))
    done_count = sum(session.done for session in sessions)

    document = PdfDocument(
        letterhead, title="Treatment plan", subtitle=f"{animal.name} · As of {format_date(today)}"
    )
    client_name = fetch_client_name(context, animal.client_id)
    document.add_facts(list_patient_facts(build_patient_details(animal, client_name=client_name)))
    document.add_heading("Goal")
    document.add_text(plan.goal)
    document.add_facts(
        [
            ("Status", plan.status.capitalize()),
            ("Sessions done", f"{done_count} of {plan.planned_sessions}"),
        ]
    )
    if sessions:
        open_label = "Planned" if plan.status == PlanStatus.ACTIVE else "Not done"
        rows = [
            (str(number), format_date(row.date), "Done" if row.done else open_label, row.notes)
            for number, row in enumerate(sessions, start=1)
        ]
        document.add_heading("Sessions")
        document.add_table(_SESSION_COLUMNS, rows)
    return document.render_pdf()


def _omit_missed_sessions(
    context: RequestContext, sessions: Sequence[PlanSession]
) -> list[PlanSession]:
    missed_appointment_ids = context.db_session.scalars(
        select(Appointment.id).where(
            Appointment.id.in_([row.appointment_id for row in sessions if row.appointment_id]),
            Appointment.deleted_at.is_not(None)
            | Appointment.status.in_([AppointmentStatus.CANCELLED, AppointmentStatus.NOSHOW]),
        )
    ).all()
    return [row for row in sessions if row.done or row.appointment_id not in missed_appointment_ids]
