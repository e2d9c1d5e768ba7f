from uuid import UUID

from fastapi import APIRouter

from faunaday.identity.memberships import service
from faunaday.identity.memberships.schemas import MembershipUpdate
from faunaday.models.membership import Membership
from faunaday.read_schemas.membership import MembershipRead
from faunaday.resources.contexts import MemberWriteContext, OwnerReadContext
from faunaday.resources.idempotency import complete_write
from faunaday.resources.pagination import Page, PageQuery, fetch_page
from faunaday.resources.records import get_active_record, select_active_records

router = APIRouter(prefix="/memberships", tags=["staff"])


@router.get("")
def list_memberships(context: OwnerReadContext, page: PageQuery) -> Page[MembershipRead]:
    return fetch_page(context, select_active_records(context, Membership), page, MembershipRead)


@router.patch("/{membership_id}")
def update_membership(
    membership_id: UUID, body: MembershipUpdate, context: MemberWriteContext
) -> MembershipRead:
    """A member may change their own credentials, and a manager when a member can be booked.

    Anything else requires an owner.
    """
    membership = get_active_record(context, Membership, membership_id)
    service.update_membership(context, membership=membership, update=body)
    return complete_write(context, membership, MembershipRead)
