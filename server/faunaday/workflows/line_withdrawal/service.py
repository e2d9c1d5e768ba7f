from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.boarding.stays.prescriptions import unconfirm_medicine
from faunaday.clinical.visit_reports.lines import LineT, delete_line
from faunaday.models.medicine import Medicine
from faunaday.resources.unseen_changes import get_deletable_record


def withdraw_line(
    context: RequestContext, model: type[LineT], line_id: UUID, *, reason: str
) -> LineT:
    """The first withdrawal counts. A line whose signature was rejected is only deleted."""
    line = get_deletable_record(context, model, line_id, seen_version=None)
    if line.deleted_at is not None:
        return line
    if line.signed_at is not None:
        line.withdrawn_by_name = context.membership.display_name
        line.withdrawal_reason = reason
    if isinstance(line, Medicine):
        unconfirm_medicine(context, medicine=line)
    delete_line(context, line)
    return line
