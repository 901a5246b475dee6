"""Converts an entry's model file to the catalogue's conventions and limits."""

from dataclasses import dataclass

import numpy as np
import trimesh

from roomwright.catalog.importing.baking import Patch, bake_mesh, cluster_colors
from roomwright.catalog.importing.entries import Entry, EntryError
from roomwright.catalog.importing.meshes import create_creased_mesh, simplify_triangles
from roomwright.catalog.modeling import FloatArray, Material, Model, Part, fit_model
from roomwright.limits import MAX_ITEM_SIZE_CM

MAX_TRIANGLE_COUNT = 19_500
MAX_MATERIAL_COUNT = 16

_FILE_SUFFIXES = (".glb", ".obj")
_CENTIMETERS_PER_METER = 100
_MIN_SIZE_CM = 0.1
_MAX_STRETCH_RATIO = 1.1
_MAX_ROUNDING_CM = 1
_EDGES_PER_DIAGONAL = 45
_MATERIAL_COLOR_TOLERANCE = 0.05
_MIN_PART_TRIANGLE_COUNT = 200


@dataclass(frozen=True)
class ConvertedModel:
    model: Model
    # The original colour of the largest surface, which has become the primary material.
    color: str


def _load_patches(entry: Entry) -> list[Patch]:
    if entry.file.suffix.lower() not in _FILE_SUFFIXES:
        raise EntryError(f"file {entry.file.name!r} is not of type {' or '.join(_FILE_SUFFIXES)}")
    try:
        scene = trimesh.load_scene(entry.file, process=False)
        meshes = [
            mesh for mesh in scene.dump() if isinstance(mesh, trimesh.Trimesh) and mesh.area > 0
        ]
        return [
            patch for mesh in meshes for patch in bake_mesh(mesh, scene.scale / _EDGES_PER_DIAGONAL)
        ]
    # The parsers of models and images raise errors of any type for a damaged file.
    except Exception as error:
        raise EntryError(f"file {entry.file.name!r} cannot be read: {error}") from error


def _get_size(entry: Entry, extent: FloatArray) -> FloatArray:
    """Return the width, height and depth in centimetres of a model that spans `extent` metres."""
    declared = np.array((entry.width, entry.height, entry.depth), dtype=float)
    is_declared = ~np.isnan(declared)
    scale: float = _CENTIMETERS_PER_METER
    if is_declared.any():
        scale = declared[is_declared].max() / extent[is_declared].max()
    proportional = extent * scale
    size = np.where(is_declared, declared, proportional).clip(_MIN_SIZE_CM).round(1)
    tolerance = np.maximum(proportional * (_MAX_STRETCH_RATIO - 1), _MAX_ROUNDING_CM)
    if entry.keeps_proportions and (np.abs(size - proportional) > tolerance).any():
        raise EntryError(
            f"size {_format_size(size)} distorts the model,"
            f" whose proportions are {_format_size(proportional)}"
        )
    if size.max() > MAX_ITEM_SIZE_CM:
        raise EntryError(
            f"size {_format_size(size)} exceeds {MAX_ITEM_SIZE_CM} cm:"
            " state its width if the file is not in metres"
        )
    return size


def _format_size(size: FloatArray) -> str:
    width, height, depth = size
    return f"{width:.1f} x {depth:.1f} x {height:.1f} cm"


def _format_color(color: FloatArray) -> str:
    return "#" + bytes((color.clip(0, 1) * 255).round().astype(np.uint8)).hex().upper()


def _merge_patches(patches: list[Patch]) -> list[Patch]:
    """Merge patches of similar colour, and order them opaque first and largest first."""
    # Transparency counts as a fourth channel, far enough apart never to merge.
    colors = np.array([(*patch.color, 10 * patch.is_transparent) for patch in patches])
    areas = np.array([patch.area for patch in patches])
    indices, palette = cluster_colors(colors, areas, _MATERIAL_COLOR_TOLERANCE, MAX_MATERIAL_COUNT)
    merged = [
        Patch(
            np.concatenate(
                [patches[member].triangles for member in np.flatnonzero(indices == index)]
            ),
            color[:3],
            bool(color[3] > 5),
        )
        for index, color in enumerate(palette)
    ]
    return sorted(merged, key=lambda patch: (patch.is_transparent, -patch.area))


def _allocate_triangles(patches: list[Patch]) -> list[int]:
    """Share the triangle budget in proportion, after a minimum that keeps small parts whole."""
    counts = np.array([len(patch.triangles) for patch in patches])
    minimums = counts.clip(max=_MIN_PART_TRIANGLE_COUNT)
    ratio = min((MAX_TRIANGLE_COUNT - minimums.sum()) / max((counts - minimums).sum(), 1), 1)
    return [int(count) for count in minimums + (counts - minimums) * ratio]


def convert_model(entry: Entry) -> ConvertedModel:
    patches = _load_patches(entry)
    if not patches:
        raise EntryError(f"file {entry.file.name!r} has no surfaces")
    patches = _merge_patches(patches)
    rotation = np.reshape(entry.rotation, (3, 3))
    surfaces = [patch.triangles @ rotation.T for patch in patches]
    if np.linalg.det(rotation) < 0:
        surfaces = [triangles[:, ::-1] for triangles in surfaces]
    extent = np.ptp(np.concatenate(surfaces), axis=(0, 1))
    if not (np.isfinite(extent).all() and extent.all()):
        raise EntryError(f"file {entry.file.name!r} has no thickness along one axis")
    size = _get_size(entry, extent)

    parts: list[Part] = []
    for patch, surface, count in zip(patches, surfaces, _allocate_triangles(patches), strict=True):
        triangles = simplify_triangles(surface * size / extent, count)
        if len(triangles):
            color = _format_color(patch.color) if parts else None
            material = Material("glass" if patch.is_transparent else "paint", color)
            parts.append(Part(material, create_creased_mesh(triangles)))
    width, height, depth = size.tolist()
    model = fit_model(Model(tuple(parts)), width, depth, height)
    return ConvertedModel(model, _format_color(patches[0].color))
