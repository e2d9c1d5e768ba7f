from collections.abc import Sequence
from itertools import accumulate

from faunaday.access.context import RequestContext
from faunaday.billing.documents.queries import LedgerLine, fetch_client_lines, format_client_name
from faunaday.core.errors import ConflictError
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.client import Client
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation
from faunaday.models.payment import Payment
from faunaday.resources.records import get_record

_COLUMNS = (
    Column("Date", 1.1),
    Column("Details", 3),
    Column("Charged", 1.2, is_numeric=True),
    Column("Paid", 1.2, is_numeric=True),
    Column("Balance", 1.2, is_numeric=True),
)


def build_statement(context: RequestContext, client: Client) -> PdfDocument:
    letterhead = get_letterhead(context)
    today = letterhead.formats.format_today()
    client_name = format_client_name(client.first_name, client.last_name)
    document = PdfDocument(letterhead, title="Statement", subtitle=f"{client_name} · {today}")
    document.add_heading(_describe_balance(context.organisation, client.balance_minor))
    if lines := fetch_client_lines(context, client.id):
        _add_lines(document, context.organisation, lines, opening_balance_minor=0)
    else:
        document.add_note("Nothing has been charged or paid yet.")
    return document


def build_receipt(context: RequestContext, payment: Payment) -> PdfDocument:
    """It lists the client's lines of the payment's day."""
    if payment.voided_at is not None:
        raise ConflictError("payment_voided", f"payment_id={payment.id} is voided")
    organisation = context.organisation
    lines = fetch_client_lines(context, payment.client_id)
    payment_line = next(line for line in lines if line.id == payment.id)
    paid_on = payment_line.local_time.date()
    day_lines = [line for line in lines if line.local_time.date() == paid_on]
    balance_minor = sum(
        line.balance_change_minor for line in lines if line.local_time.date() <= paid_on
    )

    letterhead = get_letterhead(context, get_record(context, Location, payment.location_id))
    document = PdfDocument(
        letterhead,
        title="Receipt",
        subtitle=f"{payment_line.client_name} · {letterhead.formats.format_date(paid_on)}",
    )
    document.add_facts(
        [
            (payment_line.description, organisation.format_amount(abs(payment.amount_minor))),
            ("Method", payment_line.category),
            ("Taken by", payment_line.staff_name),
            ("Reference", payment.id.hex[-8:].upper()),
        ],
        column_count=4,
    )
    day_change_minor = sum(line.balance_change_minor for line in day_lines)
    _add_lines(
        document, organisation, day_lines, opening_balance_minor=balance_minor - day_change_minor
    )
    document.add_heading(_describe_balance(organisation, balance_minor))
    return document


def _describe_balance(organisation: Organisation, balance_minor: int) -> str:
    if balance_minor == 0:
        return "Nothing to pay"
    amount = organisation.format_amount(abs(balance_minor))
    return f"{amount} to pay" if balance_minor > 0 else f"{amount} in credit"


def _add_lines(
    document: PdfDocument,
    organisation: Organisation,
    lines: Sequence[LedgerLine],
    *,
    opening_balance_minor: int,
) -> None:
    changes = (line.balance_change_minor for line in lines)
    opening_balance, *balances = map(
        organisation.format_amount, accumulate(changes, initial=opening_balance_minor)
    )
    rows = [["", "Brought forward", "", "", opening_balance]] if opening_balance_minor else []
    for line, balance in zip(lines, balances, strict=True):
        amount = organisation.format_amount(line.amount_minor)
        details = [line.animal_name, line.description, None if line.is_charge else line.category]
        rows.append(
            [
                document.formats.format_date(line.local_time),
                " · ".join(filter(None, details)),
                *((amount, "") if line.is_charge else ("", amount)),
                balance,
            ]
        )
    document.add_table(_COLUMNS, rows)
