"""The sections that turn the record of an animal that the organisation bred into a buyer's pack."""

from collections.abc import Sequence
from functools import partial
from pathlib import Path
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.enums import Permission
from faunaday.core.weights import KILOGRAMS_PER_POUND, WeightUnit
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.line_chart import draw_line_chart
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.infrastructure.file_storage import get_thumbnail_path
from faunaday.models.animal import Animal
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.media import Media
from faunaday.models.weight_entry import WeightEntry
from faunaday.resources.records import get_record, select_active_records

_TEST_COLUMNS = [
    Column("Parent", weight=5),
    Column("Test", weight=5),
    Column("Result", weight=5),
    Column("Tested", weight=3),
]


def has_buyer_pack(context: RequestContext, animal: Animal) -> bool:
    is_bred_here = animal.litter_id is not None or animal.handed_over_on is not None
    return is_bred_here and Permission.BREEDING in context.permissions


def find_photo_path(context: RequestContext, settings: Settings, animal: Animal) -> Path | None:
    media = context.db_session.scalar(
        select_active_records(context, Media).where(Media.id == animal.profile_media_id)
    )
    return get_thumbnail_path(settings, media) if media else None


def add_growth_chart(document: PdfDocument, entries: Sequence[WeightEntry]) -> None:
    """Plot the last weight of each date. entries are oldest first, and span at least two dates."""
    formats = document.formats
    kilograms_per_unit = KILOGRAMS_PER_POUND if formats.weight_unit == WeightUnit.LB else 1
    weights_by_date = {entry.measured_on: entry.weight_kg / kilograms_per_unit for entry in entries}
    end_dates = min(weights_by_date), max(weights_by_date)
    document.add_figure(
        partial(
            draw_line_chart,
            title="Weights",
            points=sorted((date.toordinal(), weight) for date, weight in weights_by_date.items()),
            labels_by_x={date.toordinal(): formats.format_date(date) for date in end_dates},
            y_label_format=f"%g {formats.weight_unit}",
        )
    )


def add_breeder_sections(
    document: PdfDocument, context: RequestContext, letterhead: Letterhead, animal: Animal
) -> None:
    test_rows = [
        (
            f"{get_record(context, Animal, parent_id).name} ({role})",
            test.name,
            test.result,
            letterhead.formats.format_date(test.given_on),
        )
        for role, parent_id in {"dam": animal.dam_id, "sire": animal.sire_id}.items()
        if parent_id
        for test in _list_health_tests(context, parent_id)
    ]
    if test_rows:
        document.add_heading("The parents' health tests")
        document.add_table(_TEST_COLUMNS, test_rows)
    if context.organisation.buyer_advice:
        document.add_heading("Advice from your breeder")
        document.add_text(context.organisation.buyer_advice)
    document.add_heading("Your breeder")
    document.add_facts(
        [
            ("Name", letterhead.organisation_name),
            ("Address", letterhead.address),
            ("Phone", letterhead.phone),
            ("Email", letterhead.email),
        ],
        column_count=2,
    )


def _list_health_tests(context: RequestContext, animal_id: UUID) -> Sequence[HealthRecord]:
    return context.db_session.scalars(
        select_active_records(context, HealthRecord)
        .filter_by(animal_id=animal_id, kind=HealthRecordKind.HEALTH_TEST)
        .order_by(HealthRecord.given_on, HealthRecord.name)
    ).all()
