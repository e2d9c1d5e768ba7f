from collections.abc import Sequence
from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import Select, delete, select

from faunaday.access.context import RequestContext
from faunaday.access.permissions import get_default_permissions
from faunaday.core.enums import Role
from faunaday.core.errors import ConflictError, NotFoundError
from faunaday.core.time import get_current_time
from faunaday.identity.auth.codes import generate_code, hash_code
from faunaday.identity.invites.schemas import InviteCreate, InviteRead, IssuedInvite
from faunaday.infrastructure.mail.outbox import Mail, MailLink, enqueue_mail
from faunaday.infrastructure.rate_limits.limiter import DAY, RateLimit, consume_attempts
from faunaday.models.invite import Invite
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.outbox_message import MailPriority
from faunaday.resources.records import select_active_records
from faunaday.resources.serialisation import serialise_record

INVITE_LIFETIME = timedelta(days=7)
INVITES_PER_USER = RateLimit("invite_user", 100, DAY, "invite_limit_reached")
INVITES_PER_UNCONFIRMED_USER = RateLimit("invite_user", 10, DAY, "invite_needs_confirmation")
INVITES_PER_RECIPIENT = RateLimit("invite_recipient", 10, DAY, "recipient_limit_reached")

_ROLE_PHRASES = {Role.OWNER: "an owner", Role.MANAGER: "a manager", Role.OPERATOR: "an operator"}


def list_pending_invites(context: RequestContext) -> Sequence[Invite]:
    statement = _select_pending_invites(context).order_by(Invite.created_at)
    return context.db_session.scalars(statement).all()


def get_pending_invite(context: RequestContext, *, invite_id: UUID) -> Invite:
    statement = _select_pending_invites(context).where(Invite.id == invite_id)
    invite = context.db_session.scalar(statement)
    if invite is None:
        raise NotFoundError("not_found", f"Invite id={invite_id} does not exist or is not pending")
    return invite


def create_invite(
    context: RequestContext, *, values: InviteCreate, public_url: str
) -> IssuedInvite:
    """The invite replaces any earlier one for the same email, so a retry creates no duplicate."""
    _check_not_a_member(context, email=values.email)
    context.db_session.execute(
        delete(Invite).where(Invite.org_id == context.org_id, Invite.email == values.email)
    )
    permissions = values.permissions
    invite = Invite(
        org_id=context.org_id,
        email=values.email,
        role=values.role,
        permissions=get_default_permissions(values.role, context.organisation.modules)
        if permissions is None
        else permissions,
    )
    return issue_invite(context, invite=invite, public_url=public_url)


def issue_invite(context: RequestContext, *, invite: Invite, public_url: str) -> IssuedInvite:
    """Save the invite with a new code and expiry time, and mail it."""
    _consume_invite(context, email=invite.email)
    code = generate_code()
    invite.code_hash = hash_code(code)
    invite.issued_by = context.user_id
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    context.db_session.add(invite)
    context.db_session.flush()

    url = f"{public_url}/app/invite?{urlencode({'code': code, 'email': invite.email})}"
    issued_invite = IssuedInvite(
        **dict(serialise_record(context, invite, InviteRead)), code=code, url=url
    )
    mail = _build_invite_mail(context, issued_invite)
    enqueue_mail(context.db_session, mail, priority=MailPriority.STAFF, org_id=context.org_id)
    return issued_invite


def _consume_invite(context: RequestContext, *, email: str) -> None:
    is_confirmed = context.membership.is_email_confirmed
    user_limit = INVITES_PER_USER if is_confirmed else INVITES_PER_UNCONFIRMED_USER
    consume_attempts(
        context.db_session,
        {user_limit: str(context.user_id), INVITES_PER_RECIPIENT: f"{context.user_id} {email}"},
    )


def _select_pending_invites(context: RequestContext) -> Select[Invite]:
    """Includes expired invites, so that an owner sees them and can resend them."""
    return select(Invite).where(Invite.org_id == context.org_id, Invite.accepted_at.is_(None))


def _check_not_a_member(context: RequestContext, *, email: str) -> None:
    membership = context.db_session.scalar(
        select_active_records(context, Membership).where(
            Membership.email == email, Membership.status == MembershipStatus.ACTIVE
        )
    )
    if membership is not None:
        message = f"email belongs to membership_id={membership.id}"
        raise ConflictError("already_a_member", message, field_errors={"email": message})


def _build_invite_mail(context: RequestContext, invite: IssuedInvite) -> Mail:
    organisation_name = context.organisation.name
    return Mail(
        recipient=invite.email,
        subject=f"Join {organisation_name} on Faunaday",
        paragraphs=[
            f"{context.membership.display_name} has invited you to join {organisation_name} "
            f"as {_ROLE_PHRASES[invite.role]}.",
            "Open the link below, or enter the code in the Faunaday app. It works once, only "
            f"for {invite.email}, and expires in {INVITE_LIFETIME.days} days.",
        ],
        code=invite.code,
        action=MailLink("Accept the invite", invite.url),
    )
