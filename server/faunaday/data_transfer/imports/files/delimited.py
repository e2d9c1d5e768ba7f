import csv
import io
from collections.abc import Iterator
from itertools import islice

from faunaday.core.errors import InvalidFieldError
from faunaday.data_transfer.imports.files.limits import (
    MAX_COLUMN_COUNT,
    MAX_LEADING_ROW_COUNT,
    check_column_count,
)
from faunaday.data_transfer.imports.files.rows import Row, clean_cell, has_data_value
from faunaday.data_transfer.imports.headers import count_known_headers

_DELIMITERS = ",;\t|"
_SAMPLE_LENGTH = 32_000
_MAX_ROW_LENGTH = 1_000_000


def read_delimited_rows(content: bytes, encoding: str) -> Iterator[Row]:
    """Yield the non-empty rows of a CSV or TSV file."""
    file = io.TextIOWrapper(io.BytesIO(content), encoding=encoding)
    sample = file.read(_SAMPLE_LENGTH)
    delimiter = max(_DELIMITERS, key=lambda candidate: _score_delimiter(sample, candidate))
    file.seek(0)
    row_number = row_length = 0

    def read_lines() -> Iterator[str]:
        nonlocal row_length
        while line := file.readline(_MAX_ROW_LENGTH + 1):
            row_length += len(line)
            if row_length > _MAX_ROW_LENGTH:
                raise csv.Error(f"the row exceeds max_length={_MAX_ROW_LENGTH}")
            yield line

    # Without strict, an unclosed quote would silently absorb every following row.
    reader = csv.reader(read_lines(), delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            row_length = 0
            if not any(raw_cells):
                continue
            if any(raw_cells[MAX_COLUMN_COUNT:]):
                check_column_count(len(raw_cells))
            cells = list(map(clean_cell, raw_cells[:MAX_COLUMN_COUNT]))
            if any(cells):
                yield Row(row_number, cells)
    except csv.Error as error:
        raise InvalidFieldError(
            f"rows.{row_number + 1}",
            f"row_number={row_number + 1} has an unbalanced quote or an oversized cell: {error}",
            code="malformed_row",
        ) from error


def _score_delimiter(sample: str, delimiter: str) -> tuple[int, int, int]:
    """Rank by the headers that the delimiter reveals, then by the rows and cells that it splits."""
    reader = csv.reader(io.StringIO(sample), delimiter=delimiter, skipinitialspace=True)
    rows = list(islice(filter(any, reader), MAX_LEADING_ROW_COUNT))
    header_cells = max(rows, key=count_known_headers, default=[])
    # Header matching ignores punctuation, but ";Phone" shows that another delimiter is in use.
    header_count = count_known_headers([cell for cell in header_cells if cell[:1] not in ",;|"])
    split_row_count = sum(len(cells) > 1 for cells in rows)
    has_only_names = all(len(cells) <= 2 and not has_data_value(cells) for cells in rows)
    if header_count == len(header_cells) == 1 and has_only_names:
        # In a single column, a comma is part of a value such as "Clarke, Hannah".
        return header_count, -split_row_count, 0
    return header_count, split_row_count, sum(map(len, rows))
