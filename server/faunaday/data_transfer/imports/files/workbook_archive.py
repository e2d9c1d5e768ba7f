from collections.abc import Iterator
from xml.etree.ElementTree import Element, TreeBuilder, XMLParser
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from defusedxml.ElementTree import iterparse

from faunaday.core.body_limit import MEGABYTE
from faunaday.data_transfer.imports.files.limits import check_unpacked_size

_CHUNK_BYTES = 16 * 1024
# These two bound the memory and the time that one part can take.
_MAX_ELEMENT_BYTES = 8 * MEGABYTE
_MAX_ELEMENT_COUNT = 2_000_000


class WorkbookArchive:
    """Streams the XML parts of an XLSX file. Only the parts that are read count as unpacked."""

    def __init__(self, zip_file: ZipFile) -> None:
        self._zip_file = zip_file
        self._unpacked_bytes = 0

    def open_part(self, path: str, *element_names: str) -> Iterator[Element]:
        """Check the part now, and return an iterator over its named elements."""
        entry = self._zip_file.getinfo(path)
        if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise ValueError(f"path={path} has compress_type={entry.compress_type}")
        self._unpacked_bytes += entry.file_size
        check_unpacked_size(self._unpacked_bytes)
        # A DTD precedes the root element, so the slower defused parser can stop there.
        with self._zip_file.open(path) as part:
            _, root = next(iterparse(part, events=["start"], forbid_dtd=True))
        namespace = root.tag[: root.tag.find("}") + 1]
        return self._iterate_elements(path, [namespace + name for name in element_names])

    def _iterate_elements(self, path: str, tags: list[str]) -> Iterator[Element]:
        # Pruning the growing tree is much faster than handling a parser event for every cell.
        builder = TreeBuilder()
        document = builder.start("document", {})
        parser = XMLParser(target=builder)
        element_count = pending_bytes = 0
        with self._zip_file.open(path) as part:
            while chunk := part.read(_CHUNK_BYTES):
                parser.feed(chunk)
                elements = _remove_closed_elements(document, tags)
                element_count += len(elements)
                pending_bytes = 0 if elements else pending_bytes + len(chunk)
                if pending_bytes > _MAX_ELEMENT_BYTES or element_count > _MAX_ELEMENT_COUNT:
                    raise ValueError(f"path={path} has an oversized element or too many elements")
                yield from elements
        parser.close()
        yield from _find_elements(document, tags)


def _find_elements(document: Element, tags: list[str]) -> list[Element]:
    return [element for tag in tags for element in document.iter(tag)]


def _remove_closed_elements(document: Element, tags: list[str]) -> list[Element]:
    """Prune all but the last children, which may still be open. Return those with one of tags."""
    elements = _find_elements(document, tags)
    last_element = document
    while len(last_element) > 0 and last_element.tag not in tags:
        del last_element[:-1]
        last_element = last_element[0]
    return [element for element in elements if element is not last_element]
