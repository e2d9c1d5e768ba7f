from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, select

from faunaday.access.context import RequestContext
from faunaday.core.text import join_names
from faunaday.core.time import to_local_datetime
from faunaday.models.animal import Animal
from faunaday.models.charge import Charge
from faunaday.models.client import Client
from faunaday.models.location import Location
from faunaday.models.membership import Membership
from faunaday.models.payment import Payment

_FETCH_BATCH_SIZE = 1000
_CHARGE_COLUMNS = (
    Charge.charged_at.label("occurred_at"),
    Charge.kind.label("category"),
    Charge.description,
)
_PAYMENT_COLUMNS = (
    Payment.paid_at.label("occurred_at"),
    Payment.method.label("category"),
    Payment.animal_id,
    Payment.stay_id,
)


@dataclass(frozen=True, slots=True)
class LedgerLine:
    """What a document prints of a charge or a payment."""

    id: UUID
    is_charge: bool
    local_time: datetime
    # The charge's kind or the payment's method.
    category: str
    description: str
    amount_minor: int
    is_voided: bool
    void_reason: str | None
    client_name: str
    animal_name: str | None
    staff_name: str | None
    location_name: str

    @property
    def balance_change_minor(self) -> int:
        return self.amount_minor if self.is_charge else -self.amount_minor


def format_client_name(first_name: str, last_name: str) -> str:
    return join_names(first_name, last_name) or "Erased client"


def fetch_lines(
    context: RequestContext, model: type[Charge | Payment], condition: ColumnElement[bool]
) -> list[LedgerLine]:
    """Select only the printed columns, because a year's takings can have 100,000 lines."""
    is_charge = model is Charge
    is_staff = and_(Membership.org_id == model.org_id, Membership.user_id == model.staff_user_id)
    statement = (
        select(model.id, model.amount_minor, model.voided_at, model.void_reason)
        .add_columns(*(_CHARGE_COLUMNS if is_charge else _PAYMENT_COLUMNS))
        .add_columns(
            Client.first_name,
            Client.last_name,
            Location.timezone,
            Location.name.label("location_name"),
            Animal.name.label("animal_name"),
            Membership.display_name.label("staff_name"),
        )
        .select_from(model)
        .join(Client, Client.id == model.client_id)
        .join(Location, Location.id == model.location_id)
        .outerjoin(Animal, Animal.id == model.animal_id)
        .outerjoin(Membership, is_staff)
        .where(model.org_id == context.org_id, condition)
        .execution_options(yield_per=_FETCH_BATCH_SIZE)
    )
    return [
        LedgerLine(
            id=row.id,
            is_charge=is_charge,
            local_time=to_local_datetime(row.occurred_at, row.timezone),
            category=row.category.capitalize(),
            description=row.description if is_charge else _describe_payment(row),
            amount_minor=row.amount_minor,
            is_voided=row.voided_at is not None,
            void_reason=row.void_reason,
            client_name=format_client_name(row.first_name, row.last_name),
            animal_name=row.animal_name,
            staff_name=row.staff_name,
            location_name=row.location_name,
        )
        for row in context.db_session.execute(statement)
    ]


def sort_lines(lines: Iterable[LedgerLine]) -> list[LedgerLine]:
    return sorted(lines, key=lambda line: line.local_time.timestamp())


def fetch_client_lines(context: RequestContext, client_id: UUID) -> list[LedgerLine]:
    """Return the unvoided lines, oldest first."""
    return sort_lines(
        line
        for model in (Charge, Payment)
        for line in fetch_lines(context, model, model.client_id == client_id)
        if not line.is_voided
    )


def _describe_payment(row: Row[Any]) -> str:
    if row.amount_minor < 0:
        return "Refund"
    return "Deposit" if row.animal_id or row.stay_id else "Payment"
