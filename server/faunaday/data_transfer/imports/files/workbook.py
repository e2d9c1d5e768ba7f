import io
import warnings
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import date
from functools import partial

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.cell import range_boundaries
from openpyxl.utils.escape import unescape

from faunaday.core.errors import ApiError, InvalidInputError, UnsupportedMediaTypeError
from faunaday.data_transfer.imports.files.limits import check_column_count, check_unpacked_size
from faunaday.data_transfer.imports.files.rows import (
    NumericText,
    Row,
    RowCollector,
    SheetSource,
    clean_cell,
)
from faunaday.data_transfer.imports.files.workbook_archive import WorkbookArchive

_MAX_ROW_NUMBER = 1_048_576
_WORKBOOK_PATH = "xl/workbook.xml"

# openpyxl warns about each feature of an uploaded file that it could not save again.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def open_workbook(content: bytes) -> list[SheetSource]:
    """A sheet's rows are all of one length, and its date cells become ISO dates."""
    with _translate_errors():
        # This is load_workbook, with an archive that enforces the limits.
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        archive = reader.archive = WorkbookArchive(content)
        if _WORKBOOK_PATH not in archive.namelist():
            raise UnsupportedMediaTypeError(
                "unsupported_spreadsheet", f"The ZIP file has no entry path={_WORKBOOK_PATH}"
            )
        reader.read()
        paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
    collector = RowCollector()

    def read_rows(title: str) -> list[Row]:
        archive.selected_sheet_path = paths_by_title[title]
        with _translate_errors():
            # Some programs state dimensions that omit rows.
            reader.wb[title].reset_dimensions()
            rows = collector.collect_rows(_format_rows(reader.wb[title].iter_rows()))
            _fill_merged_cells(rows, archive.merged_ranges)
        # Merged cells let a small sheet repeat a long text.
        check_unpacked_size(sum(sum(map(len, row.cells)) for row in rows))
        return rows

    return [
        SheetSource(sheet.title, sheet.sheet_state != "visible", partial(read_rows, sheet.title))
        for sheet in reader.wb.worksheets
    ]


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except ApiError:
        raise
    # openpyxl has no error class of its own for invalid content.
    except Exception as error:
        raise InvalidInputError(
            "damaged_workbook",
            f"The XLSX file is unreadable ({type(error).__name__}); "
            "open it in a spreadsheet program and save it again as XLSX or CSV",
        ) from error


def _format_rows(sheet_rows: Iterable[Iterable[ReadOnlyCell]]) -> Iterator[Row]:
    for row_number, cells in zip(range(1, _MAX_ROW_NUMBER + 1), sheet_rows, strict=False):
        if texts := {cell.column: text for cell in cells if (text := _format_cell(cell))}:
            check_column_count(max(texts))
            yield Row(row_number, [texts.get(index + 1, "") for index in range(max(texts))])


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
    column_count = max((len(row.cells) for row in rows), default=0)
    last_rows_by_first_row: dict[int, dict[int, int]] = {}
    for merged_range in merged_ranges:
        column_number, first_row, _, last_row = range_boundaries(merged_range)
        last_rows_by_first_row.setdefault(first_row, {})[column_number - 1] = last_row

    open_ranges: dict[int, tuple[int, str]] = {}
    for row in rows:
        row.cells.extend([""] * (column_count - len(row.cells)))
        for column_index, last_row in last_rows_by_first_row.get(row.number, {}).items():
            if column_index < len(row.cells):
                open_ranges[column_index] = (last_row, row.cells[column_index])
        for column_index, (last_row, text) in open_ranges.items():
            if row.number <= last_row:
                row.cells[column_index] = text
