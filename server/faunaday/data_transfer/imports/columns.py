"""Chooses each column's field and parser."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, lru_cache, partial

from faunaday.core.errors import InvalidFieldError
from faunaday.core.fields import LINE_MAX_LENGTH
from faunaday.data_transfer.imports.fields import LINE_FIELDS, NOTE_FIELDS
from faunaday.data_transfer.imports.files.table import Table
from faunaday.data_transfer.imports.headers import recognise_columns, recognise_header, split_header
from faunaday.data_transfer.imports.report import ImportReport, create_excerpt
from faunaday.data_transfer.imports.schemas import ImportField, ImportOptions, ImportQuestionCode
from faunaday.data_transfer.imports.values.choices import parse_boolean, parse_sex, parse_species
from faunaday.data_transfer.imports.values.dates import DateColumnParser
from faunaday.data_transfer.imports.values.text import (
    limit_text,
    parse_email,
    parse_microchip,
    parse_phone,
)
from faunaday.data_transfer.imports.values.weights import WeightColumnParser

CellParser = Callable[[str], object]

_SAMPLE_VALUE_COUNT = 3
_TEXT_PARSERS: dict[ImportField, CellParser] = {
    ImportField.PHONE: parse_phone,
    ImportField.EMAIL: parse_email,
    ImportField.MICROCHIP: parse_microchip,
    **dict.fromkeys(LINE_FIELDS, partial(limit_text, max_length=LINE_MAX_LENGTH)),
}
_CHOICE_PARSERS: dict[ImportField, CellParser] = {
    ImportField.SPECIES: parse_species,
    ImportField.SEX: parse_sex,
    ImportField.IS_NEUTERED: parse_boolean,
    ImportField.ACCEPTS_REMINDERS: parse_boolean,
}


@dataclass(frozen=True, slots=True)
class Column:
    index: int
    header: str
    field: ImportField
    sample_values: list[str]
    # Precedes a value in the notes: "Referred by: ". Empty for a column that is headed "Notes".
    note_prefix: str
    parse_cell: CellParser


def build_columns(table: Table, options: ImportOptions, report: ImportReport) -> list[Column]:
    """Return the columns that have a header or a value."""
    fields = recognise_columns(table.headers)
    for index, field in options.column_mapping.items():
        if not 0 <= index < len(fields):
            raise InvalidFieldError(
                "columnMapping", f"index={index} is outside column_count={len(fields)}"
            )
        fields[index] = field

    columns = []
    for index, (header, field) in enumerate(zip(table.headers, fields, strict=True)):
        sample_values = _list_sample_values(table, index)
        if header or sample_values:
            has_prefix = header and recognise_header(header) not in NOTE_FIELDS
            note_prefix = f"{header.rstrip(':')}: " if has_prefix else ""
            parse_cell = _create_cell_parser(table, index, field, options, report)
            columns.append(Column(index, header, field, sample_values, note_prefix, parse_cell))
    return columns


def _list_sample_values(table: Table, index: int) -> list[str]:
    texts: list[str] = []
    for row in table.rows:
        if row.cells[index] and row.cells[index] not in texts:
            texts.append(row.cells[index])
            if len(texts) == _SAMPLE_VALUE_COUNT:
                break
    return [create_excerpt(text) for text in texts]


def _create_cell_parser(
    table: Table, index: int, field: ImportField, options: ImportOptions, report: ImportReport
) -> CellParser:
    """Also adds a question to report if the column's values depend on an option."""
    texts = (row.cells[index] for row in table.rows)
    parser: DateColumnParser | WeightColumnParser
    if field in (ImportField.BIRTH_DATE, ImportField.DECEASED_ON):
        parser = DateColumnParser(texts, options.date_order)
        question_code = ImportQuestionCode.AMBIGUOUS_DATE_ORDER
    elif field == ImportField.WEIGHT_KG:
        parser = WeightColumnParser(texts, split_header(table.headers[index]), options.weight_unit)
        question_code = ImportQuestionCode.AMBIGUOUS_WEIGHT_UNIT
    elif field in _CHOICE_PARSERS:
        return cache(_CHOICE_PARSERS[field])
    else:
        return _TEXT_PARSERS.get(field, limit_text)

    for row in table.rows:
        if parser.needs_fallback(row.cells[index]):
            report.add_question(row.number, question_code, row.cells[index])
            break
    # typed=True keeps a NumericText apart from the equal str.
    return lru_cache(maxsize=None, typed=True)(parser.parse_cell)
