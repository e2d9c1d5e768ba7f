from collections.abc import Iterable, Mapping
from enum import StrEnum, auto
from uuid import UUID

from faunaday.models.animal import Sex


class ParentRole(StrEnum):
    DAM = auto()
    SIRE = auto()


def is_sex_eligible(role: ParentRole, sex: Sex) -> bool:
    """An animal of unknown sex is eligible for either role."""
    return sex != (Sex.MALE if role == ParentRole.DAM else Sex.FEMALE)


def is_own_ancestor(animal_id: UUID, parent_ids_by_id: Mapping[UUID, Iterable[UUID]]) -> bool:
    """An ancestor that occurs in several lines is not a cycle."""
    ancestor_ids: set[UUID] = set()
    pending_ids = list(parent_ids_by_id.get(animal_id, ()))
    while pending_ids:
        ancestor_id = pending_ids.pop()
        if ancestor_id not in ancestor_ids:
            ancestor_ids.add(ancestor_id)
            pending_ids.extend(parent_ids_by_id.get(ancestor_id, ()))
    return animal_id in ancestor_ids
