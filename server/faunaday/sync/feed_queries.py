"""The change feed's statements. They are cached: building one costs more than running it."""

from functools import cache

from sqlalchemy import CompoundSelect, Integer, bindparam, literal, select, union_all

from faunaday.access.visibility import build_visibility_condition
from faunaday.core.enums import Permission
from faunaday.read_schemas.collections import COLLECTIONS, Collection
from faunaday.resources.serialisation import RowSelect, list_schema_columns
from faunaday.sync.history_cutoff import OLD_HISTORY_CONDITIONS


@cache
def select_changed_versions(
    permissions: frozenset[Permission], *, omits_history: bool
) -> CompoundSelect[str, int]:
    """Select (collection name, sync_version) of the next changed rows.

    Bind parameters: org_id, after_version, max_version, limit, and with omits_history also
    starting_version and history_cutoff.
    """
    statements = []
    for collection in COLLECTIONS:
        model = collection.model
        statement = select(literal(collection.name), model.sync_version).where(
            model.org_id == bindparam("org_id"),
            model.sync_version > bindparam("after_version"),
            model.sync_version <= bindparam("max_version"),
            build_visibility_condition(model, permissions),
        )
        if omits_history and model in OLD_HISTORY_CONDITIONS:
            is_changed_since_start = model.sync_version > bindparam("starting_version")
            statement = statement.where(is_changed_since_start | ~OLD_HISTORY_CONDITIONS[model])
        statements.append(statement)
    return union_all(*statements).order_by("sync_version").limit(bindparam("limit", type_=Integer))


@cache
def select_by_versions(collection: Collection) -> RowSelect:
    """Bind parameters: org_id, and sync_versions from select_changed_versions."""
    model = collection.model
    return (
        select(*list_schema_columns(model, collection.read_schema))
        .where(model.org_id == bindparam("org_id"))
        .where(model.sync_version.in_(bindparam("sync_versions")))
        .order_by(model.sync_version)
    )
