"""Bed frames. A frame is 10 cm wider and 14 cm longer than its mattress."""

from typing import Literal

from roomwright.catalog.families.beds.bedding import create_bedding
from roomwright.catalog.families.beds.headboards import THICKNESS, HeadboardStyle, create_headboard
from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import FinishedParameters
from roomwright.catalog.modeling import (
    LegStyle,
    Model,
    ModelBuilder,
    create_box,
    create_front,
    create_handle,
    create_leg,
    create_legs,
    get_cell_centers,
    get_metal,
    merge_meshes,
    pair_x,
    pair_z,
)
from roomwright.catalog.taxonomy import BRANDS

_RAIL_TOP = 36
_POSTER_HEADBOARD_HEIGHT = 112


class BedParameters(FinishedParameters):
    headboard: HeadboardStyle
    base: LegStyle | Literal["floating", "divan", "drawers"]
    extra: Literal["none", "footboard", "posts", "canopy"] = "none"


def add_drawers(builder: ModelBuilder, p: FinishedParameters, x: float, length: float) -> None:
    """Add two under-bed drawers to each of the sides at plus and minus `x`."""
    brand = BRANDS[p.brand]
    front = create_front("slab" if p.is_upholstered else brand.front, length / 2 - 8, 21)
    for z in get_cell_centers(length - 10, 2):
        builder.add(p.primary, pair_x(front.rotate_y(90).translate(x - 1, 18, z)))
        handle = create_handle(brand.handle).rotate_y(90).translate(x + 0.6, 21, z)
        builder.add(get_metal(p.brand), pair_x(handle))


def _add_base(builder: ModelBuilder, p: BedParameters) -> None:
    width, length = p.width - (5 if p.base == "drawers" else 1), p.depth - THICKNESS / 2
    if p.base in ("divan", "drawers"):
        bottom, feet = 4.0, create_legs("block", width - 4, length - 4, 5, 7)
    elif p.base == "floating":
        bottom, feet = 20, create_box(width - 40, 21, length - 44)
    else:
        bottom = 28 if p.finish == "metal" else 11 if p.base in ("bun", "block") else 18
        thickness = {"bun": 11, "block": 8, "pin": 7}.get(p.base, 6.5)
        feet = create_legs(p.base, width - 2, length - 2, bottom + 1, thickness)
    frame = create_box(width, _RAIL_TOP - bottom, length, 3.5 if p.is_upholstered else 0.9)
    builder.add(p.primary, frame.translate(y=bottom, z=THICKNESS / 4))
    builder.add(p.get_leg_material(p.base), feet.translate(z=THICKNESS / 4))
    if p.base == "drawers":
        add_drawers(builder, p, width / 2, length)


def _add_posts(builder: ModelBuilder, p: BedParameters) -> None:
    bar = 3 if p.finish == "metal" else 6
    x, z = p.width / 2 - bar / 2, p.depth / 2 - bar / 2 - 0.5
    post = create_box(bar, p.height, bar, 0.8)
    if p.extra == "posts":
        turning = create_leg("turned", p.height - 60, bar + 1).scale(y=-1).translate(y=p.height)
        post = merge_meshes([create_box(bar + 1, 60, bar + 1, 0.8), turning])
    members = [pair_z(pair_x(post.translate(x, z=z)))]
    if p.extra == "canopy":
        members += [
            pair_z(create_box(2 * x, bar, bar * 0.8).translate(y=p.height - bar, z=z)),
            pair_x(create_box(bar * 0.8, bar, 2 * z).translate(x, p.height - bar)),
        ]
    builder.add(p.primary if p.finish == "metal" else p.wood, *members)


def build_bed(p: BedParameters) -> Model:
    builder = ModelBuilder()
    _add_base(builder, p)
    has_posts = p.extra in ("posts", "canopy")
    head_height = _POSTER_HEADBOARD_HEIGHT if has_posts else p.height
    for material, mesh in create_headboard(p.headboard, p.primary, p.width, head_height):
        builder.add(material, mesh.translate(z=(THICKNESS - p.depth) / 2))
    if p.extra == "footboard":
        for material, mesh in create_headboard(p.headboard, p.primary, p.width, 72):
            builder.add(material, mesh.translate(z=p.depth / 2 - 2.5))
    if has_posts:
        _add_posts(builder, p)
    builder.add_model(create_bedding(p.brand, p.width - 10, p.depth - 14), y=_RAIL_TOP - 5, z=1)
    return builder.build()


BED = Family("bed", BedParameters, build_bed)
