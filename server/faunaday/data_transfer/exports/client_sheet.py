"""The first sheet: a row per animal with its client, under headers that the import recognises."""

from collections import defaultdict
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select

from faunaday.data_transfer.exports.source import PAGE_SIZE, ExportSource
from faunaday.infrastructure.documents.spreadsheet import CellValue, Sheet, SheetColumn
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.read_schemas.animal import AnimalRead
from faunaday.read_schemas.client import ClientRead

_CLIENT_COLUMNS = {
    "first_name": SheetColumn("First name"),
    "last_name": SheetColumn("Last name"),
    "phone": SheetColumn("Phone"),
    "email": SheetColumn("Email", width=30),
    "address": SheetColumn("Address", width=30),
    "emergency_contact": SheetColumn("Emergency contact"),
    "accepts_reminders": SheetColumn("Accepts reminders"),
    "notes": SheetColumn("Client notes", width=30),
}
_ANIMAL_COLUMNS = {
    "name": SheetColumn("Animal"),
    "species": SheetColumn("Species", width=10),
    "breed": SheetColumn("Breed"),
    "sex": SheetColumn("Sex", width=10),
    "is_neutered": SheetColumn("Neutered", width=10),
    "birth_date": SheetColumn("Birth date"),
    "microchip": SheetColumn("Microchip"),
    "weight_kg": SheetColumn("Weight (kg)", width=12),
    "coat_color": SheetColumn("Coat colour"),
    "alert_text": SheetColumn("Alert"),
    "vet_contact": SheetColumn("Vet"),
    "deceased_on": SheetColumn("Date of death"),
    "registration_number": SheetColumn("Registration number"),
    "notes": SheetColumn("Animal notes", width=30),
}
_ID_COLUMNS = [SheetColumn(f"Faunaday {name} ID") for name in ("client", "animal", "dam", "sire")]


def build_client_sheet(source: ExportSource) -> Sheet:
    columns = [*_CLIENT_COLUMNS.values(), *_ANIMAL_COLUMNS.values(), *_ID_COLUMNS]
    return Sheet("Clients and animals", columns, _iterate_rows(source))


def _iterate_rows(source: ExportSource) -> Iterator[list[CellValue]]:
    id_pairs = _list_id_pairs(source)
    exported_ids = {record_id for id_pair in id_pairs for record_id in id_pair if record_id}
    for start_index in range(0, len(id_pairs), PAGE_SIZE):
        page = id_pairs[start_index : start_index + PAGE_SIZE]
        client_ids = [client_id for client_id, _ in page if client_id]
        animal_ids = [animal_id for _, animal_id in page if animal_id]
        clients = source.fetch_records(Client, ClientRead, client_ids)
        animals = source.fetch_records(Animal, AnimalRead, animal_ids)
        for client_id, animal_id in page:
            client = clients[client_id] if client_id else None
            animal = animals[animal_id] if animal_id else None
            parent_ids = (animal.dam_id, animal.sire_id) if animal else (None, None)
            yield [
                *(getattr(client, name) if client else None for name in _CLIENT_COLUMNS),
                *(getattr(animal, name) if animal else None for name in _ANIMAL_COLUMNS),
                *(
                    str(record_id) if record_id in exported_ids else None
                    for record_id in (client_id, animal_id, *parent_ids)
                ),
            ]


def _list_id_pairs(source: ExportSource) -> list[tuple[UUID | None, UUID | None]]:
    """Return (client_id, animal_id) for everything that is not deleted. Either may be null.

    After a large import PostgreSQL's statistics are stale, and a join would take quadratic time.
    """
    client_rows = source.fetch_rows(
        Client,
        select(Client.id)
        .where(Client.deleted_at.is_(None))
        .order_by(Client.last_name, Client.first_name, Client.created_at),
    )
    animal_rows = source.fetch_rows(
        Animal,
        select(Animal.client_id, Animal.id)
        .where(Animal.deleted_at.is_(None))
        .order_by(Animal.created_at),
    )
    animal_ids_by_client_id: dict[UUID | None, list[UUID | None]] = defaultdict(list)
    for client_id, animal_id in animal_rows:
        animal_ids_by_client_id[client_id].append(animal_id)
    id_pairs = [
        (client_id, animal_id)
        for (client_id,) in client_rows
        for animal_id in animal_ids_by_client_id.get(client_id, [None])
    ]
    return id_pairs + [(None, animal_id) for animal_id in animal_ids_by_client_id[None]]
