"""Cuts centre paths into straight strokes, and measures each across the wall probability."""

import math
from dataclasses import dataclass
from itertools import pairwise

import cv2
import numpy as np
import shapely
from numpy.typing import NDArray

from roomwright.photo_plan.detection.skeleton import Path, Pixel, get_path_ends

HORIZONTAL, VERTICAL = 0, 1
# Tolerances run from a ruled drawing's to a freehand one's as the plan's wobble grows.
WOBBLE_RANGE = (0.004, 0.016)
MIN_BEND_RANGE_PX = (2, 6)
MAX_SLOPE_RANGE = (0.04, 0.17)
PROFILE_STEP_PX = 0.5

Vector = NDArray[np.float64]


@dataclass(frozen=True)
class Stroke:
    ends: tuple[Pixel, Pixel]
    # A point on the measured centre line, and the line's unit direction.
    center: Vector
    direction: Vector
    thickness: float
    # The coordinate that varies along the stroke, or None for an oblique stroke.
    axis: int | None

    @property
    def length(self) -> float:
        return math.dist(*self.ends)


def get_normal(direction: Vector) -> Vector:
    return direction[::-1] * (-1, 1)


def sample_band(
    image: NDArray[np.float32], points: Vector, normal: Vector, offsets: Vector
) -> NDArray[np.float32]:
    """Return `image` at each of `offsets` along `normal` (columns) from each point (rows)."""
    grid = (points[:, None] + offsets[:, None] * normal).astype(np.float32)
    return np.asarray(cv2.remap(image, grid[..., 0], grid[..., 1], cv2.INTER_LINEAR), np.float32)


def measure_sections(
    probability: NDArray[np.float32], points: Vector, normal: Vector, reach: float
) -> tuple[Vector, Vector]:
    """Return the middle and the width of the wall's cross-section at each of `points`."""
    offsets = np.arange(PROFILE_STEP_PX / 2, reach, PROFILE_STEP_PX)
    extents = []
    for side in (normal, -normal):
        band = np.minimum.accumulate(sample_band(probability, points, side, offsets), axis=1)
        # A ramp about 0.5 places the face between two samples.
        extents.append(np.clip((band - 0.3) / 0.4, 0, 1).sum(axis=1) * PROFILE_STEP_PX)
    return points + (extents[0] - extents[1])[:, None] / 2 * normal, extents[0] + extents[1]


def fit_stroke(
    path: Path, probability: NDArray[np.float32], radius: float, max_slope: float
) -> Stroke:
    """A stroke whose slope against an axis is below `max_slope` is made parallel to that axis."""
    # The skeleton bends within about one radius of a junction or a corner.
    trim = min(round(radius), (len(path) - 2) // 3)
    points = np.array(path[trim : len(path) - trim], np.float64)
    direction = (points[-1] - points[0]) / max(math.dist(points[0], points[-1]), 1)
    normal = get_normal(direction)
    middles, widths = measure_sections(probability, points, normal, 2 * radius + 4)
    thickness = float(np.median(widths))
    typical = middles[np.abs(widths - thickness) <= max(1.5, np.abs(widths - thickness).min())]
    if len(typical) > max(len(points) / 2, 8):
        fit = cv2.fitLine(typical.astype(np.float32), cv2.DIST_HUBER, 0, 0.01, 0.01)
        direction = fit.ravel()[:2].astype(np.float64)
    axis = int(np.abs(direction).argmax())
    drift = abs(direction[1 - axis])
    is_square = drift < max_slope or (drift < 0.45 and drift * len(points) < max(2.5, radius * 0.8))
    ends = get_path_ends(path)
    if is_square:
        return Stroke(ends, np.median(typical, axis=0), np.eye(2)[axis], thickness, axis)
    return Stroke(ends, typical.mean(axis=0), direction, thickness, None)


def find_bends(path: Path, tolerance: float) -> list[int]:
    """Return the indices in `path` of its ends and of the bends larger than `tolerance`."""
    # The third coordinate carries each pixel's index through the simplification.
    line = shapely.LineString(np.column_stack([path, np.arange(len(path))]))
    indices = [round(index) for _, _, index in line.simplify(tolerance).coords]
    # Douglas-Peucker may cut a straight run that is parallel to its chord.
    for index in indices[1:-1]:
        position = indices.index(index)
        run = shapely.LineString(path[indices[position - 1] : indices[position + 1] + 1])
        if len(run.simplify(tolerance).coords) == 2:
            indices.remove(index)
    return indices


def create_strokes(
    paths: list[Path],
    radii: NDArray[np.float32],
    probability: NDArray[np.float32],
    wobble: float,
) -> list[Stroke]:
    min_bend = float(np.interp(wobble, WOBBLE_RANGE, MIN_BEND_RANGE_PX))
    max_slope = float(np.interp(wobble, WOBBLE_RANGE, MAX_SLOPE_RANGE))
    strokes = []
    for path in paths:
        path_radii = radii[path[:, 1], path[:, 0]]
        tolerance = max(min_bend, 0.4 * float(np.median(path_radii)))
        for start, end in pairwise(find_bends(path, tolerance)):
            radius = float(np.median(path_radii[start : end + 1]))
            strokes.append(fit_stroke(path[start : end + 1], probability, radius, max_slope))
    return strokes
