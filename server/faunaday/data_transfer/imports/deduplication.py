"""Combines the rows of one file that describe the same client or the same animal."""

from collections import defaultdict
from collections.abc import Hashable

from faunaday.data_transfer.imports.drafts import (
    DISTINGUISHING_FIELDS,
    AnimalDraft,
    ClientDraft,
    Draft,
)
from faunaday.data_transfer.imports.fields import NAME_FIELDS
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.identity import MAX_CANDIDATE_COUNT, get_phone_key
from faunaday.data_transfer.imports.schemas import ImportField, ImportProblemCause


def merge_clients(row_clients: list[ClientDraft]) -> list[ClientDraft]:
    """Return one draft for each person, and move each row's animals to animal.client."""
    clients_by_key: dict[str, list[ClientDraft]] = defaultdict(list)
    targets_by_source: dict[ClientDraft, ClientDraft] = {}

    def resolve_client(client: ClientDraft) -> ClientDraft:
        while client in targets_by_source:
            client = targets_by_source[client]
        return client

    def list_candidates(client: ClientDraft, *keys: str) -> list[ClientDraft]:
        entries = (entry for key in keys for entry in clients_by_key[key][-MAX_CANDIDATE_COUNT:])
        candidates = dict.fromkeys(map(resolve_client, entries))
        return [other for other in candidates if _has_compatible_name_and_id(client, other)]

    # A row that has only a client's id comes after the sheet that names the clients.
    for client in sorted(row_clients, key=lambda client: client.sheet.has_row_per_animal):
        identity = client.build_identity()
        keys = identity.list_contact_keys()
        if reference := client.values.get(ImportField.CLIENT_REFERENCE):
            keys.append(f"#{reference}")
        matches = list_candidates(client, *keys)
        if not matches and client.name and client.sheet.has_row_per_animal:
            same_name_clients = map(resolve_client, clients_by_key[identity.name][-2:])
            matches = _match_by_name(client, list(dict.fromkeys(same_name_clients)))
        target, *sources = [*matches, client]
        for source in sources:
            if _has_compatible_name_and_id(source, target):
                _merge_draft(target, source)
                targets_by_source[source] = target
        for key in (*keys, identity.name):
            if clients_by_key[key][-1:] != [target]:
                clients_by_key[key].append(target)

    for client in row_clients:
        while client.animals:
            client.animals.pop().client = resolve_client(client)
    return [client for client in row_clients if client not in targets_by_source]


def _has_compatible_name_and_id(client: ClientDraft, other: ClientDraft) -> bool:
    """A sheet of animals may shorten the name. Another name is another person, despite the id."""
    if _has_conflict(client, other, ImportField.CLIENT_REFERENCE):
        return False
    words, other_words = (set(fold_text(draft.name).split()) for draft in (client, other))
    if client.sheet is not other.sheet and words & other_words:
        return True
    return words <= other_words or other_words <= words


def _match_by_name(client: ClientDraft, candidates: list[ClientDraft]) -> list[ClientDraft]:
    """Lists often give the contact details on only one of a client's rows."""
    if not candidates or not _has_compatible_name_and_id(client, candidates[-1]):
        return []
    identity, other = client.build_identity(), candidates[-1].build_identity()
    if identity.has_conflict(other) or (identity.has_contact and other.has_contact):
        return []
    if not identity.address and (len(candidates) > 1 or candidates[-1].sheet is client.sheet):
        client.add_problem(ImportProblemCause.MATCHED_BY_NAME, client.name)
    return candidates[-1:]


def merge_animals(row_animals: list[AnimalDraft]) -> list[AnimalDraft]:
    animals = []
    animals_by_key: dict[Hashable, list[AnimalDraft]] = defaultdict(list)
    # A row that has only an animal's id, as in a sheet of vaccinations, comes last.
    for animal in sorted(row_animals, key=lambda row: ImportField.ANIMAL_NAME not in row.values):
        keys: list[Hashable] = []
        if reference := animal.values.get(ImportField.ANIMAL_REFERENCE):
            keys.append(reference)
        if animal.has_own_name or ImportField.MICROCHIP in animal.values:
            keys.append((animal.client, fold_text(animal.name)))
        candidates = (other for key in keys for other in animals_by_key[key][-MAX_CANDIDATE_COUNT:])
        if target := next((other for other in candidates if _is_same_animal(animal, other)), None):
            _merge_draft(target, animal)
            target.client = target.client or animal.client
            target.is_deceased = target.is_deceased or animal.is_deceased
            target.vaccinations += animal.vaccinations
        else:
            animals.append(animal)
            for key in keys:
                animals_by_key[key].append(animal)
    return animals


def _is_same_animal(animal: AnimalDraft, other: AnimalDraft) -> bool:
    if animal.client and other.client and animal.client is not other.client:
        return False
    # A living animal may bear the name of one that died.
    if animal.sheet is other.sheet and animal.is_deceased != other.is_deceased:
        return False
    fields = (*DISTINGUISHING_FIELDS, ImportField.ANIMAL_NAME)
    return not any(_has_conflict(animal, other, field) for field in fields)


def _has_conflict(draft: Draft, other: Draft, field: str) -> bool:
    value, other_value = draft.values.get(field), other.values.get(field)
    if value is None or other_value is None or value == other_value:
        return False
    if field == ImportField.PHONE and get_phone_key(value):
        return get_phone_key(value) != get_phone_key(other_value)
    return field == ImportField.EMAIL or fold_text(str(value)) != fold_text(str(other_value))


def _merge_draft(target: Draft, source: Draft) -> None:
    target.notes += source.notes
    for field, value in source.values.items():
        target.values.setdefault(field, value)
        if field == ImportField.ACCEPTS_REMINDERS:
            target.values[field] &= value
        elif field not in NAME_FIELDS and _has_conflict(target, source, field):
            column = next(column for column in source.sheet.columns if column.field == field)
            text = f"{value} kg" if field == ImportField.WEIGHT_KG else str(value)
            target.notes.append(column.note_prefix + text)
            source.add_problem(ImportProblemCause.CONFLICTING_VALUE, text, column.header)
