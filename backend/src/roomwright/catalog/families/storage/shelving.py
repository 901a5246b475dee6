"""Open shelving on a frame: bookcases, shoe racks, trolleys and wall shelves."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings import contents
from roomwright.catalog.families.fittings.cases import create_castors
from roomwright.catalog.families.fittings.finishes import IRON, PRIMARY_WOOD
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import (
    create_frame,
    repeat_along_x,
    repeat_along_y,
    repeat_at_corners,
)
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_cylinder,
    create_rod,
    create_tube,
    merge_meshes,
    pair_x,
    pair_z,
)

_SHELF_THICKNESS = 2.4
_CASTOR_HEIGHT = 7


class ShelvingParameters(BrandedParameters):
    frame: Literal[
        "post", "steel", "cross-braced", "ladder", "arched", "staggered", "floating", "bracket",
        "wire", "strap",
    ]  # fmt: skip
    shelf_count: int
    shelf: Literal["board", "slatted", "tray"] = "board"
    contents: Literal["none", "books", "shoes", "crockery"] = "books"
    # The heights of the lowest shelf and of the frame above the highest one.
    bottom_clearance: float = 10
    top_clearance: float = 0
    has_castors: bool = False


def _create_shelf(style: str, width: float, depth: float, thickness: float) -> Mesh:
    if style == "slatted":
        slat = create_box(4, thickness, width)
        return repeat_along_x(slat, depth + 1.5, round(depth / 5.6)).rotate_y(90)
    board = create_box(width, thickness, depth)
    if style == "tray":
        rim = create_frame(width, depth, 4, 1.2).rotate_x(-90).translate(y=thickness - 0.4)
        return merge_meshes([board, rim])
    return board


def _create_frame(unit: ShelvingParameters, levels: list[float]) -> tuple[Material, list[Mesh]]:
    width, depth, height = unit.size
    floor = _CASTOR_HEIGHT if unit.has_castors else 0
    x, z, span = width / 2 - 1, depth / 2 - 1, height - floor
    side = create_frame(depth, span, 2, 2).translate(z=-1).rotate_y(90)
    sides = pair_x(side.translate(x=x, y=floor + span / 2))
    match unit.frame:
        case "post":
            post = create_cylinder(1.8, span, bevel=0.9, segments=12).translate(y=floor)
            return PRIMARY_WOOD, [repeat_at_corners(post, width - 3.6, depth - 3.6)]
        case "steel":
            return unit.metal, [sides]
        case "cross-braced":
            brace = create_rod((-x, levels[0], -z), (x, levels[-1], -z), 0.6)
            return unit.metal, [sides, pair_x(brace)]
        case "ladder":
            front = create_beam((x, 0.3, z - 1.5), (x, height - 0.3, 14 - z), 2, 4.5)
            rear = create_box(2, height, 4).translate(x=x, z=1 - z)
            return PRIMARY_WOOD, [pair_x(front), pair_x(rear)]
        case "arched":
            path = [(-x, floor, z), (-x, height - 1, z), (x, height - 1, z), (x, floor, z)]
            return unit.metal, [pair_z(create_tube(path, 1, unit.top_clearance))]
        case "staggered":
            divider = create_box(2.4, levels[1] - levels[0], depth - 1)
            return PRIMARY_WOOD, [
                divider.translate(x=offset * x * (-1) ** index, y=y)
                for index, y in enumerate(levels[:-1])
                for offset in (0.96, -0.5)
            ]
        case "bracket":
            drop = unit.bottom_clearance - 0.6
            bracket = create_tube([(0, 0, -z), (0, -drop, -z), (0, 0, z - 2)], 0.7, closed=True)
            return unit.metal, [pair_x(bracket.translate(x=x * 0.7, y=y)) for y in levels]
        case "strap":
            path = [(0, height - 1, -z), (0, 0.6, -z), (0, 0.6, z + 0.5), (0, height - 1, 1 - z)]
            return unit.metal, [pair_x(create_tube(path, 0.6, 1).translate(x=x * 0.8))]
        case "wire":
            rung = create_rod((x, 0, -z), (x, 0, z), 0.3, segments=6)
            rungs = repeat_along_y(rung, height, round(height / 7)).translate(y=height / 2)
            upright = create_rod((x, 0, z), (x, height, z), 0.6)
            return unit.metal, [pair_x(rungs), pair_x(pair_z(upright))]
        case "floating":
            return PRIMARY_WOOD, []


def build_shelving(unit: ShelvingParameters) -> Model:
    width, depth, height = unit.size
    builder = ModelBuilder()
    thickness = min(height, 4) if unit.frame == "floating" else _SHELF_THICKNESS
    top = height - unit.top_clearance - thickness
    levels = np.linspace(unit.bottom_clearance, top, unit.shelf_count).tolist()
    material, frame = _create_frame(unit, levels)
    builder.add(material, *frame)
    for y, ceiling in zip(levels, [*levels[1:], height], strict=True):
        shelf_depth = depth - (depth - 17) * y / height if unit.frame == "ladder" else depth - 0.6
        z = (shelf_depth - depth + 0.6) / 2
        shelf = _create_shelf(unit.shelf, width - 0.6, shelf_depth, thickness)
        builder.add(PRIMARY_WOOD, shelf.translate(y=y, z=z))
        position, clearance = (0, y + thickness, z), ceiling - y - thickness
        if clearance < 13:
            continue
        match unit.contents:
            case "books":
                contents.add_books(builder, width - 10, clearance, position)
            case "shoes":
                contents.add_shoes(builder, width - 6, position)
            case "crockery":
                contents.add_crockery(builder, width - 10, position)
    if unit.has_castors:
        builder.add(IRON, create_castors(width + 3, depth + 1, _CASTOR_HEIGHT))
    return builder.build()


SHELVING = Family("shelving", ShelvingParameters, build_shelving)
