import threading
from typing import Any

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas

from faunaday.core.text import collapse_whitespace
from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.font_selection import REGULAR_FONT, REPLACEMENT_CHARACTER

PAGE_MARGIN = 42
FOOTER_TOP = 44
_FOOTER_TEXT_TOP = FOOTER_TOP - 7
_HEADER_MARGIN = 16
_FONT_SIZE = 8
_STYLE = typography.NOTE_STYLE.clone("footer", fontSize=_FONT_SIZE, leading=10)
_PAGE_NUMBER_WIDTH = 80
_INCOMPLETE_PAGE_NOTE = f"{REPLACEMENT_CHARACTER} stands for a letter that could not be printed."
# Embedding a font moves a read position that all documents share.
_FONT_LOCK = threading.Lock()

# ASCII85 makes every page and photo a quarter larger, and reportlab encodes it in pure Python.
rl_config.useA85 = False


class PageCanvas(Canvas):  # type: ignore[misc]  # reportlab has no type annotations
    """Ends every page with footer_text and "Page 1 of 3", and starts later ones with header_text.

    Each page refers to a PDF form that is defined on saving, when the page count is known.
    """

    def __init__(self, *arguments: Any, header_text: str, footer_text: str, **options: Any) -> None:
        super().__init__(*arguments, **options)
        page_width, self._page_height = options["pagesize"]
        self._right_edge = page_width - PAGE_MARGIN
        self._header_text = header_text
        self._footer_text = footer_text
        self._incomplete_page_numbers: set[int] = set()

    def mark_page_incomplete(self) -> None:
        self._incomplete_page_numbers.add(self.getPageNumber())

    def showPage(self) -> None:  # noqa: N802 (overrides reportlab's method)
        self.doForm(f"margins{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"margins{page_number}")
            if page_number > 1:
                self._draw_text(self._header_text, top=self._page_height - _HEADER_MARGIN)
            self._draw_footer(page_number, page_count)
            self.endForm()
        with _FONT_LOCK:
            super().save()

    def _draw_footer(self, page_number: int, page_count: int) -> None:
        self.setStrokeColor(typography.BORDER_COLOR)
        self.setLineWidth(0.6)
        self.line(PAGE_MARGIN, FOOTER_TOP, self._right_edge, FOOTER_TOP)
        text = self._footer_text
        if page_number in self._incomplete_page_numbers:
            text = f"{_INCOMPLETE_PAGE_NOTE} {text}"
        self._draw_text(text, top=_FOOTER_TEXT_TOP)
        self.setFillColor(typography.MUTED_COLOR)
        self.setFont(REGULAR_FONT, _FONT_SIZE)
        page_label = f"Page {page_number} of {page_count}"
        self.drawRightString(self._right_edge, _FOOTER_TEXT_TOP - _FONT_SIZE, page_label)

    def _draw_text(self, text: str, *, top: float) -> None:
        paragraph = typography.create_paragraph(collapse_whitespace(text), _STYLE)
        _, height = paragraph.wrap(self._right_edge - PAGE_MARGIN - _PAGE_NUMBER_WIDTH, top)
        paragraph.drawOn(self, PAGE_MARGIN, top - height)
