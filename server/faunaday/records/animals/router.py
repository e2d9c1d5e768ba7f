from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from faunaday.access.authorisation import check_access
from faunaday.core.access_rules import BREEDING_ACCESS
from faunaday.models.animal import Animal
from faunaday.read_schemas.animal import AnimalRead
from faunaday.records.animals import service
from faunaday.records.animals.schemas import AnimalCreate
from faunaday.resources.contexts import CalendarReadContext, CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_record, select_active_records
from faunaday.resources.serialisation import serialise_record

router = APIRouter(prefix="/animals", tags=["animals"])


@router.get("")
def list_animals(
    context: CalendarReadContext,
    page: PageQuery,
    client_id: Annotated[UUID | None, Query(alias="clientId")] = None,
    litter_id: Annotated[UUID | None, Query(alias="litterId")] = None,
) -> Page[AnimalRead]:
    statement = select_active_records(context, Animal)
    if client_id is not None:
        statement = statement.where(Animal.client_id == client_id)
    if litter_id is not None:
        check_access(context, BREEDING_ACCESS)
        statement = statement.where(Animal.litter_id == litter_id)
    return fetch_page(context, statement, page, AnimalRead)


@router.get("/{animal_id}")
def get_animal(animal_id: UUID, context: CalendarReadContext) -> AnimalRead:
    return serialise_record(context, get_record(context, Animal, animal_id), AnimalRead)


@router.post("", status_code=201)
def create_animal(body: AnimalCreate, context: CalendarWriteContext) -> AnimalRead:
    animal = service.create_animal(context, values=body)
    return complete_write(context, animal, AnimalRead)
