from uuid import UUID

from fastapi import APIRouter

from faunaday.core.query_filters import AnimalIdFilter, RangeEndFilter, RangeStartFilter
from faunaday.models.appointment import MAX_APPOINTMENT_DURATION, Appointment
from faunaday.read_schemas.appointment import AppointmentRead
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_record,
    mark_deleted,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(prefix="/appointments", tags=["appointments"])


@router.get("")
def list_appointments(
    context: CalendarReadContext,
    page: PageQuery,
    animal_id: AnimalIdFilter = None,
    range_start: RangeStartFilter = None,
    range_end: RangeEndFilter = None,
) -> Page[AppointmentRead]:
    statement = select_active_records(context, Appointment)
    if animal_id is not None:
        statement = statement.where(Appointment.animal_id == animal_id)
    if range_start is not None:
        statement = statement.where(
            Appointment.start > range_start - MAX_APPOINTMENT_DURATION,
            Appointment.end > range_start,
        )
    if range_end is not None:
        statement = statement.where(Appointment.start < range_end)
    return fetch_page(context, statement, page, AppointmentRead)


@router.get("/{appointment_id}")
def get_appointment(appointment_id: UUID, context: CalendarReadContext) -> AppointmentRead:
    return serialise_record(
        context, get_record(context, Appointment, appointment_id), AppointmentRead
    )


@router.delete("/{appointment_id}")
def delete_appointment(
    appointment_id: UUID, context: CalendarWriteContext, seen_version: SeenVersion = None
) -> AppointmentRead:
    appointment = get_deletable_record(context, Appointment, appointment_id, seen_version)
    mark_deleted(appointment)
    return complete_write(context, appointment, AppointmentRead)
