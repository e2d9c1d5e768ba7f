from uuid import UUID

from faunaday.core.enums import Permission, Role
from faunaday.core.schemas import RecordRead, declare_upgrade_default
from faunaday.models.membership import MembershipStatus
from faunaday.read_schemas.location import WeekdayRange


class MembershipRead(RecordRead):
    user_id: UUID
    display_name: str
    credentials: str | None
    email: str
    is_email_confirmed: bool = declare_upgrade_default(True)
    role: Role
    permissions: list[Permission]
    status: MembershipStatus
    is_bookable_online: bool
    takes_appointments: bool = declare_upgrade_default(True)
    working_hours: list[WeekdayRange]
