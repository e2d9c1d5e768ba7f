from datetime import datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID

from sqlalchemy import JSON, Index, false, true
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index
from faunaday.models.animal import Species
from faunaday.models.stay import StayKind


class BookingRequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()
    # Withdrawn before an answer. After acceptance, the appointment or the stay holds the status.
    CANCELLED = auto()


class StoredRequestItem(TypedDict):
    treatment_type_id: str
    minutes: int


class BookingRequest(SyncedRecord):
    """An appointment or a stay that a visitor asked for on the booking page."""

    __tablename__ = "booking_requests"
    __table_args__ = (
        create_scoped_index("sync_version"),
        create_scoped_index("status"),
        Index(None, "status", "expires_at"),
    )

    location_id: Mapped[UUID] = mapped_column(create_reference("locations"))
    # Shared by the requests of one form, one for each animal.
    group_id: Mapped[UUID | None] = mapped_column(index=True)
    # Set for a stay, which has no staff_user_id and no items.
    stay_kind: Mapped[StayKind | None]
    staff_user_id: Mapped[UUID | None]
    # False if the visitor accepts anyone, and staff_user_id is the first member who was free.
    is_staff_requested: Mapped[bool] = mapped_column(default=False, server_default=false())
    start: Mapped[datetime]
    end: Mapped[datetime]
    items: Mapped[list[StoredRequestItem]] = mapped_column(JSON)
    first_name: Mapped[str]
    last_name: Mapped[str]
    email: Mapped[str]
    phone: Mapped[str | None]
    # Set when the visitor asks for a home visit.
    address: Mapped[str | None]
    animal_name: Mapped[str]
    species: Mapped[Species]
    breed: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    status: Mapped[BookingRequestStatus] = mapped_column(default=BookingRequestStatus.PENDING)
    # Whether the booking page hides this time while the request is pending.
    holds_time: Mapped[bool] = mapped_column(default=True, server_default=true())
    expires_at: Mapped[datetime]
    appointment_id: Mapped[UUID | None] = mapped_column(create_reference("appointments"))
    stay_id: Mapped[UUID | None] = mapped_column(create_reference("stays"))
    # The client that staff identified the visitor as, when they accepted the request.
    client_id: Mapped[UUID | None] = mapped_column(create_reference("clients"))
