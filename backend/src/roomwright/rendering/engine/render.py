"""Renders a picture: a rough preview first, then passes of samples until the count is reached."""

import time
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

import numpy as np
import pyoidn  # type: ignore[import-untyped]
from PIL import Image

from roomwright.catalog.modeling import FloatArray
from roomwright.catalog.modeling.tracing import describe_integrator, load_plugin, mi
from roomwright.rendering.engine.backdrop import paint_backdrop
from roomwright.rendering.engine.camera import Camera, create_camera, find_subject
from roomwright.rendering.engine.furniture import GlbLoader
from roomwright.rendering.engine.lighting import LIGHTINGS
from roomwright.rendering.engine.scene import load_scene, load_sensor
from roomwright.rendering.engine.tone import develop_image, expose_radiance
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.style import RenderStyle

_SAMPLES_PER_PASS = 4
# Direct light and one bounce. Each further bounce would add a third to the time.
_PATH_OPTIONS = {"max_depth": 3, "clamp_indirect": 3}
_PREVIEW_WIDTH = 426
# The progress after the preview, and after the last pass.
_PREVIEW_PROGRESS = 0.15
_TRACED_PROGRESS = 0.85


@dataclass(frozen=True)
class RenderSettings:
    width: int = 1280
    height: int = 720
    sample_count: int = 16
    # No pass starts that would end later than this, so a slow machine takes fewer samples.
    time_budget_seconds: float = 75


def _trace_pass(scene: Any, sensor: Any, index: int) -> FloatArray:
    """Return RGBA, and from the first pass alone the albedo and normals for the denoiser."""
    plugin = (
        describe_integrator(**_PATH_OPTIONS) if index == 0 else {"type": "path", **_PATH_OPTIONS}
    )
    image = mi.render(scene, sensor=sensor, integrator=load_plugin(plugin), seed=index)
    channels: FloatArray = np.array(image)
    return np.nan_to_num(channels, posinf=0, neginf=0)


def _finish_image(
    channels: FloatArray, scene: SceneInput, camera: Camera, style: RenderStyle, quality: str
) -> Image.Image:
    radiance, alpha, albedo, normal = np.split(channels, [3, 4, 7], axis=-1)
    albedo = albedo.clip(0, 1)
    radiance = pyoidn.denoise(radiance, albedo, normal, hdr=True, quality=quality)
    height, width = alpha.shape[:2]
    subject = find_subject(scene, camera, width, height)
    exposed = expose_radiance(radiance, albedo, subject, style) * (alpha > 0)
    is_open = alpha[..., 0] < 1
    directions = camera.get_directions(width, height)[is_open]
    backdrop = paint_backdrop(directions, LIGHTINGS[style.time_of_day])
    exposed[is_open] += (1 - alpha[is_open]) * backdrop
    return develop_image(exposed)


def render_image(
    scene: SceneInput,
    style: RenderStyle,
    load_glb: GlbLoader,
    settings: RenderSettings,
    on_preview: Callable[[Image.Image], None] | None = None,
    on_progress: Callable[[float], None] = lambda _: None,
) -> Image.Image:
    """Return an RGB picture. `on_progress` receives the finished share, from 0 to 1."""
    deadline = time.monotonic() + settings.time_budget_seconds
    camera = create_camera(scene, settings.width / settings.height)
    traced_scene = load_scene(scene, style, camera, load_glb)
    if on_preview:
        width = min(_PREVIEW_WIDTH, settings.width)
        height = round(width * settings.height / settings.width)
        sensor = load_sensor(camera, width, height, _SAMPLES_PER_PASS)
        preview = _trace_pass(traced_scene, sensor, 0)
        on_preview(_finish_image(preview, scene, camera, style, "fast"))
    on_progress(_PREVIEW_PROGRESS)

    sensor = load_sensor(camera, settings.width, settings.height, _SAMPLES_PER_PASS)
    max_pass_count = max(settings.sample_count // _SAMPLES_PER_PASS, 1)
    channels = np.zeros((settings.height, settings.width, 10), np.float32)
    for index in range(max_pass_count):
        start_time = time.monotonic()
        traced = _trace_pass(traced_scene, sensor, index)
        mean = channels[..., : traced.shape[-1]]
        mean += (traced - mean) / (index + 1)
        traced_ratio = (index + 1) / max_pass_count
        on_progress(_PREVIEW_PROGRESS + (_TRACED_PROGRESS - _PREVIEW_PROGRESS) * traced_ratio)
        end_time = time.monotonic()
        if end_time + (end_time - start_time) > deadline:
            break
    image = _finish_image(channels, scene, camera, style, "balanced")
    on_progress(1)
    return image
