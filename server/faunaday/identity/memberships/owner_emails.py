from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.enums import Role
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.user import User


def list_owner_emails(db_session: Session, *, org_id: UUID) -> Sequence[str]:
    """List the active owners' addresses, in order of joining."""
    return db_session.scalars(
        select(Membership.email)
        .filter_by(org_id=org_id, role=Role.OWNER, status=MembershipStatus.ACTIVE)
        .order_by(Membership.created_at)
    ).all()


def build_reply_headers(db_session: Session, *, org_id: UUID) -> dict[str, str]:
    """Build the headers that send a client's reply to the first owner instead of the server."""
    owner_emails = list_owner_emails(db_session, org_id=org_id)
    return {"Reply-To": owner_emails[0]} if owner_emails else {}


def has_confirmed_owner(db_session: Session, *, org_id: UUID) -> bool:
    """Whether an active owner who is not suspended has confirmed their address."""
    statement = (
        select(Membership.id)
        .filter_by(org_id=org_id, role=Role.OWNER, status=MembershipStatus.ACTIVE)
        .join(User, User.id == Membership.user_id)
        .where(User.is_email_confirmed, ~User.is_suspended)
    )
    return db_session.scalar(statement) is not None
