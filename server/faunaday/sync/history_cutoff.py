"""Decides which old records the first sync omits."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, exists, select, union_all
from sqlalchemy.orm import aliased

from faunaday.access.context import RequestContext
from faunaday.core.models import SyncedRecord
from faunaday.core.time import get_current_time, to_instant
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.charge import Charge
from faunaday.models.diary_entry import DiaryEntry
from faunaday.models.media import Media
from faunaday.models.payment import Payment
from faunaday.models.stay import Stay, StayStatus
from faunaday.models.visit_report import VisitReport

MIN_HISTORY_DURATION = timedelta(days=30)


def build_old_history_conditions(
    cutoff_date: date,
) -> dict[type[SyncedRecord], ColumnElement[bool]]:
    """Map each model that has history to a condition that matches its rows before cutoff_date."""
    # One day earlier in UTC, so that cutoff_date is complete in every time zone.
    cutoff = to_instant(cutoff_date - timedelta(days=1), 0, "UTC")
    later_appointment = aliased(Appointment)
    is_old_stay = and_(
        Stay.status.in_([StayStatus.OUT, StayStatus.CANCELLED]),
        Stay.planned_out < cutoff,
        Stay.checked_out_at.is_(None) | (Stay.checked_out_at < cutoff),
    )
    is_old_appointment = and_(
        Appointment.end < cutoff,
        # An animal's last visit before the cutoff always syncs, for rebooking offline.
        exists().where(
            later_appointment.org_id == Appointment.org_id,
            later_appointment.animal_id == Appointment.animal_id,
            later_appointment.start > Appointment.start,
            later_appointment.start < cutoff,
            later_appointment.status.in_([AppointmentStatus.BOOKED, AppointmentStatus.DONE]),
            later_appointment.deleted_at.is_(None),
        ),
    )
    return {
        Appointment: is_old_appointment,
        # A device needs the charge of each appointment that it can reopen or reprice.
        Charge: and_(
            Charge.charged_at < cutoff,
            ~exists().where(Appointment.id == Charge.appointment_id, ~is_old_appointment),
        ),
        Payment: and_(
            Payment.paid_at < cutoff,
            ~exists().where(Stay.id == Payment.stay_id, ~is_old_stay),
        ),
        BookingRequest: and_(
            BookingRequest.status != BookingRequestStatus.PENDING, BookingRequest.end < cutoff
        ),
        Stay: is_old_stay,
        DiaryEntry: exists().where(Stay.id == DiaryEntry.stay_id, is_old_stay),
        VisitReport: and_(VisitReport.signed_at.is_not(None), VisitReport.signed_at < cutoff),
        Media: and_(
            Media.created_at < cutoff,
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
