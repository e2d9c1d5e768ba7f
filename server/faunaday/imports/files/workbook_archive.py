from collections.abc import Iterator
from xml.etree.ElementTree import Element, XMLPullParser
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from defusedxml.ElementTree import iterparse

from faunaday.core.body_limit import MEGABYTE
from faunaday.imports.files.limits import check_unpacked_size

_CHUNK_BYTES = 16 * 1024
# These two bound the memory that one part can occupy as a tree.
_MAX_ELEMENT_BYTES = 8 * MEGABYTE
_MAX_ELEMENT_COUNT = 2_000_000


class WorkbookArchive:
    """Streams the XML parts of an XLSX file. Only the parts that are read count as unpacked."""

    def __init__(self, zip_file: ZipFile) -> None:
        self._zip_file = zip_file
        self._unpacked_bytes = 0

    def open_part(self, path: str, *element_names: str) -> Iterator[Element]:
        """Check the part now, and return its named elements. Each is valid until the next."""
        entry = self._zip_file.getinfo(path)
        if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise ValueError(f"path={path} has compress_type={entry.compress_type}")
        self._unpacked_bytes += entry.file_size
        check_unpacked_size(self._unpacked_bytes)
        # A DTD precedes the root element, so the slower defused parser can stop there.
        with self._zip_file.open(path) as part:
            next(iterparse(part, events=["start"], forbid_dtd=True))
        return self._iterate_elements(path, tuple("}" + name for name in element_names))

    def _iterate_elements(self, path: str, tag_suffixes: tuple[str, ...]) -> Iterator[Element]:
        parser: XMLPullParser[Element] = XMLPullParser()
        element_count = pending_bytes = 0
        with self._zip_file.open(path) as part:
            while chunk := part.read(_CHUNK_BYTES):
                pending_bytes += len(chunk)
                if pending_bytes > _MAX_ELEMENT_BYTES or element_count > _MAX_ELEMENT_COUNT:
                    raise ValueError(f"path={path} has an oversized element or too many elements")
                parser.feed(chunk)
                for event in parser.read_events():
                    element = event[-1]
                    if isinstance(element, Element) and element.tag.endswith(tag_suffixes):
                        yield element
                        element.clear()
                        element_count += 1
                        pending_bytes = 0
        parser.close()
