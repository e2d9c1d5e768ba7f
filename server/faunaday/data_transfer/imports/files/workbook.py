import io
import warnings
from collections.abc import Iterable, Iterator
from datetime import date

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.cell import range_boundaries
from openpyxl.utils.escape import unescape

from faunaday.core.errors import ApiError, InvalidInputError, UnsupportedMediaTypeError
from faunaday.data_transfer.imports.files.limits import (
    MAX_LEADING_ROW_COUNT,
    check_column_count,
    check_row_count,
    check_unpacked_size,
)
from faunaday.data_transfer.imports.files.rows import NumericText, Row, clean_cell
from faunaday.data_transfer.imports.files.workbook_archive import WorkbookArchive
from faunaday.data_transfer.imports.headers import count_known_headers

_MAX_SHEET_COUNT = 10
_MAX_ROW_NUMBER = 1_048_576
_WORKBOOK_PATH = "xl/workbook.xml"

# openpyxl warns about each feature of an uploaded file that it could not save again.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_workbook_rows(content: bytes) -> list[Row]:
    """Return the non-empty rows, all of one length. Date cells become ISO dates."""
    try:
        rows = _select_sheet(_read_visible_sheets(content))
    except ApiError:
        raise
    # openpyxl has no error class of its own for invalid content.
    except Exception as error:
        raise InvalidInputError(
            "damaged_workbook",
            f"The XLSX file is unreadable ({type(error).__name__}); "
            "open it in a spreadsheet program and save it again as XLSX or CSV",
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


def _read_visible_sheets(content: bytes) -> Iterator[list[Row]]:
    # This is load_workbook, with an archive that enforces the limits.
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    archive = reader.archive = WorkbookArchive(content)
    if _WORKBOOK_PATH not in archive.namelist():
        raise UnsupportedMediaTypeError(
            "unsupported_spreadsheet", f"The ZIP file has no entry path={_WORKBOOK_PATH}"
        )
    reader.read()
    paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
    for sheet in reader.wb.worksheets[:_MAX_SHEET_COUNT]:
        if sheet.sheet_state == "visible":
            archive.selected_sheet_path = paths_by_title[sheet.title]
            # Some programs state dimensions that omit rows.
            sheet.reset_dimensions()
            rows = _read_rows(sheet.iter_rows())
            _fill_merged_cells(rows, archive.merged_ranges)
            yield rows


def _read_rows(sheet_rows: Iterable[Iterable[ReadOnlyCell]]) -> list[Row]:
    rows = []
    for row_number, cells in zip(range(1, _MAX_ROW_NUMBER + 1), sheet_rows, strict=False):
        texts = {cell.column: text for cell in cells if (text := _format_cell(cell))}
        if texts:
            check_column_count(max(texts))
            rows.append(Row(row_number, [texts.get(index + 1, "") for index in range(max(texts))]))
            check_row_count(len(rows) - MAX_LEADING_ROW_COUNT)

    column_count = max((len(row.cells) for row in rows), default=0)
    for row in rows:
        row.cells.extend([""] * (column_count - len(row.cells)))
    return rows


def _format_cell(cell: ReadOnlyCell) -> str:
    """Return the cell's text. For a formula, that is its stored result."""
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, bool):
        return str(value).upper()
    if isinstance(value, date):
        return value.isoformat()[:10]
    if isinstance(value, int | float):
        # A format such as 00000000000 shows a phone number's leading zero, which is not stored.
        number_format = cell.number_format[:255]
        padded_length = 0 if number_format.strip("0\\ -") else number_format.count("0")
        # A spreadsheet keeps 15 significant digits, so a longer number shows as 1.2e+15.
        return NumericText(f"{value:.15g}".zfill(padded_length))
    return clean_cell(unescape(str(value)))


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
