"""Last-write-wins for each field and, in a list field, for each item key."""

from collections.abc import Callable, Mapping, Set
from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_camel

from faunaday.access.context import RequestContext
from faunaday.core.errors import InvalidFieldError
from faunaday.core.models import SyncedRecord
from faunaday.core.schemas import RecordUpdate
from faunaday.core.time import clamp_to_now
from faunaday.models.text_conflict import TextConflict
from faunaday.read_schemas.collections import COLLECTIONS_BY_MODEL
from faunaday.resources.references import follow_merged_references

ItemKeyFunction = Callable[[Any], str]

MAX_TIMESTAMP_COUNT = 500


def get_weekday_key(rule: Mapping[str, object]) -> str:
    """Merges weekly hours: the rules of one weekday are one unit."""
    return str(rule["weekday"])


def merge_update(
    context: RequestContext,
    record: SyncedRecord,
    update: RecordUpdate,
    *,
    exclude: Set[str] = frozenset(),
    item_keys: Mapping[str, ItemKeyFunction] | None = None,
) -> dict[str, Any]:
    """Apply the fields of update that are not older than the record's.

    Returns the previous value of each field that changed. The caller then runs its rules on the
    merged record; an exception rolls the merge back. item_keys gives each list field's key
    function: str for a set of values, get_weekday_key for weekly hours.
    """
    previous_values = {}
    values = update.model_dump(exclude_unset=True, exclude={*RecordUpdate.model_fields, *exclude})
    for field_name, sent_value in values.items():
        stored_value = getattr(record, field_name)
        if item_keys and field_name in item_keys:
            value = merge_list(
                record, update, field_name, stored_items=stored_value, get_key=item_keys[field_name]
            )
            is_latest = True
        else:
            value = sent_value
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


def merge_list(
    record: SyncedRecord,
    update: RecordUpdate,
    field_name: str,
    *,
    stored_items: list[Any],
    get_key: ItemKeyFunction,
) -> list[Any]:
    """Return update's items for the keys that it changed last, and stored_items for the others."""
    sent_items: list[Any] = update.model_dump(include={field_name})[field_name]
    keys = list(dict.fromkeys(map(get_key, sent_items + stored_items)))
    changed_keys = update.changed_keys.get(to_camel(field_name))
    if changed_keys is None:
        changed_keys = keys if update_timestamp_if_newer(record, update, field_name) else []
    latest_keys = {
        key for key in changed_keys if update_timestamp_if_newer(record, update, field_name, key)
    }
    if len(record.field_timestamps) > MAX_TIMESTAMP_COUNT:
        raise InvalidFieldError("changedKeys", f"key count exceeds {MAX_TIMESTAMP_COUNT}")

    merged_items = [item for item in sent_items if get_key(item) in latest_keys]
    retained_items = [item for item in stored_items if get_key(item) not in latest_keys]
    if retained_items == [item for item in sent_items if get_key(item) not in latest_keys]:
        return sent_items
    if not latest_keys:
        return stored_items
    return sorted(merged_items + retained_items, key=lambda item: keys.index(get_key(item)))


def update_timestamp_if_newer(
    record: SyncedRecord, update: RecordUpdate, field_name: str, item_key: str | None = None
) -> bool:
    """Store the update's edit time for the field or its item, unless the record has a later one."""
    name = field_name if item_key is None else f"{field_name}.{item_key}"
    edited_at = clamp_to_now(update.field_timestamps.get(to_camel(field_name)))
    stored_timestamps = filter(None, map(record.field_timestamps.get, (field_name, name)))
    if any(edited_at < datetime.fromisoformat(timestamp) for timestamp in stored_timestamps):
        return False
    record.field_timestamps = {**record.field_timestamps, name: edited_at.isoformat()}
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
