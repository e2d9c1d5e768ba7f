"""Document dates use month names, which avoids day/month ambiguity."""

from datetime import date, datetime

from faunaday.core.time import to_local_datetime


def format_date(local_date: date) -> str:
    return f"{local_date.day} {local_date:%b %Y}"


def format_date_time(instant: datetime, timezone: str) -> str:
    local_datetime = to_local_datetime(instant, timezone)
    return f"{format_date(local_datetime)}, {local_datetime:%H:%M}"
