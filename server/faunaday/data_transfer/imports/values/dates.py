import re
from collections.abc import Iterable
from datetime import date, timedelta

from babel.dates import get_day_names, get_month_names
from openpyxl.utils.datetime import from_excel

from faunaday.core.fields import MAX_YEAR, MIN_YEAR
from faunaday.core.time import get_current_time
from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.schemas import DateOrder, ImportProblemCause
from faunaday.data_transfer.imports.values.errors import UnreadableValueError

_LOCALES = ("en", "it", "fr", "de", "es", "nl", "pt")
_MONTHS_BY_NAME = {
    fold_text(name): month
    for locale in _LOCALES
    for names in (
        get_month_names("wide", locale=locale),
        get_month_names("abbreviated", locale=locale),
    )
    for month, name in names.items()
}
_WEEKDAY_WORDS = split_terms("Mon, Tue, Wed, Thu, Fri, Sat, Sun") | {
    word
    for locale in _LOCALES
    for name in get_day_names(locale=locale).values()
    for word in fold_text(name).split()
}
_FILLER_WORDS = split_terms("st, nd, rd, th, of, er, de, del") | _WEEKDAY_WORDS
_TIME_SUFFIX = re.compile(r"[T ]\d\d?:\d\d[\d:.+-]* ?([AP]M|Z|UTC)?$", re.IGNORECASE)
_TOKEN = re.compile(r"[0-9]+|[^0-9 ]+")
_SERIAL_NUMBER = re.compile(r"([2-5][0-9]{4})([.,][0-9]+)?")
_COMPACT_ISO_DATE = re.compile(r"((?:19|20)[0-9]{2})([0-9]{2})([0-9]{2})")
_MAX_DATE_LENGTH = 40
_MAX_YEARS_AHEAD = 10
# Databases store these in place of an empty date.
_EMPTY_DATE = re.compile(r"(1899-12-3[01]|1900-01-01|0001-01-01|0?1[/.]0?1[/.]1900)\b")

# The valid readings of one text. The key is None for a spelling that depends on no order.
_Readings = dict[DateOrder | None, date]


class DateColumnParser:
    """Parses a column of dates, in the day/month order that its values prove."""

    def __init__(
        self, texts: Iterable[str], fallback_order: DateOrder | None, *, allows_future: bool
    ) -> None:
        # A location can be one date ahead of UTC.
        tomorrow = get_current_time().date() + timedelta(days=1)
        self._latest_date = date(MAX_YEAR, 12, 31) if allows_future else tomorrow
        proven_orders = {
            order
            for readings in map(list_readings, set(texts))
            for order in readings
            if order is not None and len(readings) == 1
        }
        self._is_order_proven = len(proven_orders) == 1
        self._order = proven_orders.pop() if self._is_order_proven else fallback_order

    def needs_fallback(self, text: str) -> bool:
        return not self._is_order_proven and len(set(list_readings(text).values())) > 1

    def parse_cell(self, text: str) -> date | None:
        """Return None for a text that needs a fallback_order when there is none."""
        if _EMPTY_DATE.match(text):
            return None
        readings = list_readings(text)
        dates = set(readings.values())
        if not dates:
            raise UnreadableValueError(ImportProblemCause.INVALID_DATE)
        parsed_date = dates.pop() if len(dates) == 1 else readings.get(self._order)
        if parsed_date is not None and parsed_date > self._latest_date:
            raise UnreadableValueError(ImportProblemCause.FUTURE_DATE)
        return parsed_date


def list_readings(text: str) -> _Readings:
    if not 0 < len(text) <= _MAX_DATE_LENGTH:
        return {}
    if match := _SERIAL_NUMBER.fullmatch(text):
        return {None: from_excel(int(match[1])).date()}
    return {
        order: reading
        for order, (year, month, day) in _split_date(text).items()
        if (reading := _build_date(year, month, day))
    }


def _build_date(year_text: str, month_text: str, day_text: str) -> date | None:
    try:
        year = int(year_text)
        if len(year_text) == 2:
            latest_year = get_current_time().year + _MAX_YEARS_AHEAD
            year = latest_year - (latest_year - year) % 100
        reading = date(year, _MONTHS_BY_NAME.get(month_text) or int(month_text), int(day_text))
    except (ValueError, OverflowError):
        return None
    return reading if year > MIN_YEAR else None


def _split_date(text: str) -> dict[DateOrder | None, tuple[str, str, str]]:
    """Return the year, month and day under each order that the spelling allows."""
    if match := _COMPACT_ISO_DATE.fullmatch(text):
        return {None: (match[1], match[2], match[3])}
    tokens = _TOKEN.findall(fold_text(_TIME_SUFFIX.sub("", text)))
    parts = [token for token in tokens if token not in _FILLER_WORDS]
    if len(parts) != 3:
        return {}
    first, second, third = parts
    if first in _MONTHS_BY_NAME:
        return {None: (third, first, second)}
    if len(first) == 4:
        return {None: (first, second, third)}
    if second in _MONTHS_BY_NAME:
        return {None: (third, second, first)}
    return {DateOrder.DMY: (third, second, first), DateOrder.MDY: (third, first, second)}
