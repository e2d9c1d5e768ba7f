from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select

from faunaday.access.context import RequestContext
from faunaday.models.animal import Animal
from faunaday.models.litter import Litter
from faunaday.records.animals.rules import ParentRole

_SELECT_PARENT_IDS = select(Animal.id, Animal.dam_id, Animal.sire_id)
_ancestry = _SELECT_PARENT_IDS.where(
    Animal.org_id == bindparam("org_id"), Animal.id.in_(bindparam("animal_ids"))
).cte(recursive=True)
# UNION, unlike UNION ALL, visits a shared ancestor once and terminates on a cycle.
_SELECT_ANCESTRY = select(
    _ancestry.union(
        _SELECT_PARENT_IDS.join(_ancestry, Animal.id.in_([_ancestry.c.dam_id, _ancestry.c.sire_id]))
    )
)


def fetch_ancestry(context: RequestContext, animal_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Map each of animal_ids and of their ancestors, deleted or not, to its parents' ids."""
    parameters = {"org_id": context.org_id, "animal_ids": animal_ids}
    return {
        animal_id: [parent_id for parent_id in parent_ids if parent_id]
        for animal_id, *parent_ids in context.db_session.execute(_SELECT_ANCESTRY, parameters)
    }


def list_parent_roles(context: RequestContext, animal: Animal) -> list[ParentRole]:
    """List the roles in which a litter or another animal names animal, visible or not."""
    roles = []
    for role in ParentRole:
        filters = {f"{role}_id": animal.id, "deleted_at": None}
        has_young = select(Animal.id).filter_by(**filters).exists()
        has_litter = select(Litter.id).filter_by(**filters).exists()
        if context.db_session.scalar(select(has_young | has_litter)):
            roles.append(role)
    return roles
