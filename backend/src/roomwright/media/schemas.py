"""Request and response bodies of the media routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from roomwright.schemas import MAX_SAFE_INTEGER, ApiModel

MEDIA_KEY_PATTERN = r"^[0-9a-f]{32}$"
MediaKey = Annotated[str, StringConstraints(pattern=MEDIA_KEY_PATTERN)]


class MediaPurpose(StrEnum):
    PHOTO = "photo"
    PLAN_PICTURE = "plan_picture"
    TRACING = "tracing"
    PREVIEW = "preview"
    RENDERING = "rendering"
    JOB_INPUT = "job_input"


class UploadRequest(ApiModel):
    """A plan's picture needs `planId`, and a photo has none."""

    purpose: Literal[MediaPurpose.PHOTO, MediaPurpose.PLAN_PICTURE]
    byte_count: int = Field(ge=1, le=MAX_SAFE_INTEGER)
    plan_id: UUID | None = None

    @model_validator(mode="after")
    def check_plan_id(self) -> Self:
        if (self.plan_id is None) != (self.purpose is MediaPurpose.PHOTO):
            raise ValueError("planId is required for plan_picture and not allowed for photo")
        return self


class UploadTarget(ApiModel):
    """PUT exactly `byteCount` bytes to `uploadUrl`, with no Authorization header."""

    key: str
    upload_url: str
    expires_at: datetime


class UploadedImage(ApiModel):
    """The stored image, which is upright and may be smaller than the upload."""

    key: str
    width_px: int
    height_px: int
