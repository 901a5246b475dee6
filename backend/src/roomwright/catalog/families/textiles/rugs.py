"""Rugs, whose pattern is geometry so that it needs no texture."""

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import LINEN, PRIMARY_FABRIC
from roomwright.catalog.families.fittings.outlines import (
    OutlineShape,
    create_outline,
    get_outline_points,
)
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.patterns import Pattern, paint_pattern
from roomwright.catalog.families.fittings.shapes import create_level_ring, repeat_along_x
from roomwright.catalog.modeling import (
    Material,
    Model,
    ModelBuilder,
    create_box,
    create_loft,
    pair_x,
)
from roomwright.catalog.taxonomy import get_colors

_FRINGE_LENGTH = 6
_ACCENT_COLOR_IDS = {
    "nordic": ("ivory", "taupe", "charcoal"),
    "studio": ("white", "mustard", "navy"),
    "loft": ("grey", "sand", "rust"),
    "heritage": ("navy", "cream", "terracotta"),
    "midcentury": ("cream", "rust", "navy"),
    "coastal": ("denim", "white", "sand"),
    "luxe": ("brass", "ivory", "charcoal"),
    "zen": ("smoked-oak", "ivory", "terracotta"),
}


class RugParameters(BrandedParameters):
    pattern: Pattern
    shape: OutlineShape = "rectangular"
    has_fringe: bool = False


def build_rug(rug: RugParameters) -> Model:
    width, depth, height = rug.size
    builder = ModelBuilder()
    woven_width = width - 2 * _FRINGE_LENGTH * rug.has_fringe
    area = create_outline(rug.shape, woven_width, depth)
    accents = [Material("fabric", color) for color in get_colors(*_ACCENT_COLOR_IDS[rug.brand])]
    for material, surface in paint_pattern(rug.pattern, area, [PRIMARY_FABRIC, *accents]):
        builder.add(material, surface.rotate_x(-90).translate(y=height))
    edge = get_outline_points(area) * (1, -1)
    rings = [create_level_ring(edge, y) for y in (0, height)]
    builder.add(PRIMARY_FABRIC, create_loft(rings, capped=False))
    if rug.has_fringe:
        tassel = create_box(1.2, height / 2, _FRINGE_LENGTH, 0)
        fringe = repeat_along_x(tassel, depth, round(depth / 3)).rotate_y(90)
        builder.add(LINEN, pair_x(fringe.translate(x=(width - _FRINGE_LENGTH) / 2)))
    return builder.build()


RUG = Family("rug", RugParameters, build_rug)
