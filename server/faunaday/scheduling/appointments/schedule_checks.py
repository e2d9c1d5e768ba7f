from sqlalchemy import select

from faunaday.access.context import RequestContext
from faunaday.core.errors import ConflictError, ForbiddenError
from faunaday.core.intervals import TimeInterval
from faunaday.core.schemas import Conflict
from faunaday.identity.locations.rules import is_within_hours
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.location import HoursKind, Location
from faunaday.resources.records import get_record
from faunaday.scheduling.appointments.queries import build_overlap_condition
from faunaday.scheduling.appointments.rules import find_conflicts
from faunaday.scheduling.time_off.queries import list_overlapping_time_off, load_working_hours
from faunaday.scheduling.time_off.rules import is_time_off_applicable, list_non_working_intervals


def check_schedule(
    context: RequestContext, appointment: Appointment, *, allow_overlap: bool
) -> None:
    if allow_overlap and context.is_operator:
        raise ForbiddenError("permission_denied", "allowOverlap requires role=manager|owner")
    if appointment.status == AppointmentStatus.CANCELLED:
        return
    if not allow_overlap:
        _check_overlap(context, appointment)
    if context.is_operator:
        _check_opening_hours(context, appointment)


def _check_overlap(context: RequestContext, appointment: Appointment) -> None:
    candidates = context.db_session.scalars(
        select(Appointment)
        .filter_by(org_id=context.org_id, deleted_at=None)
        .where(
            build_overlap_condition(TimeInterval(appointment.start, appointment.end)),
            (Appointment.staff_user_id == appointment.staff_user_id)
            | (Appointment.animal_id == appointment.animal_id),
        )
        .order_by(Appointment.start)
    )
    conflicts = find_conflicts(appointment, candidates)
    if conflicts:
        raise ConflictError(
            "appointment_overlap",
            f"start={appointment.start.isoformat()} has conflict_count={len(conflicts)}",
            conflicts=[Conflict.model_validate(conflict) for conflict in conflicts],
        )


def _check_opening_hours(context: RequestContext, appointment: Appointment) -> None:
    interval = TimeInterval(appointment.start, appointment.end)
    location = get_record(context, Location, appointment.location_id)
    overlapping_time_off = list_overlapping_time_off(
        context.db_session, org_id=context.org_id, interval=interval
    )
    has_time_off = any(
        is_time_off_applicable(
            time_off, location_id=location.id, staff_user_id=appointment.staff_user_id
        )
        for time_off in overlapping_time_off
    )
    hours_by_user_id = load_working_hours(context.db_session, org_id=context.org_id)
    non_working_intervals = list_non_working_intervals(
        hours_by_user_id[appointment.staff_user_id], interval, location.timezone
    )
    is_open = is_within_hours(location, HoursKind.OPENING, interval)
    if has_time_off or non_working_intervals or not is_open:
        raise ConflictError(
            "outside_opening_hours",
            f"start={interval.start.isoformat()} to end={interval.end.isoformat()} is outside "
            f"the opening hours of location_id={location.id}, or overlaps time off or "
            f"non-working hours of staff_user_id={appointment.staff_user_id}",
        )
