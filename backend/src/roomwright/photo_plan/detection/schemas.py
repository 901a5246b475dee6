"""The result of plan detection, in pixels of the input image. Imports no vision library."""

from typing import Literal

from pydantic import Field

from roomwright.schemas import ApiModel

MAX_DETECTED_WALL_COUNT = 400
MAX_DETECTED_OPENING_COUNT = 200

DetectedOpeningType = Literal["door", "window"]


class DetectedWall(ApiModel):
    """A centre line that runs through its openings. Walls that meet share an end point."""

    x1: float
    y1: float
    x2: float
    y2: float
    thickness_px: float


class DetectedOpening(ApiModel):
    """An opening whose centre (`x`, `y`) lies on the centre line of a wall that it fits in."""

    type: DetectedOpeningType
    x: float
    y: float
    width_px: float


class DetectedPlan(ApiModel):
    """Both lists are empty if the image shows no floor plan."""

    walls: list[DetectedWall]
    openings: list[DetectedOpening]
    # The homography from the image to a frame whose axes are parallel to the square walls.
    squaring: list[list[float]] = Field([[1, 0, 0], [0, 1, 0], [0, 0, 1]], exclude=True)
