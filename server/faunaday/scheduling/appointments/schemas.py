from typing import Annotated
from uuid import UUID

from pydantic import Field

from faunaday.core.fields import EventClientId, Instant, LongText, OptionalLineText
from faunaday.core.money import PriceMinor
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate
from faunaday.models.appointment import AppointmentPlace, AppointmentStatus
from faunaday.scheduling.treatment_types.schemas import TreatmentMinutes

MAX_ITEM_COUNT = 20


class AppointmentItemInput(ApiModel):
    treatment_type_id: UUID
    minutes: TreatmentMinutes
    price_minor: PriceMinor | None = Field(
        default=None, description="Null keeps the stored price. A new item takes its type's."
    )
    is_custom_price: bool | None = Field(
        default=None, description="Null means whether priceMinor differs from the type's."
    )
    order: int | None = Field(
        default=None, ge=0, le=1000, exclude=True, description="The item's index replaces it."
    )


AppointmentItems = Annotated[
    list[AppointmentItemInput], Field(min_length=1, max_length=MAX_ITEM_COUNT)
]


class OptionalAppointmentFields(ApiModel):
    client_id: EventClientId = None
    series_id: UUID | None = None
    place: AppointmentPlace = AppointmentPlace.ONSITE
    address: OptionalLineText = None
    status: AppointmentStatus = AppointmentStatus.BOOKED
    notes: LongText = ""
    allow_overlap: bool = False


class AppointmentCreate(OptionalAppointmentFields, RecordCreate):
    location_id: UUID
    animal_id: UUID
    staff_user_id: UUID
    start: Instant
    items: AppointmentItems


class AppointmentUpdate(OptionalAppointmentFields, RecordUpdate):
    location_id: UUID = UNCHANGED
    animal_id: UUID = UNCHANGED
    staff_user_id: UUID = UNCHANGED
    start: Instant = UNCHANGED
    items: AppointmentItems = UNCHANGED
    arrived_at: Instant | None = None
    ready_at: Instant | None = None
    notify_client: bool = Field(
        default=False,
        exclude=True,
        description="Mail the client if this edit moves or cancels the appointment.",
    )
    notify_series_from: Instant | None = Field(
        default=None,
        exclude=True,
        description="That mail also lists the series' appointments from this time on.",
    )
