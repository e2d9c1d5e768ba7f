from uuid import UUID

from faunaday.core.schemas import RecordRead


class BoxRead(RecordRead):
    location_id: UUID
    name: str
    capacity: int
    active: bool
    is_group_area: bool
