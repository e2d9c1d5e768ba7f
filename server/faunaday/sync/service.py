from itertools import islice

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.time import get_current_time
from faunaday.sync.changes import group_changes
from faunaday.sync.cursor import FeedCursor, calculate_fingerprint, decode_cursor, encode_cursor
from faunaday.sync.feed_records import fetch_changed_records
from faunaday.sync.feed_versions import iterate_changed_versions
from faunaday.sync.history_cutoff import calculate_history_cutoff_date
from faunaday.sync.restores import find_restored_backup, get_epoch_start_version
from faunaday.sync.schemas import ChangeFeedPage, Changes


def fetch_changes(
    context: RequestContext, settings: Settings, *, encoded_cursor: str | None, limit: int
) -> ChangeFeedPage:
    latest_version = context.organisation.latest_sync_version
    device_cursor = decode_cursor(encoded_cursor) if encoded_cursor else None
    is_resumable = device_cursor is not None and _is_current(context, device_cursor)
    resumed_cursor = device_cursor if is_resumable else None
    cursor = resumed_cursor or FeedCursor(
        fingerprint=calculate_fingerprint(context),
        sync_epoch=context.organisation.sync_epoch,
        epoch_start_version=get_epoch_start_version(context),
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
        restored_backup=find_restored_backup(context, device_cursor) if device_cursor else None,
        history_cutoff_date=cursor.history_cutoff_date,
        server_time=get_current_time(),
        public_url=settings.public_url,
    )


def _is_current(context: RequestContext, cursor: FeedCursor) -> bool:
    return (
        cursor.fingerprint == calculate_fingerprint(context)
        and cursor.after_version <= context.organisation.latest_sync_version
    )


def _read_changes(context: RequestContext, cursor: FeedCursor, limit: int) -> tuple[Changes, int]:
    """Return up to limit changed rows, and the version up to which they are complete."""
    versions = list(islice(iterate_changed_versions(context, cursor, limit + 1), limit + 1))
    has_more = len(versions) > limit
    reached_version = (
        versions[limit - 1].sync_version if has_more else context.organisation.latest_sync_version
    )
    return group_changes(fetch_changed_records(context, versions[:limit])), reached_version
