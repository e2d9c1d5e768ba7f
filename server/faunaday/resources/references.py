"""The references between tables, read from their foreign keys, so a new table needs no entry."""

from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import Column
from sqlalchemy.orm import Session

from faunaday.core.models import Base, SyncedRecord
from faunaday.models.animal import Animal
from faunaday.models.client import Client


@dataclass(frozen=True)
class Reference:
    model: type[Base]
    column: Column[Any]


@cache
def list_references_to(target_model: type[Base]) -> list[Reference]:
    target_table = Base.metadata.tables[target_model.__tablename__]
    return [
        Reference(mapper.class_, foreign_key.parent)
        for mapper in Base.registry.mappers
        for foreign_key in mapper.local_table.foreign_keys
        if foreign_key.references(target_table)
    ]


def follow_merged_references(
    db_session: Session, record: SyncedRecord, *, field_names: Collection[str]
) -> None:
    """Repoint those of field_names that a device set before it synced a merge."""
    for target_model in (Animal, Client):
        for reference in list_references_to(target_model):
            name = reference.column.name
            if isinstance(record, reference.model) and name in field_names:
                target_id = getattr(record, name)
                target = target_id and db_session.get(target_model, target_id)
                if isinstance(target, Animal | Client) and target.org_id == record.org_id:
                    setattr(record, name, target.merged_into_id or target.id)
