"""Limits how much of a day unanswered requests take off the booking page.

Anyone can send a request. One beyond the limit still reaches the staff, but its time stays free.
"""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.time import get_date_interval, to_local_date
from faunaday.identity.locations.rules import list_hours_intervals
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.location import HoursKind
from faunaday.online_booking.catalogue import Selection

MAX_HELD_FRACTION = 0.25
# Many short holds could otherwise leave no gap for a long treatment.
MAX_HOLDS_PER_STAFF_MEMBER = 2


def can_hold_time(db_session: Session, selection: Selection, start: datetime) -> bool:
    location = selection.location
    local_date = to_local_date(start, location.timezone)
    day = get_date_interval(local_date, location.timezone)
    # The same staff serve every location, so the holds of all locations count.
    holds = db_session.execute(
        select(BookingRequest.start, BookingRequest.end).where(
            BookingRequest.org_id == location.org_id,
            BookingRequest.status == BookingRequestStatus.PENDING,
            BookingRequest.holds_time,
            BookingRequest.start >= day.start,
            BookingRequest.start < day.end,
        )
    ).all()
    held_time = sum((hold.end - hold.start for hold in holds), selection.duration)
    windows = list_hours_intervals(location, HoursKind.BOOKABLE, local_date)
    bookable_time = sum((window.end - window.start for window in windows), timedelta())
    staff_count = len(selection.catalogue.staff)
    return (
        len(holds) < MAX_HOLDS_PER_STAFF_MEMBER * staff_count
        and held_time <= bookable_time * staff_count * MAX_HELD_FRACTION
    )
