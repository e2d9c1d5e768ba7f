from fastapi import APIRouter

from faunaday.access.dependencies import OwnerReadContext
from faunaday.access.pagination import Page, PageQuery, fetch_page
from faunaday.access.records import select_active_records
from faunaday.memberships.models import Membership
from faunaday.memberships.schemas import MembershipRead

router = APIRouter(prefix="/memberships", tags=["staff"])


@router.get("")
def list_memberships(context: OwnerReadContext, page: PageQuery) -> Page[MembershipRead]:
    return fetch_page(context, select_active_records(context, Membership), page, MembershipRead)
