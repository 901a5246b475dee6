"""An immutable triangle mesh in centimetres: x to the right, y up, z to the front."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]
IndexArray = NDArray[np.int64]


@dataclass(frozen=True, eq=False)
class Mesh:
    vertices: FloatArray
    normals: FloatArray
    faces: IndexArray

    @property
    def bounds(self) -> FloatArray:
        """The minimum and the maximum corner."""
        return np.array([self.vertices.min(axis=0), self.vertices.max(axis=0)])

    def translate(self, x: float = 0, y: float = 0, z: float = 0) -> "Mesh":
        return Mesh(self.vertices + np.array((x, y, z)), self.normals, self.faces)

    def rotate(self, matrix: FloatArray) -> "Mesh":
        return Mesh(self.vertices @ matrix.T, self.normals @ matrix.T, self.faces)

    def rotate_x(self, degrees: float) -> "Mesh":
        return self.rotate(_create_rotation(1, 2, degrees))

    def rotate_y(self, degrees: float) -> "Mesh":
        return self.rotate(_create_rotation(2, 0, degrees))

    def rotate_z(self, degrees: float) -> "Mesh":
        return self.rotate(_create_rotation(0, 1, degrees))

    def scale(self, x: float = 1, y: float = 1, z: float = 1) -> "Mesh":
        factors = np.array((x, y, z), dtype=float)
        faces = self.faces if x * y * z > 0 else self.faces[:, ::-1]
        return Mesh(self.vertices * factors, normalize_vectors(self.normals / factors), faces)

    def mirror_x(self) -> "Mesh":
        return self.scale(x=-1)

    def mirror_z(self) -> "Mesh":
        return self.scale(z=-1)


def _create_rotation(from_axis: int, to_axis: int, degrees: float) -> FloatArray:
    cosine, sine = math.cos(math.radians(degrees)), math.sin(math.radians(degrees))
    matrix = np.eye(3)
    matrix[from_axis, from_axis] = matrix[to_axis, to_axis] = cosine
    matrix[to_axis, from_axis], matrix[from_axis, to_axis] = sine, -sine
    return matrix


def normalize_vectors(vectors: FloatArray) -> FloatArray:
    lengths: FloatArray = np.sqrt((vectors * vectors).sum(axis=-1, keepdims=True))
    return vectors / np.maximum(lengths, 1e-12)


def get_face_normals(vertices: FloatArray, faces: IndexArray) -> FloatArray:
    """Return each face's normal, with a length of twice the face's area."""
    first, second, third = vertices[faces.T]
    return np.asarray(np.cross(second - first, third - first), dtype=float)


def create_smooth_mesh(vertices: FloatArray, faces: IndexArray) -> Mesh:
    """Create a mesh with area-weighted normals, without degenerate faces or unused vertices."""
    face_normals = get_face_normals(vertices, faces)
    has_area = np.abs(face_normals).sum(axis=1) > 1e-9
    used_indices, corner_indices = np.unique(faces[has_area].ravel(), return_inverse=True)
    normals = np.zeros((len(used_indices), 3))
    np.add.at(normals, corner_indices, np.repeat(face_normals[has_area], 3, axis=0))
    # Opposed faces can cancel out, and glTF requires unit normals.
    normals[np.abs(normals).sum(axis=1) < 1e-10] = (0, 1, 0)
    return Mesh(vertices[used_indices], normalize_vectors(normals), corner_indices.reshape(-1, 3))


def create_grid_faces(row_count: int, column_count: int, is_wrapped: bool = True) -> IndexArray:
    """Triangulate a row-major vertex grid; `is_wrapped` joins the last column to the first."""
    indices = np.arange(row_count * column_count).reshape(row_count, column_count)
    if is_wrapped:
        indices = np.hstack([indices, indices[:, :1]])
    origin, across = indices[:-1, :-1], indices[:-1, 1:]
    above, diagonal = indices[1:, :-1], indices[1:, 1:]
    return np.stack([origin, across, diagonal, origin, diagonal, above], axis=-1).reshape(-1, 3)


def merge_meshes(meshes: Iterable[Mesh]) -> Mesh:
    sources = list(meshes)
    offsets = np.cumsum([0, *(len(mesh.vertices) for mesh in sources[:-1])])
    return Mesh(
        np.concatenate([mesh.vertices for mesh in sources]),
        np.concatenate([mesh.normals for mesh in sources]),
        np.concatenate([mesh.faces + start for mesh, start in zip(sources, offsets, strict=True)]),
    )


def pair_x(mesh: Mesh) -> Mesh:
    return merge_meshes([mesh, mesh.mirror_x()])


def pair_z(mesh: Mesh) -> Mesh:
    return merge_meshes([mesh, mesh.mirror_z()])


def repeat_radially(mesh: Mesh, count: int, start_degrees: float = 0) -> Mesh:
    return merge_meshes(mesh.rotate_y(start_degrees + 360 * step / count) for step in range(count))
