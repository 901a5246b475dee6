"""Finds where added decor can stand, in plan centimetres."""

import math
from collections.abc import Sequence

import numpy as np
import shapely
from shapely import affinity
from shapely.geometry.base import BaseGeometry

from roomwright.catalog.modeling import FloatArray
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.furniture import get_kind
from roomwright.rendering.engine.space import Space
from roomwright.rendering.engine.surface import METERS_PER_CM
from roomwright.rendering.scene_input import MeshMaterial, RenderItem, SceneInput
from roomwright.rendering.style import FurnitureKind

_GRID_STEP_CM = 12
_MAX_GRID_SIDE = 120
# Any nearer to the camera than this many times its height, a piece would fill the frame.
_MIN_DISTANCE_RATIO = 1.7
_SHOWPIECE_KINDS = (FurnitureKind.PLANT, FurnitureKind.LAMP, FurnitureKind.TELEVISION)
_CABINET_KINDS = (FurnitureKind.STORAGE, FurnitureKind.KITCHEN)
_CABINET_CLEARANCE_CM = 60
_DOOR_CLEARANCE_CM = 30


def get_footprint(item: RenderItem) -> BaseGeometry:
    half_width, half_depth = item.width_cm / 2, item.depth_cm / 2
    box = shapely.box(-half_width, -half_depth, half_width, half_depth)
    return affinity.translate(affinity.rotate(box, item.rotation_deg), item.x, item.y)


def list_door_areas(scene: SceneInput) -> list[BaseGeometry]:
    """Return the floor in front of outer doors, and around every door's frame and leaf."""
    areas: list[BaseGeometry] = [
        shapely.Point(window.x, window.y).buffer(window.width_cm / 2 + _DOOR_CLEARANCE_CM)
        for window in scene.windows
        if window.is_door
    ]
    for mesh in scene.meshes:
        if mesh.material is MeshMaterial.TRIM:
            triangles = mesh.decode_triangles() / METERS_PER_CM
            heights = triangles[..., 1]
            is_door = (heights.min(axis=1) < 10) & (heights.max(axis=1) > 100)
            edges = shapely.linestrings(triangles[is_door][..., [0, 2]])
            areas += list(shapely.buffer(edges, _DOOR_CLEARANCE_CM, quad_segs=1))
    return areas


def get_reserved_floor(items: Sequence[RenderItem], scene: SceneInput) -> BaseGeometry:
    """Return where decor would block a cabinet's doors, or hide a showpiece from the camera."""
    eye = shapely.Point(scene.camera.x, scene.camera.y)
    areas = []
    for item in items:
        footprint = get_footprint(item)
        if get_kind(item) in _SHOWPIECE_KINDS:
            areas.append((footprint | eye).convex_hull)
        elif get_kind(item) in _CABINET_KINDS:
            angle = math.radians(item.rotation_deg)
            offset = _CABINET_CLEARANCE_CM * np.array((-math.sin(angle), math.cos(angle)))
            areas.append(affinity.translate(footprint, *offset))
    return shapely.union_all(areas)


def find_position(
    radius_cm: float,
    height_cm: float,
    free_floor: BaseGeometry,
    items: Sequence[RenderItem],
    space: Space,
    camera: Camera,
) -> FloatArray | None:
    """Find free floor that no item hides from the camera, by preference against a wall."""
    area = free_floor.buffer(-radius_cm)
    if area.is_empty:
        return None
    left, top, right, bottom = area.bounds
    step_cm = max(_GRID_STEP_CM, max(right - left, bottom - top) / _MAX_GRID_SIDE)
    grid = np.mgrid[left + 0.5 : right : step_cm, top + 0.5 : bottom : step_cm].reshape(2, -1).T
    points = grid[shapely.contains_xy(area, *grid.T)]
    frame_x, frame_y, depth = camera.project_points(
        np.insert(points, 1, 60, axis=1) * METERS_PER_CM
    ).T
    is_visible = (np.abs(frame_x) < 0.88) & (np.abs(frame_y) < 0.9)
    is_visible &= depth > _MIN_DISTANCE_RATIO * height_cm * METERS_PER_CM
    if space.is_camera_inside:
        eye = np.broadcast_to(camera.origin[[0, 2]] / METERS_PER_CM, points.shape)
        sight_lines = shapely.linestrings(np.stack([eye, points], axis=1))
        is_visible &= shapely.covers(space.floor.buffer(_DOOR_CLEARANCE_CM), sight_lines)
        blockers = [get_footprint(item) for item in items if item.height_cm > 0.65 * height_cm]
        is_visible &= ~shapely.intersects(shapely.union_all(blockers), sight_lines)
    if not is_visible.any():
        return None
    wall_distance_cm = shapely.distance(space.floor.boundary, shapely.points(points))
    costs = wall_distance_cm + 6 * np.abs(depth - 3.5) - 15 * np.abs(frame_x)
    return np.asarray(points[np.where(is_visible, costs, math.inf).argmin()])
