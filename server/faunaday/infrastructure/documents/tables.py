"""Text tables for PDF documents."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import zip_longest

from reportlab import platypus
from reportlab.lib.styles import ParagraphStyle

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
    total_weight = sum(column.weight for column in columns)
    column_widths = [width * column.weight / total_weight for column in columns]
    metrics = {"fontSize": font_size, "leading": font_size * 1.35}
    header_style = typography.LABEL_STYLE.clone("table_header", **metrics)
    body_style = typography.BODY_STYLE.clone("table_body", **metrics)

    header = _create_row([column.title for column in columns], column_widths, header_style)
    header[0].setStyle(_ROW_LINE_STYLE)
    body = []
    for row in rows:
        body += _create_row(row, column_widths, body_style)
        body[-1].setStyle(_ROW_LINE_STYLE)
    alignments = [
        ("ALIGN", (index, 0), (index, -1), "RIGHT")
        for index, column in enumerate(columns)
        if column.is_numeric
    ]
    for table in (*header, *body):
        table.setStyle(alignments)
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


def _create_row(
    texts: Sequence[str | None], column_widths: list[float], style: ParagraphStyle
) -> list[platypus.Table]:
    """Return one Table for each part of the row."""
    cell_parts = [
        _create_cell_parts(text or "", column_width - 2 * _CELL_PADDING, style)
        for text, column_width in zip(texts, column_widths, strict=True)
    ]
    row_parts = list(zip_longest(*cell_parts, fillvalue=""))
    all_cells = (0, 0), (-1, -1)
    return [
        platypus.Table(
            [cells],
            column_widths,
            style=[
                ("FONT", *all_cells, style.fontName, style.fontSize, style.leading),
                ("TEXTCOLOR", *all_cells, style.textColor),
                ("VALIGN", *all_cells, "TOP"),
                ("LEFTPADDING", *all_cells, _CELL_PADDING),
                ("RIGHTPADDING", *all_cells, _CELL_PADDING),
                ("LEFTPADDING", (0, 0), (0, 0), 0),
                ("RIGHTPADDING", (-1, 0), (-1, 0), 0),
                ("TOPPADDING", *all_cells, _CELL_PADDING if index == 0 else 0),
                ("BOTTOMPADDING", *all_cells, _CELL_PADDING if index == len(row_parts) - 1 else 0),
            ],
        )
        for index, cells in enumerate(row_parts)
    ]


def _create_cell_parts(text: str, width: float, style: ParagraphStyle) -> Sequence[Cell]:
    # A Table draws a string on one line in one font. Any other text requires paragraphs.
    text_width = typography.measure_text(text, style.fontName, style.fontSize)
    if text_width <= width and not needs_fallback_font(text):
        return [text]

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
