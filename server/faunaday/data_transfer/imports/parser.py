"""Reads a whole file into validated drafts. It does not use the database."""

import sys
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date

from faunaday.core.errors import InvalidFieldError
from faunaday.core.fields import LONG_TEXT_MAX_LENGTH, NAME_MAX_LENGTH
from faunaday.data_transfer.imports.columns import Column, build_columns
from faunaday.data_transfer.imports.deduplication import merge_animals, merge_clients
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft, SheetContext
from faunaday.data_transfer.imports.fields import NAME_FIELDS
from faunaday.data_transfer.imports.files.encodings import build_encoding_choices, list_encodings
from faunaday.data_transfer.imports.files.limits import check_animal_count, check_data_size
from faunaday.data_transfer.imports.files.table import Table, is_workbook
from faunaday.data_transfer.imports.headers import is_export_header
from faunaday.data_transfer.imports.pedigree import link_parents
from faunaday.data_transfer.imports.report import ImportReport, SheetReport
from faunaday.data_transfer.imports.row_parser import RowParser
from faunaday.data_transfer.imports.schemas import (
    ImportEncodingChoice,
    ImportField,
    ImportOptions,
    ImportProblemCause,
    ImportQuestionCode,
    ImportSheet,
)
from faunaday.data_transfer.imports.sheets import read_lists
from faunaday.data_transfer.imports.values.choices import split_death_mark
from faunaday.data_transfer.imports.values.names import parse_person_name

# Estimates of the memory of a draft or a vaccination, and of each value in a draft.
_RECORD_BYTES = 300
_VALUE_BYTES = 50


@dataclass(frozen=True)
class ParsedFile:
    row_count: int
    sheets: list[ImportSheet]
    columns: list[Column]
    encoding_choices: list[ImportEncodingChoice]
    clients: list[ClientDraft]
    animals: list[AnimalDraft]
    report: ImportReport


def has_name_column(columns: list[Column]) -> bool:
    return any(column.field in NAME_FIELDS for column in columns)


def parse_file(
    content: bytes, options: ImportOptions, *, allows_own_animals: bool, today: date
) -> ParsedFile:
    """Without a name column, the result has columns and no drafts."""
    encodings = ["utf_8"] if is_workbook(content) else list_encodings(content)
    encoding = next((name for name in encodings if name == options.encoding), encodings[0])
    tables, sheets = read_lists(content, encoding, options.sheet_selection)
    row_count = sum(len(table.rows) for table in tables)
    report = ImportReport()
    contexts = _build_contexts(tables, options, report)
    columns = [column for context in contexts for column in context.columns]
    encoding_choices = []
    if len(encodings) > 1:
        texts = _list_accented_texts(tables[0], columns)
        encoding_choices = build_encoding_choices(texts, encoding, encodings)

    row_clients = list(_parse_rows(tables, contexts, today)) if has_name_column(columns) else []
    animals = [animal for client in row_clients for animal in client.animals]
    clients = merge_clients([client for client in row_clients if client.values or client.notes])
    animals = link_parents(merge_animals(animals))
    for client in clients:
        if not client.name:
            reference = client.values.get(ImportField.CLIENT_REFERENCE, "")
            client.add_problem(ImportProblemCause.MISSING_CLIENT_NAME, reference)
    clients += _assign_ownerless_animals(animals, allows_own_animals)
    for animal in animals:
        _complete_animal(animal, options, today)
    for draft in (*clients, *animals):
        if excess_text := draft.join_notes()[LONG_TEXT_MAX_LENGTH:]:
            draft.add_problem(ImportProblemCause.NOTES_TOO_LONG, excess_text)
    return ParsedFile(row_count, sheets, columns, encoding_choices, clients, animals, report)


def _build_contexts(
    tables: list[Table], options: ImportOptions, report: ImportReport
) -> list[SheetContext]:
    contexts = []
    column_count = 0
    for table in tables:
        sheet_report = SheetReport(report, table.name if len(tables) > 1 else None)
        for row, cause in table.irregular_rows:
            sheet_report.add_problem(row.number, cause, ", ".join(filter(None, row.cells)))
        columns = build_columns(table, column_count, options, sheet_report)
        name_count = sum(column.field == ImportField.ANIMAL_NAME for column in columns)
        is_export = any(map(is_export_header, table.headers))
        contexts.append(SheetContext(columns, sheet_report, name_count == 1, is_export))
        column_count += len(table.headers)
    if invalid_indexes := options.column_mapping.keys() - range(column_count):
        raise InvalidFieldError(
            "columnMapping", f"index={min(invalid_indexes)} is outside column_count={column_count}"
        )
    return contexts


def _list_accented_texts(table: Table, columns: list[Column]) -> list[str]:
    """Return the names that are not ASCII or, if there are none, any such cells."""
    indexes = [column.cell_index for column in columns if column.field in NAME_FIELDS]
    names = (", ".join(filter(None, (row.cells[index] for index in indexes))) for row in table.rows)
    cells = (cell for row in table.rows for cell in row.cells)
    return [name for name in names if not name.isascii()] or [
        text for text in (*cells, *table.headers) if not text.isascii()
    ]


def _parse_rows(
    tables: list[Table], contexts: list[SheetContext], today: date
) -> Iterator[ClientDraft]:
    animal_count = byte_count = 0
    for table, context in zip(tables, contexts, strict=True):
        row_parser = RowParser(context, today)
        # Each row is released once it is read, so that the drafts reuse its memory.
        table.rows.reverse()
        while table.rows:
            client = row_parser.parse_row(table.rows.pop())
            _combine_names(client)
            animal_count += len(client.animals)
            byte_count += _estimate_bytes(client)
            check_animal_count(animal_count)
            check_data_size(byte_count)
            yield client


def _estimate_bytes(client: ClientDraft) -> int:
    vaccination_count = sum(len(animal.vaccinations) for animal in client.animals)
    return vaccination_count * _RECORD_BYTES + sum(
        _RECORD_BYTES + len(draft.values) * _VALUE_BYTES + sum(map(sys.getsizeof, draft.notes))
        for draft in (client, *client.animals)
    )


def _combine_names(client: ClientDraft) -> None:
    fields = ImportField.FULL_NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME
    name = parse_person_name(*(client.values.pop(field, "") for field in fields))
    client.notes += name.notes
    if name.first_name:
        client.values.update(first_name=name.first_name[:NAME_MAX_LENGTH], last_name=name.last_name)


def _assign_ownerless_animals(
    animals: list[AnimalDraft], allows_own_animals: bool
) -> list[ClientDraft]:
    """Return the one client without a name who receives them, if one is needed."""
    owners: list[ClientDraft] = []
    for animal in animals:
        if animal.client is None and not allows_own_animals:
            owners = owners or [ClientDraft(animal.sheet, animal.row_number)]
            animal.client = owners[0]
            animal.add_problem(ImportProblemCause.MISSING_CLIENT_NAME, animal.name)
        elif animal.client is None and not animal.sheet.is_export:
            animal.add_problem(ImportProblemCause.MISSING_CLIENT, animal.name)
    return owners


def _complete_animal(animal: AnimalDraft, options: ImportOptions, today: date) -> None:
    if animal.client:
        animal.client.animals.append(animal)
    if ImportField.ANIMAL_NAME not in animal.values:
        animal.add_problem(ImportProblemCause.MISSING_ANIMAL_NAME)
    elif not animal.sheet.is_export:
        name, has_death_mark = split_death_mark(animal.name)
        if name and has_death_mark:
            animal.values[ImportField.ANIMAL_NAME], animal.is_deceased = name, True
        if "," in name or ";" in name or " & " in name:
            animal.add_problem(ImportProblemCause.MULTIPLE_NAMES, name)

    if ImportField.SPECIES not in animal.values:
        question_code = ImportQuestionCode.MISSING_SPECIES
        animal.sheet.report.add_question(animal.row_number, question_code, animal.name)
        animal.default_species = options.default_species or animal.default_species
    if animal.is_deceased and ImportField.DECEASED_ON not in animal.values:
        animal.values[ImportField.DECEASED_ON] = today
        animal.notes.append("The imported file had no date of death, so it is that of the import.")
        animal.add_problem(ImportProblemCause.MISSING_DEATH_DATE, animal.name)
