from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from faunaday.core.fields import Email, Name
from faunaday.core.schemas import ApiModel
from faunaday.identity.auth.passwords import check_password_length
from faunaday.models.user import Theme

Secret = Annotated[str, StringConstraints(min_length=1, max_length=500)]
NewPassword = Annotated[
    str, StringConstraints(min_length=8, max_length=72), AfterValidator(check_password_length)
]


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: Name


class LoginRequest(ApiModel):
    email: Email
    password: Secret


class RefreshTokenRequest(ApiModel):
    refresh_token: Secret


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordResetConfirmation(ApiModel):
    code: Secret
    password: NewPassword


class UserRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    theme: Theme


class AuthResponse(ApiModel):
    access_token: str
    refresh_token: str
    user: UserRead
