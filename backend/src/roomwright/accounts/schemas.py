from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from roomwright.accounts.models import Units
from roomwright.limits import MAX_DISPLAY_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from roomwright.schemas import SINGLE_LINE_PATTERN, ApiModel

MAX_TOKEN_LENGTH = 4096

# `EmailStr` strips surrounding spaces.
Email = Annotated[EmailStr, AfterValidator(str.lower)]
DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=MAX_DISPLAY_NAME_LENGTH,
        pattern=SINGLE_LINE_PATTERN,
    ),
]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
Token = Annotated[str, StringConstraints(max_length=MAX_TOKEN_LENGTH)]


class User(ApiModel):
    id: UUID
    email: str
    display_name: str
    units: Units
    has_password: bool
    created_at: datetime


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SessionResponse(TokenPair):
    user: User


class RegisterRequest(ApiModel):
    email: Email
    password: NewPassword
    display_name: DisplayName
    units: Units


class LoginRequest(ApiModel):
    email: Email
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class AccountUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    units: Units | None = None


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword
