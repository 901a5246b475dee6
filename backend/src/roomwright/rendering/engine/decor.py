"""Adds the decor that a style asks for, from the catalogue's own generators."""

import math
from collections.abc import Iterator, Mapping, Sequence
from typing import Any

import numpy as np
import shapely
from shapely import affinity
from shapely.geometry.base import BaseGeometry

from roomwright.catalog.families import build_model
from roomwright.catalog.modeling import FloatArray
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.furniture import PlacedModel, get_kind
from roomwright.rendering.engine.space import Space, get_inward_direction
from roomwright.rendering.engine.surface import METERS_PER_CM
from roomwright.rendering.scene_input import MeshMaterial, RenderItem, RenderWindow, SceneInput
from roomwright.rendering.style import Decor, FurnitureKind

# The family, the category, the colour and the generator's parameters.
_Design = tuple[str, str, str, Mapping[str, Any]]


def _design_plant(species: str, pot: str, color: str, width: float, height: float) -> _Design:
    size = {"width": width, "depth": width, "height": height}
    return "plant", "plants", color, {"species": species, "pot": pot, **size}


_STANDING_DESIGNS: dict[Decor, tuple[_Design, ...]] = {
    Decor.FLOOR_LAMP: (
        (
            "lamp", "floor-lamps", "#C69C68",
            {"base": "tripod", "shade": "drum", "finish": "wood", "width": 48, "depth": 48,
             "height": 150},
        ),
    ),
    Decor.PLANTS: (
        _design_plant("weeping fig", "tapered", "#EDEAE3", 72, 160),
        _design_plant("parlour palm", "cylinder", "#B9714E", 64, 110),
        _design_plant("snake", "cylinder", "#D8D2C6", 34, 72),
    ),
}  # fmt: skip
_GRID_STEP_CM = 12
_MAX_GRID_SIDE = 120
_MAX_REACH_CM = 900
# Any nearer to the camera than this many times its height, a piece would fill the frame.
_MIN_DISTANCE_RATIO = 1.7
_DECOR_SPACING_CM = 90
_WALL_ZONE_CM = 85
_DOOR_CLEARANCE_CM = 30
_CURTAIN_OVERHANG_CM = 28
_CURTAIN_DEPTH_CM = 12
_CURTAIN_COLOR = "#E9E3D6"
_MAX_CURTAIN_WIDTH_CM = 600
_MAX_CURTAIN_COUNT = 12


def _place_design(
    design: _Design, x: float, y: float, rotation_deg: float = 0, elevation_cm: float = 0
) -> PlacedModel:
    family, category, color, parameters = design
    item = RenderItem.model_construct(
        model_key=None,
        category=category,
        x=x,
        y=y,
        rotation_deg=rotation_deg,
        width_cm=parameters["width"],
        depth_cm=parameters["depth"],
        height_cm=parameters["height"],
        elevation_cm=elevation_cm,
        color=color,
    )
    return PlacedModel(item, build_model(family, {"brand": "nordic", **parameters}))


def get_footprint(item: RenderItem) -> BaseGeometry:
    half_width, half_depth = item.width_cm / 2, item.depth_cm / 2
    box = shapely.box(-half_width, -half_depth, half_width, half_depth)
    return affinity.translate(affinity.rotate(box, item.rotation_deg), item.x, item.y)


def _hang_curtains(window: RenderWindow, space: Space, items: Sequence[RenderItem]) -> PlacedModel:
    """Hang curtains to the floor, or to the sill where furniture stands under the window."""
    offset_cm = (window.wall_thickness_cm + _CURTAIN_DEPTH_CM) / 2 + 3
    x, y = np.array([window.x, window.y]) + offset_cm * np.array(get_inward_direction(window))
    width_cm = min(window.width_cm + 2 * _CURTAIN_OVERHANG_CM, _MAX_CURTAIN_WIDTH_CM)
    top_cm = min(window.sill_cm + window.height_cm + 18, space.height_cm - 2)

    def hang_from(bottom_cm: float) -> PlacedModel:
        size = {
            "width": width_cm,
            "depth": _CURTAIN_DEPTH_CM,
            "height": max(top_cm - bottom_cm, 40),
        }
        parameters = {"heading": "pencil-pleat", "coverage": 0.42, "is_tied": False, **size}
        design = ("curtains", "curtains", _CURTAIN_COLOR, parameters)
        return _place_design(design, x, y, window.inward_angle_deg - 90, bottom_cm)

    long_curtains = hang_from(1)
    footprint = get_footprint(long_curtains.item)
    is_blocked = any(footprint.intersects(get_footprint(item)) for item in items)
    return hang_from(window.sill_cm + 2) if is_blocked else long_curtains


def _list_door_areas(scene: SceneInput) -> list[BaseGeometry]:
    """Return the floor in front of outer doors, and around every door's frame and leaf."""
    areas = [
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


def _find_position(
    design: _Design,
    free_floor: BaseGeometry,
    items: Sequence[RenderItem],
    space: Space,
    camera: Camera,
) -> FloatArray | None:
    """Find free floor that no item hides from the camera, by preference against a wall."""
    radius_cm, height_cm = design[3]["width"] / 2, design[3]["height"]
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


def create_decor(
    decor: Sequence[Decor],
    scene: SceneInput,
    items: Sequence[RenderItem],
    space: Space,
    camera: Camera,
) -> Iterator[PlacedModel]:
    """Yield what fits. Nothing stands on furniture, in a doorway or outside the frame."""
    if not decor:
        return
    solid_items = [item for item in items if get_kind(item) is not FurnitureKind.RUG]
    low_items = [item for item in solid_items if item.elevation_cm < 150]
    obstacles = [get_footprint(item) for item in low_items] + _list_door_areas(scene)
    if Decor.CURTAINS in decor and not scene.is_cutaway:
        dressed = [
            get_footprint(item) for item in items if get_kind(item) is FurnitureKind.CURTAINS
        ]
        for window in [window for window in space.windows if not window.is_door][
            :_MAX_CURTAIN_COUNT
        ]:
            curtains = _hang_curtains(window, space, low_items)
            if not shapely.intersects(dressed, get_footprint(curtains.item)).any():
                obstacles.append(get_footprint(curtains.item))
                yield curtains

    free_floor = space.floor.difference(shapely.union_all(obstacles))
    if space.is_camera_inside:
        free_floor &= shapely.Point(scene.camera.x, scene.camera.y).buffer(_MAX_REACH_CM)
    for kind, designs in _STANDING_DESIGNS.items():
        for design in designs if kind in decor else ():
            position = _find_position(design, free_floor, low_items, space, camera)
            if position is not None:
                # One piece may stand anywhere. More of them would clutter the middle of the room.
                free_floor &= space.floor.boundary.buffer(_WALL_ZONE_CM)
                free_floor -= shapely.Point(position).buffer(_DECOR_SPACING_CM)
                yield _place_design(design, *position)
