from datetime import datetime
from uuid import UUID

from pydantic import Field

from faunaday.core.enums import Permission, Role
from faunaday.core.fields import Email, Name
from faunaday.core.schemas import ApiModel
from faunaday.identity.auth.schemas import NewPassword, Secret
from faunaday.identity.memberships.schemas import Permissions


class InviteCreate(ApiModel):
    email: Email
    role: Role
    permissions: Permissions | None = Field(default=None, description="Defaults by role.")


class InviteRead(ApiModel):
    id: UUID
    org_id: UUID
    email: str
    role: Role
    permissions: list[Permission]
    created_at: datetime
    expires_at: datetime
    accepted_at: datetime | None


class IssuedInvite(InviteRead):
    """Only a hash of the code is stored, so no later response can repeat it."""

    code: str
    url: str


class InviteLookup(ApiModel):
    code: Secret
    email: Email | None = Field(default=None, description="Defaults to the signed-in user's.")


class InviteAcceptance(InviteLookup):
    password: NewPassword | None = Field(default=None, description="Required unless signed in.")
    display_name: Name | None = Field(default=None, description="Required for a new account.")


class InvitePreview(ApiModel):
    org_id: UUID
    organisation_name: str
    role: Role
    has_account: bool
