from collections.abc import Callable, Iterable, Sequence
from functools import partial
from io import BytesIO
from pathlib import Path

from reportlab import platypus
from reportlab.lib.pagesizes import A4, LETTER, landscape
from reportlab.lib.styles import ParagraphStyle

from faunaday.core.text import collapse_whitespace
from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.font_selection import BOLD_FONT, REGULAR_FONT
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.pdf_blocks import create_letterhead, create_title
from faunaday.infrastructure.documents.pdf_canvas import FOOTER_TOP, PAGE_MARGIN, PageCanvas
from faunaday.infrastructure.documents.pdf_photos import Photo, load_photo
from faunaday.infrastructure.documents.tables import Column, create_table
from faunaday.infrastructure.documents.typography import create_paragraph

_BLOCK_GAP = 10
_BOTTOM_MARGIN = FOOTER_TOP + _BLOCK_GAP
_PHOTO_MAX_HEIGHT = 200
_MAX_GRID_VALUE_LENGTH = 150
_SECTION_STYLE = typography.BODY_STYLE.clone(
    "section",
    leftIndent=96,
    bulletFontName=BOLD_FONT,
    bulletFontSize=typography.BODY_STYLE.fontSize,
    bulletColor=typography.ACCENT_TEXT_COLOR,
)
_GRID_STYLE = [
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
    ("LEFTPADDING", (0, 0), (-1, -1), 0),
    ("TOPPADDING", (0, 0), (-1, -1), 0),
    ("RIGHTPADDING", (0, 0), (-1, -1), _BLOCK_GAP),
    ("BOTTOMPADDING", (0, 0), (-1, -1), _BLOCK_GAP),
]


class PdfDocument:
    """A document with a letterhead, a title and page numbers. All text is set literally."""

    def __init__(
        self,
        letterhead: Letterhead,
        *,
        title: str,
        subtitle: str | None = None,
        subject: str | None = None,
        is_landscape: bool = False,
    ) -> None:
        """subject, such as the animal's name, follows title at the top of each later page."""
        self._letterhead = letterhead
        self._title = title
        self.formats = letterhead.formats
        self._header_text = " · ".join(filter(None, [title, subject]))
        paper_size = LETTER if self.formats.uses_letter_paper else A4
        self._page_width, self._page_height = landscape(paper_size) if is_landscape else paper_size
        self._content_width = self._page_width - 2 * PAGE_MARGIN
        self._flowables = [
            create_letterhead(letterhead, self._content_width),
            platypus.HRFlowable(
                width="100%",
                thickness=2,
                color=typography.ACCENT_COLOR,
                spaceBefore=12,
                spaceAfter=14,
            ),
            *create_title(title, subtitle or "", self._content_width),
            platypus.Spacer(0, 14),
        ]

    def add_heading(self, text: str, *, precedes_photos: bool = False) -> None:
        self._flowables += [
            platypus.CondPageBreak(90 + (_PHOTO_MAX_HEIGHT if precedes_photos else 0)),
            platypus.Spacer(0, 6),
            create_paragraph(text, typography.HEADING_STYLE),
            platypus.Spacer(0, 6),
        ]

    def add_text(self, text: str) -> None:
        self._add_block(_create_lines(text.splitlines(), typography.BODY_STYLE))

    def add_note(self, text: str) -> None:
        """Add small, muted text."""
        self._add_block(_create_lines(text.splitlines(), typography.NOTE_STYLE))

    def add_labelled_text(self, label: str, text: str | None) -> None:
        """Add text of any length under its label. Empty text adds nothing."""
        if text:
            self._flowables.append(platypus.CondPageBreak(48))
            self._flowables.append(create_paragraph(label, typography.LABEL_STYLE))
            self.add_text(text)

    def add_section(self, label: str, text: str | None) -> None:
        """Add text of any length beside its label. Empty text adds nothing."""
        if text:
            first_line, *other_lines = text.splitlines()
            label_style = _SECTION_STYLE.clone("section_start", bulletText=label, spaceBefore=14)
            self._add_block(
                [
                    create_paragraph(first_line, label_style),
                    *_create_lines(other_lines, _SECTION_STYLE),
                ]
            )

    def add_facts(
        self,
        facts: Iterable[tuple[str, str | None]],
        *,
        column_count: int = 3,
        photo_path: Path | None = None,
    ) -> None:
        """Add a grid of (label, value) pairs, omitting those without a value.

        The photo at photo_path, if it can be decoded, fills the first column.
        A grid cell cannot continue on the next page, so long values follow at full width.
        """
        values = [(label, collapse_whitespace(value)) for label, value in facts if value]
        cells = [
            [
                create_paragraph(label, typography.LABEL_STYLE),
                create_paragraph(value, typography.BODY_STYLE),
            ]
            for label, value in values
            if len(value) <= _MAX_GRID_VALUE_LENGTH
        ]
        column_width = self._content_width / column_count
        photo = photo_path and load_photo(
            photo_path, max_width=column_width - 2 * _BLOCK_GAP, max_height=column_width
        )
        if photo:
            row = [photo, _create_grid(cells, column_count - 1, column_width)]
            widths = [column_width, self._content_width - column_width]
            self._flowables.append(
                platypus.Table([row], widths, style=_GRID_STYLE, splitInRow=True)
            )
        else:
            self._flowables += _create_grid(cells, column_count, column_width)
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
        column_width = self._content_width / column_count
        max_width = column_width - _BLOCK_GAP
        cells = [
            [
                load_photo(photo.path, max_width=max_width, max_height=_PHOTO_MAX_HEIGHT)
                or create_paragraph("This photo could not be included.", typography.NOTE_STYLE),
                platypus.Spacer(0, 3),
                create_paragraph(collapse_whitespace(photo.caption or ""), typography.NOTE_STYLE),
            ]
            for photo in photos
        ]
        self._flowables += _create_grid(cells, column_count, column_width)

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
        create_canvas = partial(
            PageCanvas,
            header_text=self._header_text,
            footer_text=self._letterhead.footer or self._letterhead.organisation_name,
        )
        template.build(self._flowables, canvasmaker=create_canvas)
        return output.getvalue()

    def _add_block(self, flowables: list[platypus.Flowable]) -> None:
        if flowables:
            # Unlike a Spacer, spaceAfter never starts an empty last page.
            flowables[-1].spaceAfter = _BLOCK_GAP
            self._flowables += flowables


def _create_grid(
    cells: list[list[platypus.Flowable]], column_count: int, column_width: float
) -> list[platypus.Flowable]:
    rows = [cells[index : index + column_count] for index in range(0, len(cells), column_count)]
    return [platypus.Table([row], column_width, style=_GRID_STYLE, hAlign="LEFT") for row in rows]


def _create_lines(lines: Iterable[str], style: ParagraphStyle) -> list[platypus.Flowable]:
    # One paragraph per line: reportlab wraps the rest of a paragraph again at each page break.
    return [
        create_paragraph(line, style) if line.strip() else platypus.Spacer(0, _BLOCK_GAP)
        for line in lines
    ]
