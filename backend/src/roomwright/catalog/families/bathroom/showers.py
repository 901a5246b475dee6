"""Shower enclosures, with the riser on the back wall and the closed corner at the back left."""

from itertools import pairwise
from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import CHROME, GLASS, PORCELAIN, PRIMARY_METAL
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_level_ring
from roomwright.catalog.modeling import (
    FloatArray,
    Model,
    ModelBuilder,
    create_arc,
    create_box,
    create_cylinder,
    create_handle,
    create_rod,
    create_sheet,
    create_slab,
    create_tube,
)

_TRAY_HEIGHT = 4


class ShowerParameters(BrandedParameters):
    style: Literal["corner", "quadrant", "pentagon", "alcove", "walk-in"]
    glazing_bar_count: int = 0


def _get_front_edge(shower: ShowerParameters) -> FloatArray:
    """Return the tray's edge from its front left corner to its back right one."""
    x, z = shower.width / 2, shower.depth / 2
    match shower.style:
        case "quadrant":
            corner = create_arc(52, 90, 0, 11) + np.array((x - 52, z - 52))
        case "pentagon":
            corner = np.array([(x - 42, z), (x, z - 42)])
        case _:
            corner = np.array([(x * 0.3 if shower.style == "walk-in" else 0, z), (x, z)])
    return np.vstack([(-x, z), corner, (x, -z)])


def _add_riser(builder: ModelBuilder, shower: ShowerParameters) -> None:
    x, back, top = -shower.width * 0.12, 3 - shower.depth / 2, shower.height - 1.2
    arm = create_tube([(x, 105, back), (x, top, back), (x, top, back + 32)], 1.2, 8)
    head = create_cylinder(12, 1.6).translate(x, top - 3, back + 32)
    valve = create_rod((x - 14, 105, back), (x + 14, 105, back), 2.4)
    hose = [(x + 4, 104, back), (x + 8, 65, back), (x + 17, 70, back), (x + 12, 140, back + 2)]
    handset = create_rod((x + 12, 138, back + 2), (x + 11, 158, back + 6), 1.1, 2.4)
    builder.add(PRIMARY_METAL, arm, head, valve, create_tube(hose, 0.7, 12), handset)


def build_shower(shower: ShowerParameters) -> Model:
    width, depth, height = shower.size
    builder, edge, top = ModelBuilder(), _get_front_edge(shower), height - 8
    outline = np.vstack([edge, (-width / 2, -depth / 2)])
    builder.add(PORCELAIN, create_slab(outline, _TRAY_HEIGHT, 0.9))
    builder.add(CHROME, create_cylinder(5, 0.4).translate(-width * 0.12, _TRAY_HEIGHT, -depth / 5))
    _add_riser(builder, shower)

    point_count = {"walk-in": 2, "alcove": 3}.get(shower.style, len(edge))
    screen = edge[:point_count] * (1 - 5 / width, 1 - 7 / depth)
    for ends in pairwise(screen):
        rows = [create_level_ring(np.array(ends), y) for y in (_TRAY_HEIGHT, top)]
        builder.add(GLASS, create_sheet(rows))
    for y in np.linspace(_TRAY_HEIGHT + 1, top, shower.glazing_bar_count + 2):
        builder.add(PRIMARY_METAL, create_tube(create_level_ring(screen, y), 1.1, 1, segments=6))
    post = create_box(2, top - _TRAY_HEIGHT, 2)
    corners = screen[[0, 1, -2, -1]] if shower.style == "quadrant" else screen
    builder.add(PRIMARY_METAL, *(post.translate(x, _TRAY_HEIGHT, z) for x, z in corners))
    if shower.style != "walk-in":
        handle = create_handle("bar", 32).rotate_z(90)
        builder.add(PRIMARY_METAL, handle.translate(screen[1, 0] - 6, 105, screen[1, 1]))
    return builder.build()


SHOWER = Family("shower", ShowerParameters, build_shower)
