"""Per-field last-write-wins."""

from collections.abc import Set
from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel

from faunaday.access.context import RequestContext
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import RecordUpdate
from faunaday.core.time import clamp_to_now
from faunaday.models.text_conflict import TextConflict
from faunaday.read_schemas.collections import COLLECTIONS_BY_MODEL
from faunaday.resources.references import follow_merged_references


def merge_update(
    context: RequestContext,
    record: SyncedRecord,
    update: RecordUpdate,
    *,
    exclude: Set[str] = frozenset(),
) -> dict[str, Any]:
    """Apply the fields of update that are not older than the record's.

    Returns the previous value of each field that changed. The caller then runs its rules on the
    merged record; an exception rolls the merge back.
    """
    previous_values = {}
    values = update.model_dump(exclude_unset=True, exclude={*RecordUpdate.model_fields, *exclude})
    for field_name, value in values.items():
        stored_value = getattr(record, field_name)
        is_latest = update_timestamp_if_newer(record, update, field_name)
        if value == stored_value:
            continue
        if is_latest:
            setattr(record, field_name, value)
            previous_values[field_name] = stored_value

        api_name = to_camel(field_name)
        if api_name not in update.base_values:
            continue
        if not is_latest:
            create_text_conflict(context, record, field_name=field_name, text=value)
        elif (update.base_values[api_name] or "") != (stored_value or ""):
            create_text_conflict(context, record, field_name=field_name, text=stored_value)
    follow_merged_references(context.db_session, record, field_names=previous_values)
    return previous_values


def update_timestamp_if_newer(record: SyncedRecord, update: RecordUpdate, field_name: str) -> bool:
    """Store the update's edit time for field_name, unless the record has a later one."""
    edited_at = clamp_to_now(update.field_timestamps.get(to_camel(field_name)))
    stored_timestamp = record.field_timestamps.get(field_name)
    if stored_timestamp is not None and edited_at < datetime.fromisoformat(stored_timestamp):
        return False
    record.field_timestamps = {**record.field_timestamps, field_name: edited_at.isoformat()}
    return True


def overwrite_field(record: SyncedRecord, field_name: str, value: object) -> None:
    """Set a field as of now, so that an older edit that is still queued on a device loses."""
    update_timestamp_if_newer(record, RecordUpdate(), field_name)
    setattr(record, field_name, value)


def create_text_conflict(
    context: RequestContext, record: SyncedRecord, *, field_name: str, text: object
) -> None:
    """Keep text that lost to a concurrent edit, until a member dismisses it."""
    if isinstance(text, str) and text:
        context.db_session.add(
            TextConflict(
                org_id=context.org_id,
                collection_name=COLLECTIONS_BY_MODEL[type(record)].name,
                record_id=record.id,
                field=to_camel(field_name),
                text=text,
            )
        )
