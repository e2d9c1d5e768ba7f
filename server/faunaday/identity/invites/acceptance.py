from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.enums import Permission, Role
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.sync_versions import lock_organisation
from faunaday.core.time import get_current_time
from faunaday.identity.auth.codes import hash_code
from faunaday.models.invite import Invite
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.user import User

_BOARDING_PERMISSIONS = frozenset({Permission.BOARDING, Permission.REGISTER})


def get_valid_invite(db_session: Session, *, code: str, email: str) -> Invite:
    statement = select(Invite).where(Invite.code_hash == hash_code(code))
    invite = db_session.scalar(statement.execution_options(populate_existing=True))
    if invite is None:
        raise InvalidFieldError("code", "code matches no invite", code="invalid_invite_code")
    if invite.email != email:
        raise InvalidFieldError(
            "email", "email differs from the invited email", code="invite_email_mismatch"
        )
    if invite.accepted_at is not None:
        raise ConflictError("invite_used", f"Invite id={invite.id} is already accepted")
    if invite.expires_at <= get_current_time():
        raise ConflictError(
            "invite_expired",
            f"Invite id={invite.id} has expires_at={invite.expires_at.isoformat()}",
        )
    return invite


def accept_invite(db_session: Session, *, code: str, user: User) -> None:
    """Make user an active member. A former member's membership is reactivated."""
    lock_organisation(db_session, get_valid_invite(db_session, code=code, email=user.email).org_id)
    # A concurrent request may have accepted or cancelled the invite before the lock was granted.
    invite = get_valid_invite(db_session, code=code, email=user.email)
    invite.accepted_at = get_current_time()

    membership = db_session.scalar(
        select(Membership).where(Membership.org_id == invite.org_id, Membership.user_id == user.id)
    ) or Membership(org_id=invite.org_id, user_id=user.id)
    membership.display_name = user.display_name
    membership.email = user.email
    membership.is_email_confirmed = user.is_email_confirmed
    membership.role = invite.role
    membership.permissions = invite.permissions
    membership.takes_appointments = not _is_for_boarding_only(invite)
    membership.status = MembershipStatus.ACTIVE
    db_session.add(membership)


def _is_for_boarding_only(invite: Invite) -> bool:
    module_permissions = set(invite.permissions) - {Permission.CALENDAR}
    return (
        invite.role != Role.OWNER
        and bool(module_permissions)
        and module_permissions <= _BOARDING_PERMISSIONS
    )
