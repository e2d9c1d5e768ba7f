from uuid import UUID

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_reference, create_scoped_index


class Box(SyncedRecord):
    __tablename__ = "boxes"
    __table_args__ = (create_scoped_index("sync_version"),)

    location_id: Mapped[UUID] = mapped_column(create_reference("locations"))
    name: Mapped[str]
    capacity: Mapped[int] = mapped_column(default=1)
    active: Mapped[bool] = mapped_column(default=True)
    # A yard or playroom, which animals of different clients share.
    is_group_area: Mapped[bool] = mapped_column(default=False, server_default=false())
