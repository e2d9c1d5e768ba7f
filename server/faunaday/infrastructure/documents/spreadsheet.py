"""Writes XLSX files."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from io import BytesIO
from tempfile import TemporaryDirectory
from typing import IO

from xlsxwriter import Workbook
from xlsxwriter.format import Format

# A datetime is written as its wall-clock time, because a spreadsheet has no time zones.
CellValue = str | int | float | Decimal | bool | date | time | datetime | None

_HEADER_FORMAT = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#223D69"}
_NUMBER_FORMATS: dict[type, str] = {date: "yyyy-mm-dd", time: "hh:mm", datetime: "yyyy-mm-dd hh:mm"}
_WORKBOOK_OPTIONS = {"constant_memory": True, "remove_timezone": True, "use_zip64": True}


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


class SpreadsheetWriter:
    """Buffers rows in temporary files, so memory use is constant."""

    def __init__(self, workbook: Workbook) -> None:
        self._workbook = workbook
        self._header_format = workbook.add_format(_HEADER_FORMAT)
        self._formats_by_type = {
            value_type: workbook.add_format({"num_format": number_format})
            for value_type, number_format in _NUMBER_FORMATS.items()
        }
        self._decimal_formats: dict[str, Format] = {}

    def start_sheet(self, title: str, columns: Sequence[SheetColumn]) -> None:
        self._worksheet = self._workbook.add_worksheet(title)
        self._worksheet.freeze_panes(1, 0)
        self._worksheet.repeat_rows(0)
        self._row_index = 0
        for column_index, column in enumerate(columns):
            self._worksheet.set_column(column_index, column_index, column.width)
            self._worksheet.write_string(0, column_index, column.title, self._header_format)

    def append_row(self, row: Sequence[CellValue]) -> None:
        self._row_index += 1
        for column_index, value in enumerate(row):
            if value is not None and value != "":
                self._write_cell(column_index, value)

    def save_workbook(self, output: IO[bytes]) -> None:
        """output need not be seekable."""
        self._workbook.filename = output
        self._workbook.close()

    def _get_decimal_format(self, value: Decimal) -> Format:
        """Show as many decimals as value has."""
        fraction = f"{value:f}".partition(".")[2]
        pattern = f"#,##0.{'0' * len(fraction)}".removesuffix(".")
        if pattern not in self._decimal_formats:
            self._decimal_formats[pattern] = self._workbook.add_format({"num_format": pattern})
        return self._decimal_formats[pattern]

    def _write_cell(self, column_index: int, value: CellValue) -> None:
        position = self._row_index, column_index
        if isinstance(value, Decimal):
            self._worksheet.write_number(*position, value, self._get_decimal_format(value))
        elif not isinstance(value, str):
            self._worksheet.write(*position, value, self._formats_by_type.get(type(value)))
        elif value.startswith("<r>") and value.endswith("</r>"):
            # write_string would emit this as unescaped rich text XML. Fragments are escaped.
            self._worksheet.write_rich_string(*position, value[0], value[1], value[2:])
        else:
            # Unlike write, write_string never converts text to a formula or a link.
            self._worksheet.write_string(*position, value)


@contextmanager
def open_spreadsheet_writer() -> Iterator[SpreadsheetWriter]:
    with TemporaryDirectory(ignore_cleanup_errors=True) as temporary_directory:
        yield SpreadsheetWriter(
            Workbook(options={**_WORKBOOK_OPTIONS, "tmpdir": temporary_directory})
        )


def render_spreadsheet(sheets: Sequence[Sheet]) -> bytes:
    output = BytesIO()
    with open_spreadsheet_writer() as writer:
        for sheet in sheets:
            writer.start_sheet(sheet.title, sheet.columns)
            for row in sheet.rows:
                writer.append_row(row)
        writer.save_workbook(output)
    return output.getvalue()
