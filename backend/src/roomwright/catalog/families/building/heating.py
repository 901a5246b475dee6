"""Radiators, fireplaces and stoves."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import (
    BLACK_GLASS,
    CHROME,
    FLAME,
    GRAPHITE,
    IRON,
    PRIMARY_METAL,
    PRIMARY_PAINT,
    SLATE,
)
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import (
    create_frame,
    create_plate,
    repeat_along_x,
    repeat_along_y,
)
from roomwright.catalog.modeling import (
    Material,
    Model,
    ModelBuilder,
    create_arc,
    create_box,
    create_cylinder,
    create_front,
    create_handle,
    create_lathe,
    create_legs,
    create_panel,
    create_rod,
    create_tube,
    get_cell_centers,
    pair_x,
)
from roomwright.catalog.taxonomy import BRANDS

_LOG = Material("wood", "#6B4A32")
_FLAME_PROFILE = ((0, 0), (0.2, 0.15), (0.22, 0.35), (0.1, 0.7), (0, 1))


class RadiatorParameters(BrandedParameters):
    style: Literal["panel", "column", "flat-bar", "tube", "ladder"]


class FireplaceParameters(BrandedParameters):
    style: Literal["mantel", "arched", "linear", "box stove", "round stove"]


def build_radiator(radiator: RadiatorParameters) -> Model:
    width, depth, height = radiator.size
    builder, span = ModelBuilder(), width - 10
    z = depth / 2 - 1.3
    headers = [create_rod((-span / 2, y, -z), (span / 2, y, -z), 1.3) for y in (4, height - 4)]
    match radiator.style:
        case "panel":
            rib = create_box(1.8, height - 6, 1.6, 0.7).translate(y=3, z=depth / 2 - 0.8)
            body = create_box(span, height, depth - 0.8, 0.6).translate(z=-0.4)
            builder.add(PRIMARY_PAINT, body, repeat_along_x(rib, span - 4, round(span / 3.4)))
            slot = create_box(1.2, 0.2, depth - 4, 0).translate(y=height - 0.1)
            builder.add(GRAPHITE, repeat_along_x(slot, span - 4, round(span / 3)))
        case "column":
            path = [(0, 1.3, -z), (0, 1.3, z), (0, height - 1.3, z), (0, height - 1.3, -z)]
            section = create_tube(path, 1.4, 3, closed=True, segments=6)
            builder.add(PRIMARY_PAINT, repeat_along_x(section, span, round(span / 4.6)), *headers)
        case "flat-bar":
            bar = create_box(6, height, depth - 2.4, 0.6).translate(z=1.2)
            builder.add(PRIMARY_PAINT, repeat_along_x(bar, span, round(span / 7.2)), *headers)
        case "tube":
            tube = create_cylinder(depth / 2 - 1, height, bevel=0.7, segments=12).translate(z=1)
            builder.add(PRIMARY_PAINT, repeat_along_x(tube, span, round(span / 5.8)), *headers)
        case "ladder":
            upright = create_cylinder(1.6, height, segments=12).translate(span / 2, 0, -z)
            rung = create_tube(
                [(-span / 2, 0, -z), (0, 0, depth / 2 + 2), (span / 2, 0, -z)], 1.1, 40
            )
            groups = repeat_along_y(repeat_along_y(rung, 21, 4), height - 4, round(height / 32))
            builder.add(PRIMARY_METAL, pair_x(upright), groups.translate(y=height / 2))
    valve = create_rod((span / 2 - 1, 4, -z), (width / 2 - 2, 4, -z), 1)
    head = create_cylinder(1.9, 9, segments=12).translate(width / 2 - 1.9, 1, 0.6 - z)
    builder.add(CHROME, pair_x(valve), pair_x(head))
    return builder.build()


def _add_fire(builder: ModelBuilder, width: float, height: float, y: float, z: float) -> None:
    for index, x in enumerate(get_cell_centers(width, max(round(width / 7), 3))):
        flame_height = height * (0.55 + 0.15 * (index * 5 % 4))
        flame = create_lathe(_FLAME_PROFILE, 8).scale(20, flame_height, 5)
        builder.add(FLAME, flame.translate(x, y + 3, z))
    for x in get_cell_centers(width, max(round(width / 20), 2)):
        builder.add(_LOG, create_rod((x - 9, y + 2, z + 1), (x + 9, y + 4, z), 2.2))


def _add_surround(builder: ModelBuilder, fireplace: FireplaceParameters) -> None:
    width, depth, height = fireplace.size
    back, jamb_x, half_opening = -depth / 2, width / 2 - 6, width / 2 - 27
    front, opening_top = back + 20, height - 32
    head = [(half_opening, opening_top), (-half_opening, opening_top)]
    if fireplace.style == "arched":
        arc = create_arc(1, 0, 180, 17) * (half_opening, 22)
        head = [(x, y + opening_top - 18) for x, y in arc]
    shoulders = [(-jamb_x, 0), (-jamb_x, height - 6), (jamb_x, height - 6), (jamb_x, 0)]
    surround = create_panel([(half_opening, 0), *head, (-half_opening, 0), *shoulders], 20)
    builder.add(PRIMARY_PAINT, surround.translate(z=back + 10))
    builder.add(SLATE, create_box(width - 4, 4, depth, 0.8))
    builder.add(IRON, create_box(2 * half_opening + 2, opening_top + 6, 4).translate(z=back + 2.2))
    cornice = create_box(width - 6, 4, 23, 1.5).translate(y=height - 8, z=back + 11.5)
    shelf = create_box(width, 4.5, 27, 0.9).translate(y=height - 4.5, z=back + 13.5)
    builder.add(PRIMARY_PAINT, cornice)
    builder.add(fireplace.wood if fireplace.brand in ("loft", "coastal") else PRIMARY_PAINT, shelf)
    style = BRANDS[fireplace.brand].front
    pilaster = create_front(style, 15, opening_top - 8).translate(
        jamb_x - 10, opening_top / 2 + 6, front
    )
    frieze = create_front(style, 2 * jamb_x - 5, 15).translate(0, height - 18, front)
    foot = create_box(19, 12, 3).translate(jamb_x - 10, 0, front + 1)
    builder.add(PRIMARY_PAINT, pair_x(pilaster), frieze, pair_x(foot))
    grate_bar = create_box(1.2, 12, 1.2).translate(y=4, z=front - 1)
    builder.add(IRON, repeat_along_x(grate_bar, half_opening * 1.4, 9))
    _add_fire(builder, half_opening * 1.3, 34, 8, front - 8)


def _add_stove(builder: ModelBuilder, stove: FireplaceParameters) -> None:
    width, depth, height = stove.size
    top, face = height * 0.55, depth / 2 - 3.5
    if stove.style == "round stove":
        builder.add(PRIMARY_PAINT, create_cylinder(width / 2, top, bevel=2, segments=32))
        window_width, window_height, y = width * 0.6, top * 0.42, top * 0.62
        face = width / 2
        casing = create_plate(window_width + 5, window_height + 5, 14, 0.9)
        builder.add(PRIMARY_PAINT, casing.translate(0, y, face - 13.9))
    else:
        body = create_box(width - 4, top - 14, depth - 5, 1.5).translate(y=12, z=-1)
        builder.add(PRIMARY_PAINT, body, create_box(width, 2.5, depth, 1).translate(y=top - 2.5))
        builder.add(PRIMARY_PAINT, create_legs("square", width - 6, depth - 8, 13, 5))
        window_width, window_height, y = width - 12, top - 24, top / 2 + 5
    builder.add(PRIMARY_PAINT, create_cylinder(7.5, height - top).translate(y=top, z=-4))
    builder.add(BLACK_GLASS, create_plate(window_width, window_height, 0.4).translate(0, y, face))
    builder.add(GRAPHITE, create_frame(window_width, window_height, 2.5, 2.5).translate(0, y, face))
    handle = create_handle("bar", 12).rotate_z(90)
    builder.add(CHROME, handle.translate(window_width / 2 + 1, y, face))
    _add_fire(builder, window_width - 12, window_height * 0.6, y - window_height / 2 + 3, face)


def build_fireplace(fireplace: FireplaceParameters) -> Model:
    width, depth, height = fireplace.size
    builder = ModelBuilder()
    if fireplace.style == "linear":
        builder.add(PRIMARY_PAINT, create_frame(width, height, depth, 6))
        builder.add(BLACK_GLASS, create_plate(width - 2, height - 2, depth - 7))
        _add_fire(builder, width - 22, height * 0.5, 6 - height / 2, depth - 4)
    elif fireplace.style in ("mantel", "arched"):
        _add_surround(builder, fireplace)
    else:
        _add_stove(builder, fireplace)
    return builder.build()


RADIATOR = Family("radiator", RadiatorParameters, build_radiator)
FIREPLACE = Family("fireplace", FireplaceParameters, build_fireplace)
