"""Dates, times and durations for pages and mail: in English, by the conventions of a time zone."""

from datetime import date, datetime
from functools import cache

from babel import Locale, dates, localedata
from babel.core import get_global

from faunaday.core.time import to_local_date, to_local_datetime

DEFAULT_LOCALE_NAME = "en_GB"


@cache
def get_locale(timezone: str) -> Locale:
    """Return the English locale of the zone's country, which decides on 12 or 24 hours."""
    zone_name = get_global("zone_aliases").get(timezone, timezone)
    locale_name = f"en_{get_global('zone_territories').get(zone_name)}"
    return Locale.parse(locale_name if localedata.exists(locale_name) else DEFAULT_LOCALE_NAME)


def format_date(local_date: date, timezone: str) -> str:
    return dates.format_date(local_date, "full", get_locale(timezone))


def format_time(instant: datetime, timezone: str) -> str:
    local_time = to_local_datetime(instant, timezone).time()
    return dates.format_time(local_time, "short", locale=get_locale(timezone))


def format_date_time(instant: datetime, timezone: str) -> str:
    local_date = to_local_date(instant, timezone)
    return f"{format_date(local_date, timezone)} at {format_time(instant, timezone)}"


def format_short_date(local_date: date, timezone: str) -> str:
    locale = get_locale(timezone)
    return dates.format_date(local_date, locale.datetime_skeletons["MMMEd"].pattern, locale)


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    if hours == 0:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"
