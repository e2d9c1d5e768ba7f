"""The transitions of a booking request after it has been submitted."""

from sqlalchemy.orm import Session

from faunaday.access.context import RequestContext
from faunaday.config import Settings
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.sync_versions import lock_organisation
from faunaday.models.appointment import AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.client import Client
from faunaday.online_booking import notifications
from faunaday.online_booking.schemas import BookingAcceptance
from faunaday.online_booking.summary import build_summary, load_summary
from faunaday.records.animals.service import create_animal
from faunaday.resources.merge import overwrite_field
from faunaday.resources.records import add_record
from faunaday.scheduling.appointments.service import create_appointment


def accept_request(
    context: RequestContext,
    settings: Settings,
    *,
    request: BookingRequest,
    acceptance: BookingAcceptance,
) -> None:
    if request.status != BookingRequestStatus.PENDING:
        raise _create_closed_error(request)
    if acceptance.appointment.status != AppointmentStatus.BOOKED:
        raise InvalidFieldError("appointment.status", "An acceptance requires status=booked")
    if acceptance.client is not None:
        add_record(context, Client(**acceptance.client.model_dump()))
    if acceptance.animal is not None:
        create_animal(context, values=acceptance.animal)
    appointment = create_appointment(context, values=acceptance.appointment)
    request.appointment_id = appointment.id
    request.client_id = appointment.client_id
    request.status = BookingRequestStatus.ACCEPTED
    # The flush assigns the appointment's column defaults.
    context.db_session.flush()
    summary = build_summary(context.db_session, request, appointment)
    notifications.enqueue_acceptance_mail(context.db_session, settings, summary)


def decline_request(db_session: Session, settings: Settings, *, request: BookingRequest) -> None:
    """A request that has already ended without an appointment is left as it is."""
    if request.status == BookingRequestStatus.ACCEPTED:
        raise _create_closed_error(request)
    if request.status == BookingRequestStatus.PENDING:
        request.status = BookingRequestStatus.DECLINED
        notifications.enqueue_decline_mail(db_session, settings, load_summary(db_session, request))


def expire_request(db_session: Session, settings: Settings, *, request: BookingRequest) -> None:
    _lock_request(db_session, request)
    if request.status == BookingRequestStatus.PENDING:
        request.status = BookingRequestStatus.EXPIRED
        notifications.enqueue_expiry_mail(db_session, settings, load_summary(db_session, request))


def cancel_booking(db_session: Session, settings: Settings, *, request: BookingRequest) -> None:
    """Withdraw the request, or cancel its appointment. A no-op if it is not cancellable."""
    _lock_request(db_session, request)
    summary = load_summary(db_session, request)
    if not summary.is_cancellable:
        return
    if summary.appointment is None:
        request.status = BookingRequestStatus.CANCELLED
    else:
        overwrite_field(summary.appointment, "status", AppointmentStatus.CANCELLED)
    notifications.enqueue_cancellation_mail(db_session, settings, summary)


def _lock_request(db_session: Session, request: BookingRequest) -> None:
    """Lock the organisation, then reload request, which staff may have answered meanwhile."""
    lock_organisation(db_session, request.org_id)
    db_session.refresh(request)


def _create_closed_error(request: BookingRequest) -> ConflictError:
    return ConflictError(
        "booking_request_closed", f"BookingRequest id={request.id} has status={request.status}"
    )
