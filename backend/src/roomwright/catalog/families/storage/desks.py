"""Desks and dressing tables: a top on two supports, with drawers, a hutch or a mirror."""

from typing import Literal

from roomwright.catalog.families.definition import Family, Size
from roomwright.catalog.families.fittings.cases import CaseParameters, add_case, get_leg_material
from roomwright.catalog.families.fittings.contents import add_books
from roomwright.catalog.families.fittings.finishes import IRON, MIRROR
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import (
    create_disc,
    create_frame,
    create_hoop,
    create_plate,
)
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_leg,
    create_rectangle_outline,
    create_slab,
    merge_meshes,
    pair_x,
    pair_z,
)
from roomwright.catalog.taxonomy import BRANDS

Support = Literal["legs", "trestle", "loop", "panel", "column", "cross", "drawers", "shelves"]
_TOP_THICKNESS = 2.6
_DESK_HEIGHT = 75
_PEDESTAL_WIDTH = 38
_PEDESTAL_LAYOUTS = {"drawers": "drawer*3", "shelves": "books*2"}
_RETURN_DEPTH = 60


class DeskParameters(BrandedParameters):
    left: Support = "legs"
    right: Support = "legs"
    drawer_count: int = 0
    upper: Literal["none", "riser", "hutch", "round mirror", "triple mirror"] = "none"
    is_corner: bool = False
    finish: Literal["wood", "paint"] = "wood"


def _build_case(desk: DeskParameters, size: Size, layout: str, base_height: float) -> Model:
    case = CaseParameters(
        **size._asdict(), brand=desk.brand, finish=desk.finish, layout=layout,
        base="plinth", base_height=base_height,
    )  # fmt: skip
    builder = ModelBuilder()
    add_case(builder, case, size)
    return builder.build()


def _create_support(
    desk: DeskParameters, support: Support, depth: float, height: float
) -> tuple[Material, Mesh]:
    """Create the right-hand support around x = 0."""
    body, reach = Material(desk.finish), depth / 2 - 4
    rail = create_box(2.4, 4, 2 * reach).translate(y=height - 4)
    match support:
        case "trestle":
            leg = create_beam((0, height, 6), (0, 0.6, reach), 4, 4)
            brace = create_box(2.4, 4, reach * 1.45).translate(y=height * 0.3)
            return desk.wood, merge_meshes([pair_z(leg), brace, rail])
        case "cross":
            leg = create_beam((0, height - 1, -reach), (0, 1, reach), 3, 3.5)
            return desk.metal, merge_meshes([pair_z(leg), rail])
        case "loop":
            frame = create_frame(depth - 3, height, 4, 2.5).translate(z=-2)
            return desk.metal, frame.rotate_y(90).translate(y=height / 2)
        case "panel":
            return body, create_box(3, height, depth - 1).translate(x=3)
        case "column":
            lower, upper = create_box(6, height * 0.55, 8.5), create_box(5, height, 7.5)
            frame = merge_meshes([lower, upper, create_box(7, 3, depth - 4, 1.2), rail])
            return desk.metal, frame.translate(x=-6)
        case _:
            leg = create_leg(BRANDS[desk.brand].leg, height, 5).translate(z=reach - 1)
            return get_leg_material(desk, body), merge_meshes([pair_z(leg), rail])


def _add_upper(builder: ModelBuilder, desk: DeskParameters) -> None:
    width, depth, height = desk.size
    body, rise, back = Material(desk.finish), height - _DESK_HEIGHT, -depth / 2
    center = (0, _DESK_HEIGHT + rise / 2, back + 4)
    match desk.upper:
        case "riser":
            riser = _build_case(desk, Size(width - 4, 20, rise), "drawer open drawer", 0)
            builder.add_model(riser, y=_DESK_HEIGHT, z=back + 11)
        case "hutch":
            side = create_box(2, rise, 24).translate(width / 2 - 2, _DESK_HEIGHT, back + 12)
            builder.add(body, pair_x(side))
            for y in (height - 30, height - 2):
                builder.add(body, create_box(width - 6, 2, 24).translate(y=y, z=back + 12))
            add_books(builder, width - 6, 26, (0, height - 28, back + 12))
        case "round mirror":
            builder.add(
                desk.metal, create_hoop(rise / 2 - 1, 1).translate(z=0.8).translate(*center)
            )
            builder.add(MIRROR, create_disc(rise / 2 - 1, 1.4, 32).translate(*center))
            builder.add(desk.metal, create_box(20, 2, 7).translate(0, _DESK_HEIGHT, back + 5))
        case "triple mirror":
            for material, leaf, wing in (
                (body, create_frame(42, rise, 2, 3), create_frame(22, rise - 10, 2, 3)),
                (MIRROR, create_plate(40, rise - 2, 1), create_plate(20, rise - 12, 1)),
            ):
                wings = pair_x(wing.translate(x=11, y=-5).rotate_y(-25).translate(x=21))
                builder.add(material, leaf.translate(*center), wings.translate(*center))


def _create_top(desk: DeskParameters) -> Mesh:
    x, z = desk.width / 2, desk.depth / 2
    if desk.is_corner:
        inner_x, inner_z = x - _RETURN_DEPTH, _RETURN_DEPTH - z
        corner = [(inner_x, z), (inner_x, inner_z + 12), (inner_x - 12, inner_z), (-x, inner_z)]
        return create_slab([(-x, -z), (x, -z), (x, z), *corner], _TOP_THICKNESS, 0.6)
    radius = {"nordic": 4, "midcentury": 8, "zen": 6, "luxe": 10}.get(desk.brand, 1)
    outline = create_rectangle_outline(desk.width, desk.depth, radius)
    return create_slab(outline, _TOP_THICKNESS, 0.6)


def build_desk(desk: DeskParameters) -> Model:
    builder = ModelBuilder()
    underside = (desk.height if desk.upper == "none" else _DESK_HEIGHT) - _TOP_THICKNESS
    builder.add(Material(desk.finish), _create_top(desk).translate(y=underside))
    knee_edges = []
    for side, support in ((-1, desk.left), (1, desk.right)):
        depth = _RETURN_DEPTH if desk.is_corner and side < 0 else desk.depth
        z = (depth - desk.depth) / 2
        if support in _PEDESTAL_LAYOUTS:
            size = Size(_PEDESTAL_WIDTH, depth - 4, underside)
            pedestal = _build_case(desk, size, _PEDESTAL_LAYOUTS[support], 5)
            builder.add_model(pedestal, x=side * ((desk.width - _PEDESTAL_WIDTH) / 2 - 3), z=z)
            knee_edges.append(side * (desk.width / 2 - _PEDESTAL_WIDTH - 3))
        else:
            material, mesh = _create_support(desk, support, depth, underside)
            builder.add(material, mesh.translate(x=desk.width / 2 - 6, z=z).scale(x=side))
            knee_edges.append(side * (desk.width / 2 - 8))
    knee_width, knee_x = knee_edges[1] - knee_edges[0], sum(knee_edges) / 2
    if desk.drawer_count:
        size = Size(knee_width, desk.depth - 4, 12)
        drawers = _build_case(desk, size, "drawer " * desk.drawer_count, 0)
        builder.add_model(drawers, x=knee_x, y=underside - 12)
    else:
        stretcher = create_box(knee_width + 4, 6, 2).translate(knee_x, underside - 6)
        builder.add(Material(desk.finish), stretcher.translate(z=6 - desk.depth / 2))
    if desk.left == "column":
        switch = create_box(9, 2, 5).translate(desk.width / 2 - 22, underside - 2)
        builder.add(IRON, switch.translate(z=desk.depth / 2 - 2.5))
    _add_upper(builder, desk)
    return builder.build()


DESK = Family("desk", DeskParameters, build_desk)
