"""The table of AI jobs."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from roomwright.database import create_enum_type
from roomwright.jobs.schemas import JobErrorCode, JobKind, JobQueue, JobStatus


class AiJob(SQLModel, table=True):
    """A row lasts as long as its account, so that its id cannot be used again."""

    __tablename__ = "ai_jobs"
    __table_args__ = (
        Index("ix_ai_jobs_unfinished", "deadline", postgresql_where=text("finished_at IS NULL")),
    )

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    kind: JobKind = Field(sa_type=create_enum_type(JobKind))
    queue: JobQueue = Field(sa_type=create_enum_type(JobQueue))
    status: JobStatus = Field(default=JobStatus.QUEUED, sa_type=create_enum_type(JobStatus))
    stage: str | None = None
    progress: float = 0
    # The key of the media that holds the processor's input as JSON.
    payload_key: str
    preview_key: str | None = None
    result: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    error_code: JobErrorCode | None = Field(default=None, sa_type=create_enum_type(JobErrorCode))
    created_at: datetime
    deadline: datetime
    finished_at: datetime | None = None
    acknowledged_at: datetime | None = None
