"""Grows plants from the origin in a unit of about their height."""

import random
from dataclasses import dataclass
from typing import Literal

import numpy as np

from roomwright.catalog.modeling import (
    Mesh,
    create_ellipsoid,
    create_rod,
    create_sheet,
    create_tube,
    merge_meshes,
    repeat_radially,
    smooth_path,
)

_GOLDEN_ANGLE = 137.5


@dataclass(frozen=True)
class Species:
    habit: Literal["rosette", "stalks", "fronds", "trunk", "canopy", "cactus"]
    color: str
    leaf_count: int
    leaf_length: float
    # Width over length.
    leaf_aspect: float
    # The outermost leaf's angle from the vertical.
    spread_degrees: float = 60
    # How far a leaf's tip curls, over its length.
    droop: float = 0.25
    trunk_height: float = 0
    is_split: bool = False


@dataclass(frozen=True)
class Growth:
    leaves: list[Mesh]
    stems: list[Mesh]


def _create_leaf(species: Species, row_count: int) -> Mesh:
    """Create a leaf that rises along y, folded along its midrib and curling toward +z."""
    t, across = np.meshgrid(np.linspace(0, 1, row_count), (-1, 0, 1), indexing="ij")
    half_width = species.leaf_aspect / 2 * (np.sin(np.pi * t**0.85).clip(0) ** 0.65 + 0.03)
    if species.is_split:
        half_width[3:-2:3] *= 0.35
    z = species.droop * t**2 - 0.3 * np.abs(across) * half_width
    return create_sheet(np.stack([across * half_width, t, z], axis=-1) * species.leaf_length)


def _create_frond(species: Species) -> Mesh:
    leaflet = _create_leaf(species, 4)
    t = np.linspace(0, 1, 17)
    spine = np.column_stack([np.zeros_like(t), t * 0.85, 0.38 * t**3])
    leaflets = [
        leaflet.scale(*[1.15 - 0.65 * position**2] * 3)
        .rotate_z(side * (72 - 45 * position**2))
        .rotate_x(55 * position**2)
        .translate(*point)
        for position, point in zip(t[5:], spine[5:], strict=True)
        for side in (-1, 1)
    ]
    return merge_meshes([create_tube(spine[::2], 0.005, segments=4), *leaflets])


def _grow_canopy(species: Species, generator: random.Random) -> Growth:
    leaf, fork = _create_leaf(species, 4), np.array((0, species.trunk_height, 0))
    radius = (1 - species.trunk_height) / 2
    center = fork + np.array((0, radius, 0))
    trunk = smooth_path([(0, 0, 0), fork / 2 + (0.015, 0, 0.01), center], 8)
    growth = Growth([], [create_tube(trunk, 0.014)])
    for index in range(species.leaf_count):
        direction = np.array([generator.gauss(0, 1) for _ in range(3)])
        reach = radius * generator.uniform(0.45, 1) / np.linalg.norm(direction)
        point = center + direction * reach * 0.9
        azimuth = np.degrees(np.arctan2(direction[0], direction[2])) + generator.uniform(-50, 50)
        growth.leaves.append(
            leaf.rotate_x(generator.uniform(40, 140)).rotate_y(azimuth).translate(*point)
        )
        if index < 12:
            growth.stems.append(create_rod(fork, point, 0.007, 0.002, segments=5))
    return growth


def _grow_cactus(species: Species) -> Growth:
    def create_limb(height: float) -> Mesh:
        rib = create_ellipsoid(0.07, height, 0.07, 10).translate(x=0.035)
        return repeat_radially(rib, 8)

    limbs = [create_limb(1).translate(y=-0.12)]
    for index in range(species.leaf_count):
        arm = create_limb(0.6 - 0.1 * index).rotate_z(-16).translate(0.05, 0.02 + 0.05 * index)
        limbs.append(arm.rotate_y(index * _GOLDEN_ANGLE))
    return Growth(limbs, [create_rod((0, 0, 0), (0, 0.1, 0), 0.02)])


def grow_plant(species: Species) -> Growth:
    generator = random.Random(species.leaf_count)
    if species.habit == "canopy":
        return _grow_canopy(species, generator)
    if species.habit == "cactus":
        return _grow_cactus(species)
    leaf = _create_frond(species) if species.habit == "fronds" else _create_leaf(species, 15)
    trunk_top = 0.85 if species.habit == "trunk" else species.trunk_height + 0.01
    growth = Growth([], [create_rod((0, 0, 0), (0, trunk_top, 0), 0.02, 0.012)])
    for index in range(species.leaf_count):
        # 0 for the youngest leaf, at the centre, and 1 for the oldest.
        age, azimuth = (index + 0.5) / species.leaf_count, index * _GOLDEN_ANGLE
        tilt = species.spread_degrees * age**0.7 + generator.uniform(-4, 4)
        blade = leaf.scale(*[generator.uniform(0.8, 1) * (1 - 0.2 * age)] * 3)
        if species.habit == "stalks":
            tip = (0, 0.78 - 0.5 * age, 0.03 + 0.17 * age**0.5)
            stalk = smooth_path([(0, 0, 0.01), (0, tip[1] * 0.6, tip[2] * 0.4), tip], 6)
            growth.leaves.append(create_tube(stalk, 0.006, segments=5).rotate_y(azimuth))
            blade = blade.rotate_x(tilt + 10).translate(*tip)
        elif species.habit == "trunk":
            y = trunk_top - (trunk_top - species.trunk_height) * age
            blade = blade.rotate_x(tilt + 12).translate(y=y)
        else:
            blade = blade.rotate_x(tilt).translate(
                y=species.trunk_height, z=0.05 * age * (trunk_top < 0.1)
            )
        growth.leaves.append(blade.rotate_y(azimuth))
    return growth
