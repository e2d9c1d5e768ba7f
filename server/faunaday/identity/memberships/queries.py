from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.sync_versions import lock_organisation
from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.user import User


def list_other_members(db_session: Session, membership: Membership) -> Sequence[Membership]:
    """List the active members of membership's organisation, except membership itself."""
    return db_session.scalars(
        select(Membership).where(
            Membership.org_id == membership.org_id,
            Membership.id != membership.id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    ).all()


def lock_memberships(db_session: Session, *, user: User) -> Sequence[Membership]:
    """Lock each organisation that user has ever belonged to, then read the memberships."""
    statement = select(Membership).where(Membership.user_id == user.id)
    # A fixed order keeps transactions that span organisations from deadlocking.
    for org_id in sorted(db_session.scalars(statement.with_only_columns(Membership.org_id))):
        lock_organisation(db_session, org_id)
    return db_session.scalars(statement).all()
