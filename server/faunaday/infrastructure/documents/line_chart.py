from collections.abc import Sequence

from reportlab.graphics.charts.lineplots import LinePlot
from reportlab.graphics.shapes import Drawing
from reportlab.graphics.widgets.markers import makeMarker
from reportlab.platypus import Table

from faunaday.infrastructure.documents import typography

_HEIGHT = 96
_SIDE_MARGIN = 36
_LABEL_HEIGHT = 20
_LABEL_GAP = 9


def draw_line_chart(
    width: float,
    *,
    title: str,
    points: Sequence[tuple[int, float]],
    labels_by_x: dict[int, str],
    y_label_format: str | None = None,
) -> Table:
    """points are (x, y) pairs in order of x, with at least two distinct x values."""
    plot = LinePlot()
    plot.data = [list(points)]
    plot.x, plot.y = _SIDE_MARGIN, _LABEL_HEIGHT
    plot.width, plot.height = width - 2 * _SIDE_MARGIN, _HEIGHT - _LABEL_HEIGHT - 10
    plot.lines[0].strokeColor = typography.ACCENT_COLOR
    plot.lines[0].strokeWidth = 2
    plot.lines[0].symbol = makeMarker("FilledCircle", size=5, strokeColor=None)

    for axis in (plot.xValueAxis, plot.yValueAxis):
        axis.visibleAxis = axis.visibleTicks = False
        axis.labels.fontName = typography.NOTE_STYLE.fontName
        axis.labels.fontSize = typography.NOTE_STYLE.fontSize
        axis.labels.fillColor = typography.MUTED_COLOR
    plot.xValueAxis.valueMin, plot.xValueAxis.valueMax = points[0][0], points[-1][0]
    plot.xValueAxis.valueSteps = list(labels_by_x)
    plot.xValueAxis.labelTextFormat = list(labels_by_x.values())
    plot.xValueAxis.labels.dy = -_LABEL_GAP
    plot.yValueAxis.labelTextFormat = y_label_format
    plot.yValueAxis.maximumTicks = 4
    plot.yValueAxis.rangeRound = "both"
    plot.yValueAxis.visibleGrid = True
    plot.yValueAxis.gridStrokeColor = typography.BORDER_COLOR
    plot.yValueAxis.gridStrokeWidth = 0.75
    # One cell keeps title on the same page as its chart.
    heading = typography.create_paragraph(title, typography.HEADING_STYLE)
    cell = [heading, Drawing(width, _HEIGHT, plot)]
    return Table([[cell]], width, style=[("LEFTPADDING", (0, 0), (-1, -1), 0)])
