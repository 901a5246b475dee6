"""Named flat outlines for rugs, mirrors, frames and clocks, centred on the origin."""

from typing import Literal, cast

import numpy as np
import shapely

from roomwright.catalog.modeling import (
    FloatArray,
    create_arc,
    create_ellipse_outline,
    create_rectangle_outline,
)

OutlineShape = Literal[
    "rectangular", "rounded", "round", "oval", "arched", "pill", "hexagonal", "pebble", "scalloped"
]


def create_outline(shape: OutlineShape, width: float, height: float) -> shapely.Polygon:
    circle = create_arc(1, 0, 360, 97)[:-1]
    angles = np.arctan2(circle[:, 1:], circle[:, :1])
    points: FloatArray
    match shape:
        case "rectangular":
            points = create_rectangle_outline(width, height)
        case "rounded" | "pill":
            radius = min(width, height) * (0.14 if shape == "rounded" else 0.5)
            points = create_rectangle_outline(width, height, radius)
        case "round" | "oval":
            points = create_ellipse_outline(width, height, 56)
        case "arched":
            drop = width / 2 - height
            points = np.vstack(
                [create_arc(width / 2, 0, 180, 29), (-width / 2, drop), (width / 2, drop)]
            )
        case "hexagonal":
            points = circle[::16]
        case "pebble":
            points = circle * (1 + 0.07 * np.sin(3 * angles) + 0.05 * np.cos(2 * angles + 1))
        case "scalloped":
            points = circle * (1 + 0.08 * np.abs(np.sin(6 * angles)))
    normalized = (points - points.min(axis=0)) / np.ptp(points, axis=0) - 0.5
    return shapely.Polygon(normalized * (width, height))


def inset_outline(outline: shapely.Polygon, distance: float) -> shapely.Polygon:
    """Shrink an outline that has no waist, and so stays in one piece."""
    return cast(shapely.Polygon, outline.buffer(-distance))


def get_outline_points(polygon: shapely.Polygon) -> FloatArray:
    return shapely.get_coordinates(polygon.exterior)[:-1]
