"""Backless seats on legs: stools, bar stools and benches."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import FinishedParameters
from roomwright.catalog.modeling import (
    LegStyle,
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_ellipse_outline,
    create_legs,
    create_rectangle_outline,
    create_ring,
    create_rod,
    create_slab,
    create_sweep,
    create_tube,
    get_cell_centers,
    merge_meshes,
    pair_x,
    pair_z,
    smooth_path,
)
from roomwright.catalog.modeling.supports import create_rectangular_loop, create_trumpet_base
from roomwright.catalog.modeling.upholstery import create_flat_padding

_FOOTREST_DROP = 42


class StoolParameters(FinishedParameters):
    seat: Literal["round", "board", "saddle", "slatted", "plain", "tufted", "channel"]
    base: LegStyle | Literal["splayed", "sled", "cross", "panel", "trumpet"]
    has_shelf: bool = False


def _create_slats(width: float, depth: float, thickness: float) -> Mesh:
    count = round(depth / 7)
    slat = create_box(width, thickness, depth / count - 1, 0.6)
    batten = create_box(4, thickness * 0.6, depth - 2).translate(width / 2 - 6)
    slats = [slat.translate(z=z) for z in get_cell_centers(depth + 1, count)]
    return merge_meshes([*slats, pair_x(batten)])


def _create_seat(p: StoolParameters) -> Mesh:
    thickness = 8 if p.is_upholstered else 3.4
    match p.seat:
        case "round":
            return create_slab(create_ellipse_outline(p.width, p.depth), thickness, thickness * 0.4)
        case "board":
            return create_slab(create_rectangle_outline(p.width, p.depth, 2.5), thickness, 0.8)
        case "saddle":
            path = smooth_path([(-p.width / 2, 3, 0), (0, 0, 0), (p.width / 2, 3, 0)], 9)
            section = create_rectangle_outline(p.depth, thickness, thickness * 0.35)
            return create_sweep(path, section).translate(y=thickness / 2)
        case "slatted":
            return _create_slats(p.width, p.depth, thickness)
        case _:
            return create_flat_padding(p.seat, p.width, p.depth, 11)


def _create_base(p: StoolParameters, width: float, depth: float, height: float) -> Mesh:
    x, z = width / 2 - 2, depth / 2 - 2
    match p.base:
        case "splayed":
            leg = create_rod((x + 3, 0.2, z + 3), (x - 2, height, z - 2), 1.3, 1.9)
            return pair_z(pair_x(leg))
        case "sled":
            return pair_x(create_rectangular_loop(depth, height, 2, 2.4).rotate_y(90).translate(x))
        case "cross":
            cross = pair_z(create_beam((x, 1, z), (x, height - 1, -z), 3, 3.4))
            tie = create_rod((-x, height / 2, 0), (x, height / 2, 0), 1.2)
            return merge_meshes([pair_x(cross), tie])
        case "panel":
            tie = create_box(2 * x, 7, 2.5).translate(y=height - 8)
            return merge_meshes([pair_x(create_box(3.4, height, depth).translate(x)), tie])
        case "trumpet":
            return create_trumpet_base(p.width, height)
        case _:
            return create_legs(p.base, width, depth, height, 4.2)


def _create_footrest(p: StoolParameters, width: float, depth: float) -> Mesh:
    y = p.height - _FOOTREST_DROP
    if p.base == "trumpet":
        spoke = create_rod((-14, y, 0), (14, y, 0), 0.7)
        return merge_meshes([create_ring(14, 0.9).translate(y=y), spoke])
    offset = 3 - 5 * y / p.height if p.base == "splayed" else 0
    x, z = width / 2 - 2 + offset, depth / 2 - 2 + offset
    corners = [(x, y, z), (-x, y, z), (-x, y, -z), (x, y, -z)]
    return create_tube(corners, 0.95, bend_radius=1.5, closed=True)


def build_stool(p: StoolParameters) -> Model:
    builder = ModelBuilder()
    seat = _create_seat(p)
    underside = p.height - seat.bounds[1, 1]
    builder.add(p.wood if p.finish == "metal" else p.primary, seat.translate(y=underside))
    width, depth = (
        (p.width * 0.72, p.depth * 0.72) if p.seat == "round" else (p.width - 5, p.depth - 5)
    )
    frame = p.metal if p.base == "trumpet" else p.get_leg_material(p.base)
    builder.add(frame, _create_base(p, width, depth, underside + 2))
    if p.base in ("turned", "square", "block"):
        builder.add(frame, create_box(width - 1.5, 5, depth - 1.5).translate(y=underside - 4.5))
    if p.height > 55:
        builder.add(frame, _create_footrest(p, width, depth))
    if p.has_shelf:
        builder.add(p.wood, _create_slats(width - 2, depth - 2, 2).translate(y=12))
    return builder.build()


STOOL = Family("stool", StoolParameters, build_stool)
