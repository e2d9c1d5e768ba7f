from uuid import UUID

from fastapi import APIRouter, Response

from faunaday.clinical.visit_reports import service
from faunaday.clinical.visit_reports.document import VISIT_REPORT
from faunaday.clinical.visit_reports.schemas import (
    VisitReportCreate,
    VisitReportUpdate,
)
from faunaday.core.query_filters import AnimalIdFilter
from faunaday.infrastructure.documents.responses import (
    FileFormat,
    describe_download,
)
from faunaday.models.visit_report import VisitReport
from faunaday.read_schemas.visit_report import VisitReportRead
from faunaday.records.animal_documents.document_types import build_document_response
from faunaday.resources.contexts import ClinicalReadContext, ClinicalWriteContext
from faunaday.resources.heavy_work import HeavyWork
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import (
    get_active_record,
    get_record,
    select_active_records,
)
from faunaday.resources.serialisation import serialise_record
from faunaday.resources.unseen_changes import SeenVersion

router = APIRouter(prefix="/visit-reports", tags=["visit reports"])


@router.get("")
def list_visit_reports(
    context: ClinicalReadContext, page: PageQuery, animal_id: AnimalIdFilter = None
) -> Page[VisitReportRead]:
    statement = select_active_records(context, VisitReport)
    if animal_id is not None:
        statement = statement.where(VisitReport.animal_id == animal_id)
    return fetch_page(context, statement, page, VisitReportRead)


@router.get("/{report_id}")
def get_visit_report(report_id: UUID, context: ClinicalReadContext) -> VisitReportRead:
    return serialise_record(context, get_record(context, VisitReport, report_id), VisitReportRead)


@router.get(
    "/{report_id}/pdf", response_class=Response, responses=describe_download(FileFormat.PDF)
)
async def download_visit_report(report_id: UUID, heavy_work: HeavyWork) -> Response:
    return await heavy_work.run_task(build_document_response, VISIT_REPORT, report_id)


@router.post("", status_code=201)
def create_visit_report(body: VisitReportCreate, context: ClinicalWriteContext) -> VisitReportRead:
    report = service.create_report(context, values=body)
    return complete_write(context, report, VisitReportRead)


@router.patch("/{report_id}")
def update_visit_report(
    report_id: UUID, body: VisitReportUpdate, context: ClinicalWriteContext
) -> VisitReportRead:
    report = get_active_record(context, VisitReport, report_id)
    service.update_report(context, report=report, update=body)
    return complete_write(context, report, VisitReportRead)


@router.delete("/{report_id}")
def delete_visit_report(
    report_id: UUID, context: ClinicalWriteContext, seen_version: SeenVersion = None
) -> VisitReportRead:
    report = get_record(context, VisitReport, report_id)
    service.delete_report(context, report=report, seen_version=seen_version)
    return complete_write(context, report, VisitReportRead)
