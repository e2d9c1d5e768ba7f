"""The colours and paragraph styles of every PDF, and the functions that set text in them."""

from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.platypus import Paragraph

from faunaday.infrastructure.documents.font_selection import (
    BOLD_FONT,
    REGULAR_FONT,
    REPLACEMENT_CHARACTER,
    TextRun,
    split_into_runs,
)

HEADING_COLOR = HexColor("#223D69")
TEXT_COLOR = HexColor("#2A3B52")
MUTED_COLOR = HexColor("#5A6981")
ACCENT_COLOR = HexColor("#1A8FA1")
ACCENT_TEXT_COLOR = HexColor("#0B6573")
BORDER_COLOR = HexColor("#E1E7EF")
SHADE_COLOR = HexColor("#F4F6FA")

BODY_STYLE = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=10.5, leading=15, textColor=TEXT_COLOR
)
NOTE_STYLE = BODY_STYLE.clone("note", fontSize=9, leading=13, textColor=MUTED_COLOR)
LABEL_STYLE = NOTE_STYLE.clone("label", fontName=BOLD_FONT)
SUBTITLE_STYLE = BODY_STYLE.clone("subtitle", fontSize=11, textColor=MUTED_COLOR)
HEADING_STYLE = BODY_STYLE.clone(
    "heading", fontName=BOLD_FONT, fontSize=13, leading=18, textColor=HEADING_COLOR
)
TITLE_STYLE = HEADING_STYLE.clone("title", fontSize=22, leading=29)

# As a share of the font size.
_STACKED_MARK_RISE = 0.22


class IncompleteParagraph(Paragraph):  # type: ignore[misc]  # reportlab has no type annotations
    """Has a letter that no font can draw, which the page's footer then explains."""

    def draw(self) -> None:
        self.canv.mark_page_incomplete()
        super().draw()


def measure_text(line: str, font_name: str, font_size: float) -> float:
    runs = split_into_runs(line, font_name)
    return sum(float(pdfmetrics.stringWidth(run.text, run.font_name, font_size)) for run in runs)


def create_paragraph(text: str, style: ParagraphStyle, *, suffix: str | None = None) -> Paragraph:
    """Set text literally: markup is escaped and line breaks are kept. suffix is small and muted."""
    markup = "<br/>".join(_build_markup(line, style) for line in text.splitlines())
    if suffix:
        attributes = f'size="{NOTE_STYLE.fontSize}" color="{MUTED_COLOR.hexval()}"'
        markup += f" <font {attributes}>{_build_markup(suffix, NOTE_STYLE)}</font>"
    paragraph_class = IncompleteParagraph if REPLACEMENT_CHARACTER in markup else Paragraph
    return paragraph_class(markup, style)


def _build_markup(line: str, style: ParagraphStyle) -> str:
    runs = split_into_runs(line, style.fontName)
    return "".join(_build_run_markup(run, style.fontSize) for run in runs)


def _build_run_markup(run: TextRun, font_size: float) -> str:
    markup = f'<font name="{run.font_name}">{escape(run.text)}</font>'
    if run.is_raised:
        return f'<super rise="{font_size * _STACKED_MARK_RISE}" size="{font_size}">{markup}</super>'
    return markup
