"""The types that every kind of job shares."""

from enum import StrEnum
from uuid import UUID

from roomwright.schemas import ApiModel


class JobKind(StrEnum):
    RENDER = "render"
    PHOTO_PLAN = "photo_plan"
    PHOTO_3D = "photo_3d"


class JobQueue(StrEnum):
    PHOTO = "photo"
    RENDER = "render"


class JobStatus(StrEnum):
    QUEUED = "queued"
    PROCESSING = "processing"
    DONE = "done"
    FAILED = "failed"


class JobErrorCode(StrEnum):
    TIMED_OUT = "timed_out"
    QUEUE_UNAVAILABLE = "queue_unavailable"
    PROCESSING_FAILED = "processing_failed"
    NO_PLAN_FOUND = "no_plan_found"
    IMPLAUSIBLE_SCALE = "implausible_scale"
    NO_OBJECT_FOUND = "no_object_found"


class BaseJobRequest(ApiModel):
    """A kind's request adds a literal `kind` and its `input`."""

    id: UUID
