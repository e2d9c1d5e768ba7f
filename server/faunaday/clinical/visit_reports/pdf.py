from collections.abc import Sequence
from dataclasses import replace
from functools import partial

from faunaday.access.context import RequestContext
from faunaday.clinical.patient_card import add_patient_card
from faunaday.clinical.visit_reports.lines import list_all_lines, list_lines
from faunaday.config import Settings
from faunaday.core.time import to_local_date
from faunaday.identity.organisations.letterhead import get_letterhead
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.pdf_blocks import create_signature
from faunaday.infrastructure.documents.pdf_photos import Photo
from faunaday.infrastructure.documents.tables import Column
from faunaday.infrastructure.file_storage import get_thumbnail_path, has_file
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.media import Media, MediaKind
from faunaday.models.medicine import Medicine
from faunaday.models.visit_report import VisitReport
from faunaday.models.weight_entry import WeightEntry
from faunaday.read_schemas.visit_report import ReportDetails
from faunaday.resources.records import select_active_records

# Further photos are listed by name, which keeps the file small enough for email.
MAX_PHOTO_COUNT = 12
# Shared by both tables, so that their columns line up.
_COLUMN_WEIGHTS = (5, 7, 3.5, 3)


def render_report_pdf(
    context: RequestContext, settings: Settings, *, report: VisitReport, details: ReportDetails
) -> bytes:
    letterhead = _build_letterhead(context, details)
    visit_date = to_local_date(details.visited_at, details.timezone)
    subtitle = letterhead.formats.format_date(visit_date)
    title = "Follow-up report" if report.follow_up_of_id else "Visit report"
    weights = list_lines(context, report, WeightEntry)

    document = PdfDocument(
        letterhead,
        title=title if report.signed_at else f"{title} (draft, not signed)",
        subtitle=f"{subtitle} · Home visit" if details.is_home_visit else subtitle,
        subject=f"{details.animal_name} · {subtitle}",
    )
    add_patient_card(
        document,
        details,
        visit_date=visit_date,
        weight_kg=weights[-1].weight_kg if weights else None,
    )
    add_text_sections(document, report, details)
    _add_doses(document, list_lines(context, report, HealthRecord))
    _add_medicines(document, list_lines(context, report, Medicine))
    _add_signature(document, context, report, details)
    _add_withdrawals(document, context, report)
    _add_attachments(document, context, settings, report)
    return document.render_pdf()


def add_text_sections(document: PdfDocument, report: VisitReport, details: ReportDetails) -> None:
    document.add_section("Reason", report.reason)
    document.add_section("Findings", report.findings)
    document.add_section("Assessment" if details.is_assessment else "Diagnosis", report.diagnosis)
    document.add_section("Therapy", report.therapy)


def _build_letterhead(context: RequestContext, details: ReportDetails) -> Letterhead:
    """The name and address are those of the visit. The ways to reach the business are today's."""
    letterhead = get_letterhead(context)
    return replace(
        letterhead,
        organisation_name=details.organisation_name,
        address=details.address,
        formats=replace(letterhead.formats, timezone=details.timezone),
    )


def _add_doses(document: PdfDocument, doses: Sequence[HealthRecord]) -> None:
    if not doses:
        return
    has_only_vaccines = all(dose.kind == HealthRecordKind.VACCINATION for dose in doses)
    titles = [
        "Vaccine" if has_only_vaccines else "Vaccine or product",
        "Batch",
        "Given",
        "Next due",
    ]
    formats = document.formats
    rows = [
        (
            dose.name,
            dose.batch_number,
            formats.format_date(dose.given_on),
            formats.format_optional_date(dose.next_due_on),
        )
        for dose in doses
    ]
    document.add_table(list(map(Column, titles, _COLUMN_WEIGHTS)), rows)


def _add_medicines(document: PdfDocument, medicines: Sequence[Medicine]) -> None:
    rows = [
        (
            medicine.name,
            medicine.directions,
            medicine.quantity,
            document.formats.format_optional_date(medicine.ends_on) or "Ongoing",
        )
        for medicine in medicines
    ]
    if rows:
        titles = ["Medicine", "Directions", "Quantity", "Until"]
        document.add_table(list(map(Column, titles, _COLUMN_WEIGHTS)), rows)


def _add_signature(
    document: PdfDocument, context: RequestContext, report: VisitReport, details: ReportDetails
) -> None:
    if report.signed_at is None:
        return
    statement = f"Signed electronically on {document.formats.format_date_time(report.signed_at)}"
    document.add_figure(
        partial(create_signature, details.signer_name, details.signer_credentials, statement)
    )

    animal_reports = select_active_records(context, VisitReport).filter_by(
        animal_id=report.animal_id
    )
    for other_report in context.db_session.scalars(animal_reports.order_by(VisitReport.signed_at)):
        if other_report.signed_at is None:
            continue
        signature_time = document.formats.format_date_time(other_report.signed_at)
        if other_report.id == report.follow_up_of_id:
            document.add_note(f"This is a follow-up to the report signed on {signature_time}.")
        elif other_report.follow_up_of_id == report.id:
            document.add_note(f"Read this together with the follow-up signed on {signature_time}.")


def _add_withdrawals(document: PdfDocument, context: RequestContext, report: VisitReport) -> None:
    formats = document.formats
    for line in list_all_lines(context, report):
        if line.deleted_at is None:
            continue
        name = formats.format_weight(line.weight_kg) if isinstance(line, WeightEntry) else line.name
        document.add_section(
            "Correction",
            f"{name} was withdrawn by {line.withdrawn_by_name} on "
            f"{formats.format_date_time(line.deleted_at)}.\nReason: {line.withdrawal_reason}",
        )


def _add_attachments(
    document: PdfDocument, context: RequestContext, settings: Settings, report: VisitReport
) -> None:
    attachments = context.db_session.scalars(
        select_active_records(context, Media)
        .filter_by(animal_id=report.animal_id, visit_report_id=report.id)
        .order_by(Media.created_at)
    ).all()
    if not attachments:
        return
    photos = [media for media in attachments if media.kind == MediaKind.PHOTO and has_file(media)]
    printed_photos = photos[:MAX_PHOTO_COUNT]
    other_names = [
        media.file_name or media.kind.capitalize()
        for media in attachments
        if media not in printed_photos
    ]
    document.add_heading("Attachments", precedes_photos=bool(printed_photos))
    document.add_labelled_text("On file at the practice", "\n".join(other_names))
    document.add_photos(Photo(get_thumbnail_path(settings, media)) for media in printed_photos)
