"""Stores one cell in a draft: in its field or, failing that, in the notes."""

from faunaday.data_transfer.imports.columns import Column
from faunaday.data_transfer.imports.drafts import AnimalDraft, Draft
from faunaday.data_transfer.imports.fields import LINE_FIELDS, NOTE_FIELDS, REFERENCE_FIELDS
from faunaday.data_transfer.imports.headers import is_export_header
from faunaday.data_transfer.imports.schemas import ImportField, ImportProblemCause
from faunaday.data_transfer.imports.values.choices import SexDescription
from faunaday.data_transfer.imports.values.errors import UnreadableValueError
from faunaday.data_transfer.imports.values.text import is_blank, is_formula_error, is_unknown
from faunaday.models.animal import Sex


def read_cell(draft: Draft, column: Column, text: str) -> None:
    field = column.field
    if is_blank(text):
        if is_formula_error(text):
            draft.add_problem(ImportProblemCause.FORMULA_ERROR, text, column.header)
        return
    # Another system's id stays in the notes, where staff can look it up.
    if field in NOTE_FIELDS or (field in REFERENCE_FIELDS and not is_export_header(column.header)):
        draft.notes.append(column.note_prefix + text)
    if field in NOTE_FIELDS:
        return
    if field in draft.values and (field in LINE_FIELDS or field == ImportField.LAST_NAME):
        text = draft.values.pop(field) + (", " if field in LINE_FIELDS else " ") + text

    try:
        value = column.parse_cell(text)
    except UnreadableValueError as error:
        if is_unknown(text):
            return
        keep_in_notes(draft, column, text, error.cause)
        value = error.fallback
    if value is not None and not _store_value(draft, field, value):
        draft.notes.append(column.note_prefix + text)


def keep_in_notes(draft: Draft, column: Column, text: str, cause: ImportProblemCause) -> None:
    draft.notes.append(column.note_prefix + text)
    draft.add_problem(cause, text, column.header)


def _store_value(draft: Draft, field: ImportField, value: object) -> bool:
    """Return False if an earlier column gave field another value, such as a first phone number."""
    if isinstance(value, SexDescription):
        if value.is_neutered is not None:
            draft.values.setdefault(ImportField.IS_NEUTERED, value.is_neutered)
        return value.sex == Sex.UNKNOWN or _store_value(draft, field, value.sex)
    if field == ImportField.DECEASED_ON and isinstance(draft, AnimalDraft):
        draft.is_deceased = True
        if value is True:
            return True
    # Neutered overrides what the sex implies, and any "no" to reminders overrides a "yes".
    if field == ImportField.IS_NEUTERED or (field == ImportField.ACCEPTS_REMINDERS and not value):
        draft.values[field] = value
    return bool(draft.values.setdefault(field, value) == value)
