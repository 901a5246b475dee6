"""Every shade with its light source, standing on y = 0."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.fittings.finishes import OPAL
from roomwright.catalog.families.fittings.shapes import create_ball
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    ModelBuilder,
    ShadeStyle,
    create_arc,
    create_cylinder,
    create_ellipsoid,
    create_ring,
    create_shade,
    create_tube,
    merge_meshes,
    repeat_radially,
)

Lampshade = ShadeStyle | Literal["tiered", "cage", "lantern", "woven", "saucer"]
# Height over diameter.
SHADE_PROPORTIONS: dict[Lampshade, float] = {
    "drum": 0.6, "empire": 0.65, "cone": 0.62, "dome": 0.5, "bell": 0.85, "globe": 1,
    "pleated": 0.55, "tiered": 0.55, "cage": 1.1, "lantern": 1.25, "woven": 0.7, "saucer": 0.4,
}  # fmt: skip
# Shades with a wide top close it with a diffuser of this share of their diameter.
_DIFFUSER_RATIOS: dict[Lampshade, float] = {"drum": 0.96, "empire": 0.6, "pleated": 0.46}


def _create_ribs(profile: list[tuple[float, float]], count: int, radius: float) -> Mesh:
    rib = create_tube([(x, y, 0) for x, y in profile], radius, segments=4)
    return repeat_radially(rib, count)


def _create_shell(style: Lampshade, diameter: float, height: float) -> Mesh:
    radius = diameter / 2
    match style:
        case "tiered":
            return merge_meshes(
                create_shade("dome", diameter * scale, height * rise).translate(y=height * y)
                for scale, rise, y in ((0.42, 0.3, 0), (0.7, 0.34, 0.24), (1, 0.5, 0.5))
            )
        case "cage":
            profile = [(radius * 0.5, 0.3), (radius, height * 0.3), (1, height)]
            hoops = (create_ring(x, 0.35).translate(y=y) for x, y in profile[:2])
            return merge_meshes([_create_ribs(profile, 8, 0.35), *hoops])
        case "lantern":
            corner = radius * 2**0.5 - 0.6
            profile = [(corner * 0.75, 0.5), (corner, height * 0.75), (1, height)]
            rails = (
                create_tube(np.insert(create_arc(x, 0, 270, 4), 1, y, axis=1), 0.5, 1, closed=True)
                for x, y in profile[:2]
            )
            return merge_meshes([_create_ribs(profile, 4, 0.6), *rails]).rotate_y(45)
        case "woven":
            arc = create_arc(1, 0, 86, 8) * (radius - 0.4, height)
            hoops = (create_ring(x, 0.45).translate(y=y) for x, y in arc[:6])
            return merge_meshes([_create_ribs([(x, y) for x, y in arc], 36, 0.45), *hoops])
        case "saucer":
            return create_ellipsoid(diameter, height, diameter, 32)
        case _:
            return create_shade(style, diameter, height)


def get_shade_height(style: Lampshade, diameter: float) -> float:
    return diameter * SHADE_PROPORTIONS[style]


def create_lampshade(
    style: Lampshade, diameter: float, material: Material
) -> list[tuple[Material, Mesh]]:
    """Create a shade in `material`, or in opal glass if it is closed."""
    height = get_shade_height(style, diameter)
    shell = _create_shell(style, diameter, height)
    if style in ("globe", "saucer"):
        return [(OPAL, shell)]
    bulb_diameter = min(diameter * 0.3, 9)
    bulb = create_ball(bulb_diameter).translate(y=height * 0.4)
    holder = create_cylinder(min(diameter * 0.08, 2), height * 0.58, segments=10)
    parts = [(material, shell), (OPAL, bulb), (material, holder.translate(y=height * 0.42))]
    if style in _DIFFUSER_RATIOS:
        diffuser = create_cylinder(diameter / 2 * _DIFFUSER_RATIOS[style], 0.3, bevel=0)
        parts.append((OPAL, diffuser.translate(y=height - 1.5)))
    return parts


def add_lampshade(
    builder: ModelBuilder,
    style: Lampshade,
    diameter: float,
    material: Material,
    positions: list[tuple[float, float, float]],
) -> None:
    for part_material, mesh in create_lampshade(style, diameter, material):
        builder.add(part_material, *(mesh.translate(*position) for position in positions))
