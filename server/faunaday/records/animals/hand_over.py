"""The buyer of an animal that the organisation bred or owned."""

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.models.animal import BUYER_FIELDS, Animal
from faunaday.models.client import Client
from faunaday.records.animals.schemas import AnimalUpdate
from faunaday.resources.records import get_active_record


def check_hand_over(context: RequestContext, animal: Animal, update: AnimalUpdate) -> None:
    """Reject a second hand-over to another buyer, which last-write-wins would apply silently."""
    if animal.buyer_id is None or update.client_id is None or update.handed_over_on is None:
        return
    if get_active_record(context, Client, update.client_id).id != animal.buyer_id:
        raise ConflictError(
            "animal_already_handed_over",
            f"animal_id={animal.id} was handed over to buyer_id={animal.buyer_id}",
        )


def check_buyer_correction(context: RequestContext, animal: Animal, update: AnimalUpdate) -> None:
    if "buyer_id" not in update.model_fields_set:
        return
    get_active_record(context, Client, update.buyer_id)
    if not update.buyer_correction_reason:
        raise InvalidFieldError("buyerCorrectionReason", "buyerId requires buyerCorrectionReason")
    if animal.buyer_id is None:
        raise ConflictError("animal_not_handed_over", f"animal_id={animal.id} has buyer_id=null")


def update_buyer(animal: Animal) -> None:
    """Store the first client as the buyer, and clear the buyer when the animal is taken back."""
    if animal.client_id is None:
        for field_name in BUYER_FIELDS:
            setattr(animal, field_name, None)
    elif animal.buyer_id is None and (animal.handed_over_on or animal.litter_id):
        animal.buyer_id = animal.client_id
