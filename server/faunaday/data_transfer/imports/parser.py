"""Reads a whole file into validated drafts. It does not use the database."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from faunaday.core.fields import LONG_TEXT_MAX_LENGTH
from faunaday.data_transfer.imports.columns import Column, build_columns
from faunaday.data_transfer.imports.deduplication import merge_animals, merge_clients
from faunaday.data_transfer.imports.drafts import (
    UNKNOWN_ANIMAL_NAME,
    UNKNOWN_CLIENT_NAME,
    AnimalDraft,
    ClientDraft,
)
from faunaday.data_transfer.imports.fields import NAME_FIELDS
from faunaday.data_transfer.imports.files.limits import check_animal_count
from faunaday.data_transfer.imports.files.rows import Row
from faunaday.data_transfer.imports.files.table import read_table
from faunaday.data_transfer.imports.identity import list_contact_keys
from faunaday.data_transfer.imports.pedigree import link_parents
from faunaday.data_transfer.imports.report import ImportReport
from faunaday.data_transfer.imports.row_parser import RowParser
from faunaday.data_transfer.imports.schemas import (
    ImportField,
    ImportOptions,
    ImportProblemCause,
    ImportQuestionCode,
)
from faunaday.data_transfer.imports.values.text import split_full_name


@dataclass(frozen=True)
class ParsedFile:
    row_count: int
    columns: list[Column]
    clients: list[ClientDraft]
    animals: list[AnimalDraft]
    report: ImportReport


def has_name_column(columns: list[Column]) -> bool:
    return any(column.field in NAME_FIELDS for column in columns)


def parse_file(content: bytes, options: ImportOptions, *, allows_own_animals: bool) -> ParsedFile:
    """Without a name column, the result has columns and no drafts."""
    report = ImportReport()
    table = read_table(content, report)
    columns = build_columns(table, options, report)
    row_count = len(table.rows)
    rows = _pop_rows(table.rows) if has_name_column(columns) else []
    row_clients, animals = _parse_rows(rows, columns, report, allows_own_animals)

    merged_clients = merge_clients(row_clients, columns, report)
    clients = list(dict.fromkeys(merged_clients.values()))
    for animal in animals:
        animal.client = merged_clients[animal.client] if animal.client else None
        _complete_animal(animal, options, report)
    animals = link_parents(merge_animals(animals, columns, report), report)

    for draft in (*clients, *animals):
        if excess_text := draft.join_notes()[LONG_TEXT_MAX_LENGTH:]:
            report.add_problem(draft.row_number, ImportProblemCause.NOTES_TOO_LONG, excess_text)
    return ParsedFile(row_count, columns, clients, animals, report)


def _pop_rows(rows: list[Row]) -> Iterator[Row]:
    """Release each row once it is read, so that the drafts reuse the memory of its cells."""
    rows.reverse()
    while rows:
        yield rows.pop()


def _parse_rows(
    rows: Iterable[Row], columns: list[Column], report: ImportReport, allows_own_animals: bool
) -> tuple[list[ClientDraft], list[AnimalDraft]]:
    row_parser = RowParser(columns, report)
    clients: list[ClientDraft] = []
    animals: list[AnimalDraft] = []
    for row in rows:
        client, row_animals = row_parser.parse_row(row)
        if client.values or client.notes or (row_animals and not allows_own_animals):
            _complete_client(client, report)
            clients.append(client)
            for animal in row_animals:
                animal.client = client
        animals += row_animals
        check_animal_count(len(animals))
    return clients, animals


def _complete_client(client: ClientDraft, report: ImportReport) -> None:
    values = client.values
    first_name = values.get(ImportField.FIRST_NAME, "")
    last_name = values.get(ImportField.LAST_NAME, "")
    if full_name := values.pop(ImportField.FULL_NAME, ""):
        name_words = f"{first_name} {last_name}".casefold().split()
        full_name_words = full_name.replace(",", " ").casefold().split()
        if not (first_name and last_name) and set(name_words) <= set(full_name_words):
            first_name, last_name = split_full_name(full_name)
        elif not first_name:
            first_name = full_name
        elif set(name_words) != set(full_name_words):
            client.notes.append(full_name)
    if not first_name:
        # The API requires a first name, so a single name is stored there.
        first_name, last_name = last_name, ""
    if not first_name:
        first_name = UNKNOWN_CLIENT_NAME
        report.add_problem(client.row_number, ImportProblemCause.MISSING_CLIENT_NAME)

    values[ImportField.FIRST_NAME], values[ImportField.LAST_NAME] = first_name, last_name
    client.contact_keys = list_contact_keys(
        first_name, last_name, values.get(ImportField.EMAIL), values.get(ImportField.PHONE)
    )


def _complete_animal(animal: AnimalDraft, options: ImportOptions, report: ImportReport) -> None:
    if ImportField.ANIMAL_NAME not in animal.values:
        report.add_problem(animal.row_number, ImportProblemCause.MISSING_ANIMAL_NAME)
    name = animal.values.setdefault(ImportField.ANIMAL_NAME, UNKNOWN_ANIMAL_NAME)

    if ImportField.SPECIES not in animal.values:
        report.add_question(animal.row_number, ImportQuestionCode.MISSING_SPECIES, name)
        animal.default_species = options.default_species or animal.default_species

    # An exported row is known to be one animal, with or without a client.
    if ImportField.ANIMAL_REFERENCE not in animal.values:
        if animal.client is None:
            report.add_problem(animal.row_number, ImportProblemCause.MISSING_CLIENT, name)
        if "," in name or ";" in name or " & " in name:
            report.add_problem(animal.row_number, ImportProblemCause.MULTIPLE_NAMES, name)
