"""Texts that a merge of two records has joined, and edits that were made before it."""

from typing import NamedTuple, TypeVar

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.fields import LINE_MAX_LENGTH, LONG_TEXT_MAX_LENGTH
from faunaday.core.schemas import RecordUpdate
from faunaday.models.animal import Animal
from faunaday.models.client import Client

UpdateT = TypeVar("UpdateT", bound=RecordUpdate)


class JoinedField(NamedTuple):
    name: str
    separator: str
    max_length: int


NOTES_FIELD = JoinedField("notes", "\n\n", LONG_TEXT_MAX_LENGTH)
ALERT_FIELD = JoinedField("alert_text", " · ", LINE_MAX_LENGTH)


def rebase_joined_texts(
    context: RequestContext, record: Animal | Client, update: UpdateT
) -> UpdateT:
    """Return a copy of update that replaces only the part of a joined text that its user saw."""
    update = update.model_copy(deep=True)
    for field in (NOTES_FIELD, ALERT_FIELD):
        api_name = to_camel(field.name)
        if field.name not in update.model_fields_set or api_name not in update.base_values:
            continue
        stored_text = getattr(record, field.name) or ""
        base_text = update.base_values[api_name] or ""
        edited_text = getattr(update, field.name) or ""
        if stored_text in (base_text, edited_text) or not _is_merge_target(context, record):
            continue
        text = _replace_part(stored_text, base_text, edited_text, field.separator)
        if text and len(text) <= field.max_length:
            setattr(update, field.name, text)
            update.base_values[api_name] = stored_text
            update.field_timestamps.pop(api_name, None)
    return update


def _is_merge_target(context: RequestContext, record: Animal | Client) -> bool:
    statement = select(type(record).id).filter_by(org_id=record.org_id, merged_into_id=record.id)
    return context.db_session.scalar(statement.limit(1)) is not None


def _replace_part(text: str, old_part: str, new_part: str, separator: str) -> str | None:
    """Return None if text lacks old_part. If old_part is empty, new_part is appended."""
    if not old_part:
        return separator.join(filter(None, [text, new_part]))
    prefix, match, suffix = (separator + text + separator).partition(
        separator + old_part + separator
    )
    parts = [prefix.removeprefix(separator), new_part, suffix.removesuffix(separator)]
    return separator.join(filter(None, parts)) if match else None
