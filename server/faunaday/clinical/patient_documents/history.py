"""The animal's record with its visits and sessions. Drafts and session notes are for staff only."""

from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.clinical.patient_documents.queries import list_signed_reports
from faunaday.clinical.treatment_plans.progress import list_plan_sessions
from faunaday.clinical.visit_reports.pdf import add_text_sections
from faunaday.config import Settings
from faunaday.core.access_rules import CLINICAL_ACCESS
from faunaday.core.formats import Formats
from faunaday.core.time import to_local_date
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.tables import Column
from faunaday.models.animal import Animal
from faunaday.models.medicine import Medicine
from faunaday.models.treatment_plan import TreatmentPlan
from faunaday.records.animal_documents.document_types import (
    AnimalDocument,
    DocumentType,
    build_animal_document,
)
from faunaday.records.animal_documents.service import add_record_sections
from faunaday.resources.records import get_record, select_active_records

_MEDICINE_COLUMNS = (
    Column("From", weight=3),
    Column("Medicine", weight=4),
    Column("Directions", weight=5.5),
    Column("Quantity", weight=2.5),
    Column("Until", weight=3),
)


def _render_history(
    context: RequestContext, _settings: Settings, animal_id: UUID
) -> AnimalDocument:
    animal = get_record(context, Animal, animal_id)
    letterhead = get_letterhead(context)
    today = letterhead.formats.format_today()
    document = PdfDocument(letterhead, title=animal.name, subtitle=f"Full history, issued {today}")
    document.add_note(
        "Not included: unsigned reports, attachments, session notes, and staff notes and alerts."
    )
    add_record_sections(document, context, animal)
    _add_medicines(document, context, animal)
    _add_visits(document, context, animal)
    _add_plans(document, context, animal)
    return build_animal_document(document, animal, title="full history")


FULL_HISTORY = DocumentType(CLINICAL_ACCESS, _render_history)


def _add_medicines(document: PdfDocument, context: RequestContext, animal: Animal) -> None:
    medicines = select_active_records(context, Medicine).filter_by(animal_id=animal.id)
    rows = [
        (
            document.formats.format_date(medicine.starts_on),
            medicine.name,
            medicine.directions,
            medicine.quantity,
            _describe_end(document.formats, medicine),
        )
        for medicine in context.db_session.scalars(
            medicines.order_by(Medicine.starts_on, Medicine.created_at)
        )
    ]
    if rows:
        document.add_heading("Medicines")
        document.add_table(_MEDICINE_COLUMNS, rows)


def _describe_end(formats: Formats, medicine: Medicine) -> str:
    if medicine.stopped_on:
        return f"Stopped {formats.format_date(medicine.stopped_on)}"
    return formats.format_optional_date(medicine.ends_on) or "Ongoing"


def _add_visits(document: PdfDocument, context: RequestContext, animal: Animal) -> None:
    for report, details in list_signed_reports(context, animal):
        visit_date = to_local_date(details.visited_at, details.timezone)
        label = "Follow-up" if report.follow_up_of_id else "Visit"
        document.add_heading(f"{label} on {document.formats.format_date(visit_date)}")
        add_text_sections(document, report, details)
        document.add_section("Signed by", details.describe_signer())


def _add_plans(document: PdfDocument, context: RequestContext, animal: Animal) -> None:
    plans = select_active_records(context, TreatmentPlan).filter_by(animal_id=animal.id)
    for plan in context.db_session.scalars(plans.order_by(TreatmentPlan.created_at)).all():
        dates = [
            document.formats.format_date(session.date)
            for session in list_plan_sessions(context.db_session, plan)
            if session.done
        ]
        document.add_heading(f"Treatment plan, {plan.status}")
        document.add_section("Goal", plan.goal)
        document.add_section(
            "Sessions", f"{len(dates)} of {plan.planned_sessions} done\n{' · '.join(dates)}"
        )
