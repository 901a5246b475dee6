"""Oven fronts and hobs, shared by cookers and fitted kitchen units."""

from roomwright.catalog.families.fittings.finishes import (
    BLACK_GLASS,
    DISPLAY,
    GRAPHITE,
    IRON,
    STEEL,
)
from roomwright.catalog.families.fittings.shapes import create_disc, create_plate, repeat_along_x
from roomwright.catalog.modeling import (
    ModelBuilder,
    create_box,
    create_cylinder,
    create_handle,
    create_lathe,
    pair_x,
    pair_z,
    repeat_radially,
)

INDUCTION_HOB_HEIGHT = 0.6
GAS_HOB_HEIGHT = 3.5


def add_oven_front(
    builder: ModelBuilder, width: float, height: float, center: tuple[float, float, float]
) -> None:
    fascia_y = height / 2 - 4.5
    knob = create_disc(1.7, 3.8, 12).translate(x=width * 0.3, y=fascia_y)
    parts = (
        (BLACK_GLASS, create_plate(width, height - 9, 1.8).translate(y=-4.5)),
        (GRAPHITE, create_plate(width * 0.7, (height - 9) * 0.55, 2.1).translate(y=-7)),
        (STEEL, create_plate(width, 8.7, 1.8).translate(y=fascia_y)),
        (STEEL, create_handle("bar", width * 0.8).translate(y=height / 2 - 13, z=1.6)),
        (IRON, pair_x(knob)),
        (DISPLAY, create_plate(9, 2.6, 2.1).translate(y=fascia_y)),
    )
    for material, mesh in parts:
        builder.add(material, mesh.translate(*center))


def add_hob(builder: ModelBuilder, width: float, y: float, is_gas: bool) -> None:
    column_count = max(round(width / 29), 1)
    plate = create_box(width, 0.4, 50, 0.15)
    builder.add(STEEL if is_gas else BLACK_GLASS, plate.translate(y=y))
    if is_gas:
        grate = repeat_radially(create_box(8, 2.6, 0.9, 0.2).translate(x=6.5, y=0.5), 4)
        zones = [(IRON, create_cylinder(4, 1.8, segments=14)), (IRON, grate)]
    else:
        zones = [(STEEL, create_lathe([(9, 0), (9, 0.2), (8.2, 0.2), (8.2, 0)]))]
    for material, zone in zones:
        pair = pair_z(zone.translate(y=y + 0.4, z=12))
        builder.add(material, repeat_along_x(pair, width - 4, column_count))
