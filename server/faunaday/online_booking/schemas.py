from datetime import datetime

from faunaday.boarding.stays.schemas import StayCreate
from faunaday.core.schemas import ApiModel
from faunaday.records.animals.schemas import AnimalCreate
from faunaday.records.clients.schemas import ClientCreate
from faunaday.scheduling.appointments.schemas import AppointmentCreate


class VisitorRecords(ApiModel):
    client: ClientCreate | None = None
    animal: AnimalCreate | None = None


class BookingAcceptance(VisitorRecords):
    """The appointment to book, with its client and animal unless they already exist."""

    appointment: AppointmentCreate


class StayAcceptance(VisitorRecords):
    """The stay to reserve, with its client and animal unless they already exist."""

    stay: StayCreate


class FreeSlots(ApiModel):
    slots: list[datetime]
