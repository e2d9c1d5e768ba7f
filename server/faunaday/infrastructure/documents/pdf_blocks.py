"""The parts of a PDF that are laid out in columns. None can continue on the next page."""

from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from reportlab import platypus
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle

from faunaday.core.text import collapse_whitespace
from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.typography import create_paragraph
from faunaday.models.animal import Species

_ALL_CELLS = (0, 0), (-1, -1)
_GAP = 12
_MAX_LOGO_SIZE = (130, 48)
_ARTWORK_SIDE_LENGTH = 42
# With every field at its maximum length, the card would be taller than a page.
_MAX_CARD_HEIGHT = 500
_BUSINESS_NAME_STYLE = typography.HEADING_STYLE.clone("business_name", fontSize=17, leading=22)
_DETAIL_STYLE = typography.BODY_STYLE.clone("detail", fontSize=10, leading=14)
_CONTACT_STYLE = _DETAIL_STYLE.clone("contact", alignment=TA_RIGHT, leftIndent=_GAP)


@dataclass(frozen=True)
class CardColumn:
    heading: str | None
    lines: Sequence[str | None]


def create_letterhead(letterhead: Letterhead, width: float) -> platypus.Flowable:
    logo_cell = []
    if letterhead.logo_content is not None:
        content = BytesIO(letterhead.logo_content)
        logo_cell.append(platypus.Image(content, *_MAX_LOGO_SIZE, kind="proportional"))
    logo_width = sum(logo.wrap(*_MAX_LOGO_SIZE)[0] + _GAP for logo in logo_cell)
    contact_width = width / 3
    name, name_width = letterhead.organisation_name, width - logo_width - contact_width
    fits_one_line = _measure_text(name, _BUSINESS_NAME_STYLE) <= name_width
    name_style = _BUSINESS_NAME_STYLE if fits_one_line else typography.HEADING_STYLE
    cells = [
        logo_cell,
        _create_lines([name], name_style) + _create_lines([letterhead.address], _DETAIL_STYLE),
        _create_lines([letterhead.phone, letterhead.email], _CONTACT_STYLE),
    ]
    return _create_row(cells, [logo_width, name_width, contact_width])


def create_title(title: str, subtitle: str, width: float) -> list[platypus.Flowable]:
    """subtitle is right-aligned on the title's line if it fits, and is otherwise below it."""
    title_paragraph = create_paragraph(title, typography.TITLE_STYLE)
    title_width = _measure_text(title, typography.TITLE_STYLE) + _GAP
    if title_width + _GAP + _measure_text(subtitle, _CONTACT_STYLE) > width:
        return [title_paragraph, create_paragraph(subtitle, typography.SUBTITLE_STYLE)]
    cells = [[title_paragraph], _create_lines([subtitle], _CONTACT_STYLE)]
    return [_create_row(cells, [title_width, width - title_width])]


def create_animal_card(
    species: Species, animal: CardColumn, client: CardColumn, width: float
) -> platypus.Flowable:
    artwork_path = Path(__file__).parent / "species" / f"{species}.png"
    artwork = platypus.Image(str(artwork_path), _ARTWORK_SIDE_LENGTH, _ARTWORK_SIDE_LENGTH)
    cells = [
        _create_lines([column.heading], typography.HEADING_STYLE)
        + _create_lines(column.lines, _DETAIL_STYLE)
        for column in (animal, client)
    ]
    artwork_width = _ARTWORK_SIDE_LENGTH + _GAP
    text_width = width - artwork_width
    card = _create_row([[artwork], *cells], [artwork_width, text_width * 0.6, text_width * 0.4])
    card.setStyle(
        [
            ("BACKGROUND", *_ALL_CELLS, typography.SHADE_COLOR),
            ("ROUNDEDCORNERS", [_GAP] * 4),
            ("VALIGN", (1, 0), (-1, 0), "TOP"),
            ("LEFTPADDING", *_ALL_CELLS, _GAP),
            ("RIGHTPADDING", (-1, 0), (-1, 0), _GAP),
            ("TOPPADDING", *_ALL_CELLS, _GAP),
            ("BOTTOMPADDING", *_ALL_CELLS, _GAP),
        ]
    )
    # KeepInFrame ignores its own spaceAfter, and uses that of its content.
    card.spaceAfter = _GAP
    return platypus.KeepInFrame(width, _MAX_CARD_HEIGHT, [card], mode="shrink")


def create_signature(
    name: str, credentials: str | None, statement: str, width: float
) -> platypus.Flowable:
    cell = [
        create_paragraph(collapse_whitespace(name), typography.HEADING_STYLE, suffix=credentials),
        create_paragraph(statement, _DETAIL_STYLE),
    ]
    signature = _create_row([cell], [width])
    signature.setStyle(
        [
            ("LINEBEFORE", *_ALL_CELLS, 2.5, typography.ACCENT_COLOR),
            ("LEFTPADDING", *_ALL_CELLS, _GAP),
        ]
    )
    signature.spaceBefore = 2 * _GAP
    return signature


def _measure_text(text: str, style: ParagraphStyle) -> float:
    return typography.measure_text(text, style.fontName, style.fontSize)


def _create_lines(texts: Sequence[str | None], style: ParagraphStyle) -> list[platypus.Flowable]:
    """Line breaks become spaces, which bounds the height."""
    return [create_paragraph(collapse_whitespace(text), style) for text in texts if text]


def _create_row(cells: list[list[platypus.Flowable]], widths: list[float]) -> platypus.Table:
    paddings = [(f"{side}PADDING", *_ALL_CELLS, 0) for side in ("LEFT", "RIGHT", "TOP", "BOTTOM")]
    return platypus.Table([cells], widths, style=[("VALIGN", *_ALL_CELLS, "MIDDLE"), *paddings])
