from uuid import UUID

from fastapi import APIRouter

from faunaday.core.dependencies import AppSettings
from faunaday.identity.invites import acceptance_router, service
from faunaday.identity.invites.schemas import InviteCreate, InviteRead, IssuedInvite
from faunaday.resources.contexts import OwnerReadContext, OwnerWriteContext
from faunaday.resources.pagination import Page
from faunaday.resources.serialisation import serialise_record

router = APIRouter(tags=["invites"])
router.include_router(acceptance_router.router)


@router.get("/invites")
def list_invites(context: OwnerReadContext) -> Page[InviteRead]:
    invites = service.list_pending_invites(context)
    items = [serialise_record(context, invite, InviteRead) for invite in invites]
    return Page(items=items, next_cursor=None)


@router.post("/invites", status_code=201)
def create_invite(
    body: InviteCreate, context: OwnerWriteContext, settings: AppSettings
) -> IssuedInvite:
    return service.create_invite(context, values=body, public_url=settings.public_url)


@router.post("/invites/{invite_id}/resend")
def resend_invite(
    invite_id: UUID, context: OwnerWriteContext, settings: AppSettings
) -> IssuedInvite:
    invite = service.get_pending_invite(context, invite_id=invite_id)
    return service.issue_invite(context, invite=invite, public_url=settings.public_url)


@router.delete("/invites/{invite_id}")
def cancel_invite(invite_id: UUID, context: OwnerWriteContext) -> InviteRead:
    invite = service.get_pending_invite(context, invite_id=invite_id)
    context.db_session.delete(invite)
    return serialise_record(context, invite, InviteRead)
