from typing import Annotated

from babel.core import get_global
from pydantic import AfterValidator, StringConstraints


def _check_country_code(country_code: str) -> str:
    if country_code not in get_global("territory_currencies"):
        raise ValueError(f"country_code={country_code} is not in ISO 3166-1")
    return country_code


CountryCode = Annotated[
    str, StringConstraints(pattern="^[A-Z]{2}$", max_length=2), AfterValidator(_check_country_code)
]
