"""Tells a floor plan from the stray walls that the network finds in any other picture."""

import numpy as np
import shapely

from roomwright.photo_plan.detection.segmentation import WALL_CHANNEL, WORKING_PIXELS_PER_METER
from roomwright.photo_plan.detection.strokes import sample_band
from roomwright.photo_plan.detection.vectorization import VectorPlan

MIN_WALL_COUNT = 3
MIN_TOTAL_LENGTH_PX = 8 * WORKING_PIXELS_PER_METER
MAX_ENTRANCE_WIDTH_PX = 1.4 * WORKING_PIXELS_PER_METER
MIN_ENCLOSED_FRACTION = 0.5
MIN_CONFIDENCE = 0.7
# Walls that enclose little, as in a crop of a larger plan, must be surer and more than an outline.
MIN_OPEN_PLAN_CONFIDENCE = 0.8
MIN_OPEN_PLAN_OUTLINE_RATIO = 1.2


def measure_confidence(plan: VectorPlan) -> float:
    """Return the mean wall probability along the centre lines."""
    profiles = []
    for wall in plan.walls:
        points = wall.start + np.arange(0, wall.length, 2)[:, None] * wall.direction
        band = sample_band(plan.probabilities, points, wall.normal, np.arange(-3.0, 4))
        profiles.append(band[..., WALL_CHANNEL].max(axis=1))
    return float(np.concatenate(profiles).mean())


def measure_enclosed_area(lines: shapely.MultiLineString) -> float:
    radius = MAX_ENTRANCE_WIDTH_PX / 2
    parts = shapely.get_parts(lines.buffer(radius, quad_segs=2))
    rooms = [shapely.Polygon(hole) for part in parts for hole in part.interiors]
    return shapely.union_all([room.buffer(radius, join_style="mitre") for room in rooms]).area


def is_plausible_plan(plan: VectorPlan) -> bool:
    lines = shapely.MultiLineString([(wall.start, wall.end) for wall in plan.walls])
    if len(plan.walls) < MIN_WALL_COUNT or lines.length < MIN_TOTAL_LENGTH_PX:
        return False
    hull, confidence = lines.convex_hull, measure_confidence(plan)
    if measure_enclosed_area(lines) > MIN_ENCLOSED_FRACTION * hull.area:
        return confidence >= MIN_CONFIDENCE
    has_inner_walls = lines.length >= MIN_OPEN_PLAN_OUTLINE_RATIO * hull.length
    return has_inner_walls and confidence >= MIN_OPEN_PLAN_CONFIDENCE
