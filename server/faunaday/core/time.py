"""The clock, and every conversion between UTC instants and a location's dates."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from faunaday.core.intervals import TimeInterval


def get_current_time() -> datetime:
    return datetime.now(UTC)


def clamp_to_now(instant: datetime | None) -> datetime:
    """Return a device-reported instant, or the current time if it is missing or in the future."""
    now = get_current_time()
    return now if instant is None else min(instant, now)


def to_local_datetime(instant: datetime, timezone: str) -> datetime:
    return instant.astimezone(ZoneInfo(timezone))


def to_local_date(instant: datetime, timezone: str) -> date:
    return to_local_datetime(instant, timezone).date()


def to_instant(local_date: date, minute_of_day: int, timezone: str) -> datetime:
    """Convert a wall-clock time to UTC. minute_of_day=1440 is the next date's midnight."""
    wall_clock = datetime.combine(local_date, time.min) + timedelta(minutes=minute_of_day)
    return wall_clock.replace(tzinfo=ZoneInfo(timezone)).astimezone(UTC)


def get_date_interval(local_date: date, timezone: str) -> TimeInterval:
    next_date = local_date + timedelta(days=1)
    return TimeInterval(to_instant(local_date, 0, timezone), to_instant(next_date, 0, timezone))


def list_dates(first_date: date, last_date: date) -> list[date]:
    day_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=index) for index in range(day_count)]
