from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.animals.models import Animal


def fetch_ancestry(context: RequestContext, animal_ids: Collection[UUID]) -> dict[UUID, list[UUID]]:
    """Map each of animal_ids and of their ancestors, deleted or not, to its parents' ids."""
    parent_links = select(Animal.id, Animal.dam_id, Animal.sire_id)
    ancestry = parent_links.where(Animal.org_id == context.org_id, Animal.id.in_(animal_ids)).cte(
        recursive=True
    )
    # UNION, unlike UNION ALL, visits a shared ancestor once and terminates on a cycle.
    ancestry = ancestry.union(
        parent_links.join(ancestry, Animal.id.in_([ancestry.c.dam_id, ancestry.c.sire_id]))
    )
    return {
        animal_id: [parent_id for parent_id in parent_ids if parent_id]
        for animal_id, *parent_ids in context.db_session.execute(select(ancestry))
    }
