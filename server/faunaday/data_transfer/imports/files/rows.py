import re
import sys
import unicodedata
from collections.abc import Callable, Iterable
from typing import NamedTuple

from faunaday.data_transfer.imports.files.limits import (
    MAX_LEADING_ROW_COUNT,
    check_data_size,
    check_row_count,
)

_INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0c\x0e-\x1f\x7f\u200b\u202a-\u202e\ud800-\udfff\ufeff\ufffe\uffff]"
)
_EMAIL_OR_NUMBER = re.compile(r"\S@\S|^[\d\s()+./-]{6,}$")
_LINE_BREAK = re.compile(r"\r\n?|\x0b")
_NO_BREAK_SPACE = re.compile(r"[\xa0\u202f]")


class Row(NamedTuple):
    # One-based, as a spreadsheet program shows it.
    number: int
    cells: list[str]


class SheetSource(NamedTuple):
    """A text file is one sheet with an empty name."""

    name: str
    is_hidden: bool
    read_rows: Callable[[], list[Row]]


class RowCollector:
    """Enforces the limits while the sheets of one file are read."""

    def __init__(self) -> None:
        self._byte_count = 0

    def collect_rows(self, rows: Iterable[Row]) -> list[Row]:
        collected_rows = []
        for row in rows:
            collected_rows.append(row)
            self._byte_count += sum(map(sys.getsizeof, (row.cells, *filter(None, row.cells))))
            check_data_size(self._byte_count)
            check_row_count(len(collected_rows) - MAX_LEADING_ROW_COUNT)
        return collected_rows


class NumericText(str):
    """The text of a cell that a workbook stores as a number. Its point is a decimal point."""

    __slots__ = ()


def clean_cell(text: str) -> str:
    if not text.isprintable():
        text = _INVISIBLE_CHARACTERS.sub("", text)
        text = _NO_BREAK_SPACE.sub(" ", _LINE_BREAK.sub("\n", text))
    return unicodedata.normalize("NFC", text).strip()


def has_data_value(cells: list[str]) -> bool:
    """Whether a cell looks like an email, a phone number or a date, as no header does."""
    return any(map(_EMAIL_OR_NUMBER.search, cells))
