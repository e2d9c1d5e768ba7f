from typing import Annotated

from pydantic import Field, StringConstraints

from faunaday.core.fields import Name
from faunaday.core.money import PriceMinor
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate

ColorHex = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]
TreatmentMinutes = Annotated[int, Field(ge=5, le=600)]


class TreatmentTypeCreate(RecordCreate):
    name: Name
    color_hex: ColorHex
    default_minutes: TreatmentMinutes
    active: bool = True
    is_bookable_online: bool = True
    price_minor: PriceMinor | None = None


class TreatmentTypeUpdate(RecordUpdate):
    name: Name = UNCHANGED
    color_hex: ColorHex = UNCHANGED
    default_minutes: TreatmentMinutes = UNCHANGED
    active: bool = UNCHANGED
    is_bookable_online: bool = UNCHANGED
    price_minor: PriceMinor | None = None
    prices_open_bookings: bool = Field(
        default=False,
        description="Gives priceMinor to the unpriced items of upcoming appointments.",
    )
