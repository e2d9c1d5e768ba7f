import re
import unicodedata
from typing import NamedTuple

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
