"""Weights are stored in kilograms. contracts/weights.json tests this and the app's equivalent."""

import math
from enum import StrEnum, auto

KILOGRAMS_PER_POUND = 0.45359237
OUNCES_PER_POUND = 16
# Below it, as for a newborn, a weight reads as pounds and ounces.
_MIN_DECIMAL_POUNDS = 5
_POUND_COUNTRY_CODES = frozenset({"AS", "GU", "LR", "MP", "PR", "UM", "US", "VI"})


class WeightUnit(StrEnum):
    KG = auto()
    LB = auto()


def get_default_weight_unit(country_code: str | None) -> WeightUnit:
    return WeightUnit.LB if country_code in _POUND_COUNTRY_CODES else WeightUnit.KG


def format_weight(weight_kg: float, unit: WeightUnit) -> str:
    if unit == WeightUnit.KG:
        grams = _round_half_up(weight_kg * 1000)
        return f"{grams} g" if grams < 1000 else f"{grams / 1000:.10g} kg"

    pounds = weight_kg / KILOGRAMS_PER_POUND
    whole_pounds, ounce_tenths = divmod(
        _round_half_up(pounds * OUNCES_PER_POUND * 10), OUNCES_PER_POUND * 10
    )
    if whole_pounds >= _MIN_DECIMAL_POUNDS:
        return f"{_round_half_up(pounds * 100) / 100:.10g} lb"
    ounces = f"{ounce_tenths / 10:g} oz"
    if whole_pounds == 0:
        return ounces
    return f"{whole_pounds} lb {ounces}" if ounce_tenths else f"{whole_pounds} lb"


def _round_half_up(value: float) -> int:
    """Round as JavaScript's Math.round does."""
    return math.floor(value + 0.5)
