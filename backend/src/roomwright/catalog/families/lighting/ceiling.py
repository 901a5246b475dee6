"""Pendants, chandeliers, flush lights and fans. Each reaches the ceiling at its full height."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import CHROME, LINEN, OPAL, PRIMARY_METAL
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_ball
from roomwright.catalog.families.lighting.lampshades import (
    Lampshade,
    add_lampshade,
    get_shade_height,
)
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_arc,
    create_box,
    create_cylinder,
    create_ellipse_outline,
    create_ellipsoid,
    create_lathe,
    create_ring,
    create_rod,
    create_shade,
    create_slab,
    create_tube,
    get_cell_centers,
    merge_meshes,
    repeat_radially,
    smooth_path,
)


class PendantParameters(BrandedParameters):
    shade: Lampshade
    arrangement: Literal["single", "row", "cluster"] = "single"
    light_count: int = 1
    finish: Literal["metal", "fabric", "rattan"] = "metal"


class ChandelierParameters(BrandedParameters):
    style: Literal["candle", "shaded", "globe", "starburst", "wheel", "crystal", "halo"]
    # Arms, or tiers of a crystal or halo chandelier.
    count: int


class FanParameters(BrandedParameters):
    blade_count: int
    blade: Literal["straight", "leaf"] = "straight"
    has_light: bool = True


def _create_suspension(bottom: float, top: float, radius: float = 0.5) -> Mesh:
    rose = create_cylinder(4.5, 2.5, 6).translate(y=top - 2.5)
    return merge_meshes([rose, create_rod((0, bottom, 0), (0, top - 1, 0), radius, segments=8)])


def build_pendant(pendant: PendantParameters) -> Model:
    width, depth, height = pendant.size
    builder, body, count = ModelBuilder(), Material(pendant.finish), pendant.light_count
    diameter, positions = depth, [(0.0, 0.0, 0.0)]
    canopy = create_cylinder(5, 2.5, 6)
    if pendant.arrangement == "row":
        centers = get_cell_centers((width - depth) * count / (count - 1), count)
        positions = [(x, 0, 0) for x in centers]
        canopy = create_box(width - depth + 8, 2.5, 6)
    if pendant.arrangement == "cluster":
        diameter = width * 0.42
        circle = create_arc((width - diameter) / 2, 0, 360, count + 1)[:-1]
        step = (height * 0.8 - get_shade_height(pendant.shade, diameter)) / count
        positions = [(x, step * index, z) for index, (x, z) in enumerate(circle)]
        canopy = create_cylinder((width - diameter) / 2 + 3, 2.5)
    shade_height = get_shade_height(pendant.shade, diameter)
    add_lampshade(builder, pendant.shade, diameter, body, positions)
    builder.add(pendant.metal, canopy.translate(y=height - 2.5))
    for x, y, z in positions:
        cap = create_cylinder(2.6, min(5, height - y - shade_height), 1.6, segments=12)
        cap_material = body if pendant.shade in ("globe", "saucer") else pendant.metal
        builder.add(cap_material, cap.translate(x, y + shade_height - 0.8, z))
        builder.add(pendant.metal, create_rod((x, y + shade_height - 1, z), (x, height, z), 0.4))
    return builder.build()


def _add_arms(builder: ModelBuilder, light: ChandelierParameters) -> None:
    reach = light.width / 2 - 7
    if light.style == "wheel":
        hoop = create_lathe([(reach + 7, 0), (reach + 7, 4), (reach + 2, 4), (reach + 2, 0)], 36)
        stay = create_rod((reach + 3, 3, 0), (0, light.height * 0.7, 0), 0.5)
        builder.add(PRIMARY_METAL, hoop, repeat_radially(stay, 4))
        builder.add(PRIMARY_METAL, _create_suspension(light.height * 0.7, light.height))
        reach, y = reach + 4.5, 4.0
    else:
        y = 18
        knots = [(0, 14, 0), (reach * 0.45, 3, 0), (reach * 0.88, 6, 0), (reach, y, 0)]
        column = smooth_path([(0.2, 0), (4.5, 9), (1.5, 18), (3, 28), (0.8, 40)], 18)
        arm = create_tube(smooth_path(knots, 12), 0.7, segments=6)
        dish = create_cylinder(2, 1.2, 7 if light.style == "candle" else 3, segments=12)
        arms = repeat_radially(merge_meshes([arm, dish.translate(reach, y)]), light.count)
        builder.add(PRIMARY_METAL, arms, create_lathe(column, 14))
        builder.add(PRIMARY_METAL, _create_suspension(38, light.height))
    lights = [(OPAL, create_ball(14, 16).translate(y=7.5))]
    if light.style != "globe":
        flame = create_ellipsoid(3.4, 6.5, 3.4, 8).translate(y=10)
        lights = [(LINEN, create_cylinder(1.2, 10.5, segments=8)), (OPAL, flame)]
    if light.style == "shaded":
        lights.append((LINEN, create_shade("empire", 14, 11).translate(y=8)))
    for material, mesh in lights:
        builder.add(material, repeat_radially(mesh.translate(reach, y), light.count))


def build_chandelier(light: ChandelierParameters) -> Model:
    builder, radius, height = ModelBuilder(), light.width / 2, light.height
    match light.style:
        case "starburst":
            center_y = (radius - 4) * 0.64 + 4
            spoke = create_rod((0, 0, 0), (radius - 4, 0, 0), 0.5, segments=6)
            bulb = create_ball(8).translate(x=radius - 4)
            for material, mesh in ((PRIMARY_METAL, spoke), (OPAL, bulb)):
                for tilt in (-40, 0, 40):
                    tier = repeat_radially(mesh.rotate_z(tilt), light.count, tilt)
                    builder.add(material, tier.translate(y=center_y))
            builder.add(PRIMARY_METAL, create_ball(11).translate(y=center_y))
            builder.add(PRIMARY_METAL, _create_suspension(center_y, height, 0.8))
        case "crystal" | "halo":
            for tier_index in range(light.count):
                tier_radius = (radius - 1.5) * (tier_index + 1.5) / (light.count + 0.5)
                y = 11 * tier_index + (13 if light.style == "crystal" else 2)
                stay = create_rod((tier_radius, y, 0), (0, height - 6, 0), 0.2, segments=4)
                builder.add(PRIMARY_METAL, create_ring(tier_radius, 1.3).translate(y=y))
                builder.add(PRIMARY_METAL, repeat_radially(stay, 3))
                builder.add(OPAL, create_ring(tier_radius - 0.8, 1.1).translate(y=y - 0.9))
                if light.style == "crystal":
                    prism = create_lathe([(0, -13), (1.5, -10.5), (0.8, 0)], 4)
                    prisms = repeat_radially(
                        prism.translate(tier_radius, y), int(tier_radius * 1.7)
                    )
                    builder.add(CHROME, prisms)
            builder.add(PRIMARY_METAL, _create_suspension(height - 7, height))
        case _:
            _add_arms(builder, light)
    return builder.build()


def build_ceiling_fan(fan: FanParameters) -> Model:
    builder = ModelBuilder()
    # An odd number of blades spans less than the circle that they sweep.
    tips = create_arc(1, 0, 360, fan.blade_count + 1)
    radius = fan.width / (1 - tips[:, 0].min())
    motor_y = 7 if fan.has_light else 0
    length = radius - 14
    outline = create_ellipse_outline(
        length, *((13, 32, 6) if fan.blade == "straight" else (22, 32))
    )
    blade = create_slab(outline, 0.8, 0.3).rotate_x(10).translate(14 + length / 2, motor_y + 5)
    iron = create_box(16, 1, 4).translate(13, motor_y + 4.2)
    builder.add(Material("wood"), repeat_radially(blade, fan.blade_count))
    motor = create_cylinder(11, 11, 9, bevel=3).translate(y=motor_y)
    builder.add(fan.metal, motor, repeat_radially(iron, fan.blade_count))
    builder.add(fan.metal, _create_suspension(motor_y + 10, fan.height, 1.3))
    if fan.has_light:
        builder.add(OPAL, create_ellipsoid(20, 14, 20, 20))
    return builder.build()


PENDANT = Family("pendant", PendantParameters, build_pendant)
CHANDELIER = Family("chandelier", ChandelierParameters, build_chandelier)
CEILING_FAN = Family("ceiling-fan", FanParameters, build_ceiling_fan)
