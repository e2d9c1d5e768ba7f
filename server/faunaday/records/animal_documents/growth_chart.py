"""An animal's weights as a line over time."""

from collections.abc import Sequence
from typing import Literal

from reportlab import platypus
from reportlab.graphics import shapes

from faunaday.core.formats import Formats
from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.font_selection import REGULAR_FONT
from faunaday.models.weight_entry import WeightEntry

_PLOT_HEIGHT = 110
_LEFT_MARGIN = 56
_BOTTOM_MARGIN = 18
_MARKER_MARGIN = 6


def create_growth_chart(
    entries: Sequence[WeightEntry], formats: Formats, width: float
) -> platypus.Flowable:
    """Plot the last weight of each date. entries are oldest first, and span at least two dates."""
    weights_by_date = {entry.measured_on: entry.weight_kg for entry in entries}
    first_date, last_date = min(weights_by_date), max(weights_by_date)
    max_weight_kg = max(weights_by_date.values())
    right = width - _MARKER_MARGIN
    drawing = shapes.Drawing(width, _BOTTOM_MARGIN + _PLOT_HEIGHT + _MARKER_MARGIN)

    for share in (0, 0.5, 1):
        y = _BOTTOM_MARGIN + share * _PLOT_HEIGHT
        drawing.add(shapes.Line(_LEFT_MARGIN, y, right, y, strokeColor=typography.BORDER_COLOR))
        weight = formats.format_weight(share * max_weight_kg)
        drawing.add(_create_label(_LEFT_MARGIN - 6, y - 3, weight, anchor="end"))
    drawing.add(_create_label(_LEFT_MARGIN, 3, formats.format_date(first_date), anchor="start"))
    drawing.add(_create_label(right, 3, formats.format_date(last_date), anchor="end"))

    coordinates = []
    for measured_on, weight_kg in sorted(weights_by_date.items()):
        time_share = (measured_on - first_date) / (last_date - first_date)
        x = _LEFT_MARGIN + time_share * (right - _LEFT_MARGIN)
        y = _BOTTOM_MARGIN + weight_kg / max_weight_kg * _PLOT_HEIGHT
        coordinates += [x, y]
        drawing.add(shapes.Circle(x, y, 2, fillColor=typography.ACCENT_COLOR, strokeColor=None))
    drawing.add(shapes.PolyLine(coordinates, strokeColor=typography.ACCENT_COLOR, strokeWidth=1.5))
    # A Drawing rejects the spaceAfter attribute that PdfDocument sets.
    return platypus.KeepTogether([drawing, platypus.Spacer(0, 12)])


def _create_label(
    x: float, y: float, text: str, *, anchor: Literal["start", "end"]
) -> shapes.String:
    return shapes.String(
        x,
        y,
        text,
        fontName=REGULAR_FONT,
        fontSize=8,
        fillColor=typography.MUTED_COLOR,
        textAnchor=anchor,
    )
