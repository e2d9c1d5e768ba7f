from uuid import UUID

from fastapi import APIRouter

from faunaday.access.authorisation import check_access
from faunaday.core.access_rules import OWNER_ACCESS
from faunaday.identity.memberships.schemas import MembershipRevocation
from faunaday.models.membership import Membership
from faunaday.read_schemas.membership import MembershipRead
from faunaday.resources.contexts import MemberWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_active_record
from faunaday.workflows.revocation import service

router = APIRouter(prefix="/memberships", tags=["staff"])


@router.post("/{membership_id}/revoke")
def revoke_membership(
    membership_id: UUID, context: MemberWriteContext, body: MembershipRevocation | None = None
) -> MembershipRead:
    """Any member may revoke their own membership. The rest, and reassigning, needs an owner."""
    assignee_id = body.reassign_to_user_id if body else None
    if membership_id != context.membership.id or assignee_id is not None:
        check_access(context, OWNER_ACCESS)
    membership = get_active_record(context, Membership, membership_id)
    service.revoke_membership(context, membership=membership, reassign_to_user_id=assignee_id)
    return complete_write(context, membership, MembershipRead)
