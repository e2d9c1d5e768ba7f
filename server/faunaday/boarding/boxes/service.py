from sqlalchemy import Text

from faunaday.access.context import RequestContext
from faunaday.boarding.boxes.schemas import BoxCreate, BoxUpdate
from faunaday.boarding.stays.queries import get_occupancy_options, select_open_stays
from faunaday.boarding.stays.rules import calculate_required_capacity
from faunaday.core.errors import ConflictError
from faunaday.models.box import Box
from faunaday.models.location import Location
from faunaday.models.stay import Stay
from faunaday.resources.merge import merge_update
from faunaday.resources.records import (
    add_record,
    get_active_record,
    mark_deleted,
    select_active_records,
)


def create_box(context: RequestContext, *, values: BoxCreate) -> Box:
    get_active_record(context, Location, values.location_id)
    return add_record(context, Box(**values.model_dump()))


def update_box(context: RequestContext, *, box: Box, update: BoxUpdate) -> None:
    previous_capacity = box.capacity
    merge_update(context, box, update)
    if box.capacity >= previous_capacity:
        return
    open_stays = context.db_session.scalars(select_open_stays(context).where(Stay.box_id == box.id))
    required_capacity = calculate_required_capacity(
        open_stays.all(), get_occupancy_options(context, box)
    )
    if box.capacity < required_capacity:
        raise ConflictError(
            "box_capacity_exceeded",
            f"The stays in box_id={box.id} require capacity={required_capacity}",
        )


def delete_box(context: RequestContext, *, box: Box) -> None:
    """A box that any stay uses, or used before a move, is deactivated instead."""
    stays = select_active_records(context, Stay).where(
        (Stay.box_id == box.id) | Stay.box_moves.cast(Text).contains(str(box.id))
    )
    if context.db_session.scalar(stays.limit(1)) is None:
        mark_deleted(box)
    else:
        merge_update(context, box, BoxUpdate(active=False))
