from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.models.membership import Membership, MembershipStatus
from faunaday.models.organisation import Organisation


def list_organisations(db_session: Session, *, user_id: UUID) -> Sequence[Organisation]:
    return db_session.scalars(
        select(Organisation)
        .join(Membership, Membership.org_id == Organisation.id)
        .where(Membership.user_id == user_id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.created_at)
    ).all()
