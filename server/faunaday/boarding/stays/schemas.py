from typing import Annotated
from uuid import UUID

from fastapi import Body
from pydantic import Field

from faunaday.boarding.stays.care_lines import CareLines
from faunaday.core.fields import EventClientId, Instant, LineText, LongText
from faunaday.core.money import PriceMinor
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordCreate, RecordUpdate
from faunaday.models.stay import StayKind, StayStatus

StayPrice = Annotated[
    PriceMinor | None, Field(description="The total. Null prices the nights that were spent.")
]
StayRate = Annotated[
    PriceMinor | None,
    Field(
        description="The price of a night or a daycare day that the user saw. Null takes the "
        "current one. An update applies it only with a change of kind."
    ),
]


class StayCreate(RecordCreate):
    animal_id: UUID
    client_id: EventClientId = None
    series_id: UUID | None = None
    box_id: UUID
    kind: StayKind = StayKind.BOARDING
    planned_in: Instant
    planned_out: Instant
    status: StayStatus = StayStatus.RESERVED
    care_notes: LongText = ""
    rate_minor: StayRate = None
    price_minor: StayPrice = None
    care_lines: CareLines = Field(default_factory=list)


class StayUpdate(RecordUpdate):
    box_id: UUID = UNCHANGED
    kind: StayKind = UNCHANGED
    planned_in: Instant = UNCHANGED
    planned_out: Instant = UNCHANGED
    status: StayStatus = UNCHANGED
    care_notes: LongText = UNCHANGED
    rate_minor: StayRate = None
    price_minor: StayPrice = None
    care_lines: CareLines = UNCHANGED


class StayTransition(ApiModel):
    """occurredAt is the device's time of the event. A missing or future time means now."""

    occurred_at: Instant | None = None


TransitionBody = Annotated[StayTransition, Body(default_factory=StayTransition)]


class StayCorrectionCreate(ApiModel):
    """At least one time is required, and its event must have been recorded."""

    checked_in_at: Instant | None = None
    checked_out_at: Instant | None = None
    reason: LineText = Field(min_length=1)
