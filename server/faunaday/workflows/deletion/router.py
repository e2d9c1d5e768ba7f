from uuid import UUID

from fastapi import APIRouter

from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.read_schemas.animal import AnimalRead
from faunaday.read_schemas.client import ClientRead
from faunaday.resources.contexts import CalendarManagerWriteContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_record
from faunaday.workflows.deletion import service

router = APIRouter(tags=["deletion"])


@router.delete("/clients/{client_id}")
def delete_client(client_id: UUID, context: CalendarWriteContext) -> ClientRead:
    client = get_record(context, Client, client_id)
    service.delete_client(context, client=client)
    return complete_write(context, client, ClientRead)


@router.post("/clients/{client_id}/restore")
def restore_client(client_id: UUID, context: CalendarManagerWriteContext) -> ClientRead:
    client = get_record(context, Client, client_id)
    service.restore_client(context, client=client)
    return complete_write(context, client, ClientRead)


@router.delete("/animals/{animal_id}")
def delete_animal(animal_id: UUID, context: CalendarWriteContext) -> AnimalRead:
    animal = get_record(context, Animal, animal_id)
    service.delete_animal(context, animal=animal)
    return complete_write(context, animal, AnimalRead)


@router.post("/animals/{animal_id}/restore")
def restore_animal(animal_id: UUID, context: CalendarManagerWriteContext) -> AnimalRead:
    animal = get_record(context, Animal, animal_id)
    service.restore_animal(context, animal=animal)
    return complete_write(context, animal, AnimalRead)
