"""Replaces textures and vertex colours with a few plain colours, which a phone can display."""

from dataclasses import dataclass

import numpy as np
import trimesh
from numpy.typing import NDArray
from PIL import Image
from trimesh.visual import ColorVisuals, TextureVisuals
from trimesh.visual.material import PBRMaterial, SimpleMaterial

from roomwright.catalog.modeling.materials import encode_srgb
from roomwright.catalog.modeling.mesh import FloatArray, get_face_normals

_DEFAULT_COLOR = (0.85, 0.85, 0.85, 1)
_TEXTURE_SIZE = 48
_MAX_SUBDIVIDED_FACE_COUNT = 5_000
_MAX_COLORS_PER_TEXTURE = 5
# An RGB distance, in channels from 0 to 1. Grain and weave vary by less, and become one colour.
_TEXTURE_COLOR_TOLERANCE = 0.27
_OPAQUE_ALPHA = 0.9


@dataclass(frozen=True)
class Patch:
    """Triangles of shape (count, 3, 3) that share an sRGB colour."""

    triangles: FloatArray
    color: FloatArray
    is_transparent: bool = False

    @property
    def area(self) -> float:
        return float(get_triangle_areas(self.triangles).sum())


def get_triangle_areas(triangles: FloatArray) -> FloatArray:
    corners = triangles[..., :3].reshape(-1, 3)
    normals = get_face_normals(corners, np.arange(len(corners)).reshape(-1, 3))
    return np.asarray(np.linalg.norm(normals, axis=1) / 2)


def cluster_colors(
    colors: FloatArray, weights: FloatArray, tolerance: float, max_count: int
) -> tuple[NDArray[np.intp], FloatArray]:
    """Return each colour's palette index, and the palette. Colours within `tolerance` merge."""
    seeds = colors[[weights.argmax()]]
    while True:
        distances = np.linalg.norm(colors[:, None] - seeds, axis=2)
        nearest = distances.min(axis=1)
        errors = np.where(nearest > tolerance, nearest * np.sqrt(weights), 0)
        if len(seeds) == max_count or not errors.any():
            break
        seeds = np.vstack([seeds, colors[errors.argmax()]])
    indices = distances.argmin(axis=1)
    palette = [
        np.average(colors[indices == index], axis=0, weights=weights[indices == index] + 1e-12)
        for index in range(len(seeds))
    ]
    return indices, np.array(palette)


def _subdivide_triangles(triangles: FloatArray, max_edge_length: float) -> FloatArray:
    """Halve the longest edge of large triangles. Corners hold x, y, z, u and v."""
    while True:
        edges = np.linalg.norm(np.roll(triangles, -1, axis=1)[..., :3] - triangles[..., :3], axis=2)
        is_large = edges.max(axis=1) > max_edge_length
        if not is_large.any() or len(triangles) + is_large.sum() > _MAX_SUBDIVIDED_FACE_COUNT:
            return triangles
        order = (edges[is_large].argmax(axis=1)[:, None] + np.arange(3)) % 3
        start, end, apex = np.take_along_axis(triangles[is_large], order[..., None], 1).swapaxes(
            0, 1
        )
        middle = (start + end) / 2
        halves = (np.stack(half, axis=1) for half in ((start, middle, apex), (middle, end, apex)))
        triangles = np.concatenate([triangles[~is_large], *halves])


def _sample_texture(image: Image.Image, uv: FloatArray) -> FloatArray:
    size = (_TEXTURE_SIZE, _TEXTURE_SIZE)
    texels = np.asarray(image.convert("RGBA").resize(size, Image.Resampling.BOX)) / 255
    columns, rows = np.floor(np.nan_to_num(uv) * _TEXTURE_SIZE).astype(int).T % _TEXTURE_SIZE
    return np.asarray(texels[::-1][rows, columns])


def _split_by_color(triangles: FloatArray, colors: FloatArray) -> list[Patch]:
    areas = get_triangle_areas(triangles)
    indices, palette = cluster_colors(
        colors, areas, _TEXTURE_COLOR_TOLERANCE, _MAX_COLORS_PER_TEXTURE
    )
    return [Patch(triangles[indices == index], color) for index, color in enumerate(palette)]


def _get_base_color(visual: TextureVisuals) -> tuple[FloatArray, Image.Image | None]:
    """Return a material's sRGB colour with alpha, and the texture that it multiplies."""
    material = visual.material
    if isinstance(material, PBRMaterial):
        factor = np.ones(4) if material.baseColorFactor is None else material.baseColorFactor / 255
        alpha = factor[3] if material.alphaMode == "BLEND" else 1
        return np.append(encode_srgb(factor[:3]), alpha), material.baseColorTexture
    if isinstance(material, SimpleMaterial) and "kd" in material.kwargs:
        # In an OBJ file a texture replaces the diffuse colour.
        is_textured = material.image is not None and visual.uv is not None
        color = np.ones(3) if is_textured else material.diffuse[:3] / 255
        return np.append(color, float(np.ravel(material.kwargs.get("d", 1))[0])), material.image
    return np.array(_DEFAULT_COLOR), None


def bake_mesh(mesh: trimesh.Trimesh, max_edge_length: float) -> list[Patch]:
    """Split `mesh` into patches of one colour, subdividing it where a texture has a pattern."""
    triangles, visual = np.array(mesh.triangles), mesh.visual
    if isinstance(visual, ColorVisuals) and visual.defined:
        return _split_by_color(triangles, encode_srgb(visual.face_colors[:, :3] / 255))
    if not isinstance(visual, TextureVisuals):
        return [Patch(triangles, np.array(_DEFAULT_COLOR[:3]))]
    color, texture = _get_base_color(visual)
    if texture is None or visual.uv is None:
        return [Patch(triangles, color[:3], bool(color[3] < _OPAQUE_ALPHA))]
    fine = _subdivide_triangles(
        np.concatenate([triangles, visual.uv[mesh.faces]], axis=2), max_edge_length
    )
    texels = _sample_texture(texture, fine[..., 3:].mean(axis=1))
    # Cut-outs, such as the space around a leaf, become holes.
    is_solid = texels[:, 3] >= texels[:, 3].max() / 2
    patches = _split_by_color(fine[is_solid, :, :3], texels[is_solid, :3] * color[:3])
    if len(patches) == 1 and is_solid.all():
        return [Patch(triangles, patches[0].color, bool(color[3] < _OPAQUE_ALPHA))]
    return patches
