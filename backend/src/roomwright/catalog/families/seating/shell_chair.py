"""Chairs whose back wraps around the seat, moulded or upholstered."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import DARK_PLASTIC, FinishedParameters
from roomwright.catalog.modeling import (
    FloatArray,
    Mesh,
    Model,
    ModelBuilder,
    create_cylinder,
    create_ellipse_outline,
    create_loft,
    create_rectangle_outline,
    create_ring,
    create_rod,
    create_slab,
    create_tube,
    pair_x,
    pair_z,
    smooth_path,
)
from roomwright.catalog.modeling.supports import (
    CASTER_HEIGHT,
    create_casters,
    create_rockers,
    create_sled_base,
    create_splayed_legs,
    create_star_base,
    create_trumpet_base,
)

ShellStyle = Literal["barrel", "scoop", "bucket", "wing", "petal", "fluted", "band"]
_OUTLINE_EXPONENT = 2.8


class ShellChairParameters(FinishedParameters):
    shell: ShellStyle
    base: Literal[
        "dowel", "pin", "wire", "sled", "star", "trumpet", "plinth", "casters", "rockers"
    ]  # fmt: skip
    seat_height: float = 46


@dataclass(frozen=True)
class _Shell:
    # The angle from the middle of the back to each end.
    span_degrees: float
    # The rim's height above the seat, as a fraction, from the middle to the end.
    rim: tuple[float, ...]
    flute_count: int = 0


_SHELLS: dict[ShellStyle, _Shell] = {
    "barrel": _Shell(128, (1, 0.98, 0.92, 0.82, 0.72)),
    "scoop": _Shell(105, (1, 0.95, 0.5, 0.16, 0.04)),
    "bucket": _Shell(128, (1, 0.93, 0.6, 0.5, 0.36)),
    "wing": _Shell(128, (0.96, 1, 0.96, 0.8, 0.42, 0.34, 0.28)),
    "petal": _Shell(118, (1, 0.93, 0.76, 0.55, 0.3), 7),
    "fluted": _Shell(125, (1, 0.98, 0.9, 0.8, 0.7), 12),
    "band": _Shell(108, (1, 1, 0.97, 0.92, 0.86)),
}


def _get_plan_points(angles: FloatArray, width: float, depth: float) -> FloatArray:
    directions = np.column_stack([np.sin(angles), -np.cos(angles)])
    radii = (np.abs(directions) ** _OUTLINE_EXPONENT).sum(axis=1) ** (-1 / _OUTLINE_EXPONENT)
    return np.asarray(directions * radii[:, None] * (width / 2, depth / 2))


def _create_shell(p: ShellChairParameters, bottom: float, thickness: float, flare: float) -> Mesh:
    shell = _SHELLS[p.shell]
    t = np.linspace(-1, 1, shell.flute_count * 6 + 1 if shell.flute_count else 37)
    rim = np.interp(np.abs(t), np.linspace(0, 1, 30), smooth_path(np.c_[list(shell.rim)], 30)[:, 0])
    swell = np.abs(np.sin((t + 1) / 2 * np.pi * shell.flute_count)) ** 0.6
    if not shell.flute_count:
        swell = np.ones_like(t)
    swell[[0, -1]] = 0.3
    rise = p.height - p.seat_height
    tops = p.seat_height + rise * rim - (1 - swell) * (5 if p.shell == "petal" else 1.5)
    inset = thickness + 2 * flare
    plan = _get_plan_points(np.radians(t * shell.span_degrees), p.width - inset, p.depth - inset)
    outward = plan / np.linalg.norm(plan, axis=1, keepdims=True)
    rings = []
    for point, direction, top, fullness in zip(plan, outward, tops, swell, strict=True):
        width = thickness * (0.55 + 0.45 * fullness)
        arc = np.linspace(0, np.pi, 5)
        cap = np.column_stack([np.cos(arc), np.sin(arc) - 1]) * width / 2
        section = np.vstack([cap + np.array((0, top)), np.array((0, bottom)) - cap])
        lean = flare * np.sqrt(((section[:, 1:] - bottom) / (p.height - bottom)).clip(0, 1))
        rings.append(np.insert(point + direction * (section[:, :1] + lean), 1, section[:, 1], 1))
    return create_loft(rings)


def _add_base(builder: ModelBuilder, p: ShellChairParameters, height: float) -> None:
    width, depth = p.width - 5, p.depth - 6
    diameter = min(width, depth)
    # Short legs stand closer in, so that their angle stays that of long ones.
    spread = min(0.62 + 0.5 * height / diameter, 1)
    stance = (spread * (width - 2), spread * (depth - 2), height)
    match p.base:
        case "dowel":
            builder.add(p.wood, create_splayed_legs(*stance, 2.1, 0.62 / spread))
        case "pin":
            builder.add(p.metal, create_splayed_legs(*stance, 1.25, 0.62 / spread))
        case "wire":
            low, high = (width * 0.39, height * 0.45, depth * 0.39), (0, height, depth * 0.2)
            braces = create_tube([high, low, (width * 0.2, height, 0)], 0.4, segments=6)
            legs = create_splayed_legs(width, depth, height, 0.85, 0.55)
            builder.add(p.metal, legs, pair_z(pair_x(braces)))
        case "sled":
            builder.add(p.metal, create_sled_base(width * 0.82, depth * 0.9, height))
        case "star":
            builder.add(p.metal, create_star_base(diameter + 6, height, 4))
        case "trumpet":
            builder.add(p.metal, create_trumpet_base(diameter * 0.9, height))
        case "plinth":
            builder.add(p.metal, create_cylinder(diameter * 0.42, height, segments=32))
        case "casters":
            builder.add(p.metal, create_star_base(diameter + 4, height, 5, CASTER_HEIGHT))
            builder.add(DARK_PLASTIC, create_casters(diameter + 6, 5))
        case "rockers":
            legs = create_splayed_legs(width - 6, depth * 0.62, height - 4, 1.2).translate(y=4)
            builder.add(p.metal, legs)
            builder.add(p.wood, create_rockers(width - 5.4, p.depth))
    if p.seat_height > 55:
        y = p.seat_height - 42
        if p.base == "trumpet":
            spoke = create_rod((-14, y, 0), (14, y, 0), 0.7)
            builder.add(p.metal, create_ring(14, 0.9).translate(y=y), spoke)
        else:
            x, z = np.array((width, depth)) / 2 * (0.92 - 0.36 * y / height)
            x *= 0.97 if p.base == "sled" else 1
            corners = [(x, y, z), (-x, y, z), (-x, y, -z), (x, y, -z)]
            builder.add(p.metal, create_tube(corners, 0.8, bend_radius=2, closed=True))


def build_shell_chair(p: ShellChairParameters) -> Model:
    builder = ModelBuilder()
    is_lounge = p.width > 68 and p.is_upholstered
    thickness = 11 if is_lounge else 5 if p.is_upholstered else 1.6
    seat_thickness = 20 if is_lounge else 9 if p.is_upholstered else 3.5
    bottom = 4 if p.base == "plinth" else p.seat_height - seat_thickness
    flare = 3.5 if p.shell in ("wing", "petal") else 2
    width, depth = p.width - 2 * flare - thickness / 2, p.depth - 2 * flare - thickness / 2
    if p.shell == "band":
        shell_bottom = p.seat_height + (p.height - p.seat_height) * 0.42
        anchors = _get_plan_points(
            np.radians([38, 96]), width - thickness / 2, depth - thickness / 2
        )
        posts = [create_rod((x, bottom + 2, z), (x, shell_bottom + 4, z), 1.3) for x, z in anchors]
        builder.add(p.wood if p.base == "dowel" else p.metal, *map(pair_x, posts))
    else:
        shell_bottom = bottom
    builder.add(p.primary, _create_shell(p, shell_bottom, thickness, flare))
    # The seat reaches forward to the product's full depth.
    reach = (p.depth - depth) / 2
    outline = create_ellipse_outline(width, depth + reach, 40, _OUTLINE_EXPONENT)
    outline[:, 1] += reach / 2
    cushion_height = 13 if is_lounge else seat_thickness
    cushion = create_slab(outline, cushion_height, cushion_height * 0.42)
    builder.add(p.primary, cushion.translate(y=p.seat_height - cushion_height))
    if p.seat_height - cushion_height > bottom:
        deck = create_slab(outline * 0.99, p.seat_height - cushion_height - bottom + 1, 2.5)
        builder.add(p.primary, deck.translate(y=bottom))
    mount = create_slab(create_rectangle_outline(width * 0.55, depth * 0.55, 4), 1.2)
    builder.add(DARK_PLASTIC, mount.translate(y=bottom - 1))
    _add_base(builder, p, bottom + 1)
    return builder.build()


SHELL_CHAIR = Family("shell-chair", ShellChairParameters, build_shell_chair)
