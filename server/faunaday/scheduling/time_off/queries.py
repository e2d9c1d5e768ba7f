from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.intervals import TimeInterval
from faunaday.models.membership import Membership, StoredWorkingHoursRule
from faunaday.models.time_off import TimeOff


def list_overlapping_time_off(
    db_session: Session, *, org_id: UUID, interval: TimeInterval
) -> Sequence[TimeOff]:
    return db_session.scalars(
        select(TimeOff)
        .filter_by(org_id=org_id, deleted_at=None)
        .where(TimeOff.start < interval.end, TimeOff.end > interval.start)
    ).all()


def load_working_hours(
    db_session: Session, *, org_id: UUID
) -> dict[UUID, list[StoredWorkingHoursRule]]:
    """Return each member's working hours by user_id, those of revoked members included."""
    statement = select(Membership.user_id, Membership.working_hours).filter_by(org_id=org_id)
    return dict(db_session.execute(statement).all())
