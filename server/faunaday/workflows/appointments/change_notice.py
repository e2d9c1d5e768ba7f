"""The mail that tells a client of a moved, cancelled or restored appointment."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from faunaday.config import Settings
from faunaday.identity.locations.public_name import load_public_name
from faunaday.infrastructure.documents.calendar_file import CalendarEvent, build_calendar_file
from faunaday.infrastructure.documents.letterhead import build_formats
from faunaday.infrastructure.mail.outbox import Mail, MailLink
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentStatus
from faunaday.models.booking_request import BookingRequest
from faunaday.models.client import Client
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation
from faunaday.models.treatment_type import TreatmentType
from faunaday.online_booking.links import build_status_path
from faunaday.records.clients.mail import enqueue_or_hold_client_mail

_OUTCOME_TEXTS = {AppointmentStatus.BOOKED: "moved", AppointmentStatus.CANCELLED: "cancelled"}


def enqueue_change_notice(
    db_session: Session,
    settings: Settings,
    *,
    appointment: Appointment,
    series_from: datetime | None,
    was_cancelled: bool,
) -> None:
    """A no-op if the client has no email address."""
    client = db_session.get(Client, appointment.client_id) if appointment.client_id else None
    is_booked = appointment.status == AppointmentStatus.BOOKED
    outcome = "rebooked" if is_booked and was_cancelled else _OUTCOME_TEXTS.get(appointment.status)
    if client is None or client.deleted_at is not None or outcome is None:
        return
    request = _find_request(db_session, appointment)
    recipient = client.email or (request.email if request else None)
    if not recipient:
        return

    appointments = _list_changed_appointments(db_session, appointment, series_from)
    events = [
        _build_event(db_session, other, request if other is appointment else None)
        for other in appointments
    ]
    timezone = db_session.get_one(Location, appointment.location_id).timezone
    formats = build_formats(db_session.get_one(Organisation, appointment.org_id), timezone)
    noun = "Appointment" if len(events) == 1 else "Appointments"
    preposition = "to" if outcome == "moved" else "on"
    mail = Mail(
        recipient=recipient,
        subject=f"{noun} {outcome}: {events[0].title}",
        paragraphs=[
            f"Hi {(request or client).first_name},",
            f"We’ve {outcome} the {noun.lower()} for {events[0].title} {preposition}:",
            "\n".join(formats.format_full_date_time(event.start) for event in events),
            "Open the attached file to update your calendar. To reach us, reply to this email.",
        ],
        action=_build_booking_link(request, settings) if request and is_booked else None,
        calendar_body=build_calendar_file(events),
    )
    enqueue_or_hold_client_mail(
        db_session, settings, mail, org_id=client.org_id, client_id=client.id
    )


def _find_request(db_session: Session, appointment: Appointment) -> BookingRequest | None:
    """Return the request with which appointment's current client booked it online."""
    return db_session.scalar(
        select(BookingRequest).filter_by(
            org_id=appointment.org_id,
            appointment_id=appointment.id,
            client_id=appointment.client_id,
        )
    )


def _list_changed_appointments(
    db_session: Session, appointment: Appointment, series_from: datetime | None
) -> Sequence[Appointment]:
    if series_from is None or appointment.series_id is None:
        return [appointment]
    return db_session.scalars(
        select(Appointment)
        .filter_by(
            org_id=appointment.org_id,
            animal_id=appointment.animal_id,
            client_id=appointment.client_id,
            series_id=appointment.series_id,
            status=appointment.status,
            deleted_at=None,
        )
        .where(Appointment.start >= min(series_from, appointment.start))
        .order_by(Appointment.start)
    ).all()


def _build_event(
    db_session: Session, appointment: Appointment, request: BookingRequest | None
) -> CalendarEvent:
    """An online booking keeps the uid and the animal name of its confirmation mail."""
    animal = db_session.get_one(Animal, appointment.animal_id)
    location = db_session.get_one(Location, appointment.location_id)
    organisation = db_session.get_one(Organisation, appointment.org_id)
    treatment_names = [
        db_session.get_one(TreatmentType, item.treatment_type_id).name for item in appointment.items
    ]
    return CalendarEvent(
        uid=(request or appointment).id,
        sequence=appointment.calendar_sequence,
        start=appointment.start,
        end=appointment.end,
        title=f"{request.animal_name if request else animal.name} at {organisation.name}",
        description=", ".join(treatment_names),
        address=appointment.address or location.address or load_public_name(db_session, location),
        is_cancelled=appointment.status == AppointmentStatus.CANCELLED,
    )


def _build_booking_link(request: BookingRequest, settings: Settings) -> MailLink:
    status_url = settings.public_url + build_status_path(request, settings)
    return MailLink("View or cancel your booking", status_url)
