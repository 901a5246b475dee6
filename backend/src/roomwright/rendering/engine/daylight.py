"""The sun and sky that light the plan, as an environment map."""

import math
from dataclasses import replace

import numpy as np

from roomwright.catalog.modeling import FloatArray
from roomwright.rendering.engine.lighting import Lighting, get_luminance
from roomwright.rendering.engine.space import Space
from roomwright.rendering.engine.surface import Surface
from roomwright.rendering.scene_input import RenderWindow, SceneInput

_MAP_HEIGHT = 256
# Wider than the real sun, which softens the edges of shadows.
_SUN_RADIUS_DEG = 0.8
# Beyond these glazing ratios, a room gets darker or brighter.
_GLAZING_RATIO_RANGE = (0.07, 0.3)
# With no roof in the way, this share of the sun matches a sky of the daylight's own radiance.
_OPEN_AIR_SUN_RATIO = 0.28
# The ground is neutral, because a green lawn would tint the ceiling.
_GROUND_RATIO = 0.42
_OPEN_AIR_SUN_YAW_DEG = 55
_CURTAIN_TRANSMITTANCE = 0.09


def rank_windows(scene: SceneInput, space: Space) -> list[RenderWindow]:
    """List the windows of the camera's room, from the most prominent in the picture."""

    def get_prominence(window: RenderWindow) -> float:
        offset_x, offset_y = window.x - scene.camera.x, window.y - scene.camera.y
        facing = math.cos(math.atan2(offset_y, offset_x) - math.radians(scene.camera.yaw))
        area = window.width_cm * window.height_cm * (0.5 if window.is_door else 1)
        return area * (1.3 + facing) / (math.hypot(offset_x, offset_y) + 300) ** 2

    return sorted(space.windows, key=get_prominence, reverse=True) if space.is_camera_inside else []


def _get_sun_direction(scene: SceneInput, space: Space, lighting: Lighting) -> FloatArray:
    """Put the sun outside the most prominent window, since a plan has no compass."""
    elevation = math.radians(lighting.sun_elevation_deg)
    if windows := rank_windows(scene, space):
        ray_angle_deg = windows[0].inward_angle_deg + lighting.sun_slant_deg
    else:
        ray_angle_deg = scene.camera.yaw + _OPEN_AIR_SUN_YAW_DEG
    angle = math.radians(ray_angle_deg)
    direction: FloatArray = np.array([-math.cos(angle), math.tan(elevation), -math.sin(angle)])
    return direction * math.cos(elevation)


def backlight_cloth(surface: Surface, lighting: Lighting) -> Surface:
    """Give a curtain the glow of the daylight that passes through it."""
    if surface.material != "fabric":
        return surface
    daylight = get_luminance(np.array(lighting.daylight))
    return replace(surface, emission=_CURTAIN_TRANSMITTANCE * daylight * surface.color**1.5)


def create_environment(scene: SceneInput, space: Space, lighting: Lighting) -> FloatArray:
    """Return a latitude-longitude map in Mitsuba's layout, with the sky scaled to the windows."""
    polar, azimuth = np.meshgrid(
        np.linspace(0, np.pi, _MAP_HEIGHT),
        (np.arange(2 * _MAP_HEIGHT) + 0.5) * np.pi / _MAP_HEIGHT,
        indexing="ij",
    )
    sine, height = np.sin(polar), np.cos(polar)
    directions = np.stack([sine * np.sin(azimuth), height, -sine * np.cos(azimuth)], axis=-1)
    sky, sun = np.array(lighting.daylight), np.array(lighting.sun_irradiance)
    if space.is_camera_inside:
        sky /= np.clip(space.glazing_ratio, *_GLAZING_RATIO_RANGE)
    else:
        sun *= _OPEN_AIR_SUN_RATIO
    ground = np.full(3, _GROUND_RATIO * get_luminance(sky))
    sky_share = (height * 6 + 0.5).clip(0, 1)[..., None]

    cosine = directions @ _get_sun_direction(scene, space, lighting)
    disc = np.exp((cosine - 1) / (1 - math.cos(math.radians(_SUN_RADIUS_DEG))))
    disc /= (disc * sine).sum() * (np.pi / _MAP_HEIGHT) ** 2
    return np.asarray(sky_share * sky + (1 - sky_share) * ground + disc[..., None] * sun)
