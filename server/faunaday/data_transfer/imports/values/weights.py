import re
import unicodedata
from collections.abc import Iterable

from pydantic import TypeAdapter

from faunaday.core.fields import WeightKg
from faunaday.core.weights import KILOGRAMS_PER_POUND, OUNCES_PER_POUND, WeightUnit
from faunaday.data_transfer.imports.files.rows import NumericText
from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.schemas import ImportProblemCause
from faunaday.data_transfer.imports.values.errors import UnreadableValueError

_KILOGRAMS_BY_UNIT = {
    **dict.fromkeys(split_terms("kg, kgs, kilo, kilos, kilogram, kilograms, Kilogramm, chili"), 1),
    **dict.fromkeys(split_terms("g, gr, gram, grams, grammi, grammes, Gramm, gramos"), 0.001),
    **dict.fromkeys(split_terms("lb, lbs, pound, pounds, libbre, libras"), KILOGRAMS_PER_POUND),
    **dict.fromkeys(split_terms("oz, ounce, ounces"), KILOGRAMS_PER_POUND / OUNCES_PER_POUND),
}
_WEIGHT_ADAPTER: TypeAdapter[float] = TypeAdapter(WeightKg)
_WEIGHT = re.compile(r"(?P<number>[0-9.,]{1,24}(e[+-]?[0-9]{1,2})?) ?(?P<unit>[a-z]*)\.?")
_POUNDS_AND_OUNCES = re.compile(r"([0-9]{1,4}) ?lbs?[., ]*([0-9]{1,2}(?:\.[0-9])?) ?oz\.?", re.I)
_THOUSANDS_SPACE = re.compile(r"(?<=^[0-9])[ '’](?=[0-9]{3}\b)")
_THOUSANDS_OR_DECIMAL = re.compile(r"[1-9][0-9]{0,2}([.,])[0-9]{3}")
_THOUSANDS_AND_DECIMAL = re.compile(r"([0-9]{1,3})([.,])([0-9]{3})(?!\2)[.,]([0-9]+)")


def is_weight_unit(text: str) -> bool:
    return fold_text(text) in _KILOGRAMS_BY_UNIT


class WeightColumnParser:
    """Parses a column of weights. A cell's unit precedes the header's, then fallback_unit."""

    def __init__(
        self, texts: Iterable[str], header_words: Iterable[str], fallback_unit: WeightUnit | None
    ) -> None:
        header_units = set(filter(is_weight_unit, header_words))
        self._header_unit = header_units.pop() if len(header_units) == 1 else None
        self._fallback_unit = fallback_unit
        separators = {_find_decimal_separator(text) for text in set(texts)} - {None}
        self._decimal_separator = separators.pop() if len(separators) == 1 else None

    def needs_fallback(self, text: str) -> bool:
        match = None if self._header_unit else _match_weight(text)
        return match is not None and not match["unit"]

    def parse_cell(self, text: str) -> float | None:
        """Return kilograms, or None for a text that needs a fallback_unit when there is none."""
        match = _match_weight(text)
        if match is None:
            raise UnreadableValueError(ImportProblemCause.INVALID_WEIGHT)
        unit = match["unit"] or self._header_unit or self._fallback_unit
        if unit is None:
            return None
        numbers = [text] if isinstance(text, NumericText) else self._list_readings(match["number"])
        weights = [weight for number in numbers if (weight := _convert_to_kilograms(number, unit))]
        if not weights:
            raise UnreadableValueError(ImportProblemCause.INVALID_WEIGHT)
        if len(weights) > 1:
            raise UnreadableValueError(ImportProblemCause.AMBIGUOUS_NUMBER)
        return weights[0]

    def _list_readings(self, number: str) -> list[str]:
        """Rewrite number with a decimal point. "1,250" has two readings unless one is proven."""
        if match := _THOUSANDS_AND_DECIMAL.fullmatch(number):
            return [f"{match[1]}{match[3]}.{match[4]}"]
        decimal_reading = number.replace(",", ".")
        match = _THOUSANDS_OR_DECIMAL.fullmatch(number)
        if match is None or match[1] == self._decimal_separator:
            return [decimal_reading]
        return [decimal_reading, number.replace(match[1], "")]


def _match_weight(text: str) -> re.Match[str] | None:
    if match := _POUNDS_AND_OUNCES.fullmatch(text):
        text = f"{int(match[1]) * OUNCES_PER_POUND + float(match[2])} oz"
    return _WEIGHT.fullmatch(_THOUSANDS_SPACE.sub("", unicodedata.normalize("NFKC", text).lower()))


def _find_decimal_separator(text: str) -> str | None:
    match = _match_weight(text)
    if match is None or _THOUSANDS_OR_DECIMAL.fullmatch(match["number"]):
        return None
    return next((character for character in reversed(match["number"]) if character in ".,"), None)


def _convert_to_kilograms(number: str, unit: str) -> float | None:
    """Return None unless the API would accept the weight. A conversion is rounded to the gram."""
    try:
        factor = _KILOGRAMS_BY_UNIT[unit]
        kilograms = float(number) if factor == 1 else round(float(number) * factor, 3)
        return _WEIGHT_ADAPTER.validate_python(kilograms)
    except (KeyError, ValueError):
        return None
