from uuid import UUID

from fastapi import APIRouter

from faunaday.core.dependencies import AppSettings
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.read_schemas.appointment import AppointmentRead
from faunaday.resources.contexts import CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import (
    get_active_record,
)
from faunaday.resources.unseen_changes import SeenVersion
from faunaday.scheduling.appointments.schemas import AppointmentCreate, AppointmentUpdate
from faunaday.workflows.appointments import service

router = APIRouter(prefix="/appointments", tags=["appointments"])


@router.post("", status_code=201)
def create_appointment(body: AppointmentCreate, context: CalendarWriteContext) -> AppointmentRead:
    appointment = service.create_appointment(context, values=body)
    return complete_write(context, appointment, AppointmentRead)


@router.patch("/{appointment_id}")
def update_appointment(
    appointment_id: UUID,
    body: AppointmentUpdate,
    context: CalendarWriteContext,
    settings: AppSettings,
    seen_version: SeenVersion = None,
) -> AppointmentRead:
    appointment = get_active_record(context, Appointment, appointment_id)
    if body.status == AppointmentStatus.CANCELLED:
        service.check_move_seen(context, appointment=appointment, seen_version=seen_version)
    service.update_appointment(context, settings, appointment=appointment, update=body)
    return complete_write(context, appointment, AppointmentRead)
