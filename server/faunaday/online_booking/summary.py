"""A booking as its visitor sees it. It holds nothing from a client's or an animal's record."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Session

from faunaday.core.time import get_current_time
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation
from faunaday.models.treatment_type import TreatmentType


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
    treatment_names: Sequence[str]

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
        return self.request.address or self.location.address or self.location.name


def load_summary(db_session: Session, request: BookingRequest) -> BookingSummary:
    """An appointment that staff have given to another client is no longer the visitor's."""
    appointment_id = request.appointment_id
    appointment = db_session.get_one(Appointment, appointment_id) if appointment_id else None
    if appointment is not None and appointment.client_id != request.client_id:
        appointment = None
    return build_summary(db_session, request, appointment)


def build_summary(
    db_session: Session, request: BookingRequest, appointment: Appointment | None
) -> BookingSummary:
    """After acceptance the summary follows the appointment, which staff may have changed."""
    if appointment is None:
        treatment_type_ids = [UUID(item["treatment_type_id"]) for item in request.items]
    else:
        treatment_type_ids = [item.treatment_type_id for item in appointment.items]
    return BookingSummary(
        request=request,
        appointment=appointment,
        organisation=db_session.get_one(Organisation, request.org_id),
        location=db_session.get_one(Location, (appointment or request).location_id),
        treatment_names=[
            db_session.get_one(TreatmentType, treatment_type_id).name
            for treatment_type_id in treatment_type_ids
        ],
    )
