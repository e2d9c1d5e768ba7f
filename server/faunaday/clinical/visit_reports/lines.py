"""A report's weight, vaccine and medicine lines, which are entries in the animal's record."""

from collections.abc import Sequence
from typing import TypeVar

from faunaday.access.context import RequestContext
from faunaday.models.health_record import HealthRecord
from faunaday.models.medicine import Medicine
from faunaday.models.report_line import ReportLine
from faunaday.models.visit_report import VisitReport
from faunaday.models.weight_entry import WeightEntry
from faunaday.records.weight_entries.service import delete_weight_entry
from faunaday.resources.records import mark_deleted, select_active_records

LineT = TypeVar("LineT", bound=ReportLine)


def list_lines(context: RequestContext, report: VisitReport, model: type[LineT]) -> Sequence[LineT]:
    statement = select_active_records(context, model).filter_by(visit_report_id=report.id)
    return context.db_session.scalars(statement.order_by(model.created_at, model.id)).all()


def list_all_lines(context: RequestContext, report: VisitReport) -> list[ReportLine]:
    return [
        *list_lines(context, report, WeightEntry),
        *list_lines(context, report, HealthRecord),
        *list_lines(context, report, Medicine),
    ]


def delete_lines(context: RequestContext, report: VisitReport) -> None:
    for line in list_all_lines(context, report):
        if isinstance(line, WeightEntry):
            delete_weight_entry(context, entry=line)
        else:
            mark_deleted(line)
