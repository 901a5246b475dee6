"""Path-traces a product picture with a transparent background."""

from io import BytesIO
from typing import Any

import mitsuba
import numpy as np
import pyoidn
from PIL import Image

from roomwright.catalog.modeling.materials import SURFACES, decode_color, encode_srgb
from roomwright.catalog.modeling.mesh import FloatArray, Mesh, merge_meshes
from roomwright.catalog.modeling.model import Model, Part
from roomwright.catalog.modeling.studio import (
    FIELD_OF_VIEW_DEGREES,
    Camera,
    create_camera,
    create_environment,
    draw_floor_shadow,
)

# Mitsuba's classes exist only once a variant is set, so its stubs cannot describe them.
mi: Any = mitsuba
mi.set_variant("llvm_ad_rgb", "scalar_rgb")

_SAMPLE_COUNT = 4
_WEBP_QUALITY = 86


def _get_surface_values(part: Part, primary_color: str) -> list[float]:
    surface = SURFACES[part.material.kind]
    color = decode_color(part.material.color or primary_color)
    return [*color, max(surface.roughness, 0.15), surface.metallic, surface.opacity]


def _create_shape(model: Model, mesh: Mesh, color: str) -> Any:
    """Create one shape with materials as vertex attributes, so all models share one kernel."""
    names = ("color", "roughness", "metallic", "opacity")
    textures = {name: {"type": "mesh_attribute", "name": f"vertex_{name}"} for name in names}
    surface = {
        "type": "principled",
        "base_color": textures["color"],
        "roughness": textures["roughness"],
        "metallic": textures["metallic"],
        "specular": 0.25,
    }
    properties = mi.Properties()
    properties["bsdf"] = mi.load_dict(
        {
            "type": "mask",
            "opacity": textures["opacity"],
            "surface": {"type": "twosided", "surface": surface},
        }
    )
    shape = mi.Mesh(
        "model", len(mesh.vertices), len(mesh.faces), props=properties, has_vertex_normals=True
    )
    buffers = mi.traverse(shape)
    buffers["vertex_positions"] = mesh.vertices.astype(np.float32).ravel()
    buffers["faces"] = mesh.faces.astype(np.uint32).ravel()
    buffers.update()
    # Updating the positions recomputes the normals, so they are written afterwards.
    buffers["vertex_normals"] = mesh.normals.astype(np.float32).ravel()
    buffers.update()
    values = np.repeat(
        np.array([_get_surface_values(part, color) for part in model.parts], dtype=np.float32),
        [len(part.mesh.vertices) for part in model.parts],
        axis=0,
    )
    for name, columns in zip(names, np.split(values, [3, 4, 5], axis=1), strict=True):
        shape.add_attribute(f"vertex_{name}", columns.shape[1], columns.ravel().tolist())
    return shape


def _trace_paths(shape: Any, camera: Camera, width: int, height: int) -> FloatArray:
    """Return per pixel: premultiplied RGB, alpha, albedo and normal."""
    scene = mi.load_dict(
        {
            "type": "scene",
            "model": shape,
            "light": {
                "type": "envmap",
                "bitmap": mi.Bitmap(create_environment().astype(np.float32)),
            },
            "integrator": {
                "type": "aov",
                "aovs": "albedo:albedo,normal:sh_normal",
                "image": {"type": "path", "max_depth": 4, "hide_emitters": True},
            },
            "sensor": {
                "type": "perspective",
                "fov": FIELD_OF_VIEW_DEGREES,
                "far_clip": 100_000,
                "to_world": mi.ScalarTransform4f().look_at(
                    camera.origin.tolist(), (camera.origin - camera.axes[2]).tolist(), [0, 1, 0]
                ),
                "sampler": {"type": "ldsampler", "sample_count": _SAMPLE_COUNT},
                "film": {
                    "type": "hdrfilm",
                    "width": width,
                    "height": height,
                    "pixel_format": "rgba",
                    "rfilter": {"type": "box"},
                },
            },
        }
    )
    return np.array(mi.render(scene))


def render_image(model: Model, color: str, width: int, height: int) -> Image.Image:
    mesh = merge_meshes(part.mesh for part in model.parts)
    camera = create_camera(mesh, width / height)
    channels = _trace_paths(_create_shape(model, mesh, color), camera, width, height)
    radiance, alpha, albedo, normal = np.split(channels, [3, 4, 7], axis=-1)
    guides = (albedo.clip(0, 1), normal)
    radiance = pyoidn.denoise(radiance, *guides, hdr=True, quality="fast")
    if any(SURFACES[part.material.kind].opacity < 1 for part in model.parts):
        # Transparency is sampled at random, so the alpha channel is noisy too.
        denoised = pyoidn.denoise(alpha.repeat(3, axis=-1), *guides, quality="fast")[..., :1]
        alpha = np.where(normal.any(axis=-1, keepdims=True), (denoised * 1.04).clip(0, 1), 0)
    shadow = draw_floor_shadow(mesh, camera, width, height)[..., None]
    total_alpha = alpha + (1 - alpha) * shadow
    rgb = encode_srgb(radiance / np.maximum(alpha, 0.01)) * alpha / np.maximum(total_alpha, 1e-4)
    pixels = np.concatenate([rgb, total_alpha], axis=-1)
    return Image.fromarray((pixels * 255).round().astype(np.uint8))


def render_thumbnail(model: Model, color: str, width: int = 400, height: int = 300) -> bytes:
    """Render `model` with its primary material in `color`, as WebP with alpha."""
    output = BytesIO()
    render_image(model, color, width, height).save(output, "WEBP", quality=_WEBP_QUALITY, method=2)
    return output.getvalue()
