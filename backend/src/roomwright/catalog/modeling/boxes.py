"""Bevelled boxes and soft cushions. Each stands on y = 0, centred in x and z."""

import itertools
from functools import cache

import numpy as np

from roomwright.catalog.modeling.mesh import (
    FloatArray,
    IndexArray,
    Mesh,
    create_grid_faces,
    create_smooth_mesh,
    get_face_normals,
    normalize_vectors,
)

# A template vertex is at `anchor * (half_size - radius) + normal * radius`.
_Template = tuple[FloatArray, FloatArray, IndexArray]


def _create_template(anchors: FloatArray, normals: FloatArray, faces: IndexArray) -> _Template:
    """Weld equal vertices and wind every face outward."""
    rows, indices = np.unique(np.hstack([anchors, normals]).round(9), axis=0, return_inverse=True)
    anchors, normals, faces = rows[:, :3], rows[:, 3:], indices.ravel()[faces]
    points = anchors + normals
    is_inward = (get_face_normals(points, faces) * points[faces[:, 0]]).sum(axis=1) < 0
    faces[is_inward] = faces[is_inward, ::-1]
    return anchors, normals, faces


@cache
def _get_chamfered_template(has_edges: bool) -> _Template:
    corners = list(itertools.product((-1, 1), repeat=3))

    def get_index(axis: int, signs: tuple[int, int, int], normal_offset: int) -> int:
        return 3 * corners.index(tuple(np.roll(signs, axis))) + (axis + normal_offset) % 3

    quads = []
    for axis, first in itertools.product(range(3), (-1, 1)):
        ring = [(-1, -1), (1, -1), (1, 1), (-1, 1)]
        quads.append([get_index(axis, (first, u, v), 0) for u, v in ring])
        for second in (-1, 1) if has_edges else ():
            ring = [(-1, 0), (1, 0), (1, 1), (-1, 1)]
            quads.append([get_index(axis, (first, second, end), side) for end, side in ring])
    faces = np.array(quads)[:, [0, 1, 2, 0, 2, 3]].reshape(-1, 3)
    if has_edges:
        faces = np.vstack([faces, np.arange(24).reshape(8, 3)])
    anchors = np.repeat(np.array(corners, dtype=float), 3, axis=0)
    return _create_template(anchors, anchors * np.tile(np.eye(3), (8, 1)), faces)


@cache
def _get_rounded_template(arc_step_count: int, span_counts: tuple[int, int, int]) -> _Template:
    arc = np.tan(np.linspace(0, np.pi / 4, arc_step_count + 1)[1:])
    samples = [
        np.concatenate([-1 - arc[::-1], np.linspace(-1, 1, count + 1), 1 + arc])
        for count in span_counts
    ]
    points: list[FloatArray] = []
    faces = []
    for axis, side in itertools.product(range(3), (-2.0, 2.0)):
        u, v = np.meshgrid(samples[(axis + 1) % 3], samples[(axis + 2) % 3], indexing="ij")
        faces.append(create_grid_faces(len(u), len(u[0]), False) + sum(map(len, points)))
        grid = np.stack([np.full_like(u, side), u, v], axis=-1)
        points.append(np.roll(grid, axis, axis=-1).reshape(-1, 3))
    cube = np.concatenate(points)
    anchors = cube.clip(-1, 1)
    return _create_template(anchors, normalize_vectors(cube - anchors), np.concatenate(faces))


def create_box(width: float, height: float, depth: float, radius: float = 0.4) -> Mesh:
    """Create a box whose edges are rounded by `radius`, with more segments as it grows."""
    half_size = np.array((width, height, depth)) / 2
    radius = min(radius, 0.49 * min(width, height, depth))
    if radius < 1:
        anchors, normals, faces = _get_chamfered_template(radius > 0)
    else:
        anchors, normals, faces = _get_rounded_template(1 if radius < 3 else 2, (1, 1, 1))
    vertices = anchors * (half_size - radius) + normals * radius
    return Mesh(vertices, normals, faces).translate(y=height / 2)


def create_cushion(
    width: float, height: float, depth: float, radius: float = 4, bulge: float = 1.5
) -> Mesh:
    """Create a rounded box whose two largest faces are domed by `bulge`, within the given size."""
    half_size = np.array((width, height, depth)) / 2
    axis = int(half_size.argmin())
    bulge = min(bulge, 0.8 * half_size[axis])
    half_size[axis] -= bulge
    radius = min(radius, 0.98 * half_size[axis])
    x_spans, y_spans, z_spans = (1 if index == axis else 4 for index in range(3))
    anchors, normals, faces = _get_rounded_template(2, (x_spans, y_spans, z_spans))
    vertices = anchors * (half_size - radius) + normals * radius
    relative = vertices / half_size
    dome = np.prod(1 - np.abs(np.delete(relative, axis, axis=1)) ** 2.6, axis=1)
    vertices[:, axis] += bulge * dome * relative[:, axis]
    return create_smooth_mesh(vertices, faces).translate(y=height / 2)
