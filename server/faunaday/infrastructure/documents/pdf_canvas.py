import threading
from typing import Any

from reportlab import rl_config
from reportlab.pdfgen.canvas import Canvas

from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.font_selection import REGULAR_FONT

PAGE_MARGIN = 42
_FOOTER_BASELINE = 26
_FOOTER_FONT_SIZE = 8
_FOOTER_STYLE = typography.NOTE_STYLE.clone(
    "footer", fontSize=_FOOTER_FONT_SIZE, leading=_FOOTER_FONT_SIZE
)
_PAGE_NUMBER_WIDTH = 100
# Embedding a font moves a read position that all documents share.
_FONT_LOCK = threading.Lock()

# ASCII85 makes every page and photo a quarter larger, and reportlab encodes it in pure Python.
rl_config.useA85 = False


class FooterCanvas(Canvas):  # type: ignore[misc]  # reportlab has no type annotations
    """Ends every page with footer_text and "Page 1 of 3".

    Each page refers to a PDF form that is defined on saving, when the page count is known.
    """

    def __init__(
        self, *arguments: Any, footer_text: str, page_width: float, **options: Any
    ) -> None:
        super().__init__(*arguments, **options)
        self._footer_right = page_width - PAGE_MARGIN
        max_width = self._footer_right - PAGE_MARGIN - _PAGE_NUMBER_WIDTH
        while typography.measure_text(footer_text, REGULAR_FONT, _FOOTER_FONT_SIZE) > max_width:
            footer_text = footer_text[:-2] + "…"
        self._footer = typography.create_paragraph(footer_text, _FOOTER_STYLE)
        self._footer.wrap(page_width, _FOOTER_FONT_SIZE)

    def showPage(self) -> None:  # noqa: N802 (overrides reportlab's method)
        self.doForm(f"footer{self.getPageNumber()}")
        super().showPage()

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(f"footer{page_number}")
            self._draw_footer(f"Page {page_number} of {page_count}")
            self.endForm()
        with _FONT_LOCK:
            super().save()

    def _draw_footer(self, page_label: str) -> None:
        self.setFillColor(typography.MUTED_COLOR)
        self._footer.drawOn(self, PAGE_MARGIN, _FOOTER_BASELINE)
        self.setFont(REGULAR_FONT, _FOOTER_FONT_SIZE)
        self.drawRightString(self._footer_right, _FOOTER_BASELINE, page_label)
