"""Outlines and paths from which solids are extruded, revolved or swept."""

import numpy as np
from numpy.typing import ArrayLike

from roomwright.catalog.modeling.mesh import FloatArray, normalize_vectors


def get_cell_centers(length: float, count: int) -> list[float]:
    """Return the centres of `count` equal cells that span `length` around zero."""
    return [length * ((index + 0.5) / count - 0.5) for index in range(count)]


def create_arc(radius: float, start_degrees: float, end_degrees: float, count: int) -> FloatArray:
    angles = np.radians(np.linspace(start_degrees, end_degrees, count))
    return np.column_stack([radius * np.cos(angles), radius * np.sin(angles)])


def create_rectangle_outline(width: float, depth: float, radius: float = 0) -> FloatArray:
    radius = min(radius, 0.499 * min(width, depth))
    centers = np.array([(1, 1), (-1, 1), (-1, -1), (1, -1)]) * (
        width / 2 - radius,
        depth / 2 - radius,
    )
    point_count = 1 if radius == 0 else 4 if radius < 3 else 7 if radius < 15 else 11
    return np.concatenate(
        [
            center + create_arc(radius, 90 * index, 90 * index + 90, point_count)
            for index, center in enumerate(centers)
        ]
    )


def create_ellipse_outline(
    width: float, depth: float, segments: int = 40, exponent: float = 2
) -> FloatArray:
    """Create a superellipse; an `exponent` above 2 approaches a rectangle."""
    circle = create_arc(1, 0, 360, segments + 1)[:-1]
    radii = (np.abs(circle) ** exponent).sum(axis=1, keepdims=True) ** (-1 / exponent)
    return np.asarray(circle * radii * (width / 2, depth / 2))


def smooth_path(points: ArrayLike, count: int) -> FloatArray:
    """Sample `count` points of the Catmull-Rom spline through 2D or 3D `points`."""
    knots = np.asarray(points, dtype=float)
    tangents = np.gradient(knots, axis=0)
    positions = np.linspace(0, len(knots) - 1, count)
    indices = np.minimum(positions.astype(int), len(knots) - 2)
    t = (positions - indices)[:, None]
    return np.asarray(
        (2 * t**3 - 3 * t**2 + 1) * knots[indices]
        + (t**3 - 2 * t**2 + t) * tangents[indices]
        + (3 * t**2 - 2 * t**3) * knots[indices + 1]
        + (t**3 - t**2) * tangents[indices + 1]
    )


def round_corners(points: ArrayLike, radius: float, closed: bool = False) -> FloatArray:
    """Replace each corner of a 2D or 3D polyline with a curve that starts `radius` before it."""
    path = np.asarray(points, dtype=float)
    t = np.linspace(0, 1, 5)[:, None]
    pieces = []
    for index, corner in enumerate(path):
        if not closed and index in (0, len(path) - 1):
            pieces.append(corner[None])
            continue
        edges = path[[index - 1, (index + 1) % len(path)]] - corner
        distance = min(radius, 0.48 * float(np.linalg.norm(edges, axis=1).min()))
        before, after = normalize_vectors(edges) * distance
        pieces.append(corner + (1 - t) ** 2 * before + t**2 * after)
    return np.concatenate(pieces)
