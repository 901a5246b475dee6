"""Turns loose triangles into a mesh within a triangle budget, with normals."""

import math

import fast_simplification
import numpy as np
from trimesh.grouping import unique_rows

from roomwright.catalog.importing.baking import get_triangle_areas
from roomwright.catalog.modeling.mesh import (
    FloatArray,
    IndexArray,
    Mesh,
    get_face_normals,
    normalize_vectors,
)

_CREASE_COSINE = math.cos(math.radians(35))
_MIN_TRIANGLE_AREA_CM2 = 1e-7


def _index_rows(rows: FloatArray) -> tuple[FloatArray, IndexArray]:
    """Merge equal rows, three to a face, into vertices and faces."""
    first_indices, indices = unique_rows(rows, digits=4)  # type: ignore[no-untyped-call]
    return rows[first_indices], np.asarray(indices).reshape(-1, 3)


def simplify_triangles(triangles: FloatArray, max_count: int) -> FloatArray:
    """Collapse edges, then drop the smallest triangles if that does not reach `max_count`."""
    if len(triangles) > max_count:
        vertices, faces = _index_rows(triangles.reshape(-1, 3))
        faces = faces[(faces != np.roll(faces, 1, axis=1)).all(axis=1)]
        if len(faces) > max_count:
            vertices, faces = fast_simplification.simplify(vertices, faces, target_count=max_count)
        # A collapse can move a vertex outside the surface's bounds.
        triangles = vertices[faces].clip(triangles.min(axis=(0, 1)), triangles.max(axis=(0, 1)))
    areas = get_triangle_areas(triangles)
    largest = np.argsort(-areas, kind="stable")[:max_count]
    return triangles[np.sort(largest[areas[largest] > _MIN_TRIANGLE_AREA_CM2])]


def create_creased_mesh(triangles: FloatArray) -> Mesh:
    """Average each corner's normal over the faces at its vertex that are not across a crease."""
    corners = triangles.reshape(-1, 3)
    weighted = get_face_normals(corners, np.arange(len(corners)).reshape(-1, 3)).repeat(3, axis=0)
    directions = normalize_vectors(weighted)
    vertex_indices = _index_rows(corners)[1].ravel()
    order = np.argsort(vertex_indices, kind="stable")
    sums = weighted.copy()
    # In `order` the corners of a vertex are adjacent, so each offset pairs up some of them.
    for offset in range(1, np.bincount(vertex_indices).max()):
        first, second = order[:-offset], order[offset:]
        is_shared = vertex_indices[first] == vertex_indices[second]
        first, second = first[is_shared], second[is_shared]
        is_smooth = (directions[first] * directions[second]).sum(axis=1) > _CREASE_COSINE
        sums[first[is_smooth]] += weighted[second[is_smooth]]
        sums[second[is_smooth]] += weighted[first[is_smooth]]
    rows, faces = _index_rows(np.hstack([corners, normalize_vectors(sums)]))
    return Mesh(rows[:, :3], normalize_vectors(rows[:, 3:]), faces)
