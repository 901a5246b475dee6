"""Lights that the plan does not hold, for rooms that would otherwise have no main source."""

from collections.abc import Sequence

import numpy as np
import shapely

from roomwright.catalog.modeling import FloatArray, create_cylinder
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.lamps import Light
from roomwright.rendering.engine.lighting import LAMP_COLOR, Lighting
from roomwright.rendering.engine.space import Space
from roomwright.rendering.engine.surface import METERS_PER_CM, Surface
from roomwright.rendering.scene_input import RenderItem, SceneInput

DOWNLIGHT_COUNT = 6
_SPACING_CM = 190
_MIN_WALL_DISTANCE_CM = 35
# The lights gather around a point this far in front of the camera.
_FOCUS_DISTANCE_CM = 220
_REACH_CM = 1_000
_INTENSITY = 2.6
_RADIANCE = 6
_COLOR = LAMP_COLOR**0.75
_CEILING_LAMP_CATEGORIES = ("pendant-lights", "chandeliers", "flush-mount-lights")
_MIN_GLAZING_RATIO = 0.09
_MAX_SOLID_DOOR_CM = 120
_ROOM_LIGHT_HEIGHT_RATIO = 0.85
_ROOM_LIGHT_INTENSITY_PER_CM2 = 2e-5
_PORCH_LIGHT_INTENSITY = 3
_PORCH_LIGHT_OFFSET = (0, 1, 0)


def needs_downlights(items: Sequence[RenderItem], space: Space, lighting: Lighting) -> bool:
    if not space.is_camera_inside:
        return False
    if not lighting.is_after_dark:
        # A narrow outer door is no source of daylight, whereas a wide one is glazed.
        has_glazing = any(not w.is_door or w.width_cm > _MAX_SOLID_DOOR_CM for w in space.windows)
        return not has_glazing or space.glazing_ratio < _MIN_GLAZING_RATIO
    return not any(
        item.category in _CEILING_LAMP_CATEGORIES
        and shapely.contains_xy(space.floor, item.x, item.y)
        for item in items
    )


def _list_positions(space: Space, camera: Camera) -> FloatArray:
    """Return plan points on an even grid over the floor near the camera."""
    eye = camera.origin[[0, 2]] / METERS_PER_CM
    floor = space.floor & shapely.box(*(eye - _REACH_CM), *(eye + _REACH_CM))
    minimum, maximum = np.reshape(floor.bounds, (2, 2))
    counts = np.maximum(np.round((maximum - minimum) / _SPACING_CM), 1)
    cells = np.mgrid[: counts[0], : counts[1]].reshape(2, -1).T
    points = minimum + (cells + 0.5) / counts * (maximum - minimum)
    points = points[shapely.contains_xy(floor.buffer(-_MIN_WALL_DISTANCE_CM), *points.T)]
    focus = eye + _FOCUS_DISTANCE_CM * camera.axes[2, [0, 2]]
    return np.asarray(points[np.linalg.norm(points - focus, axis=1).argsort()[:DOWNLIGHT_COUNT]])


def create_downlights(space: Space, camera: Camera) -> tuple[list[Surface], list[Light]]:
    surfaces, lights = [], []
    for x, y in _list_positions(space, camera):
        position = np.array((x, space.height_cm, y)) * METERS_PER_CM
        for radius_cm, depth_cm, radiance in ((4.5, 0.4, 0), (3, 0.5, _RADIANCE)):
            disc = create_cylinder(radius_cm, depth_cm, bevel=0).translate(y=-depth_cm)
            mesh = disc.scale(*[METERS_PER_CM] * 3).translate(*position)
            uvs = mesh.vertices[:, [0, 2]]
            surfaces.append(
                Surface(mesh, uvs, "paint", np.ones(3), radiance * _COLOR, visibility="primary")
            )
        lights.append(Light(position - (0, 0.02, 0), _INTENSITY * _COLOR))
    return surfaces, lights


def create_room_lights(scene: SceneInput, camera: Camera) -> list[Light]:
    """Light a plan that is seen from outside after dark: each room, and a terrace's camera."""
    lights = []
    for room in scene.rooms:
        floor = shapely.Polygon(room.polygon)
        if floor.area > 0:
            center = floor.representative_point()
            position = (center.x, _ROOM_LIGHT_HEIGHT_RATIO * room.height_cm, center.y)
            intensity = _ROOM_LIGHT_INTENSITY_PER_CM2 * floor.area
            lights.append(Light(np.array(position) * METERS_PER_CM, intensity * _COLOR))
    if not scene.is_cutaway:
        lights.append(Light(camera.origin + _PORCH_LIGHT_OFFSET, _PORCH_LIGHT_INTENSITY * _COLOR))
    return lights
