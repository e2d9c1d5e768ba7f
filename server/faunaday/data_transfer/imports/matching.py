"""Decides which drafts the organisation already has."""

from collections import defaultdict
from collections.abc import Hashable, Iterator, Sequence
from datetime import date
from typing import Any, NamedTuple, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.text import join_names
from faunaday.data_transfer.imports.drafts import AnimalDraft, ClientDraft, Draft
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.identity import MAX_CANDIDATE_COUNT, ClientIdentity
from faunaday.data_transfer.imports.schemas import ImportField, ImportVaccination, MatchStatus
from faunaday.models.animal import Animal, Species
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord
from faunaday.models.imported_record import ImportedRecord
from faunaday.resources.records import select_active_records

_FETCH_SIZE = 1000
_CLIENT_COLUMNS = Client.first_name, Client.last_name, Client.email, Client.phone, Client.address
_ANIMAL_COLUMNS = Animal.client_id, Animal.name, Animal.species, Animal.microchip, Animal.birth_date


class _StoredClient(NamedTuple):
    id: UUID
    identity: ClientIdentity


class _StoredAnimal(NamedTuple):
    id: UUID
    species: Species
    microchip: str
    birth_date: date | None


_StoredT = TypeVar("_StoredT", _StoredClient, _StoredAnimal)


class RecordMatcher:
    """An index of an organisation's clients and animals, up to sync_version."""

    def __init__(self) -> None:
        self.sync_version = 0
        self._indexed_ids: set[UUID] = set()
        self._deleted_ids: set[UUID] = set()
        self._matched_ids: set[UUID] = set()
        self._merge_targets_by_id: dict[UUID, UUID] = {}
        self._clients_by_key: dict[Hashable, list[_StoredClient]] = defaultdict(list)
        self._animals_by_key: dict[Hashable, list[_StoredAnimal]] = defaultdict(list)
        # Keyed by a client's name, email or phone, or by a microchip.
        self._names_by_detail: dict[str, str] = {}

    def load_changes(self, context: RequestContext) -> None:
        """Index what was written since the last call, such as a simultaneous import's rows."""
        if context.organisation.latest_sync_version == self.sync_version:
            return
        for row in self._fetch_changes(context, Client, _CLIENT_COLUMNS):
            name = join_names(row.first_name, row.last_name)
            identity = ClientIdentity.from_details(name, row.email, row.phone, row.address)
            client = _StoredClient(row.id, identity)
            for key in filter(None, (row.source_key, identity.name, *identity.list_contact_keys())):
                self._clients_by_key[key].append(client)
            self._names_by_detail |= dict.fromkeys(identity.list_duplicate_keys(), name)
        for row in self._fetch_changes(context, Animal, _ANIMAL_COLUMNS):
            animal = _StoredAnimal(row.id, row.species, _fold_chip(row.microchip), row.birth_date)
            for key in filter(None, (row.source_key, _get_name_key(row.client_id, row.name))):
                self._animals_by_key[key].append(animal)
            self._names_by_detail[animal.microchip] = row.name
        self.sync_version = context.organisation.latest_sync_version

    def match_clients(self, clients: Sequence[ClientDraft]) -> list[ClientDraft]:
        """Give every draft an id and a status, and return those that are new."""
        for client in clients:
            identity = client.build_identity()
            self._set_match(
                client, self._find_client(client, identity), identity.list_duplicate_keys()
            )
            if client.name:
                self._names_by_detail.setdefault(identity.name, client.name)
        return [client for client in clients if client.status != MatchStatus.MATCHED]

    def match_animals(
        self, context: RequestContext, animals: Sequence[AnimalDraft]
    ) -> list[AnimalDraft]:
        """As match_clients, which runs first. Each draft keeps only its new vaccinations."""
        for animal in animals:
            microchip = _fold_chip(animal.values.get(ImportField.MICROCHIP))
            self._set_match(animal, self._find_animal(animal, microchip), [microchip])
            if animal.client and animal.client.id in self._deleted_ids:
                # The client was deleted during the import, so the animal is not added.
                animal.id, animal.status, animal.vaccinations = None, MatchStatus.MATCHED, []
        _remove_stored_vaccinations(context, [animal for animal in animals if animal.vaccinations])
        return [animal for animal in animals if animal.status != MatchStatus.MATCHED]

    def _fetch_changes(
        self, context: RequestContext, model: type[Client | Animal], columns: Sequence[Any]
    ) -> Iterator[Any]:
        """Yield the rows to index. A merged record stands for the one that it was merged into."""
        rows = context.db_session.execute(
            select(model.id, model.deleted_at, model.merged_into_id, *columns)
            .add_columns(ImportedRecord.source_key)
            .outerjoin_from(model, ImportedRecord, ImportedRecord.id == model.id)
            .where(model.org_id == context.org_id, model.sync_version > self.sync_version)
            # Records with equal names are matched in the order of their creation.
            .order_by(ImportedRecord.sync_version, model.created_at, model.sync_version)
            .execution_options(yield_per=_FETCH_SIZE)
        )
        for row in rows:
            if row.merged_into_id:
                self._merge_targets_by_id[row.id] = row.merged_into_id
            elif row.deleted_at:
                self._deleted_ids.add(row.id)
            if row.id not in self._deleted_ids and row.id not in self._indexed_ids:
                self._indexed_ids.add(row.id)
                yield row

    def _resolve_id(self, record_id: UUID) -> UUID:
        while record_id in self._merge_targets_by_id:
            record_id = self._merge_targets_by_id[record_id]
        return record_id

    def _is_active(self, record_id: UUID) -> bool:
        return self._resolve_id(record_id) not in self._deleted_ids

    def _list_unmatched(self, records: list[_StoredT]) -> list[_StoredT]:
        """Return the first records that no draft has matched, and drop the others among them."""
        candidates = records[:MAX_CANDIDATE_COUNT] = [
            record
            for record in records[:MAX_CANDIDATE_COUNT]
            if record.id not in self._matched_ids and self._is_active(record.id)
        ]
        return candidates

    def _set_match(self, draft: Draft, record_id: UUID | None, details: Sequence[str]) -> None:
        if record_id:
            self._matched_ids.add(record_id)
            draft.id, draft.status = self._resolve_id(record_id), MatchStatus.MATCHED
            return
        names = (self._names_by_detail.get(detail) for detail in details if detail)
        draft.id, draft.similar_name = uuid4(), next(filter(None, names), None)
        draft.status = MatchStatus.POSSIBLE_DUPLICATE if draft.similar_name else MatchStatus.NEW

    def _find_client(self, client: ClientDraft, identity: ClientIdentity) -> UUID | None:
        contact_keys = identity.list_contact_keys()
        for key in (client.build_source_key(), *contact_keys):
            records = self._clients_by_key.get(key, [])
            # Without ids to separate them, several rows may be the same stored client.
            if key in contact_keys and ImportField.CLIENT_REFERENCE not in client.values:
                candidates = [record for record in records[:1] if self._is_active(record.id)]
            else:
                candidates = self._list_unmatched(records)
            if candidates:
                return candidates[0].id
        for record_id, other in self._list_unmatched(self._clients_by_key.get(identity.name, [])):
            has_only_name = not (contact_keys or (client.animals and other.list_contact_keys()))
            has_same_address = identity.address and identity.address == other.address
            animal_keys = (_get_name_key(record_id, animal.name) for animal in client.animals)
            has_same_animal = any(key in self._animals_by_key for key in animal_keys)
            is_supported = has_only_name or has_same_address or has_same_animal
            if is_supported and not identity.has_conflict(other):
                return record_id
        return None

    def _find_animal(self, animal: AnimalDraft, microchip: str) -> UUID | None:
        if records := self._list_unmatched(self._animals_by_key.get(animal.build_source_key(), [])):
            return records[0].id
        species = animal.values.get(ImportField.SPECIES, Species.OTHER)
        birth_date = animal.values.get(ImportField.BIRTH_DATE)
        key = _get_name_key(animal.client.id if animal.client else None, animal.name)
        scores_by_id = {
            other.id: (
                other.microchip == microchip,
                other.species == species,
                other.birth_date == birth_date,
            )
            for other in self._list_unmatched(self._animals_by_key.get(key, []))
            if len({microchip, other.microchip} - {""}) <= 1
            and species in (other.species, Species.OTHER)
            and (animal.has_own_name or other.birth_date == birth_date)
        }
        return max(scores_by_id, key=scores_by_id.__getitem__, default=None)


def _get_name_key(client_id: UUID | None, animal_name: str) -> str:
    return f"{client_id}|{fold_text(animal_name)}"


def _fold_chip(microchip: str | None) -> str:
    return fold_text(microchip or "").replace(" ", "")


def _remove_stored_vaccinations(context: RequestContext, animals: Sequence[AnimalDraft]) -> None:
    """A vaccination is the same by its name and its date given or, if that is estimated, due."""
    records = context.db_session.scalars(
        select_active_records(context, HealthRecord)
        .where(HealthRecord.animal_id.in_([animal.id for animal in animals]))
        .execution_options(yield_per=_FETCH_SIZE)
    )
    given_keys: set[Hashable] = set()
    due_keys: set[Hashable] = set()

    def add_keys(animal_id: UUID | None, entry: HealthRecord | ImportVaccination) -> None:
        given_keys.add((animal_id, fold_text(entry.name), entry.given_on))
        due_keys.add((animal_id, fold_text(entry.name), entry.next_due_on))

    for record in records:
        add_keys(record.animal_id, record)
    for animal in animals:
        entries, animal.vaccinations = animal.vaccinations, []
        for entry in entries:
            keys, day = (
                (due_keys, entry.next_due_on)
                if entry.is_estimated
                else (given_keys, entry.given_on)
            )
            if (animal.id, fold_text(entry.name), day) not in keys:
                add_keys(animal.id, entry)
                animal.vaccinations.append(entry)
