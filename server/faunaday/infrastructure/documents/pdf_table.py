"""A text table whose layout time is linear in its row count.

reportlab's own Table copies and measures all remaining rows at every page break.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache, partial
from itertools import accumulate

from reportlab.lib.colors import Color
from reportlab.platypus import Flowable

from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.font_selection import BOLD_FONT, REGULAR_FONT
from faunaday.infrastructure.documents.line_wrapping import wrap_text

_CELL_PADDING = 5
# A row with more lines than this may continue on the next page.
_MAX_UNBROKEN_LINE_COUNT = 12


@dataclass(frozen=True)
class Column:
    title: str
    # The column's share of the page width, relative to the other columns.
    weight: float = 1


@dataclass(frozen=True)
class _Row:
    """The wrapped lines of each cell. A page break never divides it."""

    cells: list[list[str]]
    line_count: int
    top_padding: float = _CELL_PADDING
    bottom_padding: float = _CELL_PADDING


@dataclass(frozen=True)
class _Layout:
    column_widths: list[float]
    font_size: float
    header: _Row
    rows: list[_Row]

    def get_height(self, row: _Row) -> float:
        text_height = row.line_count * self.font_size * typography.LINE_SPACING
        return row.top_padding + text_height + row.bottom_padding


def create_table(
    columns: Sequence[Column],
    rows: Iterable[Sequence[str | None]],
    *,
    width: float,
    font_size: float,
) -> Flowable:
    total_weight = sum(column.weight for column in columns)
    column_widths = [width * column.weight / total_weight for column in columns]

    @cache
    def wrap_cell(text: str, column_width: float, font_name: str) -> list[str]:
        measure = partial(typography.measure_text, font_name=font_name, font_size=font_size)
        return wrap_text(text, max_width=column_width - 2 * _CELL_PADDING, measure=measure)

    def wrap_row(values: Sequence[str | None], font_name: str) -> _Row:
        cells = [
            wrap_cell(value or "", column_width, font_name)
            for value, column_width in zip(values, column_widths, strict=True)
        ]
        return _Row(cells, line_count=max(1, *map(len, cells)))

    header = wrap_row([column.title for column in columns], BOLD_FONT)
    body = [part for row in rows for part in _divide_row(wrap_row(row, REGULAR_FONT))]
    return _TableFlowable(_Layout(column_widths, font_size, header, body), range(len(body)))


def _divide_row(row: _Row) -> list[_Row]:
    if row.line_count <= _MAX_UNBROKEN_LINE_COUNT:
        return [row]
    return [
        _Row(
            [lines[index : index + 1] for lines in row.cells],
            line_count=1,
            top_padding=_CELL_PADDING if index == 0 else 0,
            bottom_padding=_CELL_PADDING if index == row.line_count - 1 else 0,
        )
        for index in range(row.line_count)
    ]


class _TableFlowable(Flowable):  # type: ignore[misc]  # reportlab has no type annotations
    """The header, followed by the rows at row_indexes."""

    def __init__(self, layout: _Layout, row_indexes: range) -> None:
        super().__init__()
        self._layout = layout
        self._row_indexes = row_indexes

    def wrap(self, available_width: float, available_height: float) -> tuple[float, float]:
        _, self.height = self._fit_rows(available_height)
        return available_width, self.height

    def split(self, _available_width: float, available_height: float) -> list[Flowable]:
        row_count, _ = self._fit_rows(available_height)
        if row_count == 0:
            return []
        return [
            _TableFlowable(self._layout, self._row_indexes[:row_count]),
            _TableFlowable(self._layout, self._row_indexes[row_count:]),
        ]

    def draw(self) -> None:
        layout = self._layout
        width = sum(layout.column_widths)
        top = self.height - layout.get_height(layout.header)
        self.canv.setFillColor(typography.SHADE_COLOR)
        self.canv.roundRect(0, top, width, self.height - top, radius=4, stroke=0, fill=1)
        self._draw_rows([layout.header], self.height, BOLD_FONT, typography.HEADING_COLOR)

        rows = [layout.rows[index] for index in self._row_indexes]
        self._draw_rows(rows, top, REGULAR_FONT, typography.TEXT_COLOR)
        self.canv.setStrokeColor(typography.BORDER_COLOR)
        self.canv.setLineWidth(0.6)
        for row in rows:
            top -= layout.get_height(row)
            if row.bottom_padding:
                self.canv.line(0, top, width, top)

    def _fit_rows(self, available_height: float) -> tuple[int, float]:
        """Return how many rows fit, and the height through the first row that does not."""
        height = self._layout.get_height(self._layout.header)
        for row_count, index in enumerate(self._row_indexes):
            height += self._layout.get_height(self._layout.rows[index])
            if height > available_height:
                return row_count, height
        return len(self._row_indexes), height

    def _draw_rows(self, rows: Sequence[_Row], top: float, font_name: str, color: Color) -> None:
        font_size = self._layout.font_size
        text_object = self.canv.beginText()
        text_object.setFillColor(color)
        text_object.setFont(font_name, font_size, font_size * typography.LINE_SPACING)
        left_edges = list(accumulate(self._layout.column_widths[:-1], initial=float(_CELL_PADDING)))
        for row in rows:
            for left, lines in zip(left_edges, row.cells, strict=True):
                text_object.setTextOrigin(left, top - row.top_padding - font_size)
                for line in lines:
                    typography.write_line(text_object, line, font_name, font_size)
            top -= self._layout.get_height(row)
        self.canv.drawText(text_object)
