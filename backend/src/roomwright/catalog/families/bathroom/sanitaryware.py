"""Baths, basins and toilets."""

from collections.abc import Iterable
from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import CHROME, PORCELAIN, PRIMARY_CERAMIC
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import (
    create_bowl,
    create_frame,
    create_level_ring,
    create_plate,
    repeat_at_corners,
)
from roomwright.catalog.families.fittings.taps import create_mixer_tap, create_swan_tap
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_arc,
    create_box,
    create_cylinder,
    create_ellipse_outline,
    create_leg,
    create_loft,
    create_rectangle_outline,
    create_slab,
    create_smooth_mesh,
    create_tube,
    pair_x,
)

_TAP_HEIGHT = 15
_SEAT_HEIGHT = 40
# The width, depth, y and z of a horizontal cross-section.
Section = tuple[float, float, float, float]


class FixtureParameters(BrandedParameters):
    # Of the superellipse in plan: 2 is oval, and higher is squarer.
    exponent: float = 2.4


class BathParameters(FixtureParameters):
    style: Literal["built-in", "corner", "freestanding", "slipper"]
    has_feet: bool = False


class BasinParameters(FixtureParameters):
    support: Literal["pedestal", "half-pedestal", "trap", "console", "column", "none"]


class ToiletParameters(FixtureParameters):
    cistern: Literal["close", "high", "concealed", "none"]
    is_wall_hung: bool = False


def _create_column(sections: Iterable[Section], exponent: float) -> Mesh:
    return create_loft(
        [
            create_level_ring(create_ellipse_outline(width, depth, 32, exponent), y)
            + np.array((0, 0, z))
            for width, depth, y, z in sections
        ]
    )


def _raise_backrest(bowl: Mesh, rise: float) -> Mesh:
    vertices = bowl.vertices.copy()
    (left, _, _), (_, top, _) = bowl.bounds
    vertices[:, 1] *= 1 + rise / top * (vertices[:, 0] / left).clip(0) ** 2
    return create_smooth_mesh(vertices, bowl.faces)


def build_bath(bath: BathParameters) -> Model:
    width, depth, height = bath.size
    builder, rim = ModelBuilder(), height - _TAP_HEIGHT
    if bath.style in ("built-in", "corner"):
        outline, inner = create_rectangle_outline(width, depth, 1.5), (width - 18, depth - 11)
        if bath.style == "corner":
            arc = create_arc(0.7, 0, 90, 14) * (width, depth) - (width * 0.2, depth * 0.2)
            outline = np.vstack([create_rectangle_outline(width, depth)[1:], arc])
            inner = (width * 0.8, depth * 0.8)
        hole = create_ellipse_outline(inner[0] - 3, inner[1] - 3, 48, bath.exponent)
        panel = create_slab(outline, rim - 4, 0.3, [hole * 1.01]).scale(0.985, 1, 0.98)
        builder.add(PRIMARY_CERAMIC, panel)
        builder.add(PORCELAIN, create_slab(outline, 4, 0.9, [hole]).translate(y=rim - 4))
        tub = create_bowl(inner[0], rim - 10, inner[1], bath.exponent, 3, 9)
        builder.add(PORCELAIN, tub.translate(y=10.3))
        builder.add(bath.metal, create_mixer_tap(15).rotate_y(90).translate(5.5 - width / 2, rim))
        builder.add(CHROME, create_cylinder(3, 0.8).translate(x=-inner[0] * 0.28, y=14.2))
        return builder.build()

    lift, rise = 12 if bath.has_feet else 0, _TAP_HEIGHT if bath.style == "slipper" else 0
    shell = create_bowl(width, rim - lift - 1, depth, bath.exponent, 1.2, 11)
    lining = create_bowl(width - 1.6, rim - lift - 4, depth - 1.6, bath.exponent, 4.5, 14)
    builder.add(PRIMARY_CERAMIC, _raise_backrest(shell, rise).translate(y=lift))
    builder.add(PORCELAIN, _raise_backrest(lining, rise).translate(y=lift + 4))
    tap = create_swan_tap(_TAP_HEIGHT, 12).rotate_y(-90)
    builder.add(bath.metal, tap.translate(width / 2 - 2.5, rim))
    if bath.has_feet:
        foot = create_leg("bun", lift + 7, 11)
        builder.add(bath.metal, repeat_at_corners(foot, width * 0.55, depth * 0.48))
    return builder.build()


def build_basin(basin: BasinParameters) -> Model:
    width, depth, height = basin.size
    builder, rim, back = ModelBuilder(), height - _TAP_HEIGHT, -depth / 2
    bowl = create_bowl(width, 15, depth - 6, basin.exponent, 2.4, 5).translate(y=rim - 15, z=3)
    ledge = create_box(width * 0.7, 9, 10, 2).translate(y=rim - 9.1, z=back + 5)
    builder.add(PRIMARY_CERAMIC, bowl, ledge)
    builder.add(basin.metal, create_mixer_tap(_TAP_HEIGHT).translate(y=rim, z=back + 4))
    builder.add(CHROME, create_cylinder(2.2, 3.8, segments=12).translate(y=rim - 15, z=3))
    sections: list[Section]
    match basin.support:
        case "pedestal":
            sections = [(23, 20, 0, -4), (18, 16, 10, -4), (16, 15, 45, -4), (22, 20, rim - 13, -2)]
            builder.add(PRIMARY_CERAMIC, _create_column(sections, basin.exponent))
        case "half-pedestal":
            sections = [(14, 16, 0, back + 8), (24, 28, rim - 13, back + 14)]
            builder.add(PRIMARY_CERAMIC, _create_column(sections, 3))
        case "column":
            sections = [(width * 0.6, depth * 0.55, 0, 3), (width - 8, depth - 14, rim - 12, 3)]
            builder.add(PRIMARY_CERAMIC, _create_column(sections, basin.exponent))
        case "trap":
            pipe = create_tube([(0, rim - 14, 3), (0, 1.8, 3), (0, 1.8, back)], 1.8, 5)
            builder.add(basin.metal, pipe)
        case "console":
            side = create_frame(depth - 4, rim - 6, 2, 2).rotate_y(90)
            builder.add(basin.metal, pair_x(side.translate(width / 2 - 2.5, rim / 2 - 3)))
            builder.add(basin.wood, create_box(width - 3, 2, depth - 5).translate(y=22))
    return builder.build()


def build_toilet(toilet: ToiletParameters) -> Model:
    width, depth, height = toilet.size
    builder, back, exponent = ModelBuilder(), -depth / 2, toilet.exponent
    seat_y = height - 4 if toilet.cistern == "none" else _SEAT_HEIGHT
    bottom = 12 if toilet.is_wall_hung and toilet.cistern != "none" else 0
    pan_width, seat_length = min(width, 37), 45
    seat_z = depth / 2 - seat_length / 2
    sections = [
        (pan_width * scale, seat_length * reach, y, seat_z - seat_length * (1 - reach) / 2)
        for scale, reach, y in (
            (0.66, 0.68, bottom), (0.68, 0.7, bottom + 6), (0.88, 0.88, seat_y - 14),
            (0.98, 0.98, seat_y - 5), (0.98, 0.98, seat_y),
        )
    ]  # fmt: skip
    trap_depth = seat_z - back
    trap = create_box(pan_width * 0.66, seat_y - bottom, trap_depth, 3)
    deck = create_box(pan_width * 0.96, 11, trap_depth, 2.5).translate(y=seat_y - 11)
    builder.add(PRIMARY_CERAMIC, _create_column(sections, exponent))
    builder.add(PRIMARY_CERAMIC, trap.translate(y=bottom, z=back + trap_depth / 2))
    builder.add(PRIMARY_CERAMIC, deck.translate(z=back + trap_depth / 2))
    seat = create_slab(create_ellipse_outline(pan_width, seat_length, 40, exponent), 1.8, 0.8)
    seat_material = toilet.wood if toilet.cistern == "high" else PRIMARY_CERAMIC
    builder.add(seat_material, *(seat.translate(y=seat_y + y, z=seat_z) for y in (0.2, 2.2)))
    match toilet.cistern:
        case "close" | "high":
            tank_y = seat_y if toilet.cistern == "close" else height - 32
            tank = create_box(width - 1.5, height - tank_y - 3, 17, 2.8).translate(y=tank_y)
            lid = create_box(width, 3, 18.5, 1.2).translate(y=height - 3.6)
            builder.add(PRIMARY_CERAMIC, tank.translate(z=back + 9), lid.translate(z=back + 9.3))
            builder.add(CHROME, create_cylinder(2.6, 1).translate(y=height - 1, z=back + 9))
            pipe = create_cylinder(1.8, tank_y - seat_y + 2).translate(y=seat_y, z=back + 6)
            builder.add(toilet.metal, pipe)
        case "concealed":
            builder.add(toilet.wood, create_box(width, height, 18).translate(z=back + 8.9))
            button = pair_x(create_plate(10, 13, 1).translate(x=5.2))
            builder.add(CHROME, button.translate(y=height - 16, z=back + 17.8))
    return builder.build()


BATH = Family("bath", BathParameters, build_bath)
BASIN = Family("basin", BasinParameters, build_basin)
TOILET = Family("toilet", ToiletParameters, build_toilet)
