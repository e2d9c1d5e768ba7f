from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from faunaday.appointments.models import AppointmentPlace, AppointmentStatus
from faunaday.core.fields import Instant, LongText, OptionalLineText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordRead, RecordUpdate
from faunaday.treatment_types.schemas import TreatmentMinutes


class AppointmentItemInput(ApiModel):
    treatment_type_id: UUID
    minutes: TreatmentMinutes


AppointmentItems = Annotated[list[AppointmentItemInput], Field(min_length=1, max_length=20)]


class AppointmentItemRead(ApiModel):
    treatment_type_id: UUID
    minutes: int
    order: int


class AppointmentRead(RecordRead):
    location_id: UUID
    animal_id: UUID
    staff_user_id: UUID
    start: datetime
    end: datetime
    place: AppointmentPlace
    address: str | None
    status: AppointmentStatus
    notes: str
    items: list[AppointmentItemRead]


class OptionalAppointmentFields(ApiModel):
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
