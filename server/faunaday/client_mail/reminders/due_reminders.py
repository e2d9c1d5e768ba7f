"""Finds the reminders that an organisation should send now."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from faunaday.core.enums import Module
from faunaday.core.formats import Formats
from faunaday.core.time import get_current_time, get_date_interval, to_local_datetime
from faunaday.identity.locations.public_name import load_public_name
from faunaday.infrastructure.documents.letterhead import build_formats
from faunaday.models.animal import Animal
from faunaday.models.appointment import Appointment, AppointmentPlace, AppointmentStatus
from faunaday.models.box import Box
from faunaday.models.client import Client
from faunaday.models.health_record import HealthRecord, HealthRecordKind
from faunaday.models.location import Location
from faunaday.models.organisation import Organisation
from faunaday.models.sent_reminder import SentReminder
from faunaday.models.stay import Stay, StayStatus
from faunaday.records.health_records.queries import select_current_health_records

FIRST_SENDING_HOUR = 8
VACCINATION_LEAD_TIME = timedelta(days=14)
_ONE_DAY = timedelta(days=1)

_IS_RECIPIENT = and_(
    Client.deleted_at.is_(None),
    Client.email.is_not(None),
    Client.accepts_reminders,
    Animal.deleted_at.is_(None),
    Animal.deceased_on.is_(None),
)


class ReminderKind(StrEnum):
    APPOINTMENT = auto()
    ARRIVAL = auto()
    VACCINATION = auto()


@dataclass(frozen=True)
class DueReminder:
    kind: ReminderKind
    record_id: UUID
    due_on: date
    client: Client
    text: str


def list_due_reminders(db_session: Session, organisation: Organisation) -> list[DueReminder]:
    locations = db_session.scalars(
        select(Location)
        .filter_by(org_id=organisation.id, deleted_at=None)
        .order_by(Location.created_at)
    ).all()
    now = get_current_time()
    reminders: list[DueReminder] = []
    for location in locations:
        local_now = to_local_datetime(now, location.timezone)
        if local_now.hour < FIRST_SENDING_HOUR:
            continue
        today = local_now.date()
        formats = build_formats(organisation, location.timezone)
        reminders.extend(_find_appointments(db_session, location, formats, today + _ONE_DAY))
        if Module.BOARDING in organisation.modules:
            reminders.extend(_find_arrivals(db_session, location, formats, today + _ONE_DAY))
        # A vaccination belongs to no location, so it uses the first location's time zone.
        if location is locations[0]:
            reminders.extend(_find_vaccinations(db_session, location, formats, today))

    sent_reminders = db_session.scalars(
        select(SentReminder).where(
            SentReminder.org_id == organisation.id, SentReminder.due_on >= now.date() - _ONE_DAY
        )
    )
    sent_keys = {(sent.record_id, sent.due_on) for sent in sent_reminders}
    return [due for due in reminders if (due.record_id, due.due_on) not in sent_keys]


def _find_appointments(
    db_session: Session, location: Location, formats: Formats, due_on: date
) -> Iterator[DueReminder]:
    day = get_date_interval(due_on, location.timezone)
    statement = (
        select(Appointment, Animal.name, Client)
        .join(Animal, Animal.id == Appointment.animal_id)
        .join(Client, and_(Client.id == Appointment.client_id, _IS_RECIPIENT))
        .where(
            Appointment.org_id == location.org_id,
            Appointment.location_id == location.id,
            Appointment.start >= day.start,
            Appointment.start < day.end,
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.deleted_at.is_(None),
        )
        .order_by(Appointment.start)
    )
    address = location.address or load_public_name(db_session, location)
    for appointment, animal_name, client in db_session.execute(statement):
        start_time = formats.format_full_date_time(appointment.start)
        is_home_visit = appointment.place == AppointmentPlace.HOME
        directions = "We’ll come to you." if is_home_visit else address
        text = f"{animal_name} has an appointment on {start_time}.\n{directions}"
        yield DueReminder(ReminderKind.APPOINTMENT, appointment.id, due_on, client, text)


def _find_arrivals(
    db_session: Session, location: Location, formats: Formats, due_on: date
) -> Iterator[DueReminder]:
    day = get_date_interval(due_on, location.timezone)
    statement = (
        select(Stay, Animal.name, Client)
        .join(Box, Box.id == Stay.box_id)
        .join(Animal, Animal.id == Stay.animal_id)
        .join(Client, and_(Client.id == Stay.client_id, _IS_RECIPIENT))
        .where(
            Stay.org_id == location.org_id,
            Box.location_id == location.id,
            Stay.planned_in >= day.start,
            Stay.planned_in < day.end,
            # Implied by planned_in, which has no index.
            Stay.planned_out >= day.start,
            Stay.status == StayStatus.RESERVED,
            Stay.deleted_at.is_(None),
        )
        .order_by(Stay.planned_in)
    )
    directions = location.address or load_public_name(db_session, location)
    for stay, animal_name, client in db_session.execute(statement):
        arrival_time = formats.format_full_date_time(stay.planned_in)
        text = f"We’re expecting {animal_name} for {stay.kind} on {arrival_time}.\n{directions}"
        yield DueReminder(ReminderKind.ARRIVAL, stay.id, due_on, client, text)


def _find_vaccinations(
    db_session: Session, location: Location, formats: Formats, today: date
) -> Iterator[DueReminder]:
    """Overdue records are skipped, so that enabling reminders sends no mail for past dates."""
    statement = (
        select_current_health_records(location.org_id)
        .add_columns(Animal.name, Client)
        .join(Client, and_(Client.id == Animal.client_id, _IS_RECIPIENT))
        .where(
            HealthRecord.kind == HealthRecordKind.VACCINATION,
            HealthRecord.next_due_on.between(today, today + VACCINATION_LEAD_TIME),
        )
        .order_by(HealthRecord.next_due_on)
    )
    for record, animal_name, client in db_session.execute(statement):
        due_date = formats.format_full_date(record.next_due_on)
        text = f"{animal_name} is due for a vaccination on {due_date}: {record.name}."
        yield DueReminder(ReminderKind.VACCINATION, record.id, record.next_due_on, client, text)
