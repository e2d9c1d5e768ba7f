"""The form with which a visitor asks for boarding or daycare."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta

from pydantic import ValidationError

from faunaday.boarding.stays.schedule_checks import MAX_NIGHT_COUNT
from faunaday.core.fields import LocalDate, Name
from faunaday.core.intervals import TimeInterval
from faunaday.core.schemas import ApiModel
from faunaday.core.time import get_current_time, to_instant, to_local_date
from faunaday.models.location import Location
from faunaday.models.stay import StayKind
from faunaday.online_booking.catalogue import Catalogue
from faunaday.online_booking.visitor_form import FieldErrors, VisitorDetails, describe_field_errors

# The fields of the second animal are animalName2, species2 and breed2.
ANIMAL_SUFFIXES = ("", "2", "3", "4")
MAX_STAY_LEAD_TIME = timedelta(days=730)

_ANIMAL_FIELD_NAMES = ("animalName", "species", "breed")
# Staff can change both times when they accept.
_ARRIVAL_MINUTE = 9 * 60
_DEPARTURE_MINUTE = 17 * 60


class InvalidFormError(Exception):
    def __init__(self, field_errors: FieldErrors) -> None:
        super().__init__(f"Invalid field_names={list(field_errors)}")
        self.field_errors = field_errors


@dataclass(frozen=True)
class RequestedStay:
    kind: StayKind
    location: Location
    interval: TimeInterval
    animal_details: Sequence[VisitorDetails]


class _GuestDetails(VisitorDetails):
    phone: Name


class _StayDates(ApiModel):
    arrival_date: LocalDate
    departure_date: LocalDate


def parse_stay_form(
    values: Mapping[str, str], *, catalogue: Catalogue, kind: StayKind
) -> RequestedStay:
    """Raises InvalidFormError, with the errors of the dates and of every animal."""
    locations_by_id = {str(location.id): location for location in catalogue.stay_locations}
    location = locations_by_id.get(values.get("locationId", ""))
    if location is None:
        raise InvalidFormError({"locationId": "Choose a location."})
    animal_details, field_errors = _parse_animals(values, catalogue)
    try:
        interval = _parse_interval(values, kind, location.timezone)
    except InvalidFormError as error:
        raise InvalidFormError(error.field_errors | field_errors) from error
    if field_errors:
        raise InvalidFormError(field_errors)
    return RequestedStay(kind, location, interval, animal_details)


def has_animal_input(values: Mapping[str, str], suffix: str) -> bool:
    return any(values.get(name + suffix, "").strip() for name in ("animalName", "breed"))


def _parse_interval(values: Mapping[str, str], kind: StayKind, timezone: str) -> TimeInterval:
    departure_field = "arrivalDate" if kind == StayKind.DAYCARE else "departureDate"
    try:
        dates = _StayDates.model_validate(
            {"arrivalDate": values.get("arrivalDate"), "departureDate": values.get(departure_field)}
        )
    except ValidationError as error:
        raise InvalidFormError(describe_field_errors(error)) from error

    today = to_local_date(get_current_time(), timezone)
    night_count = (dates.departure_date - dates.arrival_date).days
    if dates.arrival_date <= today:
        raise InvalidFormError({"arrivalDate": "Choose tomorrow or later."})
    if dates.arrival_date > today + MAX_STAY_LEAD_TIME:
        raise InvalidFormError({"arrivalDate": "Choose a date in the next two years."})
    if kind == StayKind.BOARDING and night_count < 1:
        raise InvalidFormError({"departureDate": "Choose a day after the arrival."})
    if night_count > MAX_NIGHT_COUNT:
        raise InvalidFormError({"departureDate": f"Choose up to {MAX_NIGHT_COUNT} nights."})
    return TimeInterval(
        to_instant(dates.arrival_date, _ARRIVAL_MINUTE, timezone),
        to_instant(dates.departure_date, _DEPARTURE_MINUTE, timezone),
    )


def _parse_animals(
    values: Mapping[str, str], catalogue: Catalogue
) -> tuple[list[VisitorDetails], FieldErrors]:
    animal_details: list[VisitorDetails] = []
    field_errors: FieldErrors = {}
    for suffix in ANIMAL_SUFFIXES:
        if suffix and not has_animal_input(values, suffix):
            continue
        animal_values = {name: values.get(name + suffix, "") for name in _ANIMAL_FIELD_NAMES}
        try:
            animal_details.append(
                _GuestDetails.model_validate(
                    {**values, **animal_values}, context=catalogue.organisation.booking_species
                )
            )
        except ValidationError as error:
            for name, text in describe_field_errors(error).items():
                field_errors[name + suffix if name in _ANIMAL_FIELD_NAMES else name] = text
    return animal_details, field_errors
