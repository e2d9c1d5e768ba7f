from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.animal import Species
from faunaday.models.booking_request import BookingRequestStatus
from faunaday.models.stay import StayKind


class BookingRequestItemRead(ApiModel):
    treatment_type_id: UUID
    minutes: int


class BookingRequestRead(RecordRead):
    location_id: UUID
    group_id: UUID | None
    stay_kind: StayKind | None
    staff_user_id: UUID | None
    is_staff_requested: bool
    start: datetime
    end: datetime
    items: list[BookingRequestItemRead]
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
    stay_id: UUID | None
