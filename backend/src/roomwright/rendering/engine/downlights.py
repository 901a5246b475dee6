"""Recessed ceiling lights, for a room that would otherwise have no main source of light."""

import numpy as np
import shapely

from roomwright.catalog.modeling import FloatArray, create_cylinder
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.lamps import Light
from roomwright.rendering.engine.lighting import LAMP_COLOR
from roomwright.rendering.engine.space import Space
from roomwright.rendering.engine.surface import METERS_PER_CM, Surface

DOWNLIGHT_COUNT = 6
_SPACING_CM = 190
_MIN_WALL_DISTANCE_CM = 35
# The lights gather around a point this far in front of the camera.
_FOCUS_DISTANCE_CM = 220
_REACH_CM = 1_000
_INTENSITY = 2.6
_RADIANCE = 6
_COLOR = LAMP_COLOR**0.75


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
