"""The fonts, colours and paragraph styles of every PDF."""

import unicodedata
from itertools import groupby
from pathlib import Path
from typing import NamedTuple
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.textobject import PDFTextObject
from reportlab.platypus import Paragraph

REGULAR_FONT = "NunitoSans-Regular"
BOLD_FONT = "NunitoSans-Bold"
# Nunito Sans covers Latin and Cyrillic. The fallback adds Greek, arrows and other symbols.
FALLBACK_FONT = "DejaVuSans"
# The distance between baselines in a table, as a multiple of the font size.
LINE_SPACING = 1.35

HEADING_COLOR = HexColor("#223D69")
TEXT_COLOR = HexColor("#2A3B52")
MUTED_COLOR = HexColor("#5A6981")
ACCENT_COLOR = HexColor("#1A8FA1")
BORDER_COLOR = HexColor("#E1E7EF")
SHADE_COLOR = HexColor("#EBEFF5")


def _register_font(font_name: str) -> frozenset[str]:
    """Return the characters that the font draws. reportlab maps only 16-bit code points to text."""
    font = TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf")
    pdfmetrics.registerFont(font)
    return frozenset(chr(code) for code in font.face.charToGlyph if 0x20 <= code < 0xFFFE)


_PRIMARY_CHARACTERS = _register_font(REGULAR_FONT) & _register_font(BOLD_FONT)
_SUPPORTED_CHARACTERS = _PRIMARY_CHARACTERS | _register_font(FALLBACK_FONT)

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


class TextRun(NamedTuple):
    font_name: str
    text: str


def split_into_runs(line: str, font_name: str) -> list[TextRun]:
    """Split one line of text wherever it needs the fallback font."""
    if _PRIMARY_CHARACTERS.issuperset(line):
        return [TextRun(font_name, line)]
    characters = "".join(map(_replace_unsupported, unicodedata.normalize("NFC", line)))
    return [
        TextRun(font_name if is_primary else FALLBACK_FONT, "".join(group))
        for is_primary, group in groupby(characters, _PRIMARY_CHARACTERS.__contains__)
    ]


def measure_text(line: str, font_name: str, font_size: float) -> float:
    runs = split_into_runs(line, font_name)
    return sum(float(pdfmetrics.stringWidth(run.text, run.font_name, font_size)) for run in runs)


def write_line(text_object: PDFTextObject, line: str, font_name: str, font_size: float) -> None:
    """Write line and move to the next one. text_object must already have font_name set."""
    if _PRIMARY_CHARACTERS.issuperset(line):
        text_object.textLine(line)
        return
    for run in split_into_runs(line, font_name):
        text_object.setFont(run.font_name, font_size)
        text_object.textOut(run.text)
    text_object.setFont(font_name, font_size, font_size * LINE_SPACING)
    # reportlab applies a font's line spacing only when it writes a character in that font.
    text_object.textLine(" ")


def create_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    """Set text literally: markup is escaped and line breaks are kept."""
    return Paragraph("<br/>".join(_build_markup(line, style) for line in text.splitlines()), style)


def _build_markup(line: str, style: ParagraphStyle) -> str:
    return "".join(
        f'<font name="{run.font_name}">{escape(run.text)}</font>'
        for run in split_into_runs(line, style.fontName)
    )


def _replace_unsupported(character: str) -> str:
    """Mark a letter or digit that no font has, and drop such an emoji or control character."""
    if character.isspace():
        return " "
    if character.isalnum() and character not in _SUPPORTED_CHARACTERS:
        return "\N{REPLACEMENT CHARACTER}"
    return character if character in _SUPPORTED_CHARACTERS else ""
