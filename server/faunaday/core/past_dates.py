from collections.abc import Collection
from datetime import date, timedelta

from pydantic.alias_generators import to_camel

from faunaday.core.errors import InvalidFieldError
from faunaday.core.time import get_current_time

# Covers a location at UTC+14 whose device's clock is also 10 hours fast.
CLOCK_TOLERANCE = timedelta(hours=24)


def check_past_dates(changed_fields: Collection[str], **dates: date | None) -> None:
    """Reject a future value among dates, by field name. An unchanged stored value is accepted."""
    latest_date = (get_current_time() + CLOCK_TOLERANCE).date()
    for field_name, value in dates.items():
        if field_name in changed_fields and value is not None and value > latest_date:
            api_name = to_camel(field_name)
            raise InvalidFieldError(
                api_name, f"{api_name}={value} must not be after {latest_date}", code="future_date"
            )
