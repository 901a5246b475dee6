"""The bodies of a Photo to 3D job and of the object routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from roomwright import limits
from roomwright.catalog.schemas import Product, ProductEntry
from roomwright.jobs.schemas import BaseJobRequest, JobErrorCode, JobKind
from roomwright.media.schemas import MediaKey
from roomwright.photo_3d.reconstruction.schemas import ObjectKind
from roomwright.schemas import SINGLE_LINE_PATTERN, ApiModel

ObjectName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=1,
        max_length=limits.MAX_OBJECT_NAME_LENGTH,
        pattern=SINGLE_LINE_PATTERN,
    ),
]
ObjectWidthCm = Annotated[
    float, Field(ge=limits.MIN_OBJECT_WIDTH_CM, le=limits.MAX_OBJECT_WIDTH_CM)
]


class ObjectInput(ApiModel):
    """The photo is cropped to the piece. With a null `widthCm` it gets its kind's usual size."""

    name: ObjectName
    photo_key: MediaKey
    object_kind: ObjectKind
    width_cm: ObjectWidthCm | None


class ObjectJobRequest(BaseJobRequest):
    kind: Literal[JobKind.PHOTO_3D]
    input: ObjectInput


class ObjectResult(ApiModel):
    kind: Literal[JobKind.PHOTO_3D]
    product_id: str


class ObjectStatus(StrEnum):
    QUEUED = "queued"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class UserObject(ApiModel):
    """`id` is its job's. A ready object has `product`, and a failed one has `errorCode`."""

    id: UUID
    input: ObjectInput
    status: ObjectStatus
    product: Product | None
    error_code: JobErrorCode | None
    created_at: datetime


class RenameObjectRequest(ApiModel):
    name: ObjectName


class ObjectEntry(ProductEntry):
    """Unless `isOwn`, the caller can use the product only in the plans that have it."""

    is_own: bool
