from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import column
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index

BUYER_FIELDS = ("buyer_id", "buyer_correction_reason", "buyer_corrected_by_id")
BREEDING_FIELDS = frozenset({"dam_id", "sire_id", "litter_id", "handed_over_on", *BUYER_FIELDS})


class Species(StrEnum):
    DOG = auto()
    CAT = auto()
    RABBIT = auto()
    BIRD = auto()
    HORSE = auto()
    OTHER = auto()


class Sex(StrEnum):
    MALE = "m"
    FEMALE = "f"
    UNKNOWN = auto()


class CollarColor(StrEnum):
    RED = auto()
    BLUE = auto()
    GREEN = auto()
    YELLOW = auto()
    PINK = auto()
    PURPLE = auto()
    ORANGE = auto()
    TURQUOISE = auto()
    BROWN = auto()
    GREY = auto()
    BLACK = auto()
    WHITE = auto()


class Animal(SyncedRecord):
    """client_id is null for a breeder's own animal and for an external ancestor."""

    __tablename__ = "animals"
    __table_args__ = (
        create_scoped_index("sync_version"),
        create_scoped_index("client_id"),
        # With the nulls included, SQLite's statistics would rate this index as unselective.
        create_scoped_index("litter_id", where=column("litter_id").is_not(None)),
    )

    client_id: Mapped[UUID | None] = mapped_column(create_reference("clients"))
    name: Mapped[str]
    species: Mapped[Species]
    breed: Mapped[str | None]
    sex: Mapped[Sex] = mapped_column(default=Sex.UNKNOWN)
    birth_date: Mapped[date | None]
    # The local time on birth_date, as "HH:MM".
    birth_time: Mapped[str | None]
    # A stillborn animal's deceased_on is its birth_date.
    is_stillborn: Mapped[bool] = mapped_column(default=False)
    collar_color: Mapped[CollarColor | None]
    microchip: Mapped[str | None]
    weight_kg: Mapped[float | None]
    notes: Mapped[str] = mapped_column(default="")
    alert_text: Mapped[str | None]
    is_neutered: Mapped[bool | None]
    coat_color: Mapped[str | None]
    vet_contact: Mapped[str | None]
    # Where the animal lives, if not at its client's address.
    kept_at_address: Mapped[str | None]
    deceased_on: Mapped[date | None]
    registration_number: Mapped[str | None]
    # True for someone else's animal that is recorded only as an ancestor, without a client.
    is_external: Mapped[bool] = mapped_column(default=False)
    handed_over_on: Mapped[date | None]
    # The client at the hand-over. A later change of client_id does not change it.
    buyer_id: Mapped[UUID | None] = mapped_column(create_reference("clients"))
    # The reason for the latest correction of buyer_id, and the id of the user who made it.
    buyer_correction_reason: Mapped[str | None]
    buyer_corrected_by_id: Mapped[UUID | None]
    dam_id: Mapped[UUID | None] = mapped_column(create_reference("animals"))
    sire_id: Mapped[UUID | None] = mapped_column(create_reference("animals"))
    # A merged animal is also deleted, and cannot be restored.
    merged_into_id: Mapped[UUID | None] = mapped_column(create_reference("animals"))
    # These two have no foreign key, because their tables refer back to this one.
    profile_media_id: Mapped[UUID | None]
    litter_id: Mapped[UUID | None]
