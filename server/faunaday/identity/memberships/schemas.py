from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from faunaday.core.enums import Permission, Role
from faunaday.core.fields import OptionalShortText
from faunaday.core.schemas import UNCHANGED, ApiModel, RecordUpdate
from faunaday.read_schemas.location import WeekdayRange


def lacks_required_calendar(permissions: list[Permission]) -> bool:
    """A module's records refer to clients and animals, which only calendar grants."""
    return Permission.CALENDAR not in permissions and bool(set(permissions) - {Permission.REGISTER})


def _validate_permissions(permissions: list[Permission]) -> list[Permission]:
    if lacks_required_calendar(permissions):
        raise ValueError("every permission except register requires permission=calendar")
    return list(dict.fromkeys(permissions))


Permissions = Annotated[
    list[Permission], Field(max_length=20), AfterValidator(_validate_permissions)
]


class MembershipUpdate(RecordUpdate):
    role: Role = UNCHANGED
    permissions: Permissions = UNCHANGED
    credentials: OptionalShortText = None
    is_bookable_online: bool = UNCHANGED
    takes_appointments: bool = UNCHANGED
    working_hours: Annotated[list[WeekdayRange], Field(max_length=70)] = UNCHANGED


class MembershipRevocation(ApiModel):
    reassign_to_user_id: UUID | None = Field(
        default=None, description="The member who takes over the future appointments."
    )
