from faunaday.core.errors import ConflictError
from faunaday.models.visit_report import VisitReport


def check_unsigned(report: VisitReport) -> None:
    if report.signed_at is not None:
        raise ConflictError(
            "report_signed",
            f"VisitReport id={report.id} has signed_at={report.signed_at.isoformat()}",
        )
