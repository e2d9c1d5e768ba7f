from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from faunaday.access.context import RequestContext
from faunaday.core.time import get_current_time
from faunaday.identity.locations.queries import get_oldest_location
from faunaday.models.animal import Animal
from faunaday.models.charge import Charge
from faunaday.models.client import Client
from faunaday.models.ledger_entry import LedgerEntry
from faunaday.models.location import Location
from faunaday.models.payment import Payment
from faunaday.models.stay import Stay
from faunaday.resources.records import add_record, get_record


def add_manual_entry(context: RequestContext, entry: LedgerEntry) -> None:
    """Deleted references are accepted: money that was taken offline must still be recorded."""
    entry.location_id = entry.location_id or get_oldest_location(context).id
    get_record(context, Client, entry.client_id)
    get_record(context, Location, entry.location_id)
    if entry.animal_id is not None:
        get_record(context, Animal, entry.animal_id)
    if entry.stay_id is not None:
        get_record(context, Stay, entry.stay_id)
    add_entry(context, entry)


def add_entry(context: RequestContext, entry: LedgerEntry) -> None:
    add_record(context, entry)
    update_balance(context.db_session, client_id=entry.client_id)


def void_entry(context: RequestContext, entry: LedgerEntry, *, reason: str) -> None:
    """Repeating it keeps the first reason."""
    if entry.voided_at is None:
        entry.voided_at = get_current_time()
        entry.voided_by_id = context.user_id
        entry.void_reason = reason
        update_balance(context.db_session, client_id=entry.client_id)


def update_balance(db_session: Session, *, client_id: UUID) -> None:
    charged_minor = _sum_amounts(db_session, Charge, client_id)
    paid_minor = _sum_amounts(db_session, Payment, client_id)
    db_session.get_one(Client, client_id).balance_minor = charged_minor - paid_minor


def has_entries(db_session: Session, *, org_id: UUID) -> bool:
    return any(
        db_session.scalar(select(model.id).filter_by(org_id=org_id).limit(1))
        for model in (Charge, Payment)
    )


def _sum_amounts(db_session: Session, model: type[LedgerEntry], client_id: UUID) -> int:
    statement = select(func.sum(model.amount_minor)).where(
        model.client_id == client_id, model.voided_at.is_(None)
    )
    # PostgreSQL returns a sum of bigints as a numeric.
    return int(db_session.scalar(statement) or 0)
