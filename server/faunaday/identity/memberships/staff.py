from uuid import UUID

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError, NotFoundError
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.resources.records import select_active_records


def get_active_membership(context: RequestContext, *, user_id: UUID) -> Membership:
    """Resolve a user id from a request body to a membership with status=active."""
    if user_id == context.user_id:
        return context.membership
    membership = context.db_session.scalar(
        select_active_records(context, Membership).where(Membership.user_id == user_id)
    )
    if membership is None:
        raise NotFoundError("not_found", f"user_id={user_id} has no membership")
    if membership.status != MembershipStatus.ACTIVE:
        raise ConflictError("staff_not_active", f"user_id={user_id} has status={membership.status}")
    return membership
