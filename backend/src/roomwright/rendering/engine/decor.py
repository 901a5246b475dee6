"""Adds the decor that a style asks for, from the catalogue's own generators."""

from collections.abc import Iterator, Mapping, Sequence
from typing import Any

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from roomwright.catalog.families import build_model
from roomwright.rendering.engine.camera import Camera
from roomwright.rendering.engine.free_floor import (
    find_position,
    get_footprint,
    get_reserved_floor,
    list_door_areas,
)
from roomwright.rendering.engine.furniture import PlacedModel, get_kind
from roomwright.rendering.engine.space import Space, get_inward_direction
from roomwright.rendering.scene_input import RenderItem, RenderWindow, SceneInput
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
_MAX_REACH_CM = 900
_DECOR_SPACING_CM = 90
_WALL_ZONE_CM = 85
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


def _stand_designs(
    designs: Sequence[_Design],
    free_floor: BaseGeometry,
    items: Sequence[RenderItem],
    space: Space,
    camera: Camera,
) -> list[PlacedModel]:
    pieces = []
    for design in designs:
        radius_cm, height_cm = design[3]["width"] / 2, design[3]["height"]
        position = find_position(radius_cm, height_cm, free_floor, items, space, camera)
        if position is not None:
            pieces.append(_place_design(design, *position))
            free_floor -= shapely.Point(position).buffer(_DECOR_SPACING_CM)
    return pieces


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
    obstacles = [get_footprint(item) for item in low_items] + list_door_areas(scene)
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
    wall_zone = space.floor.boundary.buffer(_WALL_ZONE_CM)
    tidy_floor = (free_floor & wall_zone) - get_reserved_floor(low_items, scene)
    for kind, designs in _STANDING_DESIGNS.items():
        if kind in decor:
            pieces = _stand_designs(designs, tidy_floor, low_items, space, camera)
            # Failing that, one piece may stand anywhere. More would clutter the room.
            pieces = pieces or _stand_designs(designs, free_floor, low_items, space, camera)[:1]
            taken = shapely.union_all([get_footprint(piece.item) for piece in pieces])
            tidy_floor, free_floor = tidy_floor - taken, free_floor - taken
            yield from pieces
