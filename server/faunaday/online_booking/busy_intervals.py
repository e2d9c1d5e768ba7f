from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, select, union_all
from sqlalchemy.orm import Session

from faunaday.core.intervals import TimeInterval
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.location import Location
from faunaday.scheduling.appointments.queries import build_overlap_condition
from faunaday.scheduling.time_off.queries import list_overlapping_time_off, load_working_hours
from faunaday.scheduling.time_off.rules import is_time_off_applicable, list_non_working_intervals


def load_busy_intervals(
    db_session: Session,
    location: Location,
    *,
    staff_user_ids: Sequence[UUID],
    interval: TimeInterval,
) -> dict[UUID, list[TimeInterval]]:
    """Return each member's appointments, held requests, time off and non-working hours."""
    intervals_by_user_id: dict[UUID, list[TimeInterval]] = {
        user_id: [] for user_id in staff_user_ids
    }
    booked_times: CompoundSelect[Any, datetime, datetime] = union_all(
        select(Appointment.staff_user_id, Appointment.start, Appointment.end)
        .filter_by(org_id=location.org_id, deleted_at=None)
        .where(Appointment.staff_user_id.in_(staff_user_ids))
        .where(Appointment.status != AppointmentStatus.CANCELLED)
        .where(build_overlap_condition(interval)),
        select(BookingRequest.staff_user_id, BookingRequest.start, BookingRequest.end)
        .filter_by(
            org_id=location.org_id,
            deleted_at=None,
            status=BookingRequestStatus.PENDING,
            holds_time=True,
        )
        .where(BookingRequest.staff_user_id.in_(staff_user_ids)),
    )
    for user_id, start, end in db_session.execute(booked_times):
        intervals_by_user_id[user_id].append(TimeInterval(start, end))

    for time_off in list_overlapping_time_off(
        db_session, org_id=location.org_id, interval=interval
    ):
        for user_id in staff_user_ids:
            if is_time_off_applicable(time_off, location_id=location.id, staff_user_id=user_id):
                intervals_by_user_id[user_id].append(TimeInterval(time_off.start, time_off.end))

    hours_by_user_id = load_working_hours(db_session, org_id=location.org_id)
    for user_id in staff_user_ids:
        intervals_by_user_id[user_id] += list_non_working_intervals(
            hours_by_user_id[user_id], interval, location.timezone
        )
    return intervals_by_user_id
