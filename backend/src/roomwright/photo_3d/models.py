"""The table of users' objects."""

from uuid import UUID

from sqlmodel import Field, SQLModel

from roomwright.database import create_enum_type
from roomwright.photo_3d.reconstruction.schemas import ObjectKind


class UserObjectRow(SQLModel, table=True):
    """What only the owner sees. The job with the same id holds the status.

    The model and its size belong to a private product, which lasts while a plan needs it.
    """

    __tablename__ = "user_objects"

    id: UUID = Field(primary_key=True, foreign_key="ai_jobs.id", ondelete="CASCADE")
    owner_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    name: str
    photo_key: str
    object_kind: ObjectKind = Field(sa_type=create_enum_type(ObjectKind))
    # The width that the owner typed, if any.
    width_cm: float | None = None
