from faunaday.access.context import RequestContext
from faunaday.core.errors import ForbiddenError, InvalidFieldError
from faunaday.identity.memberships.staff import get_active_membership
from faunaday.models.location import Location
from faunaday.models.time_off import TimeOff
from faunaday.resources.merge import merge_update
from faunaday.resources.records import add_record, get_active_record, mark_deleted
from faunaday.scheduling.time_off.schemas import TimeOffCreate, TimeOffUpdate


def create_time_off(context: RequestContext, *, values: TimeOffCreate) -> TimeOff:
    time_off = TimeOff(**values.model_dump())
    _check_values(context, time_off)
    return add_record(context, time_off)


def update_time_off(context: RequestContext, *, time_off: TimeOff, update: TimeOffUpdate) -> None:
    _check_role(context, time_off)
    merge_update(context, time_off, update)
    _check_values(context, time_off)


def delete_time_off(context: RequestContext, *, time_off: TimeOff) -> None:
    _check_role(context, time_off)
    mark_deleted(time_off)


def _check_role(context: RequestContext, time_off: TimeOff) -> None:
    if context.is_operator and time_off.staff_user_id != context.user_id:
        raise ForbiddenError(
            "permission_denied", f"role=operator requires staffUserId={context.user_id}"
        )


def _check_values(context: RequestContext, time_off: TimeOff) -> None:
    _check_role(context, time_off)
    if time_off.end <= time_off.start:
        raise InvalidFieldError("end", "end must be after start")
    if time_off.staff_user_id is None and time_off.location_id is None:
        raise InvalidFieldError("staffUserId", "staffUserId or locationId is required")
    if time_off.staff_user_id is not None:
        get_active_membership(context, user_id=time_off.staff_user_id)
    if time_off.location_id is not None:
        get_active_record(context, Location, time_off.location_id)
