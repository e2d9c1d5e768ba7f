from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class LitterBuyer(SyncedRecord):
    """A client on a litter's waiting list. animal_id is the animal reserved for them."""

    __tablename__ = "litter_buyers"
    __table_args__ = (create_scoped_index("sync_version"),)

    litter_id: Mapped[UUID] = mapped_column(create_reference("litters"))
    client_id: Mapped[UUID] = mapped_column(create_reference("clients"))
    animal_id: Mapped[UUID | None] = mapped_column(create_reference("animals"))
    preferences: Mapped[str] = mapped_column(default="")
