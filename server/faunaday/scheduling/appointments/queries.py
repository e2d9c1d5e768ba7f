from datetime import datetime

from sqlalchemy import and_, bindparam

from faunaday.core.intervals import TimeInterval
from faunaday.models.appointment import MAX_APPOINTMENT_DURATION, Appointment

IS_OVERLAPPING_APPOINTMENT = and_(
    Appointment.start > bindparam("earliest_start"),
    Appointment.start < bindparam("end"),
    Appointment.end > bindparam("start"),
)


def build_interval_parameters(interval: TimeInterval) -> dict[str, datetime]:
    """Return the bind parameters of IS_OVERLAPPING_APPOINTMENT."""
    return {
        "earliest_start": interval.start - MAX_APPOINTMENT_DURATION,
        "start": interval.start,
        "end": interval.end,
    }
