"""Recognises what a column holds from its header."""

import re
from collections.abc import Collection, Sequence

from faunaday.data_transfer.imports.fields import (
    ANIMAL_FIELDS,
    ANIMAL_NAME_FIELDS,
    CLIENT_FIELDS,
    NAME_FIELDS,
)
from faunaday.data_transfer.imports.files.limits import MAX_COLUMN_COUNT, MAX_HEADER_LENGTH
from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.header_terms import (
    ANIMAL_WORDS,
    CLIENT_WORDS,
    FILLER_WORDS,
    GENERIC_NAME_TERMS,
    TERMS_BY_FIELD,
)
from faunaday.data_transfer.imports.schemas import ImportField
from faunaday.data_transfer.imports.values.weights import is_weight_unit

# Keyed without spaces, so that "E-mail" and "email" are one term.
_FIELDS_BY_TERM = {
    term.replace(" ", ""): field
    for field, terms in TERMS_BY_FIELD.items()
    for term in split_terms(terms)
}
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z])")
_OPENING_BRACKET = re.compile(r"[(\[（]")
_SUBJECT_WORDS = CLIENT_WORDS | ANIMAL_WORDS
_ANIMAL_ONLY_FIELDS = ANIMAL_NAME_FIELDS | {ImportField.BREED, ImportField.MICROCHIP}


def split_header(header: str) -> list[str]:
    return fold_text(_CAMEL_CASE_BOUNDARY.sub(" ", header)).split()


def count_known_headers(cells: Sequence[str]) -> int:
    return sum(
        _is_generic_name(cell) or recognise_header(cell) is not None
        for cell in set(cells[:MAX_COLUMN_COUNT])
        if len(cell) <= MAX_HEADER_LENGTH
    )


def recognise_columns(headers: Sequence[str]) -> list[ImportField]:
    """Return one field per header. An unknown column goes into the notes."""
    fields = [recognise_header(header) or ImportField.NOTES for header in headers]
    for index, header in enumerate(headers):
        if fields[index] == ImportField.NOTES and _is_generic_name(header):
            fields[index] = _resolve_generic_name(fields)
    if _ANIMAL_ONLY_FIELDS.isdisjoint(fields):
        # In a list of clients alone, "Date of birth" and "Gender" describe the person.
        return [ImportField.NOTES if field in ANIMAL_FIELDS else field for field in fields]
    return fields


def recognise_header(header: str) -> ImportField | None:
    label, *remarks = _OPENING_BRACKET.split(header, maxsplit=1)
    field = _recognise_words(split_header(header))
    if not remarks:
        return field
    label_field = _recognise_words(split_header(label))
    # "Pet (breed)" describes cells such as "Pip (Cockapoo), Nell (Beagle)".
    if label_field in ANIMAL_NAME_FIELDS and field in (ImportField.BREED, ImportField.SPECIES):
        return ImportField.ANIMAL_LIST
    return field or label_field


def _recognise_words(words: list[str]) -> ImportField | None:
    if field := _FIELDS_BY_TERM.get("".join(words)):
        return field

    has_unit = any(map(is_weight_unit, words))
    term = "".join(
        word
        for word in words
        if word not in _SUBJECT_WORDS
        and word not in FILLER_WORDS
        and not word.isdigit()
        and not (has_unit and (is_weight_unit(word) or word in ("in", "en")))
    )
    field = _FIELDS_BY_TERM.get(term)
    has_only_subject = all(word in _SUBJECT_WORDS or word.isdigit() for word in words)
    is_name = has_only_subject or term in GENERIC_NAME_TERMS
    if not CLIENT_WORDS.isdisjoint(words):
        return ImportField.FULL_NAME if is_name else _restrict_to_client(field)
    if not ANIMAL_WORDS.isdisjoint(words):
        return ImportField.ANIMAL_NAME if is_name else _restrict_to_animal(field)
    return ImportField.WEIGHT_KG if has_unit and not term else field


def _restrict_to_client(field: ImportField | None) -> ImportField | None:
    if field == ImportField.NOTES:
        return ImportField.CLIENT_NOTES
    return field if field in CLIENT_FIELDS else None


def _restrict_to_animal(field: ImportField | None) -> ImportField | None:
    if field == ImportField.NOTES:
        return ImportField.ANIMAL_NOTES
    return field if field in ANIMAL_FIELDS else None


def _is_generic_name(header: str) -> bool:
    return fold_text(header) in GENERIC_NAME_TERMS


def _resolve_generic_name(fields: Collection[ImportField]) -> ImportField:
    """Give a column called "Name" the first kind of name that no other column supplies."""
    name_fields = NAME_FIELDS.intersection(fields)
    if ImportField.FULL_NAME not in name_fields:
        if ImportField.FIRST_NAME not in name_fields:
            has_last_name = ImportField.LAST_NAME in name_fields
            return ImportField.FIRST_NAME if has_last_name else ImportField.FULL_NAME
        if ImportField.LAST_NAME not in name_fields:
            return ImportField.LAST_NAME
    return ImportField.NOTES if name_fields & ANIMAL_NAME_FIELDS else ImportField.ANIMAL_NAME
