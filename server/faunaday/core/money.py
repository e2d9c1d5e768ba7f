"""An amount is an integer in the minor unit of an ISO 4217 currency."""

from decimal import Decimal
from typing import Annotated

from babel import localedata, numbers
from pydantic import AfterValidator, Field, StringConstraints

FALLBACK_CURRENCY = "USD"
MAX_AMOUNT_MINOR = 9_999_999_999

# CLDR's digit counts change between releases, which would change the value of a stored amount.
_ZERO_DECIMAL_CURRENCIES = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF"
_THREE_DECIMAL_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND"


def _check_currency(currency: str) -> str:
    if not numbers.is_currency(currency):
        raise ValueError(f"currency={currency} is not in ISO 4217")
    return currency


CurrencyCode = Annotated[
    str, StringConstraints(pattern="^[A-Z]{3}$", max_length=3), AfterValidator(_check_currency)
]
PriceMinor = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_MINOR)]


def get_decimal_count(currency: str) -> int:
    if currency in _ZERO_DECIMAL_CURRENCIES.split():
        return 0
    return 3 if currency in _THREE_DECIMAL_CURRENCIES.split() else 2


def find_country_currency(country_code: str | None) -> str | None:
    return next(iter(numbers.get_territory_currencies(country_code or "")), None)


def to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_decimal_count(currency))


def format_amount(amount_minor: int, currency: str, country_code: str | None) -> str:
    """Format in English, by the conventions of country_code where CLDR has them."""
    locale_name = f"en_{country_code}" if localedata.exists(f"en_{country_code}") else "en"
    symbol = numbers.get_currency_symbol(currency, locale_name)
    prefix = "¤\N{NO-BREAK SPACE}" if symbol[-1].isalpha() else "¤"
    pattern = f"{prefix}#,##0.{'0' * get_decimal_count(currency)}".removesuffix(".")
    return numbers.format_currency(
        to_major_units(amount_minor, currency),
        currency,
        pattern,
        locale_name,
        currency_digits=False,
    )
