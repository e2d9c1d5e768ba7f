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
from faunaday.resources.records import mark_deleted, select_records

LineT = TypeVar("LineT", bound=ReportLine)


def list_lines(context: RequestContext, report: VisitReport, model: type[LineT]) -> Sequence[LineT]:
    """Includes the withdrawn lines, because a signed report never changes."""
    statement = select_records(context, model).where(
        model.animal_id == report.animal_id,
        model.visit_report_id == report.id,
        model.deleted_at.is_(None) | model.withdrawal_reason.is_not(None),
    )
    return context.db_session.scalars(statement.order_by(model.created_at, model.id)).all()


def list_all_lines(
    context: RequestContext, report: VisitReport
) -> list[WeightEntry | HealthRecord | Medicine]:
    return [
        *list_lines(context, report, WeightEntry),
        *list_lines(context, report, HealthRecord),
        *list_lines(context, report, Medicine),
    ]


def delete_lines(context: RequestContext, report: VisitReport) -> None:
    for line in list_all_lines(context, report):
        delete_line(context, line)


def delete_line(context: RequestContext, line: ReportLine) -> None:
    if isinstance(line, WeightEntry):
        delete_weight_entry(context, entry=line)
    else:
        mark_deleted(line)
