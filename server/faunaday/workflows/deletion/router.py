from uuid import UUID

from fastapi import APIRouter

from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment
from faunaday.models.client import Client
from faunaday.models.stay import Stay
from faunaday.read_schemas.animal import AnimalRead
from faunaday.read_schemas.appointment import AppointmentRead
from faunaday.read_schemas.client import ClientRead
from faunaday.read_schemas.stay import StayRead
from faunaday.resources.contexts import (
    BoardingManagerWriteContext,
    CalendarManagerWriteContext,
    CalendarWriteContext,
    OwnerWriteContext,
)
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_active_record, get_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record
from faunaday.workflows.deletion import erasure, restoration, service

router = APIRouter(tags=["deletion"])


@router.delete("/clients/{client_id}")
def delete_client(
    client_id: UUID, context: CalendarWriteContext, seen_version: SeenVersion = None
) -> ClientRead:
    client = get_deletable_record(context, Client, client_id, seen_version)
    service.delete_client(context, client=client, seen_version=seen_version)
    return complete_write(context, client, ClientRead)


@router.post("/clients/{client_id}/restore")
def restore_client(client_id: UUID, context: CalendarManagerWriteContext) -> ClientRead:
    client = get_record(context, Client, client_id)
    restoration.restore_client(context, client=client)
    return complete_write(context, client, ClientRead)


@router.post("/clients/{client_id}/erase")
def erase_client(client_id: UUID, context: OwnerWriteContext) -> ClientRead:
    client = get_record(context, Client, client_id)
    erasure.erase_client(context, client=client)
    return complete_write(context, client, ClientRead)


@router.delete("/animals/{animal_id}")
def delete_animal(
    animal_id: UUID, context: CalendarWriteContext, seen_version: SeenVersion = None
) -> AnimalRead:
    animal = get_deletable_record(context, Animal, animal_id, seen_version)
    service.delete_animal(context, animal=animal, deleted_at=get_current_time())
    return complete_write(context, animal, AnimalRead)


@router.post("/animals/{animal_id}/restore")
def restore_animal(animal_id: UUID, context: CalendarManagerWriteContext) -> AnimalRead:
    animal = get_record(context, Animal, animal_id)
    restoration.restore_animal(context, animal=animal)
    return complete_write(context, animal, AnimalRead)


@router.post("/appointments/{appointment_id}/restore")
def restore_appointment(
    appointment_id: UUID, context: CalendarManagerWriteContext
) -> AppointmentRead:
    """Its rejection tells why restoring a client or an animal left the appointment deleted."""
    appointment = get_record(context, Appointment, appointment_id)
    restoration.restore_appointment(context, appointment=appointment)
    return complete_write(context, appointment, AppointmentRead)


@router.post("/stays/{stay_id}/restore")
def restore_stay(stay_id: UUID, context: BoardingManagerWriteContext) -> StayRead:
    """Only for a stay that the deletion of its animal cancelled."""
    stay = get_active_record(context, Stay, stay_id)
    restoration.restore_stay(context, stay=stay)
    return complete_write(context, stay, StayRead)
