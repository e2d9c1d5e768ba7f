from uuid import UUID

from fastapi import APIRouter

from faunaday.models.animal import Animal
from faunaday.read_schemas.animal import AnimalRead
from faunaday.records.animals.schemas import AnimalUpdate
from faunaday.resources.contexts import CalendarWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_active_record
from faunaday.workflows.animals import service

router = APIRouter(prefix="/animals", tags=["animals"])


@router.patch("/{animal_id}")
def update_animal(animal_id: UUID, body: AnimalUpdate, context: CalendarWriteContext) -> AnimalRead:
    animal = get_active_record(context, Animal, animal_id)
    service.update_animal(context, animal=animal, update=body)
    return complete_write(context, animal, AnimalRead)
