from collections.abc import Collection

from faunaday.access.context import RequestContext
from faunaday.breeding.buyers.schemas import LitterBuyerCreate, LitterBuyerUpdate
from faunaday.core.errors import ConflictError
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.models.litter import Litter
from faunaday.models.litter_buyer import LitterBuyer
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, get_active_record, select_active_records


def create_buyer(context: RequestContext, *, values: LitterBuyerCreate) -> LitterBuyer:
    buyer = LitterBuyer(**values.model_dump())
    buyer.client_id = get_active_record(context, Client, buyer.client_id).id
    _check_references(context, buyer, changed_fields=LitterBuyerCreate.model_fields)
    return add_record(context, buyer)


def update_buyer(context: RequestContext, *, buyer: LitterBuyer, update: LitterBuyerUpdate) -> None:
    previous_values = merge_update(context, buyer, update)
    if "litter_id" in previous_values and "animal_id" not in previous_values:
        buyer.animal_id = None
    _check_references(context, buyer, changed_fields=previous_values)


def _check_references(
    context: RequestContext, buyer: LitterBuyer, *, changed_fields: Collection[str]
) -> None:
    if "litter_id" in changed_fields:
        get_active_record(context, Litter, buyer.litter_id)
    if "animal_id" in changed_fields and buyer.animal_id:
        animal = get_active_record(context, Animal, buyer.animal_id)
        if animal.buyer_id != buyer.client_id:
            _check_unreserved(context, buyer)
        # A reservation takes precedence over a concurrent move to another litter.
        buyer.litter_id = animal.litter_id or buyer.litter_id


def _check_unreserved(context: RequestContext, buyer: LitterBuyer) -> None:
    other_buyer = context.db_session.scalar(
        select_active_records(context, LitterBuyer)
        .join(Client, Client.id == LitterBuyer.client_id)
        .where(
            LitterBuyer.animal_id == buyer.animal_id,
            LitterBuyer.client_id != buyer.client_id,
            Client.deleted_at.is_(None),
        )
    )
    if other_buyer is not None:
        raise ConflictError(
            "animal_already_reserved",
            f"animalId={buyer.animal_id} is reserved by litter_buyer_id={other_buyer.id}",
        )
