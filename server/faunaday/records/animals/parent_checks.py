"""Checks of the dam and the sire of an animal or a litter."""

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.models.animal import Animal
from faunaday.models.litter import Litter
from faunaday.records.animals.queries import fetch_ancestry, list_parent_roles
from faunaday.records.animals.rules import ParentRole, is_own_ancestor, is_sex_eligible


def check_parent_sex(role: ParentRole, parent: Animal) -> None:
    if not is_sex_eligible(role, parent.sex):
        raise ConflictError(
            "parent_sex_mismatch", f"animal_id={parent.id} with sex={parent.sex} cannot be a {role}"
        )


def check_existing_roles(context: RequestContext, animal: Animal) -> None:
    for role in list_parent_roles(context, animal):
        check_parent_sex(role, animal)


def check_distinct_parents(record: Animal | Litter) -> None:
    if record.sire_id is not None and record.sire_id == record.dam_id:
        raise InvalidFieldError(
            "sireId", f"sireId={record.sire_id} must differ from damId", code="identical_parents"
        )


def check_ancestry(context: RequestContext, animal: Animal) -> None:
    """The organisation's write lock keeps two requests from each adding half of a cycle."""
    parent_ids = [parent_id for parent_id in (animal.dam_id, animal.sire_id) if parent_id]
    if is_own_ancestor(animal.id, {**fetch_ancestry(context, parent_ids), animal.id: parent_ids}):
        raise ConflictError("ancestry_cycle", f"animal_id={animal.id} would be its own ancestor")
