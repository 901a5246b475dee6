"""Switches a lamp on: glowing bulbs and shades, and the point lights that stand for them."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from roomwright.catalog.modeling import FloatArray, Mesh, merge_meshes
from roomwright.rendering.engine.furniture import get_center
from roomwright.rendering.engine.lighting import LAMP_COLOR, Lighting
from roomwright.rendering.engine.surface import (
    METERS_PER_CM,
    Surface,
    get_piece_bounds,
    label_pieces,
    subdivide_surface,
)
from roomwright.rendering.scene_input import RenderItem

_INTENSITIES_BY_CATEGORY = {
    "pendant-lights": 2.2,
    "chandeliers": 2.6,
    "flush-mount-lights": 2.2,
    "floor-lamps": 1.2,
    "table-lamps": 0.45,
    "wall-lights": 0.35,
    "vanity-lights": 0.4,
}
_MAX_BULB_COUNT = 3
# A thinner glowing piece is the diffuser on top of a shade.
_MIN_BULB_HEIGHT = 0.015
_BULB_RADIANCE = 7
_SHADE_RADIANCE = 3.3
_SHADE_REFLECTANCE = 0.6
_MAX_COARSE_FACE_COUNT = 2_000
# The light that a shade passes to the room at night, over the radiance that the camera sees.
_SHADE_TRANSMISSION_GAIN = 0.9
# A bulb's holder lies within this distance of its axis, and would block half of a point light.
_HOLDER_RADIUS = 0.035
# A point light any nearer to a ceiling burns a spot into it.
_FLUSH_LIGHT_DROP = 0.25


@dataclass(frozen=True, eq=False)
class Light:
    position: FloatArray
    intensity: FloatArray


def is_lamp(item: RenderItem) -> bool:
    return item.category in _INTENSITIES_BY_CATEGORY


def _find_bulbs(item: RenderItem, surfaces: Sequence[Surface]) -> FloatArray:
    """Return the positions of the lights. A model with no glowing part gets one near its top."""
    if item.category == "flush-mount-lights":
        return get_center(item)[None] - (0, _FLUSH_LIGHT_DROP, 0)
    meshes = [surface.mesh for surface in surfaces if surface.emission.any()]
    if meshes:
        # Texture seams have split the vertices, so pieces are found by position.
        mesh = merge_meshes(meshes)
        vertices, indices = np.unique(mesh.vertices, axis=0, return_inverse=True)
        welded = Mesh(vertices, vertices, indices.ravel()[mesh.faces])
        minimum, maximum = get_piece_bounds(welded, label_pieces(welded))
        centers = ((minimum + maximum) / 2)[(maximum - minimum)[:, 1] > _MIN_BULB_HEIGHT]
        if len(centers) > 0:
            return centers if len(centers) <= _MAX_BULB_COUNT else centers.mean(axis=0)[None]
    return get_center(item)[None] + (0, 0.35 * item.height_cm * METERS_PER_CM, 0)


def _light_shade(surface: Surface, bulbs: FloatArray, level: float) -> Surface:
    """Make a cloth shade glow, most brightly and least orange where it is nearest to the bulb."""
    shade = (
        subdivide_surface(surface) if len(surface.mesh.faces) < _MAX_COARSE_FACE_COUNT else surface
    )
    distances = np.linalg.norm(shade.mesh.vertices[:, None] - bulbs, axis=2).min(axis=1)[:, None]
    falloff = (np.percentile(distances, 25) / np.maximum(distances, 0.01)).clip(0, 1.05) ** 5
    emission = _SHADE_RADIANCE * falloff * LAMP_COLOR ** (1.4 - 0.75 * falloff)
    indirect_emission = _SHADE_TRANSMISSION_GAIN * level * emission
    return replace(
        shade,
        color=_SHADE_REFLECTANCE * shade.color,
        emission=emission * shade.color,
        indirect_emission=indirect_emission * shade.color,
    )


def _light_surface(surface: Surface, bulbs: FloatArray, level: float) -> list[Surface]:
    if surface.emission.any():
        emission = _BULB_RADIANCE * level**0.5 * LAMP_COLOR
        return [replace(surface, emission=emission, visibility="primary")]
    if surface.material == "fabric":
        surface = _light_shade(surface, bulbs, level)
    offsets = surface.mesh.vertices[:, None] - bulbs
    is_on_axis = np.linalg.norm(offsets[..., [0, 2]], axis=2) < _HOLDER_RADIUS
    is_near = (is_on_axis & (np.abs(offsets[..., 1]) < 0.3)).any(axis=1)
    faces = surface.mesh.faces
    is_holder = is_near[faces].all(axis=1)
    return [
        replace(surface, mesh=replace(surface.mesh, faces=faces[~is_holder])),
        replace(surface, mesh=replace(surface.mesh, faces=faces[is_holder]), visibility="primary"),
    ]


def switch_on_lamp(
    item: RenderItem, surfaces: Sequence[Surface], lighting: Lighting
) -> tuple[list[Surface], list[Light]]:
    bulbs = _find_bulbs(item, surfaces)
    total_intensity = _INTENSITIES_BY_CATEGORY[item.category or ""] * lighting.lamp_level
    lights = [Light(bulb, total_intensity / len(bulbs) * LAMP_COLOR) for bulb in bulbs]
    lit_surfaces = [
        piece
        for surface in surfaces
        for piece in _light_surface(surface, bulbs, lighting.lamp_level)
    ]
    return lit_surfaces, lights
