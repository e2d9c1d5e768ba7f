from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple


class TimeInterval(NamedTuple):
    """Half-open: it contains start and does not contain end."""

    start: datetime
    end: datetime


def has_overlap(interval: TimeInterval, other_interval: TimeInterval) -> bool:
    return interval.start < other_interval.end and interval.end > other_interval.start


def merge_intervals(intervals: Iterable[TimeInterval]) -> list[TimeInterval]:
    """Sort the intervals, and join those that overlap or touch."""
    merged_intervals: list[TimeInterval] = []
    for interval in sorted(intervals):
        if merged_intervals and interval.start <= merged_intervals[-1].end:
            previous = merged_intervals.pop()
            merged_intervals.append(TimeInterval(previous.start, max(previous.end, interval.end)))
        else:
            merged_intervals.append(interval)
    return merged_intervals


def subtract_intervals(
    interval: TimeInterval, removed_intervals: Iterable[TimeInterval]
) -> list[TimeInterval]:
    remainders = []
    start = interval.start
    for removed in merge_intervals(removed_intervals):
        if has_overlap(interval, removed):
            remainders.append(TimeInterval(start, removed.start))
            start = removed.end
    remainders.append(TimeInterval(start, interval.end))
    return [remainder for remainder in remainders if remainder.start < remainder.end]
