from uuid import UUID

from faunaday.core.enums import Permission, Role
from faunaday.core.schemas import RecordRead
from faunaday.models.membership import MembershipStatus
from faunaday.read_schemas.location import WeekdayRange


class MembershipRead(RecordRead):
    user_id: UUID
    display_name: str
    credentials: str | None
    email: str
    is_email_confirmed: bool
    role: Role
    permissions: list[Permission]
    status: MembershipStatus
    is_bookable_online: bool
    takes_appointments: bool
    working_hours: list[WeekdayRange]
