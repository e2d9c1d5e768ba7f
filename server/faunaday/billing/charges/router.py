from uuid import UUID

from fastapi import APIRouter

from faunaday.billing.charges.schemas import ChargeCreate
from faunaday.billing.ledger import service
from faunaday.billing.ledger.schemas import ClientIdFilter, LedgerEntryVoid
from faunaday.core.query_filters import RangeEndFilter, RangeStartFilter
from faunaday.core.time import clamp_to_now
from faunaday.models.charge import Charge, ChargeKind
from faunaday.read_schemas.ledger import ChargeRead
from faunaday.resources.contexts import BillingReadContext, BillingWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_record, select_records
from faunaday.resources.serialisation import serialise_record

router = APIRouter(prefix="/charges", tags=["billing"])


@router.get("")
def list_charges(
    context: BillingReadContext,
    page: PageQuery,
    client_id: ClientIdFilter = None,
    range_start: RangeStartFilter = None,
    range_end: RangeEndFilter = None,
) -> Page[ChargeRead]:
    statement = select_records(context, Charge)
    if client_id is not None:
        statement = statement.where(Charge.client_id == client_id)
    if range_start is not None:
        statement = statement.where(Charge.charged_at >= range_start)
    if range_end is not None:
        statement = statement.where(Charge.charged_at < range_end)
    return fetch_page(context, statement, page, ChargeRead)


@router.get("/{charge_id}")
def get_charge(charge_id: UUID, context: BillingReadContext) -> ChargeRead:
    return serialise_record(context, get_record(context, Charge, charge_id), ChargeRead)


@router.post("", status_code=201)
def create_charge(body: ChargeCreate, context: BillingWriteContext) -> ChargeRead:
    charge = Charge(
        **body.model_dump(exclude={"charged_at"}),
        kind=ChargeKind.OTHER,
        charged_at=clamp_to_now(body.charged_at),
    )
    service.add_manual_entry(context, charge)
    return complete_write(context, charge, ChargeRead)


@router.post("/{charge_id}/void")
def void_charge(charge_id: UUID, body: LedgerEntryVoid, context: BillingWriteContext) -> ChargeRead:
    charge = get_record(context, Charge, charge_id)
    service.void_entry(context, charge, reason=body.reason)
    return complete_write(context, charge, ChargeRead)
