from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.clinical.visit_reports.details import fetch_report_details
from faunaday.clinical.visit_reports.pdf import render_report_pdf
from faunaday.config import Settings
from faunaday.core.access_rules import CLINICAL_ACCESS
from faunaday.models.visit_report import VisitReport
from faunaday.records.animal_documents.document_types import AnimalDocument, DocumentType
from faunaday.resources.records import get_undeleted_record


def _render_report(context: RequestContext, settings: Settings, report_id: UUID) -> AnimalDocument:
    report = get_undeleted_record(context, VisitReport, report_id)
    details = fetch_report_details(context, report)
    return AnimalDocument(
        content=render_report_pdf(context, settings, report=report, details=details),
        title="visit report",
        animal_id=report.animal_id,
        animal_name=details.animal_name,
        client_id=report.client_id,
        is_draft=report.signed_at is None,
    )


VISIT_REPORT = DocumentType(CLINICAL_ACCESS, _render_report)
