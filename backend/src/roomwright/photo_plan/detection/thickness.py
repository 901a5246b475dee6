"""Settles the thickness of finished walls."""

from dataclasses import replace

import numpy as np
from numpy.typing import NDArray

from roomwright.photo_plan.detection.junctions import Segment
from roomwright.photo_plan.detection.strokes import sample_band

MIN_THICKNESS_PX = 2.5
# Walls within this ratio of a more common thickness take that thickness.
THICKNESS_CLASS_RATIO = 1.08


def limit_thickness(wall: Segment, probability: NDArray[np.float32]) -> Segment:
    """Thin `wall` until its outline, which overhangs each end by half of it, lies on the mask.

    A short wall inside a junction is measured along the wall that it joins, which overstates it.
    """
    half = max(wall.thickness, MIN_THICKNESS_PX) / 2
    distances, offsets = np.arange(-half, wall.length + half), np.arange(0.5 - half, half)
    points = wall.start + distances[:, None] * wall.direction
    band = sample_band(probability, points, wall.normal, offsets)
    overhangs = np.maximum(-distances, distances - wall.length)
    rings = np.maximum(overhangs[:, None], np.abs(offsets)).astype(int)
    gains = np.bincount(rings.ravel(), band.ravel() - 0.55).cumsum()
    return replace(wall, thickness=2 * min(half, int(gains.argmax()) + 1.5))


def unify_thicknesses(walls: list[Segment]) -> list[Segment]:
    thicknesses = np.array([wall.thickness for wall in walls])
    lengths = np.array([wall.length for wall in walls])
    is_alike = np.abs(np.log(thicknesses[:, None] / thicknesses)) < np.log(THICKNESS_CLASS_RATIO)
    unified = thicknesses.copy()
    while lengths.any():
        members = is_alike[(is_alike @ lengths * (lengths > 0)).argmax()] & (lengths > 0)
        unified[members] = np.average(thicknesses[members], weights=lengths[members])
        lengths[members] = 0
    return [
        replace(wall, thickness=float(value)) for wall, value in zip(walls, unified, strict=True)
    ]


def settle_thicknesses(walls: list[Segment], probability: NDArray[np.float32]) -> list[Segment]:
    return unify_thicknesses([limit_thickness(wall, probability) for wall in walls])
