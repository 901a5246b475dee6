"""A mesh with its look, and the ways of laying a pattern on it. Lengths are in metres, Y up."""

from dataclasses import dataclass, field, replace
from typing import Literal

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from roomwright.catalog.modeling import FloatArray, Mesh
from roomwright.catalog.modeling.mesh import IndexArray, get_face_normals, normalize_vectors
from roomwright.rendering.engine.materials import MaterialName

METERS_PER_CM = 0.01

# The two axes of the plane that is perpendicular to each axis.
_PLANE_AXES = np.array([(2, 1), (0, 2), (0, 1)])


@dataclass(frozen=True, eq=False)
class Surface:
    """`color` and `emission` are linear RGB, for the whole surface or for each vertex."""

    mesh: Mesh
    uvs: FloatArray
    material: MaterialName
    color: FloatArray
    emission: FloatArray = field(default_factory=lambda: np.zeros(3))
    # What the surface gives to the room, which can be more than the camera sees of it.
    indirect_emission: FloatArray = field(default_factory=lambda: np.zeros(3))
    # Only the camera sees a `primary` surface, so it casts no shadow.
    visibility: Literal["all", "primary"] = "all"


def create_flat_mesh(triangles: FloatArray) -> Mesh:
    """Create a mesh from corners indexed by triangle, corner and axis, without empty triangles."""
    vertices = triangles.reshape(-1, 3)
    normals = get_face_normals(vertices, np.arange(len(vertices)).reshape(-1, 3))
    has_area = np.abs(normals).sum(axis=1) > 1e-9
    vertices = triangles[has_area].reshape(-1, 3)
    normals = np.repeat(normalize_vectors(normals[has_area]), 3, axis=0)
    return Mesh(vertices, normals, np.arange(len(vertices)).reshape(-1, 3))


def subdivide_surface(surface: Surface) -> Surface:
    """Split each triangle in four, so that a value on its vertices can vary across it."""
    corners = surface.mesh.faces

    def add_midpoints(values: FloatArray) -> FloatArray:
        midpoints = (values[corners] + values[np.roll(corners, -1, axis=1)]) / 2
        return np.concatenate([values, midpoints.reshape(-1, values.shape[1])])

    middles = len(surface.uvs) + np.arange(corners.size).reshape(-1, 3)
    outer_faces = np.stack([corners, middles, np.roll(middles, 1, axis=1)], axis=-1).reshape(-1, 3)
    mesh = Mesh(
        add_midpoints(surface.mesh.vertices),
        normalize_vectors(add_midpoints(surface.mesh.normals)),
        np.concatenate([outer_faces, middles]),
    )
    return replace(surface, mesh=mesh, uvs=add_midpoints(surface.uvs))


def map_building(mesh: Mesh, rotation_deg: float) -> FloatArray:
    """Return the UVs of a flat mesh: level along walls, and turned by `rotation_deg` on floors."""
    x, y, z = mesh.vertices.T
    normal_x, normal_y, normal_z = mesh.normals.T
    on_walls = np.stack([x * normal_z - z * normal_x, y], axis=1)
    on_floors = mesh.rotate_y(rotation_deg).vertices[:, [0, 2]]
    return np.where(np.abs(normal_y[:, None]) > 0.5, on_floors, on_walls)


def label_pieces(mesh: Mesh) -> IndexArray:
    """Return for each vertex the index of its connected piece, such as a leg or a bulb."""
    starts, ends = mesh.faces[:, :2].ravel(), mesh.faces[:, 1:].ravel()
    count = len(mesh.vertices)
    edges = coo_array((np.ones(len(starts), dtype=bool), (starts, ends)), shape=(count, count))
    return np.asarray(connected_components(edges, directed=False)[1], dtype=np.int64)


def get_piece_bounds(mesh: Mesh, labels: IndexArray) -> tuple[FloatArray, FloatArray]:
    order = np.argsort(labels, kind="stable")
    starts = np.flatnonzero(np.diff(labels[order], prepend=-1))
    vertices = mesh.vertices[order]
    return np.minimum.reduceat(vertices, starts), np.maximum.reduceat(vertices, starts)


def map_pieces(mesh: Mesh) -> tuple[Mesh, FloatArray]:
    """Project a pattern on each side of each piece, with u along its length, as grain runs.

    Returns the mesh with its vertices split between sides, and their UVs.
    """
    labels = label_pieces(mesh)
    minimum, maximum = get_piece_bounds(mesh, labels)
    face_axes = np.abs(get_face_normals(mesh.vertices, mesh.faces)).argmax(axis=1)
    keys, corners = np.unique((3 * mesh.faces + face_axes[:, None]).ravel(), return_inverse=True)
    indices, axes = keys // 3, _PLANE_AXES[keys % 3]
    uvs = np.take_along_axis(mesh.vertices[indices], axes, axis=1)
    extents = np.take_along_axis((maximum - minimum)[labels[indices]], axes, axis=1)
    uvs = np.where(extents[:, :1] >= extents[:, 1:], uvs, uvs[:, ::-1])
    offsets = np.random.default_rng(0).random((len(minimum), 2))
    split_mesh = Mesh(mesh.vertices[indices], mesh.normals[indices], corners.reshape(-1, 3))
    return split_mesh, uvs + offsets[labels[indices]]
