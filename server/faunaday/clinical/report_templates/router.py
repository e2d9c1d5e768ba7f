"""A template is a copy of a report. It is replaced as a whole, so it has no PATCH."""

from uuid import UUID

from fastapi import APIRouter

from faunaday.clinical.report_templates.schemas import ReportTemplateCreate
from faunaday.models.report_template import ReportTemplate
from faunaday.read_schemas.report_template import ReportTemplateRead
from faunaday.resources.contexts import ClinicalReadContext, ClinicalWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import add_record, mark_deleted, select_active_records
from faunaday.resources.unseen_changes import SeenVersion, get_deletable_record

router = APIRouter(prefix="/report-templates", tags=["report templates"])


@router.get("")
def list_report_templates(
    context: ClinicalReadContext, page: PageQuery
) -> Page[ReportTemplateRead]:
    statement = select_active_records(context, ReportTemplate)
    return fetch_page(context, statement, page, ReportTemplateRead)


@router.post("", status_code=201)
def create_report_template(
    body: ReportTemplateCreate, context: ClinicalWriteContext
) -> ReportTemplateRead:
    values = body.model_dump(mode="json", exclude={"id"})
    template = add_record(context, ReportTemplate(id=body.id, **values))
    return complete_write(context, template, ReportTemplateRead)


@router.delete("/{template_id}")
def delete_report_template(
    template_id: UUID, context: ClinicalWriteContext, seen_version: SeenVersion = None
) -> ReportTemplateRead:
    template = get_deletable_record(context, ReportTemplate, template_id, seen_version)
    mark_deleted(template)
    return complete_write(context, template, ReportTemplateRead)
