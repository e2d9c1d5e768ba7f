"""A booking as its visitor sees it. It holds nothing from a client's or an animal's record."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.core.formats import Formats
from faunaday.core.time import get_current_time
from faunaday.identity.locations.public_name import load_public_name
from faunaday.infrastructure.documents.calendar_file import CalendarEvent
from faunaday.infrastructure.documents.letterhead import build_formats
from faunaday.models.appointment import Appointment, AppointmentPlace, AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.box import Box
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation
from faunaday.models.stay import Stay, StayStatus
from faunaday.models.treatment_type import TreatmentType
from faunaday.online_booking.bookable_staff import list_bookable_staff

BookingT = TypeVar("BookingT", Appointment, Stay)

_CANCELLED_STATUSES = (AppointmentStatus.CANCELLED, StayStatus.CANCELLED)
_UPCOMING_STATUSES = (AppointmentStatus.BOOKED, StayStatus.RESERVED)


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
    stay: Stay | None
    organisation: Organisation
    location: Location
    location_name: str
    # The treatments, or the kind of stay.
    service_names: Sequence[str]
    # Set if the visitor asked for a person.
    staff_name: str | None

    @property
    def formats(self) -> Formats:
        return build_formats(self.organisation, self.location.timezone)

    @property
    def start(self) -> datetime:
        return self.stay.planned_in if self.stay else (self.appointment or self.request).start

    @property
    def end(self) -> datetime:
        return self.stay.planned_out if self.stay else (self.appointment or self.request).end

    @property
    def state(self) -> BookingState:
        booking = self.appointment or self.stay
        if booking is None:
            is_reassigned = self.request.status == BookingRequestStatus.ACCEPTED
            return BookingState.CANCELLED if is_reassigned else BookingState(self.request.status)
        if booking.deleted_at or booking.status in _CANCELLED_STATUSES:
            return BookingState.CANCELLED
        if booking.status in _UPCOMING_STATUSES and self.start > get_current_time():
            return BookingState.CONFIRMED
        return BookingState.PAST

    @property
    def is_cancellable(self) -> bool:
        return self.state in (BookingState.PENDING, BookingState.CONFIRMED)

    @property
    def is_home_visit(self) -> bool:
        if self.appointment is None:
            return bool(self.request.address)
        return self.appointment.place == AppointmentPlace.HOME

    @property
    def home_address(self) -> str | None:
        """An address that staff have entered is omitted: it may come from the client's record."""
        address = (self.appointment or self.request).address
        return address if address == self.request.address else None

    @property
    def address(self) -> str:
        if self.is_home_visit:
            return self.home_address or "Home visit"
        return self.location.address or self.location_name

    @property
    def calendar_event(self) -> CalendarEvent:
        return CalendarEvent(
            uid=self.request.id,
            sequence=self.appointment.calendar_sequence if self.appointment else 0,
            start=self.start,
            end=self.end,
            title=f"{self.request.animal_name} at {self.organisation.name}",
            description=", ".join(self.service_names),
            address=self.address,
        )


def load_summary(db_session: Session, request: BookingRequest) -> BookingSummary:
    """After acceptance the summary follows the appointment or the stay, which staff may change."""
    appointment = _find_booking(db_session, request, Appointment, request.appointment_id)
    stay = _find_booking(db_session, request, Stay, request.stay_id)
    box = db_session.get_one(Box, stay.box_id) if stay else None
    location = db_session.get_one(Location, (appointment or box or request).location_id)
    stay_kind = stay.kind if stay else request.stay_kind
    return BookingSummary(
        request=request,
        appointment=appointment,
        stay=stay,
        organisation=db_session.get_one(Organisation, request.org_id),
        location=location,
        location_name=load_public_name(db_session, location),
        service_names=(
            [stay_kind.capitalize()]
            if stay_kind
            else _list_treatment_names(db_session, request, appointment)
        ),
        staff_name=_find_staff_name(db_session, request, appointment),
    )


def list_companion_summaries(db_session: Session, request: BookingRequest) -> list[BookingSummary]:
    """Return the bookings of the other animals that were requested in the same form."""
    if request.group_id is None:
        return []
    companion_requests = db_session.scalars(
        select(BookingRequest)
        .filter_by(group_id=request.group_id, deleted_at=None)
        .where(BookingRequest.id != request.id)
        .order_by(BookingRequest.created_at)
    ).all()
    return [load_summary(db_session, companion) for companion in companion_requests]


def _find_booking(
    db_session: Session, request: BookingRequest, model: type[BookingT], booking_id: UUID | None
) -> BookingT | None:
    """A booking that staff have given to another client is no longer the visitor's."""
    if booking_id is None:
        return None
    booking = db_session.get_one(model, booking_id)
    return booking if booking.client_id == request.client_id else None


def _list_treatment_names(
    db_session: Session, request: BookingRequest, appointment: Appointment | None
) -> list[str]:
    if appointment is None:
        treatment_type_ids = [UUID(item["treatment_type_id"]) for item in request.items]
    else:
        treatment_type_ids = [item.treatment_type_id for item in appointment.items]
    return [db_session.get_one(TreatmentType, type_id).name for type_id in treatment_type_ids]


def _find_staff_name(
    db_session: Session, request: BookingRequest, appointment: Appointment | None
) -> str | None:
    if not request.is_staff_requested:
        return None
    staff_user_id = (appointment or request).staff_user_id
    members = list_bookable_staff(db_session, org_id=request.org_id)
    return next((member.name for member in members if member.user_id == staff_user_id), None)
