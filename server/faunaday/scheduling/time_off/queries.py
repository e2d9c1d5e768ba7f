from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from faunaday.core.intervals import TimeInterval
from faunaday.models.time_off import TimeOff

_SELECT_OVERLAPPING = (
    select(TimeOff)
    .filter_by(org_id=bindparam("org_id"), deleted_at=None)
    .where(TimeOff.start < bindparam("end"), TimeOff.end > bindparam("start"))
)


def list_overlapping_time_off(
    db_session: Session, *, org_id: UUID, interval: TimeInterval
) -> Sequence[TimeOff]:
    parameters = {"org_id": org_id, "start": interval.start, "end": interval.end}
    return db_session.scalars(_SELECT_OVERLAPPING, parameters).all()
