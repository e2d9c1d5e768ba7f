from datetime import datetime
from uuid import UUID

from faunaday.animals.models import Species
from faunaday.animals.schemas import AnimalCreate
from faunaday.appointments.schemas import AppointmentCreate, AppointmentItemInput
from faunaday.booking.models import BookingRequestStatus
from faunaday.clients.schemas import ClientCreate
from faunaday.core.schemas import ApiModel, RecordRead


class BookingRequestRead(RecordRead):
    location_id: UUID
    staff_user_id: UUID
    start: datetime
    end: datetime
    items: list[AppointmentItemInput]
    first_name: str
    last_name: str
    email: str
    phone: str | None
    address: str | None
    animal_name: str
    species: Species
    breed: str | None
    notes: str
    status: BookingRequestStatus
    expires_at: datetime
    appointment_id: UUID | None


class BookingAcceptance(ApiModel):
    """The appointment to book, with its client and animal unless they already exist."""

    client: ClientCreate | None = None
    animal: AnimalCreate | None = None
    appointment: AppointmentCreate


class FreeSlots(ApiModel):
    slots: list[datetime]
