"""Solids and sheets formed by joining a series of cross-sections."""

import numpy as np
from numpy.typing import ArrayLike

from roomwright.catalog.modeling.boxes import create_box
from roomwright.catalog.modeling.curves import create_arc, round_corners
from roomwright.catalog.modeling.lathes import create_cylinder
from roomwright.catalog.modeling.mesh import (
    FloatArray,
    Mesh,
    create_grid_faces,
    create_smooth_mesh,
    get_face_normals,
    merge_meshes,
    normalize_vectors,
)


def _create_frame(direction: FloatArray) -> FloatArray:
    """Return the rotation that turns y into `direction` and keeps x as near to x as it can."""
    y_axis = normalize_vectors(direction)
    reference = np.array((1.0, 0, 0) if abs(y_axis[0]) < 0.95 else (0, 0, 1.0))
    x_axis = normalize_vectors(reference - y_axis * (reference @ y_axis))
    return np.column_stack([x_axis, y_axis, np.cross(x_axis, y_axis)])


def place_between(mesh: Mesh, start: ArrayLike, end: ArrayLike) -> Mesh:
    """Move a mesh that stands on the origin to `start`, with its y axis pointing at `end`."""
    origin = np.asarray(start, dtype=float)
    return mesh.rotate(_create_frame(np.asarray(end, dtype=float) - origin)).translate(*origin)


def _get_distance(start: ArrayLike, end: ArrayLike) -> float:
    return float(np.linalg.norm(np.subtract(end, start)))


def create_rod(
    start: ArrayLike,
    end: ArrayLike,
    radius: float,
    end_radius: float | None = None,
    segments: int = 10,
) -> Mesh:
    rod = create_cylinder(radius, _get_distance(start, end), end_radius, 0, segments)
    return place_between(rod, start, end)


def create_beam(
    start: ArrayLike, end: ArrayLike, width: float, thickness: float, end_scale: float = 1
) -> Mesh:
    """Create a rectangular bar. `width` lies along x, or along z if the bar itself does."""
    length = _get_distance(start, end)
    box = create_box(width, length, thickness, 0.35)
    vertices = box.vertices.copy()
    vertices[:, ::2] *= 1 + (end_scale - 1) * vertices[:, 1:2] / length
    return place_between(Mesh(vertices, box.normals, box.faces), start, end)


def create_loft(rings: ArrayLike, capped: bool = True) -> Mesh:
    """Join closed rings of shape (ring_count, point_count, 3) into an outward-facing surface."""
    grid = np.asarray(rings, dtype=float)
    centers = np.broadcast_to(grid.mean(axis=1, keepdims=True), grid.shape)
    # The end rings are doubled so that the caps have normals of their own.
    solid = np.concatenate([centers[:1], grid[:1], grid, grid[-1:], centers[-1:]])
    vertices = solid.reshape(-1, 3)
    faces = create_grid_faces(len(solid), grid.shape[1])
    is_inverted = (get_face_normals(vertices, faces) * vertices[faces[:, 0]]).sum() < 0
    if not capped:
        vertices, faces = grid.reshape(-1, 3), create_grid_faces(len(grid), grid.shape[1])
    return create_smooth_mesh(vertices, faces[:, ::-1] if is_inverted else faces)


def create_sheet(grid: ArrayLike) -> Mesh:
    """Create a two-sided surface through a (row_count, column_count, 3) grid of points."""
    points = np.asarray(grid, dtype=float)
    faces = create_grid_faces(points.shape[0], points.shape[1], is_wrapped=False)
    front = create_smooth_mesh(points.reshape(-1, 3), faces)
    back = Mesh(front.vertices - 0.05 * front.normals, -front.normals, front.faces[:, ::-1])
    return merge_meshes([front, back])


def create_sweep(points: ArrayLike, section: ArrayLike, closed: bool = False) -> Mesh:
    """Sweep a convex 2D `section` along a 3D path; its first axis starts as a beam's width."""
    path, outline = np.asarray(points, dtype=float), np.asarray(section, dtype=float)
    if closed:
        path = np.vstack([path, path[:1]])
    edges = normalize_vectors(np.diff(path, axis=0))
    first, last = (edges[-1:], edges[:1]) if closed else (edges[:1], edges[-1:])
    tangents = normalize_vectors(np.vstack([first, edges]) + np.vstack([edges, last]))
    x_axes = np.empty_like(path)
    x_axis = _create_frame(tangents[0])[:, 0]
    for index, tangent in enumerate(tangents):
        x_axis = x_axes[index] = normalize_vectors(x_axis - tangent * (x_axis @ tangent))
    frames = np.stack([x_axes, np.cross(x_axes, tangents)], axis=1)
    return create_loft(path[:, None] + outline @ frames, capped=not closed)


def create_tube(
    points: ArrayLike,
    radius: float,
    bend_radius: float = 0,
    closed: bool = False,
    segments: int = 8,
) -> Mesh:
    path = round_corners(points, bend_radius, closed) if bend_radius else points
    return create_sweep(path, create_arc(radius, 0, 360, segments + 1)[:-1], closed)


def create_ring(radius: float, tube_radius: float) -> Mesh:
    """Create a torus whose centre line lies in the plane y = 0."""
    circle = create_arc(radius, 0, 360, 17 if radius < 6 else 33)[:-1]
    return create_tube(np.insert(circle, 1, 0, axis=1), tube_radius, closed=True)
