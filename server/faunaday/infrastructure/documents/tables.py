"""Text tables for PDF documents."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import product, zip_longest

from reportlab import platypus
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus.tables import CellStyle

from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.font_selection import needs_fallback_font

Cell = str | list[platypus.Flowable]

# reportlab measures all remaining rows of a container at every page break.
_CHUNK_ROW_COUNT = 10
_CELL_PADDING = 5
# A taller row is split into parts, so that it can continue on the next page.
_MAX_ROW_PART_HEIGHT = 150
_MIN_TABLE_HEIGHT = 60
_ROW_LINE_STYLE = [("LINEBELOW", (0, 0), (-1, -1), 0.6, typography.BORDER_COLOR)]


@dataclass(frozen=True)
class Column:
    title: str
    # The column's share of the page width, relative to the other columns.
    weight: float = 1
    # Aligns the column to the right.
    is_numeric: bool = False


def create_table(
    columns: Sequence[Column],
    rows: Iterable[Sequence[str | None]],
    *,
    width: float,
    font_size: float,
) -> list[platypus.Flowable]:
    metrics = {"fontSize": font_size, "leading": font_size * 1.35}
    header_layout = _RowLayout(columns, width, typography.LABEL_STYLE.clone("header", **metrics))
    body_layout = _RowLayout(columns, width, typography.BODY_STYLE.clone("cell", **metrics))

    header = header_layout.create_row([column.title for column in columns])
    body = [table for row in rows for table in body_layout.create_row(row)]
    (body or header)[-1].spaceAfter = 2 * _CELL_PADDING

    # A PTOContainer repeats header after a page break inside it. The empty spacer makes that
    # include a break before its first row.
    chunks = [
        platypus.PTOContainer(
            [platypus.Spacer(0, 0), *body[index : index + _CHUNK_ROW_COUNT]], header=header
        )
        for index in range(0, len(body), _CHUNK_ROW_COUNT)
    ]
    return [platypus.CondPageBreak(_MIN_TABLE_HEIGHT), *header, *chunks]


class _RowLayout:
    """Creates rows that share their cell styles. By default reportlab builds one for each cell."""

    def __init__(self, columns: Sequence[Column], width: float, text_style: ParagraphStyle) -> None:
        total_weight = sum(column.weight for column in columns)
        self._column_widths = [width * column.weight / total_weight for column in columns]
        self._text_style = text_style
        self._cell_styles_by_paddings = {
            paddings: _create_cell_styles(columns, text_style, *paddings)
            for paddings in product((0, _CELL_PADDING), repeat=2)
        }

    def create_row(self, texts: Sequence[str | None]) -> list[platypus.Table]:
        """Return one Table for each part of the row."""
        cell_parts = [
            _create_cell_parts(text or "", column_width - 2 * _CELL_PADDING, self._text_style)
            for text, column_width in zip(texts, self._column_widths, strict=True)
        ]
        row_parts = list(zip_longest(*cell_parts, fillvalue=""))
        tables = []
        for index, cells in enumerate(row_parts):
            top_padding = _CELL_PADDING if index == 0 else 0
            bottom_padding = _CELL_PADDING if index == len(row_parts) - 1 else 0
            cell_styles = self._cell_styles_by_paddings[top_padding, bottom_padding]
            tables.append(platypus.Table([cells], self._column_widths, cellStyles=[cell_styles]))
        tables[-1].setStyle(_ROW_LINE_STYLE)
        return tables


def _create_cell_styles(
    columns: Sequence[Column], text_style: ParagraphStyle, top_padding: int, bottom_padding: int
) -> list[CellStyle]:
    cell_styles = []
    for column in columns:
        style = CellStyle(column.title)
        style.fontname, style.fontsize = text_style.fontName, text_style.fontSize
        style.leading, style.color = text_style.leading, text_style.textColor
        style.alignment, style.valign = "RIGHT" if column.is_numeric else "LEFT", "TOP"
        style.leftPadding = style.rightPadding = _CELL_PADDING
        style.topPadding, style.bottomPadding = top_padding, bottom_padding
        cell_styles.append(style)
    cell_styles[0].leftPadding = cell_styles[-1].rightPadding = 0
    return cell_styles


def _wrap_plain_text(text: str, width: float, style: ParagraphStyle) -> str | None:
    """Return text as a string that a Table can draw, which is far cheaper than a paragraph.

    Return None if it needs a second font, a break inside a word, or more than one row part.
    """
    if needs_fallback_font(text):
        return None
    font = style.fontName, style.fontSize
    if stringWidth(text, *font) <= width:
        return text
    lines = simpleSplit(text, *font, width)
    fits_width = all(stringWidth(line, *font) <= width for line in lines)
    fits_height = len(lines) * style.leading <= _MAX_ROW_PART_HEIGHT
    return "\n".join(lines) if fits_width and fits_height else None


def _create_cell_parts(text: str, width: float, style: ParagraphStyle) -> Sequence[Cell]:
    if (plain_text := _wrap_plain_text(text, width, style)) is not None:
        return [plain_text]

    parts: list[list[platypus.Flowable]] = [[]]
    part_height = 0
    for flowable in _create_paragraphs(text, width, style):
        _, height = flowable.wrap(width, _MAX_ROW_PART_HEIGHT)
        if part_height + height > _MAX_ROW_PART_HEIGHT:
            parts.append([])
            part_height = 0
        parts[-1].append(flowable)
        part_height += height
    return parts


def _create_paragraphs(
    text: str, width: float, style: ParagraphStyle
) -> Iterator[platypus.Flowable]:
    """No flowable is taller than _MAX_ROW_PART_HEIGHT."""
    for line in text.splitlines():
        if not line.strip():
            yield platypus.Spacer(0, style.leading)
            continue
        paragraph = typography.create_paragraph(line, style)
        while len(halves := paragraph.split(width, _MAX_ROW_PART_HEIGHT)) == 2:
            head, paragraph = halves
            yield head
        yield paragraph
