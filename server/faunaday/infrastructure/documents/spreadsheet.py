"""Writes XLSX files.

openpyxl builds the workbook with its headers and styles. The data rows are then inserted as XML,
because openpyxl's object for each cell makes a large sheet several times slower.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from io import BytesIO, TextIOWrapper
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter

from faunaday.infrastructure.documents.sheet_rows import CellValue, format_rows

_HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
_HEADER_FILL = PatternFill("solid", start_color="223D69")
_NUMBER_FORMATS: dict[type, str] = {date: "yyyy-mm-dd", time: "hh:mm", datetime: "yyyy-mm-dd hh:mm"}
_END_OF_ROWS = "</sheetData>"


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


def write_spreadsheet(sheets: Sequence[Sheet], output: IO[bytes]) -> None:
    """Rows are streamed sheet by sheet, so a generator keeps memory use constant."""
    # In this mode a sheet states no size, which would exclude the inserted rows.
    workbook = Workbook(write_only=True)
    worksheets = [_add_worksheet(workbook, sheet) for sheet in sheets]
    style_ids = {
        value_type: _register_number_format(worksheets[0], number_format)
        for value_type, number_format in _NUMBER_FORMATS.items()
    }
    parts = _render_parts(workbook)

    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for sheet, worksheet in zip(sheets, worksheets, strict=True):
            path = worksheet.path.removeprefix("/")
            xml_before, xml_after = parts.pop(path).decode().split(_END_OF_ROWS)
            with TextIOWrapper(archive.open(path, "w"), encoding="utf-8") as part:
                part.write(xml_before)
                part.writelines(format_rows(sheet.rows, first_row_number=2, style_ids=style_ids))
                part.write(_END_OF_ROWS + xml_after)
        for path, content in parts.items():
            archive.writestr(path, content)


def render_spreadsheet(sheets: Sequence[Sheet]) -> bytes:
    output = BytesIO()
    write_spreadsheet(sheets, output)
    return output.getvalue()


def _add_worksheet(workbook: Workbook, sheet: Sheet) -> Any:
    worksheet = workbook.create_sheet(sheet.title)
    worksheet.freeze_panes = "A2"
    worksheet.print_title_rows = "1:1"
    header_cells = []
    for column_number, column in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(column_number)].width = column.width
        cell = WriteOnlyCell(worksheet, column.title)
        cell.font = _HEADER_FONT
        cell.fill = _HEADER_FILL
        header_cells.append(cell)
    worksheet.append(header_cells)
    return worksheet


def _register_number_format(worksheet: Any, number_format: str) -> int:
    """Return the id of a style that every sheet of the workbook can use."""
    cell = WriteOnlyCell(worksheet)
    cell.number_format = number_format
    return int(cell.style_id)


def _render_parts(workbook: Workbook) -> dict[str, bytes]:
    output = BytesIO()
    workbook.save(output)
    with ZipFile(output) as archive:
        return {path: archive.read(path) for path in archive.namelist()}
