from collections.abc import Sequence

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.time import get_current_time
from faunaday.identity.locations.rules import find_hours_error
from faunaday.identity.locations.schemas import LocationUpdate
from faunaday.models.appointment import MAX_APPOINTMENT_DURATION, Appointment, AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.box import Box
from faunaday.models.location import Location, StoredHoursRule
from faunaday.models.stay import OPEN_STATUSES, Stay
from faunaday.read_schemas.location import HoursRule
from faunaday.resources.merge import get_weekday_key, merge_update
from faunaday.resources.records import mark_deleted, select_active_records


def update_location(context: RequestContext, *, location: Location, update: LocationUpdate) -> None:
    if "hours_rules" in update.model_fields_set:
        _check_hours_rules(update.hours_rules, field_name="hoursRules")
    merge_update(context, location, update, item_keys={"hours_rules": get_weekday_key})


def replace_hours_rules(
    context: RequestContext, *, location: Location, rules: list[HoursRule]
) -> None:
    _check_hours_rules(rules, field_name="rules")
    update_location(context, location=location, update=LocationUpdate(hours_rules=rules))


def _check_hours_rules(rules: Sequence[HoursRule], *, field_name: str) -> None:
    """Each check is within one weekday, so merging valid lists by weekday gives a valid list."""
    stored_rules: list[StoredHoursRule] = [
        {"kind": rule.kind, "weekday": rule.weekday, "from": rule.from_time, "to": rule.to_time}
        for rule in rules
    ]
    for index, rule in enumerate(stored_rules):
        error_code = find_hours_error(stored_rules, rule)
        if error_code is not None:
            message = f"weekday={rule['weekday']} from={rule['from']} to={rule['to']}: {error_code}"
            raise InvalidFieldError(f"{field_name}.{index}", message, code=error_code)


def delete_location(context: RequestContext, *, location: Location) -> None:
    other_locations = select_active_records(context, Location).where(Location.id != location.id)
    if context.db_session.scalar(other_locations.limit(1)) is None:
        raise ConflictError("last_location", f"location_id={location.id} is the only location")
    if _has_open_bookings(context, location):
        raise ConflictError(
            "location_in_use", f"location_id={location.id} has open bookings or requests"
        )
    mark_deleted(location)


def _has_open_bookings(context: RequestContext, location: Location) -> bool:
    """Bookings that the caller has no permission to see count too."""
    now = get_current_time()
    # With a condition on org_id, SQLite could scan the appointments of every location.
    appointments = select(Appointment.id).where(
        Appointment.location_id == location.id,
        Appointment.start > now - MAX_APPOINTMENT_DURATION,
        Appointment.end > now,
        Appointment.status == AppointmentStatus.BOOKED,
        Appointment.deleted_at.is_(None),
    )
    box_ids = select(Box.id).filter_by(location_id=location.id)
    stays = select(Stay.id).where(
        Stay.org_id == context.org_id,
        Stay.box_id.in_(box_ids),
        Stay.status.in_(OPEN_STATUSES),
        Stay.deleted_at.is_(None),
    )
    requests = select(BookingRequest.id).filter_by(
        location_id=location.id, status=BookingRequestStatus.PENDING
    )
    has_bookings = appointments.exists() | stays.exists() | requests.exists()
    return bool(context.db_session.scalar(select(has_bookings)))
