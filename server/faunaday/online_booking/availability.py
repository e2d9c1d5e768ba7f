"""Free times. _list_slots both fills the booking page and validates a submitted time."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from faunaday.core.intervals import TimeInterval, has_overlap
from faunaday.core.time import get_current_time, list_dates, to_local_date
from faunaday.identity.locations.rules import list_hours_intervals
from faunaday.models.location import HoursKind
from faunaday.online_booking.busy_intervals import load_busy_intervals
from faunaday.online_booking.catalogue import Selection
from faunaday.scheduling.appointments.rules import list_free_starts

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
    earliest_start, latest_start = _get_start_limits()
    return to_local_date(earliest_start, timezone), to_local_date(latest_start, timezone)


def list_free_slots(
    db_session: Session, selection: Selection, *, first_date: date, last_date: date
) -> list[FreeSlot]:
    """List the slots from first_date through last_date, in order of start."""
    windows = _list_windows(selection, list_dates(first_date, last_date))
    return _list_slots(db_session, selection, windows, selection.staff_user_ids)


def find_free_slot(db_session: Session, selection: Selection, start: datetime) -> FreeSlot | None:
    windows = _list_windows(selection, [to_local_date(start, selection.location.timezone)])
    all_starts = list_free_starts(windows=windows, busy_intervals=[], duration=selection.duration)
    if start not in all_starts:
        return None
    window = TimeInterval(start, start + selection.duration)
    slots = _list_slots(db_session, selection, [window], selection.staff_user_ids)
    return slots[0] if slots else None


def find_free_dates(db_session: Session, selection: Selection, dates: Sequence[date]) -> set[date]:
    """Return those of the ascending dates that have a slot.

    The other members' schedules are read only for the dates on which the first has none.
    """
    user_ids = selection.staff_user_ids
    free_dates: set[date] = set()
    for staff_user_ids in (user_ids[:1], user_ids[1:]):
        remaining_dates = [local_date for local_date in dates if local_date not in free_dates]
        windows = _list_windows(selection, remaining_dates)
        for slot in _list_slots(db_session, selection, windows, staff_user_ids):
            free_dates.add(to_local_date(slot.start, selection.location.timezone))
    return free_dates


def find_next_free_date(db_session: Session, selection: Selection, from_date: date) -> date | None:
    first_bookable_date, last_bookable_date = get_bookable_dates(selection.location.timezone)
    first_date = max(from_date, first_bookable_date)
    while first_date <= last_bookable_date:
        last_date = first_date + SEARCH_SPAN
        if free_dates := find_free_dates(db_session, selection, list_dates(first_date, last_date)):
            return min(free_dates)
        first_date = last_date + timedelta(days=1)
    return None


def list_nearest_starts(
    db_session: Session, selection: Selection, start: datetime
) -> list[datetime]:
    """List the free starts that are closest to start, before or after it, in order of time."""
    local_date = to_local_date(start, selection.location.timezone)
    first_bookable_date, _ = get_bookable_dates(selection.location.timezone)
    next_free_date = find_next_free_date(db_session, selection, local_date) or local_date
    slots = list_free_slots(
        db_session,
        selection,
        first_date=max(local_date - SEARCH_SPAN, first_bookable_date),
        last_date=next_free_date + SEARCH_SPAN,
    )
    slots.sort(key=lambda slot: abs(slot.start - start))
    return sorted(slot.start for slot in slots[:NEAREST_SLOT_COUNT])


def _get_start_limits() -> tuple[datetime, datetime]:
    now = get_current_time()
    return now + MIN_LEAD_TIME, now + MAX_LEAD_TIME


def _list_windows(selection: Selection, dates: Iterable[date]) -> list[TimeInterval]:
    return [
        window
        for local_date in dates
        for window in list_hours_intervals(selection.location, HoursKind.BOOKABLE, local_date)
    ]


def _list_slots(
    db_session: Session,
    selection: Selection,
    windows: Sequence[TimeInterval],
    staff_user_ids: Sequence[UUID],
) -> list[FreeSlot]:
    if not windows or not staff_user_ids:
        return []
    busy_intervals_by_user_id = load_busy_intervals(
        db_session,
        selection.location,
        staff_user_ids=staff_user_ids,
        interval=TimeInterval(windows[0].start, windows[-1].end),
    )
    user_id_by_start: dict[datetime, UUID] = {}
    for window in windows:
        user_id_by_start |= _assign_starts(window, selection.duration, busy_intervals_by_user_id)

    earliest_start, latest_start = _get_start_limits()
    return [
        FreeSlot(start, user_id)
        for start, user_id in sorted(user_id_by_start.items())
        if earliest_start <= start <= latest_start
    ]


def _assign_starts(
    window: TimeInterval,
    duration: timedelta,
    busy_intervals_by_user_id: dict[UUID, list[TimeInterval]],
) -> dict[datetime, UUID]:
    """Map each free start in window to the first member who is free then."""
    list_starts = partial(list_free_starts, windows=[window], duration=duration)
    start_count = len(list_starts(busy_intervals=[]))
    user_id_by_start: dict[datetime, UUID] = {}
    for user_id, busy_intervals in busy_intervals_by_user_id.items():
        overlapping_intervals = [busy for busy in busy_intervals if has_overlap(busy, window)]
        for start in list_starts(busy_intervals=overlapping_intervals):
            user_id_by_start.setdefault(start, user_id)
        if len(user_id_by_start) == start_count:
            break
    return user_id_by_start
