"""Turns a fit into a model whose parts have the colours that they show in the photo."""

from collections import Counter
from dataclasses import dataclass

import cv2
import numpy as np

from roomwright.catalog.modeling import Material, Mesh, Model, ModelBuilder
from roomwright.catalog.modeling.mesh import normalize_vectors
from roomwright.photo_3d.reconstruction.arrays import Array
from roomwright.photo_3d.reconstruction.colors import (
    estimate_color,
    format_color,
    get_color_distance,
)
from roomwright.photo_3d.reconstruction.pose import SCALES
from roomwright.photo_3d.reconstruction.rasterizer import get_pixel_projection, rasterize_mesh
from roomwright.photo_3d.reconstruction.scoring import Fit
from roomwright.photo_3d.reconstruction.shape import Shape

# A photo shows what is behind or before these, not their own colour.
_UNCOLORED_KINDS = ("glass", "mirror")
_MIN_PIXEL_COUNT = 12
# A group leaves its material's colour if it covers this share of the piece and differs this much.
_MIN_ACCENT_SHARE = 0.03
_MIN_ACCENT_DISTANCE = 15
_SAME_COLOR_DISTANCE = 6
# Scales L, a and b of the main colour for parts that the photo does not show, such as feet.
_HIDDEN_PART_FACTORS = (0.5, 0.6, 0.6)


@dataclass(frozen=True)
class _Group:
    """Equal components of one material, such as four legs. They share a colour."""

    material: Material
    mesh: Mesh
    pixels: Array


def _label_groups(shape: Shape) -> Array:
    """Return each vertex's group index."""
    components = shape.component_indices
    count = components.max() + 1
    extents_cm = (
        np.array([np.ptp(shape.vertices[:, components == index], axis=1) for index in range(count)])
        * shape.unit_cm
    )
    # Heights tell most components apart, and are the same for those turned about the vertical.
    signatures = np.column_stack([extents_cm[:, 1], extents_cm[:, ::2].max(axis=1) / 3]).round()
    keys = np.column_stack([shape.material_indices, signatures[components]])
    return np.unique(keys, axis=0, return_inverse=True)[1].ravel()


def _list_groups(fit: Fit, lab: Array, mask: Array) -> list[_Group]:
    shape, size = fit.shape, (lab.shape[1], lab.shape[0])
    labels, vertices = _label_groups(shape), shape.deform_vertices(fit.pose)
    normals = normalize_vectors(shape.normals.T / np.exp(fit.pose[SCALES]))
    count = labels.max() + 1
    attributes = np.repeat((labels[:, None] + 1) / count, 3, axis=1)
    projection = get_pixel_projection(fit.pose, size)
    _, image, _ = rasterize_mesh(projection, vertices, shape.faces, attributes, size)
    # Pixels on the outline are mixed with the background.
    is_inner = cv2.erode(mask.astype(np.uint8), np.ones((2, 2), np.uint8))
    visible_labels = np.rint(image[..., 0] * count * is_inner) - 1
    groups = []
    for label in range(count):
        indices, faces = np.unique(
            shape.faces[labels[shape.faces[:, 0]] == label], return_inverse=True
        )
        mesh = Mesh(vertices.T[indices] * shape.unit_cm, normals[indices], faces.astype(np.int64))
        material = shape.materials[shape.material_indices[indices[0]]]
        groups.append(_Group(material, mesh, lab[visible_labels == label]))
    return groups


def _choose_colors(groups: list[_Group], main_color: Array, total_count: int) -> list[Array]:
    """Choose the colours of one material's groups."""
    pixels = np.concatenate([group.pixels for group in groups])
    if len(pixels) < _MIN_PIXEL_COUNT:
        return [main_color * _HIDDEN_PART_FACTORS] * len(groups)
    palette = [estimate_color(pixels)]
    colors = []
    for group in groups:
        color = (
            estimate_color(group.pixels) if len(group.pixels) >= _MIN_PIXEL_COUNT else palette[0]
        )
        distances = get_color_distance(np.array(palette), color)
        is_large = len(group.pixels) > _MIN_ACCENT_SHARE * total_count
        if is_large and distances.min() > _MIN_ACCENT_DISTANCE:
            palette.append(color)
            colors.append(color)
        else:
            colors.append(palette[distances.argmin()])
    return colors


def color_fit(fit: Fit, lab: Array, mask: Array) -> tuple[Model, str]:
    """Return the deformed model in centimetres, and the colour of its primary material.

    The primary material is the one that covers most of the piece in the photo.
    """
    groups = sorted(_list_groups(fit, lab, mask), key=lambda group: -len(group.pixels))
    main_color = estimate_color(lab[mask])
    total_count = sum(len(group.pixels) for group in groups)
    builder = ModelBuilder()
    colored: list[tuple[_Group, Array]] = []
    for material in fit.shape.materials:
        members = [group for group in groups if group.material == material]
        if material.kind in _UNCOLORED_KINDS:
            builder.add(material, *(group.mesh for group in members))
        else:
            colored += zip(members, _choose_colors(members, main_color, total_count), strict=True)
    pixel_counts: Counter[str] = Counter()
    for group, color in colored:
        pixel_counts[format_color(color)] += len(group.pixels)
    primary_group, primary_color = max(
        colored, key=lambda pair: pixel_counts[format_color(pair[1])]
    )
    for group, color in colored:
        kind = group.material.kind
        is_primary = (
            kind == primary_group.material.kind
            and get_color_distance(color, primary_color) < _SAME_COLOR_DISTANCE
        )
        builder.add(Material(kind, None if is_primary else format_color(color)), group.mesh)
    return builder.build(), format_color(primary_color)
