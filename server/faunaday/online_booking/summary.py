"""A booking as its visitor sees it. It holds nothing from a client's or an animal's record."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.time import get_current_time
from faunaday.identity.locations.public_name import load_public_name
from faunaday.infrastructure.documents.calendar_file import CalendarEvent
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation
from faunaday.models.treatment_type import TreatmentType
from faunaday.online_booking.bookable_staff import list_bookable_staff


class BookingState(StrEnum):
    PENDING = auto()
    CONFIRMED = auto()
    PAST = auto()
    DECLINED = auto()
    EXPIRED = auto()
    CANCELLED = auto()


@dataclass(frozen=True)
class BookingSummary:
    request: BookingRequest
    appointment: Appointment | None
    organisation: Organisation
    location: Location
    location_name: str
    treatment_names: Sequence[str]
    # Set if the visitor asked for a person.
    staff_name: str | None

    @property
    def start(self) -> datetime:
        return (self.appointment or self.request).start

    @property
    def end(self) -> datetime:
        return (self.appointment or self.request).end

    @property
    def state(self) -> BookingState:
        if self.appointment is None:
            is_reassigned = self.request.status == BookingRequestStatus.ACCEPTED
            return BookingState.CANCELLED if is_reassigned else BookingState(self.request.status)
        if self.appointment.deleted_at or self.appointment.status == AppointmentStatus.CANCELLED:
            return BookingState.CANCELLED
        if self.appointment.status == AppointmentStatus.BOOKED and self.start > get_current_time():
            return BookingState.CONFIRMED
        return BookingState.PAST

    @property
    def is_cancellable(self) -> bool:
        return self.state in (BookingState.PENDING, BookingState.CONFIRMED)

    @property
    def address(self) -> str:
        return self.request.address or self.location.address or self.location_name

    @property
    def calendar_event(self) -> CalendarEvent:
        return CalendarEvent(
            uid=self.request.id,
            sequence=self.appointment.calendar_sequence if self.appointment else 0,
            start=self.start,
            end=self.end,
            title=f"{self.request.animal_name} at {self.organisation.name}",
            description=", ".join(self.treatment_names),
            address=self.address,
        )


def load_summary(db_session: Session, request: BookingRequest) -> BookingSummary:
    """An appointment that staff have given to another client is no longer the visitor's."""
    appointment_id = request.appointment_id
    appointment = db_session.get_one(Appointment, appointment_id) if appointment_id else None
    if appointment is not None and appointment.client_id != request.client_id:
        appointment = None
    return build_summary(db_session, request, appointment)


def load_companion_summary(db_session: Session, request: BookingRequest) -> BookingSummary | None:
    """Return the booking of the other animal that was requested in the same form."""
    if request.group_id is None:
        return None
    companion_request = db_session.scalar(
        select(BookingRequest)
        .filter_by(group_id=request.group_id, deleted_at=None)
        .where(BookingRequest.id != request.id)
    )
    return load_summary(db_session, companion_request) if companion_request else None


def build_summary(
    db_session: Session, request: BookingRequest, appointment: Appointment | None
) -> BookingSummary:
    """After acceptance the summary follows the appointment, which staff may have changed."""
    if appointment is None:
        treatment_type_ids = [UUID(item["treatment_type_id"]) for item in request.items]
    else:
        treatment_type_ids = [item.treatment_type_id for item in appointment.items]
    location = db_session.get_one(Location, (appointment or request).location_id)
    return BookingSummary(
        request=request,
        appointment=appointment,
        organisation=db_session.get_one(Organisation, request.org_id),
        location=location,
        location_name=load_public_name(db_session, location),
        treatment_names=[
            db_session.get_one(TreatmentType, treatment_type_id).name
            for treatment_type_id in treatment_type_ids
        ],
        staff_name=_find_staff_name(db_session, request, appointment),
    )


def _find_staff_name(
    db_session: Session, request: BookingRequest, appointment: Appointment | None
) -> str | None:
    if not request.is_staff_requested:
        return None
    staff_user_id = (appointment or request).staff_user_id
    members = list_bookable_staff(db_session, org_id=request.org_id)
    return next((member.name for member in members if member.user_id == staff_user_id), None)
