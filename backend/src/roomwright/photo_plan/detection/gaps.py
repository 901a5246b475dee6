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
from roomwright.photo_plan.detection.strokes import Vector, sample_band

# No one passes through a gap below this width, so it is a break in the drawing.
MAX_BREAK_PX = 0.55 * DOOR_WIDTH_PX
MAX_DOORWAY_PX = 1.35 * DOOR_WIDTH_PX
# A wider gap is closed only where the network sees a trace of a wall.
MAX_FAINT_GAP_PX = 5 * DOOR_WIDTH_PX
MIN_FAINT_PROBABILITY = 0.15
MIN_DOORWAY_PROBABILITY = 0.04
MAX_BRIDGE_THICKNESS_PX = 8


def find_gap(
    mask: NDArray[np.float32], tip: Vector, direction: Vector, thickness: float
) -> Vector | None:
    """Return the points from where the wall at `tip` ends to where the next wall begins."""
    points = tip + np.arange(MAX_FAINT_GAP_PX)[:, None] * direction
    offsets = np.linspace(-1, 1, 5) * max(thickness / 2, 2)
    is_wall = sample_band(mask, points, direction[::-1] * (-1, 1), offsets).max(axis=1) > 0.5
    start = int(np.argmin(is_wall))
    length = int(np.argmax(is_wall[start:]))
    return points[start : start + length] if length and start < 2 * thickness + 6 else None


def bridge_gaps(probabilities: Probabilities, walls: list[Segment]) -> Probabilities:
    """Return `probabilities` with a wall, and a door where one fits, across each gap."""
    wall_probability = np.ascontiguousarray(probabilities[..., WALL_CHANNEL])
    mask = (wall_probability > 0.5).astype(np.float32)
    bridges = np.zeros_like(probabilities)
    for end, (wall, *others) in group_by_end(walls).items():
        if others:
            continue
        direction = wall.direction if end == wall.end else -wall.direction
        gap = find_gap(mask, np.array(end), direction, wall.thickness)
        if gap is None:
            continue
        normal = wall.normal
        evidence = sample_band(wall_probability, gap, normal, np.arange(-2.0, 3)).max(axis=1).mean()
        is_doorway = MAX_BREAK_PX < len(gap) <= MAX_DOORWAY_PX
        min_evidence = MIN_DOORWAY_PROBABILITY if is_doorway else MIN_FAINT_PROBABILITY
        if len(gap) > MAX_BREAK_PX and evidence < min_evidence:
            continue
        color = np.eye(3)[WALL_CHANNEL] + is_doorway * 0.3 * np.eye(3)[DOOR_CHANNEL]
        side = normal * np.clip(wall.thickness - 1, 2, MAX_BRIDGE_THICKNESS_PX) / 2
        first, last = gap[0] - 3 * direction, gap[-1] + 3 * direction
        corners = np.array([first + side, last + side, last - side, first - side])
        cv2.fillConvexPoly(
            bridges, np.round(corners * 16).astype(np.int32), color.tolist(), shift=4
        )
    return np.minimum(probabilities + bridges, 1)
