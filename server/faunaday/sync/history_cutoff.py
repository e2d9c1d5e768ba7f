"""Decides which old records the first sync omits."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, bindparam, exists, select, union_all
from sqlalchemy.orm import aliased

from faunaday.access.context import RequestContext
from faunaday.core.models import SyncedRecord, UtcDateTime
from faunaday.core.time import get_current_time
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.diary_entry import DiaryEntry
from faunaday.models.media import Media
from faunaday.models.stay import Stay, StayStatus
from faunaday.models.visit_report import VisitReport

MIN_HISTORY_DURATION = timedelta(days=30)

_cutoff = bindparam("history_cutoff", type_=UtcDateTime)
_later_appointment = aliased(Appointment)

_IS_OLD_STAY = and_(
    Stay.status.in_([StayStatus.OUT, StayStatus.CANCELLED]),
    Stay.planned_out < _cutoff,
    Stay.checked_out_at.is_(None) | (Stay.checked_out_at < _cutoff),
)

# Each condition takes the bind parameter "history_cutoff".
OLD_HISTORY_CONDITIONS: dict[type[SyncedRecord], ColumnElement[bool]] = {
    Appointment: and_(
        Appointment.end < _cutoff,
        # An animal's last visit before the cutoff always syncs, for rebooking offline.
        exists().where(
            _later_appointment.org_id == Appointment.org_id,
            _later_appointment.animal_id == Appointment.animal_id,
            _later_appointment.start > Appointment.start,
            _later_appointment.start < _cutoff,
            _later_appointment.status.in_([AppointmentStatus.BOOKED, AppointmentStatus.DONE]),
            _later_appointment.deleted_at.is_(None),
        ),
    ),
    BookingRequest: and_(
        BookingRequest.status != BookingRequestStatus.PENDING, BookingRequest.end < _cutoff
    ),
    Stay: _IS_OLD_STAY,
    DiaryEntry: exists().where(Stay.id == DiaryEntry.stay_id, _IS_OLD_STAY),
    VisitReport: and_(VisitReport.signed_at.is_not(None), VisitReport.signed_at < _cutoff),
    Media: and_(
        Media.created_at < _cutoff,
        ~exists().where(Animal.id == Media.animal_id, Animal.profile_media_id == Media.id),
    ),
}


def calculate_history_cutoff_date(context: RequestContext, *, record_count: int) -> date | None:
    """Return None when the organisation is small enough for a device to hold everything."""
    now = get_current_time()
    past_times = union_all(
        select(Appointment.start.label("time")).where(
            Appointment.org_id == context.org_id, Appointment.start < now
        ),
        select(Stay.planned_out).where(Stay.org_id == context.org_id, Stay.planned_out < now),
    )
    oldest_recent_time = context.db_session.scalar(
        past_times.order_by(past_times.selected_columns.time.desc())
        .offset(record_count - 1)
        .limit(1)
    )
    if oldest_recent_time is None:
        return None
    cutoff_date: date = min(oldest_recent_time, now - MIN_HISTORY_DURATION).date()
    return cutoff_date
