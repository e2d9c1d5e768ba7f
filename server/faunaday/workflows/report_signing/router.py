from uuid import UUID

from fastapi import APIRouter

from faunaday.clinical.visit_reports.schemas import (
    VisitReportSignature,
)
from faunaday.models.visit_report import VisitReport
from faunaday.read_schemas.visit_report import VisitReportRead
from faunaday.resources.contexts import ClinicalWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_active_record
from faunaday.resources.unseen_changes import SeenVersion
from faunaday.workflows.report_signing import service

router = APIRouter(prefix="/visit-reports", tags=["visit reports"])


@router.post("/{report_id}/sign")
def sign_visit_report(
    report_id: UUID,
    body: VisitReportSignature,
    context: ClinicalWriteContext,
    seen_version: SeenVersion = None,
) -> VisitReportRead:
    report = get_active_record(context, VisitReport, report_id)
    service.sign_report(context, report=report, signature=body, seen_version=seen_version)
    return complete_write(context, report, VisitReportRead)
