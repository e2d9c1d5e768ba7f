"""The change feed's statements. They are cached, because building one costs more than running it.

Bind parameters: org_id, after_version, max_version, limit, and with omits_history also
starting_version and history_cutoff.
"""

from functools import cache

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Integer,
    Select,
    and_,
    bindparam,
    literal,
    select,
    union_all,
)

from faunaday.access.collections import COLLECTIONS
from faunaday.access.visibility import build_visibility_condition
from faunaday.core.enums import Permission
from faunaday.core.models import SyncedRecord
from faunaday.sync.history_cutoff import OLD_HISTORY_CONDITIONS

_limit = bindparam("limit", type_=Integer)


@cache
def select_changed_versions(
    permissions: frozenset[Permission], *, omits_history: bool
) -> CompoundSelect[str, int]:
    """Select (collection name, sync_version) of the next changed rows, up to max_version."""
    subqueries = [
        select(literal(collection.name).label("collection_name"), collection.model.sync_version)
        .where(_build_feed_condition(collection.model, permissions, omits_history))
        .where(collection.model.sync_version <= bindparam("max_version"))
        .order_by(collection.model.sync_version)
        .limit(_limit)
        .subquery()
        for collection in COLLECTIONS
        if collection.access.accepts_permissions(permissions)
    ]
    versions = union_all(
        *(select(subquery.c.collection_name, subquery.c.sync_version) for subquery in subqueries)
    )
    return versions.order_by(versions.selected_columns.sync_version).limit(_limit)


@cache
def select_changed_records(
    model: type[SyncedRecord], permissions: frozenset[Permission], *, omits_history: bool
) -> Select[SyncedRecord]:
    return (
        select(model)
        .where(_build_feed_condition(model, permissions, omits_history))
        .order_by(model.sync_version)
        .limit(_limit)
    )


def _build_feed_condition(
    model: type[SyncedRecord], permissions: frozenset[Permission], omits_history: bool
) -> ColumnElement[bool]:
    condition = and_(
        model.org_id == bindparam("org_id"),
        model.sync_version > bindparam("after_version"),
        build_visibility_condition(model, permissions),
    )
    if omits_history and model in OLD_HISTORY_CONDITIONS:
        is_changed_since_start = model.sync_version > bindparam("starting_version")
        return and_(condition, is_changed_since_start | ~OLD_HISTORY_CONDITIONS[model])
    return condition
