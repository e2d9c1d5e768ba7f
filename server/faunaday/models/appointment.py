from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship
from sqlalchemy.orm.attributes import flag_modified

from faunaday.core.models import Base, SyncedRecord, create_reference, create_scoped_index

# Range queries rely on this limit to bound their scan of the index on start.
MAX_APPOINTMENT_DURATION = timedelta(hours=24)


class AppointmentPlace(StrEnum):
    ONSITE = auto()
    HOME = auto()


class AppointmentStatus(StrEnum):
    BOOKED = auto()
    DONE = auto()
    CANCELLED = auto()
    NOSHOW = auto()


class AppointmentItem(Base):
    __tablename__ = "appointment_items"

    appointment_id: Mapped[UUID] = mapped_column(
        create_reference("appointments", ondelete="CASCADE"), index=True
    )
    treatment_type_id: Mapped[UUID] = mapped_column(create_reference("treatment_types"), index=True)
    minutes: Mapped[int]
    order: Mapped[int]
    price_minor: Mapped[int | None] = mapped_column(BigInteger)
    # Whether the price was set by hand. A rebooking copies only such a price.
    is_custom_price: Mapped[bool | None]


class Appointment(SyncedRecord):
    __tablename__ = "appointments"
    __table_args__ = (
        create_scoped_index("sync_version"),
        # Lists and free times filter a range of starts without reading the table's rows.
        create_scoped_index(
            "start",
            "end",
            "staff_user_id",
            "status",
            "deleted_at",
            "sync_version",
            name="ix_appointments_schedule",
        ),
        Index(None, "location_id", "start"),
        create_scoped_index("animal_id", "start", "status", "deleted_at"),
    )

    location_id: Mapped[UUID] = mapped_column(create_reference("locations"))
    animal_id: Mapped[UUID] = mapped_column(create_reference("animals"))
    # Who the appointment is for: usually the animal's client at the time, or a visiting buyer.
    client_id: Mapped[UUID | None] = mapped_column(create_reference("clients"))
    # Shared by the appointments of one repeat.
    series_id: Mapped[UUID | None]
    # Refers to Membership.user_id, which outlives a deleted account.
    staff_user_id: Mapped[UUID]
    start: Mapped[datetime]
    end: Mapped[datetime]
    # Either may be skipped. Collecting the animal sets status to DONE.
    arrived_at: Mapped[datetime | None]
    ready_at: Mapped[datetime | None]
    place: Mapped[AppointmentPlace] = mapped_column(default=AppointmentPlace.ONSITE)
    address: Mapped[str | None]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.BOOKED)
    notes: Mapped[str] = mapped_column(default="")
    # The iCalendar SEQUENCE. It rises with each edit of what a calendar file shows.
    calendar_sequence: Mapped[int] = mapped_column(default=0, server_default="0")
    items: Mapped[list[AppointmentItem]] = relationship(
        order_by=AppointmentItem.order, cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def total_minor(self) -> int:
        return sum(item.price_minor or 0 for item in self.items)

    def mark_items_changed(self) -> None:
        """Call it after editing an item in place, so that the appointment gets a new version."""
        flag_modified(self, "sync_version")
