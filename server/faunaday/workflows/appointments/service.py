from collections.abc import Mapping

from faunaday.access.context import RequestContext
from faunaday.billing.charges.automatic import update_appointment_charge
from faunaday.clinical.treatment_plans.automatic_sessions import join_active_plan
from faunaday.clinical.treatment_plans.linked_sessions import update_linked_sessions
from faunaday.config import Settings
from faunaday.core.access_rules import CLINICAL_ACCESS
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.resources.unseen_changes import check_unchanged
from faunaday.scheduling.appointments import service as appointment_service
from faunaday.scheduling.appointments.schemas import AppointmentCreate, AppointmentUpdate
from faunaday.workflows.appointments.change_notice import enqueue_change_notice


def create_appointment(context: RequestContext, *, values: AppointmentCreate) -> Appointment:
    appointment = appointment_service.create_appointment(context, values=values)
    # A member with clinical access chooses in the booking form, which creates the session itself.
    if not CLINICAL_ACCESS.accepts_permissions(context.permissions):
        join_active_plan(context, appointment=appointment)
    if appointment.status == AppointmentStatus.DONE:
        update_appointment_charge(
            context, appointment=appointment, previous_values={"status": None}
        )
    return appointment


def update_appointment(
    context: RequestContext,
    settings: Settings,
    *,
    appointment: Appointment,
    update: AppointmentUpdate,
) -> None:
    previous_values = appointment_service.update_appointment(
        context, appointment=appointment, update=update
    )
    apply_appointment_effects(context, appointment=appointment, previous_values=previous_values)
    if update.notify_client and ("start" in previous_values or "status" in previous_values):
        enqueue_change_notice(
            context.db_session,
            settings,
            appointment=appointment,
            series_from=update.notify_series_from,
            was_cancelled=previous_values.get("status") == AppointmentStatus.CANCELLED,
        )


def check_move_seen(
    context: RequestContext, *, appointment: Appointment, seen_version: int | None
) -> None:
    """Reject the cancellation of an appointment that was moved and has changes the caller lacks."""
    if (
        appointment.status != AppointmentStatus.CANCELLED
        and "start" in appointment.field_timestamps
    ):
        check_unchanged(context, Appointment, [appointment.id], seen_version)


def apply_appointment_effects(
    context: RequestContext, *, appointment: Appointment, previous_values: Mapping[str, object]
) -> None:
    """Update other domains after an edit. previous_values is the result of merge_update."""
    update_linked_sessions(
        context.db_session, appointment=appointment, previous_values=previous_values
    )
    update_appointment_charge(context, appointment=appointment, previous_values=previous_values)
