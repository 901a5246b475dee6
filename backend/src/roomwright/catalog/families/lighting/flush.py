"""Lights that sit against the ceiling."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import LINEN, OPAL, PRIMARY_METAL
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_ball, repeat_along_x
from roomwright.catalog.modeling import (
    Model,
    ModelBuilder,
    create_arc,
    create_box,
    create_cylinder,
    create_lathe,
    create_ring,
    create_rod,
    repeat_radially,
    smooth_path,
)


class FlushLightParameters(BrandedParameters):
    style: Literal["dome", "disc", "drum", "square", "schoolhouse", "globes", "spotlights"]


def build_flush_light(light: FlushLightParameters) -> Model:
    width, depth, height = light.size
    builder, radius, underside = ModelBuilder(), width / 2, height - 2.5
    plate = create_cylinder(radius, 2.5, segments=36)
    match light.style:
        case "dome":
            builder.add(
                OPAL,
                create_lathe(create_arc(1, -90, 0, 9) * (radius - 2, underside) + (0, underside)),
            )
        case "disc":
            builder.add(OPAL, create_cylinder(radius - 1.5, height - 1, bevel=1.5, segments=36))
        case "drum":
            builder.add(LINEN, create_cylinder(radius - 0.4, underside, segments=36).translate(y=1))
            builder.add(OPAL, create_cylinder(radius - 3, 2))
            builder.add(PRIMARY_METAL, create_ring(radius - 0.6, 0.6).translate(y=1.4))
        case "square":
            plate = create_box(width, 2.5, depth)
            builder.add(OPAL, create_box(width - 3, height - 1, depth - 3, 1.5))
        case "schoolhouse":
            profile = smooth_path([(0, 0), (0.7, 0.12), (1, 0.45), (0.5, 0.78), (0.42, 1)], 16)
            builder.add(OPAL, create_lathe(profile * (radius, underside)))
            plate = create_cylinder(radius * 0.48, 5.5, radius * 0.55).translate(y=-3)
        case "globes":
            plate = create_cylinder(8, 2.5)
            arm = create_rod((0, underside, 0), (radius - 7, 8, 0), 0.7)
            builder.add(PRIMARY_METAL, repeat_radially(arm, 4))
            builder.add(OPAL, repeat_radially(create_ball(14, 16).translate(radius - 7, 7), 4))
        case "spotlights":
            plate, count = create_box(width, 2.5, 4), round(width / 22)
            stem = create_rod((0, 7, 0), (0, height - 1, 0), 0.6)
            builder.add(PRIMARY_METAL, repeat_along_x(stem, width, count))
            for material, mesh in (
                (PRIMARY_METAL, create_cylinder(3.2, 9, segments=14)),
                (OPAL, create_cylinder(2.6, 1, segments=14).translate(y=-0.3)),
            ):
                spot = mesh.translate(y=-4.5).rotate_x(-35).translate(y=5.6)
                builder.add(material, repeat_along_x(spot, width, count))
    builder.add(PRIMARY_METAL, plate.translate(y=underside))
    return builder.build()


FLUSH_LIGHT = Family("flush-light", FlushLightParameters, build_flush_light)
