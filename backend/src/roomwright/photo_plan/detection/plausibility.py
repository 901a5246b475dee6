"""Tells a floor plan from the stray walls that the network finds in any other picture."""

import numpy as np
import shapely

from roomwright.photo_plan.detection.segmentation import WALL_CHANNEL, WORKING_PIXELS_PER_METER
from roomwright.photo_plan.detection.strokes import sample_band
from roomwright.photo_plan.detection.vectorization import VectorPlan

MIN_WALL_COUNT = 3
MIN_TOTAL_LENGTH_PX = 8 * WORKING_PIXELS_PER_METER
MIN_CONFIDENCE = 0.75
# The walls of one room, less a doorway, cover more than this share of their convex outline.
MIN_OUTLINE_RATIO = 0.8


def measure_confidence(plan: VectorPlan) -> float:
    """Return the mean wall probability along the centre lines."""
    profiles = []
    for wall in plan.walls:
        points = wall.start + np.arange(0, wall.length, 2)[:, None] * wall.direction
        band = sample_band(plan.probabilities, points, wall.normal, np.arange(-3.0, 4))
        profiles.append(band[..., WALL_CHANNEL].max(axis=1))
    return float(np.concatenate(profiles).mean())


def is_plausible_plan(plan: VectorPlan) -> bool:
    lines = shapely.MultiLineString([(wall.start, wall.end) for wall in plan.walls])
    return (
        len(plan.walls) >= MIN_WALL_COUNT
        and lines.length >= max(MIN_TOTAL_LENGTH_PX, MIN_OUTLINE_RATIO * lines.convex_hull.length)
        and measure_confidence(plan) >= MIN_CONFIDENCE
    )
