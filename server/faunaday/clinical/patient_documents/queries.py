from faunaday.access.context import RequestContext
from faunaday.clinical.visit_reports.details import fetch_report_details
from faunaday.models.animal import Animal
from faunaday.models.visit_report import VisitReport
from faunaday.read_schemas.visit_report import ReportDetails
from faunaday.resources.records import select_active_records


def list_signed_reports(
    context: RequestContext, animal: Animal
) -> list[tuple[VisitReport, ReportDetails]]:
    """In order of their visits."""
    reports = context.db_session.scalars(
        select_active_records(context, VisitReport)
        .where(VisitReport.animal_id == animal.id, VisitReport.signed_at.is_not(None))
        .order_by(VisitReport.signed_at)
    ).all()
    visits = [(report, fetch_report_details(context, report)) for report in reports]
    return sorted(visits, key=lambda visit: visit[1].visited_at)
