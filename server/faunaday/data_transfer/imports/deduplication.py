"""Combines the rows of one file that describe the same client or the same animal."""

from collections.abc import Hashable, Sequence

from faunaday.data_transfer.imports.columns import Column
from faunaday.data_transfer.imports.drafts import (
    UNKNOWN_CLIENT_NAME,
    AnimalDraft,
    ClientDraft,
    Draft,
)
from faunaday.data_transfer.imports.fields import NAME_FIELDS
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.identity import get_address_key, get_phone_key
from faunaday.data_transfer.imports.report import ImportReport
from faunaday.data_transfer.imports.schemas import ImportField, ImportProblemCause

# Two animals of one client and one name are different animals if any of these differs.
_DISTINGUISHING_FIELDS = (
    ImportField.ANIMAL_REFERENCE,
    ImportField.SPECIES,
    ImportField.BREED,
    ImportField.SEX,
    ImportField.BIRTH_DATE,
    ImportField.MICROCHIP,
    ImportField.COAT_COLOR,
    ImportField.REGISTRATION_NUMBER,
)


def merge_clients(
    clients: list[ClientDraft], columns: list[Column], report: ImportReport
) -> dict[ClientDraft, ClientDraft]:
    """Map each row's client to the first draft of the same person, which receives its values."""
    has_row_per_animal = [column.field for column in columns].count(ImportField.ANIMAL_NAME) == 1
    first_indexes = _find_first_indexes(
        [_list_merge_keys(client, has_row_per_animal) for client in clients]
    )
    merged_clients = {}
    for client, first_index in zip(clients, first_indexes, strict=True):
        first_client = merged_clients[client] = clients[first_index]
        if first_client is client:
            continue
        if _has_only_name(client):
            name = f"{client.values[ImportField.FIRST_NAME]} {client.values[ImportField.LAST_NAME]}"
            report.add_problem(client.row_number, ImportProblemCause.MATCHED_BY_NAME, name.strip())
        _merge_draft(first_client, client, columns, report)
    return merged_clients


def merge_animals(
    animals: list[AnimalDraft], columns: list[Column], report: ImportReport
) -> list[AnimalDraft]:
    animals_by_key: dict[Hashable, AnimalDraft] = {}
    for animal in animals:
        name = fold_text(animal.values[ImportField.ANIMAL_NAME])
        key = (animal.client, name, *map(animal.values.get, _DISTINGUISHING_FIELDS))
        first_animal = animals_by_key.setdefault(key, animal)
        if first_animal is not animal:
            _merge_draft(first_animal, animal, columns, report)
    return list(animals_by_key.values())


def _list_merge_keys(client: ClientDraft, has_row_per_animal: bool) -> Sequence[Hashable]:
    names = client.values[ImportField.FIRST_NAME], client.values[ImportField.LAST_NAME]
    if reference := client.values.get(ImportField.CLIENT_REFERENCE):
        # The name separates a new client whose row was copied from an exported one.
        return [(reference, *names)]
    if client.contact_keys or not has_row_per_animal:
        return client.contact_keys
    return [get_address_key(*names, client.values.get(ImportField.ADDRESS))]


def _has_only_name(client: ClientDraft) -> bool:
    return client.values[ImportField.FIRST_NAME] != UNKNOWN_CLIENT_NAME and not (
        client.contact_keys
        or ImportField.ADDRESS in client.values
        or ImportField.CLIENT_REFERENCE in client.values
    )


def _find_first_indexes(keys_by_index: list[Sequence[Hashable]]) -> list[int]:
    """Return, for each item, the lowest index that shared keys connect it to (union-find)."""
    parent_indexes = list(range(len(keys_by_index)))

    def find_root(index: int) -> int:
        while parent_indexes[index] != index:
            parent_indexes[index] = parent_indexes[parent_indexes[index]]
            index = parent_indexes[index]
        return index

    indexes_by_key: dict[Hashable, int] = {}
    for index, keys in enumerate(keys_by_index):
        for key in keys:
            other_index = indexes_by_key.setdefault(key, index)
            if other_index != index:
                roots = find_root(index), find_root(other_index)
                parent_indexes[max(roots)] = min(roots)
    return [find_root(index) for index in range(len(keys_by_index))]


def _merge_draft(target: Draft, source: Draft, columns: list[Column], report: ImportReport) -> None:
    target.notes += source.notes
    for field, value in source.values.items():
        kept_value = target.values.setdefault(field, value)
        if kept_value == value or _is_equivalent(field, str(kept_value), str(value)):
            continue
        column = next(column for column in columns if column.field == field)
        text = f"{value} kg" if field == ImportField.WEIGHT_KG else str(value)
        target.notes.append(column.note_prefix + text)
        report.add_problem(
            source.row_number, ImportProblemCause.CONFLICTING_VALUE, text, column.header
        )


def _is_equivalent(field: str, text: str, other_text: str) -> bool:
    if field == ImportField.PHONE and get_phone_key(text):
        return get_phone_key(text) == get_phone_key(other_text)
    if field == ImportField.EMAIL:
        return text == other_text
    return field in NAME_FIELDS or fold_text(text) == fold_text(other_text)
