"""Chooses the font of each character."""

import re
import unicodedata
from itertools import groupby
from pathlib import Path
from typing import NamedTuple

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.cidfonts import UnicodeCIDFont
from reportlab.pdfbase.ttfonts import TTFont

from faunaday.infrastructure.documents.text_shaping import shape_text

REPLACEMENT_CHARACTER = "\N{REPLACEMENT CHARACTER}"
REGULAR_FONT = "NunitoSans-Regular"
BOLD_FONT = "NunitoSans-Bold"
# Nunito Sans covers Latin and Cyrillic. The fallback adds Greek, arrows and other symbols.
_FALLBACK_FONT = "DejaVuSans"
_CODE_POINTS_BY_FONT_FAMILY = {
    "NotoSansDevanagari": range(0x0900, 0x0980),
    "NotoSansThai": range(0x0E00, 0x0E80),
}
# A Thai tone mark above a vowel would otherwise be drawn on top of it.
_STACKED_THAI_MARK = re.compile(
    "((?<=[\u0e31\u0e34-\u0e37])[\u0e48-\u0e4c]|[\u0e48-\u0e4b](?=\u0e33))"
)
# Adobe's standard Japanese, Chinese and Korean fonts, which a PDF viewer replaces with its own.
# Each has the characters of its encoding.
_ENCODINGS_BY_CJK_FONT = {
    "HeiseiKakuGo-W5": "cp932",
    "STSong-Light": "gbk",
    "HYGothic-Medium": "cp949",
}


class TextRun(NamedTuple):
    font_name: str
    text: str
    is_raised: bool = False


def _register_embedded_font(font_name: str) -> frozenset[str]:
    """Return the characters that the font draws. reportlab maps only 16-bit code points to text."""
    font = TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf")
    pdfmetrics.registerFont(font)
    return frozenset(chr(code) for code in font.face.charToGlyph if 0x20 <= code < 0xFFFE)


def _register_font_family(family: str) -> frozenset[str]:
    return _register_embedded_font(f"{family}-Regular") & _register_embedded_font(f"{family}-Bold")


_PRIMARY_CHARACTERS = _register_font_family("NunitoSans")
_FONT_FAMILY_BY_CHARACTER = {
    character: family
    for family, code_points in _CODE_POINTS_BY_FONT_FAMILY.items()
    for character in _register_font_family(family)
    if ord(character) in code_points
}
_EMBEDDED_CHARACTERS = _PRIMARY_CHARACTERS.union(
    _FONT_FAMILY_BY_CHARACTER, _register_embedded_font(_FALLBACK_FONT)
)

for _font_name in _ENCODINGS_BY_CJK_FONT:
    pdfmetrics.registerFont(UnicodeCIDFont(_font_name))


def needs_fallback_font(line: str) -> bool:
    return not _PRIMARY_CHARACTERS.issuperset(line)


def split_into_runs(line: str, font_name: str) -> list[TextRun]:
    """Split one line of text wherever it needs another font than font_name."""
    if not needs_fallback_font(line):
        return [TextRun(font_name, line)]
    text = "".join(map(_replace_unsupported, shape_text(unicodedata.normalize("NFC", line))))
    # The languages share characters, so one CJK font per line keeps the glyph style consistent.
    cjk_font = _find_cjk_font("".join(set(text) - _EMBEDDED_CHARACTERS))

    def select_font(character: str) -> str:
        if character in _PRIMARY_CHARACTERS:
            return font_name
        if family := _FONT_FAMILY_BY_CHARACTER.get(character):
            return f"{family}-Bold" if font_name == BOLD_FONT else f"{family}-Regular"
        if character in _EMBEDDED_CHARACTERS:
            return _FALLBACK_FONT
        return cjk_font or _find_cjk_font(character) or _FALLBACK_FONT

    # split returns each captured mark at an odd index.
    return [
        TextRun(name, "".join(characters), is_raised=index % 2 == 1)
        for index, segment in enumerate(_STACKED_THAI_MARK.split(text))
        for name, characters in groupby(segment, select_font)
    ]


def _find_cjk_font(text: str) -> str | None:
    for font_name, encoding in _ENCODINGS_BY_CJK_FONT.items():
        if text.encode(encoding, "replace").decode(encoding) == text:
            return font_name
    return None


def _replace_unsupported(character: str) -> str:
    """Mark a letter or digit that no font has, and drop such an emoji or control character."""
    if character.isspace():
        return " "
    if character in _EMBEDDED_CHARACTERS or (character.isprintable() and _find_cjk_font(character)):
        return character
    return REPLACEMENT_CHARACTER if character.isalnum() else ""
