from uuid import UUID

from fastapi import APIRouter

from faunaday.billing.ledger import service
from faunaday.billing.ledger.schemas import ClientIdFilter, LedgerEntryVoid
from faunaday.billing.payments.schemas import PaymentCreate
from faunaday.core.query_filters import RangeEndFilter, RangeStartFilter
from faunaday.core.time import clamp_to_now
from faunaday.models.payment import Payment
from faunaday.read_schemas.ledger import PaymentRead
from faunaday.resources.contexts import BillingReadContext, BillingWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_record, select_records
from faunaday.resources.serialisation import serialise_record

router = APIRouter(prefix="/payments", tags=["billing"])


@router.get("")
def list_payments(
    context: BillingReadContext,
    page: PageQuery,
    client_id: ClientIdFilter = None,
    range_start: RangeStartFilter = None,
    range_end: RangeEndFilter = None,
) -> Page[PaymentRead]:
    statement = select_records(context, Payment)
    if client_id is not None:
        statement = statement.where(Payment.client_id == client_id)
    if range_start is not None:
        statement = statement.where(Payment.paid_at >= range_start)
    if range_end is not None:
        statement = statement.where(Payment.paid_at < range_end)
    return fetch_page(context, statement, page, PaymentRead)


@router.get("/{payment_id}")
def get_payment(payment_id: UUID, context: BillingReadContext) -> PaymentRead:
    return serialise_record(context, get_record(context, Payment, payment_id), PaymentRead)


@router.post("", status_code=201)
def create_payment(body: PaymentCreate, context: BillingWriteContext) -> PaymentRead:
    payment = Payment(
        **body.model_dump(exclude={"paid_at"}),
        staff_user_id=context.user_id,
        paid_at=clamp_to_now(body.paid_at),
    )
    service.add_manual_entry(context, payment)
    return complete_write(context, payment, PaymentRead)


@router.post("/{payment_id}/void")
def void_payment(
    payment_id: UUID, body: LedgerEntryVoid, context: BillingWriteContext
) -> PaymentRead:
    payment = get_record(context, Payment, payment_id)
    service.void_entry(context, payment, reason=body.reason)
    return complete_write(context, payment, PaymentRead)
