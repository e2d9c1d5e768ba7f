"""Pure scheduling rules. The app has the same functions; contracts/ holds their test vectors."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta

from faunaday.core.intervals import TimeInterval, has_overlap
from faunaday.models.appointment import Appointment, AppointmentStatus

SLOT_STEP = timedelta(minutes=15)


def calculate_end(start: datetime, item_minutes: Iterable[int]) -> datetime:
    return start + timedelta(minutes=sum(item_minutes))


def find_conflicts(appointment: Appointment, others: Iterable[Appointment]) -> list[Appointment]:
    interval = TimeInterval(appointment.start, appointment.end)
    return [
        other
        for other in others
        if other.id != appointment.id
        and other.status != AppointmentStatus.CANCELLED
        and (
            other.staff_user_id == appointment.staff_user_id
            or other.animal_id == appointment.animal_id
        )
        and has_overlap(interval, TimeInterval(other.start, other.end))
    ]


def list_free_starts(
    *, windows: Iterable[TimeInterval], busy_intervals: Sequence[TimeInterval], duration: timedelta
) -> list[datetime]:
    """List the starts, in steps from each window's start, at which the whole duration is free."""
    free_starts = []
    for window in windows:
        start = window.start
        while start + duration <= window.end:
            slot = TimeInterval(start, start + duration)
            if not any(has_overlap(slot, busy_interval) for busy_interval in busy_intervals):
                free_starts.append(start)
            start += SLOT_STEP
    return free_starts
