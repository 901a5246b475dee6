"""Flat parts extruded from an outline, with rounded edges."""

from collections.abc import Iterable

import numpy as np
import shapely
from numpy.typing import ArrayLike

from roomwright.catalog.modeling.curves import create_arc
from roomwright.catalog.modeling.lathes import split_creases
from roomwright.catalog.modeling.mesh import (
    FloatArray,
    Mesh,
    create_grid_faces,
    get_face_normals,
    merge_meshes,
    normalize_vectors,
)


def _get_miter_vectors(points: FloatArray, normals: FloatArray) -> FloatArray:
    """Return the offset per point that moves both adjacent edges outward by one unit."""
    partners = normals
    for shift in (1, -1):
        is_doubled = (points == np.roll(points, shift, axis=0)).all(axis=1, keepdims=True)
        partners = np.where(is_doubled, np.roll(normals, shift, axis=0), partners)
    cosines = (normals * partners).sum(axis=1, keepdims=True)
    return np.asarray((normals + partners) / np.maximum(1 + cosines, 0.5))


def _create_edge(ring: FloatArray, thickness: float, bevel: float) -> tuple[Mesh, FloatArray]:
    """Return the rim around `ring`, and the inset ring that bounds the flat faces."""
    points, normals = split_creases(ring, closed=True)
    miters = _get_miter_vectors(points, normals)
    arc = create_arc(1, 0, 90, 1 if bevel == 0 else 2 if bevel < 1 else 4)
    rows, normal_rows = [], []
    for side, steps in ((-1, arc[::-1]), (1, arc)):
        for cosine, sine in steps:
            z = side * (thickness / 2 - bevel * (1 - sine))
            rows.append(np.insert(points - miters * bevel * (1 - cosine), 2, z, axis=1))
            normal_rows.append(np.insert(normals * cosine, 2, side * sine, axis=1))
    vertices, faces = np.concatenate(rows), create_grid_faces(len(rows), len(points))
    has_area = np.abs(get_face_normals(vertices, faces)).sum(axis=1) > 1e-9
    edge = Mesh(vertices, normalize_vectors(np.concatenate(normal_rows)), faces[has_area])
    return edge, points - miters * bevel


def _create_face(rings: list[FloatArray]) -> Mesh:
    polygon = shapely.make_valid(shapely.Polygon(rings[0], rings[1:]), method="structure")
    triangles = shapely.orient_polygons(shapely.constrained_delaunay_triangles(polygon))
    corners = shapely.get_coordinates(triangles).reshape(-1, 4, 2)[:, :3].reshape(-1, 2)
    points, indices = np.unique(corners, axis=0, return_inverse=True)
    normals = np.tile((0.0, 0.0, 1.0), (len(points), 1))
    return Mesh(np.insert(points, 2, 0, axis=1), normals, indices.reshape(-1, 3))


def create_panel(
    outline: ArrayLike, thickness: float, bevel: float = 0.4, holes: Iterable[ArrayLike] = ()
) -> Mesh:
    """Extrude an (x, y) outline along z, centred on z = 0."""
    shape = shapely.Polygon(np.asarray(outline), [np.asarray(hole) for hole in holes])
    rings = shapely.get_rings(shapely.orient_polygons(shape))
    bevel = min(bevel, 0.48 * thickness)
    edges = [_create_edge(shapely.get_coordinates(ring), thickness, bevel) for ring in rings]
    face = _create_face([inset for _, inset in edges]).translate(z=thickness / 2)
    return merge_meshes([face, face.mirror_z(), *(edge for edge, _ in edges)])


def create_slab(
    outline: ArrayLike, thickness: float, bevel: float = 0.4, holes: Iterable[ArrayLike] = ()
) -> Mesh:
    """Extrude an (x, z) outline upward from y = 0."""
    return create_panel(outline, thickness, bevel, holes).rotate_x(90).translate(y=thickness / 2)
