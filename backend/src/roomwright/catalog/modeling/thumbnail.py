"""Path-traces a product picture with a transparent background."""

from collections.abc import Sequence
from io import BytesIO
from typing import Any

import numpy as np
import pyoidn  # type: ignore[import-untyped]
from PIL import Image

from roomwright.catalog.modeling.materials import SURFACES, decode_color, encode_srgb
from roomwright.catalog.modeling.mesh import FloatArray, merge_meshes
from roomwright.catalog.modeling.model import Model, Part
from roomwright.catalog.modeling.studio import (
    FIELD_OF_VIEW_DEGREES,
    Camera,
    create_camera,
    create_environment,
    draw_floor_shadow,
)
from roomwright.catalog.modeling.tracing import (
    create_shape,
    describe_attribute,
    describe_integrator,
    describe_sensor,
    mi,
)

_SAMPLE_COUNT = 4
_GLASS_OPACITY = 0.55
_HIGHLIGHT_START = 0.5
_HIGHLIGHT_RANGE = 0.38
_WEBP_QUALITY = 86


def _get_surface_values(part: Part, primary_color: str) -> list[float]:
    surface = SURFACES[part.material.kind]
    color = decode_color(part.material.color or primary_color)
    return [*color, max(surface.roughness, 0.15), surface.metallic]


def _create_shape(parts: Sequence[Part], color: str) -> Any:
    names = ("color", "roughness", "metallic")
    textures = {name: describe_attribute(name) for name in names}
    surface = {
        "type": "principled",
        "base_color": textures["color"],
        "roughness": textures["roughness"],
        "metallic": textures["metallic"],
        "specular": 0.25,
    }
    values = np.repeat(
        np.array([_get_surface_values(part, color) for part in parts]),
        [len(part.mesh.vertices) for part in parts],
        axis=0,
    )
    return create_shape(
        merge_meshes(part.mesh for part in parts),
        {"bsdf": {"type": "twosided", "surface": surface}},
        dict(zip(names, np.split(values, [3, 4], axis=1), strict=True)),
    )


def _trace_paths(shape: Any, camera: Camera, width: int, height: int) -> FloatArray:
    """Return per pixel: premultiplied RGB, alpha, albedo and normal."""
    scene = mi.load_dict(
        {
            "type": "scene",
            "model": shape,
            "light": {
                "type": "envmap",
                "visibility": "secondary",
                "bitmap": mi.Bitmap(create_environment().astype(np.float32)),
            },
            "integrator": describe_integrator(max_depth=3),
            "sensor": describe_sensor(
                width,
                height,
                _SAMPLE_COUNT,
                fov=FIELD_OF_VIEW_DEGREES,
                to_world=mi.ScalarTransform4f().look_at(
                    camera.origin.tolist(), (camera.origin - camera.axes[2]).tolist(), [0, 1, 0]
                ),
            ),
        }
    )
    return np.array(mi.render(scene))


def _compress_highlights(radiance: FloatArray) -> FloatArray:
    """Roll off bright values so that a white product stays distinct from a white page."""
    excess = np.maximum(radiance - _HIGHLIGHT_START, 0)
    return np.asarray(radiance - excess + _HIGHLIGHT_RANGE * np.tanh(excess / _HIGHLIGHT_RANGE))


def _render_parts(
    parts: Sequence[Part], color: str, camera: Camera, width: int, height: int
) -> FloatArray:
    """Return premultiplied sRGB and alpha, with every material opaque."""
    if not parts:
        return np.zeros((height, width, 4))
    channels = _trace_paths(_create_shape(parts, color), camera, width, height)
    radiance, alpha, albedo, normal = np.split(channels, [3, 4, 7], axis=-1)
    # Dividing by coverage first keeps the denoiser from treating edge pixels as dark noise.
    coverage = np.maximum(alpha, 0.01)
    images = (radiance / coverage, (albedo / coverage).clip(0, 1), normal / coverage)
    # The denoiser's cost grows with the pixel count, so it gets only rows and columns in use.
    region = np.ix_(alpha.any(axis=(1, 2)), alpha.any(axis=(0, 2)))
    if alpha.any():
        cropped = (image[region] for image in images)
        radiance[region] = pyoidn.denoise(*cropped, hdr=True, quality="fast")
    return np.concatenate([encode_srgb(_compress_highlights(radiance)) * alpha, alpha], axis=-1)


def render_image(model: Model, color: str, width: int, height: int) -> Image.Image:
    mesh = merge_meshes(part.mesh for part in model.parts)
    camera = create_camera(mesh, width / height)
    layer = _render_parts(model.parts, color, camera, width, height)
    opaque_parts = [part for part in model.parts if part.material.kind != "glass"]
    if len(opaque_parts) < len(model.parts):
        # Blending two renders avoids the alpha noise of randomly sampled transparency.
        behind_glass = _render_parts(opaque_parts, color, camera, width, height)
        layer = _GLASS_OPACITY * layer + (1 - _GLASS_OPACITY) * behind_glass
    alpha = layer[..., 3:]
    total_alpha = alpha + (1 - alpha) * draw_floor_shadow(mesh, camera, width, height)[..., None]
    rgb = layer[..., :3] / np.maximum(total_alpha, 1e-4)
    pixels = np.concatenate([rgb, total_alpha], axis=-1)
    return Image.fromarray((pixels * 255).round().astype(np.uint8))


def render_thumbnail(model: Model, color: str, width: int = 400, height: int = 300) -> bytes:
    """Render `model` with its primary material in `color`, as WebP with alpha."""
    output = BytesIO()
    render_image(model, color, width, height).save(output, "WEBP", quality=_WEBP_QUALITY, method=2)
    return output.getvalue()
