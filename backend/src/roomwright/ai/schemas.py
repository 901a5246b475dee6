from datetime import datetime
from uuid import UUID

from roomwright.ai.kinds import JobResult, JobStage
from roomwright.jobs.schemas import JobErrorCode, JobKind, JobStatus
from roomwright.schemas import ApiModel


class Job(ApiModel):
    """A done job has `result`. A failed one has `errorCode`, and its credit is refunded."""

    id: UUID
    kind: JobKind
    status: JobStatus
    stage: JobStage | None
    progress: float
    preview_key: str | None
    result: JobResult | None
    error_code: JobErrorCode | None
    created_at: datetime
