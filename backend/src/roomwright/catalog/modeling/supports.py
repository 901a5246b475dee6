"""Bases other than four plain legs. Each stands on y = 0, centred in x and z."""

import numpy as np

from roomwright.catalog.modeling.curves import (
    create_arc,
    create_rectangle_outline,
    round_corners,
    smooth_path,
)
from roomwright.catalog.modeling.extrusions import create_panel, create_slab
from roomwright.catalog.modeling.lathes import create_cylinder, create_lathe
from roomwright.catalog.modeling.mesh import Mesh, merge_meshes, pair_x, pair_z, repeat_radially
from roomwright.catalog.modeling.sweeps import create_beam, create_rod, create_sweep, create_tube

CASTER_HEIGHT = 5.5


def create_splayed_legs(
    width: float, depth: float, height: float, radius: float, top_ratio: float = 0.62
) -> Mesh:
    x, z = width / 2 - radius, depth / 2 - radius
    leg = create_rod((x, 0.2, z), (x * top_ratio, height, z * top_ratio), radius * 0.65, radius)
    return pair_z(pair_x(leg))


def create_sled_base(width: float, depth: float, height: float, radius: float = 0.9) -> Mesh:
    x, z = width / 2 - radius, depth / 2 - radius
    foot = np.array([(x * 0.85, height, z * 0.7), (x, radius, z)])
    return pair_x(create_tube([*foot, *foot[::-1] * (1, 1, -1)], radius, bend_radius=4))


def create_rectangular_loop(width: float, height: float, bar: float, thickness: float) -> Mesh:
    """Create an upright frame of flat bar that faces +z."""
    opening = create_rectangle_outline(width - 2 * bar, height - 2 * bar)
    loop = create_panel(create_rectangle_outline(width, height), thickness, 0.25, [opening])
    return loop.translate(y=height / 2)


def create_star_base(diameter: float, height: float, arm_count: int, lift: float = 0) -> Mesh:
    """Create a swivel column on radial arms whose tips are `lift` above the floor."""
    arm = create_beam((0, lift + 7, 0), (0, lift + 1, diameter / 2), 4.6, 3, 0.6)
    hub = create_cylinder(3.4, min(14, height - lift - 4), segments=14).translate(y=lift + 3)
    column = create_rod((0, lift + 5, 0), (0, height, 0), 2.1)
    return merge_meshes([repeat_radially(arm, arm_count, 180 / arm_count), hub, column])


def create_casters(diameter: float, count: int) -> Mesh:
    radius = CASTER_HEIGHT / 2
    wheel = create_rod((-2, radius, 0), (2, radius, 0), radius, segments=12)
    return repeat_radially(wheel.translate(z=diameter / 2 - radius), count, 180 / count)


def create_trumpet_base(diameter: float, height: float, stem_radius: float = 2.5) -> Mesh:
    radius = diameter / 2
    flare = min(height * 0.35, 22)
    foot = [(radius, 1), (stem_radius * 1.3, 3), (stem_radius, flare)]
    t = np.linspace(0, 1, 8)[:, None]
    curve = (1 - t) ** 2 * foot[0] + 2 * t * (1 - t) * foot[1] + t**2 * foot[2]
    neck = [(stem_radius, height * 0.75), (stem_radius * 1.5, height * 0.92), (radius / 2, height)]
    return create_lathe([(0, 0), (radius, 0), *curve, *smooth_path(neck, 6), (0, height)], 28)


def create_fluted_column(width: float, depth: float, height: float) -> Mesh:
    flute_count = min(max(round((width + depth) / 3), 12), 44)
    circle = create_arc(0.5, 0, 360, flute_count * 4 + 1)[:-1]
    grooves = np.tile((2.2, 0.45, 0, 0.45), flute_count)[:, None]
    return create_slab(circle * (np.array((width, depth)) - grooves), height, 0)


def create_rockers(width: float, depth: float) -> Mesh:
    path = [(width / 2 - 1.5, 1.5 + 8 * t**2, t * depth / 2) for t in np.linspace(-1, 1, 11)]
    return pair_x(create_sweep(path, round_corners(create_rectangle_outline(3, 3), 0.6, True)))
