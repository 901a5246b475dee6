"""Solids of revolution around the y axis."""

import math

import numpy as np
from numpy.typing import ArrayLike

from roomwright.catalog.modeling.curves import create_arc
from roomwright.catalog.modeling.mesh import (
    FloatArray,
    Mesh,
    create_grid_faces,
    get_face_normals,
    normalize_vectors,
)

_CREASE_COSINE = math.cos(math.radians(40))


def split_creases(points: FloatArray, closed: bool) -> tuple[FloatArray, FloatArray]:
    """Return a 2D polyline with its sharp corners doubled, and a right-hand normal per point."""
    if closed:
        points = np.vstack([points, points[:1]])
    points = points[np.r_[True, np.abs(np.diff(points, axis=0)).sum(axis=1) > 1e-7]]
    edges = np.diff(points, axis=0)[:, ::-1] * (1, -1)
    if closed:
        points, before, after = points[:-1], np.roll(edges, 1, axis=0), edges
    else:
        before, after = np.vstack([edges[:1], edges]), np.vstack([edges, edges[-1:]])
    is_sharp = (normalize_vectors(before) * normalize_vectors(after)).sum(axis=1) < _CREASE_COSINE
    normals = np.where(
        is_sharp[:, None, None], np.stack([before, after], axis=1), (before + after)[:, None]
    )
    is_kept = np.column_stack([np.ones_like(is_sharp), is_sharp])
    return np.repeat(points, 1 + is_sharp, axis=0), normalize_vectors(normals[is_kept])


def create_lathe(profile: ArrayLike, segments: int = 24) -> Mesh:
    """Revolve (radius, y) points. The surface faces outward where `profile` ascends."""
    points, normals = split_creases(np.asarray(profile, dtype=float), closed=False)
    cosines, sines = create_arc(1, 0, 360, segments + 1)[:-1].T
    directions = np.column_stack([cosines, np.ones(segments), -sines])
    vertices = (points[:, None, [0, 1, 0]] * directions).reshape(-1, 3)
    faces = create_grid_faces(len(points), segments)
    has_area = np.abs(get_face_normals(vertices, faces)).sum(axis=1) > 1e-9
    return Mesh(
        vertices, (normals[:, None, [0, 1, 0]] * directions).reshape(-1, 3), faces[has_area]
    )


def create_cylinder(
    radius: float,
    height: float,
    top_radius: float | None = None,
    bevel: float = 0.3,
    segments: int = 24,
) -> Mesh:
    top = radius if top_radius is None else top_radius
    bevel = min(bevel, 0.45 * height, 0.9 * radius, 0.9 * top)
    count = 2 if bevel < 0.8 else 5
    lower = create_arc(bevel, -90, 0, count) + np.array((radius - bevel, bevel))
    upper = create_arc(bevel, 0, 90, count) + np.array((top - bevel, height - bevel))
    return create_lathe([(0, 0), *lower, *upper, (0, height)], segments)


def create_ellipsoid(width: float, height: float, depth: float, segments: int = 16) -> Mesh:
    profile = create_arc(0.5, -90, 90, 2 * max(segments // 4, 1) + 1)
    sphere = create_lathe(profile, segments).translate(y=0.5)
    return sphere.scale(width, height, depth)
