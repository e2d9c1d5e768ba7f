from collections.abc import Collection

from faunaday.access.context import RequestContext
from faunaday.access.merge import merge_update
from faunaday.access.records import add_record, get_active_record
from faunaday.animals.models import Animal
from faunaday.animals.schemas import AnimalCreate, AnimalUpdate
from faunaday.clients.models import Client
from faunaday.core.enums import Module
from faunaday.core.errors import InvalidFieldError
from faunaday.litters.models import Litter
from faunaday.media.models import Media, MediaKind


def create_animal(context: RequestContext, *, values: AnimalCreate) -> Animal:
    animal = Animal(**values.model_dump())
    _check_references(context, animal, changed_fields=AnimalCreate.model_fields)
    return add_record(context, animal)


def update_animal(context: RequestContext, *, animal: Animal, update: AnimalUpdate) -> None:
    previous_values = merge_update(context, animal, update)
    _check_references(context, animal, changed_fields=previous_values)


def _check_references(
    context: RequestContext, animal: Animal, *, changed_fields: Collection[str]
) -> None:
    if "client_id" in changed_fields:
        _check_client(context, animal)
    if "dam_id" in changed_fields and animal.dam_id:
        get_active_record(context, Animal, animal.dam_id)
    if "sire_id" in changed_fields and animal.sire_id:
        get_active_record(context, Animal, animal.sire_id)
    if "litter_id" in changed_fields and animal.litter_id:
        get_active_record(context, Litter, animal.litter_id)
    if "profile_media_id" in changed_fields and animal.profile_media_id:
        media = get_active_record(context, Media, animal.profile_media_id)
        if media.animal_id != animal.id or media.kind != MediaKind.PHOTO:
            raise InvalidFieldError(
                "profileMediaId", f"media_id={media.id} is not a photo of animal_id={animal.id}"
            )


def _check_client(context: RequestContext, animal: Animal) -> None:
    if animal.client_id is not None:
        get_active_record(context, Client, animal.client_id)
    elif Module.BREEDING not in context.organisation.modules:
        raise InvalidFieldError("clientId", "clientId is required without module=breeding")
