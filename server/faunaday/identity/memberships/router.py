from uuid import UUID

from fastapi import APIRouter

from faunaday.access.dependencies import ManagerWriteContext, OwnerReadContext, OwnerWriteContext
from faunaday.identity.memberships import service
from faunaday.identity.memberships.schemas import MembershipRevocation, MembershipUpdate
from faunaday.models.membership import Membership
from faunaday.read_schemas.membership import MembershipRead
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, select_active_records

router = APIRouter(prefix="/memberships", tags=["staff"])


@router.get("")
def list_memberships(context: OwnerReadContext, page: PageQuery) -> Page[MembershipRead]:
    return fetch_page(context, select_active_records(context, Membership), page, MembershipRead)


@router.patch("/{membership_id}")
def update_membership(
    membership_id: UUID, body: MembershipUpdate, context: ManagerWriteContext
) -> MembershipRead:
    """A manager may change only isBookableOnline. Anything else requires an owner."""
    membership = get_active_record(context, Membership, membership_id)
    service.update_membership(context, membership=membership, update=body)
    return complete_write(context, membership, MembershipRead)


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
