"""Free times. list_free_slots both fills the booking page and validates a submitted time."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.appointments.models import Appointment, AppointmentStatus
from faunaday.appointments.queries import build_appointment_overlap_condition
from faunaday.appointments.rules import list_free_starts
from faunaday.booking.catalogue import Selection
from faunaday.booking.models import BookingRequest, BookingRequestStatus
from faunaday.core.intervals import TimeInterval, has_overlap
from faunaday.core.time import get_current_time, to_local_date
from faunaday.locations.models import HoursKind
from faunaday.locations.rules import list_hours_intervals
from faunaday.time_off.models import TimeOff
from faunaday.time_off.rules import is_time_off_applicable

MIN_LEAD_TIME = timedelta(hours=2)
MAX_LEAD_TIME = timedelta(days=90)
SEARCH_SPAN = timedelta(days=7)
NEAREST_SLOT_COUNT = 6


@dataclass(frozen=True)
class FreeSlot:
    start: datetime
    # The first bookable member, in order of joining, who is free for the whole duration.
    staff_user_id: UUID


def get_bookable_dates(timezone: str) -> tuple[date, date]:
    """Return the first and the last local date that can have a free slot."""
    now = get_current_time()
    return to_local_date(now + MIN_LEAD_TIME, timezone), to_local_date(
        now + MAX_LEAD_TIME, timezone
    )


def list_free_slots(
    db_session: Session, selection: Selection, *, first_date: date, last_date: date
) -> list[FreeSlot]:
    """List the slots from first_date through last_date, in order of start."""
    windows = [
        window
        for day_index in range((last_date - first_date).days + 1)
        for window in list_hours_intervals(
            selection.location, HoursKind.BOOKABLE, first_date + timedelta(days=day_index)
        )
    ]
    if not windows:
        return []

    now = get_current_time()
    busy_intervals_by_user_id = _load_busy_intervals(
        db_session, selection, TimeInterval(windows[0].start, windows[-1].end)
    )
    user_id_by_start: dict[datetime, UUID] = {}
    for window in windows:
        user_id_by_start |= _assign_free_starts(selection, window, busy_intervals_by_user_id)
    return [
        FreeSlot(start, user_id)
        for start, user_id in sorted(user_id_by_start.items())
        if now + MIN_LEAD_TIME <= start <= now + MAX_LEAD_TIME
    ]


def find_free_slot(db_session: Session, selection: Selection, start: datetime) -> FreeSlot | None:
    local_date = to_local_date(start, selection.location.timezone)
    slots = list_free_slots(db_session, selection, first_date=local_date, last_date=local_date)
    return next((slot for slot in slots if slot.start == start), None)


def find_next_free_date(db_session: Session, selection: Selection, from_date: date) -> date | None:
    timezone = selection.location.timezone
    first_bookable_date, last_bookable_date = get_bookable_dates(timezone)
    first_date = max(from_date, first_bookable_date)
    while first_date <= last_bookable_date:
        last_date = first_date + SEARCH_SPAN
        slots = list_free_slots(db_session, selection, first_date=first_date, last_date=last_date)
        if slots:
            return to_local_date(slots[0].start, timezone)
        first_date = last_date + timedelta(days=1)
    return None


def list_nearest_starts(
    db_session: Session, selection: Selection, start: datetime
) -> list[datetime]:
    """List the free starts that are closest to start, before or after it, in order of time."""
    local_date = to_local_date(start, selection.location.timezone)
    next_free_date = find_next_free_date(db_session, selection, local_date) or local_date
    slots = list_free_slots(
        db_session,
        selection,
        first_date=max(
            local_date - SEARCH_SPAN, get_bookable_dates(selection.location.timezone)[0]
        ),
        last_date=next_free_date + SEARCH_SPAN,
    )
    slots.sort(key=lambda slot: abs(slot.start - start))
    return sorted(slot.start for slot in slots[:NEAREST_SLOT_COUNT])


def _assign_free_starts(
    selection: Selection,
    window: TimeInterval,
    busy_intervals_by_user_id: defaultdict[UUID, list[TimeInterval]],
) -> dict[datetime, UUID]:
    """Map each free start in window to the first member who is free then."""
    list_starts = partial(list_free_starts, windows=[window], duration=selection.duration)
    start_count = len(list_starts(busy_intervals=[]))
    user_id_by_start: dict[datetime, UUID] = {}
    for user_id in selection.catalogue.staff_user_ids:
        busy_intervals = [
            busy for busy in busy_intervals_by_user_id[user_id] if has_overlap(busy, window)
        ]
        for start in list_starts(busy_intervals=busy_intervals):
            user_id_by_start.setdefault(start, user_id)
        if len(user_id_by_start) == start_count:
            break
    return user_id_by_start


def _load_busy_intervals(
    db_session: Session, selection: Selection, interval: TimeInterval
) -> defaultdict[UUID, list[TimeInterval]]:
    """Return each member's appointments, pending requests and time off, at every location."""
    scope = {"org_id": selection.location.org_id, "deleted_at": None}
    appointments = (
        select(Appointment.staff_user_id, Appointment.start, Appointment.end)
        .filter_by(**scope)
        .where(Appointment.status != AppointmentStatus.CANCELLED)
        .where(build_appointment_overlap_condition(interval))
    )
    pending_requests = select(
        BookingRequest.staff_user_id, BookingRequest.start, BookingRequest.end
    ).filter_by(**scope, status=BookingRequestStatus.PENDING)
    overlapping_time_off = (
        select(TimeOff)
        .filter_by(**scope)
        .where(TimeOff.start < interval.end, TimeOff.end > interval.start)
    )

    intervals_by_user_id = defaultdict(list)
    for statement in (appointments, pending_requests):
        for user_id, start, end in db_session.execute(statement):
            intervals_by_user_id[user_id].append(TimeInterval(start, end))
    for time_off in db_session.scalars(overlapping_time_off):
        for user_id in selection.catalogue.staff_user_ids:
            if is_time_off_applicable(
                time_off, location_id=selection.location.id, staff_user_id=user_id
            ):
                intervals_by_user_id[user_id].append(TimeInterval(time_off.start, time_off.end))
    return intervals_by_user_id
