from contextlib import suppress
from typing import IO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic_core import to_json

from faunaday.config import Settings
from faunaday.core.time import get_current_time
from faunaday.data_transfer.exports.client_sheet import build_client_sheet
from faunaday.data_transfer.exports.collection_sheets import build_collection_sheets
from faunaday.data_transfer.exports.lookups import load_lookups
from faunaday.data_transfer.exports.media_files import list_media_files
from faunaday.data_transfer.exports.register_sheet import build_register_sheet
from faunaday.data_transfer.exports.source import ExportSource
from faunaday.infrastructure.documents.spreadsheet import (
    Sheet,
    SpreadsheetWriter,
    open_spreadsheet_writer,
)

WORKBOOK_PATH = "Records.xlsx"
LOGO_PATH = "Logo.jpg"


def write_archive(source: ExportSource, settings: Settings, output: IO[bytes]) -> None:
    """Write the whole export as a ZIP file. output need not be seekable."""
    with ZipFile(output, "w", strict_timestamps=False) as archive:
        with open_spreadsheet_writer() as writer:
            # This sheet needs no lookups, so the response starts before they are loaded.
            _write_sheet(build_client_sheet(source), writer, archive)
            lookups = load_lookups(source)
            media_files = list_media_files(source, settings, lookups)
            media_paths = {file.media_id: file.archive_path for file in media_files}
            for sheet in build_collection_sheets(source, lookups, media_paths):
                _write_sheet(sheet, writer, archive)
            _write_sheet(build_register_sheet(source, lookups), writer, archive)
            with _open_entry(archive, WORKBOOK_PATH, ZIP_STORED) as entry:
                writer.save_workbook(entry)

        if logo_content := source.fetch_logo():
            archive.writestr(LOGO_PATH, logo_content)
        for media_file in media_files:
            # A member may have deleted the file since it was listed.
            with suppress(FileNotFoundError):
                archive.write(media_file.source_path, media_file.archive_path)


def _write_sheet(sheet: Sheet, writer: SpreadsheetWriter, archive: ZipFile) -> None:
    """Write each row to the workbook and to a JSON Lines entry.

    The workbook is sent only when it is complete. Streaming the entry in the same pass prevents
    the client's idle timeout.
    """
    titles = [column.title for column in sheet.columns]
    writer.start_sheet(sheet.title, sheet.columns)
    with _open_entry(archive, f"JSON/{sheet.title}.jsonl", ZIP_DEFLATED) as entry:
        for row in sheet.rows:
            writer.append_row(row)
            entry.write(to_json(dict(zip(titles, row, strict=True))) + b"\n")


def _open_entry(archive: ZipFile, path: str, compress_type: int) -> IO[bytes]:
    entry = ZipInfo(path, get_current_time().timetuple()[:6])
    entry.compress_type = compress_type
    return archive.open(entry, "w", force_zip64=True)
