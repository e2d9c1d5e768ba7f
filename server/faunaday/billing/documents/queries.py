from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from faunaday.access.context import RequestContext
from faunaday.core.time import to_local_datetime
from faunaday.models.animal import Animal
from faunaday.models.charge import Charge
from faunaday.models.client import Client
from faunaday.models.location import Location
from faunaday.models.membership import Membership
from faunaday.models.payment import Payment


@dataclass(frozen=True)
class LedgerLine:
    """A charge or a payment, with the names that a document prints."""

    entry: Charge | Payment
    local_time: datetime
    client_name: str
    animal_name: str | None
    staff_name: str | None
    location_name: str

    @property
    def category(self) -> str:
        entry = self.entry
        return (entry.kind if isinstance(entry, Charge) else entry.method).capitalize()

    @property
    def description(self) -> str:
        entry = self.entry
        if isinstance(entry, Charge):
            return entry.description
        if entry.amount_minor < 0:
            return "Refund"
        return "Deposit" if entry.animal_id or entry.stay_id else "Payment"

    @property
    def balance_change_minor(self) -> int:
        entry = self.entry
        return entry.amount_minor if isinstance(entry, Charge) else -entry.amount_minor


def get_client_name(client: Client) -> str:
    return client.full_name or "Erased client"


def fetch_lines(
    context: RequestContext, model: type[Charge | Payment], condition: ColumnElement[bool]
) -> list[LedgerLine]:
    is_staff = and_(Membership.org_id == model.org_id, Membership.user_id == model.staff_user_id)
    statement = (
        select(model, Client, Location, Animal.name, Membership.display_name)
        .select_from(model)
        .join(Client, Client.id == model.client_id)
        .join(Location, Location.id == model.location_id)
        .outerjoin(Animal, Animal.id == model.animal_id)
        .outerjoin(Membership, is_staff)
        .where(model.org_id == context.org_id, condition)
    )
    rows: Iterable[Any] = context.db_session.execute(statement)
    return [
        LedgerLine(
            entry=entry,
            local_time=to_local_datetime(
                entry.charged_at if isinstance(entry, Charge) else entry.paid_at, location.timezone
            ),
            client_name=get_client_name(client),
            animal_name=animal_name,
            staff_name=staff_name,
            location_name=location.name,
        )
        for entry, client, location, animal_name, staff_name in rows
    ]


def sort_lines(lines: Iterable[LedgerLine]) -> list[LedgerLine]:
    return sorted(lines, key=lambda line: line.local_time.timestamp())


def fetch_client_lines(context: RequestContext, client_id: UUID) -> list[LedgerLine]:
    """Return the unvoided lines, oldest first."""
    return sort_lines(
        line
        for model in (Charge, Payment)
        for line in fetch_lines(context, model, model.client_id == client_id)
        if line.entry.voided_at is None
    )
