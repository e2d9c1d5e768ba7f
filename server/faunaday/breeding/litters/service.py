from collections.abc import Collection

from faunaday.access.context import RequestContext
from faunaday.breeding.litters.schemas import LitterCreate, LitterUpdate
from faunaday.core.errors import InvalidFieldError
from faunaday.core.past_dates import check_past_dates
from faunaday.models.animal import Animal
from faunaday.models.litter import Litter
from faunaday.models.litter_buyer import LitterBuyer
from faunaday.records.animals.parent_checks import check_distinct_parents, check_parent_sex
from faunaday.records.animals.rules import ParentRole
from faunaday.resources.merge import merge_update
from faunaday.resources.records import (
    add_record,
    get_active_record,
    mark_deleted,
    select_active_records,
)


def create_litter(context: RequestContext, *, values: LitterCreate) -> Litter:
    litter = Litter(**values.model_dump())
    _check_parents(context, litter, changed_fields=LitterCreate.model_fields)
    _check_dates(litter, changed_fields=LitterCreate.model_fields)
    return add_record(context, litter)


def update_litter(context: RequestContext, *, litter: Litter, update: LitterUpdate) -> None:
    previous_values = merge_update(context, litter, update, item_keys={"later_mating_dates": str})
    _check_parents(context, litter, changed_fields=previous_values)
    _check_dates(litter, changed_fields=previous_values)


def delete_litter(context: RequestContext, *, litter: Litter) -> None:
    buyers = select_active_records(context, LitterBuyer).filter_by(litter_id=litter.id)
    for buyer in context.db_session.scalars(buyers):
        mark_deleted(buyer)
    mark_deleted(litter)


def _check_parents(
    context: RequestContext, litter: Litter, *, changed_fields: Collection[str]
) -> None:
    if "dam_id" in changed_fields:
        check_parent_sex(ParentRole.DAM, get_active_record(context, Animal, litter.dam_id))
    if "sire_id" in changed_fields and litter.sire_id:
        check_parent_sex(ParentRole.SIRE, get_active_record(context, Animal, litter.sire_id))
    check_distinct_parents(litter)


def _check_dates(litter: Litter, *, changed_fields: Collection[str]) -> None:
    check_past_dates(changed_fields, born_on=litter.born_on)
    for field_name, value in {"dueOn": litter.due_on, "bornOn": litter.born_on}.items():
        if litter.mated_on and value and value < litter.mated_on:
            raise InvalidFieldError(
                field_name,
                f"{field_name}={value} is before matedOn={litter.mated_on}",
                code="date_before_mating",
            )
