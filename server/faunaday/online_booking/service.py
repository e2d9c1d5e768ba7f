"""The transitions of a booking request after it has been submitted."""

from uuid import UUID

from sqlalchemy.orm import Session

from faunaday.access.authorisation import check_access
from faunaday.access.context import RequestContext
from faunaday.boarding.stays.service import create_stay
from faunaday.boarding.stays.transitions import cancel_stay
from faunaday.clinical.treatment_plans.automatic_sessions import join_active_plan
from faunaday.config import Settings
from faunaday.core.access_rules import BOARDING_ACCESS
from faunaday.core.errors import ConflictError, InvalidFieldError
from faunaday.core.sync_versions import lock_organisation
from faunaday.models.appointment import AppointmentStatus
from faunaday.models.booking_request import BookingRequest, BookingRequestStatus
from faunaday.models.client import Client
from faunaday.online_booking import notifications
from faunaday.online_booking.schemas import BookingAcceptance, StayAcceptance, VisitorRecords
from faunaday.online_booking.summary import load_summary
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
    if request.stay_kind is not None:
        raise InvalidFieldError("appointment", f"stayKind={request.stay_kind} requires a stay")
    if acceptance.appointment.status != AppointmentStatus.BOOKED:
        raise InvalidFieldError("appointment.status", "An acceptance requires status=booked")
    _begin_acceptance(context, request, acceptance)
    appointment = create_appointment(context, values=acceptance.appointment)
    join_active_plan(context, appointment=appointment)
    request.appointment_id = appointment.id
    _complete_acceptance(context, settings, request, appointment.client_id)


def accept_stay_request(
    context: RequestContext,
    settings: Settings,
    *,
    request: BookingRequest,
    acceptance: StayAcceptance,
) -> None:
    check_access(context, BOARDING_ACCESS)
    if request.stay_kind is None:
        raise InvalidFieldError("stay", "stayKind=null requires an appointment")
    _begin_acceptance(context, request, acceptance)
    stay = create_stay(context, values=acceptance.stay)
    request.stay_id = stay.id
    _complete_acceptance(context, settings, request, stay.client_id)


def _begin_acceptance(
    context: RequestContext, request: BookingRequest, records: VisitorRecords
) -> None:
    if request.status != BookingRequestStatus.PENDING:
        raise _create_closed_error(request)
    if records.client is not None:
        add_record(context, Client(**records.client.model_dump()))
    if records.animal is not None:
        create_animal(context, values=records.animal)


def _complete_acceptance(
    context: RequestContext, settings: Settings, request: BookingRequest, client_id: UUID | None
) -> None:
    request.client_id = client_id
    request.status = BookingRequestStatus.ACCEPTED
    # The flush assigns the booking's column defaults.
    context.db_session.flush()
    summary = load_summary(context.db_session, request)
    notifications.enqueue_acceptance_mail(context.db_session, settings, summary)


def decline_request(db_session: Session, settings: Settings, *, request: BookingRequest) -> None:
    """A request that has already ended without a booking is left as it is."""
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
    """Withdraw the request, or cancel its booking. A no-op if it is not cancellable."""
    _lock_request(db_session, request)
    summary = load_summary(db_session, request)
    if not summary.is_cancellable:
        return
    if summary.appointment is not None:
        overwrite_field(summary.appointment, "status", AppointmentStatus.CANCELLED)
    elif summary.stay is not None:
        cancel_stay(stay=summary.stay)
    else:
        request.status = BookingRequestStatus.CANCELLED
    notifications.enqueue_cancellation_mail(db_session, settings, summary)


def _lock_request(db_session: Session, request: BookingRequest) -> None:
    """Lock the organisation, then reload request, which staff may have answered meanwhile."""
    lock_organisation(db_session, request.org_id)
    db_session.refresh(request)


def _create_closed_error(request: BookingRequest) -> ConflictError:
    return ConflictError(
        "booking_request_closed", f"BookingRequest id={request.id} has status={request.status}"
    )
