from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.models.animal import Animal
from faunaday.models.litter import Litter
from faunaday.records.animals.rules import ParentRole


def fetch_ancestry(context: RequestContext, animal_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Map each of animal_ids and of their ancestors, deleted or not, to its parents' ids."""
    animals = select(Animal.id, Animal.dam_id, Animal.sire_id)
    roots = animals.where(Animal.org_id == context.org_id, Animal.id.in_(animal_ids))
    ancestry = roots.cte(recursive=True)
    parents = animals.join(ancestry, Animal.id.in_([ancestry.c.dam_id, ancestry.c.sire_id]))
    # UNION, unlike UNION ALL, visits a shared ancestor once and terminates on a cycle.
    statement = select(ancestry.union(parents))
    return {
        animal_id: [parent_id for parent_id in parent_ids if parent_id]
        for animal_id, *parent_ids in context.db_session.execute(statement)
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
