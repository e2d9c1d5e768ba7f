from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError
from faunaday.models.report_line import ReportLine
from faunaday.models.visit_report import VisitReport
from faunaday.records.animals.link_checks import check_same_animal
from faunaday.resources.records import get_active_record


def check_unsigned(record: VisitReport | ReportLine) -> None:
    if record.signed_at is not None:
        raise ConflictError(
            "report_signed",
            f"{type(record).__name__} id={record.id} has signed_at={record.signed_at.isoformat()}",
        )


def check_report_accepts_line(context: RequestContext, line: ReportLine) -> None:
    if line.visit_report_id is not None:
        report = get_active_record(context, VisitReport, line.visit_report_id)
        check_same_animal(report, animal_id=line.animal_id, field_name="visitReportId")
        check_unsigned(report)
