from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import or_

from faunaday.breeding.litters import service
from faunaday.breeding.litters.schemas import LitterCreate, LitterUpdate
from faunaday.core.query_filters import AnimalIdFilter
from faunaday.models.litter import Litter
from faunaday.read_schemas.litter import LitterRead
from faunaday.resources.contexts import BreedingReadContext, BreedingWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_active_record,
    get_record,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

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
    return serialise_record(context, get_record(context, Litter, litter_id), LitterRead)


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
def delete_litter(
    litter_id: UUID, context: BreedingWriteContext, seen_version: SeenVersion = None
) -> LitterRead:
    """The litter's animals are not deleted, and keep damId and sireId. Its buyer entries are."""
    litter = get_deletable_record(context, Litter, litter_id, seen_version)
    service.delete_litter(context, litter=litter)
    return complete_write(context, litter, LitterRead)
