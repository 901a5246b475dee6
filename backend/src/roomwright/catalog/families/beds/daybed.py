"""Daybeds: a single mattress along the wall, enclosed on three sides."""

from typing import Literal

from roomwright.catalog.families.beds.headboards import HeadboardStyle, create_headboard
from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import CREAM_FABRIC, WHITE_LINEN, FinishedParameters
from roomwright.catalog.modeling import (
    Model,
    ModelBuilder,
    create_box,
    create_cushion,
    create_front,
    create_handle,
    get_cell_centers,
    get_metal,
    pair_x,
)
from roomwright.catalog.modeling.upholstery import create_pillow
from roomwright.catalog.taxonomy import BRANDS


class DaybedParameters(FinishedParameters):
    side: HeadboardStyle
    underbed: Literal["open", "drawers", "trundle"]


def build_daybed(p: DaybedParameters) -> Model:
    builder = ModelBuilder()
    length = p.width - 14
    for material, mesh in create_headboard(p.side, p.primary, p.width - 2, p.height):
        builder.add(material, mesh.translate(z=3.5 - p.depth / 2))
    for material, mesh in create_headboard(p.side, p.primary, p.depth, p.height - 12):
        builder.add(material, pair_x(mesh.rotate_y(-90).translate(p.width / 2 - 3.5)))
    builder.add(p.primary, create_box(length + 6, 9, p.depth - 5, 1.5).translate(y=26))
    builder.add(WHITE_LINEN, create_cushion(length, 19, p.depth - 9, 5, 1).translate(y=33, z=2))
    pillow = create_pillow(length / 3 - 6, 38, 17).rotate_x(-18).translate(y=49, z=24 - p.depth / 2)
    builder.add(CREAM_FABRIC, *(pillow.translate(x) for x in get_cell_centers(length - 10, 3)))
    if p.underbed != "open":
        brand, count = BRANDS[p.brand], 3 if p.underbed == "drawers" else 1
        builder.add(p.primary, create_box(length, 22, p.depth - 12).translate(y=3))
        front = create_front("slab" if p.is_upholstered else brand.front, length / count - 1, 22)
        for x in get_cell_centers(length, count):
            builder.add(p.primary, front.translate(x, 14, p.depth / 2 - 6))
        for x in get_cell_centers(length, max(count, 2)):
            handle = create_handle(brand.handle).translate(x, 17, p.depth / 2 - 4.3)
            builder.add(get_metal(p.brand), handle)
    return builder.build()


DAYBED = Family("daybed", DaybedParameters, build_daybed)
