"""Decides which drafts the organisation already has."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from itertools import count
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Result, select

from faunaday.access.context import RequestContext
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.identity import get_address_key, list_contact_keys
from faunaday.data_transfer.imports.schemas import ImportField
from faunaday.models.animal import Animal, Species
from faunaday.models.client import Client

_FETCH_SIZE = 1000
# Keeps matching linear when one client has thousands of animals of one name.
_MAX_CANDIDATE_COUNT = 50


class _StoredClient(NamedTuple):
    id: UUID
    first_name: str
    last_name: str
    email: str | None
    phone: str | None
    address: str | None


class _StoredAnimal(NamedTuple):
    id: UUID
    client_id: UUID | None
    name: str
    species: Species
    microchip: str | None
    birth_date: date | None


class RecordMatcher:
    """An index of an organisation's clients and animals, up to sync_version."""

    def __init__(self) -> None:
        self.sync_version = 0
        # Consecutive ids share index pages, so a batch writes far fewer than with random ones.
        self._new_ids = (UUID(int=number) for number in count(uuid4().int))
        self._indexed_ids: set[UUID] = set()
        self._deleted_ids: set[UUID] = set()
        self._claimed_ids: set[UUID] = set()
        self._client_ids_by_key: dict[str, list[UUID]] = defaultdict(list)
        self._animals_by_key: dict[tuple[UUID | None, str], list[_StoredAnimal]] = defaultdict(list)

    def load_changes(self, context: RequestContext) -> None:
        """Index what was written since the last call, such as a simultaneous import's rows."""
        if context.organisation.latest_sync_version == self.sync_version:
            return
        for deleted_at, *values in self._fetch_changes(context, Client, _StoredClient._fields):
            client = _StoredClient(*values)
            if self._track_record(client.id, is_deleted=deleted_at is not None):
                self._index_client(client)
        for deleted_at, *values in self._fetch_changes(context, Animal, _StoredAnimal._fields):
            animal = _StoredAnimal(*values)
            if self._track_record(animal.id, is_deleted=deleted_at is not None):
                self._animals_by_key[animal.client_id, fold_text(animal.name)].append(animal)
        self.sync_version = context.organisation.latest_sync_version

    def match_clients(self, clients: Sequence[ClientDraft]) -> list[ClientDraft]:
        """Give every draft an id, and return those that are new."""
        new_clients = []
        for client in clients:
            client.id = self._find_client_id(client)
            if client.id is None:
                client.id = next(self._new_ids)
                new_clients.append(client)
        return new_clients

    def match_animals(self, animals: Sequence[AnimalDraft]) -> list[AnimalDraft]:
        """As match_clients, which runs first. Omits the animals of a client deleted since then."""
        new_animals = []
        for animal in animals:
            if animal.client and animal.client.id in self._deleted_ids:
                continue
            animal.id = self._find_animal_id(animal)
            if animal.id is None:
                animal.id = next(self._new_ids)
                new_animals.append(animal)
        return new_animals

    def _fetch_changes(
        self, context: RequestContext, model: type[Client | Animal], column_names: Sequence[str]
    ) -> Result[*tuple[Any, ...]]:
        return context.db_session.execute(
            select(model.deleted_at, *(model.__table__.c[name] for name in column_names))
            .where(model.org_id == context.org_id, model.sync_version > self.sync_version)
            # Namesakes are matched in the order in which an earlier import created them.
            .order_by(model.created_at, model.sync_version)
            .execution_options(yield_per=_FETCH_SIZE)
        )

    def _track_record(self, record_id: UUID, *, is_deleted: bool) -> bool:
        """Return whether the record is active and has not been indexed yet."""
        if is_deleted:
            self._deleted_ids.add(record_id)
        if is_deleted or record_id in self._indexed_ids:
            return False
        self._indexed_ids.add(record_id)
        return True

    def _index_client(self, client: _StoredClient) -> None:
        names = client.first_name, client.last_name
        contact_keys = list_contact_keys(*names, client.email, client.phone)
        for key in contact_keys or [get_address_key(*names, client.address)]:
            self._client_ids_by_key[key].append(client.id)

    def _find_client_id(self, client: ClientDraft) -> UUID | None:
        values = client.values
        # Only these drafts can share a key with another draft, so each needs its own record.
        is_exclusive = ImportField.CLIENT_REFERENCE in values or not client.contact_keys
        names = values[ImportField.FIRST_NAME], values[ImportField.LAST_NAME]
        keys = client.contact_keys or [get_address_key(*names, values.get(ImportField.ADDRESS))]
        for key in keys:
            client_ids = self._client_ids_by_key.get(key)
            while client_ids:
                client_id = client_ids[0]
                if client_id not in self._deleted_ids and client_id not in self._claimed_ids:
                    if is_exclusive:
                        self._claimed_ids.add(client_id)
                    return client_id
                client_ids.pop(0)
        return None

    def _find_animal_id(self, animal: AnimalDraft) -> UUID | None:
        client_id = animal.client.id if animal.client else None
        name = fold_text(animal.values[ImportField.ANIMAL_NAME])
        namesakes = self._animals_by_key.get((client_id, name), [])
        candidates = [
            namesake
            for namesake in namesakes[:_MAX_CANDIDATE_COUNT]
            if namesake.id not in self._deleted_ids and _is_compatible(animal, namesake)
        ]
        if not candidates:
            return None
        best_match = max(candidates, key=lambda candidate: _score_match(animal, candidate))
        namesakes.remove(best_match)
        return best_match.id


def _is_compatible(animal: AnimalDraft, stored_animal: _StoredAnimal) -> bool:
    """A client's animal of the same name is another one only by its species or its microchip."""
    microchips = {
        fold_text(microchip).replace(" ", "")
        for microchip in (animal.values.get(ImportField.MICROCHIP), stored_animal.microchip)
        if microchip
    }
    species = animal.values.get(ImportField.SPECIES, Species.OTHER)
    return len(microchips) <= 1 and species in (stored_animal.species, Species.OTHER)


def _score_match(animal: AnimalDraft, stored_animal: _StoredAnimal) -> tuple[bool, bool, bool]:
    return (
        animal.values.get(ImportField.MICROCHIP) == stored_animal.microchip,
        animal.values.get(ImportField.SPECIES, animal.default_species) == stored_animal.species,
        animal.values.get(ImportField.BIRTH_DATE) == stored_animal.birth_date,
    )
