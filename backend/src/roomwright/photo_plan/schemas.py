"""The input and the result of a Photo to Plan job."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from roomwright import limits
from roomwright.jobs.schemas import BaseJobRequest, JobKind
from roomwright.media.schemas import MediaKey
from roomwright.plans.entities import OpeningType
from roomwright.schemas import ApiModel

Fraction = Annotated[float, Field(ge=0, le=1)]


class PhotoPoint(ApiModel):
    """Fractions of the width and height of the whole upright photo, from its top left."""

    x: Fraction
    y: Fraction


class MarkedWall(ApiModel):
    """The ends of one wall face and its clear length."""

    start: PhotoPoint
    end: PhotoPoint
    length_cm: float = Field(ge=limits.MIN_WALL_LENGTH_CM, le=limits.MAX_WALL_LENGTH_CM)


class PhotoPlanInput(ApiModel):
    """`corners` run clockwise, from the one that becomes the plan's top left."""

    photo_key: MediaKey
    corners: tuple[PhotoPoint, PhotoPoint, PhotoPoint, PhotoPoint]
    marked_wall: MarkedWall


class PhotoPlanJobRequest(BaseJobRequest):
    kind: Literal[JobKind.PHOTO_PLAN]
    input: PhotoPlanInput


class PhotoPlanStage(StrEnum):
    RECTIFYING = "rectifying"
    DETECTING = "detecting"
    SCALING = "scaling"


class TracedWall(ApiModel):
    """A centre line in centimetres."""

    x1: float
    y1: float
    x2: float
    y2: float
    thickness_cm: float


class TracedOpening(ApiModel):
    """`x` and `y` are its centre, on the centre line of a wall."""

    type: OpeningType
    x: float
    y: float
    width_cm: float


class TracingImage(ApiModel):
    """The rectified photo. Its top left corner is the origin of the plan."""

    key: str
    width_cm: float
    height_cm: float


class PhotoPlanResult(ApiModel):
    kind: Literal[JobKind.PHOTO_PLAN]
    walls: list[TracedWall]
    openings: list[TracedOpening]
    tracing: TracingImage
