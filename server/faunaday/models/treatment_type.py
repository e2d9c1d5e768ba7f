from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.models import SyncedRecord, create_scoped_index


class TreatmentType(SyncedRecord):
    __tablename__ = "treatment_types"
    __table_args__ = (create_scoped_index("sync_version"),)

    name: Mapped[str]
    color_hex: Mapped[str]
    default_minutes: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
    is_bookable_online: Mapped[bool] = mapped_column(default=True)
    price_minor: Mapped[int | None] = mapped_column(BigInteger)
