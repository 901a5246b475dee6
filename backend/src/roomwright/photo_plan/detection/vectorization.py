"""Turns the network's probabilities into walls and openings."""

from dataclasses import dataclass

import cv2
import numpy as np
from skimage.morphology import remove_small_holes

from roomwright.photo_plan.detection.cleanup import clean_segments
from roomwright.photo_plan.detection.gaps import bridge_gaps
from roomwright.photo_plan.detection.junctions import Segment, join_strokes
from roomwright.photo_plan.detection.openings import Opening, find_openings
from roomwright.photo_plan.detection.rectification import (
    Matrix,
    create_translation,
    estimate_rectification,
    find_edges,
    measure_wobble,
    transform_points,
)
from roomwright.photo_plan.detection.segmentation import WALL_CHANNEL, Probabilities
from roomwright.photo_plan.detection.skeleton import find_center_paths
from roomwright.photo_plan.detection.strokes import create_strokes
from roomwright.photo_plan.detection.thickness import settle_thicknesses

MARGIN_PX = 16
# About 0.1 square metres: a duct or a flaw in the mask, never a room.
MAX_HOLE_AREA_PX = 150
# Bounds the time spent on a texture that the network takes for walls. The longest paths stay.
MAX_PATH_COUNT = 600
WALL_THRESHOLD = 0.5
MAX_PEN_WIDTH_PX = 5
MAX_THICK_AREA_FRACTION = 0.15
# In a drawing with thick walls, a slant is more likely the building's than an unsteady hand's.
MAX_THICK_WALL_WOBBLE = 0.005


@dataclass(frozen=True)
class VectorPlan:
    """Lengths are in the rectified frame, where square walls are exactly parallel to an axis."""

    walls: list[Segment]
    openings: list[Opening]
    # From the pixel indices of the probabilities to the rectified frame.
    homography: Matrix
    # The probabilities in the rectified frame.
    probabilities: Probabilities


def trace_walls(probabilities: Probabilities, wobble: float) -> list[Segment]:
    probability = np.ascontiguousarray(probabilities[..., WALL_CHANNEL])
    is_wall = probability > WALL_THRESHOLD
    mask = remove_small_holes(is_wall, max_size=MAX_HOLE_AREA_PX)
    probability = np.where(mask & ~is_wall, np.float32(1), probability)
    paths, radii = find_center_paths(mask)
    paths = sorted(paths, key=len, reverse=True)[:MAX_PATH_COUNT]
    strokes = create_strokes(paths, radii, probability, wobble)
    return settle_thicknesses(clean_segments(join_strokes(strokes, radii, wobble)), probability)


def has_single_line_walls(probabilities: Probabilities) -> bool:
    mask = (probabilities[..., WALL_CHANNEL] > WALL_THRESHOLD).astype(np.uint8)
    kernel = np.ones((MAX_PEN_WIDTH_PX + 1,) * 2, np.uint8)
    thick_area = cv2.countNonZero(cv2.morphologyEx(mask, cv2.MORPH_OPEN, kernel))
    return thick_area < MAX_THICK_AREA_FRACTION * cv2.countNonZero(mask)


def vectorize_plan(probabilities: Probabilities) -> VectorPlan:
    edges = find_edges(probabilities[..., WALL_CHANNEL])
    wall_pixels = np.argwhere(probabilities[..., WALL_CHANNEL] > WALL_THRESHOLD)[:, ::-1]
    if len(edges) == 0 or len(wall_pixels) == 0:
        return VectorPlan([], [], np.eye(3), probabilities)
    homography = estimate_rectification(edges, *probabilities.shape[1::-1])
    extent = transform_points(homography, wall_pixels.astype(np.float64))
    corner = np.floor(extent.min(axis=0)) - MARGIN_PX
    width, height = np.ceil(extent.max(axis=0) - corner).astype(int) + MARGIN_PX
    homography = create_translation(*-corner) @ homography
    warped = cv2.warpPerspective(probabilities, homography, (width, height))
    rectified = np.asarray(warped, np.float32)
    wobble = measure_wobble(transform_points(homography, edges))
    is_sketch = has_single_line_walls(probabilities)
    if not is_sketch:
        wobble = min(wobble, MAX_THICK_WALL_WOBBLE)

    bridged = bridge_gaps(rectified, trace_walls(rectified, wobble), is_sketch)
    walls = trace_walls(bridged, wobble)
    return VectorPlan(walls, find_openings(bridged, walls), homography, rectified)
