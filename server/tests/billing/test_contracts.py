from datetime import datetime

import pytest

from faunaday.billing.pricing.rules import count_billable_units
from faunaday.core.money import format_amount, get_decimal_count
from tests.contracts import load_vectors


@pytest.mark.parametrize("vector", load_vectors("currency-decimals.json"))
def test_decimal_count(vector):
    assert get_decimal_count(vector["currency"]) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("billable-units.json"))
def test_billable_units(vector):
    start, end = map(datetime.fromisoformat, (vector["start"], vector["end"]))

    assert (
        count_billable_units(vector["kind"], start, end, vector["timezone"]) == vector["expected"]
    )


@pytest.mark.parametrize(
    ("currency", "country_code", "expected"),
    [("GBP", "GB", "£1,250.50"), ("JPY", "JP", "¥125,050"), ("KWD", "KW", "KWD\u00a0125.050")],
)
def test_format_follows_currency(currency, country_code, expected):
    assert format_amount(125_050, currency, country_code) == expected
