"""Table lamps, floor lamps and wall lights."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.finishes import LINEN, MARBLE, OPAL, PRIMARY_METAL
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_ball, create_disc, create_plate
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
    create_box,
    create_cylinder,
    create_lathe,
    create_rod,
    create_tube,
    get_cell_centers,
    merge_meshes,
    pair_x,
    repeat_radially,
    smooth_path,
)

# (radius, height) as fractions of the shade's radius and the base's height.
_BASE_PROFILES = {
    "gourd": ((0.3, 0), (0.62, 0.2), (0.55, 0.45), (0.22, 0.72), (0.13, 1)),
    "urn": ((0.34, 0), (0.24, 0.1), (0.5, 0.5), (0.56, 0.74), (0.2, 0.93), (0.2, 1)),
    "conical": ((0.6, 0), (0.38, 0.5), (0.14, 1)),
    "hourglass": ((0.5, 0), (0.2, 0.5), (0.42, 0.94), (0.1, 1)),
    "turned": (
        (0.58, 0), (0.5, 0.04), (0.1, 0.1), (0.22, 0.2), (0.08, 0.3), (0.12, 0.5), (0.2, 0.7),
        (0.07, 0.8), (0.16, 0.88), (0.06, 1),
    ),
}  # fmt: skip
_FABRIC_SHADES = ("drum", "empire", "pleated")


class LampParameters(BrandedParameters):
    base: Literal[
        "gourd", "urn", "conical", "hourglass", "turned", "pebble", "column", "stem", "tripod",
        "arc", "task", "tree",
    ]  # fmt: skip
    shade: Lampshade
    finish: Literal["ceramic", "metal", "wood"] = "metal"


class WallLightParameters(BrandedParameters):
    shade: Lampshade
    arm: Literal["gooseneck", "upright", "bar"]
    light_count: int = 1


def _get_shade_material(shade: Lampshade, body: Material) -> Material:
    return LINEN if shade in _FABRIC_SHADES else body


def _create_base(style: str, radius: float, height: float) -> Mesh:
    match style:
        case "pebble":
            diameters = [height * share for share in (0.44, 0.35, 0.27)]
            return merge_meshes(
                create_ball(size, 20).translate(y=sum(diameters[:index]) * 0.92 + size / 2)
                for index, size in enumerate(diameters)
            )
        case "column":
            reed = create_cylinder(radius * 0.09, height - 2, segments=8).translate(x=radius * 0.3)
            core = create_cylinder(radius * 0.32, height)
            return merge_meshes([core, repeat_radially(reed, 12), create_cylinder(radius * 0.5, 2)])
        case "stem":
            stem = create_cylinder(1.1, height, segments=10)
            return merge_meshes([create_cylinder(radius * 0.68, 2.2, bevel=0.9), stem])
        case "tripod":
            leg = create_rod((0, 0.2, radius * 0.92), (0, height, 1.5), 0.9, 0.9 + height / 160)
            return repeat_radially(leg, 3, start_degrees=20)
        case _:
            profile = smooth_path(_BASE_PROFILES[style], 36) * (radius, height)
            return create_lathe([(0, 0), *profile, (0, height)])


def _add_reaching_lamp(builder: ModelBuilder, lamp: LampParameters, body: Material) -> None:
    """Add a lamp whose shade hangs to the right of its foot, with a diameter of its depth."""
    width, depth, height = lamp.size
    foot_x, shade_x = depth * 0.45 - width / 2, (width - depth) / 2
    is_arc = lamp.base == "arc"
    shade_top = height * (0.88 if is_arc else 0.92)
    if is_arc:
        knots = [(foot_x, 0), (foot_x + 2, height * 0.5), (foot_x * 0.55, height * 0.86)]
        knots += [(shade_x * 0.35, height - 2), (shade_x, shade_top)]
        arm = create_tube([(x, y, 0) for x, y in smooth_path(knots, 30)], 1.2)
    else:
        elbow, wrist = (foot_x - depth * 0.25, height * 0.62, 0), (shade_x, height - 1.5, 0)
        joints = (create_ball(3.2).translate(*joint) for joint in (elbow, wrist))
        path = [(foot_x, 0, 0), elbow, wrist, (shade_x, shade_top, 0)]
        arm = merge_meshes([create_tube(path, 0.8, 1), *joints])
    foot = create_cylinder(depth * 0.45, 6 if is_arc else 2.2, bevel=0.9)
    builder.add(body, arm)
    builder.add(MARBLE if is_arc else body, foot.translate(x=foot_x))
    position = (shade_x, shade_top - get_shade_height(lamp.shade, depth), 0)
    add_lampshade(builder, lamp.shade, depth, _get_shade_material(lamp.shade, body), [position])


def build_lamp(lamp: LampParameters) -> Model:
    width, depth, height = lamp.size
    builder, body = ModelBuilder(), Material(lamp.finish)
    shade_material = _get_shade_material(lamp.shade, body)
    if lamp.base in ("arc", "task"):
        _add_reaching_lamp(builder, lamp, body)
    elif lamp.base == "tree":
        diameter, reach = width * 0.38, width * 0.31
        builder.add(body, _create_base("stem", depth / 2 / 0.68, height))
        for index, side in enumerate((1, -1, 1)):
            y = height - 1 - 30 * index
            path = [(0, y, 0), (side * reach, y, 0), (side * reach, y - 6, 0)]
            builder.add(body, create_tube(path, 0.8, 4))
            position = (side * reach, y - 5 - get_shade_height(lamp.shade, diameter), 0)
            add_lampshade(builder, lamp.shade, diameter, shade_material, [position])
    else:
        shade_height = get_shade_height(lamp.shade, width)
        shade_y = height - shade_height
        builder.add(body, _create_base(lamp.base, width / 2, shade_y - 1))
        neck = create_cylinder(1.4, shade_height * 0.4 + 4, segments=10)
        builder.add(lamp.metal, neck.translate(y=shade_y - 4))
        add_lampshade(builder, lamp.shade, width, shade_material, [(0, shade_y, 0)])
    return builder.build()


def build_wall_light(light: WallLightParameters) -> Model:
    width, depth, height = light.size
    builder = ModelBuilder()
    if light.arm == "bar":
        tube = create_rod(
            (1 - width / 2, 0, 0), (width / 2 - 1, 0, 0), height / 2 - 0.3, segments=16
        )
        cap = create_box(2, height, depth).translate(width / 2 - 1, 0, depth / 2)
        builder.add(OPAL, tube.translate(y=height / 2, z=depth - height / 2))
        builder.add(PRIMARY_METAL, create_plate(width, height, 1.5).translate(y=height / 2))
        builder.add(PRIMARY_METAL, pair_x(cap))
        return builder.build()

    diameter = width if light.light_count == 1 else depth - 4
    shade_height, z = get_shade_height(light.shade, diameter), depth - diameter / 2
    centers = get_cell_centers(
        (width - diameter) * light.light_count / max(light.light_count - 1, 1), light.light_count
    )
    if light.arm == "gooseneck":
        plate_y, shade_y, top = height - 6.5, 0.0, height - 0.7
        path = [(0, plate_y, 1), (0, plate_y, z * 0.3), (0, top, z * 0.4), (0, top, z)]
        path.append((0, shade_height - 1, z))
    else:
        plate_y, shade_y = 5.0, height - shade_height
        path = [(0, plate_y, 1), (0, plate_y, z), (0, shade_y + shade_height * 0.4, z)]
    arm = create_tube(path, 0.7, 4)
    builder.add(PRIMARY_METAL, create_disc(5, 2).translate(y=plate_y))
    builder.add(PRIMARY_METAL, *(arm.translate(x=x) for x in centers))
    if light.light_count > 1:
        builder.add(PRIMARY_METAL, create_plate(width - diameter + 4, 3, 2.6).translate(y=plate_y))
    positions = [(x, shade_y, z) for x in centers]
    material = _get_shade_material(light.shade, PRIMARY_METAL)
    add_lampshade(builder, light.shade, diameter, material, positions)
    return builder.build()


LAMP = Family("lamp", LampParameters, build_lamp)
WALL_LIGHT = Family("wall-light", WallLightParameters, build_wall_light)
