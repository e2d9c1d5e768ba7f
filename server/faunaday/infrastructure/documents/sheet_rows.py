"""Formats values as the <row> elements of a worksheet (ECMA-376, part 1, section 18.3.1.73)."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from datetime import date, datetime, time
from xml.sax.saxutils import escape

from openpyxl.utils import get_column_letter
from openpyxl.utils.datetime import to_excel

# A datetime is written as its wall-clock time, because a spreadsheet has no time zones.
CellValue = str | int | float | bool | date | time | datetime | None

_INVALID_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff\ufffe\uffff]")
# Excel reads "_x0041_" as "A", unless its first underscore is itself escaped.
_CHARACTER_ESCAPE_START = re.compile("_(?=x[0-9A-Fa-f]{4}_)")


def format_rows(
    rows: Iterable[Sequence[CellValue]], *, first_row_number: int, style_ids: Mapping[type, int]
) -> Iterator[str]:
    """style_ids has the workbook's style for each of date, time and datetime."""
    for row_number, row in enumerate(rows, start=first_row_number):
        cells = [
            _format_cell(f"{get_column_letter(column_number)}{row_number}", value, style_ids)
            for column_number, value in enumerate(row, start=1)
            if value is not None and value != ""
        ]
        yield f'<row r="{row_number}">{"".join(cells)}</row>'


def _format_cell(reference: str, value: CellValue, style_ids: Mapping[type, int]) -> str:
    if isinstance(value, str):
        # An inline string is never read as a formula, such as "=1+1", or as an error.
        text = escape(value if value.isprintable() else _INVALID_XML_CHARACTERS.sub("", value))
        text = _CHARACTER_ESCAPE_START.sub("_x005F_", text)
        return f'<c r="{reference}" t="inlineStr"><is><t xml:space="preserve">{text}</t></is></c>'
    if isinstance(value, bool):
        return f'<c r="{reference}" t="b"><v>{value:d}</v></c>'
    if isinstance(value, (int, float)):
        return f'<c r="{reference}"><v>{value}</v></c>'
    serial_number = to_excel(value.replace(tzinfo=None) if isinstance(value, datetime) else value)
    return f'<c r="{reference}" s="{style_ids[type(value)]}"><v>{serial_number}</v></c>'
