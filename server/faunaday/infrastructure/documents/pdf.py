from collections.abc import Callable, Iterable, Sequence
from functools import partial
from io import BytesIO

from reportlab import platypus
from reportlab.lib.pagesizes import A4, landscape
from reportlab.lib.styles import ParagraphStyle

from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.font_selection import REGULAR_FONT
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.pdf_canvas import PAGE_MARGIN, FooterCanvas
from faunaday.infrastructure.documents.pdf_photos import Photo, load_photo
from faunaday.infrastructure.documents.tables import Column, create_table
from faunaday.infrastructure.documents.typography import create_paragraph

_BOTTOM_MARGIN = 50
_BLOCK_GAP = 10
_PHOTO_MAX_HEIGHT = 200
_MAX_GRID_VALUE_LENGTH = 150
_GRID_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("TOPPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), _BLOCK_GAP),
    ("BOTTOMPADDING", (0, 0), (-1, -1), _BLOCK_GAP),
]


class PdfDocument:
    """An A4 document with a letterhead, a title and page numbers. All text is set literally."""

    def __init__(
        self,
        letterhead: Letterhead,
        *,
        title: str,
        subtitle: str | None = None,
        is_landscape: bool = False,
    ) -> None:
        self._letterhead = letterhead
        self._title = title
        self._page_width, self._page_height = landscape(A4) if is_landscape else A4
        self._content_width = self._page_width - 2 * PAGE_MARGIN
        self._flowables = [
            create_paragraph(letterhead.organisation_name, typography.HEADING_STYLE),
            create_paragraph(letterhead.address or "", typography.NOTE_STYLE),
            platypus.HRFlowable(
                width="100%", color=typography.ACCENT_COLOR, spaceBefore=8, spaceAfter=14
            ),
            create_paragraph(title, typography.TITLE_STYLE),
            create_paragraph(subtitle or "", typography.SUBTITLE_STYLE),
            platypus.Spacer(0, 16),
        ]

    def add_heading(self, text: str) -> None:
        self._flowables += [
            platypus.CondPageBreak(90),
            platypus.Spacer(0, 6),
            create_paragraph(text, typography.HEADING_STYLE),
            platypus.Spacer(0, 6),
        ]

    def add_text(self, text: str) -> None:
        self._add_lines(text, typography.BODY_STYLE)

    def add_note(self, text: str) -> None:
        """Add small, muted text."""
        self._add_lines(text, typography.NOTE_STYLE)

    def add_labelled_text(self, label: str, text: str | None) -> None:
        """Add text of any length under its label. Empty text adds nothing."""
        if text:
            self._flowables.append(platypus.CondPageBreak(48))
            self._flowables.append(create_paragraph(label, typography.LABEL_STYLE))
            self.add_text(text)

    def add_facts(self, facts: Iterable[tuple[str, str | None]], *, column_count: int = 3) -> None:
        """Add a grid of (label, value) pairs, omitting those without a value.

        A grid cell cannot continue on the next page, so long values follow at full width.
        """
        values = [(label, " ".join(value.split())) for label, value in facts if value]
        cells = [
            [
                create_paragraph(label, typography.LABEL_STYLE),
                create_paragraph(value, typography.BODY_STYLE),
            ]
            for label, value in values
            if len(value) <= _MAX_GRID_VALUE_LENGTH
        ]
        self._add_grid(cells, column_count)
        for label, value in values:
            if len(value) > _MAX_GRID_VALUE_LENGTH:
                self.add_labelled_text(label, value)

    def add_table(
        self,
        columns: Sequence[Column],
        rows: Iterable[Sequence[str | None]],
        *,
        font_size: float = 9,
    ) -> None:
        """Add a table whose header repeats on every page. A row may be longer than a page."""
        self._flowables += create_table(
            columns, rows, width=self._content_width, font_size=font_size
        )

    def add_photos(self, photos: Iterable[Photo], *, column_count: int = 2) -> None:
        """Add a grid of photos. A note replaces a file that is missing or cannot be decoded."""
        max_width = self._content_width / column_count - _BLOCK_GAP
        cells = [
            [
                load_photo(photo.path, max_width=max_width, max_height=_PHOTO_MAX_HEIGHT)
                or create_paragraph("This photo could not be included.", typography.NOTE_STYLE),
                platypus.Spacer(0, 3),
                create_paragraph(" ".join((photo.caption or "").split()), typography.NOTE_STYLE),
            ]
            for photo in photos
        ]
        self._add_grid(cells, column_count)

    def add_figure(self, create_figure: Callable[[float], platypus.Flowable]) -> None:
        """Add a custom drawing. create_figure receives the available width in points."""
        self._add_block([create_figure(self._content_width)])

    def render_pdf(self) -> bytes:
        frame_height = self._page_height - PAGE_MARGIN - _BOTTOM_MARGIN
        paddings = {"leftPadding": 0, "rightPadding": 0, "topPadding": 0, "bottomPadding": 0}
        frame = platypus.Frame(
            PAGE_MARGIN, _BOTTOM_MARGIN, self._content_width, frame_height, **paddings
        )
        output = BytesIO()
        template = platypus.BaseDocTemplate(
            output,
            pagesize=(self._page_width, self._page_height),
            pageTemplates=[platypus.PageTemplate(frames=[frame])],
            initialFontName=REGULAR_FONT,
            title=self._title,
            author=self._letterhead.organisation_name,
            creator="Faunaday",
            lang="en",
        )
        footer_text = f"{self._letterhead.organisation_name} · {self._title}"
        create_canvas = partial(FooterCanvas, footer_text=footer_text, page_width=self._page_width)
        template.build(self._flowables, canvasmaker=create_canvas)
        return output.getvalue()

    def _add_lines(self, text: str, style: ParagraphStyle) -> None:
        # One paragraph per line: reportlab wraps the rest of a paragraph again at each page break.
        self._add_block(
            [
                create_paragraph(line, style) if line.strip() else platypus.Spacer(0, _BLOCK_GAP)
                for line in text.splitlines()
            ]
        )

    def _add_block(self, flowables: list[platypus.Flowable]) -> None:
        if flowables:
            # Unlike a Spacer, spaceAfter never starts an empty last page.
            flowables[-1].spaceAfter = _BLOCK_GAP
            self._flowables += flowables

    def _add_grid(self, cells: list[list[platypus.Flowable]], column_count: int) -> None:
        column_width = self._content_width / column_count
        for index in range(0, len(cells), column_count):
            row = cells[index : index + column_count]
            self._flowables.append(
                platypus.Table([row], column_width, style=_GRID_STYLE, hAlign="LEFT")
            )
