from datetime import datetime
from uuid import UUID

from faunaday.core.schemas import ApiModel, RecordRead
from faunaday.models.appointment import AppointmentPlace, AppointmentStatus


class AppointmentItemRead(ApiModel):
    model_config = RecordRead.model_config

    treatment_type_id: UUID
    minutes: int
    order: int
    price_minor: int | None = None
    is_custom_price: bool | None = None


class AppointmentRead(RecordRead):
    location_id: UUID
    animal_id: UUID
    client_id: UUID | None
    series_id: UUID | None
    staff_user_id: UUID
    start: datetime
    end: datetime
    place: AppointmentPlace
    address: str | None
    status: AppointmentStatus
    arrived_at: datetime | None
    ready_at: datetime | None
    notes: str
    items: list[AppointmentItemRead]
