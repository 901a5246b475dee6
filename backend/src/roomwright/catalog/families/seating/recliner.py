"""Reclining chairs and sofas, upright or with the footrest raised."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import FinishedParameters
from roomwright.catalog.families.seating.sofa_parts import (
    ARM_WIDTHS,
    SEAM,
    ArmStyle,
    BaseStyle,
    create_arm,
    create_base,
    get_base_height,
)
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_cushion,
    create_cylinder,
    get_cell_centers,
    merge_meshes,
    pair_x,
)
from roomwright.catalog.modeling.upholstery import PaddingStyle, create_padding

_BODY_DEPTH = 80
_BACK_LENGTH = 68


class ReclinerParameters(FinishedParameters):
    arm: ArmStyle
    back: PaddingStyle
    base: BaseStyle | Literal["swivel"]
    seat_count: int
    is_reclined: bool = False


def _create_seat(p: ReclinerParameters, width: float, bottom: float) -> Mesh:
    headrest = create_cushion(width - 6, 22, 13, 5, 2).translate(y=_BACK_LENGTH - 23, z=9)
    back = merge_meshes([create_padding(p.back, width, _BACK_LENGTH, 19), headrest])
    back = back.rotate_x(-42 if p.is_reclined else -17).translate(y=36, z=17)
    cushion = create_cushion(width, 18, _BODY_DEPTH - 14, 6, 2.5).translate(y=30, z=48)
    if p.is_reclined:
        footrest = create_cushion(width - 2, 11, 44, 4, 1.5).translate(y=34, z=_BODY_DEPTH + 24)
    else:
        footrest = create_cushion(width - 1, 33 - bottom, 9, 3.5, 1.2)
        footrest = footrest.translate(y=bottom, z=_BODY_DEPTH - 3)
    return merge_meshes([back, cushion, footrest])


def build_recliner(p: ReclinerParameters) -> Model:
    builder = ModelBuilder()
    if p.base == "swivel":
        bottom = 9.0
        diameter = min(p.width, _BODY_DEPTH) - 8
        discs = [create_cylinder(diameter / 2, 3, bevel=1, segments=32), create_cylinder(9, 10)]
        builder.add(p.metal, merge_meshes(discs).translate(z=_BODY_DEPTH / 2))
    else:
        bottom = get_base_height(p.base)
        base = create_base(p.base, p.width, _BODY_DEPTH).translate(z=_BODY_DEPTH / 2)
        builder.add(p.get_leg_material(p.base), base)
    inner_width = p.width - 2 * ARM_WIDTHS[p.arm]
    seat = _create_seat(p, inner_width / p.seat_count - SEAM, bottom)
    deck = create_box(inner_width + 8, 33 - bottom, _BODY_DEPTH - 8, 2)
    builder.add(
        p.primary,
        pair_x(create_arm(p.arm, _BODY_DEPTH, bottom, 68).translate(p.width / 2)),
        deck.translate(y=bottom, z=_BODY_DEPTH / 2 - 3),
        *(seat.translate(x) for x in get_cell_centers(inner_width, p.seat_count)),
    )
    if p.is_reclined:
        x = inner_width / 2 - 8
        builder.add(p.metal, pair_x(create_beam((x, 22, 70), (x, 35, 110), 1, 3)))
    return builder.build()


RECLINER = Family("recliner", ReclinerParameters, build_recliner)
