"""The pedigree as a chart with one column per generation."""

from reportlab import platypus

from faunaday.access.context import RequestContext
from faunaday.infrastructure.documents import typography
from faunaday.infrastructure.documents.typography import create_paragraph
from faunaday.models.animal import Animal
from faunaday.resources.records import get_record

# Sires alternate with dams. None is an unknown ancestor.
Generation = list[Animal | None]

_ROLE_LABELS = [("Sire", "Dam"), ("Grandsire", "Granddam"), ("Great-grandsire", "Great-granddam")]
_ROW_COUNT = 2 ** len(_ROLE_LABELS)
_COLUMN_WIDTH_RATIOS = (0.29, 0.32, 0.39)
_MAX_HEIGHT = 400

_DETAIL_STYLE = typography.NOTE_STYLE.clone("ancestor_detail", fontSize=7.5, leading=10)
_NAME_STYLE = typography.HEADING_STYLE.clone("ancestor_name", fontSize=9.5, leading=12)


def list_generations(context: RequestContext, animal: Animal) -> list[Generation]:
    """List parents, grandparents and great-grandparents, deleted ones included."""
    generations = []
    children: Generation = [animal]
    for _ in _ROLE_LABELS:
        children = [parent for child in children for parent in _list_parents(context, child)]
        generations.append(children)
    return generations


def create_pedigree_chart(generations: list[Generation], width: float) -> platypus.Flowable:
    rows: list[list[list[platypus.Flowable]]] = [
        [[] for _ in generations] for _ in range(_ROW_COUNT)
    ]
    style = platypus.TableStyle(
        [
            ("GRID", (0, 0), (-1, -1), 0.6, typography.BORDER_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
            ("LEFTPADDING", (0, 0), (-1, -1), 8),
        ]
    )
    for column_index, generation in enumerate(generations):
        row_span = _ROW_COUNT // len(generation)
        for index, ancestor in enumerate(generation):
            first_row = index * row_span
            cell_range = (column_index, first_row), (column_index, first_row + row_span - 1)
            is_sire = index % 2 == 0
            sire_label, dam_label = _ROLE_LABELS[column_index]
            rows[first_row][column_index] = _create_cell(
                sire_label if is_sire else dam_label, ancestor
            )
            style.add("SPAN", *cell_range)
            if is_sire:
                style.add("BACKGROUND", *cell_range, typography.SHADE_COLOR)

    column_widths = [width * ratio for ratio in _COLUMN_WIDTH_RATIOS]
    table = platypus.Table(rows, column_widths, style=style, spaceAfter=10)
    # Spanned rows cannot continue on the next page, so very long names scale the chart down.
    return platypus.KeepInFrame(width, _MAX_HEIGHT, [table], mode="shrink")


def _list_parents(context: RequestContext, animal: Animal | None) -> Generation:
    parent_ids = (animal.sire_id, animal.dam_id) if animal else (None, None)
    return [
        get_record(context, Animal, parent_id) if parent_id else None for parent_id in parent_ids
    ]


def _create_cell(role_label: str, ancestor: Animal | None) -> list[platypus.Flowable]:
    if ancestor is None:
        return [create_paragraph(f"{role_label} unknown", _DETAIL_STYLE)]
    details = filter(None, [role_label, ancestor.coat_color, ancestor.registration_number])
    return [
        create_paragraph(ancestor.name, _NAME_STYLE),
        create_paragraph(" · ".join(details), _DETAIL_STYLE),
    ]
