import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from io import BytesIO
from typing import IO, Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter

# A datetime is written as its wall-clock time, because a spreadsheet has no time zones.
CellValue = str | int | float | bool | date | time | datetime | None

_INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
_HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
_HEADER_FILL = PatternFill("solid", start_color="223D69")


@dataclass(frozen=True)
class SheetColumn:
    title: str
    # In characters.
    width: int = 18


@dataclass(frozen=True)
class Sheet:
    title: str
    columns: Sequence[SheetColumn]
    rows: Iterable[Sequence[CellValue]]


def write_spreadsheet(sheets: Iterable[Sheet], output: IO[bytes]) -> None:
    """Write an XLSX file. Rows are streamed, so a generator keeps memory use constant."""
    workbook = Workbook(write_only=True)
    try:
        for sheet in sheets:
            _add_sheet(workbook, sheet)
    finally:
        # Only saving removes openpyxl's temporary files, so it also runs when a row source fails.
        workbook.save(output)


def render_spreadsheet(sheets: Iterable[Sheet]) -> bytes:
    output = BytesIO()
    write_spreadsheet(sheets, output)
    return output.getvalue()


def _add_sheet(workbook: Workbook, sheet: Sheet) -> None:
    worksheet = workbook.create_sheet(sheet.title)
    worksheet.freeze_panes = "A2"
    worksheet.print_title_rows = "1:1"
    for column_number, column in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(column_number)].width = column.width
    worksheet.append([_create_header_cell(worksheet, column) for column in sheet.columns])
    for row in sheet.rows:
        worksheet.append([_prepare_cell(worksheet, value) for value in row])


def _create_header_cell(worksheet: Any, column: SheetColumn) -> Cell:
    cell = _create_text_cell(worksheet, column.title)
    cell.font = _HEADER_FONT
    cell.fill = _HEADER_FILL
    return cell


def _prepare_cell(worksheet: Any, value: CellValue) -> Cell | CellValue:
    """Return a plain value wherever its default format is right: a Cell is slower to append."""
    if isinstance(value, str):
        text = _INVALID_XML_CHARACTERS.sub("", value)
        # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
        return _create_text_cell(worksheet, text) if text.startswith(("=", "#")) else text
    if isinstance(value, datetime):
        return _create_formatted_cell(worksheet, value.replace(tzinfo=None), "yyyy-mm-dd hh:mm")
    if isinstance(value, time):
        return _create_formatted_cell(worksheet, value, "hh:mm")
    return value


def _create_text_cell(worksheet: Any, text: str) -> Cell:
    cell = WriteOnlyCell(worksheet, text)
    cell.data_type = "s"
    return cell


def _create_formatted_cell(worksheet: Any, value: datetime | time, number_format: str) -> Cell:
    cell = WriteOnlyCell(worksheet, value)
    cell.number_format = number_format
    return cell
