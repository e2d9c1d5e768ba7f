from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import or_

from faunaday.access.dependencies import BreedingReadContext, BreedingWriteContext
from faunaday.access.idempotency import complete_write
from faunaday.access.pagination import Page, PageQuery, fetch_page
from faunaday.access.records import (
    get_active_record,
    get_record,
    mark_deleted,
    select_active_records,
)
from faunaday.core.query_filters import AnimalIdFilter
from faunaday.litters import service
from faunaday.litters.models import Litter
from faunaday.litters.schemas import LitterCreate, LitterRead, LitterUpdate

router = APIRouter(prefix="/litters", tags=["litters"])


@router.get("")
def list_litters(
    context: BreedingReadContext, page: PageQuery, animal_id: AnimalIdFilter = None
) -> Page[LitterRead]:
    """animalId selects the litters of one dam or sire."""
    statement = select_active_records(context, Litter)
    if animal_id is not None:
        statement = statement.where(or_(Litter.dam_id == animal_id, Litter.sire_id == animal_id))
    return fetch_page(context, statement, page, LitterRead)


@router.get("/{litter_id}")
def get_litter(litter_id: UUID, context: BreedingReadContext) -> LitterRead:
    return LitterRead.model_validate(get_record(context, Litter, litter_id))


@router.post("", status_code=201)
def create_litter(body: LitterCreate, context: BreedingWriteContext) -> LitterRead:
    litter = service.create_litter(context, values=body)
    return complete_write(context, litter, LitterRead)


@router.patch("/{litter_id}")
def update_litter(litter_id: UUID, body: LitterUpdate, context: BreedingWriteContext) -> LitterRead:
    litter = get_active_record(context, Litter, litter_id)
    service.update_litter(context, litter=litter, update=body)
    return complete_write(context, litter, LitterRead)


@router.delete("/{litter_id}")
def delete_litter(litter_id: UUID, context: BreedingWriteContext) -> LitterRead:
    """The young keep their records and their parents."""
    litter = get_record(context, Litter, litter_id)
    mark_deleted(litter)
    return complete_write(context, litter, LitterRead)
