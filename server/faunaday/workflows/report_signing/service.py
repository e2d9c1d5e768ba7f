from faunaday.access.context import RequestContext
from faunaday.clinical.visit_reports import service as report_service
from faunaday.clinical.visit_reports.schemas import (
    VisitReportSignature,
)
from faunaday.core.time import clamp_to_now
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.visit_report import VisitReport
from faunaday.resources.merge import merge_update
from faunaday.scheduling.appointments.schemas import AppointmentUpdate
from faunaday.workflows.appointments.service import apply_appointment_effects


def sign_report(
    context: RequestContext,
    *,
    report: VisitReport,
    signature: VisitReportSignature,
    seen_version: int | None = None,
) -> None:
    report_service.sign_report(
        context, report=report, signature=signature, seen_version=seen_version
    )
    _mark_appointment_done(context, report)


def _mark_appointment_done(context: RequestContext, report: VisitReport) -> None:
    """status=cancelled and status=noshow are kept: the interval may have been rebooked."""
    if report.appointment_id is None:
        return
    appointment = context.db_session.get_one(Appointment, report.appointment_id)
    if (
        appointment.status == AppointmentStatus.BOOKED
        and appointment.animal_id == report.animal_id
        and appointment.deleted_at is None
    ):
        update = AppointmentUpdate.model_construct(
            status=AppointmentStatus.DONE,
            field_timestamps={"status": clamp_to_now(report.signed_at)},
        )
        previous_values = merge_update(context, appointment, update)
        apply_appointment_effects(context, appointment=appointment, previous_values=previous_values)
