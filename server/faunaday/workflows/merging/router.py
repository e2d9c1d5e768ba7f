from uuid import UUID

from fastapi import APIRouter

from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.read_schemas.animal import AnimalRead
from faunaday.read_schemas.client import ClientRead
from faunaday.resources.contexts import CalendarManagerWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_record
from faunaday.resources.unseen_changes import SeenVersion
from faunaday.workflows.merging import service
from faunaday.workflows.merging.schemas import AnimalMerge, ClientMerge

router = APIRouter(tags=["merging"])


@router.post("/clients/{client_id}/merge")
def merge_client(
    client_id: UUID,
    body: ClientMerge,
    context: CalendarManagerWriteContext,
    seen_version: SeenVersion = None,
) -> ClientRead:
    client = get_record(context, Client, client_id)
    service.merge_client(context, source=client, values=body, seen_version=seen_version)
    return complete_write(context, client, ClientRead)


@router.post("/animals/{animal_id}/merge")
def merge_animal(
    animal_id: UUID,
    body: AnimalMerge,
    context: CalendarManagerWriteContext,
    seen_version: SeenVersion = None,
) -> AnimalRead:
    animal = get_record(context, Animal, animal_id)
    service.merge_animal(context, source=animal, values=body, seen_version=seen_version)
    return complete_write(context, animal, AnimalRead)
