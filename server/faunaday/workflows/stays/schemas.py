from uuid import UUID

from pydantic import Field

from faunaday.boarding.stays.schemas import StayCreate


class StayReservation(StayCreate):
    replaces_stay_id: UUID | None = Field(
        default=None,
        description="A closed stay of the animal. Its price and its nights move to the new stay.",
    )
