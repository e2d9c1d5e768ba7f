from datetime import date
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import Base, create_reference
from faunaday.models.animal import Sex, Species
from faunaday.models.stay import RegisterEvent, StayKind


class RegisterEntry(Base):
    """What the register prints for a check-in or check-out, as it was then. It is never edited.

    The time is the stay's, because a correction can change it.
    """

    __tablename__ = "register_entries"
    __table_args__ = (Index(None, "stay_id", "event", unique=True),)

    stay_id: Mapped[UUID] = mapped_column(create_reference("stays", ondelete="CASCADE"))
    event: Mapped[RegisterEvent]
    location_id: Mapped[UUID] = mapped_column(create_reference("locations"))
    box_name: Mapped[str]
    kind: Mapped[StayKind]
    animal_name: Mapped[str]
    species: Mapped[Species]
    breed: Mapped[str | None]
    sex: Mapped[Sex]
    birth_date: Mapped[date | None]
    microchip: Mapped[str | None]
    client_name: Mapped[str | None]
    client_address: Mapped[str | None]
    client_phone: Mapped[str | None]
