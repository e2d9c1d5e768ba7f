from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.time import to_local_date
from faunaday.identity.memberships.staff import get_active_membership
from faunaday.models.animal import Animal
from faunaday.models.appointment import (
    MAX_APPOINTMENT_DURATION,
    Appointment,
    AppointmentItem,
    AppointmentStatus,
)
from faunaday.models.location import Location
from faunaday.records.animals.event_links import link_animal_and_client
from faunaday.resources.merge import merge_list, merge_update
from faunaday.resources.records import add_record, get_active_record, get_record
from faunaday.scheduling.appointments.item_prices import resolve_item_prices
from faunaday.scheduling.appointments.rules import calculate_end
from faunaday.scheduling.appointments.schedule_checks import check_schedule
from faunaday.scheduling.appointments.schemas import (
    MAX_ITEM_COUNT,
    AppointmentCreate,
    AppointmentItemInput,
    AppointmentUpdate,
)

SCHEDULE_FIELDS = frozenset({"start", "items", "staff_user_id", "animal_id", "location_id"})
CALENDAR_FIELDS = frozenset({"start", "items", "location_id", "address", "status"})


def create_appointment(context: RequestContext, *, values: AppointmentCreate) -> Appointment:
    appointment = Appointment(
        **values.model_dump(exclude={"items", "allow_overlap"}),
        items=_build_items(resolve_item_prices(context, values.items, animal_id=values.animal_id)),
    )
    _set_end(appointment)
    check_new_appointment(context, appointment, allow_overlap=values.allow_overlap)
    return add_record(context, appointment)


def check_new_appointment(
    context: RequestContext, appointment: Appointment, *, allow_overlap: bool
) -> None:
    _check_references(context, appointment, changed_fields=SCHEDULE_FIELDS)
    check_schedule(context, appointment, allow_overlap=allow_overlap)


def update_appointment(
    context: RequestContext, *, appointment: Appointment, update: AppointmentUpdate
) -> dict[str, Any]:
    """Return the previous value of each field that changed."""
    # A flush would write the edit, and allocate a sync version, before it has been validated.
    with context.db_session.no_autoflush:
        previous_values = _merge_appointment(context, appointment, update)
        if "animal_id" in previous_values and "client_id" not in update.model_fields_set:
            _reset_client(context, appointment, previous_animal_id=previous_values["animal_id"])
        _check_references(context, appointment, changed_fields=previous_values)
        if "start" in previous_values:
            _reset_progress(context, appointment, previous_start=previous_values["start"])
        if "status" in previous_values and appointment.status == AppointmentStatus.BOOKED:
            get_active_record(context, Animal, appointment.animal_id)

        is_reinstated = previous_values.get("status") == AppointmentStatus.CANCELLED
        if is_reinstated or not SCHEDULE_FIELDS.isdisjoint(previous_values):
            _check_not_cancelled(appointment, update)
            check_schedule(context, appointment, allow_overlap=update.allow_overlap)
    if not CALENDAR_FIELDS.isdisjoint(previous_values):
        appointment.calendar_sequence += 1
    return previous_values


def _merge_appointment(
    context: RequestContext, appointment: Appointment, update: AppointmentUpdate
) -> dict[str, Any]:
    previous_values = merge_update(context, appointment, update, exclude={"items", "allow_overlap"})
    if "items" in update.model_fields_set:
        stored_items = [AppointmentItemInput.model_validate(item) for item in appointment.items]
        merged_items = _merge_items(appointment, update, stored_items)
        items = resolve_item_prices(
            context, merged_items, animal_id=appointment.animal_id, stored_items=stored_items
        )
        previous_total_minor = appointment.total_minor
        if _dump_items(items) != _dump_items(stored_items):
            appointment.items = _build_items(items)
        # A change of price alone is not a change of schedule.
        if _list_durations(items) != _list_durations(stored_items):
            previous_values["items"] = stored_items
        if appointment.total_minor != previous_total_minor:
            previous_values["total_minor"] = previous_total_minor
    _set_end(appointment)
    return previous_values


def _merge_items(
    appointment: Appointment, update: AppointmentUpdate, stored_items: list[AppointmentItemInput]
) -> list[AppointmentItemInput]:
    merged_items = merge_list(
        appointment,
        update,
        "items",
        stored_items=_dump_items(stored_items),
        get_key=lambda item: str(item["treatment_type_id"]),
    )
    if not 1 <= len(merged_items) <= MAX_ITEM_COUNT:
        raise ConflictError("treatments_changed", f"the merge gives item_count={len(merged_items)}")
    return [AppointmentItemInput.model_validate(item) for item in merged_items]


def _check_not_cancelled(appointment: Appointment, update: AppointmentUpdate) -> None:
    """An update that omits status may come from a device that has not seen the cancellation."""
    if appointment.status == AppointmentStatus.CANCELLED and update.status != appointment.status:
        raise ConflictError(
            "appointment_cancelled", f"Appointment id={appointment.id} has status=cancelled"
        )


def _reset_client(
    context: RequestContext, appointment: Appointment, *, previous_animal_id: UUID
) -> None:
    """A buyer's visit keeps its client when it changes between two of a breeder's own animals."""
    animal_ids = (previous_animal_id, appointment.animal_id)
    if any(get_record(context, Animal, animal_id).client_id for animal_id in animal_ids):
        appointment.client_id = None


def _reset_progress(
    context: RequestContext, appointment: Appointment, *, previous_start: datetime
) -> None:
    """Clear arrived_at and ready_at if the appointment has moved to another local date."""
    timezone = get_record(context, Location, appointment.location_id).timezone
    if to_local_date(appointment.start, timezone) != to_local_date(previous_start, timezone):
        appointment.arrived_at = None
        appointment.ready_at = None


def _dump_items(items: list[AppointmentItemInput]) -> list[dict[str, Any]]:
    return [item.model_dump() for item in items]


def _list_durations(items: list[AppointmentItemInput]) -> list[tuple[UUID, int]]:
    return [(item.treatment_type_id, item.minutes) for item in items]


def _build_items(items: list[AppointmentItemInput]) -> list[AppointmentItem]:
    return [AppointmentItem(order=index, **item.model_dump()) for index, item in enumerate(items)]


def _set_end(appointment: Appointment) -> None:
    appointment.end = calculate_end(appointment.start, (item.minutes for item in appointment.items))
    duration = appointment.end - appointment.start
    if duration > MAX_APPOINTMENT_DURATION:
        raise InvalidFieldError("items", f"duration={duration} exceeds {MAX_APPOINTMENT_DURATION}")


def _check_references(
    context: RequestContext, appointment: Appointment, *, changed_fields: Collection[str]
) -> None:
    if "location_id" in changed_fields:
        get_active_record(context, Location, appointment.location_id)
    if "animal_id" in changed_fields or "client_id" in changed_fields:
        link_animal_and_client(context, appointment)
    if "staff_user_id" in changed_fields:
        get_active_membership(context, user_id=appointment.staff_user_id)
