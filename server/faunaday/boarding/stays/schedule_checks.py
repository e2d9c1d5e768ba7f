from collections.abc import Sequence
from datetime import date
from itertools import islice

from faunaday.access.context import RequestContext
from faunaday.boarding.stays import rules
from faunaday.boarding.stays.queries import get_occupancy_options, select_open_stays
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.intervals import has_overlap
from faunaday.core.schemas import Conflict
from faunaday.core.time import get_date_interval, to_local_date
from faunaday.models.box import Box
from faunaday.models.stay import Stay, StayKind
from faunaday.resources.records import get_active_record

MAX_NIGHT_COUNT = 366
MAX_CONFLICT_COUNT = 20


def check_schedule(context: RequestContext, stay: Stay, *, saved_stay: Stay | None) -> None:
    """Reject the kind, dates or box of stay. saved_stay holds its values before an edit."""
    box = get_active_record(context, Box, stay.box_id)
    if not box.active and (saved_stay is None or saved_stay.box_id != box.id):
        raise ConflictError("box_inactive", f"box_id={box.id} has active=false")
    options = get_occupancy_options(context, box)
    _check_dates(stay, options.timezone)

    open_stays = select_open_stays(context)
    box_stays = context.db_session.scalars(open_stays.where(Stay.box_id == box.id)).all()
    full_dates = rules.list_full_dates(
        stay, saved_stay=saved_stay, box_stays=box_stays, capacity=box.capacity, options=options
    )
    if full_dates:
        other_stays = [other for other in box_stays if other.id != stay.id]
        raise ConflictError(
            "box_capacity_exceeded",
            f"box_id={box.id} has capacity={box.capacity} on date={full_dates[0]}",
            conflicts=_list_capacity_conflicts(other_stays, full_dates, options),
        )

    animal_stays = context.db_session.scalars(open_stays.where(Stay.animal_id == stay.animal_id))
    overlapping_stays = rules.find_overlapping_stays(
        stay, saved_stay=saved_stay, animal_stays=animal_stays, options=options
    )
    if overlapping_stays:
        raise ConflictError(
            "animal_stay_overlap",
            f"animal_id={stay.animal_id} has the overlapping stay_id={overlapping_stays[0].id}",
            conflicts=[_build_conflict(other) for other in overlapping_stays[:MAX_CONFLICT_COUNT]],
        )


def _check_dates(stay: Stay, timezone: str) -> None:
    if stay.planned_out <= stay.planned_in:
        raise InvalidFieldError(
            "plannedOut", "plannedOut must be after plannedIn", code="departure_before_arrival"
        )
    night_count = (
        to_local_date(stay.planned_out, timezone) - to_local_date(stay.planned_in, timezone)
    ).days
    if stay.kind == StayKind.DAYCARE and night_count > 0:
        raise InvalidFieldError(
            "plannedOut",
            f"kind=daycare must start and end on one date in timezone={timezone}",
            code="daycare_spans_dates",
        )
    if night_count > MAX_NIGHT_COUNT:
        raise InvalidFieldError(
            "plannedOut",
            f"night_count={night_count} exceeds {MAX_NIGHT_COUNT}",
            code="stay_too_long",
        )


def _list_capacity_conflicts(
    other_stays: Sequence[Stay], full_dates: Sequence[date], options: rules.OccupancyOptions
) -> list[Conflict]:
    """Return one conflict per stay in the box, with its first date at capacity."""
    intervals = {other: rules.get_occupied_interval(other, options) for other in other_stays}
    first_full_dates: dict[Stay, date] = {}
    for full_date in full_dates:
        day = get_date_interval(full_date, options.timezone)
        for other, interval in intervals.items():
            if has_overlap(interval, day):
                first_full_dates.setdefault(other, full_date)
    return [
        _build_conflict(other, full_date)
        for other, full_date in islice(first_full_dates.items(), MAX_CONFLICT_COUNT)
    ]


def _build_conflict(stay: Stay, full_date: date | None = None) -> Conflict:
    return Conflict(
        id=stay.id,
        start=stay.planned_in,
        end=stay.planned_out,
        animal_id=stay.animal_id,
        box_id=stay.box_id,
        date=full_date,
    )
