from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from xml.etree.ElementTree import Element

from openpyxl.styles.numbers import BUILTIN_FORMATS, is_datetime
from openpyxl.utils.datetime import from_excel
from openpyxl.utils.escape import unescape

from faunaday.data_transfer.imports.files.rows import NumericText, clean_cell

_MAX_DATE_SERIAL = 200_000


class NumberFormat(NamedTuple):
    is_date: bool = False
    # A format such as 00000000000 shows a phone number's leading zero, which is not stored.
    padded_length: int = 0


_GENERAL_FORMAT = NumberFormat()


def read_number_formats(style_elements: Iterable[Element]) -> dict[str, NumberFormat]:
    """Return the formats by style index, given the numFmts and cellXfs elements."""
    codes_by_id = dict(BUILTIN_FORMATS)
    for element in style_elements:
        format_ids = [int(child.get("numFmtId", 0)) for child in element]
        if element.tag.endswith("}cellXfs"):
            formats = {key: _parse_format_code(code) for key, code in codes_by_id.items()}
            return {
                str(style_index): formats.get(format_id, _GENERAL_FORMAT)
                for style_index, format_id in enumerate(format_ids)
            }
        for format_id, child in zip(format_ids, element, strict=True):
            codes_by_id[format_id] = child.attrib["formatCode"][:255]
    return {}


def _parse_format_code(code: str) -> NumberFormat:
    return NumberFormat(
        is_date=is_datetime(code.lower()) in ("date", "datetime"),
        padded_length=0 if code.strip("0\\ -") else code.count("0"),
    )


def read_string(element: Element) -> str:
    """Return the text of a string item: its formatted runs, without phonetic guides."""
    text = ""
    for child in element:
        if child.tag.endswith("}t"):
            text += child.text or ""
        elif child.tag.endswith("}r"):
            text += child.findtext("{*}t", "")
    return clean_cell(unescape(text) if "_x" in text else text)


@dataclass(frozen=True)
class CellDecoder:
    shared_strings: list[str]
    number_formats: dict[str, NumberFormat]
    epoch: datetime

    def decode_cell(self, cell: Element) -> str:
        """Return the cell's text. For a formula, that is its stored result."""
        for child in cell:
            if child.tag.endswith("}v") and child.text:
                return self._decode_value(cell, child.text)
            if child.tag.endswith("}is"):
                return read_string(child)
        return ""

    def _decode_value(self, cell: Element, value: str) -> str:
        cell_type = cell.get("t", "n")
        if cell_type == "s":
            return self.shared_strings[int(value)]
        if cell_type == "b":
            return "TRUE" if value == "1" else "FALSE"
        if cell_type != "n":
            return clean_cell(value)

        number = float(value)
        number_format = self.number_formats.get(cell.get("s", "0"), _GENERAL_FORMAT)
        if number_format.is_date and 1 <= number <= _MAX_DATE_SERIAL:
            return str(from_excel(number, self.epoch).date())
        # A spreadsheet keeps 15 significant digits, so a longer number shows as 1.2e+15.
        return NumericText(f"{number:.15g}".zfill(number_format.padded_length))
