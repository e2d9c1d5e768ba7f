from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.models.membership import Membership, MembershipStatus


def list_other_members(db_session: Session, membership: Membership) -> Sequence[Membership]:
    """List the active members of membership's organisation, except membership itself."""
    return db_session.scalars(
        select(Membership).where(
            Membership.org_id == membership.org_id,
            Membership.id != membership.id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    ).all()
