"""Gives each column of a sheet its field and its parser."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import lru_cache, partial
from itertools import islice

from faunaday.core.fields import LINE_MAX_LENGTH
from faunaday.data_transfer.imports.fields import DATE_FIELDS, LINE_FIELDS, REFERENCE_FIELDS
from faunaday.data_transfer.imports.files.table import Table
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.headers import parse_header
from faunaday.data_transfer.imports.report import SheetReport, create_excerpt
from faunaday.data_transfer.imports.schemas import ImportField, ImportOptions, ImportQuestionCode
from faunaday.data_transfer.imports.scoring import choose_fields
from faunaday.data_transfer.imports.values import choices, text
from faunaday.data_transfer.imports.values.dates import DateColumnParser
from faunaday.data_transfer.imports.values.weights import WeightColumnParser

CellParser = Callable[[str], object]

_SAMPLE_VALUE_COUNT = 3
_PARSERS: Mapping[ImportField, CellParser] = {
    ImportField.PHONE: text.parse_phone,
    ImportField.EMAIL: text.parse_email,
    ImportField.MICROCHIP: text.parse_microchip,
    ImportField.SPECIES: choices.parse_species,
    ImportField.SEX: choices.parse_sex,
    **dict.fromkeys(REFERENCE_FIELDS, text.parse_reference),
    **dict.fromkeys(LINE_FIELDS, partial(text.limit_text, max_length=LINE_MAX_LENGTH)),
}


@dataclass(frozen=True, slots=True, eq=False)
class Column:
    # Counted through all the sheets that are read, whereas cell_index is within its own.
    index: int
    cell_index: int
    sheet_name: str
    header: str
    field: ImportField
    close_fields: list[ImportField]
    sample_values: list[str]
    # Precedes a value in the notes: "Referred by: ". Empty for a column that is headed "Notes".
    note_prefix: str
    parse_cell: CellParser


def build_columns(
    table: Table, first_index: int, options: ImportOptions, report: SheetReport
) -> list[Column]:
    """Return the columns that have a header or a value."""
    chosen_fields = {index - first_index: field for index, field in options.column_mapping.items()}
    columns = []
    for index, reading in enumerate(choose_fields(table, chosen_fields)):
        header = table.headers[index]
        texts = dict.fromkeys(row.cells[index] for row in table.rows if row.cells[index])
        if not (header or texts):
            continue
        is_uncertain = reading.value_shares and len(reading.close_fields) > 1
        needs_prefix = "notes" not in reading.header.terms or not all(
            word.terms & {"notes", "client", "animal"} for word in reading.header.words
        )
        parse_cell = _create_cell_parser(table, index, reading.field, options, report)
        columns.append(
            Column(
                index=first_index + index,
                cell_index=index,
                sheet_name=table.name,
                header=header,
                field=reading.field,
                close_fields=reading.close_fields if is_uncertain else [],
                sample_values=list(map(create_excerpt, islice(texts, _SAMPLE_VALUE_COUNT))),
                note_prefix=f"{header.rstrip(':')}: " if header and needs_prefix else "",
                # typed=True keeps a NumericText apart from the equal str.
                parse_cell=lru_cache(typed=True)(parse_cell),
            )
        )
    return columns


def _create_cell_parser(
    table: Table, index: int, field: ImportField, options: ImportOptions, report: SheetReport
) -> CellParser:
    """Also adds a question to report if the column's values depend on an option."""
    header = parse_header(table.headers[index])
    is_negated = "negation" in header.terms
    texts = (row.cells[index] for row in table.rows)
    parser: DateColumnParser | WeightColumnParser
    if field in DATE_FIELDS:
        allows_future = field == ImportField.VACCINE_DUE_ON
        parser = DateColumnParser(texts, options.date_order, allows_future=allows_future)
        question_code = ImportQuestionCode.AMBIGUOUS_DATE_ORDER
    elif field == ImportField.WEIGHT_KG:
        words = [*fold_text(table.headers[index]).split(), *(word.text for word in header.words)]
        parser = WeightColumnParser(texts, words, options.weight_unit)
        question_code = ImportQuestionCode.AMBIGUOUS_WEIGHT_UNIT
    elif field == ImportField.IS_NEUTERED:
        return partial(choices.parse_neutered, is_negated=is_negated)
    elif field == ImportField.ACCEPTS_REMINDERS:
        return partial(choices.parse_consent, is_negated=is_negated)
    else:
        return _PARSERS.get(field, text.limit_text)

    for row in table.rows:
        if parser.needs_fallback(row.cells[index]):
            report.add_question(row.number, question_code, row.cells[index])
            break
    if field == ImportField.DECEASED_ON:
        return partial(choices.parse_death, parse_date=parser.parse_cell, is_negated=is_negated)
    return parser.parse_cell
