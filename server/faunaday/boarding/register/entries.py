from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from faunaday.models.animal import Animal
from faunaday.models.box import Box
from faunaday.models.client import Client
from faunaday.models.register_entry import RegisterEntry
from faunaday.models.stay import RegisterEvent, Stay


def add_register_entry(db_session: Session, *, stay: Stay, event: RegisterEvent) -> None:
    animal = db_session.get_one(Animal, stay.animal_id)
    box = db_session.get_one(Box, _get_last_occupied_box_id(stay))
    entry = RegisterEntry(
        stay_id=stay.id,
        event=event,
        location_id=box.location_id,
        box_name=box.name,
        kind=stay.kind,
        animal_name=animal.name,
        species=animal.species,
        breed=animal.breed,
        sex=animal.sex,
        birth_date=animal.birth_date,
        microchip=animal.microchip,
    )
    if stay.client_id is not None:
        client = db_session.get_one(Client, stay.client_id)
        entry.client_name = client.full_name
        entry.client_address = client.address
        entry.client_phone = client.phone
    db_session.add(entry)


def _get_last_occupied_box_id(stay: Stay) -> UUID:
    """A check-out that was recorded offline may be older than another device's move."""
    for move in stay.box_moves:
        if stay.checked_out_at and stay.checked_out_at < datetime.fromisoformat(move["moved_at"]):
            return UUID(move["from_box_id"])
    return stay.box_id
