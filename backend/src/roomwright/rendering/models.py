"""The tables of render threads and their renderings."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class RenderThreadRow(SQLModel, table=True):
    """Private to the user who paid for it, whoever owns the plan."""

    __tablename__ = "render_threads"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Not a foreign key: paid pictures outlast their plan and the user's access to it.
    plan_id: UUID
    plan_name: str


class RenderingRow(SQLModel, table=True):
    """The job with the same id holds the status."""

    __tablename__ = "renderings"

    id: UUID = Field(primary_key=True, foreign_key="ai_jobs.id", ondelete="CASCADE")
    thread_id: UUID = Field(foreign_key="render_threads.id", ondelete="CASCADE", index=True)
    title: str
    prompt: str
    # A `PictureView`, an `Answer` and a `PictureState`.
    requested_view: dict[str, Any] = Field(sa_type=JSONB)
    answer: dict[str, Any] = Field(sa_type=JSONB)
    state: dict[str, Any] = Field(sa_type=JSONB)
    suggestions: list[str] = Field(sa_type=JSONB)
    # The media without a footer. None until the job is done.
    image_key: str | None = None
    created_at: datetime
