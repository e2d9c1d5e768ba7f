from collections.abc import Iterator

from sqlalchemy import Row, bindparam, literal, union_all

from faunaday.access.context import RequestContext
from faunaday.read_schemas.collections import COLLECTIONS
from faunaday.resources.records import select_records
from faunaday.sync.cursor import FeedCursor
from faunaday.sync.history_cutoff import build_old_history_conditions

VERSION_WINDOW_SIZE = 2500


def iterate_changed_versions(
    context: RequestContext, cursor: FeedCursor, limit: int
) -> Iterator[Row[str, int]]:
    """Yield (collection name, sync_version) after cursor. Only the first limit rows have no gaps.

    Each query reads one window of versions. Without that upper bound, each page of a first sync
    would scan all the omitted history after it.
    """
    old_history_conditions = {}
    if cursor.history_cutoff_date and cursor.after_version < cursor.starting_version:
        old_history_conditions = build_old_history_conditions(cursor.history_cutoff_date)

    statements = []
    for collection in COLLECTIONS:
        model = collection.model
        statement = (
            select_records(context, model)
            .with_only_columns(literal(collection.name), model.sync_version)
            .where(model.sync_version > bindparam("start"), model.sync_version <= bindparam("end"))
        )
        if model in old_history_conditions:
            is_changed_since_start = model.sync_version > cursor.starting_version
            statement = statement.where(is_changed_since_start | ~old_history_conditions[model])
        statements.append(statement)
    window_statement = union_all(*statements).order_by("sync_version").limit(limit)

    latest_version = context.organisation.latest_sync_version
    for start in range(cursor.after_version, latest_version, VERSION_WINDOW_SIZE):
        window = {"start": start, "end": start + VERSION_WINDOW_SIZE}
        yield from context.db_session.execute(window_statement, window).all()
