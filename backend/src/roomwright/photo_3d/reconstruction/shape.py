"""A design's model as one mesh in model space, ready to be deformed and rasterized."""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components

from roomwright.catalog.families import Size, build_model
from roomwright.catalog.modeling import Material, Mesh, fit_model, merge_meshes
from roomwright.catalog.modeling.mesh import normalize_vectors
from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.designs import Design
from roomwright.photo_3d.reconstruction.pose import (
    SCALES,
    THICKNESS,
    PosePrior,
    create_pose_prior,
    deform_points,
)

# The generators are valid within these multiples of a design's width and depth.
_REBUILD_FACTOR_RANGE = (0.75, 1.4)
# No generator has this parameter: an office chair's star base stands at any angle to its seat.
_SWIVEL_PARAMETER = "swivel_degrees"
_SWIVEL_BASE_HEIGHT_CM = 25


@dataclass(frozen=True, eq=False)
class Shape:
    design: Design
    prior: PosePrior
    # (3, vertex count) each.
    vertices: Array
    normals: Array
    # The horizontal direction in which a vertex moves when members get thicker.
    thickness_directions: Array
    faces: Array
    # Per vertex: the index into `materials`, and that of its connected component, such as a leg.
    material_indices: Array
    component_indices: Array
    materials: tuple[Material, ...]

    @property
    def unit_cm(self) -> float:
        return float(np.linalg.norm(self.design.size))

    @property
    def height(self) -> float:
        return self.design.size.height / self.unit_cm

    def deform_vertices(self, pose: Array) -> Array:
        thickened = self.vertices + pose[THICKNESS] * self.thickness_directions
        return np.asarray(deform_points(thickened, self.height, pose[None])[0])


def _get_build_size(design: Design, pose: Array) -> Size:
    width_scale, height_scale, depth_scale = np.exp(pose[SCALES])
    factors = np.clip(np.array((width_scale, depth_scale)) / height_scale, *_REBUILD_FACTOR_RANGE)
    width, depth = (factors * design.size[:2]).tolist()
    return Size(width, depth, design.size.height)


def _label_components(faces: Array, position_indices: Array) -> Array:
    corners = position_indices[faces]
    links = (corners[:, :2].ravel(), corners[:, 1:].ravel())
    graph = coo_array((np.ones(len(links[0])), links), shape=(position_indices.max() + 1,) * 2)
    return np.asarray(connected_components(graph, directed=False)[1][position_indices])


def _swivel_base(mesh: Mesh, component_indices: Array, degrees: float) -> Mesh:
    """Turn the components near the floor about their common vertical axis."""
    is_raised = mesh.vertices[:, 1] > mesh.bounds[0, 1] + _SWIVEL_BASE_HEIGHT_CM
    is_base = ~np.isin(component_indices, component_indices[is_raised])[:, None]
    axis = mesh.vertices.mean(axis=0, where=is_base)
    turned = mesh.translate(*-axis).rotate_y(degrees).translate(*axis)
    vertices = np.where(is_base, turned.vertices, mesh.vertices)
    return Mesh(vertices, np.where(is_base, turned.normals, mesh.normals), mesh.faces)


def build_shape(design: Design, pose: Array | None = None) -> Shape:
    """Build `design`, in the proportions of `pose` if given.

    The mesh is then scaled back to the design's size, so a pose means the same for every build,
    and the pose's scales restore legs and arms to their undistorted section.
    """
    size = design.size if pose is None else _get_build_size(design, pose)
    parameters = design.parameters | size._asdict()
    swivel_degrees = float(parameters.pop(_SWIVEL_PARAMETER, 0))
    model = fit_model(build_model(design.family, parameters), *design.size)
    mesh = merge_meshes(part.mesh for part in model.parts).translate(y=-design.size.height / 2)
    # Coincident vertices must move together, or the surface opens along its creases.
    keys = (mesh.vertices * 100).round().astype(np.int64) @ (1, 2**20, 2**40)
    position_indices = np.unique(keys, return_inverse=True)[1]
    component_indices = _label_components(mesh.faces, position_indices)
    if swivel_degrees:
        mesh = _swivel_base(mesh, component_indices, swivel_degrees)
    normal_sums = np.array(
        [np.bincount(position_indices, axis) for axis in mesh.normals.T], float
    ).T
    directions = normalize_vectors(normal_sums)[position_indices] * (1, 0, 1)
    vertex_counts = [len(part.mesh.vertices) for part in model.parts]
    return Shape(
        design=design,
        prior=create_pose_prior(design.prior),
        vertices=np.ascontiguousarray(mesh.vertices.T / np.linalg.norm(design.size)),
        normals=np.ascontiguousarray(mesh.normals.T),
        thickness_directions=np.ascontiguousarray(directions.T),
        faces=mesh.faces.astype(np.int32),
        material_indices=np.repeat(np.arange(len(model.parts)), vertex_counts),
        component_indices=component_indices,
        materials=tuple(part.material for part in model.parts),
    )
