"""Finds the walls, doors and windows in an image of a floor plan."""

import numpy as np
from numpy.typing import NDArray

from roomwright.photo_plan.detection.plausibility import is_plausible_plan
from roomwright.photo_plan.detection.rectification import create_translation
from roomwright.photo_plan.detection.schemas import (
    MAX_DETECTED_OPENING_COUNT,
    DetectedOpening,
    DetectedPlan,
    DetectedWall,
)
from roomwright.photo_plan.detection.segmentation import Probabilities, segment_image
from roomwright.photo_plan.detection.transformation import transform_plan
from roomwright.photo_plan.detection.vectorization import VectorPlan, vectorize_plan


def convert_plan(plan: VectorPlan) -> DetectedPlan:
    walls = []
    for wall in plan.walls:
        (x1, y1), (x2, y2) = wall.start, wall.end
        walls.append(DetectedWall(x1=x1, y1=y1, x2=x2, y2=y2, thickness_px=wall.thickness))
    openings = [
        DetectedOpening(
            type=opening.type, x=opening.center[0], y=opening.center[1], width_px=opening.width
        )
        for opening in plan.openings[:MAX_DETECTED_OPENING_COUNT]
    ]
    return DetectedPlan(walls=walls, openings=openings)


def create_plan(probabilities: Probabilities, width: int, height: int) -> DetectedPlan:
    """Return the plan in the image of `width` x `height` pixels that `probabilities` covers."""
    plan = vectorize_plan(probabilities)
    if not is_plausible_plan(plan):
        return DetectedPlan(walls=[], openings=[])
    row_count, column_count = probabilities.shape[:2]
    # A pixel's index is 0.5 less than the coordinate of its centre.
    to_image = np.diag([width / column_count, height / row_count, 1]) @ create_translation(0.5, 0.5)
    homography = to_image @ np.linalg.inv(plan.homography)
    detected_plan = transform_plan(convert_plan(plan), homography)
    return detected_plan.model_copy(update={"squaring": np.linalg.inv(homography).tolist()})


def detect_plan(image: NDArray[np.uint8]) -> DetectedPlan:
    """Detect the plan in `image`, an RGB array of shape (height, width, 3)."""
    height, width = image.shape[:2]
    return create_plan(segment_image(image), width, height)
