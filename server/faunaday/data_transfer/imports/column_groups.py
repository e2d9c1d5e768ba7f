"""Finds the columns that together describe one animal, one address or one vaccination."""

import re
from collections import defaultdict
from collections.abc import Hashable

from faunaday.data_transfer.imports.columns import Column
from faunaday.data_transfer.imports.fields import VACCINE_FIELDS, get_subject
from faunaday.data_transfer.imports.headers import parse_header
from faunaday.data_transfer.imports.schemas import ImportField

_VACCINE_HEADER_TERMS = {"vaccine", "given", "due", "date", "last", "name", "type", "animal"}


def group_animal_columns(columns: list[Column]) -> list[list[Column]]:
    """Return a group per name column. Others join by number, by order, or else by position."""
    name_columns = [column for column in columns if column.field == ImportField.ANIMAL_NAME]
    numbers = [parse_header(column.header).number or 1 for column in name_columns]
    groups: list[list[Column]] = [[] for _ in name_columns] or [[]]
    for column in columns:
        number = parse_header(column.header).number
        same_field_columns = [other for other in columns if other.field == column.field]
        if number and numbers.count(number) == 1:
            group_index = numbers.index(number)
        elif len(same_field_columns) == len(groups):
            group_index = same_field_columns.index(column)
        else:
            group_index = sum(other.index < column.index for other in name_columns[1:])
        groups[group_index].append(column)
    return groups


def split_note_columns(columns: list[Column]) -> tuple[list[Column], list[Column]]:
    """Return the note columns among the client's columns that precede an animal's, and the rest."""
    subjects = [get_subject(column.field) for column in columns]
    first_animal_index = subjects.index("animal") if "animal" in subjects else 0
    last_client_index = max((i for i in range(first_animal_index) if subjects[i]), default=0)
    return (
        [column for column in columns[:last_client_index] if column.field == ImportField.NOTES],
        [column for column in columns[last_client_index:] if column.field == ImportField.NOTES],
    )


def group_address_columns(columns: list[Column]) -> list[list[Column]]:
    """Separate "Home street" from "Other street", and return the home address first."""
    groups: dict[Hashable, list[Column]] = defaultdict(list)
    key: tuple[object, ...] = ()
    for column in columns:
        if column.field == ImportField.ADDRESS:
            header = parse_header(column.header)
            labels = [word.text for word in header.words if word.terms & {"secondary", "full"}]
            # "Address 2" is a second line, whereas "Address 2 - Street" is a second address.
            is_line = column.header[-1:].isdigit() and "locality" not in header.terms
            if header.number not in (None, 1) and not is_line:
                labels.append(str(header.number))
            # A plain "City" continues the address before it.
            if labels or not header.terms <= {"locality", "number"}:
                key = tuple(labels)
            groups[key].append(column)
    return [sorted(groups[key], key=_is_locality) for key in sorted(groups, key=bool)]


def _is_locality(column: Column) -> bool:
    return "locality" in parse_header(column.header).terms


def group_vaccine_columns(columns: list[Column]) -> list[tuple[str, list[Column]]]:
    """Return each group with the vaccine that its headers name: "Rabies" for "Rabies due"."""
    groups: dict[tuple[str, int], list[Column]] = defaultdict(list)
    names: dict[str, str] = {}
    name, number = "", 1
    for column in columns:
        if column.field in VACCINE_FIELDS:
            header = parse_header(column.header)
            header_name = _extract_vaccine_name(column.header)
            # A plain "Due" continues the vaccination before it.
            if header_name or header.number or "vaccine" in header.terms:
                name = names.setdefault(header_name.casefold(), header_name)
                number = header.number or 1
            while any(other.field == column.field for other in groups[name, number]):
                number += 1
            groups[name, number].append(column)
    return [(name, group) for (name, _), group in groups.items()]


def _extract_vaccine_name(header: str) -> str:
    spellings = [
        match[0] if (match := re.search(re.escape(word.text), header, re.IGNORECASE)) else word.text
        for word in parse_header(header).words
        if "disease" in word.terms or word.terms.isdisjoint(_VACCINE_HEADER_TERMS)
    ]
    name = " ".join(spellings)
    return name[:1].upper() + name[1:]
