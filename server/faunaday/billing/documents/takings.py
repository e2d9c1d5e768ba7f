"""The accountant's spreadsheet."""

from collections.abc import Iterator, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import and_

from faunaday.access.context import RequestContext
from faunaday.billing.documents.queries import LedgerLine, fetch_lines, sort_lines
from faunaday.core.errors import InvalidFieldError
from faunaday.core.money import to_major_units
from faunaday.core.time import get_date_interval
from faunaday.infrastructure.documents.spreadsheet import CellValue, Sheet, SheetColumn
from faunaday.models.charge import Charge
from faunaday.models.location import Location
from faunaday.models.payment import Payment
from faunaday.resources.records import get_record, select_records

MAX_DAY_COUNT = 366


def build_takings_sheets(
    context: RequestContext, *, first_date: date, last_date: date, location_id: UUID | None
) -> list[Sheet]:
    """The dates are inclusive, and local to each location.

    Voided entries have their own sheet, so the sum of an Amount column is the true total.
    """
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAX_DAY_COUNT:
        raise InvalidFieldError("to", f"day_count={day_count} must be from 1 to {MAX_DAY_COUNT}")
    locations = (
        [get_record(context, Location, location_id)]
        if location_id
        else context.db_session.scalars(select_records(context, Location)).all()
    )
    payments = _fetch_period(context, Payment, locations, first_date, last_date)
    charges = _fetch_period(context, Charge, locations, first_date, last_date)
    currency = context.organisation.get_currency()

    def list_unvoided_rows(lines: list[LedgerLine]) -> Iterator[list[CellValue]]:
        return (_build_row(line, currency) for line in lines if not line.is_voided)

    voided_lines = sort_lines(line for line in payments + charges if line.is_voided)
    voided_rows = [[*_build_row(line, currency), line.void_reason] for line in voided_lines]
    return [
        Sheet("Payments", _list_columns("Method"), list_unvoided_rows(payments)),
        Sheet("Charges", _list_columns("Kind"), list_unvoided_rows(charges)),
        Sheet("Voided", [*_list_columns("Method or kind"), SheetColumn("Reason", 32)], voided_rows),
    ]


def _fetch_period(
    context: RequestContext,
    model: type[Charge | Payment],
    locations: Sequence[Location],
    first_date: date,
    last_date: date,
) -> list[LedgerLine]:
    time_column = Charge.charged_at if model is Charge else Payment.paid_at
    lines = []
    for location in locations:
        is_in_period = and_(
            model.location_id == location.id,
            time_column >= get_date_interval(first_date, location.timezone).start,
            time_column < get_date_interval(last_date, location.timezone).end,
        )
        lines += fetch_lines(context, model, is_in_period)
    return sort_lines(lines)


def _list_columns(category_title: str) -> list[SheetColumn]:
    return [
        SheetColumn("Date", 12),
        SheetColumn("Time", 8),
        SheetColumn("Client", 24),
        SheetColumn("Animal", 14),
        SheetColumn("Description", 30),
        SheetColumn(category_title, 15),
        SheetColumn("Amount", 14),
        SheetColumn("Currency", 10),
        SheetColumn("Staff member"),
        SheetColumn("Location"),
    ]


def _build_row(line: LedgerLine, currency: str) -> list[CellValue]:
    return [
        line.local_time.date(),
        line.local_time.time().replace(second=0, microsecond=0),
        line.client_name,
        line.animal_name,
        line.description,
        line.category,
        to_major_units(line.amount_minor, currency),
        currency,
        line.staff_name,
        line.location_name,
    ]
