"""Range hoods."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import (
    BLACK_GLASS,
    DISPLAY,
    GLASS,
    GRAPHITE,
    PRIMARY_METAL,
)
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import (
    create_disc,
    create_level_ring,
    repeat_along_x,
)
from roomwright.catalog.modeling import (
    Model,
    ModelBuilder,
    create_box,
    create_cylinder,
    create_loft,
    create_panel,
    create_rectangle_outline,
    create_ring,
    create_slab,
    smooth_path,
)

_FLUE_SIZE = 24


class HoodParameters(BrandedParameters):
    style: Literal["chimney", "bell", "box", "glass", "angled", "slimline", "cylinder"]


def build_hood(hood: HoodParameters) -> Model:
    width, depth, height = hood.size
    builder, flue_z = ModelBuilder(), (_FLUE_SIZE - depth) / 2
    if hood.style == "cylinder":
        builder.add(PRIMARY_METAL, create_cylinder(width / 2, height - 0.5, segments=36))
        builder.add(GRAPHITE, *(create_ring(width / 2, 0.3).translate(y=y) for y in (3, 9)))
        return builder.build()
    if hood.style != "slimline":
        flue_y = 36 if hood.style == "angled" else 5
        flue = create_box(_FLUE_SIZE, height - flue_y, _FLUE_SIZE)
        builder.add(PRIMARY_METAL, flue.translate(y=flue_y, z=flue_z))
    if hood.style == "angled":
        back, front = -depth / 2, depth / 2 - 2
        body = create_panel([(back, 0), (back + 8, 0), (front, 36), (back, 40)], width - 4)
        visor = create_box(width, 48, 1).rotate_x(40).translate(z=back + 9)
        builder.add(PRIMARY_METAL, body.rotate_y(-90))
        builder.add(BLACK_GLASS, visor)
        return builder.build()

    rim_height = height if hood.style == "slimline" else 7 if hood.style == "box" else 5
    if hood.style == "glass":
        builder.add(
            GLASS, create_slab(create_rectangle_outline(width, depth, 14), 1).translate(y=5)
        )
        width -= 16
    builder.add(PRIMARY_METAL, create_box(width, rim_height - 0.3, depth - 0.5).translate(y=0.3))
    builder.add(GRAPHITE, create_box(width - 8, 0.5, depth - 10, 0))
    buttons = repeat_along_x(create_disc(0.7, 0.5, 8), 14, 4)
    builder.add(DISPLAY, buttons.translate(y=2.6, z=depth / 2 - 0.4))
    if hood.style in ("chimney", "bell"):
        # (narrowing from rim to flue, height)
        profile = [(0, 5), (1, 28)] if hood.style == "chimney" else [(0, 5), (0.2, 24), (1, 52)]
        rings = [
            create_level_ring(
                create_rectangle_outline(
                    width + (_FLUE_SIZE - width) * ratio, depth + (_FLUE_SIZE - depth) * ratio, 1
                ),
                y,
            )
            + np.array((0, 0, flue_z * ratio))
            for ratio, y in smooth_path(profile, 9)
        ]
        builder.add(PRIMARY_METAL, create_loft(rings))
    if hood.style == "bell":
        builder.add(hood.metal, create_box(width + 0.6, 2.4, depth + 0.2).translate(y=4))
    return builder.build()


HOOD = Family("hood", HoodParameters, build_hood)
