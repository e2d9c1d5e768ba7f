from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from faunaday.core.enums import Role
from faunaday.identity.auth.users import get_user
from faunaday.identity.memberships.owner_emails import has_confirmed_owner
from faunaday.identity.memberships.queries import lock_memberships
from faunaday.models.auth_session import AuthSession
from faunaday.models.invite import Invite
from faunaday.models.membership import MembershipStatus
from faunaday.models.organisation import Organisation
from faunaday.models.outbox_message import OutboxMessage
from faunaday.resources.merge import overwrite_field


def suspend_user(db_session: Session, *, email: str) -> None:
    """End the user's sign-ins and invites, and reject new sign-ins. No record is deleted."""
    user = get_user(db_session, email=email)
    user.is_suspended = True
    for membership in lock_memberships(db_session, user=user):
        is_owner = membership.role == Role.OWNER and membership.status == MembershipStatus.ACTIVE
        if is_owner and not has_confirmed_owner(db_session, org_id=membership.org_id):
            _stop_public_activity(db_session, org_id=membership.org_id)
    db_session.execute(delete(AuthSession).filter_by(user_id=user.id))
    db_session.execute(delete(Invite).filter_by(issued_by=user.id))


def reinstate_user(db_session: Session, *, email: str) -> None:
    get_user(db_session, email=email).is_suspended = False


def _stop_public_activity(db_session: Session, *, org_id: UUID) -> None:
    overwrite_field(db_session.get_one(Organisation, org_id), "is_online_booking_enabled", False)
    db_session.execute(delete(OutboxMessage).filter_by(org_id=org_id))
