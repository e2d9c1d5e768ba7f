"""Pure rules for opening and bookable hours. The app has the same functions."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta

from faunaday.core.intervals import TimeInterval, merge_intervals
from faunaday.core.time import to_instant, to_local_date
from faunaday.models.location import HoursKind, Location, StoredHoursRule
from faunaday.models.membership import StoredWorkingHoursRule


def parse_clock_time(clock_time: str) -> int:
    """Convert "09:30" to the minute of the day."""
    hour, minute = clock_time.split(":")
    return int(hour) * 60 + int(minute)


def list_rule_intervals(
    rules: Iterable[StoredHoursRule | StoredWorkingHoursRule], local_date: date, timezone: str
) -> list[TimeInterval]:
    """List the intervals that those of rules with local_date's weekday cover on that date."""
    return merge_intervals(
        TimeInterval(
            to_instant(local_date, parse_clock_time(rule["from"]), timezone),
            to_instant(local_date, parse_clock_time(rule["to"]), timezone),
        )
        for rule in rules
        if rule["weekday"] == local_date.weekday()
    )


def list_hours_intervals(
    location: Location, kind: HoursKind, local_date: date
) -> list[TimeInterval]:
    rules = [rule for rule in location.hours_rules if rule["kind"] == kind]
    return list_rule_intervals(rules, local_date, location.timezone)


def is_within_hours(location: Location, kind: HoursKind, interval: TimeInterval) -> bool:
    """The whole interval must fit. A location with no hours at all is unrestricted."""
    if not location.hours_rules:
        return True
    start_date = to_local_date(interval.start, location.timezone)
    windows = merge_intervals(
        [
            *list_hours_intervals(location, kind, start_date),
            *list_hours_intervals(location, kind, start_date + timedelta(days=1)),
        ]
    )
    return any(window.start <= interval.start and interval.end <= window.end for window in windows)


def find_hours_error(rules: Sequence[StoredHoursRule], rule: StoredHoursRule) -> str | None:
    """Return the error code for rule, which is one of rules, or None if it is valid."""
    if rule["from"] >= rule["to"]:
        return "reversed_hours"
    if rule["kind"] == HoursKind.OPENING:
        return None
    opening_minutes = {
        minute
        for other in rules
        if other["kind"] == HoursKind.OPENING and other["weekday"] == rule["weekday"]
        for minute in _list_minutes(other)
    }
    return None if opening_minutes.issuperset(_list_minutes(rule)) else "bookable_outside_opening"


def _list_minutes(rule: StoredHoursRule) -> range:
    return range(parse_clock_time(rule["from"]), parse_clock_time(rule["to"]))
