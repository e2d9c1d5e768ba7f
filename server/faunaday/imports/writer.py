import time
from collections.abc import Callable, Sequence
from typing import TypeVar

from sqlalchemy import insert

from faunaday.access.authorisation import open_write_context
from faunaday.access.context import Caller
from faunaday.access.rules import CALENDAR_MANAGER_ACCESS
from faunaday.core.database import Database
from faunaday.core.models import SyncedRecord
from faunaday.core.sync_versions import allocate_sync_versions
from faunaday.imports.drafts import AnimalDraft, ClientDraft
from faunaday.imports.matching import RecordMatcher

BATCH_SIZE = 500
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
                versions = allocate_sync_versions(
                    context.db_session, org_id=context.org_id, row_count=len(new_drafts)
                )
                rows = [
                    {**draft.build_attributes(), "org_id": caller.org_id, "sync_version": version}
                    for draft, version in zip(new_drafts, versions, strict=True)
                ]
                context.db_session.connection().execute(insert(model), rows)
                # The file's drafts are already distinct, so they must not match each other.
                matcher.sync_version = versions[-1]
        inserted_count += len(new_drafts)
        time.sleep(_BATCH_INTERVAL_SECONDS)
    return inserted_count
