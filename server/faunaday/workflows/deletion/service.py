"""Soft deletion of clients and animals. Their bookings get the same instant, for restoration."""

from datetime import datetime

from sqlalchemy import ColumnElement, select

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.client import Client
from faunaday.models.stay import OPEN_STATUSES, Stay, StayStatus
from faunaday.resources.records import select_active_records
from faunaday.resources.unseen_changes import check_unchanged


def delete_client(context: RequestContext, *, client: Client, seen_version: int | None) -> None:
    if client.deleted_at is not None:
        return
    animals = context.db_session.scalars(
        select_active_records(context, Animal).where(Animal.client_id == client.id)
    ).all()
    check_unchanged(context, Animal, [animal.id for animal in animals], seen_version)
    deleted_at = client.deleted_at = get_current_time()
    for animal in animals:
        delete_animal(context, animal=animal, deleted_at=deleted_at)
    _delete_future_appointments(context, Appointment.client_id == client.id, deleted_at)


def delete_animal(context: RequestContext, *, animal: Animal, deleted_at: datetime) -> None:
    if animal.deleted_at is None:
        animal.deleted_at = deleted_at
        _cancel_open_stays(context, animal)
        _delete_future_appointments(context, Appointment.animal_id == animal.id, deleted_at)


def _delete_future_appointments(
    context: RequestContext, condition: ColumnElement[bool], deleted_at: datetime
) -> None:
    appointments = select_active_records(context, Appointment).where(
        condition, Appointment.start > deleted_at, Appointment.status == AppointmentStatus.BOOKED
    )
    for appointment in context.db_session.scalars(appointments):
        appointment.deleted_at = deleted_at


def _cancel_open_stays(context: RequestContext, animal: Animal) -> None:
    # Not select_records: the rule also holds for a caller who may not see stays.
    open_stays = (
        select(Stay)
        .filter_by(org_id=context.org_id, animal_id=animal.id, deleted_at=None)
        .where(Stay.status.in_(OPEN_STATUSES))
    )
    for stay in context.db_session.scalars(open_stays):
        if stay.status == StayStatus.IN:
            raise ConflictError(
                "animal_checked_in",
                f"animal_id={stay.animal_id} is checked in with stay_id={stay.id}",
            )
        stay.status = StayStatus.CANCELLED
        stay.animal_deleted_at = animal.deleted_at
