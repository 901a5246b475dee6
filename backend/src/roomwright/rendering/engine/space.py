"""The open space around the camera, in plan centimetres."""

import math
from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry

from roomwright.rendering.scene_input import RenderWindow, SceneInput

# Joins rooms that only a divider separates. It is less than half of the thinnest wall.
_JOIN_DISTANCE_CM = 1
# A camera in a doorway counts as being in the nearest room.
_MAX_ROOM_DISTANCE_CM = 35
_WINDOW_TOLERANCE_CM = 5


@dataclass(frozen=True)
class Space:
    # The floors of all indoor rooms.
    indoor_floor: BaseGeometry
    # The camera's room and those open to it, or every room for a camera that is in none.
    floor: BaseGeometry
    is_camera_inside: bool
    height_cm: float
    windows: tuple[RenderWindow, ...]

    @property
    def glazing_ratio(self) -> float:
        """The area of the windows over that of the floor."""
        window_area = sum(window.width_cm * window.height_cm for window in self.windows)
        return window_area / max(self.floor.area, 1)


def get_inward_direction(window: RenderWindow) -> tuple[float, float]:
    angle = math.radians(window.inward_angle_deg)
    return math.cos(angle), math.sin(angle)


def find_space(scene: SceneInput) -> Space:
    floors = [
        shapely.make_valid(shapely.Polygon(room.polygon)).buffer(_JOIN_DISTANCE_CM, quad_segs=1)
        for room in scene.rooms
    ]
    indoor_floor = shapely.union_all(floors)
    position = shapely.Point(scene.camera.x, scene.camera.y)
    nearby = [
        (floor.distance(position), index)
        for index, floor in enumerate(floors)
        if floor.dwithin(position, _MAX_ROOM_DISTANCE_CM)
        and scene.camera.z < scene.rooms[index].height_cm
    ]
    if scene.is_cutaway or not nearby:
        height_cm = min((room.height_cm for room in scene.rooms), default=0)
        return Space(indoor_floor, indoor_floor, False, height_cm, tuple(scene.windows))
    _, index = min(nearby)
    floor = min(shapely.get_parts(indoor_floor), key=floors[index].point_on_surface().distance)
    windows = tuple(
        window
        for window in scene.windows
        if floor.dwithin(
            shapely.Point(window.x, window.y), window.wall_thickness_cm / 2 + _WINDOW_TOLERANCE_CM
        )
    )
    return Space(indoor_floor, floor, True, scene.rooms[index].height_cm, windows)
