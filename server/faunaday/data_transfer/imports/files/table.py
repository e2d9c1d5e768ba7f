import re
from dataclasses import dataclass
from itertools import islice

from faunaday.core.errors import InvalidInputError
from faunaday.data_transfer.imports.files.delimited import read_delimited_rows
from faunaday.data_transfer.imports.files.limits import (
    MAX_HEADER_LENGTH,
    MAX_LEADING_ROW_COUNT,
    MAX_ROW_COUNT,
    check_row_count,
)
from faunaday.data_transfer.imports.files.rows import Row, has_data_value
from faunaday.data_transfer.imports.files.workbook import read_workbook_rows
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.headers import count_known_headers
from faunaday.data_transfer.imports.report import ImportReport
from faunaday.data_transfer.imports.schemas import ImportProblemCause
from faunaday.data_transfer.imports.values.weights import is_weight_unit

_ZIP_SIGNATURE = b"PK\x03\x04"
_TOTAL_LABEL = re.compile(r"(grand )?(totals?|totale|totali|totaux|summe|gesamt|suma)( \d+)?")


@dataclass(frozen=True)
class Table:
    """Every row has one cell per header. A column without a header has an empty one."""

    headers: list[str]
    rows: list[Row]


def read_table(content: bytes, report: ImportReport) -> Table:
    # A row of dashes is as empty as a blank one.
    rows = [row for row in _read_rows(content) if any(map(fold_text, row.cells))]
    headers: list[str] = []
    header_index = _find_header_index(rows[:MAX_LEADING_ROW_COUNT])
    if header_index is not None:
        for row in rows[:header_index]:
            if not _is_title(row):
                _report_skipped_row(row, report)
        headers = rows[header_index].cells
        # A printed report repeats its header on every page.
        rows = [row for row in rows[header_index:] if row.cells != headers]

    if rows and _is_unit_row(rows[0]):
        units = dict(enumerate(rows.pop(0).cells))
        headers = [f"{text} {units.get(index, '')}".strip() for index, text in enumerate(headers)]
    if rows and _is_totals_row(rows[-1]):
        _report_skipped_row(rows.pop(), report)
    if not rows:
        raise InvalidInputError("empty_spreadsheet", "The file has row_count=0")
    check_row_count(len(rows))
    return _pad_table(headers, rows, report)


def _read_rows(content: bytes) -> list[Row]:
    if content.startswith(_ZIP_SIGNATURE):
        return read_workbook_rows(content)
    rows = list(islice(read_delimited_rows(content), MAX_LEADING_ROW_COUNT + MAX_ROW_COUNT + 1))
    check_row_count(len(rows) - MAX_LEADING_ROW_COUNT)
    return rows


def _find_header_index(rows: list[Row]) -> int | None:
    """Return the row with the most known headers, or else the first wide row if it has no data."""
    if not rows:
        return None
    max_cell_count = max(map(_count_filled_cells, rows))
    header_row = max(rows, key=_score_header_row)
    # Above several columns, a single known word is a title such as "Clients".
    if _score_header_row(header_row) >= min(2, max_cell_count):
        return rows.index(header_row)
    first_wide_row = next(row for row in rows if _count_filled_cells(row) * 2 > max_cell_count)
    return None if has_data_value(first_wide_row.cells) else rows.index(first_wide_row)


def _score_header_row(row: Row) -> int:
    header_count = count_known_headers(row.cells)
    # A data row can hold header words by chance, such as the species "Dog".
    if has_data_value(row.cells) and header_count * 2 <= _count_filled_cells(row):
        return 0
    return header_count


def _count_filled_cells(row: Row) -> int:
    return sum(map(bool, row.cells))


def _is_title(row: Row) -> bool:
    """A title is one text, or a label and its value."""
    return _count_filled_cells(row) <= 2


def _is_unit_row(row: Row) -> bool:
    return all(is_weight_unit(cell) for cell in row.cells if fold_text(cell))


def _is_totals_row(row: Row) -> bool:
    labels = [text for text in map(fold_text, row.cells) if text.strip("0123456789 ")]
    return len(labels) == 1 and _TOTAL_LABEL.fullmatch(labels[0]) is not None


def _report_skipped_row(row: Row, report: ImportReport) -> None:
    text = ", ".join(filter(None, row.cells))
    report.add_problem(row.number, ImportProblemCause.SKIPPED_ROW, text)


def _pad_table(headers: list[str], rows: list[Row], report: ImportReport) -> Table:
    column_count = max(len(headers), max(len(row.cells) for row in rows))
    for row in rows:
        if headers and any(extra_cells := row.cells[len(headers) :]):
            report.add_problem(row.number, ImportProblemCause.EXTRA_CELLS, ", ".join(extra_cells))
        row.cells.extend([""] * (column_count - len(row.cells)))
    labels = [" ".join(header.split())[:MAX_HEADER_LENGTH] for header in headers]
    return Table(labels + [""] * (column_count - len(labels)), rows)
