from sqlalchemy import ColumnElement, and_

from faunaday.core.intervals import TimeInterval
from faunaday.models.appointment import MAX_APPOINTMENT_DURATION, Appointment


def build_overlap_condition(interval: TimeInterval) -> ColumnElement[bool]:
    return and_(
        Appointment.start > interval.start - MAX_APPOINTMENT_DURATION,
        Appointment.start < interval.end,
        Appointment.end > interval.start,
    )
