"""Televisions and computer monitors."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import BLACK_GLASS, PRIMARY_METAL
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_plate
from roomwright.catalog.modeling import (
    Model,
    ModelBuilder,
    create_beam,
    create_box,
    create_rectangle_outline,
    create_slab,
    pair_x,
    pair_z,
)

_ASPECT_RATIO = 16 / 9


class TelevisionParameters(BrandedParameters):
    stand: Literal["feet", "pedestal", "wall"]


def build_television(television: TelevisionParameters) -> Model:
    width, depth, height = television.size
    builder = ModelBuilder()
    screen_height = height if television.stand == "wall" else width / _ASPECT_RATIO + 1
    bottom, y = height - screen_height, height - screen_height / 2
    builder.add(PRIMARY_METAL, create_plate(width, screen_height, 3, 0.3).translate(y=y, z=-1.4))
    builder.add(PRIMARY_METAL, create_plate(width * 0.7, y, 3, 1.4).translate(y=y, z=-2.4))
    builder.add(BLACK_GLASS, create_plate(width - 2, screen_height - 2, 1.9, 0).translate(y=y))
    if television.stand == "feet":
        foot = create_beam((0, bottom + 1, 0), (0, 0.6, depth / 2 - 0.4), 1.6, 1.2)
        builder.add(PRIMARY_METAL, pair_x(pair_z(foot).translate(x=width * 0.36)))
    if television.stand == "pedestal":
        base = create_slab(create_rectangle_outline(width * 0.4, depth, 5), 1.2)
        builder.add(PRIMARY_METAL, base, create_box(width * 0.1, y, 2.4).translate(z=-2))
    return builder.build()


TELEVISION = Family("television", TelevisionParameters, build_television)
