"""Maps the cropped quadrilateral of a photo to a rectangle of its true proportions."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from roomwright.photo_plan.schemas import PhotoPlanInput

Points = NDArray[np.float64]

MIN_SIDE_PX = 64
MAX_SIDE_PX = 2048
# Of the rectangle's diagonal.
MIN_MARK_LENGTH_FRACTION = 0.02
# How far outside the rectangle a mark can end, as a fraction of each side.
MARK_MARGIN_FRACTION = 0.5

# Focal lengths are in units of the photo's diagonal. A phone's main camera (26 mm) has 0.6.
FOCAL_LENGTHS = np.geomspace(0.3, 4, 400)
TYPICAL_FOCAL_LENGTH = 0.6
LOG_FOCAL_LENGTH_DEVIATION = 0.4
# Of the cosine between the rectangle's sides, for corners that were placed by hand.
COSINE_DEVIATION = 0.03


class InvalidCropError(Exception):
    """`field` is the path of the value within the job's input."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message)
        self.field = field


@dataclass(frozen=True, kw_only=True)
class Rectification:
    """Coordinates are in pixels, from the outer corner of the top left pixel."""

    # From the rectangle to the photo.
    homography: Points
    width_px: int
    height_px: int
    # The two ends of the marked wall, in the rectangle.
    mark: Points

    @property
    def diagonal_px(self) -> float:
        return float(np.hypot(self.width_px, self.height_px))


def compute_rectification(job_input: PhotoPlanInput, photo_size: tuple[int, int]) -> Rectification:
    """Raise `InvalidCropError` if the corners or the mark cannot give a plan."""
    corners = np.array([(point.x, point.y) for point in job_input.corners]) * photo_size
    sides = np.roll(corners, -1, axis=0) - corners
    next_sides = np.roll(sides, -1, axis=0)
    if np.any(sides[:, 0] * next_sides[:, 1] - sides[:, 1] * next_sides[:, 0] < 1):
        raise InvalidCropError("corners", "corners must be convex and clockwise")

    square_to_photo = _compute_square_homography(corners)
    aspect_ratio = _estimate_aspect_ratio(square_to_photo, photo_size)
    # The side that is nearest to the camera keeps its resolution.
    side_lengths = np.linalg.norm(sides, axis=1)
    height = max(side_lengths[0::2].max() / aspect_ratio, side_lengths[1::2].max())
    size = np.array([height * aspect_ratio, height])
    size = np.round(size * min(1, MAX_SIDE_PX / size.max()))
    if min(*size, *side_lengths) < MIN_SIDE_PX:
        raise InvalidCropError("corners", f"each side must span at least {MIN_SIDE_PX} pixels")

    ends = (job_input.marked_wall.start, job_input.marked_wall.end)
    photo_mark = np.array([(point.x, point.y, 1) for point in ends]) * (*photo_size, 1)
    square_mark = np.linalg.solve(square_to_photo, photo_mark.T).T
    # Compared before the division, since the weight is 0 on the horizon and negative beyond it.
    positions, weights = square_mark[:, :2], square_mark[:, 2:]
    if np.any(np.abs(positions - weights / 2) >= weights * (0.5 + MARK_MARGIN_FRACTION)):
        raise InvalidCropError("markedWall", "start and end must be inside the corners")
    mark = positions / weights * size
    if np.linalg.norm(mark[1] - mark[0]) < MIN_MARK_LENGTH_FRACTION * np.linalg.norm(size):
        raise InvalidCropError(
            "markedWall", f"it must span at least {MIN_MARK_LENGTH_FRACTION:.0%} of the diagonal"
        )
    return Rectification(
        homography=square_to_photo / (*size, 1),
        width_px=int(size[0]),
        height_px=int(size[1]),
        mark=mark,
    )


def _compute_square_homography(corners: Points) -> Points:
    """Return the matrix that maps (0, 0), (1, 0), (1, 1) and (0, 1) to `corners`."""
    top_left, top_right, bottom_right, bottom_left = np.column_stack([corners, np.ones(4)])
    right_weight, bottom_weight, _ = np.linalg.solve(
        np.column_stack([top_right, bottom_left, -bottom_right]), top_left
    )
    return np.column_stack(
        [right_weight * top_right - top_left, bottom_weight * bottom_left - top_left, top_left]
    )


def _estimate_aspect_ratio(square_to_photo: Points, photo_size: tuple[int, int]) -> float:
    """Return width over height, by Zhang and He's "Whiteboard scanning and image enhancement".

    The focal length is the one at which the two sides are perpendicular in space. That leaves it
    undetermined when two sides are parallel in the photo, so it is weighed against a typical one.
    """
    depths = square_to_photo[2, :2]
    offsets = square_to_photo[:2, :2] - np.outer(photo_size, depths) / 2
    offsets /= np.hypot(*photo_size)
    # The dot products of the two sides in space, for each focal length.
    products = offsets.T @ offsets + FOCAL_LENGTHS[:, None, None] ** 2 * np.outer(depths, depths)
    widths, heights = np.sqrt(products[:, 0, 0]), np.sqrt(products[:, 1, 1])
    cosines = products[:, 0, 1] / (widths * heights)
    costs = (cosines / COSINE_DEVIATION) ** 2 + (
        np.log(FOCAL_LENGTHS / TYPICAL_FOCAL_LENGTH) / LOG_FOCAL_LENGTH_DEVIATION
    ) ** 2
    return float((widths / heights)[np.argmin(costs)])
