from collections.abc import Sequence

from faunaday.core.errors import InvalidFieldError
from faunaday.read_schemas.location import WeekdayRange


def check_working_hours(rules: Sequence[WeekdayRange]) -> None:
    for index, rule in enumerate(rules):
        if rule.from_time >= rule.to_time:
            message = f"from={rule.from_time} is not before to={rule.to_time}"
            raise InvalidFieldError(f"workingHours.{index}", message, code="reversed_hours")
