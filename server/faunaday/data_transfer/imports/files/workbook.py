"""Reads the values of one sheet of an XLSX file.

openpyxl's reader is not used: on MAX_ROW_COUNT rows, it alone takes most of the request timeout.
"""

import io
import posixpath
import zlib
from collections.abc import Iterable, Iterator
from xml.etree.ElementTree import Element, ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl.utils.cell import column_index_from_string, range_boundaries
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from faunaday.core.errors import InvalidInputError, UnsupportedMediaTypeError
from faunaday.data_transfer.imports.files.limits import (
    MAX_LEADING_ROW_COUNT,
    check_column_count,
    check_row_count,
    check_unpacked_size,
)
from faunaday.data_transfer.imports.files.rows import Row
from faunaday.data_transfer.imports.files.workbook_archive import WorkbookArchive
from faunaday.data_transfer.imports.files.workbook_cells import (
    CellDecoder,
    read_number_formats,
    read_string,
)
from faunaday.data_transfer.imports.headers import count_known_headers

_MAX_SHEET_COUNT = 10
_WORKBOOK_PATH = "xl/workbook.xml"
_RELATIONSHIPS_PATH = "xl/_rels/workbook.xml.rels"
_CORRUPTION_ERRORS = (
    ArithmeticError,
    BadZipFile,
    EOFError,
    LookupError,
    ParseError,
    RuntimeError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_workbook_rows(content: bytes) -> list[Row]:
    """Return the non-empty rows, all of one length. Date cells become ISO dates."""
    try:
        with ZipFile(io.BytesIO(content)) as zip_file:
            if _WORKBOOK_PATH not in zip_file.namelist():
                raise UnsupportedMediaTypeError(
                    "unsupported_spreadsheet", f"The ZIP file has no entry path={_WORKBOOK_PATH}"
                )
            rows = _select_sheet(_read_visible_sheets(WorkbookArchive(zip_file)))
    except _CORRUPTION_ERRORS as error:
        raise InvalidInputError(
            "damaged_workbook", f"The XLSX file is corrupt: {type(error).__name__}"
        ) from error
    # Shared strings and merged cells let a small sheet repeat a long text.
    check_unpacked_size(sum(sum(map(len, row.cells)) for row in rows))
    return rows


def _select_sheet(sheets: Iterable[list[Row]]) -> list[Row]:
    """Return the first sheet that has known headers, or else the longest. A cover has neither."""
    longest_sheet: list[Row] = []
    for rows in sheets:
        if any(count_known_headers(row.cells) > 1 for row in rows[:MAX_LEADING_ROW_COUNT]):
            return rows
        longest_sheet = max(longest_sheet, rows, key=len)
    return longest_sheet


def _read_visible_sheets(archive: WorkbookArchive) -> Iterator[list[Row]]:
    paths_by_id, paths_by_type = {}, {}
    for relationship in archive.open_part(_RELATIONSHIPS_PATH, "Relationship"):
        path = posixpath.join("xl", relationship.attrib["Target"]).lstrip("/")
        paths_by_id[relationship.attrib["Id"]] = path
        paths_by_type[posixpath.basename(relationship.attrib["Type"])] = path

    epoch = WINDOWS_EPOCH
    sheet_ids: list[str] = []
    for element in archive.open_part(_WORKBOOK_PATH, "workbookPr", "sheet"):
        if element.get("date1904") in ("1", "true"):
            epoch = MAC_EPOCH
        if element.get("state", "visible") == "visible":
            sheet_ids += [value for name, value in element.items() if name.endswith("}id")]

    shared_strings, number_formats = [], {}
    if strings_path := paths_by_type.get("sharedStrings"):
        shared_strings = [read_string(item) for item in archive.open_part(strings_path, "si")]
    if styles_path := paths_by_type.get("styles"):
        number_formats = read_number_formats(archive.open_part(styles_path, "numFmts", "cellXfs"))
    decoder = CellDecoder(shared_strings, number_formats, epoch)
    for sheet_id in sheet_ids[:_MAX_SHEET_COUNT]:
        yield _read_sheet(archive.open_part(paths_by_id[sheet_id], "row", "mergeCell"), decoder)


def _read_sheet(elements: Iterable[Element], decoder: CellDecoder) -> list[Row]:
    rows: list[Row] = []
    merged_ranges = []
    row_number = 0
    for element in elements:
        if element.tag.endswith("}mergeCell"):
            merged_ranges.append(element.attrib["ref"])
            continue
        row_number = int(element.get("r", row_number + 1))
        if cells := _read_cells(element, decoder):
            rows.append(Row(row_number, cells))
            check_row_count(len(rows) - MAX_LEADING_ROW_COUNT)

    column_count = max((len(row.cells) for row in rows), default=0)
    for row in rows:
        row.cells.extend([""] * (column_count - len(row.cells)))
    _fill_merged_cells(rows, merged_ranges)
    return rows


def _read_cells(row_element: Element, decoder: CellDecoder) -> list[str]:
    cells: list[str] = []
    column_number = 0
    for cell in row_element:
        column_letters = cell.get("r", "").rstrip("0123456789")
        column_number = (
            column_index_from_string(column_letters) if column_letters else column_number + 1
        )
        if text := decoder.decode_cell(cell):
            if column_number > len(cells) + 1:
                cells += [""] * (column_number - len(cells) - 1)
            cells.append(text)
    check_column_count(len(cells))
    return cells


def _fill_merged_cells(rows: list[Row], merged_ranges: list[str]) -> None:
    """Repeat a value down its merged range, as for an owner who spans several animals' rows."""
    last_rows_by_first_row: dict[int, dict[int, int]] = {}
    for merged_range in merged_ranges:
        column_number, first_row, _, last_row = range_boundaries(merged_range)
        last_rows_by_first_row.setdefault(first_row, {})[column_number - 1] = last_row

    open_ranges: dict[int, tuple[int, str]] = {}
    for row in rows:
        for column_index, last_row in last_rows_by_first_row.get(row.number, {}).items():
            if column_index < len(row.cells):
                open_ranges[column_index] = (last_row, row.cells[column_index])
        for column_index, (last_row, text) in open_ranges.items():
            if row.number <= last_row:
                row.cells[column_index] = text
