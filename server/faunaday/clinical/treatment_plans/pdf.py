from collections.abc import Sequence
from functools import partial

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.clinical.issuer import add_issuer
from faunaday.clinical.patient_card import add_patient_card, fetch_patient_details
from faunaday.clinical.treatment_plans.progress import list_plan_sessions
from faunaday.core.formats import Formats
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.line_chart import draw_line_chart
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.plan_session import PlanSession
from faunaday.models.treatment_plan import PlanStatus, StoredMeasure, TreatmentPlan

_SESSION_COLUMNS = (
    Column("Session", weight=2),
    Column("Date", weight=3),
    Column("Status", weight=2),
)


def build_plan_pdf(
    context: RequestContext, *, plan: TreatmentPlan, animal: Animal, title: str, is_clinical: bool
) -> PdfDocument:
    """is_clinical adds the referral and the sessions' notes."""
    letterhead = get_letterhead(context)
    formats = letterhead.formats
    sessions = _omit_missed_sessions(context, list_plan_sessions(context.db_session, plan))
    done_count = sum(session.done for session in sessions)

    subtitle = f"As of {formats.format_today()}"
    document = PdfDocument(letterhead, title=title, subtitle=subtitle, subject=animal.name)
    add_patient_card(document, fetch_patient_details(context, animal, animal.client_id))
    if is_clinical:
        consent_date = formats.format_optional_date(plan.consent_on)
        document.add_facts([("Referring vet", plan.referring_vet), ("Consent given", consent_date)])
    document.add_heading("Goal")
    document.add_text(plan.goal)
    document.add_facts(
        [
            ("Status", plan.status.capitalize()),
            ("Sessions done", f"{done_count} of {plan.planned_sessions}"),
        ]
    )
    if plan.home_exercises:
        document.add_heading("Home exercises")
        document.add_text(plan.home_exercises)
    for measure in plan.measures:
        _add_measure(document, formats, measure, sessions)
    if sessions:
        _add_sessions(document, formats, plan, sessions, includes_notes=is_clinical)
    add_issuer(document, context.membership)
    return document


def _find_value(session: PlanSession, measure: StoredMeasure) -> float | None:
    values_by_id = {item["measure_id"]: item["value"] for item in session.measurements}
    return values_by_id.get(measure["measure_id"])


def _format_value(value: float, measure: StoredMeasure) -> str:
    """Return "154°" or "38.5 cm"."""
    separator = "" if measure["unit"][:1] in {"", "°", "%", "/"} else " "
    return f"{value:.7g}{separator}{measure['unit']}"


def _add_measure(
    document: PdfDocument, formats: Formats, measure: StoredMeasure, sessions: Sequence[PlanSession]
) -> None:
    readings = [
        (session.date, value)
        for session in sessions
        if (value := _find_value(session, measure)) is not None
    ]
    if len({date for date, _ in readings}) < 2:
        return
    (first_date, first_value), (last_date, last_value) = readings[0], readings[-1]
    title = (
        f"{measure['name']}: from {_format_value(first_value, measure)}"
        f" to {_format_value(last_value, measure)}"
    )
    points = [(date.toordinal(), value) for date, value in readings]
    labels_by_x = {date.toordinal(): formats.format_date(date) for date in (first_date, last_date)}
    document.add_figure(
        partial(draw_line_chart, title=title, points=points, labels_by_x=labels_by_x)
    )


def _add_sessions(
    document: PdfDocument,
    formats: Formats,
    plan: TreatmentPlan,
    sessions: Sequence[PlanSession],
    *,
    includes_notes: bool,
) -> None:
    open_label = "Planned" if plan.status == PlanStatus.ACTIVE else "Not done"
    rows = []
    for number, session in enumerate(sessions, start=1):
        details = " · ".join(
            f"{measure['name']}: {_format_value(value, measure)}"
            for measure in plan.measures
            if (value := _find_value(session, measure)) is not None
        )
        if includes_notes:
            details = f"{session.notes}\n{details}".strip()
        status = "Done" if session.done else open_label
        rows.append((str(number), formats.format_date(session.date), status, details))
    measures_label = "Measures" if plan.measures else ""
    details_column = Column("Notes" if includes_notes else measures_label, weight=11)
    document.add_heading("Sessions")
    document.add_table((*_SESSION_COLUMNS, details_column), rows)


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
