import shutil
from collections.abc import Iterator, Sequence
from contextlib import suppress
from dataclasses import replace
from itertools import islice
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic_core import to_json

from faunaday.config import Settings
from faunaday.core.time import get_current_time
from faunaday.data_transfer.exports.client_sheet import build_client_sheet
from faunaday.data_transfer.exports.collection_sheets import build_collection_sheets
from faunaday.data_transfer.exports.lookups import load_lookups
from faunaday.data_transfer.exports.media_files import list_media_files
from faunaday.data_transfer.exports.source import PAGE_SIZE, ExportSource
from faunaday.infrastructure.documents.sheet_rows import CellValue
from faunaday.infrastructure.documents.spreadsheet import Sheet, write_spreadsheet

WORKBOOK_PATH = "Records.xlsx"


def write_archive(source: ExportSource, settings: Settings, output: IO[bytes]) -> None:
    """Write the whole export as a ZIP file. output need not be seekable."""
    lookups = load_lookups(source)
    media_files = list_media_files(source, settings, lookups)
    media_paths = {media_file.media_id: media_file.archive_path for media_file in media_files}
    sheets = [build_client_sheet(source), *build_collection_sheets(source, lookups, media_paths)]

    with ZipFile(output, "w", strict_timestamps=False) as archive, TemporaryFile() as workbook:
        write_spreadsheet(
            [replace(sheet, rows=_copy_rows_as_json(sheet, archive)) for sheet in sheets], workbook
        )
        workbook.seek(0)
        with _open_entry(archive, WORKBOOK_PATH, ZIP_STORED) as entry:
            shutil.copyfileobj(workbook, entry)

        for media_file in media_files:
            # A member may have deleted the file since it was listed.
            with suppress(FileNotFoundError):
                archive.write(media_file.source_path, media_file.archive_path)


def _copy_rows_as_json(sheet: Sheet, archive: ZipFile) -> Iterator[Sequence[CellValue]]:
    """Yield the sheet's rows, and also write each to a JSON Lines entry for other software.

    A workbook can be sent only when it is complete. Until then these entries keep bytes flowing,
    so the app's stall timeout does not abort a large export.
    """
    titles = [column.title for column in sheet.columns]
    rows = iter(sheet.rows)
    with _open_entry(archive, f"JSON/{sheet.title}.jsonl", ZIP_DEFLATED) as entry:
        # Each write calls the compressor, so it gets a page of rows at a time.
        while page := list(islice(rows, PAGE_SIZE)):
            lines = [to_json(dict(zip(titles, row, strict=True))) + b"\n" for row in page]
            entry.write(b"".join(lines))
            yield from page


def _open_entry(archive: ZipFile, path: str, compress_type: int) -> IO[bytes]:
    entry = ZipInfo(path, get_current_time().timetuple()[:6])
    entry.compress_type = compress_type
    return archive.open(entry, "w", force_zip64=True)
