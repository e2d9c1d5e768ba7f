from uuid import UUID

from fastapi import APIRouter

from faunaday.identity.memberships.schemas import MembershipRevocation
from faunaday.models.membership import Membership
from faunaday.read_schemas.membership import MembershipRead
from faunaday.resources.contexts import OwnerWriteContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.records import get_active_record
from faunaday.workflows.revocation import service

router = APIRouter(prefix="/memberships", tags=["staff"])


@router.post("/{membership_id}/revoke")
def revoke_membership(
    membership_id: UUID, context: OwnerWriteContext, body: MembershipRevocation | None = None
) -> MembershipRead:
    membership = get_active_record(context, Membership, membership_id)
    service.revoke_membership(
        context,
        membership=membership,
        reassign_to_user_id=body.reassign_to_user_id if body else None,
    )
    return complete_write(context, membership, MembershipRead)
