"""Rasterizes meshes with OpenCV's depth buffer."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.edges import get_edge_field
from roomwright.photo_3d.reconstruction.pose import PERSPECTIVE, get_projections, get_rotations
from roomwright.photo_3d.reconstruction.shape import Shape

_NEAR_DEPTH, _FAR_DEPTH = 0.02, 20
_SETTINGS = cv2.TriangleRasterizeSettings()
_SETTINGS.setCullingMode(cv2.RASTERIZE_CULLING_NONE)
_SETTINGS.setShadingType(cv2.RASTERIZE_SHADING_SHADED)
# OpenCV interpolates attributes from 0 to 1 only.
_MAX_MATERIAL_COUNT = 16
# The gradient per pixel, in units of the normal, at which a model's edge has half strength.
_EDGE_SATURATION = 0.25
# Converts a step in depth, in model space, to an equally strong step in the normal.
_DEPTH_EDGE_WEIGHT = 6
_KEY_EDGE_WEIGHT = 3 * _MAX_MATERIAL_COUNT
# Its multiples modulo 1 are far apart for neighbouring integers.
_GOLDEN_FRACTION = 0.618


def rasterize_mesh(
    projection: Array, vertices: Array, faces: Array, attributes: Array, size: tuple[int, int]
) -> tuple[Array, Array, Array]:
    """Return the mask, the interpolated (n, 3) `attributes` and the depth, at (width, height).

    `projection` maps (3, n) `vertices` to homogeneous pixels, with w near 1 as the depth.
    """
    width, height = size
    # With a field of view of 90 degrees, OpenCV's focal length is half the height.
    to_camera = np.array([(2, 0, -width), (0, -2, height), (0, 0, -height)]) / height @ projection
    points = np.ascontiguousarray((to_camera[:, :3] @ vertices + to_camera[:, 3:]).T, np.float32)
    image, depth = cv2.triangleRasterize(
        points,
        faces.astype(np.int32, copy=False),
        np.ascontiguousarray(attributes, np.float32),
        np.zeros((height, width, 3), np.float32),
        np.full((height, width), _FAR_DEPTH, np.float32),
        np.eye(4),
        math.pi / 2,
        _NEAR_DEPTH,
        _FAR_DEPTH,
        _SETTINGS,
    )
    return depth < _FAR_DEPTH / 2, image, depth


@dataclass(frozen=True)
class Rendering:
    mask: Array
    # The normal's x and y in camera space, and a surface key, each mapped to 0..1.
    attributes: Array
    depth: Array
    # Maps deformed model space to homogeneous pixels.
    projection: Array
    perspective: float

    def get_material_indices(self, pixels: tuple[Array, Array]) -> Array:
        return (self.attributes[..., 2][pixels] * _MAX_MATERIAL_COUNT).astype(np.intp)

    def get_edge_field(self) -> Array:
        """Return the outline, creases and occlusion edges, in the form of a photo's edges."""
        outside = (~self.mask).astype(np.float32)
        distance = np.minimum(self.depth, 2) * np.float32(_DEPTH_EDGE_WEIGHT / self.perspective)
        normal_x, normal_y, keys = cv2.split(self.attributes)
        channels = [2 * normal_x, 2 * normal_y, _KEY_EDGE_WEIGHT * keys, distance + 4 * outside]
        return get_edge_field(cv2.merge(channels), _EDGE_SATURATION)

    def unproject_pixels(self, columns: Array, rows: Array) -> Array:
        """Return the (3, n) points of deformed model space that the pixels show."""
        pixels = np.array([columns + 0.5, rows + 0.5, np.ones(len(rows))])
        homogeneous = pixels * self.depth[rows, columns] - self.projection[:, 3:]
        return np.asarray(np.linalg.inv(self.projection[:, :3]) @ homogeneous)


def get_pixel_projection(pose: Array, size: tuple[int, int]) -> Array:
    pixels_per_unit = math.sqrt(size[0] * size[1])
    return np.asarray(
        np.diag((pixels_per_unit, pixels_per_unit, 1)) @ get_projections(pose[None])[0]
    )


def render_shape(
    shape: Shape, pose: Array, size: tuple[int, int], projection: Array | None = None
) -> Rendering:
    """Render at (width, height). `projection` replaces the pose's own."""
    if projection is None:
        projection = get_pixel_projection(pose, size)
    attributes = np.empty((len(shape.material_indices), 3), np.float32)
    attributes[:, :2] = (get_rotations(pose[None])[0, :2] @ shape.normals).T / 2 + 0.5
    # A key is the material's index plus a fraction that varies by component, so that the joint
    # of two doors or cushions is an edge even where its gap is narrower than a pixel.
    fractions = 0.1 + 0.6 * (shape.component_indices * _GOLDEN_FRACTION % 1)
    attributes[:, 2] = (shape.material_indices + fractions) / _MAX_MATERIAL_COUNT
    buffers = rasterize_mesh(projection, shape.deform_vertices(pose), shape.faces, attributes, size)
    return Rendering(*buffers, projection, pose[PERSPECTIVE])
