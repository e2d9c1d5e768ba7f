from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.client import Client
from faunaday.models.stay import OPEN_STATUSES, Stay, StayStatus
from faunaday.resources.records import get_record, select_active_records, select_records


def delete_client(context: RequestContext, *, client: Client) -> None:
    if client.deleted_at is None:
        animals = context.db_session.scalars(
            select_active_records(context, Animal).where(Animal.client_id == client.id)
        ).all()
        client.deleted_at = get_current_time()
        _delete_animals(context, animals, deleted_at=client.deleted_at)


def delete_animal(context: RequestContext, *, animal: Animal) -> None:
    if animal.deleted_at is None:
        _delete_animals(context, [animal], deleted_at=get_current_time())


def restore_client(context: RequestContext, *, client: Client) -> None:
    """Also restores the animals that were deleted with the client, but not their bookings."""
    animals = select_records(context, Animal).where(
        Animal.client_id == client.id, Animal.deleted_at == client.deleted_at
    )
    for animal in context.db_session.scalars(animals):
        animal.deleted_at = None
    client.deleted_at = None


def restore_animal(context: RequestContext, *, animal: Animal) -> None:
    """Also restores the animal's client, because an active animal needs an active client."""
    if animal.client_id is not None:
        get_record(context, Client, animal.client_id).deleted_at = None
    animal.deleted_at = None


def _delete_animals(
    context: RequestContext, animals: Sequence[Animal], *, deleted_at: datetime
) -> None:
    _cancel_open_stays(context, animals)
    future_appointments = select_active_records(context, Appointment).where(
        Appointment.animal_id.in_([animal.id for animal in animals]),
        Appointment.start > deleted_at,
        Appointment.status == AppointmentStatus.BOOKED,
    )
    for record in [*context.db_session.scalars(future_appointments), *animals]:
        record.deleted_at = deleted_at


def _cancel_open_stays(context: RequestContext, animals: Sequence[Animal]) -> None:
    # Not select_records: the rule also holds for a caller who may not see stays.
    open_stays = select(Stay).where(
        Stay.org_id == context.org_id,
        Stay.animal_id.in_([animal.id for animal in animals]),
        Stay.status.in_(OPEN_STATUSES),
        Stay.deleted_at.is_(None),
    )
    for stay in context.db_session.scalars(open_stays):
        if stay.status == StayStatus.IN:
            raise ConflictError(
                "animal_checked_in",
                f"animal_id={stay.animal_id} is checked in with stay_id={stay.id}",
            )
        stay.status = StayStatus.CANCELLED
