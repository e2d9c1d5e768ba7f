import csv
import io
from collections.abc import Iterator
from functools import lru_cache
from itertools import islice

from charset_normalizer import from_bytes

from faunaday.core.errors import InvalidFieldError, UnsupportedMediaTypeError
from faunaday.data_transfer.imports.files.limits import (
    MAX_COLUMN_COUNT,
    MAX_LEADING_ROW_COUNT,
    check_column_count,
)
from faunaday.data_transfer.imports.files.rows import Row, clean_cell, has_data_value
from faunaday.data_transfer.imports.headers import count_known_headers

_DELIMITERS = ",;\t|"
_SAMPLE_LENGTH = 32_000
_CELL_CACHE_SIZE = 50_000


def read_delimited_rows(content: bytes) -> Iterator[Row]:
    """Yield the non-empty rows of a CSV or TSV file."""
    text = _decode_text(content)
    delimiter = max(_DELIMITERS, key=lambda candidate: _score_delimiter(text, candidate))
    # StringIO would copy the text at four bytes a character.
    lines = io.TextIOWrapper(io.BytesIO(text.encode()), encoding="utf-8")
    # Without strict, an unclosed quote would silently absorb every following row.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    # Equal cells share one string, which saves most of the memory of a wide file.
    clean_repeated_cell = lru_cache(_CELL_CACHE_SIZE)(clean_cell)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            if not any(raw_cells):
                continue
            if any(raw_cells[MAX_COLUMN_COUNT:]):
                check_column_count(len(raw_cells))
            cells = list(map(clean_repeated_cell, raw_cells[:MAX_COLUMN_COUNT]))
            if any(cells):
                yield Row(row_number, cells)
    except csv.Error as error:
        raise InvalidFieldError(
            f"rows.{row_number + 1}",
            f"row_number={row_number + 1} has an unbalanced quote or an oversized cell: {error}",
            code="malformed_row",
        ) from error


def _decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise UnsupportedMediaTypeError(
            "unsupported_spreadsheet", "The file is not XLSX, or UTF-8, UTF-16 or cp1252 text"
        )
    return str(match)


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int, int]:
    """Rank by the headers that the delimiter reveals, then by the rows and cells that it splits."""
    sample = io.StringIO(text[:_SAMPLE_LENGTH], newline=None)
    reader = csv.reader(sample, delimiter=delimiter, skipinitialspace=True)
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
