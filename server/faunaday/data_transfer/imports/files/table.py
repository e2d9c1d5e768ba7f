import re
from dataclasses import dataclass

from faunaday.core.text import collapse_whitespace
from faunaday.data_transfer.imports.files.delimited import read_delimited_rows
from faunaday.data_transfer.imports.files.limits import MAX_HEADER_LENGTH, MAX_LEADING_ROW_COUNT
from faunaday.data_transfer.imports.files.rows import Row, RowCollector, SheetSource, has_data_value
from faunaday.data_transfer.imports.files.workbook import open_workbook
from faunaday.data_transfer.imports.folding import fold_text
from faunaday.data_transfer.imports.headers import count_known_headers
from faunaday.data_transfer.imports.schemas import ImportProblemCause
from faunaday.data_transfer.imports.values.weights import is_weight_unit

_ZIP_SIGNATURE = b"PK\x03\x04"
_TOTAL_LABEL = re.compile(
    r"(grand |sub ?)?(totals?|total[ei]|totaux|totaal|sum|summe|gesamt(summe)?|suma|count|average)"
    r"([ \d]+(of )?(clients|customers|owners|pets|animals|patients|dogs|cats|horses|records|rows"
    r"|weight))?[ \d]*"
)
# A sum may have an exponent, a unit or a noun: "1.998E+15", "16 kg", "2 pets".
_TOTAL_VALUE = re.compile(r"[^\w@]{0,3}\d[\d.,' ]*(e\+?\d+)?[^\d@]{0,12}|\W*|#.*", re.IGNORECASE)


@dataclass(frozen=True)
class Table:
    """Every row has one cell per header. A column without a header has an empty one."""

    name: str
    headers: list[str]
    rows: list[Row]
    # Rows that were left out, and the surplus cells of rows that are longer than the header.
    irregular_rows: list[tuple[Row, ImportProblemCause]]


def is_workbook(content: bytes) -> bool:
    return content.startswith(_ZIP_SIGNATURE)


def open_sheets(content: bytes, encoding: str) -> list[SheetSource]:
    if is_workbook(content):
        return open_workbook(content)
    rows = read_delimited_rows(content, encoding)
    return [SheetSource("", is_hidden=False, read_rows=lambda: RowCollector().collect_rows(rows))]


def build_table(name: str, rows: list[Row]) -> Table | None:
    """Separate the header from the data. Return None if there is no data."""
    # A row of dashes is as empty as a blank one.
    rows = [row for row in rows if any(map(fold_text, row.cells))]
    headers: list[str] = []
    skipped_rows = []
    header_index = _find_header_index(rows[:MAX_LEADING_ROW_COUNT])
    if header_index is not None:
        skipped_rows = [row for row in rows[:header_index] if not _is_title(row)]
        headers = rows[header_index].cells
        # A printed report repeats its header on every page.
        rows = [row for row in rows[header_index:] if row.cells != headers]
    if rows and _is_unit_row(rows[0]):
        units = dict(enumerate(rows.pop(0).cells))
        headers = [f"{text} {units.get(index, '')}".strip() for index, text in enumerate(headers)]

    data_rows: list[Row] = []
    for row in rows:
        (skipped_rows if _is_totals_row(row) else data_rows).append(row)
    if not data_rows:
        return None
    irregular_rows = [(row, ImportProblemCause.SKIPPED_ROW) for row in skipped_rows]
    column_count = max(len(headers), max(len(row.cells) for row in data_rows))
    for row in data_rows:
        if headers and any(extra_cells := row.cells[len(headers) :]):
            irregular_rows.append((Row(row.number, extra_cells), ImportProblemCause.EXTRA_CELLS))
        row.cells.extend([""] * (column_count - len(row.cells)))
    labels = [collapse_whitespace(header)[:MAX_HEADER_LENGTH] for header in headers]
    return Table(name, labels + [""] * (column_count - len(labels)), data_rows, irregular_rows)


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
    labels = (cell for cell in row.cells if not _TOTAL_VALUE.fullmatch(cell[:MAX_HEADER_LENGTH]))
    return bool(
        _TOTAL_LABEL.fullmatch(fold_text(next(labels, "")[:MAX_HEADER_LENGTH]))
    ) and not any(labels)
