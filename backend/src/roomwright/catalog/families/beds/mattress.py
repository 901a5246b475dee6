"""Mattresses, alone or on an adjustable base."""

from typing import Literal

from roomwright.catalog.families.beds.headboards import HeadboardStyle, create_headboard
from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import WHITE_LINEN, FinishedParameters
from roomwright.catalog.modeling import (
    Model,
    ModelBuilder,
    create_box,
    create_legs,
    create_rectangle_outline,
    create_rod,
    create_slab,
    create_sweep,
    get_cell_centers,
    pair_x,
    round_corners,
)
from roomwright.catalog.modeling.upholstery import PaddingStyle, create_flat_padding


class MattressParameters(FinishedParameters):
    top: PaddingStyle


def build_mattress(p: MattressParameters) -> Model:
    builder = ModelBuilder()
    outline = create_rectangle_outline(p.width, p.depth, 6)
    builder.add(p.primary, create_slab(outline, p.height - 5, 2))
    top = create_flat_padding(p.top, p.width - 2, p.depth - 2, 9)
    builder.add(WHITE_LINEN, top.translate(y=p.height - 9))
    return builder.build()


class AdjustableBedParameters(FinishedParameters):
    base: Literal["legs", "divan"]
    headboard: HeadboardStyle | None = None
    is_split: bool = False


def build_adjustable_bed(p: AdjustableBedParameters) -> Model:
    builder = ModelBuilder()
    bottom = 22 if p.base == "legs" else 5
    builder.add(p.primary, create_box(p.width, 34 - bottom, p.depth, 3).translate(y=bottom))
    builder.add(p.metal, create_legs("cylinder", p.width - 10, p.depth - 14, bottom + 1, 6))
    if p.headboard:
        for material, mesh in create_headboard(p.headboard, p.primary, p.width, p.height):
            builder.add(material, mesh.translate(z=4 - p.depth / 2))
    count, end = 2 if p.is_split else 1, p.depth / 2
    width = (p.width - 4) / count
    for index, x in enumerate(get_cell_centers(p.width - 4, count)):
        head_y = 82 - 18 * index
        joints = [(x, head_y, 18 - end), (x, 46, -22), (x, 46, 2), (x, 57, 42), (x, 48, end - 3)]
        path = round_corners(joints, 14)
        builder.add(WHITE_LINEN, create_sweep(path, create_rectangle_outline(width - 1, 20, 5)))
        deck = create_sweep(path, create_rectangle_outline(width - 3, 4, 1)).translate(y=-11, z=-2)
        strut = create_rod((width / 3, 32, -40), (width / 3, head_y - 22, 34 - end), 1.2)
        builder.add(p.primary, deck)
        builder.add(p.metal, pair_x(strut).translate(x))
    return builder.build()


MATTRESS = Family("mattress", MattressParameters, build_mattress)
ADJUSTABLE_BED = Family("adjustable-bed", AdjustableBedParameters, build_adjustable_bed)
