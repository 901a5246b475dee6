"""The table of users' files."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from roomwright.database import create_enum_type
from roomwright.media.schemas import MediaPurpose
from roomwright.media.storage import get_object_key


class Media(SQLModel, table=True):
    """A row is committed before its objects are written and deleted after them."""

    __tablename__ = "media"

    key: str = Field(default_factory=lambda: uuid4().hex, primary_key=True)
    # None once the account is deleted, until the purge.
    owner_id: UUID | None = Field(foreign_key="users.id", ondelete="SET NULL", index=True)
    purpose: MediaPurpose = Field(sa_type=create_enum_type(MediaPurpose))
    # The plan that the file is purged with. Not a foreign key: a job's plan is created later.
    plan_id: UUID | None = Field(default=None, index=True)
    # None until an upload is validated.
    content_type: str | None = None
    width_px: int | None = None
    height_px: int | None = None
    created_at: datetime = Field(default_factory=lambda: datetime.now(UTC))
    # The purge waits for this time, until which a client or a worker may write the objects.
    writable_until: datetime | None = Field(index=True)
    # None keeps the file for as long as its owner and its plan exist.
    expires_at: datetime | None = Field(index=True)

    @property
    def object_key(self) -> str:
        return get_object_key(self.key)

    @property
    def upload_object_key(self) -> str:
        """Where the client writes. An upload URL is reusable, so this object is never served."""
        return f"uploads/{self.key}"
