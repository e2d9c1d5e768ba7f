from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from faunaday.core.fields import Name
from faunaday.core.schemas import UNCHANGED, ApiModel
from faunaday.identity.auth.schemas import NewPassword, Secret
from faunaday.models.user import Theme


class ProfileUpdate(ApiModel):
    display_name: Name = UNCHANGED
    theme: Theme = UNCHANGED


class PasswordChange(ApiModel):
    current_password: Secret
    new_password: NewPassword


class AccountDeletion(ApiModel):
    password: Secret | None = Field(
        default=None, description="May be omitted within five minutes of signing in."
    )


class DeletionOutcome(StrEnum):
    # Another owner keeps the organisation.
    LEAVE = auto()
    # The user is its only member.
    DELETE = auto()
    # The other members would be left without an owner.
    BLOCKED = auto()


class DeletionEffect(ApiModel):
    """What deleting the account does to one of the user's organisations."""

    org_id: UUID
    organisation_name: str
    outcome: DeletionOutcome
    other_member_count: int
