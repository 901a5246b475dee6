"""Furniture made only for outdoors: loungers, porch chairs, picnic tables and parasols."""

import math
from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import FinishedParameters
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_arc,
    create_beam,
    create_box,
    create_cylinder,
    create_legs,
    create_rod,
    create_sheet,
    get_cell_centers,
    merge_meshes,
    pair_x,
    pair_z,
)
from roomwright.catalog.modeling.supports import create_rectangular_loop
from roomwright.catalog.modeling.upholstery import PaddingStyle, create_flat_padding

_STONE = Material("stone", "#55585C")
_LOUNGER_BACK_LENGTH = 74


def _create_decking(width: float, length: float, spacing: float = 8) -> Mesh:
    """Create slats that run along x, on two bearers."""
    count = round(length / spacing)
    slat = create_box(width, 2.2, length / count - 1, 0.5)
    bearer = create_box(3.5, 4, length - 1).translate(width / 2 - min(width * 0.15, 26), -3.8)
    slats = [slat.translate(z=z) for z in get_cell_centers(length + 1, count)]
    return merge_meshes([*slats, pair_x(bearer)])


class LoungerParameters(FinishedParameters):
    base: Literal["block", "sled", "wheels"]
    cushion: PaddingStyle | None = None
    has_arms: bool = False


def build_lounger(p: LoungerParameters) -> Model:
    builder = ModelBuilder()
    frame = p.metal if p.base == "sled" else p.wood
    y, length, end = 27, p.depth - _LOUNGER_BACK_LENGTH, p.depth / 2
    hinge = end - length
    thickness = 9 if p.cushion else 2
    angle = math.degrees(math.asin((p.height - y - thickness * 0.75) / _LOUNGER_BACK_LENGTH))

    def add_surface(material: Material, seat: Mesh, back: Mesh) -> None:
        raised = back.translate(z=-_LOUNGER_BACK_LENGTH / 2).rotate_x(angle)
        builder.add(material, seat.translate(0, y, end - length / 2), raised.translate(0, y, hinge))

    lengths, width = (length, _LOUNGER_BACK_LENGTH), p.width - 6
    add_surface(p.wood, *(_create_decking(width, part) for part in lengths))
    if p.cushion:
        pads = (create_flat_padding(p.cushion, width, part, 8).translate(y=1.5) for part in lengths)
        add_surface(p.primary, *pads)
    x = p.width / 2 - 2
    builder.add(frame, pair_x(create_box(3.4, 6, p.depth).translate(x, y - 4)))
    builder.add(frame, create_box(2 * x, 5, 3).translate(0, y - 4, 2 - end))
    builder.add(frame, create_beam((0, y - 2, 3 - end), (0, y + 22, hinge - 32), width / 2, 1.5))
    if p.base == "sled":
        runner = create_rectangular_loop(p.width, y - 2, 2, 5).translate(z=end - 28)
        builder.add(frame, pair_z(runner))
    else:
        builder.add(frame, create_legs("block", p.width - 1, p.depth - 40, y, 5))
    if p.base == "wheels":
        wheel = create_rod((x - 1, 11, 22 - end), (x + 2.6, 11, 22 - end), 11, segments=24)
        builder.add(frame, pair_x(wheel))
    if p.has_arms:
        arm = create_rectangular_loop(52, 24, 2.4, 4).rotate_y(90).translate(x, y, hinge + 20)
        builder.add(frame, pair_x(arm))
    return builder.build()


class PorchChairParameters(FinishedParameters):
    crest: Literal["fan", "straight"]
    seat_count: int


def build_porch_chair(p: PorchChairParameters) -> Model:
    builder = ModelBuilder()
    x, end, inner_width = p.width / 2 - 9, p.depth / 2, p.width - 22
    side = [
        create_box(3, 54, 9).translate(x, z=end - 9),
        create_beam((x - 3, 31, end - 3), (x - 3, 4.5, 2 - end), 3, 9),
        create_box(13, 2.4, p.depth - 16, 1.1).translate(p.width / 2 - 6.5, 54, 8),
        create_box(3, 46, 6).translate(x, 9, 20 - end),
    ]
    seat = _create_decking(inner_width, 52).rotate_x(-14).translate(y=30, z=end - 27)
    boards = [create_box(p.width - 12, 6, 2.4).translate(y=33, z=-2)]
    seat_width, back_length = inner_width / p.seat_count, (p.height - 22) / math.cos(0.38)
    for center in get_cell_centers(inner_width, p.seat_count):
        for offset in get_cell_centers(seat_width, 5):
            drop = 60 * (offset / seat_width) ** 2 if p.crest == "fan" else 0
            board = create_box(seat_width / 5 - 0.9, back_length - drop, 2, 0.9)
            boards.append(board.translate(center + offset))
    back = merge_meshes(boards).rotate_x(-22).translate(y=22, z=end - 50)
    builder.add(p.primary, pair_x(merge_meshes(side)), seat, back)
    return builder.build()


def build_picnic_table(p: FinishedParameters) -> Model:
    builder = ModelBuilder()
    x, seat_y, top_depth = p.width * 0.35, p.height * 0.58, p.depth * 0.48
    bench = _create_decking(p.width, p.depth * 0.17, 12).translate(y=seat_y, z=p.depth * 0.415)
    leg = create_beam((x, p.height - 4, top_depth * 0.28), (x, 1.5, p.depth * 0.36), 4, 8)
    bearer = create_box(4, 8, p.depth - 4).translate(x - 4, seat_y - 8)
    top = _create_decking(p.width, top_depth, 12).translate(y=p.height - 2.2)
    builder.add(p.primary, top, pair_z(bench), pair_x(pair_z(leg)), pair_x(bearer))
    return builder.build()


class ParasolParameters(FinishedParameters):
    canopy: Literal["square", "octagonal", "domed"]
    pole: Literal["center", "cantilever"]
    has_valance: bool = False


def _create_canopy(p: ParasolParameters, top: float) -> Mesh:
    count = {"square": 4, "octagonal": 8, "domed": 16}[p.canopy]
    corners = create_arc(1, 180 / count, 360 + 180 / count, count + 1)
    corners = corners / np.ptp(corners, axis=0) * (p.width, p.depth)
    exponent = 2.2 if p.canopy == "domed" else 1.15
    rows = [(t, top - p.width * 0.17 * t**exponent) for t in np.linspace(0.01, 1, 6)]
    if p.has_valance:
        rows += [(1, rows[-1][1] - 1), (1, rows[-1][1] - 13)]
    grid = np.array([np.insert(corners * scale, 1, y, axis=1) for scale, y in rows])
    return merge_meshes(create_sheet(grid[:, index : index + 2]) for index in range(count))


def build_parasol(p: ParasolParameters) -> Model:
    builder = ModelBuilder()
    top = p.height - 6
    builder.add(p.primary, _create_canopy(p, top))
    if p.pole == "center":
        builder.add(p.wood, create_rod((0, 0, 0), (0, p.height, 0), 2.2))
        builder.add(_STONE, create_cylinder(25, 7, bevel=2), create_cylinder(3.4, 32))
    else:
        z = 4 - p.depth / 2
        mast = create_beam((0, 0, z), (0, top - 14, z), 6, 7)
        boom = create_beam((0, top - 18, z), (0, p.height - 2, 0), 4, 4)
        builder.add(p.metal, mast, boom, create_rod((0, top - 4, 0), (0, p.height - 1, 0), 2))
        builder.add(_STONE, create_box(85, 8, 85, 2).translate(z=z + 38.5))
    return builder.build()


LOUNGER = Family("sun-lounger", LoungerParameters, build_lounger)
PORCH_CHAIR = Family("porch-chair", PorchChairParameters, build_porch_chair)
PICNIC_TABLE = Family("picnic-table", FinishedParameters, build_picnic_table)
PARASOL = Family("parasol", ParasolParameters, build_parasol)
