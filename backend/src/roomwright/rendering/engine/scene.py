"""Assembles the Mitsuba scene from the building, the furniture and the lights."""

import math
from typing import Any

import numpy as np

from roomwright.catalog.modeling.tracing import describe_sensor, load_plugin, mi
from roomwright.rendering.engine.building import create_building
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.daylight import backlight_cloth
from roomwright.rendering.engine.decor import create_decor
from roomwright.rendering.engine.downlights import (
    create_downlights,
    create_room_lights,
    needs_downlights,
)
from roomwright.rendering.engine.emitters import describe_daylight, describe_lights
from roomwright.rendering.engine.furniture import (
    GlbLoader,
    create_item_surfaces,
    get_kind,
    load_models,
)
from roomwright.rendering.engine.lamps import Light, is_lamp, switch_on_lamp
from roomwright.rendering.engine.lighting import LIGHTINGS
from roomwright.rendering.engine.shapes import create_shapes
from roomwright.rendering.engine.space import find_space
from roomwright.rendering.palettes import resolve_palette
from roomwright.rendering.scene_input import SceneInput
from roomwright.rendering.style import FurnitureKind, RenderStyle


def load_scene(scene: SceneInput, style: RenderStyle, camera: Camera, load_glb: GlbLoader) -> Any:
    palette, lighting = resolve_palette(style), LIGHTINGS[style.time_of_day]
    space = find_space(scene)
    items = [item for item in scene.items if get_kind(item) not in style.hidden_kinds]
    surfaces = create_building(scene, space, palette, lighting)
    lights: list[Light] = []
    for placed in (
        *create_decor(style.added_decor, scene, items, space, camera),
        *load_models(items, camera, load_glb),
    ):
        item_surfaces = list(create_item_surfaces(placed, palette))
        if is_lamp(placed.item):
            item_surfaces, item_lights = switch_on_lamp(placed.item, item_surfaces, lighting)
            lights += item_lights
        if get_kind(placed.item) is FurnitureKind.CURTAINS:
            item_surfaces = [backlight_cloth(surface, lighting) for surface in item_surfaces]
        surfaces += item_surfaces

    downlights: list[Light] = []
    if needs_downlights(items, space, lighting):
        fittings, downlights = create_downlights(space, camera)
        surfaces += fittings
    if lighting.is_after_dark and not space.is_camera_inside:
        lights += create_room_lights(scene, camera)

    emitters = [
        *describe_daylight(scene, space, lighting),
        *describe_lights(lights, downlights, space, camera),
    ]
    return load_plugin(
        {
            "type": "scene",
            # The emitters' own weights are cheaper to sample by, and they know about walls.
            "emitter_tree": False,
            "compact_accel": False,
            **{f"emitter_{index}": emitter for index, emitter in enumerate(emitters)},
            **create_shapes(surfaces, np.array(lighting.ambient_light)),
        }
    )


def load_sensor(camera: Camera, width: int, height: int, sample_count: int) -> Any:
    _, up, forward = camera.axes
    to_world = mi.ScalarTransform4f().look_at(camera.origin, camera.origin + forward, up)
    return load_plugin(
        describe_sensor(
            width,
            height,
            sample_count,
            to_world=to_world,
            fov=math.degrees(2 * math.atan(camera.half_width)),
            principal_point_offset_y=-camera.shift / (2 * camera.half_height),
        )
    )
