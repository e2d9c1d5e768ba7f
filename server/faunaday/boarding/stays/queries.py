from datetime import timedelta

from sqlalchemy import Select, func, select

from faunaday.access.context import RequestContext
from faunaday.boarding.stays.rules import OccupancyOptions
from faunaday.core.time import get_current_time
from faunaday.models.box import Box
from faunaday.models.location import Location
from faunaday.models.stay import OPEN_STATUSES, Stay
from faunaday.resources.records import get_active_record, select_active_records


def select_open_stays(context: RequestContext) -> Select[Stay]:
    return select_active_records(context, Stay).where(Stay.status.in_(OPEN_STATUSES))


def get_occupancy_options(context: RequestContext, box: Box) -> OccupancyOptions:
    location = get_active_record(context, Location, box.location_id)
    return OccupancyOptions(
        location.timezone, location.allow_same_day_changeover, get_current_time()
    )


def fetch_max_stay_duration(context: RequestContext) -> timedelta:
    """A stay that begins before an instant ends before that instant plus this duration."""
    day_count = context.db_session.scalar(
        select(func.max(Stay.duration_days)).where(Stay.org_id == context.org_id)
    )
    return timedelta(days=day_count or 0)
