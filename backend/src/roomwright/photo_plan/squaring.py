"""Removes the rotation and perspective that a crop left, so that square walls are exact."""

import numpy as np

from roomwright.photo_plan.detection.rectification import create_translation, transform_points
from roomwright.photo_plan.detection.schemas import DetectedPlan, DetectedWall
from roomwright.photo_plan.detection.transformation import transform_plan
from roomwright.photo_plan.perspective import Rectification


def round_wall(wall: DetectedWall) -> DetectedWall:
    """Remove floating-point noise, so that the ends of a square wall share a coordinate."""
    return DetectedWall(**{name: round(value, 4) for name, value in wall})


def square_plan(
    plan: DetectedPlan, rectification: Rectification
) -> tuple[DetectedPlan, Rectification]:
    """Return `plan` in its squared frame, and the rectification of the photo to that frame.

    The new picture holds the whole of the old one, and has the same long side.
    """
    size = np.array([rectification.width_px, rectification.height_px], np.float64)
    squaring = np.array(plan.squaring)
    corners = transform_points(squaring, size * [(0, 0), (1, 0), (1, 1), (0, 1)])
    extent = np.ptp(corners, axis=0)
    scale = size.max() / extent.max()
    homography = np.diag([scale, scale, 1]) @ create_translation(*-corners.min(axis=0)) @ squaring
    width_px, height_px = np.round(extent * scale).astype(int).tolist()
    squared_plan = transform_plan(plan, homography)
    walls = [round_wall(wall) for wall in squared_plan.walls]
    return DetectedPlan(walls=walls, openings=squared_plan.openings), Rectification(
        homography=rectification.homography @ np.linalg.inv(homography),
        width_px=width_px,
        height_px=height_px,
        mark=transform_points(homography, rectification.mark),
    )
