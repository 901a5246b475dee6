"""Assembles the Mitsuba scene from the building, the furniture and the lights."""

import math
from collections.abc import Sequence
from typing import Any

import numpy as np

from roomwright.catalog.modeling.tracing import Plugin, describe_integrator, describe_sensor, mi
from roomwright.rendering.engine.building import create_building
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.daylight import create_environment
from roomwright.rendering.engine.decor import create_decor
from roomwright.rendering.engine.furniture import (
    GlbLoader,
    create_item_surfaces,
    get_kind,
    load_models,
)
from roomwright.rendering.engine.lamps import PointLight, is_lamp, switch_on_lamp
from roomwright.rendering.engine.lighting import LIGHTINGS
from roomwright.rendering.engine.shapes import create_shapes
from roomwright.rendering.engine.space import Space, find_space, get_inward_direction
from roomwright.rendering.engine.surface import METERS_PER_CM
from roomwright.rendering.palettes import resolve_palette
from roomwright.rendering.scene_input import RenderWindow, SceneInput
from roomwright.rendering.style import RenderStyle

# Every scene has this many point lights, so that the kernel stays the same.
_LIGHT_COUNT = 16
_UNUSED_LIGHT = PointLight(np.array((0, -1.0, 0)), np.full(3, 1e-9))
# Each sample of the sky visits every portal.
_MAX_PORTAL_COUNT = 6
_UNUSED_PORTAL = RenderWindow(
    x=0, y=0, inward_angle_deg=0, width_cm=1, height_cm=1, sill_cm=0, wall_thickness_cm=0,
    is_door=False,
)  # fmt: skip
_INTEGRATOR = describe_integrator(max_depth=5, rr_depth=3, clamp_indirect=12)


def _describe_portal(window: RenderWindow) -> Plugin:
    inward_x, inward_z = get_inward_direction(window)
    center = np.array([window.x, window.sill_cm + window.height_cm / 2, window.y]) * METERS_PER_CM
    half_size = np.array([window.width_cm, window.height_cm, 1]) * METERS_PER_CM / 2
    turn_deg = math.degrees(math.atan2(inward_x, inward_z))
    transform = mi.ScalarTransform4f().translate(center).rotate([0, 1, 0], turn_deg)
    return {"type": "portal", "to_world": transform.scale(half_size)}


def _describe_portals(scene: SceneInput, space: Space) -> list[Plugin]:
    def get_apparent_size(window: RenderWindow) -> float:
        distance_cm = math.hypot(window.x - scene.camera.x, window.y - scene.camera.y)
        return window.width_cm * window.height_cm / (distance_cm + 100) ** 2

    windows = sorted(space.windows, key=get_apparent_size) if space.is_camera_inside else []
    return [_describe_portal(window) for window in windows[-_MAX_PORTAL_COUNT:] or [_UNUSED_PORTAL]]


def _describe_lights(lights: Sequence[PointLight]) -> list[Plugin]:
    return [
        {
            "type": "point",
            "position": light.position.tolist(),
            "intensity": {"type": "rgb", "value": light.intensity.tolist()},
        }
        for light in [*lights, *[_UNUSED_LIGHT] * _LIGHT_COUNT][:_LIGHT_COUNT]
    ]


def load_scene(scene: SceneInput, style: RenderStyle, camera: Camera, load_glb: GlbLoader) -> Any:
    palette, lighting = resolve_palette(style), LIGHTINGS[style.time_of_day]
    space = find_space(scene)
    items = [item for item in scene.items if get_kind(item) not in style.hidden_kinds]
    surfaces = create_building(scene, space, palette, lighting)
    lights: list[PointLight] = []
    for placed in (
        *create_decor(style.added_decor, scene, items, space, camera),
        *load_models(items, camera, load_glb),
    ):
        item_surfaces = list(create_item_surfaces(placed, palette))
        if is_lamp(placed.item):
            item_surfaces, item_lights = switch_on_lamp(placed.item, item_surfaces, lighting)
            lights += item_lights
        surfaces += item_surfaces

    sky = {
        "type": "envmap",
        "visibility": "secondary",
        "bitmap": mi.Bitmap(create_environment(scene, space, lighting).astype(np.float32)),
    }
    emitters = [sky, *_describe_portals(scene, space), *_describe_lights(lights)]
    return mi.load_dict(
        {
            "type": "scene",
            "integrator": _INTEGRATOR,
            **create_shapes(surfaces),
            **{f"emitter_{index}": emitter for index, emitter in enumerate(emitters)},
        },
        optimize=False,
    )


def load_sensor(camera: Camera, width: int, height: int, sample_count: int) -> Any:
    _, up, forward = camera.axes
    to_world = mi.ScalarTransform4f().look_at(camera.origin, camera.origin + forward, up)
    return mi.load_dict(
        describe_sensor(
            width,
            height,
            sample_count,
            to_world=to_world,
            fov=math.degrees(2 * math.atan(camera.half_width)),
            principal_point_offset_y=-camera.shift / (2 * camera.half_height),
        )
    )
