from uuid import UUID

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.stay import Stay, StayStatus
from faunaday.records.animals import service as animal_service
from faunaday.records.animals.schemas import AnimalUpdate


def update_animal(context: RequestContext, *, animal: Animal, update: AnimalUpdate) -> None:
    previous_values = animal_service.update_animal(context, animal=animal, update=update)
    if "client_id" in previous_values:
        _move_upcoming_bookings(context, animal, previous_client_id=previous_values["client_id"])


def _move_upcoming_bookings(
    context: RequestContext, animal: Animal, *, previous_client_id: UUID | None
) -> None:
    # Not select_records: stays also follow when the caller may not see them.
    filters = {
        "org_id": context.org_id,
        "animal_id": animal.id,
        "client_id": previous_client_id,
        "deleted_at": None,
    }
    appointments = (
        select(Appointment)
        .filter_by(**filters, status=AppointmentStatus.BOOKED)
        .where(Appointment.start > get_current_time())
        # A visit to the organisation's own animal was not booked by its buyer.
        .where(Appointment.client_id.is_not(None))
    )
    for appointment in context.db_session.scalars(appointments):
        appointment.client_id = animal.client_id
    can_take_place = (Stay.status == StayStatus.RESERVED) | Stay.animal_deleted_at.is_not(None)
    stays = select(Stay).filter_by(**filters).where(can_take_place)
    for stay in context.db_session.scalars(stays):
        stay.client_id = animal.client_id
