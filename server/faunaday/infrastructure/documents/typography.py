"""The colours and paragraph styles of every PDF, and the functions that set text in them."""

from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.platypus import Paragraph

from faunaday.infrastructure.documents.font_selection import (
    BOLD_FONT,
    REGULAR_FONT,
    split_into_runs,
)

HEADING_COLOR = HexColor("#223D69")
TEXT_COLOR = HexColor("#2A3B52")
MUTED_COLOR = HexColor("#5A6981")
ACCENT_COLOR = HexColor("#1A8FA1")
BORDER_COLOR = HexColor("#E1E7EF")
SHADE_COLOR = HexColor("#EBEFF5")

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


def measure_text(line: str, font_name: str, font_size: float) -> float:
    runs = split_into_runs(line, font_name)
    return sum(float(pdfmetrics.stringWidth(run.text, run.font_name, font_size)) for run in runs)


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Set text literally: markup is escaped and line breaks are kept."""
    return Paragraph("<br/>".join(_build_markup(line, style) for line in text.splitlines()), style)


def _build_markup(line: str, style: ParagraphStyle) -> str:
    return "".join(
        f'<font name="{run.font_name}">{escape(run.text)}</font>'
        for run in split_into_runs(line, style.fontName)
    )
