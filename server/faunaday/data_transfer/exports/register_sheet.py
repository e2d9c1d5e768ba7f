"""Every check-in and check-out, with the names that were stored at the time."""

from collections.abc import Iterator

from sqlalchemy import select

from faunaday.boarding.register.files import STANDARD_COLUMNS
from faunaday.boarding.register.service import Movement
from faunaday.data_transfer.exports.lookups import Lookups
from faunaday.data_transfer.exports.source import PAGE_SIZE, ExportSource
from faunaday.infrastructure.documents.spreadsheet import CellValue, Sheet, SheetColumn
from faunaday.models.register_entry import RegisterEntry
from faunaday.models.stay import RegisterEvent, Stay


def build_register_sheet(source: ExportSource, lookups: Lookups) -> Sheet:
    columns = [SheetColumn(column.title) for column in STANDARD_COLUMNS]
    return Sheet("Register", [*columns, SheetColumn("Stay ID")], _iterate_rows(source, lookups))


def _iterate_rows(source: ExportSource, lookups: Lookups) -> Iterator[list[CellValue]]:
    order = (Stay.checked_in_at, Stay.id, RegisterEntry.event)
    id_rows = source.fetch_rows(Stay, select(RegisterEntry.id).join(Stay).order_by(*order))
    for start_index in range(0, len(id_rows), PAGE_SIZE):
        page_ids = [row.id for row in id_rows[start_index : start_index + PAGE_SIZE]]
        statement = (
            select(RegisterEntry, Stay.checked_in_at, Stay.checked_out_at)
            .join(Stay)
            .where(RegisterEntry.id.in_(page_ids))
            .order_by(*order)
        )
        for entry, checked_in_at, checked_out_at in source.fetch_rows(Stay, statement):
            occurred_at = checked_in_at if entry.event == RegisterEvent.IN else checked_out_at
            timezone = lookups.timezones_by_id[entry.location_id]
            movement = Movement(occurred_at, timezone, entry, corrections=[])
            yield [*(column.get_value(movement) for column in STANDARD_COLUMNS), str(entry.stay_id)]
