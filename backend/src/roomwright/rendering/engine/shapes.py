"""Turns surfaces into Mitsuba shapes.

Each surface is there twice. The camera sees it with its texture, relief and gloss, and all later
bounces meet a plain diffuse copy, which is much cheaper to shade. Every scene holds the same five
shapes, so that LLVM compiles one kernel for all of them.
"""

from collections.abc import Callable, Mapping, Sequence
from typing import Any

import numpy as np

from roomwright.catalog.modeling import FloatArray, merge_meshes
from roomwright.catalog.modeling.tracing import Plugin, create_shape, describe_attribute
from roomwright.rendering.engine.atlas import (
    NORMAL_EXPRESSION,
    UNPACK_EXPRESSION,
    Atlas,
    create_atlas,
    describe_math,
)
from roomwright.rendering.engine.materials import MATERIALS
from roomwright.rendering.engine.surface import Surface, create_flat_mesh

# Returns a vertex attribute's three values, for a whole surface or for each of its vertices.
_Getter = Callable[[Surface], FloatArray]

# No real paint or cloth reflects less, or more.
_ALBEDO_RANGE = (0.012, 0.86)
# Grain and mottling darken blue most, as they do in wood and clay. Joints are a warm grey.
_COLOR_EXPRESSION = (
    UNPACK_EXPRESSION
    + "min(lerp(in[1] * pow(tmp[1], rgb(0.9, 1, 1.15)), rgb(0.44, 0.41, 0.37), tmp[2]), 0.92)"
)
# Dark grain and joints are rougher than the rest.
_ROUGHNESS_EXPRESSION = UNPACK_EXPRESSION + "clip(in[1].r * (1.5 - 0.5 * tmp[1] + tmp[2]), 0.05, 1)"
# Fills a shape that the scene has no surface for.
_PLACEHOLDER = Surface(
    create_flat_mesh(np.eye(3)[None] * 0.001 - (0, 1, 0)), np.eye(3)[:, :2], "matte", np.zeros(3)
)
_GLOW: Plugin = {"type": "area", "radiance": describe_attribute("emission"), "sampling_weight": 0}
_GLASS: Plugin = {"type": "thindielectric", "int_ior": 1.3}
# A perfect mirror would show windows as black, since only secondary rays see the sky. Its
# reflectance makes up for the bounce that the reflection uses.
_MIRROR: Plugin = {"type": "roughconductor", "alpha": 0.002, "specular_reflectance": 1.15}


def _describe_two_sided(bsdf: Plugin) -> Plugin:
    return {"type": "twosided", "surface": bsdf}


def _get_color(surface: Surface) -> FloatArray:
    return surface.color.clip(*_ALBEDO_RANGE)


def _get_uvs(surface: Surface) -> FloatArray:
    angle = np.radians(MATERIALS[surface.material].rotation_deg)
    cosine, sine = np.cos(angle), np.sin(angle)
    rotation: FloatArray = np.array([[cosine, -sine], [sine, cosine]])
    return surface.uvs @ rotation


def _merge_surfaces(
    surfaces: Sequence[Surface],
    properties: Mapping[str, Any],
    getters: Mapping[str, _Getter],
    has_uvs: bool = False,
) -> Any:
    sources = surfaces or [_PLACEHOLDER]
    attributes = {
        name: np.concatenate(
            [np.broadcast_to(get_values(s), s.mesh.vertices.shape) for s in sources],
            dtype=np.float32,
        )
        for name, get_values in getters.items()
    }
    uvs = np.concatenate([_get_uvs(surface) for surface in sources]) if has_uvs else None
    return create_shape(merge_meshes(s.mesh for s in sources), properties, attributes, uvs)


def _create_textured_shape(surfaces: Sequence[Surface], atlas: Atlas, bsdf: Plugin) -> Any:
    def get_repeat(surface: Surface) -> FloatArray:
        region = atlas.regions[MATERIALS[surface.material].create_pattern]
        return np.insert(_get_uvs(surface) / region.size, 2, region.first_block, axis=1)

    def get_size(surface: Surface) -> FloatArray:
        region = atlas.regions[MATERIALS[surface.material].create_pattern]
        return np.array((region.column_count, region.row_count, 1))

    def get_gloss(surface: Surface) -> FloatArray:
        material = MATERIALS[surface.material]
        return np.array((material.roughness or 1, material.metallic, 0))

    normal = describe_math(NORMAL_EXPRESSION, atlas.texture)
    relief = {"type": "normalmap", "normalmap": normal, "surface": bsdf}
    properties = {"visibility": "primary", "bsdf": _describe_two_sided(relief), "emitter": _GLOW}
    getters: dict[str, _Getter] = {
        "color": _get_color,
        "emission": lambda surface: surface.emission,
        "repeat": get_repeat,
        "size": get_size,
        "gloss": get_gloss,
    }
    return _merge_surfaces(surfaces, properties, getters, has_uvs=True)


def _create_primary_shapes(surfaces: Sequence[Surface]) -> dict[str, Any]:
    textured = [s for s in surfaces if s.material not in ("glass", "mirror")]
    atlas = create_atlas(MATERIALS[s.material].create_pattern for s in (_PLACEHOLDER, *textured))
    color = describe_math(_COLOR_EXPRESSION, atlas.texture, describe_attribute("color"))
    glossy_bsdf = {
        "type": "principled",
        "base_color": color,
        "roughness": describe_math(
            _ROUGHNESS_EXPRESSION, atlas.texture, describe_attribute("gloss")
        ),
        "metallic": describe_math("in[0].g", describe_attribute("gloss")),
        "specular": 0.4,
    }
    matte = [s for s in textured if MATERIALS[s.material].roughness is None]
    glossy = [s for s in textured if MATERIALS[s.material].roughness is not None]
    shapes = {
        "matte": _create_textured_shape(matte, atlas, {"type": "diffuse", "reflectance": color}),
        "glossy": _create_textured_shape(glossy, atlas, glossy_bsdf),
    }
    for name, bsdf in (("glass", _GLASS), ("mirror", _describe_two_sided(_MIRROR))):
        selection = [surface for surface in surfaces if surface.material == name]
        shapes[name] = _merge_surfaces(selection, {"visibility": "primary", "bsdf": bsdf}, {})
    return shapes


def _create_secondary_shape(surfaces: Sequence[Surface], ambient_light: FloatArray) -> Any:
    diffuse = {"type": "diffuse", "reflectance": describe_attribute("color")}
    return _merge_surfaces(
        [s for s in surfaces if s.visibility == "all" and s.material != "glass"],
        {"visibility": "secondary", "bsdf": _describe_two_sided(diffuse), "emitter": _GLOW},
        {
            "color": _get_color,
            "emission": lambda surface: surface.indirect_emission + ambient_light * surface.color,
        },
    )


def create_shapes(all_surfaces: Sequence[Surface], ambient_light: FloatArray) -> dict[str, Any]:
    """`ambient_light` stands for the bounces that are not traced. Only secondary rays meet it."""
    surfaces = [surface for surface in all_surfaces if len(surface.mesh.faces) > 0]
    secondary_shape = _create_secondary_shape(surfaces, ambient_light)
    return _create_primary_shapes(surfaces) | {"secondary": secondary_shape}
