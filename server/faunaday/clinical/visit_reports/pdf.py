from faunaday.access.context import RequestContext
from faunaday.clinical.patient_facts import list_patient_facts
from faunaday.config import Settings
from faunaday.core.formats import Formats
from faunaday.core.time import to_local_date
from faunaday.infrastructure.documents.formatting import format_date, format_date_time
from faunaday.infrastructure.documents.letterhead import Letterhead
from faunaday.infrastructure.documents.pdf import PdfDocument
from faunaday.infrastructure.documents.pdf_photos import Photo
from faunaday.infrastructure.file_storage import get_thumbnail_path, has_file
from faunaday.models.media import Media, MediaKind
from faunaday.models.visit_report import VisitReport
from faunaday.read_schemas.visit_report import ReportDetails
from faunaday.resources.records import select_active_records

# Further photos are listed by name, which keeps the file small enough for email.
MAX_PHOTO_COUNT = 12


def render_report_pdf(
    context: RequestContext, settings: Settings, *, report: VisitReport, details: ReportDetails
) -> bytes:
    letterhead = Letterhead(details.organisation_name, details.address, Formats(details.timezone))
    visit_date = to_local_date(details.visited_at, details.timezone)
    visit_label = "Home visit" if details.is_home_visit else "Visit"
    title = "Follow-up report" if report.follow_up_of_id else "Visit report"

    document = PdfDocument(
        letterhead,
        title=title if report.signed_at else f"{title} (draft, not signed)",
        subtitle=f"{details.animal_name} · {visit_label} on {format_date(visit_date)}",
    )
    document.add_facts(list_patient_facts(details))
    _add_text_sections(document, report)
    _add_signature(document, context, report, details)
    _add_attachments(document, context, settings, report)
    return document.render_pdf()


def _add_text_sections(document: PdfDocument, report: VisitReport) -> None:
    texts_by_heading = {
        "Reason": report.reason,
        "Findings": report.findings,
        "Diagnosis": report.diagnosis,
        "Therapy": report.therapy,
    }
    for heading, text in texts_by_heading.items():
        if text:
            document.add_heading(heading)
            document.add_text(text)


def _add_signature(
    document: PdfDocument, context: RequestContext, report: VisitReport, details: ReportDetails
) -> None:
    if report.signed_at is None:
        return
    document.add_heading(f"Signed by {details.signer_name}")
    document.add_text(format_date_time(report.signed_at, details.timezone))

    animal_reports = select_active_records(context, VisitReport).filter_by(
        animal_id=report.animal_id
    )
    for other_report in context.db_session.scalars(animal_reports.order_by(VisitReport.signed_at)):
        if other_report.signed_at is None:
            continue
        signature_time = format_date_time(other_report.signed_at, details.timezone)
        if other_report.id == report.follow_up_of_id:
            document.add_note(f"This is a follow-up to the report signed on {signature_time}.")
        elif other_report.follow_up_of_id == report.id:
            document.add_note(f"Read this together with the follow-up signed on {signature_time}.")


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
    document.add_heading("Attachments")
    document.add_labelled_text("On file at the practice", "\n".join(other_names))
    document.add_photos(Photo(get_thumbnail_path(settings, media)) for media in printed_photos)
