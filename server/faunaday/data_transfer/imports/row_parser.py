import sys
from dataclasses import replace
from datetime import date, timedelta

from faunaday.data_transfer.imports import column_groups
from faunaday.data_transfer.imports.cells import keep_in_notes, read_cell
from faunaday.data_transfer.imports.columns import Column
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft, Draft, SheetContext
from faunaday.data_transfer.imports.fields import ANIMAL_FIELDS, CLIENT_FIELDS, VACCINE_FIELDS
from faunaday.data_transfer.imports.files.limits import check_data_size
from faunaday.data_transfer.imports.files.rows import Row
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.headers import parse_header
from faunaday.data_transfer.imports.schemas import (
    ImportField,
    ImportProblemCause,
    ImportVaccination,
)
from faunaday.data_transfer.imports.values.animal_lists import parse_listed_animal, split_list
from faunaday.data_transfer.imports.values.choices import (
    find_named_species,
    is_death_status,
    split_death_mark,
)
from faunaday.data_transfer.imports.values.text import is_unknown

_MAX_LIST_LENGTH = 2000
_ESTIMATED_VACCINE_INTERVAL = timedelta(days=365)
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
    """Reads the rows of one sheet into drafts."""

    def __init__(self, sheet: SheetContext, today: date) -> None:
        def select_columns(*fields: ImportField) -> list[Column]:
            return [column for column in sheet.columns if column.field in fields]

        self._sheet = sheet
        self._today = today
        self._client_columns = sorted(
            select_columns(*CLIENT_FIELDS - {ImportField.ADDRESS}),
            key=lambda column: "secondary" in parse_header(column.header).terms,
        )
        self._address_groups = column_groups.group_address_columns(sheet.columns)
        self._client_note_columns, self._note_columns = column_groups.split_note_columns(
            sheet.columns
        )
        self._list_columns = select_columns(ImportField.ANIMAL_LIST)
        self._animal_columns = select_columns(*ANIMAL_FIELDS - {ImportField.ANIMAL_LIST})
        self._animal_groups = [
            (columns, column_groups.group_vaccine_columns(columns))
            for columns in column_groups.group_animal_columns(self._animal_columns)
        ]
        # "Dog's name" as a header, or "Cats" as a sheet's name, states the species.
        self._species_by_column = {
            column: find_named_species(column.header) or find_named_species(column.sheet_name)
            for column in select_columns(ImportField.ANIMAL_NAME, ImportField.ANIMAL_LIST)
        }

    def parse_row(self, row: Row) -> ClientDraft:
        """Return the row's client with its animals. Any value may be missing, names included."""
        client = ClientDraft(self._sheet, row.number)
        _read_cells(client, self._client_columns, row)
        self._read_addresses(client, row)
        _read_cells(client, self._client_note_columns, row)

        listed_animals = self._read_listed_animals(client, row)
        animals = client.animals = listed_animals or self._read_animals(row)
        is_animal_row = animals and not listed_animals and len(self._animal_groups) == 1
        if notes := self._read_group(self._note_columns, row).notes:
            (animals[0] if is_animal_row else client).notes.append("\n".join(notes))
        # A column such as "Status" may say "Deceased".
        texts = (row.cells[column.cell_index] for column in self._note_columns)
        if is_animal_row and any(map(is_death_status, texts)):
            animals[0].is_deceased = True
        return client

    def _read_group(self, columns: list[Column], row: Row) -> Draft:
        draft = Draft(self._sheet, row.number)
        _read_cells(draft, columns, row)
        return draft

    def _read_addresses(self, client: ClientDraft, row: Row) -> None:
        for columns in self._address_groups:
            group = self._read_group(columns, row)
            client.notes += group.notes
            if address := group.values.get(ImportField.ADDRESS):
                first_address = client.values.setdefault(ImportField.ADDRESS, address)
                if address != first_address and _sort_words(address) != _sort_words(first_address):
                    client.notes.append(columns[0].note_prefix + address)

    def _read_animals(self, row: Row) -> list[AnimalDraft]:
        animals = []
        for columns, vaccine_groups in self._animal_groups:
            animal = AnimalDraft(self._sheet, row.number)
            for column in columns:
                if column.field not in VACCINE_FIELDS:
                    read_cell(animal, column, row.cells[column.cell_index])
            self._read_vaccinations(animal, vaccine_groups, row)
            if not _is_placeholder(animal):
                animals.append(animal)
                for species in filter(None, map(self._species_by_column.get, columns)):
                    animal.values.setdefault(ImportField.SPECIES, species)
        return animals

    def _read_vaccinations(
        self, animal: AnimalDraft, vaccine_groups: list[tuple[str, list[Column]]], row: Row
    ) -> None:
        for header_name, columns in vaccine_groups:
            group = self._read_group(columns, row)
            animal.notes += group.notes
            name = group.values.get(ImportField.VACCINE_NAME) or header_name or "Vaccination"
            given_on = group.values.get(ImportField.VACCINE_GIVEN_ON)
            due_on = group.values.get(ImportField.VACCINE_DUE_ON)
            is_estimated = given_on is None
            if due_on and is_estimated:
                # A health record needs the date given, and many kennels keep only the expiry.
                given_on = min(due_on - _ESTIMATED_VACCINE_INTERVAL, self._today)
            if given_on and (due_on is None or due_on > given_on):
                animal.vaccinations.append(ImportVaccination(name, given_on, due_on, is_estimated))
            elif group.values:
                text = ", ".join(filter(None, (row.cells[column.cell_index] for column in columns)))
                keep_in_notes(animal, columns[0], text, ImportProblemCause.INVALID_VACCINATION)

    def _read_listed_animals(self, client: ClientDraft, row: Row) -> list[AnimalDraft]:
        animals = []
        for column in self._list_columns:
            text = row.cells[column.cell_index]
            if len(text) > _MAX_LIST_LENGTH:
                keep_in_notes(client, column, text, ImportProblemCause.TEXT_TOO_LONG)
            elif not is_unknown(text):
                animals += [self._read_list_item(row, column, item) for item in split_list(text)]
        if animals:
            # Each animal may get a copy of a cell.
            check_data_size(len(animals) * sum(map(sys.getsizeof, row.cells)))
            for column in self._animal_columns:
                text = row.cells[column.cell_index]
                if text and (len(animals) > 1 or column.field not in VACCINE_FIELDS):
                    _distribute_cell(animals, client, column, text)
        if len(animals) == 1:
            self._read_vaccinations(animals[0], self._animal_groups[0][1], row)
        return animals

    def _read_list_item(self, row: Row, column: Column, item: str) -> AnimalDraft:
        animal = AnimalDraft(self._sheet, row.number)
        item, animal.is_deceased = split_death_mark(item)
        name, species, breed = parse_listed_animal(item)
        read_cell(animal, replace(column, field=ImportField.ANIMAL_NAME), name)
        read_cell(animal, replace(column, field=ImportField.BREED), breed)
        if species := species or self._species_by_column[column]:
            animal.values[ImportField.SPECIES] = species
        return animal


def _read_cells(draft: Draft, columns: list[Column], row: Row) -> None:
    for column in columns:
        read_cell(draft, column, row.cells[column.cell_index])


def _distribute_cell(
    animals: list[AnimalDraft], client: ClientDraft, column: Column, text: str
) -> None:
    items = split_list(text[:_MAX_LIST_LENGTH]) if column.field in _LIST_FIELDS else []
    if len(animals) == 1 or (len(items) != len(animals) and column.field in _SHARED_FIELDS):
        items = [text] * len(animals)
    if len(items) != len(animals):
        keep_in_notes(client, column, text, ImportProblemCause.UNASSIGNED_VALUE)
        return
    for animal, item in zip(animals, items, strict=True):
        read_cell(animal, column, item)


def _is_placeholder(animal: AnimalDraft) -> bool:
    """A client without animals may still have a name such as "none" and an unticked Neutered."""
    return (
        not (animal.notes or animal.vaccinations)
        and animal.values.keys() <= {ImportField.ANIMAL_NAME, ImportField.IS_NEUTERED}
        and not animal.values.get(ImportField.IS_NEUTERED)
        and is_unknown(animal.values.get(ImportField.ANIMAL_NAME, ""))
    )


def _sort_words(text: str) -> list[str]:
    return sorted(fold_text(text).split())
