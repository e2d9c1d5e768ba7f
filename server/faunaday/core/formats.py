"""How a business writes dates, times and weights: in English, by its country's conventions."""

from dataclasses import dataclass
from datetime import date, datetime, time
from functools import cache

from babel import Locale, dates, localedata
from babel.core import get_global

from faunaday.core.time import get_current_time, to_local_date, to_local_datetime
from faunaday.core.weights import WeightUnit, format_weight

_DEFAULT_LOCALE_NAME = "en_GB"
# CLDR's paperSize data, which Babel does not include.
_LETTER_PAPER_COUNTRY_CODES = frozenset(
    {"BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"}
)


@cache
def _get_english_locale(country_code: str | None) -> Locale:
    locale_name = f"en_{country_code}"
    return Locale.parse(locale_name if localedata.exists(locale_name) else _DEFAULT_LOCALE_NAME)


def get_timezone_country(timezone: str) -> str | None:
    zone_name = get_global("zone_aliases").get(timezone, timezone)
    country_code: str | None = get_global("zone_territories").get(zone_name)
    return country_code


@dataclass(frozen=True)
class Formats:
    """Every date has a month name, which avoids day/month ambiguity."""

    timezone: str
    country_code: str | None = None
    weight_unit: WeightUnit = WeightUnit.KG

    @property
    def locale(self) -> Locale:
        return _get_english_locale(self.country_code)

    @property
    def uses_letter_paper(self) -> bool:
        return self.country_code in _LETTER_PAPER_COUNTRY_CODES

    def get_today(self) -> date:
        return to_local_date(get_current_time(), self.timezone)

    def format_date(self, local_date: date) -> str:
        """Return "4 May 2027" or "May 4, 2027"."""
        if self.locale.date_formats["long"].pattern.startswith("M"):
            return f"{local_date:%b} {local_date.day}, {local_date.year}"
        return f"{local_date.day} {local_date:%b %Y}"

    def format_today(self) -> str:
        return self.format_date(self.get_today())

    def format_optional_date(self, local_date: date | None) -> str | None:
        return self.format_date(local_date) if local_date else None

    def format_full_date(self, local_date: date) -> str:
        """Return "Tuesday, 4 May 2027"."""
        return dates.format_date(local_date, "full", self.locale)

    def format_short_date(self, local_date: date) -> str:
        """Return "Tue 4 May"."""
        pattern = self.locale.datetime_skeletons["MMMEd"].pattern
        return dates.format_date(local_date, pattern, self.locale)

    def format_clock_time(self, clock_time: time) -> str:
        return dates.format_time(clock_time, "short", locale=self.locale)

    def format_time(self, instant: datetime) -> str:
        return self.format_clock_time(to_local_datetime(instant, self.timezone).time())

    def format_date_time(self, instant: datetime) -> str:
        local_date = to_local_date(instant, self.timezone)
        return f"{self.format_date(local_date)}, {self.format_time(instant)}"

    def format_full_date_time(self, instant: datetime) -> str:
        local_date = to_local_date(instant, self.timezone)
        return f"{self.format_full_date(local_date)} at {self.format_time(instant)}"

    def format_weight(self, weight_kg: float) -> str:
        return format_weight(weight_kg, self.weight_unit)
