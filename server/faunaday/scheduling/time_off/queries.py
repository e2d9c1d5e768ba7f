from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.intervals import TimeInterval
from faunaday.models.time_off import TimeOff


def list_overlapping_time_off(
    db_session: Session, *, org_id: UUID, interval: TimeInterval
) -> Sequence[TimeOff]:
    return db_session.scalars(
        select(TimeOff)
        .filter_by(org_id=org_id, deleted_at=None)
        .where(TimeOff.start < interval.end, TimeOff.end > interval.start)
    ).all()
