from datetime import datetime
from uuid import UUID

from faunaday.animals.models import Species
from faunaday.booking.models import BookingRequestStatus
from faunaday.core.schemas import RecordRead


class BookingRequestRead(RecordRead):
    location_id: UUID
    staff_user_id: UUID
    start: datetime
    end: datetime
    treatment_type_ids: list[str]
    first_name: str
    last_name: str
    email: str
    phone: str | None
    animal_name: str
    species: Species
    breed: str | None
    notes: str
    status: BookingRequestStatus
    appointment_id: UUID | None
