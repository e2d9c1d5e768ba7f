"""The animal's record for its client. It omits notes and alerts, which are written for staff."""

from functools import partial
from pathlib import Path
from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.access_rules import CALENDAR_ACCESS
from faunaday.core.enums import Permission
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.animal import Animal
from faunaday.models.health_record import DOSE_KINDS, HealthRecord, HealthRecordKind
from faunaday.records.animal_documents import buyer_pack
from faunaday.records.animal_documents.document_types import (
    AnimalDocument,
    DocumentType,
    build_animal_document,
)
from faunaday.records.animal_documents.pedigree import create_pedigree_chart, list_generations
from faunaday.records.animals.labels import fetch_client_name, get_sex_label, get_species_label
from faunaday.records.weight_entries.service import select_newest_first
from faunaday.resources.records import get_record, select_active_records

_HEALTH_KIND_LABELS = {
    HealthRecordKind.VACCINATION: "Vaccination",
    HealthRecordKind.PARASITE_TREATMENT: "Parasite treatment",
}
_HEALTH_COLUMNS = [
    Column("Given", weight=3),
    Column("Vaccine or product", weight=5),
    Column("Type", weight=4),
    Column("Batch", weight=3),
    Column("Next due", weight=3),
]
_WEIGHT_COLUMN_COUNT = 6


def _render_record(context: RequestContext, settings: Settings, animal_id: UUID) -> AnimalDocument:
    animal = get_record(context, Animal, animal_id)
    letterhead = get_letterhead(context)
    today = letterhead.formats.format_today()
    is_pack = buyer_pack.has_buyer_pack(context, animal)
    kind = "Buyer's pack" if is_pack else "Animal record"
    document = PdfDocument(letterhead, title=animal.name, subtitle=f"{kind}, issued {today}")
    photo_path = buyer_pack.find_photo_path(context, settings, animal) if is_pack else None
    add_record_sections(document, context, animal, photo_path=photo_path)
    if is_pack:
        buyer_pack.add_breeder_sections(document, context, letterhead, animal)
    return build_animal_document(document, animal, title="record")


ANIMAL_RECORD = DocumentType(CALENDAR_ACCESS, _render_record)


def add_record_sections(
    document: PdfDocument,
    context: RequestContext,
    animal: Animal,
    *,
    photo_path: Path | None = None,
) -> None:
    _add_details(document, context, animal, photo_path)
    if Permission.BREEDING in context.permissions and (animal.dam_id or animal.sire_id):
        document.add_heading("Pedigree")
        document.add_figure(partial(create_pedigree_chart, list_generations(context, animal)))
    _add_health_records(document, context, animal)
    _add_weights(document, context, animal)


def _add_details(
    document: PdfDocument, context: RequestContext, animal: Animal, photo_path: Path | None
) -> None:
    formats = document.formats
    handed_over_on = animal.handed_over_on if Permission.BREEDING in context.permissions else None
    document.add_facts(
        [
            ("Species", get_species_label(animal.species)),
            ("Breed", animal.breed),
            ("Sex", get_sex_label(animal.sex)),
            ("Neutered", "Yes" if animal.is_neutered else None),
            ("Colour", animal.coat_color),
            ("Born", formats.format_optional_date(animal.birth_date)),
            ("Died", formats.format_optional_date(animal.deceased_on)),
            ("Weight", formats.format_weight(animal.weight_kg) if animal.weight_kg else None),
            ("Microchip", animal.microchip),
            ("Registration number", animal.registration_number),
            ("Owner", fetch_client_name(context, animal.client_id)),
            ("Handed over", formats.format_optional_date(handed_over_on)),
        ],
        column_count=4,
        photo_path=photo_path,
    )


def _add_health_records(document: PdfDocument, context: RequestContext, animal: Animal) -> None:
    formats = document.formats
    records = context.db_session.scalars(
        select_active_records(context, HealthRecord)
        .where(HealthRecord.animal_id == animal.id, HealthRecord.kind.in_(DOSE_KINDS))
        .order_by(HealthRecord.given_on, HealthRecord.created_at, HealthRecord.id)
    ).all()
    document.add_heading("Vaccinations and parasite treatments")
    if not records:
        document.add_note("None recorded.")
        return

    # A later dose of the same name supersedes the due date of an earlier one.
    latest_records = {record.normalised_name: record for record in records}
    rows = [
        (
            formats.format_date(record.given_on),
            record.name,
            _HEALTH_KIND_LABELS[record.kind],
            record.batch_number,
            formats.format_optional_date(record.next_due_on)
            if record is latest_records[record.normalised_name]
            else None,
        )
        for record in records
    ]
    document.add_table(_HEALTH_COLUMNS, rows)


def _add_weights(document: PdfDocument, context: RequestContext, animal: Animal) -> None:
    formats = document.formats
    entries = context.db_session.scalars(select_newest_first(context, animal)).all()[::-1]
    if not entries:
        return
    date_count = len({entry.measured_on for entry in entries})
    if date_count > 1 and buyer_pack.has_buyer_pack(context, animal):
        buyer_pack.add_growth_chart(document, entries)
    else:
        document.add_heading("Weights")
    document.add_facts(
        [
            (formats.format_date(entry.measured_on), formats.format_weight(entry.weight_kg))
            for entry in entries
        ],
        column_count=_WEIGHT_COLUMN_COUNT,
    )
