from datetime import datetime
from enum import StrEnum, auto
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import JSON, BigInteger, false
from sqlalchemy.orm import Mapped, mapped_column

from faunaday.core.enums import Module
from faunaday.core.models import SyncedRecord, create_scoped_index
from faunaday.core.money import FALLBACK_CURRENCY, format_amount
from faunaday.core.weights import WeightUnit, get_default_weight_unit
from faunaday.models.animal import Species
from faunaday.models.stay import StayKind


class BusinessType(StrEnum):
    GROOMING = auto()
    BOARDING = auto()
    BREEDER = auto()
    CLINIC = auto()
    PHYSIO = auto()
    FREELANCE_VET = auto()


class StoredRequiredVaccination(TypedDict):
    species: Species
    name: str


class Organisation(SyncedRecord):
    """A business. It syncs like any other record, with org_id equal to its own id."""

    __tablename__ = "organisations"
    __table_args__ = (create_scoped_index("sync_version"),)

    name: Mapped[str]
    # ISO 3166-1 alpha-2.
    country_code: Mapped[str | None]
    # Null follows the country.
    weight_unit: Mapped[WeightUnit | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    document_footer: Mapped[str | None]
    # Printed in the pack of every animal that the organisation bred.
    buyer_advice: Mapped[str] = mapped_column(default="")
    logo_id: Mapped[UUID | None]
    business_types: Mapped[list[BusinessType]] = mapped_column(JSON)
    modules: Mapped[list[Module]] = mapped_column(JSON)
    booking_slug: Mapped[str] = mapped_column(unique=True)
    is_online_booking_enabled: Mapped[bool] = mapped_column(default=False)
    # The species that the booking page offers.
    booking_species: Mapped[list[Species]] = mapped_column(
        JSON, default=lambda: list(Species), server_default="[]"
    )
    # The stays that the booking page offers, at each location that has boxes.
    booking_stay_kinds: Mapped[list[StayKind]] = mapped_column(
        JSON, default=lambda: list(StayKind), server_default="[]"
    )
    are_reminders_enabled: Mapped[bool] = mapped_column(default=False)
    # A check-in warns when the animal has no record of one of these.
    required_vaccinations: Mapped[list[StoredRequiredVaccination]] = mapped_column(
        JSON, default=list, server_default="[]"
    )
    is_setup_dismissed: Mapped[bool] = mapped_column(default=False)
    # ISO 4217. It is set at the latest when the billing module is first enabled.
    currency: Mapped[str | None]
    billing_started_at: Mapped[datetime | None]
    night_price_minor: Mapped[int | None] = mapped_column(BigInteger)
    daycare_price_minor: Mapped[int | None] = mapped_column(BigInteger)
    are_prices_shown_online: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_by: Mapped[UUID]
    # The highest sync_version of any of the organisation's rows.
    latest_sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # Replacing it makes every device rebuild its cache.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    def get_currency(self) -> str:
        return self.currency or FALLBACK_CURRENCY

    def get_stay_rate(self, kind: StayKind) -> int | None:
        return self.daycare_price_minor if kind == StayKind.DAYCARE else self.night_price_minor

    def format_amount(self, amount_minor: int) -> str:
        return format_amount(amount_minor, self.get_currency(), self.country_code)

    def get_weight_unit(self) -> WeightUnit:
        return self.weight_unit or get_default_weight_unit(self.country_code)
