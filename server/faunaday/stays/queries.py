from sqlalchemy import Select

from faunaday.access.context import RequestContext
from faunaday.access.records import get_active_record, select_active_records
from faunaday.boxes.models import Box
from faunaday.core.time import get_current_time
from faunaday.locations.models import Location
from faunaday.stays.models import Stay
from faunaday.stays.rules import OPEN_STATUSES, OccupancyOptions


def select_open_stays(context: RequestContext) -> Select[Stay]:
    return select_active_records(context, Stay).where(Stay.status.in_(OPEN_STATUSES))


def get_occupancy_options(context: RequestContext, box: Box) -> OccupancyOptions:
    location = get_active_record(context, Location, box.location_id)
    return OccupancyOptions(
        location.timezone, location.allow_same_day_changeover, get_current_time()
    )
