"""Describes the sky and the lights to Mitsuba, with the share of the samples that each gets.

The number of each kind of emitter is fixed, so that every scene has the same kernel.
"""

import math
from collections.abc import Sequence

import numpy as np
import shapely

from roomwright.catalog.modeling.tracing import Plugin, mi
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.daylight import create_environment, rank_windows
from roomwright.rendering.engine.downlights import DOWNLIGHT_COUNT
from roomwright.rendering.engine.lamps import Light
from roomwright.rendering.engine.lighting import Lighting, get_luminance
from roomwright.rendering.engine.space import Space, get_inward_direction
from roomwright.rendering.engine.surface import METERS_PER_CM
from roomwright.rendering.scene_input import RenderWindow, SceneInput

_LAMP_COUNT = 12
_UNUSED_LIGHT = Light(np.array((0, -1.0, 0)), np.full(3, 1e-9))
# Each sample of the sky visits every portal.
_MAX_PORTAL_COUNT = 4
_UNUSED_PORTAL = RenderWindow(
    x=0, y=0, inward_angle_deg=0, width_cm=1, height_cm=1, sill_cm=0, wall_thickness_cm=0,
    is_door=False,
)  # fmt: skip
# Sampling weights estimate the light that an emitter gives to what the camera sees.
_SKY_WEIGHT = 1.5
_OTHER_ROOM_RATIO = 0.1
_LAMP_RANGE = 3.0


def _describe_portal(window: RenderWindow) -> Plugin:
    inward_x, inward_z = get_inward_direction(window)
    center = np.array([window.x, window.sill_cm + window.height_cm / 2, window.y]) * METERS_PER_CM
    half_size = np.array([window.width_cm, window.height_cm, 1]) * METERS_PER_CM / 2
    turn_deg = math.degrees(math.atan2(inward_x, inward_z))
    transform = mi.ScalarTransform4f().translate(center).rotate([0, 1, 0], turn_deg)
    return {"type": "portal", "to_world": transform.scale(half_size)}


def describe_daylight(scene: SceneInput, space: Space, lighting: Lighting) -> list[Plugin]:
    windows = rank_windows(scene, space)[:_MAX_PORTAL_COUNT]
    is_windowless = space.is_camera_inside and not windows
    weight = _SKY_WEIGHT * get_luminance(np.array(lighting.daylight))
    sky = {
        "type": "envmap",
        "visibility": "secondary",
        "bitmap": mi.Bitmap(create_environment(scene, space, lighting).astype(np.float32)),
        "sampling_weight": float(weight * (_OTHER_ROOM_RATIO if is_windowless else 1)),
    }
    return [sky, *map(_describe_portal, windows or [_UNUSED_PORTAL])]


def describe_lights(
    lamps: Sequence[Light], downlights: Sequence[Light], space: Space, camera: Camera
) -> list[Plugin]:
    def get_weight(light: Light) -> float:
        weight = float(get_luminance(light.intensity)) / _LAMP_RANGE**2
        if not space.is_camera_inside:
            return weight
        distance = float(np.linalg.norm(light.position - camera.origin))
        is_in_room = shapely.contains_xy(space.floor, *light.position[[0, 2]] / METERS_PER_CM)
        return (
            weight
            * min(1, _LAMP_RANGE / max(distance, 1))
            * (1 if is_in_room else _OTHER_ROOM_RATIO)
        )

    def describe_group(lights: Sequence[Light], count: int, plugin: Plugin) -> list[Plugin]:
        ranked = sorted(lights, key=get_weight, reverse=True) + [_UNUSED_LIGHT] * count
        return [
            {
                "to_world": mi.ScalarTransform4f().translate(light.position).rotate([1, 0, 0], 90),
                "intensity": {"type": "rgb", "value": light.intensity.tolist()},
                "sampling_weight": get_weight(light),
                **plugin,
            }
            for light in ranked[:count]
        ]

    spot = {"type": "spot", "cutoff_angle": 72, "beam_width": 32}
    return [
        *describe_group(lamps, _LAMP_COUNT, {"type": "point"}),
        *describe_group(downlights, DOWNLIGHT_COUNT, spot),
    ]
