from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import timedelta
from itertools import islice

from sqlalchemy import Row

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.schemas import RecordRead
from faunaday.core.time import get_current_time, to_instant
from faunaday.read_schemas.collections import COLLECTIONS_BY_NAME
from faunaday.resources.serialisation import fetch_serialised_records
from faunaday.sync.changes import group_changes
from faunaday.sync.cursor import FeedCursor, calculate_fingerprint, decode_cursor, encode_cursor
from faunaday.sync.feed_queries import select_by_versions, select_changed_versions
from faunaday.sync.history_cutoff import calculate_history_cutoff_date
from faunaday.sync.schemas import ChangeFeedPage, Changes

VERSION_WINDOW_SIZE = 2500


def fetch_changes(
    context: RequestContext, settings: Settings, *, encoded_cursor: str | None, limit: int
) -> ChangeFeedPage:
    latest_version = context.organisation.latest_sync_version
    resumed_cursor = _resume_cursor(context, encoded_cursor) if encoded_cursor else None
    cursor = resumed_cursor or FeedCursor(
        fingerprint=calculate_fingerprint(context),
        after_version=0,
        starting_version=latest_version,
        history_cutoff_date=calculate_history_cutoff_date(
            context, record_count=settings.first_sync_history_count
        ),
    )
    changes, reached_version = _read_changes(context, cursor, limit)
    return ChangeFeedPage(
        changes=changes,
        cursor=encode_cursor(cursor.model_copy(update={"after_version": reached_version})),
        has_more=reached_version < latest_version,
        sync_version=reached_version,
        latest_sync_version=latest_version,
        reset_required=bool(encoded_cursor) and resumed_cursor is None,
        history_cutoff_date=cursor.history_cutoff_date,
        server_time=get_current_time(),
        public_url=settings.public_url,
    )


def _resume_cursor(context: RequestContext, encoded_cursor: str) -> FeedCursor | None:
    cursor = decode_cursor(encoded_cursor)
    is_current = (
        cursor is not None
        and cursor.fingerprint == calculate_fingerprint(context)
        and cursor.after_version <= context.organisation.latest_sync_version
    )
    return cursor if is_current else None


def _read_changes(context: RequestContext, cursor: FeedCursor, limit: int) -> tuple[Changes, int]:
    """Return up to limit changed rows, and the version up to which they are complete."""
    versions = list(islice(_iterate_changed_versions(context, cursor, limit + 1), limit + 1))
    has_more = len(versions) > limit
    reached_version = (
        versions[limit - 1].sync_version if has_more else context.organisation.latest_sync_version
    )
    return _fetch_records(context, versions[:limit]), reached_version


def _iterate_changed_versions(
    context: RequestContext, cursor: FeedCursor, limit: int
) -> Iterator[Row[str, int]]:
    """Read one window of versions at a time. Only the first limit rows are free of gaps.

    Without an upper bound, each page of a first sync would scan all the omitted history after it.
    """
    parameters: dict[str, object] = {"org_id": context.org_id, "limit": limit}
    if cursor.history_cutoff_date and cursor.after_version < cursor.starting_version:
        parameters["starting_version"] = cursor.starting_version
        # One day earlier in UTC, so that the cutoff date is complete in every time zone.
        parameters["history_cutoff"] = to_instant(
            cursor.history_cutoff_date - timedelta(days=1), 0, "UTC"
        )
    omits_history = "history_cutoff" in parameters
    statement = select_changed_versions(context.permissions, omits_history=omits_history)

    latest_version = context.organisation.latest_sync_version
    for window_start in range(cursor.after_version, latest_version, VERSION_WINDOW_SIZE):
        window = {"after_version": window_start, "max_version": window_start + VERSION_WINDOW_SIZE}
        yield from context.db_session.execute(statement, {**parameters, **window}).all()


def _fetch_records(context: RequestContext, versions: Iterable[Row[str, int]]) -> Changes:
    versions_by_name: dict[str, list[int]] = defaultdict(list)
    for name, sync_version in versions:
        versions_by_name[name].append(sync_version)

    records: list[RecordRead] = []
    for name, sync_versions in versions_by_name.items():
        collection = COLLECTIONS_BY_NAME[name]
        parameters = {"org_id": context.org_id, "sync_versions": sync_versions}
        records += fetch_serialised_records(
            context, collection.read_schema, select_by_versions(collection), parameters
        )
    return group_changes(records)
