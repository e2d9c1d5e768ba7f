from sqlalchemy import ColumnElement, and_

from faunaday.appointments.models import MAX_APPOINTMENT_DURATION, Appointment
from faunaday.core.intervals import TimeInterval


def build_appointment_overlap_condition(interval: TimeInterval) -> ColumnElement[bool]:
    return and_(
        Appointment.start > interval.start - MAX_APPOINTMENT_DURATION,
        Appointment.start < interval.end,
        Appointment.end > interval.start,
    )
