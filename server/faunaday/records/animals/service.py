from collections.abc import Collection
from typing import Any

from pydantic.alias_generators import to_camel

from faunaday.access.authorisation import check_access
from faunaday.access.context import RequestContext
from faunaday.core.access_rules import BREEDING_ACCESS
from faunaday.core.enums import Module
from faunaday.core.errors import InvalidFieldError
from faunaday.core.past_dates import check_past_dates
from faunaday.models.animal import BREEDING_FIELDS, Animal
from faunaday.models.client import Client
from faunaday.models.litter import Litter
from faunaday.models.media import Media, MediaKind
from faunaday.models.weight_entry import WeightEntry
from faunaday.records.animals.hand_over import check_buyer_correction, check_hand_over, update_buyer
from faunaday.records.animals.parent_checks import (
    check_ancestry,
    check_distinct_parents,
    check_existing_roles,
    check_parent_sex,
)
from faunaday.records.animals.rules import ParentRole
from faunaday.records.animals.schemas import AnimalCreate, AnimalUpdate
from faunaday.resources.joined_texts import rebase_joined_texts
from faunaday.resources.merge import merge_update
from faunaday.resources.records import (
    add_record,
    get_active_record,
    get_record,
    select_active_records,
)

# Every member reads is_external, which keeps ancestors out of the lists of animals.
_RESTRICTED_FIELDS = BREEDING_FIELDS | {"is_external"}


def create_animal(context: RequestContext, *, values: AnimalCreate) -> Animal:
    animal = Animal(**values.model_dump())
    changed_fields = {"client_id", *values.model_dump(exclude_defaults=True)}
    _check_field_access(context, changed_fields)
    _check_values(context, animal, changed_fields=changed_fields)
    update_buyer(animal)
    return add_record(context, animal)


def update_animal(
    context: RequestContext, *, animal: Animal, update: AnimalUpdate
) -> dict[str, Any]:
    """Return the previous value of each field that changed."""
    # A field that is sent unchanged still gets a timestamp, and the response would reveal it.
    _check_field_access(context, update.model_fields_set)
    check_hand_over(context, animal, update)
    check_buyer_correction(context, animal, update)
    previous_values = merge_update(context, animal, rebase_joined_texts(context, animal, update))
    animal.is_stillborn = animal.is_stillborn and animal.deceased_on is not None
    if "birth_date" in previous_values:
        _update_birth_dependents(context, animal)
    _check_values(context, animal, changed_fields=previous_values)
    if "sex" in previous_values:
        check_existing_roles(context, animal)
    if "buyer_id" in previous_values:
        animal.buyer_corrected_by_id = context.user_id
    update_buyer(animal)
    return previous_values


def _update_birth_dependents(context: RequestContext, animal: Animal) -> None:
    """Set the dates of the birth weight and of a stillbirth to birth_date."""
    if animal.birth_date is None:
        return
    if animal.is_stillborn:
        animal.deceased_on = animal.birth_date
    birth_entries = select_active_records(context, WeightEntry).filter_by(
        animal_id=animal.id, is_birth_weight=True
    )
    for entry in context.db_session.scalars(birth_entries):
        entry.measured_on = animal.birth_date


def _check_values(
    context: RequestContext, animal: Animal, *, changed_fields: Collection[str]
) -> None:
    if "client_id" in changed_fields:
        _check_client(context, animal)
    _check_dates(animal, changed_fields=changed_fields)
    _check_parents(context, animal, changed_fields=changed_fields)
    if "litter_id" in changed_fields and animal.litter_id:
        get_active_record(context, Litter, animal.litter_id)
    if "profile_media_id" in changed_fields and animal.profile_media_id:
        media = get_active_record(context, Media, animal.profile_media_id)
        if media.animal_id != animal.id or media.kind != MediaKind.PHOTO:
            raise InvalidFieldError(
                "profileMediaId", f"media_id={media.id} is not a photo of animal_id={animal.id}"
            )


def _check_dates(animal: Animal, *, changed_fields: Collection[str]) -> None:
    event_dates = {"deceased_on": animal.deceased_on, "handed_over_on": animal.handed_over_on}
    birth_date = animal.birth_date
    check_past_dates(changed_fields, birth_date=birth_date, **event_dates)
    for field_name, value in event_dates.items():
        if field_name in changed_fields and value and birth_date and value < birth_date:
            api_name = to_camel(field_name)
            message = f"{api_name}={value} is before birthDate={birth_date}"
            raise InvalidFieldError(api_name, message, code="date_before_birth")


def _check_field_access(context: RequestContext, field_names: Collection[str]) -> None:
    if not _RESTRICTED_FIELDS.isdisjoint(field_names):
        check_access(context, BREEDING_ACCESS)


def _check_client(context: RequestContext, animal: Animal) -> None:
    if animal.client_id is not None:
        get_active_record(context, Client, animal.client_id)
    elif Module.BREEDING not in context.organisation.modules:
        raise InvalidFieldError("clientId", "clientId is required without module=breeding")


def _check_parents(
    context: RequestContext, animal: Animal, *, changed_fields: Collection[str]
) -> None:
    # Not get_active_record: a deleted animal remains a valid dam_id or sire_id.
    new_parents = {}
    if "dam_id" in changed_fields and animal.dam_id:
        new_parents[ParentRole.DAM] = get_record(context, Animal, animal.dam_id)
    if "sire_id" in changed_fields and animal.sire_id:
        new_parents[ParentRole.SIRE] = get_record(context, Animal, animal.sire_id)
    if not new_parents:
        return

    check_ancestry(context, animal)
    check_distinct_parents(animal)
    for role, parent in new_parents.items():
        check_parent_sex(role, parent)
