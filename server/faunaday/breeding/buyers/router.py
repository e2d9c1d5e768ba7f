from uuid import UUID

from fastapi import APIRouter

from faunaday.breeding.buyers import service
from faunaday.breeding.buyers.schemas import LitterBuyerCreate, LitterBuyerUpdate
from faunaday.models.litter_buyer import LitterBuyer
from faunaday.read_schemas.litter_buyer import LitterBuyerRead
from faunaday.resources.contexts import BreedingReadContext, BreedingWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_active_record,
    get_record,
    mark_deleted,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(prefix="/litter-buyers", tags=["litters"])


@router.get("")
def list_litter_buyers(context: BreedingReadContext, page: PageQuery) -> Page[LitterBuyerRead]:
    return fetch_page(context, select_active_records(context, LitterBuyer), page, LitterBuyerRead)


@router.get("/{litter_buyer_id}")
def get_litter_buyer(litter_buyer_id: UUID, context: BreedingReadContext) -> LitterBuyerRead:
    buyer = get_record(context, LitterBuyer, litter_buyer_id)
    return serialise_record(context, buyer, LitterBuyerRead)


@router.post("", status_code=201)
def create_litter_buyer(body: LitterBuyerCreate, context: BreedingWriteContext) -> LitterBuyerRead:
    return complete_write(context, service.create_buyer(context, values=body), LitterBuyerRead)


@router.patch("/{litter_buyer_id}")
def update_litter_buyer(
    litter_buyer_id: UUID, body: LitterBuyerUpdate, context: BreedingWriteContext
) -> LitterBuyerRead:
    """A new litterId releases the reserved animal."""
    buyer = get_active_record(context, LitterBuyer, litter_buyer_id)
    service.update_buyer(context, buyer=buyer, update=body)
    return complete_write(context, buyer, LitterBuyerRead)


@router.delete("/{litter_buyer_id}")
def delete_litter_buyer(
    litter_buyer_id: UUID, context: BreedingWriteContext, seen_version: SeenVersion = None
) -> LitterBuyerRead:
    buyer = get_deletable_record(context, LitterBuyer, litter_buyer_id, seen_version)
    mark_deleted(buyer)
    return complete_write(context, buyer, LitterBuyerRead)
