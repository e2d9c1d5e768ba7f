from datetime import timedelta

from faunaday.core.time import get_current_time
from faunaday.models.appointment import Appointment

ARRIVAL_LEAD_TIME = timedelta(minutes=4)
READY_LEAD_TIME = timedelta(minutes=8)


def set_visit_progress(appointment: Appointment) -> None:
    """Set each of arrived_at and ready_at whose time has passed."""
    now = get_current_time()
    if appointment.start - ARRIVAL_LEAD_TIME <= now:
        appointment.arrived_at = appointment.start - ARRIVAL_LEAD_TIME
    if appointment.end - READY_LEAD_TIME <= now:
        appointment.ready_at = appointment.end - READY_LEAD_TIME
