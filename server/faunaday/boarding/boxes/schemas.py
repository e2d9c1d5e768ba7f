from typing import Annotated
from uuid import UUID

from pydantic import Field

from faunaday.core.fields import Name
from faunaday.core.schemas import UNCHANGED, RecordCreate, RecordUpdate

Capacity = Annotated[int, Field(ge=1, le=1000)]


class BoxCreate(RecordCreate):
    location_id: UUID
    name: Name
    capacity: Capacity = 1
    active: bool = True
    is_group_area: bool = False


class BoxUpdate(RecordUpdate):
    name: Name = UNCHANGED
    capacity: Capacity = UNCHANGED
    active: bool = UNCHANGED
    is_group_area: bool = UNCHANGED
