"""Chooses the sheets of a workbook that are lists of clients or animals."""

from collections.abc import Mapping

from faunaday.core.errors import InvalidInputError
from faunaday.data_transfer.imports.fields import ANIMAL_FIELDS, NAME_FIELDS, NOTE_FIELDS
from faunaday.data_transfer.imports.files.limits import check_row_count, check_sheet_totals
from faunaday.data_transfer.imports.files.table import Table, build_table, open_sheets
from faunaday.data_transfer.imports.headers import is_export_header, parse_header
from faunaday.data_transfer.imports.schemas import ImportField, ImportSheet, SheetStatus
from faunaday.data_transfer.imports.scoring import choose_fields

_CONTACT_FIELDS = {ImportField.PHONE, ImportField.EMAIL, ImportField.ADDRESS}


def read_lists(
    content: bytes, encoding: str, selection: Mapping[int, bool]
) -> tuple[list[Table], list[ImportSheet]]:
    """Return the tables to import, and every sheet's status. selection overrides the choice."""
    sheets: list[ImportSheet] = []
    tables: dict[int, Table] = {}
    is_export = False
    for index, source in enumerate(open_sheets(content, encoding)):
        check_sheet_totals(index + 1, sum(len(table.headers) for table in tables.values()))
        if selection.get(index) is False:
            status = SheetStatus.DESELECTED
        elif index not in selection and (source.is_hidden or is_export):
            status = SheetStatus.HIDDEN if source.is_hidden else SheetStatus.EXPORT_DETAIL
        elif table := build_table(source.name, source.read_rows()):
            tables[index] = table
            is_list = index in selection or _is_list(table)
            status = SheetStatus.READ if is_list else SheetStatus.NOT_A_LIST
            is_export = is_export or any(map(is_export_header, table.headers))
        else:
            status = SheetStatus.EMPTY
        row_count = len(tables[index].rows) if index in tables else 0
        sheets.append(
            ImportSheet(index=index, name=source.name, status=status, row_count=row_count)
        )

    if not tables:
        raise InvalidInputError("empty_spreadsheet", "The file has row_count=0")
    if all(sheet.status != SheetStatus.READ for sheet in sheets):
        max(sheets, key=lambda sheet: sheet.row_count).status = SheetStatus.READ
    lists = [table for index, table in tables.items() if sheets[index].status == SheetStatus.READ]
    check_row_count(sum(len(table.rows) for table in lists))
    return lists, sheets


def _is_list(table: Table) -> bool:
    title = parse_header(table.name)
    if "unrelated" in title.terms:
        return False
    fields = {reading.field for reading in choose_fields(table, {}) if reading.value_shares}
    if fields.isdisjoint({*NAME_FIELDS, ImportField.ANIMAL_REFERENCE}):
        return False
    if title.subject or ImportField.CLIENT_REFERENCE in fields:
        return True
    if fields & (ANIMAL_FIELDS - {ImportField.VET_CONTACT}):
        return len(fields - NOTE_FIELDS) > 1
    # One name with an address is the business's own details.
    return len(table.rows) > 1 and bool(fields & _CONTACT_FIELDS)
