"""Finds the walls, doors and windows in an image of a floor plan."""

import numpy as np
from numpy.typing import NDArray

from roomwright.photo_plan.detection.schemas import DetectedPlan


def detect_plan(image: NDArray[np.uint8]) -> DetectedPlan:
    """Detect the plan in `image`, an RGB array of shape (height, width, 3)."""
    raise NotImplementedError("The segmentation network is not trained yet.")
