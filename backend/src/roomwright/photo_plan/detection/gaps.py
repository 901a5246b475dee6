"""Continues walls that stop short of another wall, so that rooms close."""

import cv2
import numpy as np
from numpy.typing import NDArray

from roomwright.photo_plan.detection.cleanup import group_by_end
from roomwright.photo_plan.detection.junctions import Segment
from roomwright.photo_plan.detection.segmentation import (
    DOOR_CHANNEL,
    DOOR_WIDTH_PX,
    WALL_CHANNEL,
    Probabilities,
)
from roomwright.photo_plan.detection.strokes import Vector, get_normal, sample_band

# No one passes through a gap below this width, so it is a break in the drawing.
MAX_BREAK_PX = 0.55 * DOOR_WIDTH_PX
MAX_DOORWAY_PX = 1.35 * DOOR_WIDTH_PX
# A sketch is not to scale, and often shows a door as no more than a gap.
MAX_SKETCH_DOORWAY_PX = 2 * DOOR_WIDTH_PX
MAX_GAP_PX = 5 * DOOR_WIDTH_PX
# The mean wall probability that a gap needs. Without it, the gap is an open passage.
MIN_DOORWAY_PROBABILITY = 0.2
MIN_WIDE_GAP_PROBABILITY = 0.3
# A door may stand at an angle to the wall that ends beside it.
TURN_DEGREES = (0, -45, 45, -90, 90)
MAX_BRIDGE_THICKNESS_PX = 8
# Below the threshold of an opening, so a bridge is a door only where the network sees some of one.
DOOR_PROBABILITY_BOOST = 0.3


def find_gap(
    probability: NDArray[np.float32], tip: Vector, direction: Vector, thickness: float
) -> tuple[Vector, float]:
    """Return the points from the wall at `tip` to the next, if any, and their mean probability."""
    points = tip + np.arange(MAX_GAP_PX)[:, None] * direction
    offsets = np.linspace(-1, 1, 5) * max(thickness / 2, 2)
    profile = sample_band(probability, points, get_normal(direction), offsets).max(axis=1)
    start = int(np.argmin(profile > 0.5))
    length = int(np.argmax(profile[start:] > 0.5))
    if length == 0 or start > 2 * thickness + 6:
        return points[:0], 0
    return points[start : start + length], float(profile[start : start + length].mean())


def find_bridge(
    probability: NDArray[np.float32],
    tip: Vector,
    heading: Vector,
    thickness: float,
    is_sketch: bool,
) -> tuple[Vector, Vector] | None:
    """Return the points and the direction of the gap to close from the free end at `tip`."""
    max_plain_gap = MAX_SKETCH_DOORWAY_PX if is_sketch else MAX_BREAK_PX
    for angle in np.radians(TURN_DEGREES):
        direction = heading * np.cos(angle) + get_normal(heading) * np.sin(angle)
        gap, evidence = find_gap(probability, tip, direction, thickness)
        is_wide = len(gap) > MAX_DOORWAY_PX
        is_seen = evidence >= (MIN_WIDE_GAP_PROBABILITY if is_wide else MIN_DOORWAY_PROBABILITY)
        if is_seen or (angle == 0 and 0 < len(gap) <= max_plain_gap):
            return gap, direction
    return None


def bridge_gaps(
    probabilities: Probabilities, walls: list[Segment], is_sketch: bool
) -> Probabilities:
    """Return `probabilities` with a wall, and a door where one fits, across each gap."""
    probability = np.ascontiguousarray(probabilities[..., WALL_CHANNEL])
    bridges = np.zeros_like(probabilities)
    for end, (wall, *others) in group_by_end(walls).items():
        if others:
            continue
        heading = wall.direction if end == wall.end else -wall.direction
        bridge = find_bridge(probability, np.array(end), heading, wall.thickness, is_sketch)
        if bridge is None:
            continue
        gap, direction = bridge
        values = np.eye(3)[WALL_CHANNEL]
        if MAX_BREAK_PX < len(gap) <= (MAX_SKETCH_DOORWAY_PX if is_sketch else MAX_DOORWAY_PX):
            values[DOOR_CHANNEL] = 1 if is_sketch else DOOR_PROBABILITY_BOOST
        side = get_normal(direction) * np.clip(wall.thickness - 1, 2, MAX_BRIDGE_THICKNESS_PX) / 2
        first, last = gap[0] - 3 * direction, gap[-1] + 3 * direction
        corners = np.array([first + side, last + side, last - side, first - side])
        cv2.fillConvexPoly(
            bridges, np.round(corners * 16).astype(np.int32), values.tolist(), shift=4
        )
    return (probabilities + bridges).clip(max=1)
