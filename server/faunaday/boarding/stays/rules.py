"""Stay transitions, box capacity and animal overlap. The app runs the same rules offline."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from itertools import accumulate

from faunaday.core.intervals import TimeInterval, has_overlap
from faunaday.core.time import get_date_interval, to_local_date
from faunaday.models.stay import OPEN_STATUSES, Stay, StayStatus

_TRANSITIONS = {
    (StayStatus.RESERVED, StayStatus.IN),
    (StayStatus.RESERVED, StayStatus.CANCELLED),
    (StayStatus.IN, StayStatus.OUT),
}


@dataclass(frozen=True)
class OccupancyOptions:
    timezone: str
    allow_same_day_changeover: bool
    now: datetime


def is_transition_allowed(status: StayStatus, next_status: StayStatus) -> bool:
    return (status, next_status) in _TRANSITIONS


def get_stay_interval(stay: Stay, options: OccupancyOptions) -> TimeInterval:
    """Return when an open stay holds any box. An overdue guest holds one until today ends."""

    def get_day(instant: datetime) -> TimeInterval:
        return get_date_interval(to_local_date(instant, options.timezone), options.timezone)

    start = min(stay.planned_in, stay.checked_in_at or stay.planned_in)
    end = stay.planned_out
    if not options.allow_same_day_changeover:
        start, end = get_day(start).start, get_day(end).end
    if stay.status == StayStatus.IN and stay.planned_out < options.now:
        end = get_day(options.now).end
    return TimeInterval(start, end)


def get_occupied_interval(stay: Stay, options: OccupancyOptions) -> TimeInterval:
    """Return when an open stay holds its current box: for a moved guest, from the last move."""
    start, end = get_stay_interval(stay, options)
    if stay.box_moves:
        start = datetime.fromisoformat(stay.box_moves[-1]["moved_at"])
    return TimeInterval(start, end)


def count_simultaneous(intervals: Iterable[TimeInterval], window: TimeInterval) -> int:
    """Return the largest number of intervals that share one instant of window."""
    changes = sorted(
        change
        for interval in intervals
        if has_overlap(interval, window)
        for change in [(interval.start, 1), (interval.end, -1)]
    )
    return max(accumulate((delta for _instant, delta in changes), initial=0))


def list_full_dates(
    stay: Stay,
    *,
    saved_stay: Stay | None,
    box_stays: Iterable[Stay],
    capacity: int,
    options: OccupancyOptions,
) -> list[date]:
    """Return the dates that stay adds to saved_stay and on which its box is at capacity."""
    other_intervals = [
        get_occupied_interval(other, options) for other in _list_other_open_stays(stay, box_stays)
    ]
    added_intervals = _subtract_interval(
        get_occupied_interval(stay, options),
        get_occupied_interval(saved_stay, options) if saved_stay else None,
    )
    if saved_stay is not None and saved_stay.box_id != stay.box_id:
        start, end = get_occupied_interval(stay, options)
        # A stay with status=in occupies the new box only from the current time.
        added_intervals = [
            TimeInterval(options.now if stay.status == StayStatus.IN else start, end)
        ]
    return sorted(
        {
            local_date
            for interval in added_intervals
            for local_date, window in _split_by_date(interval, options.timezone)
            if count_simultaneous(other_intervals, window) >= capacity
        }
    )


def find_overlapping_stays(
    stay: Stay, *, saved_stay: Stay | None, animal_stays: Iterable[Stay], options: OccupancyOptions
) -> list[Stay]:
    """Return the animal's stays that overlap the exact times that stay adds to saved_stay."""
    exact_options = replace(options, allow_same_day_changeover=True)
    added_intervals = _subtract_interval(
        get_stay_interval(stay, exact_options),
        get_stay_interval(saved_stay, exact_options) if saved_stay else None,
    )
    return [
        other
        for other in _list_other_open_stays(stay, animal_stays)
        if any(
            has_overlap(interval, get_stay_interval(other, exact_options))
            for interval in added_intervals
        )
    ]


def calculate_required_capacity(open_stays: Sequence[Stay], options: OccupancyOptions) -> int:
    """Return the lowest capacity that holds a box's stays from now on."""
    intervals = [get_occupied_interval(stay, options) for stay in open_stays]
    last_end = max((interval.end for interval in intervals), default=options.now)
    return count_simultaneous(intervals, TimeInterval(options.now, last_end))


def _list_other_open_stays(stay: Stay, stays: Iterable[Stay]) -> list[Stay]:
    return [other for other in stays if other.id != stay.id and other.status in OPEN_STATUSES]


def _subtract_interval(
    interval: TimeInterval, saved_interval: TimeInterval | None
) -> list[TimeInterval]:
    if saved_interval is None:
        return [interval]
    parts = [
        TimeInterval(interval.start, min(interval.end, saved_interval.start)),
        TimeInterval(max(interval.start, saved_interval.end), interval.end),
    ]
    return [part for part in parts if part.start < part.end]


def _split_by_date(interval: TimeInterval, timezone: str) -> Iterator[tuple[date, TimeInterval]]:
    start = interval.start
    local_date = to_local_date(start, timezone)
    while start < interval.end:
        end = min(interval.end, get_date_interval(local_date, timezone).end)
        yield local_date, TimeInterval(start, end)
        start = end
        local_date += timedelta(days=1)
