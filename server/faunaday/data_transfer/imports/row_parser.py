from dataclasses import replace

from faunaday.data_transfer.imports.columns import Column
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft, Draft
from faunaday.data_transfer.imports.fields import (
    ANIMAL_FIELDS,
    CLIENT_FIELDS,
    LINE_FIELDS,
    NOTE_FIELDS,
)
from faunaday.data_transfer.imports.files.rows import Row
from faunaday.data_transfer.imports.folding import fold_text, split_terms
from faunaday.data_transfer.imports.report import ImportReport
from faunaday.data_transfer.imports.schemas import ImportField, ImportProblemCause
from faunaday.data_transfer.imports.values.animal_lists import parse_listed_animal, split_list
from faunaday.data_transfer.imports.values.errors import UnreadableValueError

_BLANK_TERMS = split_terms(
    "-, n/a, na, none, null, unknown, U, n.d., sconosciuto, inconnu, unbekannt, desconocido"
)
_MAX_LIST_LENGTH = 2000
# Beside a list of animals, these may hold a list in the same order.
_LIST_FIELDS = {ImportField.SPECIES, ImportField.BREED, ImportField.SEX, ImportField.MICROCHIP}
# Beside a list of animals, one value of these describes all of them.
_SHARED_FIELDS = {
    ImportField.SPECIES,
    ImportField.ALERT_TEXT,
    ImportField.VET_CONTACT,
    ImportField.ANIMAL_NOTES,
}


class RowParser:
    """Puts every cell of a row into a field or, failing that, into the notes."""

    def __init__(self, columns: list[Column], report: ImportReport) -> None:
        self._report = report
        self._client_columns = [column for column in columns if column.field in CLIENT_FIELDS]
        self._note_columns = [column for column in columns if column.field == ImportField.NOTES]
        self._list_columns = [
            column for column in columns if column.field == ImportField.ANIMAL_LIST
        ]
        self._animal_columns = [
            column
            for column in columns
            if column.field in ANIMAL_FIELDS and column not in self._list_columns
        ]
        self._column_groups = _group_animal_columns(self._animal_columns)

    def parse_row(self, row: Row) -> tuple[ClientDraft, list[AnimalDraft]]:
        """The client is empty if the row says nothing about one. Names may be missing."""
        client = ClientDraft(row.number)
        self._read_cells(client, self._client_columns, row)

        listed_animals = self._read_listed_animals(row, client)
        animals = listed_animals or self._read_animals(row)

        notes = [
            column.note_prefix + text
            for column in self._note_columns
            if (text := row.cells[column.index])
        ]
        if notes:
            is_animal_row = animals and not listed_animals and len(self._column_groups) == 1
            (animals[0] if is_animal_row else client).notes.append("\n".join(notes))
        return client, animals

    def _read_animals(self, row: Row) -> list[AnimalDraft]:
        animals = []
        for columns in self._column_groups:
            animal = AnimalDraft(row.number)
            self._read_cells(animal, columns, row)
            if not _is_placeholder(animal):
                animals.append(animal)
        return animals

    def _read_listed_animals(self, row: Row, client: ClientDraft) -> list[AnimalDraft]:
        animals = []
        for column in self._list_columns:
            text = row.cells[column.index]
            if len(text) > _MAX_LIST_LENGTH:
                self._keep_in_notes(client, column, text, ImportProblemCause.TEXT_TOO_LONG)
            elif fold_text(text) not in _BLANK_TERMS:
                animals += [self._read_list_item(row, column, item) for item in split_list(text)]
        if animals:
            for column in self._animal_columns:
                if text := row.cells[column.index]:
                    self._distribute_cell(animals, client, column, text)
        return animals

    def _read_list_item(self, row: Row, column: Column, item: str) -> AnimalDraft:
        name, species, breed = parse_listed_animal(item)
        animal = AnimalDraft(row.number)
        self._read_cell(animal, replace(column, field=ImportField.ANIMAL_NAME), name)
        if breed:
            self._read_cell(animal, replace(column, field=ImportField.BREED), breed)
        if species:
            animal.values[ImportField.SPECIES] = species
        return animal

    def _distribute_cell(
        self, animals: list[AnimalDraft], client: ClientDraft, column: Column, text: str
    ) -> None:
        items = split_list(text[:_MAX_LIST_LENGTH]) if column.field in _LIST_FIELDS else []
        if len(animals) == 1 or (len(items) != len(animals) and column.field in _SHARED_FIELDS):
            items = [text] * len(animals)
        if len(items) != len(animals):
            self._keep_in_notes(client, column, text, ImportProblemCause.UNASSIGNED_VALUE)
            return
        for animal, item in zip(animals, items, strict=True):
            self._read_cell(animal, column, item)

    def _read_cells(self, draft: Draft, columns: list[Column], row: Row) -> None:
        for column in columns:
            if text := row.cells[column.index]:
                self._read_cell(draft, column, text)

    def _read_cell(self, draft: Draft, column: Column, text: str) -> None:
        field = column.field
        if field in NOTE_FIELDS:
            draft.notes.append(column.note_prefix + text)
            return
        if field in LINE_FIELDS and field in draft.values:
            text = f"{draft.values.pop(field)}, {text}"

        try:
            value = column.parse_cell(text)
        except UnreadableValueError as error:
            if fold_text(text) in _BLANK_TERMS:
                return
            self._keep_in_notes(draft, column, text, error.cause)
            value = error.fallback
        # The first column of a field fills it. A second phone number goes into the notes.
        if value is not None and draft.values.setdefault(field, value) != value:
            draft.notes.append(column.note_prefix + text)

    def _keep_in_notes(
        self, draft: Draft, column: Column, text: str, cause: ImportProblemCause
    ) -> None:
        draft.notes.append(column.note_prefix + text)
        self._report.add_problem(draft.row_number, cause, text, column.header)


def _is_placeholder(animal: AnimalDraft) -> bool:
    """A client without animals may still have a name such as "none" and an unticked Neutered."""
    return (
        not animal.notes
        and animal.values.keys() <= {ImportField.ANIMAL_NAME, ImportField.IS_NEUTERED}
        and not animal.values.get(ImportField.IS_NEUTERED)
        and fold_text(animal.values.get(ImportField.ANIMAL_NAME, "")) in _BLANK_TERMS
    )


def _group_animal_columns(columns: list[Column]) -> list[list[Column]]:
    """Start a group at each further name column: "Pet 1", "Breed 1", "Pet 2", "Breed 2"."""
    groups: list[list[Column]] = [[]]
    has_name_column = False
    for column in columns:
        if column.field == ImportField.ANIMAL_NAME:
            if has_name_column:
                groups.append([])
            has_name_column = True
        groups[-1].append(column)
    return groups
