import io
import re
from typing import IO, Any
from xml.parsers import expat
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from openpyxl.xml.constants import SHEET_MAIN_NS

from faunaday.core.body_limit import MEGABYTE
from faunaday.data_transfer.imports.files.limits import check_unpacked_size, check_xml_size

_MAX_DEPTH = 32
_MAX_REWRITTEN_BYTES = 16 * MEGABYTE
# Estimates of openpyxl's memory for an attribute or a data element, and for any other element.
_DATA_NODE_BYTES = 100
_OBJECT_BYTES = 1000
_DATA_TAGS = {f"{SHEET_MAIN_NS} {name}" for name in ("row", "c", "v", "f", "is", "si", "r", "t")}
_ROW_TAG = f"{SHEET_MAIN_NS} row"
_MERGED_RANGE_TAG = f"{SHEET_MAIN_NS} mergeCell"
_SHEET_PATH = re.compile(r"xl/worksheets/[^/]+")
# The standard allows a boolean to be spelt "true", but openpyxl reads only 0 and 1.
_SPELT_BOOLEAN_TYPE = re.compile(rb't="b"(?=[^<>]{0,80}>\s*<(?:\w+:)?v>[tf])')


class WorkbookArchive(ZipFile):
    """An XLSX file that checks each part that openpyxl opens, because openpyxl has no limits."""

    def __init__(self, content: bytes) -> None:
        super().__init__(io.BytesIO(content))
        self.selected_sheet_path = ""
        # Those of the last part opened. openpyxl's read-only mode omits them.
        self.merged_ranges: list[str] = []
        self._unpacked_bytes = self._retained_bytes = self._element_count = 0
        self._retained_bytes_by_depth: list[int] = []

    def open(self, name: Any, *_arguments: Any, **_options: Any) -> IO[bytes]:
        is_selected_sheet = name == self.selected_sheet_path
        if _SHEET_PATH.fullmatch(name) and not is_selected_sheet:
            # Loading would otherwise parse every sheet that states no dimensions.
            return io.BytesIO(b"<worksheet/>")
        entry = self.getinfo(name)
        if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise ValueError(f"path={name} has compress_type={entry.compress_type}")
        self._unpacked_bytes += entry.file_size
        check_unpacked_size(self._unpacked_bytes)
        with super().open(entry) as part:
            self._scan_part(part, releases_rows=is_selected_sheet)
        if entry.file_size > _MAX_REWRITTEN_BYTES:
            return super().open(entry)
        with super().open(entry) as part:
            return io.BytesIO(_SPELT_BOOLEAN_TYPE.sub(b't="str"', part.read()))

    def _scan_part(self, part: IO[bytes], *, releases_rows: bool) -> None:
        self.merged_ranges = []
        parser = expat.ParserCreate(namespace_separator=" ")
        parser.StartDoctypeDeclHandler = _reject_doctype
        parser.StartElementHandler = self._start_element
        parser.EndElementHandler = lambda tag: self._end_element(tag, releases_rows)
        while chunk := part.read(MEGABYTE):
            previous_element_count = self._element_count
            parser.Parse(chunk)
            if len(chunk) == MEGABYTE and self._element_count == previous_element_count:
                raise ValueError(f"An element exceeds max_bytes={MEGABYTE}")
            self._retained_bytes += 0 if releases_rows else 3 * len(chunk)
            check_xml_size(self._element_count, self._retained_bytes)

    def _start_element(self, tag: str, attributes: dict[str, str]) -> None:
        if tag == _MERGED_RANGE_TAG:
            self.merged_ranges.append(attributes["ref"])
        self._element_count += 1
        self._retained_bytes += _DATA_NODE_BYTES if tag in _DATA_TAGS else _OBJECT_BYTES
        self._retained_bytes += _DATA_NODE_BYTES * len(attributes)
        self._retained_bytes_by_depth.append(self._retained_bytes)
        if len(self._retained_bytes_by_depth) > _MAX_DEPTH:
            raise ValueError(f"Element nesting exceeds max_depth={_MAX_DEPTH}")

    def _end_element(self, tag: str, releases_rows: bool) -> None:
        retained_bytes_at_start = self._retained_bytes_by_depth.pop()
        if releases_rows and tag == _ROW_TAG:
            self._retained_bytes = retained_bytes_at_start


def _reject_doctype(name: str, *_identifiers: object) -> None:
    raise ValueError(f"The part declares doctype={name}")
