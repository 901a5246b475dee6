from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from roomwright.database import create_enum_type


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class User(SQLModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    display_name: str
    units: Units = Field(sa_type=create_enum_type(Units))
    # None for an account that signs in only through a provider.
    password_hash: str | None = None
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class AuthSession(SQLModel, table=True):
    """One sign-in and its family of refresh tokens. Deleting the row revokes all of its tokens."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # The refresh token exchanged last. Only it and its direct successors are accepted.
    last_used_token_id: UUID = Field(default_factory=uuid4)
    expires_at: datetime


class PasswordResetToken(SQLModel, table=True):
    __tablename__ = "password_reset_tokens"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class SocialIdentity(SQLModel, table=True):
    __tablename__ = "social_identities"

    provider: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)


class AppleGrant(SQLModel, table=True):
    """A Sign in with Apple refresh token, which is kept only to be revoked."""

    __tablename__ = "apple_grants"

    subject: str = Field(primary_key=True)
    # None once the account is deleted, until the revocation.
    user_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    refresh_token: str = Field(repr=False)
