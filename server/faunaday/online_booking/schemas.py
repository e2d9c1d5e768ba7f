from datetime import datetime

from faunaday.core.schemas import ApiModel
from faunaday.records.animals.schemas import AnimalCreate
from faunaday.records.clients.schemas import ClientCreate
from faunaday.scheduling.appointments.schemas import AppointmentCreate


class BookingAcceptance(ApiModel):
    """The appointment to book, with its client and animal unless they already exist."""

    client: ClientCreate | None = None
    animal: AnimalCreate | None = None
    appointment: AppointmentCreate


class FreeSlots(ApiModel):
    slots: list[datetime]
