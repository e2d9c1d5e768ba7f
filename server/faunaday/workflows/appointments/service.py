from collections.abc import Mapping

from faunaday.access.context import RequestContext
from faunaday.clinical.treatment_plans.linked_sessions import update_linked_sessions
from faunaday.models.appointment import Appointment
from faunaday.scheduling.appointments import service as appointment_service
from faunaday.scheduling.appointments.schemas import AppointmentUpdate


def update_appointment(
    context: RequestContext, *, appointment: Appointment, update: AppointmentUpdate
) -> None:
    previous_values = appointment_service.update_appointment(
        context, appointment=appointment, update=update
    )
    apply_appointment_effects(context, appointment=appointment, previous_values=previous_values)


def apply_appointment_effects(
    context: RequestContext, *, appointment: Appointment, previous_values: Mapping[str, object]
) -> None:
    """Update other domains after an edit. previous_values is the result of merge_update."""
    update_linked_sessions(
        context.db_session, appointment=appointment, previous_values=previous_values
    )
