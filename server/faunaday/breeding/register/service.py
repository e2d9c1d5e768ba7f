"""Every litter that was born, with everyone born in it."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.models.animal import Animal
from faunaday.models.client import Client
from faunaday.models.litter import Litter
from faunaday.resources.records import get_record, select_active_records, select_records


@dataclass(frozen=True)
class RegisteredAnimal:
    animal: Animal
    buyer: Client | None


@dataclass(frozen=True)
class RegisteredLitter:
    litter: Litter
    dam: Animal
    sire: Animal | None
    young: list[RegisteredAnimal]


def list_registered_litters(context: RequestContext) -> list[RegisteredLitter]:
    young_by_litter_id = _group_young(context)
    litters = select_active_records(context, Litter).where(Litter.born_on.is_not(None))
    return [
        RegisteredLitter(
            litter,
            dam=get_record(context, Animal, litter.dam_id),
            sire=get_record(context, Animal, litter.sire_id) if litter.sire_id else None,
            young=young_by_litter_id[litter.id],
        )
        for litter in context.db_session.scalars(litters.order_by(Litter.born_on, Litter.id)).all()
    ]


def _group_young(context: RequestContext) -> dict[UUID | None, list[RegisteredAnimal]]:
    """An animal that was handed over is included after its record, or its buyer's, is deleted."""
    animals = (
        select_records(context, Animal)
        .add_columns(Client)
        .outerjoin(Client, Client.id == Animal.buyer_id)
        .where(
            Animal.litter_id.is_not(None),
            Animal.deleted_at.is_(None) | Animal.client_id.is_not(None),
        )
        .order_by(Animal.birth_date, Animal.birth_time.nulls_last(), Animal.id)
    )
    young_by_litter_id = defaultdict(list)
    for animal, buyer in context.db_session.execute(animals):
        young_by_litter_id[animal.litter_id].append(RegisteredAnimal(animal, buyer))
    return young_by_litter_id
