from faunaday.core.body_limit import MEGABYTE
from faunaday.core.errors import ContentTooLargeError, InvalidInputError

MAX_FILE_BYTES = 20 * MEGABYTE
MAX_UNPACKED_BYTES = 100 * MEGABYTE
MAX_XML_ELEMENT_COUNT = 5_000_000
MAX_XML_MEMORY_BYTES = 180 * MEGABYTE
# The memory of the cells that are read, and likewise that of the notes made from them.
MAX_DATA_BYTES = 100 * MEGABYTE
MAX_SHEET_COUNT = 100
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
MAX_TOTAL_COLUMN_COUNT = 1000
MAX_HEADER_LENGTH = 80
# A row can list several animals in one cell.
MAX_ANIMAL_COUNT = 2 * MAX_ROW_COUNT
# The header is one of this many non-empty rows at the top of the file.
MAX_LEADING_ROW_COUNT = 30


def check_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ContentTooLargeError(
            "content_too_large", f"The file exceeds max_bytes={MAX_FILE_BYTES} (20 MB)"
        )


def check_unpacked_size(byte_count: int) -> None:
    if byte_count > MAX_UNPACKED_BYTES:
        raise ContentTooLargeError(
            "workbook_too_large",
            f"The workbook exceeds max_unpacked_bytes={MAX_UNPACKED_BYTES} (100 MB)",
        )


def check_xml_size(element_count: int, memory_bytes: int) -> None:
    if element_count > MAX_XML_ELEMENT_COUNT or memory_bytes > MAX_XML_MEMORY_BYTES:
        raise ContentTooLargeError(
            "workbook_too_large",
            f"The workbook exceeds max_element_count={MAX_XML_ELEMENT_COUNT} "
            f"or max_memory_bytes={MAX_XML_MEMORY_BYTES}",
        )


def check_data_size(byte_count: int) -> None:
    if byte_count > MAX_DATA_BYTES:
        raise InvalidInputError(
            "too_much_data", f"The file exceeds max_data_bytes={MAX_DATA_BYTES}"
        )


def check_sheet_totals(sheet_count: int, column_count: int) -> None:
    if sheet_count > MAX_SHEET_COUNT or column_count > MAX_TOTAL_COLUMN_COUNT:
        raise InvalidInputError(
            "too_much_data",
            f"The workbook exceeds max_sheet_count={MAX_SHEET_COUNT} "
            f"or max_total_column_count={MAX_TOTAL_COLUMN_COUNT}",
        )


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InvalidInputError("too_many_rows", f"The file exceeds max_row_count={MAX_ROW_COUNT}")


def check_column_count(column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        raise InvalidInputError(
            "too_many_columns", f"The file exceeds max_column_count={MAX_COLUMN_COUNT}"
        )


def check_animal_count(animal_count: int) -> None:
    if animal_count > MAX_ANIMAL_COUNT:
        raise InvalidInputError(
            "too_many_animals", f"The file exceeds max_animal_count={MAX_ANIMAL_COUNT}"
        )
