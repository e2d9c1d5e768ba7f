"""Undoes a deletion. An upcoming booking comes back only if it could be made again."""

from contextlib import suppress
from dataclasses import replace
from datetime import datetime

from sqlalchemy import ColumnElement

from faunaday.access.context import RequestContext
from faunaday.boarding.stays.schedule_checks import check_schedule as check_stay_schedule
from faunaday.core.enums import Permission
from faunaday.core.errors import ApiError, ConflictError
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.client import Client
from faunaday.models.stay import Stay, StayStatus
from faunaday.resources.records import (
    check_restorable,
    get_record,
    select_active_records,
    select_records,
)
from faunaday.scheduling.appointments.service import check_new_appointment


def restore_client(context: RequestContext, *, client: Client) -> None:
    """Also restores the animals that were deleted with the client."""
    deleted_at = client.deleted_at
    _restore_client_alone(context, client)
    animals = select_records(context, Animal).filter_by(client_id=client.id, deleted_at=deleted_at)
    for animal in context.db_session.scalars(animals).all():
        restore_animal(context, animal=animal)


def restore_animal(context: RequestContext, *, animal: Animal) -> None:
    """Also restores the animal's client, because an active animal needs an active client."""
    check_restorable(animal)
    if animal.client_id is not None:
        _restore_client_alone(context, get_record(context, Client, animal.client_id))
    deleted_at, animal.deleted_at = animal.deleted_at, None
    if deleted_at is not None:
        _restore_appointments(context, Appointment.animal_id == animal.id, deleted_at)
        _restore_stays(context, animal, deleted_at)


def restore_appointment(context: RequestContext, *, appointment: Appointment) -> None:
    if appointment.deleted_at is not None:
        check_new_appointment(context, appointment, allow_overlap=False)
        appointment.deleted_at = None


def restore_stay(context: RequestContext, *, stay: Stay) -> None:
    if stay.status != StayStatus.CANCELLED:
        return
    if stay.animal_deleted_at is None:
        raise ConflictError(
            "invalid_stay_transition", f"stay_id={stay.id} was not cancelled by a deletion"
        )
    check_stay_schedule(context, stay, saved_stay=None)
    stay.status = StayStatus.RESERVED
    stay.animal_deleted_at = None


def _restore_client_alone(context: RequestContext, client: Client) -> None:
    """The appointments of animals that are still deleted fail their check, and stay deleted."""
    check_restorable(client)
    deleted_at, client.deleted_at = client.deleted_at, None
    if deleted_at is not None:
        _restore_appointments(context, Appointment.client_id == client.id, deleted_at)


def _restore_appointments(
    context: RequestContext, condition: ColumnElement[bool], deleted_at: datetime
) -> None:
    appointments = select_records(context, Appointment).where(
        condition, Appointment.deleted_at == deleted_at, Appointment.end > get_current_time()
    )
    for appointment in context.db_session.scalars(appointments.order_by(Appointment.start)).all():
        with suppress(ApiError):
            restore_appointment(context, appointment=appointment)


def _restore_stays(context: RequestContext, animal: Animal, deleted_at: datetime) -> None:
    # As with the deletion, the caller need not be able to see stays.
    context = replace(context, permissions=context.permissions | {Permission.BOARDING})
    stays = (
        select_active_records(context, Stay)
        .filter_by(animal_id=animal.id, animal_deleted_at=deleted_at)
        .where(Stay.planned_out > get_current_time())
    )
    for stay in context.db_session.scalars(stays).all():
        with suppress(ApiError):
            restore_stay(context, stay=stay)
