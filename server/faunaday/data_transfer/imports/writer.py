import time
from collections.abc import Callable, Sequence
from typing import TypeVar

from sqlalchemy import insert

from faunaday.access.context import Caller, RequestContext
from faunaday.core.access_rules import CALENDAR_MANAGER_ACCESS
from faunaday.core.database import Database
from faunaday.core.models import SyncedRecord
from faunaday.core.sync_versions import allocate_sync_versions
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft
from faunaday.data_transfer.imports.matching import RecordMatcher
from faunaday.resources.contexts import open_write_context

BATCH_SIZE = 2000
# A writer in another process polls for SQLite's lock, so the lock has to stay free for a moment.
_BATCH_INTERVAL_SECONDS = 0.01

DraftT = TypeVar("DraftT", ClientDraft, AnimalDraft)


def insert_new_records(
    database: Database,
    caller: Caller,
    matcher: RecordMatcher,
    *,
    model: type[SyncedRecord],
    drafts: Sequence[DraftT],
    match_drafts: Callable[[Sequence[DraftT]], list[DraftT]],
) -> int:
    """Insert the drafts that match no record, one transaction per batch. Return their count."""
    inserted_count = 0
    for start_index in range(0, len(drafts), BATCH_SIZE):
        with open_write_context(database, caller, CALENDAR_MANAGER_ACCESS) as context:
            # Matching under the lock is what keeps simultaneous imports from duplicating.
            matcher.load_changes(context)
            new_drafts = match_drafts(drafts[start_index : start_index + BATCH_SIZE])
            if new_drafts:
                # The file's drafts are already distinct, so the matcher skips their versions.
                matcher.sync_version = _insert_drafts(context, model, new_drafts)
        inserted_count += len(new_drafts)
        time.sleep(_BATCH_INTERVAL_SECONDS)
    return inserted_count


def _insert_drafts(
    context: RequestContext, model: type[SyncedRecord], drafts: Sequence[DraftT]
) -> int:
    """Return the last sync version that the rows received."""
    versions = allocate_sync_versions(
        context.db_session, org_id=context.org_id, row_count=len(drafts)
    )
    rows = [draft.build_attributes() for draft in drafts]
    # Binding a parameter is most of the cost of an insert, and most files leave many fields empty.
    null_columns = [name for name in rows[0] if all(row[name] is None for row in rows)]
    for row, version in zip(rows, versions, strict=True):
        row.update(org_id=context.org_id, sync_version=version)
        for name in null_columns:
            del row[name]
    context.db_session.connection().execute(insert(model), rows)
    return versions[-1]
