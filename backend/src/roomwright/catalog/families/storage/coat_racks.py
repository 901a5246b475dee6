"""Coat stands, hook rails and clothes rails."""

from typing import Literal

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.fittings.contents import add_clothes, add_shoes
from roomwright.catalog.families.fittings.parameters import BrandedParameters
from roomwright.catalog.families.fittings.shapes import create_ball, create_disc, repeat_along_x
from roomwright.catalog.modeling import (
    Material,
    Mesh,
    Model,
    ModelBuilder,
    create_box,
    create_cylinder,
    create_ring,
    create_rod,
    create_tube,
    merge_meshes,
    pair_x,
    pair_z,
    repeat_radially,
    smooth_path,
)


class CoatRackParameters(BrandedParameters):
    style: Literal[
        "branching", "bentwood", "crossed", "disc", "pegs", "hooks", "shelf", "hall tree", "rail"
    ]
    finish: Literal["wood", "metal"] = "wood"


def _create_stand(rack: CoatRackParameters) -> list[Mesh]:
    reach, height = rack.width / 2 - 1.2, rack.height
    pole = create_cylinder(2, height - 25, bevel=1, segments=14).translate(y=25)
    match rack.style:
        case "crossed":
            stave = create_rod((reach, 0, 4), (-reach * 0.6, height, 1), 1.5)
            collar = create_ring(5, 1).translate(y=height * 0.625)
            return [repeat_radially(stave, 4), collar]
        case "bentwood":
            foot_path = smooth_path(
                [(reach, 1, 0), (reach * 0.6, 16, 0), (8, 45, 0), (2, 80, 0)], 12
            )
            hook_path = smooth_path(
                [(2, -40, 0), (12, -34, 0), (reach, -16, 0), (reach - 6, -2, 0)], 12
            )
            arms = merge_meshes(
                [create_tube(foot_path, 1.2), create_tube(hook_path, 1).translate(y=height)]
            )
            return [pole, repeat_radially(arms, 4), create_ring(13, 1).translate(y=24)]
        case "disc":
            hook = create_tube([(0, 0, 0), (13, 0, 0), (15, 7, 0)], 0.7, 3)
            hooks = merge_meshes([hook, create_ball(3.4).translate(15, 8)])
            tiers = [
                repeat_radially(hooks, 3, 60 * i).translate(y=height - 14 - 25 * i) for i in (0, 1)
            ]
            return [
                create_cylinder(reach + 1.2, 2.5, segments=32),
                create_cylinder(1.4, height),
                *tiers,
            ]
        case _:
            foot = create_rod((0, 42, 0), (reach, 0.5, 0), 1.8, 1.3)
            branch = create_rod((0, 0, 0), (14, 17, 0), 1.3, 1)
            branches = [branch.rotate_y(137 * i).translate(y=height - 22 - 8 * i) for i in range(7)]
            return [pole, repeat_radially(foot, 4), *branches]


def _create_hooks(width: float, reach: float) -> Mesh:
    path = [
        (0, -2, reach * 0.55),
        (0, -5, reach * 0.3),
        (0, -2, 0.5),
        (0, 2, 0.5),
        (0, 4, reach - 1),
    ]
    hook = merge_meshes([create_tube(path, 0.5, 2), create_ball(2).translate(*path[-1])])
    return repeat_along_x(hook, width, round(width / 15))


def build_coat_rack(rack: CoatRackParameters) -> Model:
    width, depth, height = rack.size
    builder, body = ModelBuilder(), Material(rack.finish)
    match rack.style:
        case "pegs":
            peg = merge_meshes(
                [create_disc(1, depth - 1), create_ball(3.4).translate(z=depth - 2.7)]
            )
            pegs = repeat_along_x(peg, width, round(width / 14)).translate(y=height / 2)
            builder.add(body, create_box(width, height, 2, 0.8), pegs)
        case "hooks" | "shelf":
            builder.add(body, create_box(width, height, 2, 0.6))
            builder.add(rack.metal, _create_hooks(width, min(depth - 2, 8)).translate(y=6.5, z=1))
            if rack.style == "shelf":
                builder.add(
                    body, create_box(width, 2, depth).translate(0, height - 2, depth / 2 - 1)
                )
        case "hall tree":
            back = 1.2 - depth / 2
            posts = [(height, back), (44, -back)]
            for post_height, z in posts:
                post = create_box(2.4, post_height, 2.4).translate(x=width / 2 - 1.2, z=z)
                builder.add(rack.metal, pair_x(post))
            builder.add(body, *(create_box(width, 2.6, depth).translate(y=y) for y in (10, 44)))
            for y in (height - 18, height - 55):
                builder.add(body, create_box(width - 4, 14, 2).translate(y=y, z=back))
                builder.add(rack.metal, _create_hooks(width - 8, 8).translate(y=y + 7, z=back + 1))
            add_shoes(builder, width - 6, (0, 12.6, 0))
        case "rail":
            x = width / 2 - 1.6
            leg = create_rod((x, 0, depth / 2 - 1.6), (x, height, -1), 1.6)
            shelf = create_box(width - 2, 2, depth * 0.86).translate(y=18)
            builder.add(body, pair_x(pair_z(leg)), shelf)
            add_clothes(builder, width, height - 6, (0, 0, 0))
        case _:
            builder.add(body, *_create_stand(rack))
    return builder.build()


COAT_RACK = Family("coat-rack", CoatRackParameters, build_coat_rack)
