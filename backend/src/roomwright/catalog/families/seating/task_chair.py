"""Office and gaming chairs on a five-star base."""

from typing import Literal

import numpy as np

from roomwright.catalog.families.definition import Family
from roomwright.catalog.families.finishes import DARK_PLASTIC, FinishedParameters
from roomwright.catalog.modeling import (
    Mesh,
    Model,
    ModelBuilder,
    create_box,
    create_cushion,
    create_panel,
    create_rectangle_outline,
    create_ring,
    create_rod,
    create_sweep,
    create_tube,
    merge_meshes,
    pair_x,
    round_corners,
    smooth_path,
)
from roomwright.catalog.modeling.supports import CASTER_HEIGHT, create_casters, create_star_base
from roomwright.catalog.modeling.upholstery import create_padding

_SEAT_DEPTH = 48
_HEADREST_HEIGHT = 20
# (half width, height) as fractions of the back's own.
_RACING_EDGE = (
    (0, 0), (0.85, 0), (1, 0.2), (0.84, 0.48), (1.05, 0.66), (0.62, 0.8), (0.5, 1), (0, 1),
)  # fmt: skip


class TaskChairParameters(FinishedParameters):
    back: Literal["mesh", "plain", "ribbed", "channel", "tufted", "quilted", "racing"]
    arm: Literal["none", "post", "loop", "padded"]
    has_headrest: bool = False
    seat_height: float = 48


def _add_back(builder: ModelBuilder, p: TaskChairParameters, width: float) -> None:
    gap = 0 if p.back == "racing" else 5
    height = p.height - p.seat_height - gap - _HEADREST_HEIGHT * p.has_headrest
    trim: list[Mesh] = []
    if p.back == "mesh":
        spine = smooth_path([(0, 0, 0), (0, height * 0.3, 2.5), (0, height, 0)], 9)
        padding = create_sweep(spine, create_rectangle_outline(width - 4, 1, 0.4))
        edge = spine + np.array((width / 2 - 2, 0, 0))
        rim = np.vstack([edge, edge[::-1] * (-1, 1, 1)])
        trim.append(create_tube(rim, 1.5, bend_radius=3, closed=True, segments=6))
    elif p.back == "racing":
        edge = np.array(_RACING_EDGE)[1:-1] * (width / 2, height)
        outline = round_corners([*edge, *edge[::-1] * (-1, 1)], 8, closed=True)
        bolster = create_cushion(8, height * 0.42, 13, 3.5, 0.5).rotate_y(-25)
        padding = merge_meshes(
            [create_panel(outline, 8, 3), pair_x(bolster.translate(width / 2 - 5, 3, 4))]
        )
        trim += [
            create_cushion(width * 0.5, height * 0.7, 5, 2, 0.6).translate(y=2, z=3),
            create_cushion(width * 0.44, 12, 8, 3, 1).translate(y=height * 0.78, z=6),
        ]
    else:
        padding = create_padding(p.back, width, height, 8)
    if p.has_headrest:
        headrest = create_cushion(28, 15, 7, 3, 1).translate(y=height + 5, z=2)
        padding = merge_meshes([padding, headrest])
        trim.append(create_box(5, 20, 2).translate(y=height - 6, z=-2.5))
    for material, mesh in [(p.primary, padding), *((DARK_PLASTIC, part) for part in trim)]:
        builder.add(material, mesh.rotate_x(-7).translate(0, p.seat_height + gap, -22))
    path = [(0, p.seat_height - 10, 0), (0, p.seat_height - 10, -26), (0, p.seat_height + 24, -27)]
    builder.add(DARK_PLASTIC, create_sweep(round_corners(path, 8), create_rectangle_outline(7, 2)))


def _add_arms(builder: ModelBuilder, p: TaskChairParameters, x: float) -> None:
    low, high = p.seat_height - 8, p.seat_height + 19
    if p.arm == "post":
        post = create_tube([(10, low, -2), (x, low, -2), (x, high, -2)], 1.7, bend_radius=5)
        builder.add(
            DARK_PLASTIC, pair_x(post), pair_x(create_box(7, 3, 25, 1.4).translate(x, high))
        )
    elif p.arm in ("loop", "padded"):
        path = [(x - 5, low, 10), (x, high, 16), (x, high, -18), (x - 5, low, -14)]
        builder.add(p.metal, pair_x(create_tube(path, 1.3, bend_radius=8)))
        if p.arm == "padded":
            builder.add(p.primary, pair_x(create_box(7, 4.5, 28, 2.2).translate(x, high - 1, -1)))


def build_task_chair(p: TaskChairParameters) -> Model:
    builder = ModelBuilder()
    seat_width, y = p.width - 15, p.seat_height
    # A five-pointed star is 0.95 of its diameter wide and 0.9 of it deep.
    diameter = p.width / 0.97
    base = p.metal if p.arm in ("loop", "padded") else DARK_PLASTIC
    builder.add(base, create_star_base(diameter - 2, y - 9, 5, CASTER_HEIGHT).rotate_y(36))
    builder.add(
        DARK_PLASTIC,
        create_casters(diameter, 5).rotate_y(36),
        create_box(20, 5, 24, 1.5).translate(y=y - 13),
        create_rod((8, y - 11, 4), (seat_width / 2 + 2, y - 12, 6), 0.7),
    )
    builder.add(p.primary, create_cushion(seat_width, 10, _SEAT_DEPTH, 4, 1.2).translate(y=y - 9))
    if p.back == "racing":
        bolster = create_box(8, 9, _SEAT_DEPTH - 4, 3.8).translate(seat_width / 2 - 4, y - 4)
        builder.add(DARK_PLASTIC, pair_x(bolster))
    if y > 55:
        spoke = create_rod((-21, y - 42, 0), (21, y - 42, 0), 0.8)
        builder.add(p.metal, create_ring(21, 1).translate(y=y - 42), spoke)
    _add_back(builder, p, seat_width - 2)
    _add_arms(builder, p, seat_width / 2 + 3.5)
    return builder.build()


TASK_CHAIR = Family("task-chair", TaskChairParameters, build_task_chair)
