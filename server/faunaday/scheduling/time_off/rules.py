from collections.abc import Sequence
from uuid import UUID

from faunaday.core.intervals import TimeInterval, subtract_intervals
from faunaday.core.time import list_dates, to_local_date
from faunaday.identity.locations.rules import list_rule_intervals
from faunaday.models.membership import StoredWorkingHoursRule
from faunaday.models.time_off import TimeOff


def is_time_off_applicable(time_off: TimeOff, *, location_id: UUID, staff_user_id: UUID) -> bool:
    """A person's absence applies at every location; a closure applies to every person."""
    if time_off.staff_user_id is not None:
        return time_off.staff_user_id == staff_user_id
    return time_off.location_id == location_id


def list_non_working_intervals(
    working_hours: Sequence[StoredWorkingHoursRule], interval: TimeInterval, timezone: str
) -> list[TimeInterval]:
    """List the parts of interval outside working_hours. Empty working_hours are unrestricted."""
    if not working_hours:
        return []
    dates = list_dates(
        to_local_date(interval.start, timezone), to_local_date(interval.end, timezone)
    )
    working_intervals = [
        working_interval
        for local_date in dates
        for working_interval in list_rule_intervals(working_hours, local_date, timezone)
    ]
    return subtract_intervals(interval, working_intervals)
